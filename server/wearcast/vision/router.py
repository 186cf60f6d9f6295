from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.accounts.dependencies import CurrentUser
from wearcast.context import AppContext, Context, Transaction
from wearcast.database import release_connection
from wearcast.errors import ErrorCode
from wearcast.media.models import MediaPurpose
from wearcast.media.service import require_owned_media, store_media
from wearcast.rate_limits import RateLimit, consume_rate_limit
from wearcast.vision.schemas import Cutout, NoItemDetected, PhotoReference, TagSuggestion

# Each cutout stores a file, so cutouts are limited like uploads.
CUTOUT_LIMIT = RateLimit("cutout", 2000, timedelta(days=1), ErrorCode.UPLOAD_LIMIT_REACHED)

router = APIRouter(prefix="/ai", tags=["vision"])


async def read_item_photo(
    session: AsyncSession, context: AppContext, owner_id: UUID, path: str
) -> bytes:
    """Return the owner's photo, and release the connection for the model call that follows."""
    await require_owned_media(session, owner_id, MediaPurpose.ITEM, [path])
    await release_connection(session)
    return await context.media_storage.read_image(path)


@router.post("/tags")
async def suggest_tags(
    body: PhotoReference, user: CurrentUser, session: Transaction, context: Context
) -> TagSuggestion | NoItemDetected:
    photo = await read_item_photo(session, context, user.id, body.photo_path)
    suggestion = await context.adapters.tagger.suggest_tags(photo)
    return suggestion or NoItemDetected(error="No item detected")


@router.post("/cutouts")
async def create_cutout(
    body: PhotoReference, user: CurrentUser, session: Transaction, context: Context
) -> Cutout:
    """Store a copy of the photo without its background."""
    await consume_rate_limit(session, CUTOUT_LIMIT, user.id)
    photo = await read_item_photo(session, context, user.id, body.photo_path)
    cutout = await context.adapters.cutout_generator.generate_cutout(photo)
    if cutout is None:
        return Cutout(cutout_path=None, url=None, is_confident=False)
    path = await store_media(
        session, context.media_storage, user.id, MediaPurpose.ITEM, cutout.image
    )
    url = context.media_signer.create_url(path)
    return Cutout(cutout_path=path, url=url, is_confident=cutout.is_confident)
