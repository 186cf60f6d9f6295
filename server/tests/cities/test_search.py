import pytest

from wearcast.cities.search import load_city_index


def find_cities(query):
    return [(city.name, city.country) for city in load_city_index().find_cities(query)]


async def test_route_returns_region_country_and_coordinates(client, user):
    response = await client.get("/cities", params={"q": "munich"}, headers=user.headers)

    assert response.json() == [
        {
            "name": "Munich",
            "region": "Bavaria",
            "country": "Germany",
            "lat": 48.1374,
            "lon": 11.5755,
        }
    ]


def test_larger_city_comes_first():
    assert find_cities("lond")[:3] == [
        ("London", "United Kingdom"),
        ("Londrina", "Brazil"),
        ("London", "Canada"),
    ]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        (" SAO  PAULO ", "São Paulo"),
        ("lodz", "Łódź"),
        ("İSTANBUL", "Istanbul"),
        ("zuerich", "Zürich"),
        ("saint louis", "St. Louis"),
        ("winston salem", "Winston-Salem"),
    ],
)
def test_case_accents_and_punctuation_are_ignored(query, expected):
    assert find_cities(query)[0][0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("München", "Munich"),
        ("Cologne", "Köln"),
        ("Bombay", "Mumbai"),
        ("Kiev", "Kyiv"),
        ("Москва", "Moscow"),
        ("東京", "Tokyo"),
        ("Warsza", "Warsaw"),
    ],
)
def test_alternate_name_is_found(query, expected):
    assert find_cities(query)[0][0] == expected


@pytest.mark.parametrize("query", ["paris texas", "Paris, TX", "paris united st"])
def test_region_or_country_narrows_search(query):
    assert find_cities(query)[0] == ("Paris", "United States")


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("Vancouver, BC", "Vancouver"),
        ("München, Bayern", "Munich"),
        ("Austin TX 78701", "Austin"),
    ],
)
def test_unknown_area_is_ignored(query, expected):
    assert find_cities(query)[0][0] == expected


@pytest.mark.parametrize("name", ["Venice", "Cancún", "Islamabad", "Zaragoza"])
def test_own_name_precedes_alternate_name_of_larger_city(name):
    assert find_cities(name)[0][0] == name


@pytest.mark.parametrize(("query", "expected"), [("Hanover", "Hannover"), ("Odessa", "Odesa")])
def test_spelling_variant_of_larger_city_comes_first(query, expected):
    assert find_cities(query)[0][0] == expected


def test_small_city_with_exact_name_is_not_crowded_out():
    assert ("Bo", "Sierra Leone") in find_cities("bo")


def test_prefix_of_nickname_does_not_match():
    assert ("Jakarta", "Indonesia") not in find_cities("new york")


def test_result_count_is_limited():
    assert len(find_cities("s")) == 10


@pytest.mark.parametrize("query", ["", "%", "xqzzy"])
def test_unknown_name_gives_no_result(query):
    assert find_cities(query) == []
