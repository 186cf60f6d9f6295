"""Generates a wear history that follows London's seasons."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from random import Random
from statistics import mean
from uuid import UUID

from dev.server.seed.demo_data import Garment
from wearcast.items.enums import Category

HISTORY_DAY_COUNT = 122
LOGGED_DAY_PROBABILITY = 0.88
SAVED_OUTFIT_PROBABILITY = 0.35
DRESS_PROBABILITY = 0.08
OPTIONAL_CATEGORY_PROBABILITIES = {Category.BAG: 0.55, Category.ACCESSORY: 0.4}
MAX_OUTERWEAR_TEMP_C = 15

MEAN_TEMP_C = 11.5
SEASONAL_AMPLITUDE_C = 7.5
DAILY_DEVIATION_C = 2
WARMEST_DAY_OF_YEAR = 205


@dataclass(frozen=True)
class SeededItem:
    id: UUID
    garment: Garment
    added_on: date


@dataclass(frozen=True)
class SeededOutfit:
    id: UUID
    items: list[SeededItem]
    added_on: date


@dataclass(frozen=True)
class Wear:
    worn_on: date
    temp_c: float
    items: list[SeededItem]
    outfit_id: UUID | None


def sample_temperature(random: Random, day: date) -> float:
    phase = math.tau * (day.timetuple().tm_yday - WARMEST_DAY_OF_YEAR) / 365
    seasonal_temp_c = MEAN_TEMP_C + SEASONAL_AMPLITUDE_C * math.cos(phase)
    return round(random.gauss(seasonal_temp_c, DAILY_DEVIATION_C), 1)


def compute_weight(item: SeededItem, temp_c: float) -> float:
    """Return `wear_weight`, reduced by the distance from the warmth that suits `temp_c`."""
    target_warmth = 5 - temp_c / 7
    return item.garment.wear_weight * math.exp(-((item.garment.warmth - target_warmth) ** 2) / 2)


def sample_items(random: Random, items: list[SeededItem], temp_c: float) -> list[SeededItem]:
    is_dress_day = random.random() < DRESS_PROBABILITY
    categories = [Category.DRESS] if is_dress_day else [Category.TOP, Category.BOTTOM]
    if temp_c <= MAX_OUTERWEAR_TEMP_C:
        categories.append(Category.OUTERWEAR)
    categories.append(Category.SHOES)
    for category, probability in OPTIONAL_CATEGORY_PROBABILITIES.items():
        if random.random() < probability:
            categories.append(category)

    sampled_items = []
    for category in categories:
        if candidates := [item for item in items if item.garment.category == category]:
            weights = [compute_weight(item, temp_c) for item in candidates]
            sampled_items.extend(random.choices(candidates, weights))
    return sampled_items


def generate_wear_history(
    items: list[SeededItem], outfits: list[SeededOutfit], today: date
) -> Iterator[Wear]:
    """Yield at most one wear a day, oldest first. The last is on the day before `today`."""
    random = Random(0)
    for days_ago in range(HISTORY_DAY_COUNT, 0, -1):
        if days_ago > 1 and random.random() > LOGGED_DAY_PROBABILITY:
            continue
        day = today - timedelta(days=days_ago)
        temp_c = sample_temperature(random, day)
        wearable_items = [
            item for item in items if item.added_on <= day and item.garment.wear_weight > 0
        ]
        wearable_outfits = [
            outfit
            for outfit in outfits
            if outfit.added_on <= day and all(item in wearable_items for item in outfit.items)
        ]
        if wearable_outfits and random.random() < SAVED_OUTFIT_PROBABILITY:
            weights = [
                mean(compute_weight(item, temp_c) for item in outfit.items)
                for outfit in wearable_outfits
            ]
            [outfit] = random.choices(wearable_outfits, weights)
            yield Wear(day, temp_c, outfit.items, outfit.id)
        elif sampled_items := sample_items(random, wearable_items, temp_c):
            yield Wear(day, temp_c, sampled_items, None)
