"""Each function measures one group of figures through the API and prints it."""

import time
from pathlib import Path

import numpy as np
from PIL import Image

from training.dataset import Photo, load_acceptable_colors, load_judgements
from training.evaluation.api_client import VisionClient
from training.evaluation.contact_sheets import write_contact_sheets
from wearcast.items.enums import Category
from wearcast.media.images import decode_image, save_image
from wearcast.vision.builtin.classification import classify_garment
from wearcast.vision.builtin.garment_types import GARMENT_TYPE_BY_LABEL
from wearcast.vision.builtin.network import Network, scale_to_long_edge
from wearcast.vision.builtin.segmentation import segment_garment
from wearcast.vision.schemas import TagSuggestion

TIMED_LONG_EDGE = 1600
MIN_BACKGROUND_STRIP_PIXELS = 60


def print_share(name: str, outcomes: list[bool]) -> None:
    share = sum(outcomes) / max(1, len(outcomes))
    print(f"{name}: {share:.1%} ({sum(outcomes)} of {len(outcomes)})")


def get_category(photo: Photo) -> Category:
    return GARMENT_TYPE_BY_LABEL[photo.label].category


def load_image(photo: Photo) -> Image.Image:
    return decode_image(photo.path.read_bytes())


async def tag_images(client: VisionClient, images: list[Image.Image]) -> list[TagSuggestion | None]:
    return [await client.suggest_tags(await client.upload_image(image)) for image in images]


def force_category(network: Network, image: Image.Image) -> Category | None:
    """Return the likeliest category, which the API withholds when it is uncertain."""
    segmentation = segment_garment(network, decode_image(save_image(image, "PNG")))
    return classify_garment(network, segmentation).garment_type.category if segmentation else None


async def measure_categories(
    client: VisionClient, title: str, photos: list[Photo], images: list[Image.Image]
) -> None:
    network = Network()
    expected = np.array([get_category(photo) for photo in photos], object)
    suggestions = await tag_images(client, images)
    given = np.array([suggestion and suggestion.category for suggestion in suggestions], object)
    is_given = given.astype(bool)
    forced = np.array(
        [item or force_category(network, image) for item, image in zip(given, images, strict=True)],
        object,
    )
    print(f"\n{title}")
    print_share("Category, forced choice", (forced == expected).tolist())
    for category in sorted(set(expected)):
        print_share(f"  Recall of {category}", (forced[expected == category] == category).tolist())
    print_share("Given a category", is_given.tolist())
    print_share("Correct among those", (given == expected)[is_given].tolist())
    print_share("No item detected", [suggestion is None for suggestion in suggestions])


async def measure_colors(client: VisionClient, photos: list[Photo]) -> None:
    acceptable_colors = load_acceptable_colors()
    suggestions = await tag_images(client, [load_image(photo) for photo in photos])
    outcomes = [
        suggestion is not None and suggestion.colors[0] in acceptable_colors[photo.image_id]
        for photo, suggestion in zip(photos, suggestions, strict=True)
    ]
    print_share("\nFirst colour acceptable", outcomes)


async def measure_cutouts(
    client: VisionClient, photos: list[Photo], sheet_directory: Path | None
) -> dict[Photo, Image.Image]:
    """Print the stored judgements by confidence flag, and return the cutouts judged good."""
    judgements = load_judgements("cutouts.csv")
    cutouts: dict[Photo, Image.Image] = {}
    is_confident: dict[Photo, bool] = {}
    for photo in photos:
        cutout = await client.create_cutout(await client.upload_image(load_image(photo)))
        is_confident[photo] = cutout.is_confident
        if cutout.url:
            cutouts[photo] = await client.download_image(cutout.url)
    if sheet_directory:
        captioned = {photo.image_id[:8]: image for photo, image in cutouts.items()}
        write_contact_sheets(captioned, sheet_directory)
    is_good = {photo: judgements.get(photo.image_id) == "good" for photo in photos}
    print_share("\nCutout good", list(is_good.values()))
    print_share("Cutout confident", list(is_confident.values()))
    print_share("Good among those", [is_good[photo] for photo in photos if is_confident[photo]])
    return {photo: image for photo, image in cutouts.items() if is_good[photo]}


def crop_background(network: Network, image: Image.Image) -> Image.Image | None:
    """Return part of the widest strip beside the garment, if there is one."""
    segmentation = segment_garment(network, image)
    if segmentation is None:
        return None
    left, top, right, bottom = segmentation.box
    width, height = image.size
    boxes = [
        (0, 0, left, min(height, left * 4 // 3)),
        (right, 0, width, min(height, (width - right) * 4 // 3)),
        (0, 0, min(width, top * 4 // 3), top),
        (0, bottom, min(width, (height - bottom) * 4 // 3), height),
    ]
    strip = max((image.crop(box) for box in boxes), key=lambda crop: min(crop.size))
    return strip if min(strip.size) >= MIN_BACKGROUND_STRIP_PIXELS else None


async def measure_backgrounds(client: VisionClient, photos: list[Photo]) -> None:
    network = Network()
    strips = [strip for photo in photos if (strip := crop_background(network, load_image(photo)))]
    suggestions = await tag_images(client, strips)
    print_share("\nBackground crops with no item", [item is None for item in suggestions])
    print_share("With no category", [item is None or not item.category for item in suggestions])


async def measure_latency(client: VisionClient, photos: list[Photo]) -> None:
    durations = []
    for photo in photos:
        image = load_image(photo)
        size = scale_to_long_edge(image.size, TIMED_LONG_EDGE)
        photo_path = await client.upload_image(image.resize(size, Image.Resampling.LANCZOS))
        start_times = np.array([time.perf_counter(), time.process_time()])
        await client.suggest_tags(photo_path)
        await client.create_cutout(photo_path)
        durations.append(np.array([time.perf_counter(), time.process_time()]) - start_times)
    print(f"\nTags plus cutout at {TIMED_LONG_EDGE} px")
    for name, seconds in zip(("Elapsed", "CPU"), np.transpose(durations), strict=True):
        median, slow = np.percentile(seconds, (50, 95)) * 1000
        print(f"{name}: median {median:.0f} ms, 95th percentile {slow:.0f} ms")
