import pytest

from tests.vision.builtin.drawings import (
    SIZE,
    T_SHIRT,
    apply_light,
    draw_garment,
    draw_silhouette,
)


@pytest.mark.parametrize(
    ("fabric_color", "expected"),
    [
        ("#18181a", "black"),
        ("#fdfdfc", "white"),
        ("#85878a", "grey"),
        ("#d2bd98", "beige"),
        ("#6b4428", "brown"),
        ("#cc2229", "red"),
        ("#6a1b2c", "burgundy"),
        ("#f07f1e", "orange"),
        ("#f5d327", "yellow"),
        ("#368a44", "green"),
        ("#62662f", "olive"),
        ("#0d8488", "teal"),
        ("#9db6d0", "blue"),
        ("#1a2442", "navy"),
        ("#6c3a9a", "purple"),
        ("#f29ab8", "pink"),
    ],
)
def test_plain_fabric_has_one_color(model, fabric_color, expected):
    assert model.predict_tags(draw_garment(color=fabric_color)).colors == [expected]


def test_white_shirt_under_a_warm_lamp_is_white(model):
    image = apply_light(draw_garment(color="#fafafa", background="#c4c4c4"), "#ffe8c8")

    assert model.predict_tags(image).colors == ["white"]


def test_shadow_is_not_a_second_color(model):
    image = apply_light(draw_garment(color="#2f6fd0"), "#a0a0a0", (0, 0, 400, SIZE[1]))

    assert model.predict_tags(image).colors == ["blue"]


def test_striped_fabric_lists_its_dominant_color_first(model):
    image = draw_garment(color="#1a2442")
    stripes = draw_silhouette(T_SHIRT)
    for top in range(0, SIZE[1], 120):
        stripes.paste(0, (0, top, SIZE[0], top + 78))
    image.paste("#cc2229", mask=stripes)

    assert model.predict_tags(image).colors == ["navy", "red"]
