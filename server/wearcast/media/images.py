"""Decoding and encoding of images. These functions are CPU-bound: use `run_cpu_bound`."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps

from wearcast.errors import ApiError, ErrorCode
from wearcast.media.models import MediaPurpose

MAX_UPLOAD_BYTES = 8 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PIXELS = 1600
# The JPEG decoder also opens multi-picture files.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
FULL_SIZE_QUALITY = 85
THUMBNAIL_QUALITIES = (72, 50, 30, 12, 0)

SRGB_PROFILE = ImageCms.createProfile("sRGB")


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


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Return `image` in RGB with sRGB colours, composited onto white if it is transparent."""
    icc_profile = image.info.get("icc_profile")
    if image.mode == "I;16":
        # Pillow clips 16-bit values on conversion, which would give a white image.
        image = image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    if image.mode not in ("RGB", "CMYK", "L"):
        image = image.convert("RGB")
    if icc_profile:
        try:
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), SRGB_PROFILE, image.mode, "RGB"
            )
            return transform.apply(image)
        except ImageCms.PyCMSError:
            # Viewers ignore a corrupt profile too, so the user saw the unconverted colours.
            pass
    return image if image.mode == "RGB" else image.convert("RGB")


def decode_image(content: bytes, max_edge_pixels: int = MAX_EDGE_PIXELS) -> Image.Image:
    """Return `content` as an upright sRGB image without metadata, or raise 413 or 415."""
    too_large_error = ApiError(
        ErrorCode.IMAGE_TOO_LARGE, f"The image exceeds {MAX_PIXEL_COUNT} pixels"
    )
    try:
        image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise too_large_error
        # A JPEG can be decoded at a fraction of its size, which saves time and memory.
        scale = min(1, max_edge_pixels / max(image.size))
        image.draft(None, (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
        ImageOps.exif_transpose(image, in_place=True)
        image = convert_to_srgb(image)
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "The file is not a complete JPEG, PNG or WebP image"
        raise ApiError(ErrorCode.UNSUPPORTED_IMAGE, message) from error
    image.thumbnail((max_edge_pixels, max_edge_pixels), Image.Resampling.LANCZOS)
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
    # Averaging whole blocks first leaves few pixels for the costly filter.
    thumbnail = image.reduce(max(1, max(image.size) // (2 * limits.edge_pixels)))
    thumbnail.thumbnail((limits.edge_pixels, limits.edge_pixels), Image.Resampling.LANCZOS)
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
