import numpy as np
import pytest
from PIL import Image

from wearcast.vision.builtin.mask_correction import correct_mask_by_color

FLOOR_RGB = (200, 180, 150)
SHADOW_RGB = (70, 63, 52)
BLUE_RGB = (40, 80, 170)
GARMENT_REGION = np.s_[20:80, 20:70]
INNER_REGION = np.s_[40:60, 35:55]
ADJACENT_REGION = np.s_[40:60, 70:90]


def correct_region(region, rgb, probability, garment_rgb=BLUE_RGB):
    """Return the corrected mean probability of `region`, in or beside a garment on a floor."""
    pixels = np.full((100, 100, 3), FLOOR_RGB, np.uint8)
    mask = np.full((100, 100), 0.001, np.float32)
    pixels[GARMENT_REGION], mask[GARMENT_REGION] = garment_rgb, 0.999
    pixels[region], mask[region] = rgb, probability
    return correct_mask_by_color(Image.fromarray(pixels), mask)[region].mean()


def test_uncertain_floor_enclosed_by_the_garment_is_removed():
    assert correct_region(INNER_REGION, FLOOR_RGB, probability=0.8) < 0.5


def test_uncertain_sleeve_in_the_garment_color_is_restored():
    assert correct_region(ADJACENT_REGION, BLUE_RGB, probability=0.2) > 0.5


def test_certain_print_in_the_floor_color_is_kept():
    assert correct_region(INNER_REGION, FLOOR_RGB, probability=0.999) > 0.5


def test_shadow_in_the_garment_color_is_not_added():
    assert correct_region(ADJACENT_REGION, SHADOW_RGB, 0.1, garment_rgb=SHADOW_RGB) < 0.5


def test_mask_without_background_is_unchanged():
    crop = Image.new("RGB", (100, 100), BLUE_RGB)

    assert correct_mask_by_color(crop, np.ones((100, 100), np.float32)) == pytest.approx(1)
