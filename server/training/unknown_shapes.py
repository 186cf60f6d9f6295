"""Drawn objects of kinds that the dataset lacks, which train the unknown class."""

import cv2
import numpy as np
from numpy.random import Generator

from training.backgrounds import Pixels, create_noise, tile_patch

SIZE = 320
CENTRE = SIZE // 2


def draw_bag(mask: Pixels, random: Generator) -> None:
    half_width, height = random.uniform(50, 120), random.uniform(70, 170)
    top_half_width = half_width * random.uniform(0.7, 1.15)
    top = SIZE - 25 - height
    corners = [
        (CENTRE - top_half_width, top),
        (CENTRE + top_half_width, top),
        (CENTRE + half_width, top + height),
        (CENTRE - half_width, top + height),
    ]
    cv2.fillPoly(mask, [np.array(corners, np.int32)], 255)
    mask[:] = (cv2.GaussianBlur(mask, (0, 0), random.uniform(2, 22)) > 127) * 255
    for _ in range(random.integers(1, 3)):
        axes = (int(top_half_width * random.uniform(0.35, 1)), int(random.uniform(35, top - 5)))
        thickness = int(random.integers(4, 14))
        cv2.ellipse(mask, (CENTRE, int(top) + 12), axes, 0, 170, 370, 255, thickness)


def draw_backpack(mask: Pixels, random: Generator) -> None:
    half_width = int(random.uniform(70, 105))
    cv2.ellipse(mask, (CENTRE, 140), (half_width, 90), 0, 0, 360, 255, -1)
    cv2.rectangle(mask, (CENTRE - half_width, 140), (CENTRE + half_width, 285), 255, -1)
    mask[:] = (cv2.GaussianBlur(mask, (0, 0), 9) > 127) * 255
    cv2.ellipse(mask, (CENTRE, 55), (22, int(random.uniform(18, 35))), 0, 0, 360, 255, 6)
    strap_axes = (half_width + int(random.uniform(0, 35)), 95)
    cv2.ellipse(mask, (CENTRE, 185), strap_axes, 0, 0, 360, 255, 10)


def draw_strip(mask: Pixels, random: Generator) -> None:
    """Draw a scarf, tie or belt: a wavy, folded or looped band."""
    position = np.linspace(0, 1, 60)
    choice = random.random()
    if choice < 0.35:
        wave = np.sin(position * random.uniform(0, 9) + random.uniform(0, 6))
        x, y = CENTRE + random.uniform(0, 70) * wave, 35 + 250 * position
    elif choice < 0.7:
        parameter = position * 2 - 1
        spread = np.sin(parameter * random.uniform(1.8, 3)) * random.uniform(40, 60)
        x, y = CENTRE + spread, 45 + 245 * parameter**2
    else:
        parameter = (position * 2 - 1) * random.uniform(1.2, 1.6)
        x, y = CENTRE + 70 * (parameter**3 - parameter) * 0.8, 45 + 95 * parameter**2
    points = np.stack([x, y], axis=1)
    normals = np.gradient(points, axis=0)[:, ::-1] * (1, -1)
    normals *= random.uniform(6, 36) / np.linalg.norm(normals, axis=1, keepdims=True)
    left, right = points - normals, points + normals
    for index in range(len(points) - 1):
        segment = [left[index], left[index + 1], right[index + 1], right[index]]
        cv2.fillPoly(mask, [np.array(segment, np.int32)], 255)


def draw_polygon(mask: Pixels, random: Generator) -> None:
    """Draw a book, a folded cloth or an irregular object."""
    if random.random() < 0.4:
        box = ((CENTRE, CENTRE), random.uniform(70, 230, 2).tolist(), random.uniform(0, 90))
        points = cv2.boxPoints(box)
    else:
        angles = np.sort(random.uniform(0, 2 * np.pi, random.integers(6, 14)))
        radii = random.uniform(60, 150, (len(angles), 1))
        points = CENTRE + radii * np.stack([np.cos(angles), np.sin(angles)], axis=1)
    cv2.fillPoly(mask, [points.astype(np.int32)], 255)


def draw_small_accessory(mask: Pixels, random: Generator) -> None:
    """Draw a watch, glasses or a necklace."""
    choice = random.random()
    radius = int(random.uniform(35, 60))
    if choice < 0.35:
        cv2.line(
            mask, (CENTRE, 35), (CENTRE, SIZE - 35), 255, int(radius * random.uniform(0.7, 1.3))
        )
        cv2.circle(mask, (CENTRE, CENTRE), radius, 255, -1)
    elif choice < 0.7:
        for side in (-1, 1):
            lens_centre = (CENTRE + side * (radius + 10), CENTRE)
            cv2.ellipse(mask, lens_centre, (radius, int(radius * 0.8)), 0, 0, 360, 255, -1)
            hinge = (CENTRE + side * (2 * radius + 10), CENTRE - 15)
            cv2.line(mask, hinge, (CENTRE + side * radius, int(random.uniform(60, 130))), 255, 8)
        cv2.line(mask, (CENTRE - 20, CENTRE - 15), (CENTRE + 20, CENTRE - 15), 255, 10)
    else:
        cv2.ellipse(
            mask, (CENTRE, 145), (radius * 2, 120), 0, 0, 360, 255, int(random.uniform(6, 30))
        )


def create_unknown_mask(random: Generator) -> Pixels:
    mask = np.zeros((SIZE, SIZE), np.uint8)
    draw_functions = (draw_bag, draw_backpack, draw_strip, draw_polygon, draw_small_accessory)
    draw_functions[random.choice(5, p=(0.35, 0.2, 0.25, 0.1, 0.1))](mask, random)
    grid = np.dstack(np.meshgrid(np.arange(SIZE), np.arange(SIZE))).astype(np.float32)
    offsets = np.dstack([create_noise(SIZE, (6, 6), random) for _ in range(2)])
    return cv2.remap(mask, grid + offsets * random.uniform(0, 4), None, cv2.INTER_LINEAR)


def create_unknown_surface(fabrics: list[Pixels], mask: Pixels, random: Generator) -> Pixels:
    """Return real fabric with pockets, buckles and rounded shading, so that only shape tells."""
    if random.random() < 0.3:
        surface = tile_patch(fabrics, SIZE, random)
    else:
        fabric = fabrics[random.integers(len(fabrics))]
        surface = cv2.resize(fabric, (SIZE, SIZE)).astype(np.float32)
    for _ in range(random.integers(4)):
        half_width, top = int(random.uniform(30, 130)), int(random.uniform(60, 240))
        corners = (
            (CENTRE - half_width, top),
            (CENTRE + half_width, top + int(random.uniform(0, 90))),
        )
        color = (surface[CENTRE, CENTRE] * random.uniform(0.3, 1.6)).tolist()
        cv2.rectangle(surface, *corners, color, int(random.integers(2, 7)))
        buckle_centre = (CENTRE + int(random.normal(0, 30)), top)
        cv2.circle(surface, buckle_centre, int(random.uniform(2, 10)), (200, 185, 140), 3)
    depth = cv2.blur(mask, (31, 31))[..., None] / np.float32(255)
    shaded: Pixels = surface * (1 - random.uniform(0, 0.7) * (1 - depth))
    return shaded
