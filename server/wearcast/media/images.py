"""Decoding and encoding of images. These functions are CPU-bound: use `run_cpu_bound`."""

import struct
import threading
from collections.abc import Iterator
from contextlib import contextmanager, nullcontext, suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageCms

from wearcast.errors import ApiError, ErrorCode
from wearcast.media.models import MediaPurpose

MAX_UPLOAD_BYTES = 8 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
LARGE_PIXEL_COUNT = 8_000_000
MAX_EDGE_PIXELS = 1600
# The JPEG decoder also opens multi-picture files.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
FULL_SIZE_QUALITY = 85
THUMBNAIL_QUALITIES = (72, 55, 40, 25, 10, 0)

SRGB_PROFILE = ImageCms.createProfile("sRGB")
DECODING_ERRORS = (OSError, IndexError, SyntaxError, ValueError, struct.error)
# ImageOps.exif_transpose also rewrites the EXIF block, which raises for some corrupt tags.
TRANSPOSITION_BY_ORIENTATION: dict[object, Image.Transpose] = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# A file of a few kilobytes can take 16 bytes per pixel to decode, so large images take turns.
large_image_lock = threading.Lock()


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    extension: str
    thumbnail: bytes


@dataclass(frozen=True)
class ThumbnailLimits:
    edge_pixels: int
    byte_count: int


# A tile of the three-column closet grid is about 360 pixels wide on a 3x screen. The cards of
# the feed and the fitting history are in two columns and have a 3:4 ratio.
TILE_THUMBNAIL = ThumbnailLimits(edge_pixels=360, byte_count=12_000)
CARD_THUMBNAIL = ThumbnailLimits(edge_pixels=720, byte_count=48_000)
THUMBNAIL_LIMITS = {
    MediaPurpose.ITEM: TILE_THUMBNAIL,
    MediaPurpose.AVATAR: TILE_THUMBNAIL,
    MediaPurpose.BODY: CARD_THUMBNAIL,
    MediaPurpose.POST: CARD_THUMBNAIL,
    MediaPurpose.FITTING: CARD_THUMBNAIL,
}


def get_reduced_size(image: Image.Image, max_edge_pixels: int) -> tuple[int, int]:
    scale = min(1, max_edge_pixels / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def reduce_image(image: Image.Image, max_edge_pixels: int) -> Image.Image:
    """Return a copy of `image` that fits `max_edge_pixels`.

    `Image.thumbnail` would reduce the short edge of a very narrow image to zero.
    """
    size = get_reduced_size(image, max_edge_pixels)
    # The gap averages whole blocks first, which leaves few pixels for the costly filter.
    return image.resize(size, Image.Resampling.LANCZOS, reducing_gap=2)


def read_orientation(image: Image.Image) -> object:
    """Return the EXIF orientation. Corrupt metadata is no reason to refuse intact pixels."""
    with suppress(*DECODING_ERRORS):
        return image.getexif().get(ExifTags.Base.Orientation)
    return None


def convert_to_8_bit_channels(image: Image.Image) -> Image.Image:
    """Return `image` in a mode that can be resampled: RGBA, RGB, CMYK or L."""
    if image.mode == "I;16":
        # Pillow clips 16-bit values on conversion, which would give a white image.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        return image if image.mode == "RGBA" else image.convert("RGBA")
    return image if image.mode in ("RGB", "CMYK", "L") else image.convert("RGB")


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Return `image` in RGB with sRGB colours, composited onto white if it is transparent."""
    if image.mode == "RGBA":
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")
    # Viewers ignore a corrupt profile too, so the user has seen the unconverted colours.
    with suppress(ImageCms.PyCMSError):
        # The transform takes longer than all other steps, and most photos are already sRGB.
        if icc_profile and "sRGB" not in ImageCms.getProfileDescription(BytesIO(icc_profile)):
            source_profile = BytesIO(icc_profile)
            return ImageCms.buildTransform(source_profile, SRGB_PROFILE, image.mode, "RGB").apply(
                image
            )
    return image if image.mode == "RGB" else image.convert("RGB")


@contextmanager
def report_decoding_failure() -> Iterator[None]:
    try:
        yield
    except Image.DecompressionBombError as error:
        message = f"The image exceeds {MAX_PIXEL_COUNT} pixels"
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, message) from error
    except DECODING_ERRORS as error:
        message = "The file is not a complete JPEG, PNG or WebP image"
        raise ApiError(ErrorCode.UNSUPPORTED_IMAGE, message) from error


def decode_image(content: bytes, max_edge_pixels: int = MAX_EDGE_PIXELS) -> Image.Image:
    """Return `content` as an upright sRGB image without metadata, or raise 413 or 415."""
    with report_decoding_failure():
        image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        pixel_count = image.width * image.height
        if pixel_count > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        with large_image_lock if pixel_count > LARGE_PIXEL_COUNT else nullcontext():
            # A JPEG can be decoded at a fraction of its size, which saves time and memory.
            image.draft(None, get_reduced_size(image, max_edge_pixels))
            image.load()
            icc_profile = image.info.get("icc_profile")
            transposition = TRANSPOSITION_BY_ORIENTATION.get(read_orientation(image))
            image = convert_to_8_bit_channels(image)
            # Reduced first, so that the remaining steps copy few pixels.
            image = reduce_image(image, max_edge_pixels)
    if transposition is not None:
        image = image.transpose(transposition)
    image = convert_to_srgb(image, icc_profile)
    image.info.clear()
    return image


def save_image(image: Image.Image, image_format: str, **options: int) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def encode_jpeg(image: Image.Image) -> bytes:
    return save_image(image, "JPEG", quality=FULL_SIZE_QUALITY)


def encode_thumbnail(image: Image.Image, limits: ThumbnailLimits) -> bytes:
    """Return a WebP at the highest of `THUMBNAIL_QUALITIES` that fits `limits`."""
    thumbnail = reduce_image(image, limits.edge_pixels)
    for quality in THUMBNAIL_QUALITIES:
        content = save_image(thumbnail, "WEBP", quality=quality, alpha_quality=50, method=2)
        if len(content) <= limits.byte_count:
            break
    return content


def encode_image(image: Image.Image, purpose: MediaPurpose) -> EncodedImage:
    """Encode an RGB `image` as JPEG, or an RGBA `image` as WebP to keep its transparency."""
    thumbnail = encode_thumbnail(image, THUMBNAIL_LIMITS[purpose])
    if image.mode == "RGBA":
        content = save_image(image, "WEBP", quality=FULL_SIZE_QUALITY, method=1)
        return EncodedImage(content, "webp", thumbnail)
    return EncodedImage(encode_jpeg(image), "jpg", thumbnail)


def transcode_image(content: bytes, purpose: MediaPurpose) -> EncodedImage:
    """Convert an untrusted image file to the stored form, or raise 413 or 415."""
    return encode_image(decode_image(content), purpose)
