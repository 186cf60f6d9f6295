"""Describes garment pixels, with their lighting context, for the colour network."""

import numpy as np
from PIL import Image

from wearcast.vision.builtin.network import FloatArray
from wearcast.vision.builtin.segmentation import Segmentation

SAMPLE_COUNT = 256
# Linear sRGB to CIE XYZ, divided by the D65 white point.
RGB_TO_XYZ = np.array(
    [[0.4339, 0.3762, 0.1899], [0.2126, 0.7152, 0.0722], [0.0177, 0.1095, 0.8728]], np.float32
)
XYZ_TO_LAB = np.array([[0, 116, 0], [500, -500, 0], [0, 200, -200]], np.float32)


def convert_to_lab(rgb: FloatArray) -> FloatArray:
    """Convert sRGB values in [0, 255] to CIELAB."""
    rgb = rgb / 255
    xyz = np.where(rgb > 0.04045, ((rgb + 0.055) / 1.055) ** 2.4, rgb / 12.92) @ RGB_TO_XYZ.T
    compressed = np.where(xyz > 0.008856, np.cbrt(xyz), 7.787 * xyz + 16 / 116)
    lab: FloatArray = (compressed @ XYZ_TO_LAB.T - (16, 0, 0)).astype(np.float32)
    return lab


def sample_pixels(image: Image.Image, weights: FloatArray) -> FloatArray:
    """Return SAMPLE_COUNT evenly spread pixels from where `weights` is highest."""
    # Averaging would blend a fine black and white pattern into grey.
    pixels = np.asarray(image.resize(weights.shape[::-1], Image.Resampling.NEAREST), np.float32)
    selected = pixels[weights >= weights.max() * 0.9]
    samples: FloatArray = selected[np.linspace(0, len(selected) - 1, SAMPLE_COUNT).astype(int)]
    return samples


def sample_garment_and_background(segmentation: Segmentation) -> tuple[FloatArray, FloatArray]:
    return (
        sample_pixels(segmentation.crop, segmentation.mask),
        sample_pixels(segmentation.overview, 1 - segmentation.overview_prediction.mask),
    )


def summarize_pixels(lab: FloatArray) -> FloatArray:
    """Return the median colour and the mean colours of the brightest and darkest tenths."""
    ordered, tenth = lab[np.argsort(lab[:, 0])], len(lab) // 10
    return np.stack([np.median(lab, axis=0), ordered[-tenth:].mean(0), ordered[:tenth].mean(0)])


def build_color_features(garment_rgb: FloatArray, background_rgb: FloatArray) -> FloatArray:
    """Return seven CIELAB colours per garment pixel: its own, then six that describe the photo.

    The context tells a shadow from a dark fabric, and a lamp's cast from a dye.
    """
    garment = convert_to_lab(garment_rgb)
    context = np.vstack(
        [summarize_pixels(garment), summarize_pixels(convert_to_lab(background_rgb))]
    )
    return np.hstack([garment[:, None], np.broadcast_to(context, (len(garment), *context.shape))])
