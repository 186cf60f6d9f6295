"""The two sources of the demo closet: the drawn garments, or a directory of photos."""

import asyncio
import logging
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from random import Random

from PIL import Image, ImageOps

from dev.server.seed.demo_data import GARMENTS, GARMENTS_BY_SLUG, OUTFITS, DemoOutfit, Garment
from dev.server.seed.flat_lay import compose_item_photo
from wearcast.concurrency import run_cpu_bound
from wearcast.errors import ApiError
from wearcast.media.images import EncodedImage, decode_image, encode_image
from wearcast.media.models import MediaPurpose
from wearcast.outfits.schemas import MIN_OUTFIT_ITEM_COUNT
from wearcast.vision.builtin.cutout import PADDING_SHARE
from wearcast.vision.builtin.model import GarmentModel

PHOTO_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp"}
PHOTO_WEAR_WEIGHTS = (0, 1, 1, 1, 2, 3)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ItemSource:
    garment: Garment
    photo: EncodedImage
    cutout: EncodedImage
    use_cutout: bool


@dataclass(frozen=True)
class ClosetSource:
    items: list[ItemSource]
    outfits: list[DemoOutfit]


def encode_drawing(garment: Garment, drawing: Image.Image) -> ItemSource:
    cutout = ImageOps.expand(drawing, int(max(drawing.size) * PADDING_SHARE))
    return ItemSource(
        garment=garment,
        photo=encode_image(compose_item_photo(drawing), MediaPurpose.ITEM),
        cutout=encode_image(cutout, MediaPurpose.ITEM),
        use_cutout=True,
    )


async def load_drawn_closet(drawings_by_slug: Mapping[str, Image.Image]) -> ClosetSource:
    items = await asyncio.gather(
        *(
            run_cpu_bound(encode_drawing, garment, drawings_by_slug[garment.slug])
            for garment in GARMENTS
        )
    )
    return ClosetSource(items, OUTFITS)


def analyze_photo(model: GarmentModel, file: Path) -> ItemSource | None:
    try:
        photo = decode_image(file.read_bytes())
    except ApiError as error:
        logger.warning("Skipped %s: %s", file, error)
        return None
    tags = model.predict_tags(photo)
    cutout = model.create_cutout(photo)
    if tags is None or tags.category is None or cutout is None:
        logger.warning("Skipped %s: the built-in model found no category", file)
        return None
    random = Random(file.name)
    garment = Garment(
        **tags.model_dump(),
        slug=file.name,
        price=random.randrange(15, 150, 5),
        wear_weight=random.choice(PHOTO_WEAR_WEIGHTS),
    )
    return ItemSource(
        garment=garment,
        photo=encode_image(photo, MediaPurpose.ITEM),
        cutout=encode_image(cutout.image, MediaPurpose.ITEM),
        use_cutout=cutout.is_confident,
    )


def substitute_garments(outfit: DemoOutfit, garments: list[Garment]) -> DemoOutfit:
    """Return `outfit` with one of `garments` for each of its categories that `garments` has."""
    random = Random(outfit.name)
    slugs = []
    for slug in outfit.slugs:
        category = GARMENTS_BY_SLUG[slug].category
        if candidates := [garment for garment in garments if garment.category == category]:
            slugs.append(random.choice(candidates).slug)
    return outfit.model_copy(update={"slugs": slugs})


def list_photos(photo_directory: Path) -> list[Path]:
    return sorted(
        file for file in photo_directory.iterdir() if file.suffix.lower() in PHOTO_SUFFIXES
    )


async def load_photo_closet(photo_directory: Path) -> ClosetSource:
    model = GarmentModel()
    results = await asyncio.gather(
        *(run_cpu_bound(analyze_photo, model, file) for file in list_photos(photo_directory))
    )
    items = [item for item in results if item is not None]
    if not items:
        raise ValueError(f"photo_directory '{photo_directory}' has no photo of a garment")
    garments = [item.garment for item in items]
    outfits = [substitute_garments(outfit, garments) for outfit in OUTFITS]
    return ClosetSource(
        items, [outfit for outfit in outfits if len(outfit.slugs) >= MIN_OUTFIT_ITEM_COUNT]
    )
