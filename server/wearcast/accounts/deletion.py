"""Account deletion."""

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.accounts.models import MagicLink, User
from wearcast.accounts.sessions import lock_user
from wearcast.feed.locks import lock_affected_posts
from wearcast.media.models import MediaFile
from wearcast.sync.writer import lock_closet


async def delete_user(session: AsyncSession, user: User) -> list[str]:
    """Delete every row of `user`, and return the media paths to pass to `purge_media`.

    The rows go in this one transaction, through cascading foreign keys. The media rows stay
    without an owner until their files are gone, so the clean-up job can finish the removal.
    """
    # Concurrent writes take these locks first, so taking them here prevents deadlocks.
    await lock_user(session, user.id)
    await lock_closet(session, user.id)
    await lock_affected_posts(session, user.id)
    paths = await session.scalars(
        update(MediaFile)
        .where(MediaFile.owner_id == user.id)
        .values(owner_id=None)
        .returning(MediaFile.path)
    )
    await session.execute(delete(MagicLink).where(MagicLink.email == user.email))
    await session.execute(delete(User).where(User.id == user.id))
    return list(paths)
