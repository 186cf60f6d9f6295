"""The photo index and its contributor-disjoint splits."""

import csv
import hashlib
from collections import Counter
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

Split = Literal["train", "validation", "test"]

JUDGEMENTS_DIRECTORY = Path(__file__).with_name("judgements")
# Larger contributors always train, so that no single home dominates a held-out figure.
MAX_HELD_OUT_CONTRIBUTOR_PHOTO_COUNT = 50
SPLIT_BY_HASH_BUCKET: tuple[Split, ...] = ("test", "validation", "train", "train")


@dataclass(frozen=True)
class Photo:
    image_id: str
    path: Path
    sender_id: str
    label: str
    split: Split


def assign_split(sender_id: str, photo_count: int) -> Split:
    if photo_count > MAX_HELD_OUT_CONTRIBUTOR_PHOTO_COUNT:
        return "train"
    digest = hashlib.sha256(sender_id.encode()).digest()
    return SPLIT_BY_HASH_BUCKET[digest[0] % len(SPLIT_BY_HASH_BUCKET)]


def load_photos(dataset_directory: Path, split: Split | None = None) -> list[Photo]:
    """Return the photos of `split` (default: all), ordered by their random `image_id`."""
    with (dataset_directory / "images.csv").open(newline="") as index_file:
        rows = sorted(csv.DictReader(index_file), key=lambda row: row["image"])
    photo_counts = Counter(row["sender_id"] for row in rows)
    photos = [
        Photo(
            image_id=row["image"],
            path=dataset_directory / "images" / f"{row['image']}.jpg",
            sender_id=row["sender_id"],
            label=row["label"],
            split=assign_split(row["sender_id"], photo_counts[row["sender_id"]]),
        )
        for row in rows
    ]
    return [photo for photo in photos if split in (None, photo.split)]


def load_judgements(file_name: str) -> dict[str, str]:
    """Return the model-labelled judgement of each `image_id` in `file_name`."""
    with (JUDGEMENTS_DIRECTORY / file_name).open(newline="") as judgements_file:
        return {row["image"]: row["label"] for row in csv.DictReader(judgements_file)}


def load_acceptable_colors() -> dict[str, list[str]]:
    """Return the names that are acceptable as each photo's first colour."""
    return {image_id: label.split() for image_id, label in load_judgements("colors.csv").items()}
