"""First-round pseudo-labels: masks on which two differently seeded GrabCut runs agree."""

import argparse
from functools import partial
from multiprocessing import Pool
from pathlib import Path

import cv2
import numpy as np
from numpy.typing import NDArray

from training.dataset import Photo, load_photos

LONG_EDGE = 192
ITERATION_COUNT = 3
MIN_AGREEMENT_IOU = 0.96
HISTOGRAM_BIN_WIDTHS = np.array([16, 6, 6])


def seed_from_border(shape: tuple[int, ...]) -> NDArray[np.uint8]:
    seed = np.full(shape[:2], cv2.GC_BGD, np.uint8)
    seed[3:-3, 3:-3] = cv2.GC_PR_FGD
    return seed


def seed_from_histogram(lab: NDArray[np.uint8]) -> NDArray[np.uint8]:
    """Mark as foreground the colours that are commoner in the centre than on the border."""
    height, width = lab.shape[:2]
    bins = (lab // HISTOGRAM_BIN_WIDTHS) @ np.array([43 * 43, 43, 1])
    is_border = np.ones((height, width), bool)
    is_border[8:-8, 8:-8] = False
    centre = bins[height // 4 : -height // 4, width // 4 : -width // 4].ravel()
    centre_density = np.bincount(centre, minlength=43**3) / centre.size
    border_density = np.bincount(bins[is_border], minlength=43**3) / is_border.sum()
    probability = (centre_density / (centre_density + 2 * border_density + 1e-6))[bins]
    is_foreground = cv2.GaussianBlur(probability, (0, 0), 1.5) > 0.5
    seed = np.where(is_foreground, cv2.GC_PR_FGD, cv2.GC_PR_BGD).astype(np.uint8)
    seed[[0, -1]] = seed[:, [0, -1]] = cv2.GC_BGD
    return seed


def run_grabcut(lab: NDArray[np.uint8], seed: NDArray[np.uint8]) -> NDArray[np.bool_]:
    """Return the foreground without components under a fifth of the largest one's area."""
    if not (seed == cv2.GC_PR_FGD).any():
        return np.zeros(seed.shape, bool)
    cv2.setRNGSeed(0)
    cv2.grabCut(lab, seed, None, None, None, ITERATION_COUNT, cv2.GC_INIT_WITH_MASK)
    _, components, statistics, _ = cv2.connectedComponentsWithStats(seed & 1)
    areas = statistics[:, cv2.CC_STAT_AREA]
    areas[0] = 0
    is_foreground: NDArray[np.bool_] = (areas > areas.max() / 5)[components]
    return is_foreground


def compute_iou(first: NDArray[np.bool_], second: NDArray[np.bool_]) -> float:
    return float((first & second).sum() / max((first | second).sum(), 1))


def write_agreed_mask(photo: Photo, output_directory: Path) -> bool:
    cv2.setNumThreads(1)
    image = cv2.imread(str(photo.path))
    scale = LONG_EDGE / max(image.shape)
    image = cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    lab = cv2.cvtColor(image, cv2.COLOR_BGR2LAB)
    first = run_grabcut(lab, seed_from_border(lab.shape))
    second = run_grabcut(lab, seed_from_histogram(lab))
    if compute_iou(first, second) < MIN_AGREEMENT_IOU or not 0.06 < second.mean() < 0.85:
        return False
    cv2.imwrite(str(output_directory / f"{photo.image_id}.png"), second.astype(np.uint8) * 255)
    return True


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("dataset_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    photos = [photo for photo in load_photos(arguments.dataset_directory) if photo.split != "test"]
    write_mask = partial(write_agreed_mask, output_directory=arguments.output_directory)
    with Pool() as pool:
        mask_count = sum(pool.imap_unordered(write_mask, photos, chunksize=8))
    print(f"Kept {mask_count} of {len(photos)} masks")


if __name__ == "__main__":
    main()
