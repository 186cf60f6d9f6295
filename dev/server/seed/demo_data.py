"""The JSON files in dev/demo."""

from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from wearcast.feed.enums import ReportReason
from wearcast.items.enums import Category, Color, ItemStatus, Season

DEMO_DIRECTORY = Path(__file__).parents[2] / "demo"


class LoginEmails(BaseModel):
    demo: str
    new: str
    moderator: str


class Logins(BaseModel):
    password: str
    emails: LoginEmails


class Garment(BaseModel):
    slug: str
    name: str
    category: Category
    colors: list[Color]
    style_tags: list[str]
    warmth: int
    seasons: list[Season]
    waterproof: bool
    price: float
    status: ItemStatus = ItemStatus.ACTIVE
    is_unavailable: bool = False
    # The relative frequency in the wear history; 0 for a garment that is never worn.
    wear_weight: int = 1


class DemoOutfit(BaseModel):
    name: str
    occasion: str
    slugs: list[str]


class DemoPost(BaseModel):
    caption: str
    style_tags: list[str]
    slugs: list[str]
    is_by_demo: bool = False
    # Liked and saved by the demo account.
    is_saved: bool = False
    report_reasons: list[ReportReason] = []


def read_demo_file(file_name: str) -> bytes:
    return (DEMO_DIRECTORY / file_name).read_bytes()


LOGINS = Logins.model_validate_json(read_demo_file("logins.json"))
# Newest first, which is the default order of the closet grid.
GARMENTS = TypeAdapter(list[Garment]).validate_json(read_demo_file("garments.json"))
GARMENTS_BY_SLUG = {garment.slug: garment for garment in GARMENTS}
OUTFITS = TypeAdapter(list[DemoOutfit]).validate_json(read_demo_file("outfits.json"))
# Newest first.
POSTS = TypeAdapter(list[DemoPost]).validate_json(read_demo_file("posts.json"))
