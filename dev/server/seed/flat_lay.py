"""Composes rendered garments into item photos and post images."""

from collections.abc import Mapping
from typing import NamedTuple

from PIL import Image, ImageFilter, ImageOps

from wearcast.items.enums import Category

ITEM_PHOTO_SIZE = (720, 960)
ITEM_PHOTO_BACKGROUND = "#d9d6cf"
POST_IMAGE_SIZE = (810, 1080)
SHADOW_COLOR = "#2e2212"
SHADOW_OPACITY = 0.26
SHADOW_RADIUS_PIXELS = 6


class Placement(NamedTuple):
    """A box by its centre and size, as fractions of the canvas, and a rotation in degrees."""

    x: float
    y: float
    width: float
    height: float
    rotation: float


# Each layout is ordered from back to front.
SEPARATES_LAYOUT = {
    Category.BOTTOM: Placement(0.68, 0.65, 0.48, 0.60, 4),
    Category.TOP: Placement(0.38, 0.27, 0.62, 0.44, 5),
    Category.BAG: Placement(0.22, 0.62, 0.28, 0.22, -6),
    Category.SHOES: Placement(0.26, 0.85, 0.38, 0.20, 3),
    Category.ACCESSORY: Placement(0.83, 0.16, 0.21, 0.21, -12),
}
LAYERED_SEPARATES_LAYOUT = {
    Category.OUTERWEAR: Placement(0.32, 0.32, 0.54, 0.54, 4),
    Category.BOTTOM: Placement(0.72, 0.67, 0.42, 0.56, 2),
    Category.TOP: Placement(0.71, 0.27, 0.47, 0.35, -5),
    Category.BAG: Placement(0.19, 0.68, 0.25, 0.19, 6),
    Category.ACCESSORY: Placement(0.43, 0.68, 0.17, 0.17, -10),
    Category.SHOES: Placement(0.32, 0.86, 0.36, 0.20, 3),
}
DRESS_LAYOUT = {
    Category.DRESS: Placement(0.36, 0.50, 0.60, 0.86, 2),
    Category.ACCESSORY: Placement(0.78, 0.19, 0.25, 0.20, -12),
    Category.BAG: Placement(0.79, 0.47, 0.29, 0.25, -5),
    Category.SHOES: Placement(0.78, 0.80, 0.33, 0.23, 4),
}
LAYERED_DRESS_LAYOUT = {
    Category.OUTERWEAR: Placement(0.33, 0.33, 0.54, 0.56, 4),
    Category.DRESS: Placement(0.71, 0.50, 0.48, 0.80, -2),
    Category.ACCESSORY: Placement(0.42, 0.68, 0.16, 0.16, -10),
    Category.BAG: Placement(0.17, 0.70, 0.25, 0.20, 6),
    Category.SHOES: Placement(0.36, 0.86, 0.34, 0.19, 3),
}


def draw_garment(canvas: Image.Image, garment: Image.Image, placement: Placement) -> None:
    box_size = (round(placement.width * canvas.width), round(placement.height * canvas.height))
    # The margin leaves room for the shadow.
    layer = ImageOps.expand(ImageOps.contain(garment, box_size), 3 * SHADOW_RADIUS_PIXELS)
    layer = layer.rotate(placement.rotation, Image.Resampling.BILINEAR, expand=True)
    left = round(placement.x * canvas.width - layer.width / 2)
    top = round(placement.y * canvas.height - layer.height / 2)
    shadow = layer.getchannel("A").point(lambda alpha: alpha * SHADOW_OPACITY)
    shadow = shadow.filter(ImageFilter.GaussianBlur(SHADOW_RADIUS_PIXELS))
    canvas.paste(SHADOW_COLOR, (left, top + SHADOW_RADIUS_PIXELS), shadow)
    canvas.paste(layer, (left, top), layer)


def compose_item_photo(garment: Image.Image) -> Image.Image:
    canvas = Image.new("RGB", ITEM_PHOTO_SIZE, ITEM_PHOTO_BACKGROUND)
    draw_garment(canvas, garment, Placement(0.5, 0.5, 0.8, 0.75, 0))
    return canvas


def compose_post_image(
    garments: Mapping[Category, Image.Image], background: str, is_mirrored: bool
) -> Image.Image:
    has_outerwear = Category.OUTERWEAR in garments
    if Category.DRESS in garments:
        layout = LAYERED_DRESS_LAYOUT if has_outerwear else DRESS_LAYOUT
    else:
        layout = LAYERED_SEPARATES_LAYOUT if has_outerwear else SEPARATES_LAYOUT
    canvas = Image.new("RGB", POST_IMAGE_SIZE, background)
    for category, placement in layout.items():
        if is_mirrored:
            placement = placement._replace(x=1 - placement.x, rotation=-placement.rotation)
        if category in garments:
            draw_garment(canvas, garments[category], placement)
    return canvas
