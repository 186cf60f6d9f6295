"""Finds the garment in the whole photo, then segments a close crop around it."""

from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageStat

from wearcast.vision.builtin.components import select_holes, select_large_components
from wearcast.vision.builtin.labels import EMPTY_LABEL, LABELS
from wearcast.vision.builtin.network import BoolArray, FloatArray, Network, Prediction

WORKING_LONG_EDGE = 384
CROP_MARGIN = 0.08
# Below this standard deviation the photo is blank, as from a covered lens.
MIN_PIXEL_DEVIATION = 2
MIN_GARMENT_AREA_SHARE = 0.01
MAX_EMPTY_PROBABILITY = 0.5
# A pair's second shoe is kept; specks and neighbouring clutter are not.
MIN_COMPONENT_SHARE = 0.25
MAX_FILLED_HOLE_SHARE = 0.004
MAX_MASK_DOUBT = 0.06
DISTANT_VIEW_LONG_EDGE = 108

Box = tuple[int, int, int, int]


@dataclass(frozen=True)
class Segmentation:
    # The photo, reduced to between one and two times WORKING_LONG_EDGE.
    overview: Image.Image
    overview_prediction: Prediction
    # The region of the full-size photo that `crop` and `mask` cover.
    box: Box
    crop: Image.Image
    crop_predictions: list[Prediction]
    mask: FloatArray


def find_bounding_box(mask: BoolArray) -> Box:
    rows, columns = np.flatnonzero(mask.any(axis=1)), np.flatnonzero(mask.any(axis=0))
    return int(columns[0]), int(rows[0]), int(columns[-1]) + 1, int(rows[-1]) + 1


def find_crop_box(mask: BoolArray, image_size: tuple[int, int]) -> Box:
    """Return a square around `mask`, in pixels of `image_size` and clipped to it."""
    corners = np.reshape(find_bounding_box(mask), (2, 2)) / mask.shape[::-1] * image_size
    centre = corners.mean(axis=0)
    radius = (corners[1] - corners[0]).max() * (0.5 + CROP_MARGIN)
    left, top = np.floor(centre - radius).clip(0)
    right, bottom = np.minimum(np.ceil(centre + radius), image_size)
    return int(left), int(top), int(right), int(bottom)


def reduce_image(image: Image.Image, box: Box) -> Image.Image:
    long_edge = max(box[2] - box[0], box[3] - box[1])
    return image.reduce(max(1, long_edge // WORKING_LONG_EDGE), box)


def clean_mask(mask: FloatArray) -> FloatArray:
    """Remove small detached regions and fill small holes, keeping the soft outline."""
    is_foreground = mask > 0.5
    is_garment = select_large_components(is_foreground, MIN_COMPONENT_SHARE)
    holes = select_holes(is_garment)
    is_small = np.bincount(holes.ravel()) < is_garment.sum() * MAX_FILLED_HOLE_SHARE
    cleaned = mask.copy()
    cleaned[is_foreground & ~is_garment] = 0
    cleaned[(holes > 0) & is_small[holes]] = 1
    return cleaned


def segment_garment(network: Network, image: Image.Image) -> Segmentation | None:
    """Return None when `image` shows no item."""
    overview = reduce_image(image, (0, 0, *image.size))
    if max(ImageStat.Stat(overview).stddev) < MIN_PIXEL_DEVIATION:
        return None
    overview_prediction = network.predict(overview)
    is_garment = select_large_components(overview_prediction.mask > 0.3, MIN_COMPONENT_SHARE)
    if is_garment.mean() < MIN_GARMENT_AREA_SHARE:
        return None
    box = find_crop_box(is_garment, image.size)
    crop = reduce_image(image, box)
    crop_predictions = network.predict_mirrored_pair(crop)
    empty_probability = np.mean(
        [
            prediction.label_probabilities[LABELS.index(EMPTY_LABEL)]
            for prediction in (overview_prediction, *crop_predictions)
        ]
    )
    mask = clean_mask(np.mean([prediction.mask for prediction in crop_predictions], axis=0))
    if empty_probability > MAX_EMPTY_PROBABILITY or (mask > 0.5).mean() < MIN_GARMENT_AREA_SHARE:
        return None
    return Segmentation(overview, overview_prediction, box, crop, crop_predictions, mask)


def predict_multiscale_mask(network: Network, segmentation: Segmentation) -> FloatArray:
    """Average the crop's masks at two scales, which removes errors that only one makes."""
    size = segmentation.mask.shape[::-1]
    masks = [prediction.mask for prediction in segmentation.crop_predictions]
    for prediction in network.predict_mirrored_pair(segmentation.crop, DISTANT_VIEW_LONG_EDGE):
        masks.append(
            np.asarray(Image.fromarray(prediction.mask).resize(size, Image.Resampling.BILINEAR))
        )
    mean_mask: FloatArray = np.mean(masks, axis=0)
    return mean_mask


def measure_mask_doubt(segmentation: Segmentation) -> float:
    """Return the share of the garment's area on which the crop's views are undecided."""
    masks = np.array([prediction.mask for prediction in segmentation.crop_predictions])
    is_undecided = (masks.max(axis=0) > 0.15) & (masks.min(axis=0) < 0.85)
    # Every outline has a transition about two pixels wide, so only wider regions count.
    is_wide = is_undecided[:-1, :-1] & is_undecided[1:, 1:]
    is_wide &= is_undecided[:-1, 1:] & is_undecided[1:, :-1]
    return float(is_wide.sum() / (segmentation.mask > 0.5).sum())


def is_mask_confident(segmentation: Segmentation) -> bool:
    return measure_mask_doubt(segmentation) <= MAX_MASK_DOUBT
