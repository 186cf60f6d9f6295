"""Moves a low-resolution mask's outline onto the photo's own colour edge."""

import numpy as np
from PIL import Image, ImageFilter

from wearcast.vision.builtin.network import FloatArray, scale_to_long_edge

REFINED_LONG_EDGE = 448
COLOR_WINDOW_RADIUS = 4
# Larger values trust colour less where the fabric or the background is patterned.
VARIANCE_PENALTY = 3
NOISE_VARIANCE = 300


def sum_windows(values: FloatArray, radius: int) -> FloatArray:
    """Sum `values`, of shape (height, width, channels), over a square around each pixel."""
    window = 2 * radius + 1
    padded = np.pad(values, ((radius + 1, radius), (radius + 1, radius), (0, 0)))
    sums = padded.cumsum(axis=0)
    sums = (sums[window:] - sums[:-window]).cumsum(axis=1)
    window_sums: FloatArray = sums[:, window:] - sums[:, :-window]
    return window_sums


def estimate_local_color(pixels: FloatArray, weights: FloatArray) -> FloatArray:
    """Return the weighted mean RGB and the colour variance around each pixel, as four channels."""
    moments = np.dstack([pixels, np.einsum("ijk,ijk->ij", pixels, pixels), np.ones_like(weights)])
    sums = sum_windows(moments * weights[..., None], COLOR_WINDOW_RADIUS)
    means: FloatArray = sums[..., :4] / np.maximum(sums[..., 4:], 0.5)
    means[..., 3] -= np.einsum("ijk,ijk->ij", means[..., :3], means[..., :3])
    return means


def to_greyscale_image(values: FloatArray) -> Image.Image:
    return Image.fromarray((values.clip(0, 1) * 255 + 0.5).astype(np.uint8))


def refine_mask(crop: Image.Image, mask: FloatArray) -> Image.Image:
    """Return a greyscale image of `crop`'s aspect ratio whose level 128 is the outline."""
    size = scale_to_long_edge(crop.size, REFINED_LONG_EDGE)
    coarse_pixels = np.asarray(crop.resize(mask.shape[::-1], Image.Resampling.BOX), np.float32)
    garment_colors = estimate_local_color(coarse_pixels, mask**6)
    background_colors = estimate_local_color(coarse_pixels, (1 - mask) ** 6)

    # Thresholding makes an undecided region opaque or transparent instead of a smudge.
    upsampled = to_greyscale_image(mask).resize(size, Image.Resampling.BILINEAR)
    upsampled = upsampled.filter(ImageFilter.BoxBlur(1)).point(lambda level: 255 * (level >= 128))
    scores = np.asarray(upsampled.filter(ImageFilter.BoxBlur(2)), np.float32) / 255
    rows, columns = np.nonzero((scores > 0.03) & (scores < 0.97))
    coarse_index = rows * mask.shape[0] // size[1], columns * mask.shape[1] // size[0]
    garment, background = garment_colors[coarse_index], background_colors[coarse_index]
    pixels = np.asarray(crop.resize(size, Image.Resampling.BILINEAR))[rows, columns]

    # Projecting a pixel onto the line between the two local colours estimates its coverage.
    direction = (garment - background)[:, :3]
    contrast = (direction**2).sum(axis=1)
    coverage = (((pixels - background[:, :3]) * direction).sum(axis=1) / (contrast + 1)).clip(0, 1)
    variance = (garment[:, 3] + background[:, 3]).clip(0)
    reliability = contrast / (contrast + VARIANCE_PENALTY * variance + NOISE_VARIANCE)
    prior = scores[rows, columns]
    scores[rows, columns] += reliability * np.sqrt(4 * prior * (1 - prior)) * (coverage - prior)
    return to_greyscale_image(scores).filter(ImageFilter.GaussianBlur(1))
