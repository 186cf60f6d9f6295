from fastapi import Response

from wearcast.media.schemas import MediaSize
from wearcast.media.storage import MediaStorage
from wearcast.schemas import describe_binary_response

IMAGE_RESPONSES = describe_binary_response("image/jpeg", "image/webp")
# A stored file never changes. It is personal, so only the user's own device may cache it.
IMAGE_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}


async def create_image_response(storage: MediaStorage, path: str, size: MediaSize) -> Response:
    is_webp = size is MediaSize.THUMBNAIL or path.endswith(".webp")
    return Response(
        await storage.read_image(path, size),
        media_type="image/webp" if is_webp else "image/jpeg",
        headers=IMAGE_HEADERS,
    )
