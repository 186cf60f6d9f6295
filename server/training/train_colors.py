"""Train the colour network on model-labelled photos and on simulated fabrics and lighting.

A photo has only a set of acceptable names, so the loss applies to the mean vote of its pixels.
"""

import argparse
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from PIL import Image
from torch import Tensor, nn

from training.color_prototypes import PROTOTYPES
from training.dataset import Split, load_acceptable_colors, load_photos
from wearcast.vision.builtin.color_features import (
    build_color_features,
    sample_garment_and_background,
)
from wearcast.vision.builtin.colors import COLORS
from wearcast.vision.builtin.network import FloatArray, Network
from wearcast.vision.builtin.segmentation import segment_garment

STEP_COUNT = 3000
BATCH_SIZE = 96
PIXEL_COUNT = 48
PHOTO_VARIANT_COUNT = 24
SIMULATED_COUNT = 16000
WARM_LAMP_LOG_GAINS = np.array([0.0, -0.11, -0.28])

# The sampled garment pixels, the sampled background pixels, and a flag per acceptable name.
LabelledPhoto = tuple[FloatArray, FloatArray, list[bool]]


class ColorNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            nn.Linear(35, 64), nn.SiLU(), nn.Linear(64, 64), nn.SiLU(), nn.Linear(64, len(COLORS))
        )

    def forward(self, features: Tensor) -> Tensor:
        lightness, opponents = features[..., :1], features[..., 1:]
        # The unit-like vector resolves the weak tints that separate navy from black.
        tint = opponents / (opponents.square().sum(dim=-1, keepdim=True) + 64).sqrt()
        inputs = torch.cat([(lightness - 50) / 20, opponents / 25, tint * 2], dim=-1)
        # Shrinking the background's inputs makes weight decay discourage memorising floors.
        inputs = inputs * torch.tensor([1, 0.5, 0.5, 0.5, 0.25, 0.25, 0.15])[:, None]
        probabilities: Tensor = self.layers(inputs.flatten(-2)).softmax(dim=-1)
        return probabilities


def load_labelled_photos(dataset_directory: Path, splits: list[Split]) -> list[LabelledPhoto]:
    network = Network()
    acceptable_colors = load_acceptable_colors()
    labelled_photos = []
    for photo in load_photos(dataset_directory):
        if photo.split not in splits or photo.image_id not in acceptable_colors:
            continue
        if segmentation := segment_garment(network, Image.open(photo.path).convert("RGB")):
            flags = [color in acceptable_colors[photo.image_id] for color in COLORS]
            labelled_photos.append((*sample_garment_and_background(segmentation), flags))
    return labelled_photos


def build_lit_features(
    garment: FloatArray, background: FloatArray, log_gains: FloatArray
) -> FloatArray:
    gains = np.exp(log_gains)
    return build_color_features((garment * gains).clip(0, 255), (background * gains).clip(0, 255))


def vary_photo(
    photo: LabelledPhoto, backgrounds: list[FloatArray], random: Generator
) -> FloatArray:
    garment, background, _ = photo
    if random.random() < 0.25:
        background = backgrounds[random.integers(len(backgrounds))]
    log_gains = random.normal(0, 0.06) + random.normal(0, 0.012, 3)
    log_gains += WARM_LAMP_LOG_GAINS * random.normal(0, 0.1)
    features = build_lit_features(garment, background, log_gains)
    return features[random.choice(len(features), PIXEL_COUNT)]


def simulate_fabric(
    backgrounds: list[FloatArray], random: Generator
) -> tuple[FloatArray, FloatArray]:
    """Return the features and the per-pixel colour indices of a one- or two-colour fabric."""
    color_indices = random.integers(len(COLORS), size=2)
    dyes = np.array(
        [list(bytes.fromhex(random.choice(PROTOTYPES[COLORS[i]].split()))) for i in color_indices]
    ) * random.normal(1, 0.015, (2, 3))
    is_second = (random.random(PIXEL_COUNT) < random.choice([0, random.uniform(0.1, 0.5)])) * 1
    shading = 1 - np.abs(random.normal(0, random.uniform(0, 0.12), (PIXEL_COUNT, 1)))
    if random.random() < 0.3:
        shading[random.random(PIXEL_COUNT) < random.uniform(0.1, 0.45)] *= random.uniform(
            0.55, 0.85
        )
    is_plain = random.random() < 0.5
    background = (
        np.tile(random.uniform(190, 275) + random.normal(0, 3, 3), (10, 1)).clip(0, 255)
        if is_plain
        else backgrounds[random.integers(len(backgrounds))]
    )
    log_gains = np.full(
        3, np.log(min(background.mean() / 235, 1) if is_plain else random.uniform(0.8, 1))
    )
    if random.random() < 0.35:
        log_gains += WARM_LAMP_LOG_GAINS * random.uniform(0, 1.1 if is_plain else 0.4)
    features = build_lit_features(dyes[is_second] * shading, background, log_gains)
    return features, color_indices[is_second]


def train_color_network(photos: list[LabelledPhoto], seed: int) -> ColorNetwork:
    random = np.random.default_rng(seed)
    torch.manual_seed(seed)
    backgrounds = [background for _, background, _ in photos]
    variants = photos * PHOTO_VARIANT_COUNT
    photo_features = torch.tensor(np.array([vary_photo(p, backgrounds, random) for p in variants]))
    photo_flags = torch.tensor([flags for _, _, flags in variants])
    fabrics = [simulate_fabric(backgrounds, random) for _ in range(SIMULATED_COUNT)]
    fabric_features = torch.tensor(np.array([features for features, _ in fabrics]))
    fabric_targets = torch.tensor(np.array([targets for _, targets in fabrics]))

    network = ColorNetwork()
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=0.25)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, 0.01, total_steps=STEP_COUNT)
    for _ in range(STEP_COUNT):
        batch = torch.randint(len(variants), (BATCH_SIZE,))
        shares = network(photo_features[batch]).mean(dim=1)
        photo_loss = -((shares * photo_flags[batch]).sum(dim=1) + 0.01).log().mean()
        batch = torch.randint(len(fabrics), (BATCH_SIZE * 2,))
        votes = network(fabric_features[batch, :8]).gather(2, fabric_targets[batch, :8, None])
        optimizer.zero_grad()
        (photo_loss - (votes + 1e-4).log().mean()).backward()
        optimizer.step()
        schedule.step()
    return network


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("dataset_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    torch.set_num_threads(1)
    photos = load_labelled_photos(arguments.dataset_directory, ["train", "validation"])
    torch.onnx.export(
        train_color_network(photos, seed=0),
        (torch.zeros(1, 7, 3),),
        arguments.output_path,
        input_names=["features"],
        output_names=["probabilities"],
        dynamic_axes={"features": {0: "pixel"}, "probabilities": {0: "pixel"}},
        dynamo=False,
    )


if __name__ == "__main__":
    main()
