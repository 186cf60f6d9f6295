import numpy as np
import pytest
from PIL import Image, ImageFilter

from tests.vision.builtin.drawings import TROUSERS, draw_garment, draw_surface


def test_cutout_has_the_aspect_ratio_of_the_garment(model):
    left, top, right, bottom = model.create_cutout(draw_garment(TROUSERS)).image.getbbox()

    assert (right - left) / (bottom - top) == pytest.approx(0.47, abs=0.02)


def test_padding_is_even(model):
    image = model.create_cutout(draw_garment()).image

    left, top, right, bottom = image.getbbox()
    paddings = [left, top, image.width - right, image.height - bottom]
    assert paddings == pytest.approx([22] * 4, abs=3)


def test_large_photo_gives_at_most_1024_pixels(model):
    image = model.create_cutout(draw_garment(TROUSERS).resize((1200, 1600))).image

    assert 900 <= max(image.size) <= 1024


def test_gap_between_trouser_legs_is_transparent(model):
    image = model.create_cutout(draw_garment(TROUSERS)).image

    assert image.getpixel((image.width // 2, image.height * 3 // 4))[3] == 0


def test_garment_is_opaque_and_keeps_its_color(model):
    image = model.create_cutout(draw_garment(color="#2f6fd0")).image

    assert image.getpixel((image.width // 2, image.height // 2)) == (47, 111, 208, 255)


def test_edge_has_no_halo_of_the_background(model):
    pixels = np.asarray(model.create_cutout(draw_garment(color="black", background="white")).image)

    is_visible = pixels[..., 3] > 32
    assert (pixels[is_visible, 0] > 128).mean() < 0.0005


def test_edge_is_antialiased_but_not_blurred(model):
    alpha = np.asarray(model.create_cutout(draw_garment()).image.getchannel("A"))

    assert 0.002 < ((alpha > 0) & (alpha < 255)).mean() < 0.02


def test_clear_outline_is_confident(model):
    assert model.create_cutout(draw_garment()).is_confident is True


def test_outline_that_fades_into_the_background_is_doubtful(model):
    sharp = draw_garment()
    fade = Image.linear_gradient("L").resize(sharp.size).point(lambda level: (level - 80) * 6)
    image = Image.composite(sharp.filter(ImageFilter.GaussianBlur(150)), sharp, fade)

    assert model.create_cutout(image).is_confident is False


def test_bare_floor_has_no_cutout(model):
    assert model.create_cutout(draw_surface("#b98a55", seam_spacing=170)) is None
