"""Renders a segmented garment as a trimmed RGBA image with a smooth edge."""

import numpy as np
from PIL import Image

from wearcast.vision.builtin.edges import refine_mask
from wearcast.vision.builtin.network import scale_to_long_edge
from wearcast.vision.builtin.segmentation import Segmentation, find_bounding_box

MAX_LONG_EDGE = 1024
PADDING_SHARE = 0.03
# Above the outline's level of 128, so that pixels mixed with the background form no halo.
EDGE_LEVEL = 170
# How many mask levels one pixel spans across a typical outline.
LEVELS_PER_MASK_PIXEL = 60
EDGE_WIDTH = 1.5


def render_cutout(image: Image.Image, segmentation: Segmentation) -> Image.Image:
    mask = refine_mask(segmentation.crop, segmentation.mask)
    levels = np.asarray(mask)
    mask_box = find_bounding_box(levels >= min(128, levels.max()))
    crop_corners = np.reshape(segmentation.box, (2, 2))
    scale = (crop_corners[1] - crop_corners[0]) / mask.size
    corners = (crop_corners[0] + np.reshape(mask_box, (2, 2)) * scale).clip(0, image.size)
    width, height = np.ceil(corners[1] - corners[0]).astype(int).tolist()
    long_edge = min(max(width, height), int(MAX_LONG_EDGE / (1 + 2 * PADDING_SHARE)))
    size = scale_to_long_edge((width, height), long_edge)

    garment = image.resize(size, Image.Resampling.HAMMING, tuple(corners.ravel().tolist()))
    magnification = size[0] / (mask_box[2] - mask_box[0])
    ramp_width = EDGE_WIDTH * LEVELS_PER_MASK_PIXEL / max(1, magnification)
    alpha_table = np.clip((np.arange(256) - EDGE_LEVEL) / ramp_width + 0.5, 0, 1) * 255
    alpha = mask.resize(size, Image.Resampling.BILINEAR, mask_box)
    garment.putalpha(alpha.point(alpha_table.round().astype(int).tolist()))
    padding = int(long_edge * PADDING_SHARE)
    return garment.crop((-padding, -padding, size[0] + padding, size[1] + padding))
