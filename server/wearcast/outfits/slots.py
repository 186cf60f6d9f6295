from collections.abc import Sequence
from itertools import product

from wearcast.items.enums import Category

CATEGORIES_COVERED_BY_DRESS = {Category.TOP, Category.BOTTOM}


def has_slot_conflict(categories: Sequence[Category]) -> bool:
    slots = [category for category in categories if category != Category.ACCESSORY]
    if len(set(slots)) < len(slots):
        return True
    return Category.DRESS in slots and not CATEGORIES_COVERED_BY_DRESS.isdisjoint(slots)


def can_assign_slots(category_histories: Sequence[Sequence[Category]]) -> bool:
    """Return whether the items fit the slots when each may take any category that it has had.

    An offline device builds outfits from the categories that it last saw, and its write must not
    be rejected because another device has changed one of them.
    """
    return any(not has_slot_conflict(categories) for categories in product(*category_histories))
