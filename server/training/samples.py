"""An endless, seeded stream of real and synthetic training samples."""

from collections import Counter
from pathlib import Path
from typing import NamedTuple

import cv2
import numpy as np

from training import augmentation
from training.backgrounds import (
    Pixels,
    create_plain_background,
    create_scene_background,
    find_patch,
)
from training.dataset import Photo
from training.unknown_shapes import create_unknown_mask, create_unknown_surface
from wearcast.vision.builtin.labels import EMPTY_LABEL, LABELS, UNKNOWN_LABEL
from wearcast.vision.builtin.network import PADDING_VALUE

EMPTY_SHARE = 0.03
UNKNOWN_SHARE = 0.05
COMPOSITE_SHARE = 0.55
SLIT_SHARE = 0.12
ROTATED_SHARE = 0.12
IGNORED_ORIENTATION = -100


class Sample(NamedTuple):
    image: Pixels
    mask: Pixels
    has_mask: bool
    label_index: int
    quarter_turns: int


def compute_sampling_probabilities(photos: list[Photo]) -> Pixels:
    """Favour rare labels and small contributors, who add the most variety."""
    label_counts = Counter(photo.label for photo in photos)
    sender_counts = Counter(photo.sender_id for photo in photos)
    weights = np.array(
        [
            max(label_counts[photo.label], 100) ** -0.4
            * max(sender_counts[photo.sender_id], 30) ** -0.3
            for photo in photos
        ]
    )
    probabilities: Pixels = weights / weights.sum()
    return probabilities


class SampleGenerator:
    def __init__(self, photos: list[Photo], mask_directory: Path, size: int, seed: int) -> None:
        self.photos = photos
        self.size = size
        self.random = np.random.default_rng(seed)
        self.probabilities = compute_sampling_probabilities(photos)
        self.mask_paths = {path.stem: path for path in mask_directory.glob("*.png")}
        self.surfaces: list[Pixels] = []
        self.fabrics: list[Pixels] = []
        self.collect_patches()

    def load_photo(self, photo: Photo) -> tuple[Pixels, Pixels | None]:
        image = cv2.imread(str(photo.path), cv2.IMREAD_COLOR_RGB)
        if photo.image_id not in self.mask_paths:
            return image, None
        mask = cv2.imread(str(self.mask_paths[photo.image_id]), cv2.IMREAD_GRAYSCALE)
        return image, cv2.resize(mask, image.shape[1::-1])

    def collect_patches(self) -> None:
        """Cut background and fabric patches, limiting those of one contributor's floor."""
        surface_counts: Counter[str] = Counter()
        kernel = np.ones((11, 11), np.uint8)
        for photo in self.photos:
            if photo.image_id not in self.mask_paths or surface_counts[photo.sender_id] >= 25:
                continue
            image, mask = self.load_photo(photo)
            assert mask is not None
            surface = find_patch(image, cv2.dilate(mask, kernel) == 0, self.random)
            fabric = find_patch(image, cv2.erode(mask, kernel) == 255, self.random)
            if surface is not None:
                self.surfaces.append(surface.copy())
                surface_counts[photo.sender_id] += 1
            if fabric is not None and photo.label not in ("Shoes", "Hat"):
                self.fabrics.append(fabric.copy())

    def create_sample(self) -> Sample:
        choice = self.random.random()
        if choice < EMPTY_SHARE:
            return self.create_empty_sample()
        if choice < EMPTY_SHARE + UNKNOWN_SHARE:
            mask = create_unknown_mask(self.random)
            fabric = create_unknown_surface(self.fabrics, mask, self.random)
            return self.create_object_sample(fabric, mask, UNKNOWN_LABEL)
        photo = self.photos[self.random.choice(len(self.photos), p=self.probabilities)]
        return self.create_object_sample(*self.load_photo(photo), photo.label)

    def create_empty_sample(self) -> Sample:
        image, _ = self.create_background()
        image = augmentation.vary_lighting(image, self.random).astype(np.float32)
        if self.random.random() < 0.7:
            shape = (384, self.random.integers(200, 385))
            matrix = augmentation.sample_view_matrix(
                shape, None, int(self.random.integers(2)), self.size, self.random
            )
            image = self.pad_frame(image, shape, matrix)
        mask = np.zeros((self.size, self.size), np.float32)
        return Sample(image, mask, True, LABELS.index(EMPTY_LABEL), IGNORED_ORIENTATION)

    def create_object_sample(self, source: Pixels, mask: Pixels | None, label: str) -> Sample:
        random, size = self.random, self.size
        quarter_turns = int(random.integers(1, 4)) if random.random() < ROTATED_SHARE else 0
        matrix = augmentation.sample_view_matrix(source.shape, mask, quarter_turns, size, random)
        image = augmentation.warp_pixels(source, matrix, size)
        is_composite = label == UNKNOWN_LABEL or random.random() < COMPOSITE_SHARE
        if mask is None:
            alpha = np.zeros((size, size), np.float32)
            image = augmentation.vary_lighting(image, random)
        elif is_composite:
            # Erosion keeps the original background from outlining the pasted garment.
            alpha = augmentation.warp_pixels(cv2.erode(mask, np.ones((3, 3))), matrix, size) / 255
            if random.random() < SLIT_SHARE:
                alpha = augmentation.cut_slits(alpha, random)
            image = self.composite_object(image, alpha[..., None])
        else:
            alpha = augmentation.warp_pixels(mask, matrix, size) / 255
            image = augmentation.vary_lighting(image, random)
        # A composite's background may fill the view, as it does around a small garment.
        if mask is None or not is_composite or random.random() < 0.7:
            image = self.pad_frame(image, source.shape, matrix)
        if label in (UNKNOWN_LABEL, "Shoes", "Hat"):
            quarter_turns = 0
        return Sample(image, alpha, mask is not None, LABELS.index(label), quarter_turns)

    def create_background(self) -> tuple[Pixels, bool]:
        """Return a background and whether it is a shop's plain one."""
        if self.random.random() < 0.18:
            return create_plain_background(self.size, self.random), True
        return create_scene_background(self.surfaces, self.fabrics, self.size, self.random), False

    def composite_object(self, image: Pixels, alpha: Pixels) -> Pixels:
        random = self.random
        background, is_plain = self.create_background()
        similar_color = background.mean(axis=(0, 1)) + random.normal(0, 18) + random.normal(0, 7, 3)
        choice = random.random()
        if is_plain and choice < 0.25:
            image = augmentation.flatten_garment(image, alpha, random)
        elif choice > 0.75:
            image = augmentation.recolor_garment(image, alpha, similar_color.clip(15, 238), random)
        elif choice > 0.55:
            image = augmentation.vary_lighting(image, random)
        elif choice > 0.4:
            target = (
                similar_color
                if random.random() < 0.5
                else random.normal(random.uniform(20, 230), 25, 3)
            )
            image = augmentation.add_color_blocks(image, alpha, target.clip(15, 238), random)
        if random.random() < (0.3 if is_plain else 0.75):
            background = augmentation.cast_shadow(background, alpha, random)
        composite: Pixels = (background + (image - background) * alpha).clip(0, 255)
        return composite if is_plain else augmentation.vary_lighting(composite, random)

    def pad_frame(self, image: Pixels, source_shape: tuple[int, ...], matrix: Pixels) -> Pixels:
        frame = np.ones(source_shape[:2], np.uint8)
        is_inside = cv2.warpAffine(frame, matrix, (self.size, self.size), flags=cv2.INTER_NEAREST)
        image[is_inside == 0] = PADDING_VALUE
        return image.astype(np.float32)
