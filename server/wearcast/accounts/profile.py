"""Reading and changing a user's profile."""

from uuid import UUID

from fastapi import BackgroundTasks
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.accounts.models import User
from wearcast.accounts.schemas import Profile, ProfileUpdate
from wearcast.accounts.sessions import lock_user
from wearcast.context import AppContext
from wearcast.fittings.service import detach_body_photos
from wearcast.media.cleanup import discard_media
from wearcast.media.models import MediaPurpose
from wearcast.media.schemas import MediaSize
from wearcast.media.service import require_owned_media
from wearcast.media.signing import MediaSigner

PURPOSE_BY_MEDIA_FIELD = {"avatar_path": MediaPurpose.AVATAR, "body_photo_path": MediaPurpose.BODY}


def build_profile(user: User, signer: MediaSigner) -> Profile:
    urls = {
        "avatar_url": user.avatar_path and signer.create_url(user.avatar_path, MediaSize.THUMBNAIL),
        "body_photo_url": user.body_photo_path and signer.create_url(user.body_photo_path),
    }
    columns = {name: getattr(user, name) for name in Profile.model_fields if name not in urls}
    return Profile.model_validate(columns | urls)


async def apply_profile_update(
    session: AsyncSession,
    context: AppContext,
    background_tasks: BackgroundTasks,
    user_id: UUID,
    update: ProfileUpdate,
) -> User:
    """Change the given fields. A replaced or cleared photo is removed at once.

    A fitting keeps the body photo that it used until the user clears `body_photo_path`.
    """
    changes = update.model_dump()
    for field, purpose in PURPOSE_BY_MEDIA_FIELD.items():
        await require_owned_media(session, user_id, purpose, [changes.get(field)])

    user = await lock_user(session, user_id)
    previous_paths = {user.avatar_path, user.body_photo_path}
    for field, value in changes.items():
        setattr(user, field, value)
    if "body_photo_path" in changes and user.body_photo_path is None:
        previous_paths |= await detach_body_photos(session, user_id)
    for path in previous_paths - {user.avatar_path, user.body_photo_path}:
        if path is not None:
            await discard_media(session, context, background_tasks, path)
    return user
