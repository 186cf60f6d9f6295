"""Smoothing filters for masks and histograms."""

import numpy as np

from wearcast.vision.builtin.network import FloatArray

# Folds and shadows change lightness more than hue.
LAB_CHANNEL_WEIGHTS = np.array([0.7, 1.5, 1.5], np.float32)
NOISE_VARIANCE = 4
MIN_DATA_WEIGHT = 0.003
MAX_DATA_WEIGHT = 0.3
DIFFUSION_STEP_COUNT = 30


def blur_array(values: FloatArray) -> FloatArray:
    """Convolve every axis of `values` with the kernel (1, 2, 1) / 4."""
    values = np.pad(values, 1)
    for _ in range(values.ndim):
        values = np.moveaxis((values[:-2] + 2 * values[1:-1] + values[2:]) / 4, 0, -1)
    return values


def smooth_within_edges(mask: FloatArray, lab: FloatArray) -> FloatArray:
    """Diffuse the certain values of `mask` into uncertain neighbours of similar `lab` colour."""
    weighted_lab = lab * LAB_CHANNEL_WEIGHTS
    row_distances = (np.diff(weighted_lab, axis=0) ** 2).sum(axis=2)
    column_distances = (np.diff(weighted_lab, axis=1) ** 2).sum(axis=2)
    edge_threshold = 2 * np.median(np.append(row_distances, column_distances)) + NOISE_VARIANCE
    row_weights = (1 + row_distances / edge_threshold) ** -2
    column_weights = (1 + column_distances / edge_threshold) ** -2

    def sum_neighbors(values: FloatArray) -> FloatArray:
        sums = np.zeros_like(values)
        sums[1:] += row_weights * values[:-1]
        sums[:-1] += row_weights * values[1:]
        sums[:, 1:] += column_weights * values[:, :-1]
        sums[:, :-1] += column_weights * values[:, 1:]
        return sums

    data_weights = MIN_DATA_WEIGHT + MAX_DATA_WEIGHT * np.abs(2 * mask - 1) ** 8
    total_weights = sum_neighbors(np.ones_like(mask)) + data_weights
    smoothed = mask
    for _ in range(DIFFUSION_STEP_COUNT):
        smoothed = (sum_neighbors(smoothed) + data_weights * mask) / total_weights
    return smoothed
