"""The built-in model: tags and cutouts from one photo, on the CPU."""

from dataclasses import dataclass, replace

from PIL import Image

from wearcast.items.enums import Season
from wearcast.vision.builtin.classification import classify_garment
from wearcast.vision.builtin.color_features import sample_garment_and_background
from wearcast.vision.builtin.colors import ColorNamer
from wearcast.vision.builtin.cutout import render_cutout
from wearcast.vision.builtin.mask_correction import correct_mask_by_color
from wearcast.vision.builtin.network import Network
from wearcast.vision.builtin.segmentation import (
    clean_mask,
    is_mask_confident,
    predict_multiscale_mask,
    segment_garment,
)
from wearcast.vision.schemas import TagSuggestion

MIN_CATEGORY_PROBABILITY = 0.6


@dataclass(frozen=True)
class GarmentCutout:
    # RGBA, trimmed to the garment with even padding.
    image: Image.Image
    is_confident: bool


class GarmentModel:
    """Thread-safe. Both methods take an RGB image and return None when it shows no item."""

    def __init__(self) -> None:
        self._network = Network()
        self._color_namer = ColorNamer()

    def predict_tags(self, image: Image.Image) -> TagSuggestion | None:
        segmentation = segment_garment(self._network, image)
        if segmentation is None:
            return None
        colors = self._color_namer.name_colors(*sample_garment_and_background(segmentation))
        color_name = colors[0].capitalize()
        classification = classify_garment(self._network, segmentation)
        if classification.category_probability < MIN_CATEGORY_PROBABILITY:
            return TagSuggestion(
                category=None,
                colors=colors,
                style_tags=[],
                warmth=None,
                name=f"{color_name} item",
                seasons=list(Season),
                waterproof=False,
            )
        garment_type = classification.garment_type
        return TagSuggestion(
            category=garment_type.category,
            colors=colors,
            style_tags=list(garment_type.style_tags),
            warmth=garment_type.warmth,
            name=f"{color_name} {garment_type.noun}",
            seasons=list(garment_type.seasons),
            waterproof=False,
        )

    def create_cutout(self, image: Image.Image) -> GarmentCutout | None:
        segmentation = segment_garment(self._network, image)
        if segmentation is None:
            return None
        mask = predict_multiscale_mask(self._network, segmentation)
        mask = clean_mask(correct_mask_by_color(segmentation.crop, mask))
        cutout = render_cutout(image, replace(segmentation, mask=mask))
        return GarmentCutout(cutout, is_mask_confident(segmentation))
