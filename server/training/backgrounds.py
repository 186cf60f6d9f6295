"""Garment-free backgrounds for composites and for the empty class."""

from typing import Any

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

Pixels = NDArray[Any]


def find_patch(image: Pixels, is_allowed: Pixels, random: Generator) -> Pixels | None:
    """Return the largest of many random rectangles that lie wholly inside `is_allowed`."""
    height, width = is_allowed.shape
    integral = cv2.integral((~is_allowed).astype(np.uint8))
    top, bottom = np.sort(random.integers(-40, height + 40, (2, 3000)).clip(0, height), axis=0)
    left, right = np.sort(random.integers(-40, width + 40, (2, 3000)).clip(0, width), axis=0)
    overlap = (integral[bottom, right] - integral[top, right] - integral[bottom, left]) + integral[
        top, left
    ]
    short_side = np.minimum(bottom - top, right - left)
    scores = (overlap == 0) * (short_side >= 36) * short_side * (bottom - top) * (right - left)
    best = scores.argmax()
    return image[top[best] : bottom[best], left[best] : right[best]] if scores[best] else None


def tile_patch(patches: list[Pixels], size: int, random: Generator) -> Pixels:
    patch = patches[random.integers(len(patches))]
    angle = 90 * random.integers(4) + random.normal(0, 12)
    scale = size / 300 * np.exp(random.uniform(0, 1.5))
    centre = np.array(patch.shape[1::-1]) / 2
    matrix = cv2.getRotationMatrix2D(tuple(centre), angle, scale)
    matrix[:, 2] += random.uniform(0, size, 2) - centre
    tiled = cv2.warpAffine(patch, matrix, (size, size), borderMode=cv2.BORDER_REFLECT)
    return tiled.astype(np.float32)


def create_noise(size: int, cell_counts: tuple[int, int], random: Generator) -> Pixels:
    noise = random.standard_normal(cell_counts, np.float32)
    return cv2.resize(noise, (size, size), interpolation=cv2.INTER_CUBIC)[..., None]


def create_plain_background(size: int, random: Generator) -> Pixels:
    color = (
        np.full(3, 255) if random.random() < 0.5 else random.normal(random.uniform(200, 250), 7, 3)
    )
    return np.full((size, size, 3), color.clip(0, 255), np.float32)


def draw_seams(background: Pixels, random: Generator) -> None:
    """Draw the lines of planks, tiles or a checked sheet."""
    size = len(background)
    color = (background[0, 0] * random.uniform(0.3, 1.4)).tolist()
    spacing = size * random.uniform(0.08, 0.5)
    thickness = int(random.choice([1, 1, 1, 2, 4]))
    first_angle = random.uniform(0, np.pi)
    for angle in (first_angle, first_angle + np.pi / 2)[: random.integers(1, 3)]:
        along = np.array([np.cos(angle), np.sin(angle)]) * size
        for offset in np.arange(-size, size, spacing):
            centre = size / 2 + offset * np.array([-np.sin(angle), np.cos(angle)])
            start, end = (centre - along).astype(int), (centre + along).astype(int)
            cv2.line(background, start.tolist(), end.tolist(), color, thickness)


def add_bold_pattern(background: Pixels, other: Pixels, random: Generator) -> Pixels:
    """Imitate a bedspread or rug with stripes or large motifs of `other`."""
    row_count = random.integers(6, 24)
    column_count = 1 if random.random() < 0.35 else row_count
    pattern = np.rot90(
        create_noise(len(other), (row_count, column_count), random), random.integers(2)
    )
    weight = ((pattern - random.uniform(0, 1)) * 6).clip(0, 1) * random.uniform(0.4, 1)
    patterned: Pixels = background + (other - background) * weight
    return patterned


def create_scene_background(
    surfaces: list[Pixels], fabrics: list[Pixels], size: int, random: Generator
) -> Pixels:
    """Return a floor, wall or bed, sometimes with other surfaces along its edges."""
    background = tile_patch(fabrics if random.random() < 0.3 else surfaces, size, random)
    if random.random() < 0.15:
        background = add_bold_pattern(background, tile_patch(fabrics, size, random), random)
    if random.random() < 0.2:
        draw_seams(background, random)
    if random.random() < 0.35:
        row_count, column_count = random.integers(3, 12, 2)
        creases = np.abs(create_noise(size, (row_count, column_count), random))
        background *= 1 + random.uniform(-0.35, 0.35) * (np.sqrt(creases) - 0.7)
    for _ in range(random.choice(3, p=(0.6, 0.28, 0.12))):
        angle = np.pi / 2 * random.integers(4) + random.normal(0, 0.25)
        axis = np.linspace(-1, 1, size)
        distance = axis[:, None] * np.sin(angle) + axis * np.cos(angle)
        is_beyond_edge = (distance > random.uniform(0.3, 0.85))[..., None]
        background = np.where(is_beyond_edge, tile_patch(surfaces, size, random), background)
    return background
