import pytest
from PIL import Image

from tests.images import build_jpeg, encode_test_image
from wearcast.fittings.input_images import compose_garments, prepare_body_photo


def build_png(size, color):
    return encode_test_image(Image.new("RGBA", size, color), "PNG")


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((1200, 1600), (768, 1024)), ((200, 300), (704, 1024)), ((1600, 1), (1024, 64))],
)
def test_body_photo_is_sized_in_whole_blocks(size, expected_size):
    assert prepare_body_photo(build_jpeg(size)).size == expected_size


def test_each_of_six_garments_has_a_cell():
    colors = [(index * 40, 0, 0) for index in range(6)]

    composite = compose_garments([build_png((10, 10), color) for color in colors])

    assert [composite.getpixel((x, y)) for y in (256, 768) for x in (170, 512, 853)] == colors


def test_tall_garment_is_neither_cropped_nor_stretched():
    composite = compose_garments([build_png((50, 200), "black")])

    assert composite.point(lambda value: 255 - value).getbbox() == (388, 16, 636, 1008)


def test_transparent_background_becomes_white():
    composite = compose_garments([build_png((10, 10), (0, 0, 0, 0))])

    assert composite.getpixel((512, 512)) == (255, 255, 255)
