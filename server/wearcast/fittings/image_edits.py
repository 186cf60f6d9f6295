"""The fitting generator for an image model behind the image-edits protocol."""

import base64
import json

import httpx

from wearcast.concurrency import run_cpu_bound
from wearcast.fittings.enums import FittingFailure
from wearcast.fittings.generator import FittingError, FittingGenerator, Garment
from wearcast.fittings.input_images import compose_garments, prepare_body_photo
from wearcast.media.images import MAX_UPLOAD_BYTES, encode_jpeg
from wearcast.model_client import OVERLOAD_STATUS_CODES, create_model_client
from wearcast.settings import FittingSettings

# Room for the base64 of the largest image that an upload may be, and for the JSON around it.
MAX_REPLY_BYTES = MAX_UPLOAD_BYTES * 4 // 3 + 4096

PROMPT_TEMPLATE = (
    "Dress the person in the first image in the items shown in the second image: {categories}. "
    "Replace only the clothes that these items cover. Keep the colours, patterns and details of "
    "each item. Keep the person's face, hair, body shape and pose, and the background, unchanged. "
    "The result is one realistic photo."
)

FormFiles = list[tuple[str, tuple[str, bytes, str]]]


def build_form(body_photo: bytes, garments: list[Garment]) -> tuple[dict[str, str], FormFiles]:
    """Return the fields and files of a request. One composite keeps the image count at two."""
    person = prepare_body_photo(body_photo)
    composite = compose_garments([garment.image for garment in garments])
    categories = ", ".join(garment.category for garment in garments)
    fields = {
        "prompt": PROMPT_TEMPLATE.format(categories=categories),
        "size": f"{person.width}x{person.height}",
        "response_format": "b64_json",
    }
    # With the name `image`, some servers read the first file only.
    files = [
        ("image[]", ("person.jpg", encode_jpeg(person), "image/jpeg")),
        ("image[]", ("garments.jpg", encode_jpeg(composite), "image/jpeg")),
    ]
    return fields, files


async def read_reply(response: httpx.Response) -> bytes:
    if not response.is_success:
        is_overloaded = response.status_code in OVERLOAD_STATUS_CODES
        raise FittingError(
            FittingFailure.MODEL_UNAVAILABLE if is_overloaded else FittingFailure.GENERATION_FAILED,
            f"The server at FITTING_MODEL_URL returned status {response.status_code}",
        )
    reply = bytearray()
    async for chunk in response.aiter_bytes():
        reply += chunk
        if len(reply) > MAX_REPLY_BYTES:
            message = f"The reply from FITTING_MODEL_URL exceeds {MAX_REPLY_BYTES} bytes"
            raise FittingError(FittingFailure.GENERATION_FAILED, message)
    return bytes(reply)


def decode_reply(reply: bytes) -> bytes:
    try:
        return base64.b64decode(json.loads(reply)["data"][0]["b64_json"])
    except (LookupError, TypeError, ValueError) as error:
        message = "The reply from FITTING_MODEL_URL has no data[0].b64_json"
        raise FittingError(FittingFailure.GENERATION_FAILED, message) from error


class ImageEditsGenerator:
    def __init__(self, client: httpx.AsyncClient, model_name: str | None) -> None:
        self.client = client
        self.model_name = model_name

    async def generate_fitting(self, body_photo: bytes, garments: list[Garment]) -> bytes:
        fields, files = await run_cpu_bound(build_form, body_photo, garments)
        if self.model_name:
            fields["model"] = self.model_name
        try:
            async with self.client.stream(
                "POST", "images/edits", data=fields, files=files
            ) as response:
                reply = await read_reply(response)
        except httpx.HTTPError as error:
            message = "The server at FITTING_MODEL_URL did not respond"
            raise FittingError(FittingFailure.MODEL_UNAVAILABLE, message) from error
        return await run_cpu_bound(decode_reply, reply)


def create_fitting_generator(settings: FittingSettings) -> FittingGenerator | None:
    if settings.fitting_model_url is None:
        return None
    client = create_model_client(settings.fitting_model_url, settings.fitting_model_api_key)
    return ImageEditsGenerator(client, settings.fitting_model_name)
