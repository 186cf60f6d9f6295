from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Response

from wearcast.accounts.dependencies import CurrentUser
from wearcast.concurrency import run_cpu_bound
from wearcast.context import Context, Transaction
from wearcast.database import release_connection
from wearcast.errors import ApiError, ErrorCode, InvalidFieldError
from wearcast.media.images import MAX_UPLOAD_BYTES, transcode_image
from wearcast.media.models import MediaPurpose
from wearcast.media.responses import IMAGE_RESPONSES, create_image_response
from wearcast.media.schemas import MediaPath, MediaSize, MediaUpload, UploadedMedia
from wearcast.media.service import require_owned_media, store_media
from wearcast.media.storage import MediaNotFoundError
from wearcast.rate_limits import RateLimit, consume_rate_limit
from wearcast.schemas import VerbatimText

UPLOAD_LIMIT = RateLimit("upload", 2000, timedelta(days=1), ErrorCode.UPLOAD_LIMIT_REACHED)

router = APIRouter(prefix="/media", tags=["media"])


@router.post("")
async def upload_media(
    upload: Annotated[MediaUpload, File()],
    user: CurrentUser,
    session: Transaction,
    context: Context,
) -> UploadedMedia:
    """Store a JPEG, PNG or WebP of at most 8 MB and 50 megapixels."""
    if upload.purpose is MediaPurpose.FITTING:
        raise InvalidFieldError("purpose", "only the server creates 'fitting' images")
    if (upload.file.size or 0) > MAX_UPLOAD_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"file exceeds {MAX_UPLOAD_BYTES} bytes")
    await consume_rate_limit(session, UPLOAD_LIMIT, user.id)
    await release_connection(session)

    # Read inside the pool, so that uploads that wait for a thread stay in their temporary files.
    image = await run_cpu_bound(lambda: transcode_image(upload.file.file.read(), upload.purpose))
    path = await store_media(session, context.media_storage, user.id, upload.purpose, image)
    return UploadedMedia(path=path, url=context.media_signer.create_url(path))


@router.get("/{path}", response_class=Response, responses=IMAGE_RESPONSES)
async def get_media(
    path: MediaPath,
    signature: VerbatimText,
    session: Transaction,
    context: Context,
    size: MediaSize = MediaSize.FULL,
) -> Response:
    """Serve an image to anyone who has a `signature` that covers `path`."""
    scope = context.media_signer.read_scope(signature)
    if isinstance(scope, UUID):
        await require_owned_media(session, scope, MediaPurpose.ITEM, [path])
        await release_connection(session)
    elif scope != path:
        raise MediaNotFoundError(path)
    return await create_image_response(context.media_storage, path, size)
