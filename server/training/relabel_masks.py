"""Later pseudo-labels: the network's own masks, where it is sure or GrabCut agrees with it."""

import argparse
from functools import cache, partial
from multiprocessing import Pool
from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from training.backgrounds import Pixels
from training.dataset import Photo, load_photos
from training.grabcut_masks import compute_iou, run_grabcut
from wearcast.vision.builtin.edges import refine_mask
from wearcast.vision.builtin.network import Network
from wearcast.vision.builtin.segmentation import measure_mask_doubt, segment_garment

MAX_UNCHECKED_DOUBT = 0.03
MIN_AGREEMENT_IOU = 0.94
load_network = cache(Network)


def snap_with_grabcut(crop: Image.Image, mask: Pixels) -> Pixels:
    """Let colour decide the pixels on which the network is unsure."""
    pixels = np.asarray(crop.resize(mask.shape[::-1], Image.Resampling.BOX))
    seed = np.where(mask > 0.5, cv2.GC_PR_FGD, cv2.GC_PR_BGD).astype(np.uint8)
    kernel = np.ones((5, 5), np.uint8)
    seed[cv2.erode(mask, kernel) > 0.98] = cv2.GC_FGD
    seed[cv2.dilate(mask, kernel) < 0.02] = cv2.GC_BGD
    return run_grabcut(cv2.cvtColor(pixels, cv2.COLOR_RGB2LAB), seed)


def remove_hanger_hook(mask: Pixels) -> None:
    """Clear thin parts above the middle of the garment; shoulder straps lie further out."""
    left, _, width, _ = cv2.boundingRect(mask)
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (11, 11))
    is_above_body = np.cumsum(cv2.morphologyEx(mask, cv2.MORPH_OPEN, kernel), axis=0) == 0
    middle = np.s_[:, left + width * 2 // 5 : left + width * 3 // 5]
    mask[middle][is_above_body[middle]] = 0


def write_trusted_mask(photo: Photo, weights_path: Path, output_directory: Path) -> bool:
    cv2.setNumThreads(1)
    image = Image.open(photo.path).convert("RGB")
    segmentation = segment_garment(load_network(weights_path), image)
    if segmentation is None or segmentation.mask.mean() > 0.95:
        return False
    mask = segmentation.mask
    if measure_mask_doubt(segmentation) > MAX_UNCHECKED_DOUBT:
        snapped = snap_with_grabcut(segmentation.crop, mask)
        if compute_iou(snapped, mask > 0.5) < MIN_AGREEMENT_IOU:
            return False
        mask = (0.6 * mask + 0.4 * snapped).astype(np.float32)
    refined = refine_mask(segmentation.crop, mask).resize(segmentation.crop.size)
    output = Image.new("L", image.size)
    output.paste(refined.point(lambda level: 255 * (level >= 128)), segmentation.box)
    full_mask = np.array(output)
    if photo.label != "Shoes":
        remove_hanger_hook(full_mask)
    cv2.imwrite(str(output_directory / f"{photo.image_id}.png"), full_mask)
    return True


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("dataset_directory", type=Path)
    parser.add_argument("weights_path", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--process-count", type=int)
    arguments = parser.parse_args()
    arguments.output_directory.mkdir(parents=True)
    photos = [photo for photo in load_photos(arguments.dataset_directory) if photo.split != "test"]
    write_mask = partial(
        write_trusted_mask,
        weights_path=arguments.weights_path,
        output_directory=arguments.output_directory,
    )
    with Pool(arguments.process_count) as pool:
        mask_count = sum(pool.imap_unordered(write_mask, photos, chunksize=8))
    print(f"Kept {mask_count} of {len(photos)} masks")


if __name__ == "__main__":
    main()
