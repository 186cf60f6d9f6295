from typing import Annotated

from fastapi import APIRouter, Query

from wearcast.accounts.dependencies import CurrentUser
from wearcast.cities.schemas import City
from wearcast.cities.search import load_city_index
from wearcast.schemas import Text

router = APIRouter(tags=["weather"])


@router.get("/cities")
async def search_cities(q: Annotated[Text, Query(max_length=100)], user: CurrentUser) -> list[City]:
    """Return up to 10 cities with a name that starts with `q`, the most populous first.

    Case, accents and punctuation are ignored. A region or country can follow the name.
    """
    return load_city_index().find_cities(q)
