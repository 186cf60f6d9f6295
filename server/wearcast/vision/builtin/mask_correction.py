"""Corrects a mask with the photo's own garment and background colour histograms."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from wearcast.vision.builtin.color_features import convert_to_lab
from wearcast.vision.builtin.network import FloatArray
from wearcast.vision.builtin.smoothing import blur_array, smooth_within_edges

HISTOGRAM_SHAPE = (16, 24, 24)
LAB_ORIGIN = (0, -48, -48)
LAB_BIN_SIZE = (7, 4, 4)
MIN_DENSITY = 1e-4
# A high exponent restricts each histogram to the pixels whose class is nearly certain.
CERTAINTY_EXPONENT = 10
SHADOW_GAINS = (0.7, 0.5, 0.35, 0.2)
# The bounds keep what the network is sure of, such as a print in the background's colour.
LOG_RATIO_RANGE = (-3, 2)
COLOR_WEIGHT = 1.6
ITERATION_COUNT = 2

BinIndices = NDArray[np.intp]


def find_bin_indices(lab: FloatArray) -> BinIndices:
    coordinates = ((lab - LAB_ORIGIN) / LAB_BIN_SIZE).astype(np.intp)
    channels = tuple(np.moveaxis(coordinates, 2, 0))
    bin_indices: BinIndices = np.ravel_multi_index(channels, HISTOGRAM_SHAPE, mode="clip")
    return bin_indices


def build_histogram(bin_indices: BinIndices, weights: FloatArray) -> FloatArray:
    """Return the smoothed density of each bin, as a flat array."""
    counts = np.bincount(bin_indices.ravel(), weights.ravel(), np.prod(HISTOGRAM_SHAPE))
    densities = counts.reshape(HISTOGRAM_SHAPE) / max(counts.sum(), 1)
    return blur_array(densities).ravel() + MIN_DENSITY


def estimate_log_ratios(
    bin_indices: BinIndices,
    shadow_bin_indices: list[BinIndices],
    garment_weights: FloatArray,
    background_weights: FloatArray,
) -> FloatArray:
    """Return each pixel's log likelihood ratio of garment to background."""
    garment = build_histogram(bin_indices, garment_weights)
    background = build_histogram(bin_indices, background_weights)
    shadow = np.max([build_histogram(item, background_weights) for item in shadow_bin_indices], 0)
    # A colour that a shadow on the background would also have is no evidence for the garment.
    log_ratios = np.minimum(np.log(garment / background), np.log(garment / shadow).clip(0))
    return blur_array(log_ratios.clip(*LOG_RATIO_RANGE)[bin_indices])


def correct_mask_by_color(crop: Image.Image, mask: FloatArray) -> FloatArray:
    """Return `mask` with its uncertain pixels reclassified by their colour in `crop`."""
    rgb = np.asarray(crop.resize(mask.shape[::-1], Image.Resampling.BOX), np.float32)
    lab = convert_to_lab(rgb)
    bin_indices = find_bin_indices(lab)
    shadow_bin_indices = [find_bin_indices(convert_to_lab(rgb * gain)) for gain in SHADOW_GAINS]
    corrected = mask
    for _ in range(ITERATION_COUNT):
        log_ratios = estimate_log_ratios(
            bin_indices,
            shadow_bin_indices,
            garment_weights=(mask * corrected) ** CERTAINTY_EXPONENT,
            background_weights=((1 - mask) * (1 - corrected)) ** CERTAINTY_EXPONENT,
        )
        # Bayes' rule, with the network's mask as the prior.
        garment_scores = mask * np.exp(COLOR_WEIGHT * log_ratios, dtype=np.float32)
        corrected = smooth_within_edges(garment_scores / (garment_scores + (1 - mask)), lab)
    return corrected
