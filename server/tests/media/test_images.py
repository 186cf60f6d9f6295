import random

import pytest
from PIL import ExifTags, Image

from tests.images import build_jpeg, encode_test_image, open_image
from tests.media.icc_profiles import build_display_p3_profile
from wearcast.errors import ApiError
from wearcast.media import images
from wearcast.media.images import encode_image, transcode_image
from wearcast.media.models import MediaPurpose

RED = (200, 30, 30)
WHITE = (255, 255, 255)


def transcode(content):
    return transcode_image(content, MediaPurpose.ITEM)


def get_error_code(content):
    with pytest.raises(ApiError) as failure:
        transcode(content)
    return failure.value.code


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "secret"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (51.0, 30.0, 0.0)
    return exif


def encode_color(mode, color, image_format, **options):
    return encode_test_image(Image.new(mode, (32, 32), color), image_format, **options)


def test_orientation_6_is_stored_upright():
    image = Image.new("RGB", (400, 300), "white")
    image.paste(RED, (0, 0, 100, 100))

    stored = open_image(transcode(encode_test_image(image, exif=build_exif(6))).content)

    assert stored.size == (300, 400)
    assert stored.getpixel((290, 10)) == pytest.approx(RED, abs=4)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_metadata_is_removed(image_format):
    metadata = {"exif": build_exif(), "comment": "secret", "xmp": b"secret"}
    content = encode_color(
        "RGB", RED, image_format, icc_profile=build_display_p3_profile(), **metadata
    )

    stored = transcode(content)

    for file in (stored.content, stored.thumbnail):
        assert b"secret" not in file
        assert {"exif", "comment", "xmp", "icc_profile"}.isdisjoint(open_image(file).info)


COLOR_CASES = {
    "transparent PNG": (encode_color("RGBA", (0, 0, 0, 0), "PNG"), WHITE),
    "transparent palette PNG": (encode_color("P", 0, "PNG", transparency=0), WHITE),
    "transparent greyscale PNG": (encode_color("LA", (0, 0), "PNG"), WHITE),
    "transparent WebP": (encode_color("RGBA", (0, 0, 0, 0), "WEBP"), WHITE),
    "WebP": (encode_color("RGB", RED, "WEBP"), RED),
    "CMYK": (encode_color("CMYK", (55, 225, 225, 0), "JPEG"), RED),
    "greyscale": (encode_color("L", 100, "JPEG"), (100, 100, 100)),
    "16-bit greyscale": (encode_color("I;16", 100 * 257, "PNG"), (100, 100, 100)),
    "1-bit": (encode_color("1", 1, "PNG"), WHITE),
    "Display P3": (
        encode_color("RGB", (200, 60, 60), "JPEG", icc_profile=build_display_p3_profile()),
        (217, 42, 52),
    ),
    "corrupt profile": (encode_color("RGB", RED, "JPEG", icc_profile=b"corrupt"), RED),
    "corrupt EXIF": (encode_color("RGB", RED, "PNG", exif=b"Exif\x00\x00corrupt"), RED),
    "multi-picture JPEG": (
        encode_color("RGB", RED, "MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))]),
        RED,
    ),
}


@pytest.mark.parametrize(("content", "expected"), COLOR_CASES.values(), ids=COLOR_CASES)
def test_colors_are_preserved(content, expected):
    stored = open_image(transcode(content).content)

    assert stored.getpixel((16, 16)) == pytest.approx(expected, abs=4)


UNSUPPORTED_FILES = {
    "truncated JPEG": encode_test_image(Image.effect_noise((200, 200), 60))[:-2000],
    "truncated PNG": encode_test_image(Image.effect_noise((200, 200), 60), "PNG")[:-2000],
    "text": b"not an image",
    "empty": b"",
    "TIFF": encode_color("RGB", RED, "TIFF"),
}


@pytest.mark.parametrize("content", UNSUPPORTED_FILES.values(), ids=UNSUPPORTED_FILES)
def test_undecodable_file_is_unsupported(content):
    assert get_error_code(content) == "unsupported_image"


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(8000, 6251), (12_000, 9000), (60_000, 60_000)])
def test_pixel_limit_is_checked_before_decoding(size):
    # Only the frame header is changed, so decoding this file would not give the expected code.
    content = bytearray(build_jpeg())
    size_offset = content.index(b"\xff\xc0") + 5
    content[size_offset : size_offset + 4] = size[1].to_bytes(2) + size[0].to_bytes(2)

    assert get_error_code(bytes(content[:-2])) == "image_too_large"


@pytest.mark.parametrize(
    ("size", "expected"), [((4000, 3000), (1600, 1200)), ((5000, 1), (1600, 1)), ((1, 1), (1, 1))]
)
def test_long_edge_is_at_most_1600_pixels(size, expected):
    assert open_image(transcode(build_jpeg(size)).content).size == expected


def test_thumbnail_is_not_cropped():
    assert open_image(transcode(build_jpeg((600, 1600))).thumbnail).size == (135, 360)


def test_thumbnail_of_noise_fits_12_kb():
    noise = Image.frombytes("RGB", (360, 360), random.Random(0).randbytes(360 * 360 * 3))

    assert len(encode_image(noise, MediaPurpose.ITEM).thumbnail) <= 12_000


def test_cutout_keeps_transparency():
    stored = encode_image(Image.new("RGBA", (800, 800), (0, 0, 0, 0)), MediaPurpose.ITEM)

    alphas = [open_image(file).getpixel((0, 0))[3] for file in (stored.content, stored.thumbnail)]

    assert alphas == [0, 0]


@pytest.mark.parametrize(
    ("size", "expected_lock_state"), [((1200, 1600), False), ((3000, 3000), True)]
)
def test_only_large_images_are_decoded_one_at_a_time(monkeypatch, size, expected_lock_state):
    lock_states = []

    def record_lock_state(image):
        lock_states.append(images.large_image_lock.locked())

    monkeypatch.setattr(images, "read_orientation", record_lock_state)

    images.decode_image(build_jpeg(size))

    assert lock_states == [expected_lock_state]
