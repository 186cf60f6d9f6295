"""Chooses the garment type from several views of a segmented photo."""

from collections import defaultdict
from dataclasses import dataclass

import numpy as np

from wearcast.items.enums import Category
from wearcast.vision.builtin.garment_types import GARMENT_TYPE_BY_LABEL, GarmentType
from wearcast.vision.builtin.labels import LABELS
from wearcast.vision.builtin.network import Network
from wearcast.vision.builtin.segmentation import Segmentation

# Tops outnumber outerwear six to one in the training data, so a doubtful jacket leans to top.
OUTERWEAR_WEIGHT = 2
OUTERWEAR_INDICES = [
    LABELS.index(label)
    for label, garment_type in GARMENT_TYPE_BY_LABEL.items()
    if garment_type.category is Category.OUTERWEAR
]


@dataclass(frozen=True)
class Classification:
    # The likeliest type within the likeliest category.
    garment_type: GarmentType
    category_probability: float


def predict_label_probabilities(network: Network, segmentation: Segmentation) -> dict[str, float]:
    predictions = [*segmentation.crop_predictions, segmentation.overview_prediction]
    first, second = segmentation.crop_predictions
    if first.quarter_turns == second.quarter_turns != 0:
        upright = segmentation.crop.rotate(-90 * first.quarter_turns, expand=True)
        predictions += network.predict_mirrored_pair(upright)
    weights = np.mean([prediction.label_probabilities for prediction in predictions], axis=0)
    weights[OUTERWEAR_INDICES] *= OUTERWEAR_WEIGHT
    return dict(zip(LABELS, (weights / weights.sum()).tolist(), strict=True))


def classify_garment(network: Network, segmentation: Segmentation) -> Classification:
    label_probabilities = predict_label_probabilities(network, segmentation)
    category_probabilities: defaultdict[Category, float] = defaultdict(float)
    for label, garment_type in GARMENT_TYPE_BY_LABEL.items():
        category_probabilities[garment_type.category] += label_probabilities[label]
    category = max(category_probabilities, key=category_probabilities.__getitem__)
    labels = [label for label, item in GARMENT_TYPE_BY_LABEL.items() if item.category == category]
    label = max(labels, key=label_probabilities.__getitem__)
    return Classification(GARMENT_TYPE_BY_LABEL[label], category_probabilities[category])
