"""The images of visible posts. Their URLs stop working as soon as the post is hidden."""

from fastapi import APIRouter, Response
from sqlalchemy import bindparam, select

from wearcast.context import Context, Transaction
from wearcast.database import release_connection
from wearcast.feed.enums import PostStatus
from wearcast.feed.models import PostRecord
from wearcast.feed.queries import get_public_path
from wearcast.media.responses import IMAGE_RESPONSES, create_image_response
from wearcast.media.schemas import MediaPath, MediaSize
from wearcast.media.storage import MediaNotFoundError
from wearcast.schemas import VerbatimText

SELECT_STATUS = select(PostRecord.status).where(PostRecord.image_path == bindparam("path"))

router = APIRouter(tags=["feed"])


@router.get("/media/posts/{path}", response_class=Response, responses=IMAGE_RESPONSES)
async def get_post_image(
    path: MediaPath,
    signature: VerbatimText,
    session: Transaction,
    context: Context,
    size: MediaSize = MediaSize.FULL,
) -> Response:
    """Serve the image of a visible post to anyone who has its `signature`."""
    if context.media_signer.read_scope(signature) != get_public_path(path):
        raise MediaNotFoundError(path)
    if await session.scalar(SELECT_STATUS, {"path": path}) is not PostStatus.VISIBLE:
        raise MediaNotFoundError(path)
    await release_connection(session)
    return await create_image_response(context.media_storage, path, size)
