"""Prefix search in the bundled GeoNames list, which scripts/build_city_list.py writes."""

import gzip
import heapq
import re
import sys
from array import array
from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Iterator
from functools import cache
from itertools import chain
from pathlib import Path

from anyascii import anyascii

from wearcast.cities.schemas import City

CITY_LIST_FILE = Path(__file__).with_name("cities.tsv.gz")
MAX_RESULT_COUNT = 10
# Shorter prefixes of alternate names would put unrelated large cities first.
MIN_ALTERNATE_PREFIX_LENGTH = 6


def normalize_name(name: str) -> str:
    """Return `name` as lower-case ASCII words that are separated by single spaces."""
    return " ".join(re.findall(r"[a-z0-9]+", re.sub(r"['`]", "", anyascii(name).lower())))


class NameIndex:
    """Sorted names in one string with an array of offsets: a list would take five times the RAM."""

    def __init__(self, entries: list[str]) -> None:
        """Each of `entries` is a normalised name, a tab and the index of its city."""
        entries.sort()
        self.text = "\n".join(entries) + "\n"
        self.offsets = array("I", (match.start() for match in re.finditer(r".+", self.text)))

    def find_city_indexes(self, prefix: str) -> Iterator[int]:
        def get_entry_start(offset: int) -> str:
            return self.text[offset : offset + len(prefix)]

        start = bisect_left(self.offsets, prefix, key=get_entry_start)
        end = bisect_right(self.offsets, prefix, key=get_entry_start)
        for offset in self.offsets[start:end]:
            yield int(self.text[self.text.index("\t", offset) : self.text.index("\n", offset)])


class CityIndex:
    def __init__(self, lines: Iterable[str]) -> None:
        """`lines` are the rows of the city list, by descending population."""
        self.rows: list[str] = []
        self.area_names: list[str] = []
        primary_entries: list[str] = []
        alternate_entries: list[str] = []
        for index, line in enumerate(lines):
            row, area_names, primary_names, alternate_names = line.rstrip("\n").rsplit("\t", 3)
            self.rows.append(row)
            self.area_names.append(sys.intern(f" {area_names}"))
            primary_entries += (f"{name}\t{index}" for name in primary_names.split(","))
            alternate_entries += (f"{name}\t{index}" for name in alternate_names.split(",") if name)
        self.primary_names = NameIndex(primary_entries)
        self.alternate_names = NameIndex(alternate_entries)

    def get_city(self, index: int) -> City:
        name, region, country, lat, lon = self.rows[index].split("\t")
        return City(name=name, region=region or None, country=country, lat=lat, lon=lon)

    def match_name(self, name: str, area_words: list[str]) -> Iterator[int]:
        """Yield the cities that `name` starts, in an area with a word for each of `area_words`."""
        exact_name = f"{name}\t"
        prefix = exact_name if area_words else name
        alternate_prefix = prefix if len(name) >= MIN_ALTERNATE_PREFIX_LENGTH else exact_name
        for index in chain(
            self.primary_names.find_city_indexes(prefix),
            self.alternate_names.find_city_indexes(alternate_prefix),
        ):
            if all(f" {word}" in self.area_names[index] for word in area_words):
                yield index

    def find_cities(self, query: str) -> list[City]:
        words = normalize_name(query).split()
        # The name can end after any word; "paris texas" is also tried as Paris in Texas.
        indexes = {
            index
            for word_count in range(1, len(words) + 1)
            for index in self.match_name(" ".join(words[:word_count]), words[word_count:])
        }
        return [self.get_city(index) for index in heapq.nsmallest(MAX_RESULT_COUNT, indexes)]


@cache
def load_city_index() -> CityIndex:
    with gzip.open(CITY_LIST_FILE, "rt", encoding="utf-8") as lines:
        return CityIndex(lines)
