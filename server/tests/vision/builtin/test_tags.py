from concurrent.futures import ThreadPoolExecutor

import pytest
from PIL import Image

from tests.vision.builtin.drawings import (
    DRESS,
    T_SHIRT,
    TROUSERS,
    draw_garment,
    draw_handbag,
    draw_scarf,
    draw_surface,
)


def test_blue_t_shirt_gets_every_tag(model):
    assert model.predict_tags(draw_garment()).model_dump() == {
        "category": "top",
        "colors": ["blue"],
        "style_tags": ["casual"],
        "warmth": 2,
        "name": "Blue T-shirt",
        "seasons": ["spring", "summer", "autumn", "winter"],
        "waterproof": False,
    }


@pytest.mark.parametrize(
    ("outline", "expected"), [(T_SHIRT, "top"), (TROUSERS, "bottom"), (DRESS, "dress")]
)
def test_shop_image_on_white_gets_its_category(model, outline, expected):
    assert model.predict_tags(draw_garment(outline, background="white")).category == expected


@pytest.mark.parametrize("angle", [90, 180, 270])
def test_rotated_photo_keeps_its_category(model, angle):
    assert model.predict_tags(draw_garment().rotate(angle, expand=True)).category == "top"


@pytest.mark.parametrize("draw_object", [draw_handbag, draw_scarf])
def test_unknown_object_has_no_category(model, draw_object):
    assert model.predict_tags(draw_object()).category is None


def test_unknown_object_is_named_by_its_color(model):
    assert model.predict_tags(draw_handbag()).name == "Brown item"


@pytest.mark.parametrize(
    ("color", "seam_spacing"), [("#e8e4da", None), ("#b98a55", 170)], ids=["wall", "floor"]
)
def test_bare_surface_has_no_item(model, color, seam_spacing):
    assert model.predict_tags(draw_surface(color, seam_spacing)) is None


@pytest.mark.parametrize("size", [(1, 1), (1600, 1), (1, 1600), (1600, 1200)])
@pytest.mark.parametrize("color", ["black", "white"])
def test_blank_image_has_no_item(model, size, color):
    assert model.predict_tags(Image.new("RGB", size, color)) is None


def test_concurrent_calls_get_their_own_results(model):
    images = [draw_garment(T_SHIRT), draw_garment(TROUSERS)] * 4

    with ThreadPoolExecutor(4) as pool:
        suggestions = list(pool.map(model.predict_tags, images))

    assert [suggestion.category for suggestion in suggestions] == ["top", "bottom"] * 4
