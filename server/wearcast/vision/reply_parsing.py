"""Conversion of a language model's reply, which can violate its schema, to a `TagSuggestion`."""

import json
import re
from collections.abc import Mapping
from typing import Any, TypeVar

from wearcast.items.enums import Category, Color, Season
from wearcast.items.schemas import (
    MAX_COLOR_COUNT,
    MAX_NAME_LENGTH,
    MAX_STYLE_TAG_COUNT,
    MAX_STYLE_TAG_LENGTH,
    remove_duplicates,
)
from wearcast.vision.schemas import TagSuggestion

ValueT = TypeVar("ValueT")

COLOR_SYNONYMS = {
    Color.WHITE: ("ivory", "off white", "cream"),
    Color.GREY: ("gray", "charcoal", "silver", "slate"),
    Color.BEIGE: ("tan", "khaki", "camel", "sand", "taupe", "nude"),
    Color.BROWN: ("chocolate", "bronze", "coffee"),
    Color.RED: ("crimson", "scarlet"),
    Color.BURGUNDY: ("maroon", "wine", "dark red", "wine red"),
    Color.ORANGE: ("rust", "coral", "peach"),
    Color.YELLOW: ("gold", "mustard"),
    Color.GREEN: ("mint", "lime", "sage", "emerald"),
    Color.OLIVE: ("olive green", "army green"),
    Color.TEAL: ("turquoise", "cyan", "aqua"),
    Color.BLUE: ("denim", "cobalt"),
    Color.NAVY: ("navy blue", "dark blue", "indigo"),
    Color.PURPLE: ("violet", "lavender", "lilac", "plum"),
    Color.PINK: ("rose", "magenta", "fuchsia", "blush"),
}
COLOR_BY_NAME = {name: color for color in Color for name in (color, *COLOR_SYNONYMS.get(color, ()))}
SEASON_BY_NAME = {"fall": Season.AUTUMN} | {season.value: season for season in Season}
CATEGORY_BY_NAME = {
    name: category for category in Category for name in (category, f"{category}s", f"{category}es")
}


def clean_text(value: object) -> str:
    """Return the printable words of `value`, or an empty string if it is not a string."""
    words = value.split() if isinstance(value, str) else []
    return " ".join(word for word in words if word.isprintable())


def read_strings(value: object) -> list[str]:
    entries = value if isinstance(value, list) else [value]
    return [text for entry in entries if (text := clean_text(entry).lower())]


def match_names(value: object, value_by_name: Mapping[str, ValueT]) -> list[ValueT]:
    """Look up each string of `value` whole, or else by its last known word ("light blue")."""
    matches = []
    for text in read_strings(value):
        words = re.findall(r"[a-z]+", text)
        known_names = (
            name for name in (" ".join(words), *reversed(words)) if name in value_by_name
        )
        if known_name := next(known_names, None):
            matches.append(value_by_name[known_name])
    return remove_duplicates(matches)


def read_style_tags(value: object) -> list[str]:
    style_tags = [tag for tag in read_strings(value) if len(tag) <= MAX_STYLE_TAG_LENGTH]
    return remove_duplicates(style_tags)[:MAX_STYLE_TAG_COUNT]


def read_warmth(value: object) -> int | None:
    try:
        return min(5, max(1, round(float(str(value)))))
    except (OverflowError, ValueError):
        return None


def extract_json_object(content: str) -> dict[str, Any]:
    """Return the first JSON object after any think block, ignoring code fences and prose."""
    answer = content.rpartition("</think>")[2]
    if "<think>" in answer:
        raise ValueError("content ends inside a think block")
    reply: dict[str, Any] = json.JSONDecoder().raw_decode(answer, answer.index("{"))[0]
    return reply


def parse_reply(content: object) -> TagSuggestion | None:
    """Return the tags in `content`, or `None` for no item. Raise `ValueError` if it has neither."""
    if not isinstance(content, str):
        raise ValueError("content is not a string")
    reply = extract_json_object(content)
    if reply.get("item_detected") is False:
        return None
    category_name = clean_text(reply.get("category")).lower()
    if not category_name:
        raise ValueError("content has no category")
    return TagSuggestion(
        category=CATEGORY_BY_NAME.get(category_name, Category.ACCESSORY),
        colors=match_names(reply.get("colors"), COLOR_BY_NAME)[:MAX_COLOR_COUNT],
        style_tags=read_style_tags(reply.get("style_tags")),
        warmth=read_warmth(reply.get("warmth")),
        name=clean_text(reply.get("name"))[:MAX_NAME_LENGTH].rstrip(),
        seasons=match_names(reply.get("seasons"), SEASON_BY_NAME),
        waterproof=reply.get("waterproof") is True,
    )
