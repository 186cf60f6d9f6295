"""Drawn garments and surfaces, on a canvas of 300 by 400 units."""

import numpy as np
from PIL import Image, ImageChops, ImageDraw

SCALE = 3
SIZE = (300 * SCALE, 400 * SCALE)
LIGHT_BACKGROUND = "#eeece8"

# The right half of each outline, as offsets from the centre line.
T_SHIRT = [
    (0, 98),
    (18, 93),
    (26, 80),
    (72, 94),
    (122, 150),
    (90, 176),
    (70, 152),
    (72, 320),
    (0, 322),
]
TROUSERS = [(0, 42), (52, 40), (62, 120), (76, 360), (28, 362), (0, 145)]
DRESS = [(0, 74), (16, 66), (22, 40), (38, 42), (48, 100), (36, 155), (98, 350), (0, 362)]


def draw_silhouette(half_outline):
    points = half_outline + [(-x, y) for x, y in reversed(half_outline)]
    mask = Image.new("L", SIZE)
    ImageDraw.Draw(mask).polygon([((150 + x) * SCALE, y * SCALE) for x, y in points], fill=255)
    return mask


def draw_garment(half_outline=T_SHIRT, color="#2f6fd0", background=LIGHT_BACKGROUND):
    image = Image.new("RGB", SIZE, background)
    image.paste(color, mask=draw_silhouette(half_outline))
    return image


def draw_handbag():
    image = Image.new("RGB", SIZE, LIGHT_BACKGROUND)
    draw = ImageDraw.Draw(image)
    draw.arc((300, 280, 600, 760), 180, 360, fill="#7b4b2a", width=24)
    draw.rounded_rectangle((180, 510, 720, 920), 50, fill="#7b4b2a")
    return image


def draw_scarf():
    image = Image.new("RGB", SIZE, LIGHT_BACKGROUND)
    points = [(450 + 130 * np.sin(y / 170), y) for y in range(150, 1050, 10)]
    ImageDraw.Draw(image).line(points, fill="#b71c1c", width=150, joint="curve")
    return image


def draw_surface(color, seam_spacing=None):
    """Return a grainy wall, or with `seam_spacing` a floor of planks."""
    grain = np.random.default_rng(0).integers(225, 256, (20, 200), np.uint8)
    texture = Image.fromarray(grain).resize(SIZE).convert("RGB")
    image = ImageChops.multiply(Image.new("RGB", SIZE, color), texture)
    if seam_spacing:
        for x in range(0, SIZE[0], seam_spacing):
            ImageDraw.Draw(image).line((x, 0, x, SIZE[1]), fill="#4a3226", width=5)
    return image


def apply_light(image, color, box=None):
    """Return `image` under a light of `color`, which falls only inside `box` if one is given."""
    light = Image.new("RGB", image.size, "white")
    light.paste(color, box or (0, 0, *image.size))
    return ImageChops.multiply(image, light)
