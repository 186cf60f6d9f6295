"""Measure the built-in model on the test split. Needs the server's packages and PostgreSQL."""

import argparse
import asyncio
from pathlib import Path

from PIL import Image, ImageOps

from training.dataset import load_photos
from training.evaluation import measures
from training.evaluation.api_client import open_vision_client

JUDGED_PHOTO_COUNT = 100


async def evaluate_model(dataset_directory: Path, sheet_directory: Path | None) -> None:
    photos = load_photos(dataset_directory, "test")
    images = [measures.load_image(photo) for photo in photos]
    judged_photos = photos[:JUDGED_PHOTO_COUNT]
    async with open_vision_client() as client:
        await measures.measure_categories(client, "Test photos", photos, images)
        await measures.measure_colors(client, judged_photos)
        cutouts = await measures.measure_cutouts(client, judged_photos, sheet_directory)
        await measures.measure_latency(client, judged_photos)

        rotated_images = [image.transpose(Image.Transpose.ROTATE_90) for image in images]
        await measures.measure_categories(client, "Rotated by 90°", photos, rotated_images)
        # The server composites a transparent upload onto white, which makes it a shop image.
        shop_images = [ImageOps.expand(cutout, 30) for cutout in cutouts.values()]
        await measures.measure_categories(client, "Transparent PNG", list(cutouts), shop_images)
        await measures.measure_backgrounds(client, photos)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("dataset_directory", type=Path)
    parser.add_argument("--sheet-directory", type=Path, help="where to write contact sheets")
    arguments = parser.parse_args()
    asyncio.run(evaluate_model(arguments.dataset_directory, arguments.sheet_directory))
