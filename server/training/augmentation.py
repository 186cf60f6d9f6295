"""Geometric and photometric augmentation of one sample."""

import cv2
import numpy as np
from numpy.random import Generator

from training.backgrounds import Pixels, create_noise


def sample_view_matrix(
    shape: tuple[int, ...], mask: Pixels | None, quarter_turns: int, size: int, random: Generator
) -> Pixels:
    """Return the affine map to a view of the whole photo or of the garment's bounding box."""
    left, top, width, height = 0, 0, shape[1], shape[0]
    margin = random.uniform(0.92, 1.08)
    if mask is not None and random.random() < 0.7:
        left, top, width, height = cv2.boundingRect(mask)
        margin = random.uniform(1.0, 1.3)
    elif mask is not None and random.random() < 0.2:
        margin = random.uniform(1.0, 1.6)
    tilt = random.normal(0, 20 if random.random() < 0.15 else 5)
    scale = size / (max(width, height) * margin)
    rotation = cv2.getRotationMatrix2D((0, 0), 90 * quarter_turns + tilt, scale)[:, :2]
    stretch, shear = np.exp(random.normal(0, 0.05)), random.normal(0, 0.04)
    linear = rotation @ np.array([[stretch * random.choice((-1, 1)), shear], [0, 1 / stretch]])
    target = size * random.normal(0.5, 0.022, 2)
    return np.column_stack([linear, target - linear @ (left + width / 2, top + height / 2)])


def warp_pixels(pixels: Pixels, matrix: Pixels, size: int) -> Pixels:
    # Sampling at twice the size and averaging avoids aliasing that inference does not have.
    warped = cv2.warpAffine(pixels, matrix * 2, (size * 2, size * 2))
    return cv2.resize(warped, (size, size), interpolation=cv2.INTER_AREA).astype(np.float32)


def get_mean_color(image: Pixels, weights: Pixels) -> Pixels:
    mean_color: Pixels = weights.ravel() @ image.reshape(-1, 3) / (weights.sum() + 1e-3)
    return mean_color


def recolor_garment(image: Pixels, alpha: Pixels, target: Pixels, random: Generator) -> Pixels:
    """Move the garment's mean colour to `target`, keeping its folds and print."""
    contrast = random.uniform(0.5, 1.1)
    recolored: Pixels = (image - get_mean_color(image, alpha)) * contrast + target
    return recolored.astype(np.float32)


def add_color_blocks(image: Pixels, alpha: Pixels, target: Pixels, random: Generator) -> Pixels:
    """Recolour stripes, sleeves or a hem, which colour-based pseudo-labels tend to omit."""
    axis = np.linspace(-1, 1, len(image), dtype=np.float32)
    tilt = random.normal(0, 0.25)
    position = (
        np.abs(axis) + tilt * axis[:, None]
        if random.random() < 0.4
        else axis[:, None] + tilt * axis / 3
    )
    wave = np.sin(position * np.exp(random.uniform(1, 3.7)) + random.uniform(0, 2 * np.pi))
    weight = ((wave - random.uniform(0, 0.8)) * 8).clip(0, 1)[..., None]
    blocked: Pixels = image + (recolor_garment(image, alpha, target, random) - image) * weight
    return blocked


def add_uneven_light(image: Pixels, random: Generator) -> Pixels:
    """Lay the photographer's shadow or a patch of sunlight across garment and background."""
    region = create_noise(len(image), (3, 3), random) - random.uniform(0, 0.8)
    weight = (region * np.exp(random.uniform(0, 2.5))).clip(0, 1)
    lit: Pixels = image * (1 + random.uniform(-0.5, 0.35) * weight)
    return lit


def flatten_garment(image: Pixels, alpha: Pixels, random: Generator) -> Pixels:
    """Imitate an illustration: one flat colour, with darker seams and outline."""
    grey = cv2.GaussianBlur(image.mean(axis=2), (0, 0), 1)
    seams = (cv2.Laplacian(grey, cv2.CV_32F) > random.uniform(2, 12))[..., None]
    outline = alpha - cv2.erode(alpha, np.ones((3, 3), np.uint8))[..., None]
    shading = 1 - random.uniform(0, 0.4) * np.maximum(seams, outline)
    flattened: Pixels = (random.uniform(20, 245, 3) * shading).astype(np.float32)
    return flattened


def cut_slits(alpha: Pixels, random: Generator) -> Pixels:
    """Open narrow gaps like those between sleeve and body, which pseudo-labels tend to fill."""
    size = len(alpha)
    gaps = np.zeros((size, size), np.uint8)
    for side in (-1, 1):
        centre = (size * (0.5 + side * random.uniform(0.1, 0.25)), size * random.uniform(0.5, 0.8))
        axes = (size * random.uniform(0.01, 0.04), size * random.uniform(0.12, 0.4))
        cv2.ellipse(gaps, (centre, axes, random.normal(0, 8)), 255, -1, cv2.LINE_AA)
    slit: Pixels = alpha * (1 - gaps / np.float32(255))
    return slit


def cast_shadow(background: Pixels, alpha: Pixels, random: Generator) -> Pixels:
    size = len(background)
    # Shoes, hats and hanging clothes stand off the surface and cast long shadows.
    distance = size * (0.045 if random.random() < 0.3 else 0.015)
    shift = np.column_stack([np.eye(2), random.normal(0, distance, 2)])
    shadow = cv2.warpAffine(alpha, shift, (size, size))
    shadow = cv2.GaussianBlur(shadow, (0, 0), size * random.uniform(0.004, 0.025))
    shaded: Pixels = background * (1 - random.uniform(0.1, 0.75) * shadow[..., None])
    return shaded


def vary_lighting(image: Pixels, random: Generator) -> Pixels:
    size = len(image)
    transform = np.eye(3)
    if random.random() < 0.35:
        transform = transform[random.permutation(3)]
    saturation = 0 if random.random() < 0.08 else random.uniform(0.6, 1.3)
    transform = saturation * transform + (1 - saturation) / 3
    gains = np.exp(random.normal(0, 0.05, (3, 1)) + random.normal(0, 0.15))
    image = cv2.transform(image, transform * gains)
    image *= 1 + random.uniform(0, 0.1) * create_noise(size, (3, 3), random)
    if random.random() < 0.2:
        image = add_uneven_light(image, random)
    image = cv2.pow(image.clip(0, 255) / 255, np.exp(random.normal(0, 0.2))) * 255
    if random.random() < 0.1:
        image = cv2.GaussianBlur(image, (0, 0), random.uniform(0.4, 0.9))
    return image
