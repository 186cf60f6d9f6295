"""Row locks on posts.

Every write takes the lock of its post before it changes a reaction, whose trigger then updates
the post. The opposite order could deadlock with the deletion of the post.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.errors import NotFoundError
from wearcast.feed.models import Like, PostRecord, Report, SavedPost


async def lock_post(
    session: AsyncSession, viewer_id: UUID, post_id: UUID, *conditions: ColumnElement[bool]
) -> PostRecord:
    """Lock a post until `session` ends. Raise 404 unless it exists and meets `conditions`."""
    statement = select(PostRecord).where(PostRecord.id == post_id, *conditions).with_for_update()
    post = await session.scalar(statement, {"viewer_id": viewer_id})
    if post is None:
        raise NotFoundError("post_id", post_id)
    return post


async def lock_affected_posts(session: AsyncSession, user_id: UUID) -> None:
    """Lock the posts that the deletion of a user changes, in an order that cannot deadlock."""
    post_ids = union(
        select(PostRecord.id).where(PostRecord.author_id == user_id),
        *(
            select(model.post_id).where(model.user_id == user_id)
            for model in (Like, SavedPost, Report)
        ),
    )
    await session.execute(
        select(PostRecord.id)
        .where(PostRecord.id.in_(post_ids))
        .order_by(PostRecord.id)
        .with_for_update()
    )
