"""Prefix search in the bundled GeoNames list, which scripts/build_city_list.py writes."""

import gzip
import re
from array import array
from bisect import bisect_left, bisect_right
from collections.abc import Iterator
from difflib import SequenceMatcher
from functools import cache
from itertools import islice
from pathlib import Path

from anyascii import anyascii

from wearcast.cities.schemas import City

DATA_DIRECTORY = Path(__file__).with_name("data")
# Name, region, country, lat, lon and the searchable words of the area; by descending population.
CITIES_FILE = DATA_DIRECTORY / "cities.tsv.gz"
# A normalised name and the index of its row in CITIES_FILE; sorted.
PRIMARY_NAMES_FILE = DATA_DIRECTORY / "primary_names.tsv.gz"
ALTERNATE_NAMES_FILE = DATA_DIRECTORY / "alternate_names.tsv.gz"

MAX_RESULT_COUNT = 10
MIN_VARIANT_SIMILARITY = 0.85


def normalize_name(name: str) -> str:
    """Return `name` as lower-case ASCII words that are separated by single spaces."""
    return " ".join(re.findall(r"[a-z0-9]+", re.sub(r"['`]", "", anyascii(name).lower())))


def is_spelling_variant(name: str, query: str) -> bool:
    """Return whether `query` differs from `name` as little as "hanover" does from "Hannover"."""
    return SequenceMatcher(None, normalize_name(name), query).ratio() >= MIN_VARIANT_SIMILARITY


class LineTable:
    """The lines of a file as one buffer with offsets, which is far smaller than a list."""

    def __init__(self, file: Path) -> None:
        self.content = gzip.decompress(file.read_bytes())
        self.offsets = array("I", (match.start() for match in re.finditer(rb"(?m)^", self.content)))

    def __len__(self) -> int:
        return len(self.offsets) - 1

    def __getitem__(self, index: int) -> str:
        return self.content[self.offsets[index] : self.offsets[index + 1] - 1].decode()


def find_city_indexes(names: LineTable, prefix: str) -> Iterator[int]:
    start = bisect_left(names, prefix)
    end = bisect_right(names, prefix, key=lambda line: line[: len(prefix)])
    return (int(names[index].rpartition("\t")[2]) for index in range(start, end))


class CityIndex:
    def __init__(self) -> None:
        self.cities = LineTable(CITIES_FILE)
        self.primary_names = LineTable(PRIMARY_NAMES_FILE)
        self.alternate_names = LineTable(ALTERNATE_NAMES_FILE)

    def get_city(self, index: int) -> City:
        name, region, country, lat, lon, _ = self.cities[index].split("\t")
        return City(name=name, region=region or None, country=country, lat=lat, lon=lon)

    def is_in_area(self, index: int, area_words: list[str]) -> bool:
        """Return whether each of `area_words` starts a word of the city's region or country."""
        return all(
            f" {word}" in " " + self.cities[index].rpartition("\t")[2] for word in area_words
        )

    def match_whole_name(self, names: LineTable, words: list[str]) -> list[int]:
        """Return the cities that the first of `words` name, in an area that the others name.

        Each split is tried, the longest name first: "paris texas" is also Paris in Texas.
        """
        return [
            index
            for word_count in range(len(words), 0, -1)
            for index in sorted(find_city_indexes(names, " ".join(words[:word_count]) + "\t"))
            if self.is_in_area(index, words[word_count:])
        ]

    def match_words(self, words: list[str]) -> list[int]:
        """Return up to `MAX_RESULT_COUNT` cities. A lower index is a larger population."""
        prefix = " ".join(words)
        primary_matches = self.match_whole_name(self.primary_names, words)
        alternate_matches = self.match_whole_name(self.alternate_names, words)
        prefix_matches = sorted(find_city_indexes(self.primary_names, prefix))
        # Whole names are selected first, or larger cities would crowd out one such as Bo.
        candidates = primary_matches + alternate_matches + prefix_matches
        # The last resort, because nicknames such as "New York van Java" match unrelated cities.
        candidates = candidates or sorted(find_city_indexes(self.alternate_names, prefix))
        indexes = sorted(islice(dict.fromkeys(candidates), MAX_RESULT_COUNT))
        if primary_matches:
            # Dayton was once called Venice, and must not precede the smaller city of that name.
            demoted_indexes = {
                index
                for index in set(alternate_matches).difference(primary_matches, prefix_matches)
                if not is_spelling_variant(self.get_city(index).name, prefix)
            }
            indexes.sort(key=lambda index: index in demoted_indexes)
        return indexes

    def find_cities(self, query: str) -> list[City]:
        words = normalize_name(query).split()
        # The list lacks some spellings of an area, such as "BC". The name alone finds that city.
        for word_count in range(len(words), 0, -1):
            if indexes := self.match_words(words[:word_count]):
                return [self.get_city(index) for index in indexes]
        return []


@cache
def load_city_index() -> CityIndex:
    return CityIndex()
