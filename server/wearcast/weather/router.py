from typing import Annotated

from fastapi import APIRouter, Query

from wearcast.accounts.dependencies import CurrentUser
from wearcast.context import Context, Transaction
from wearcast.database import release_connection
from wearcast.schemas import Latitude, Longitude
from wearcast.weather.schemas import Weather

router = APIRouter(tags=["weather"])


@router.get("/weather")
async def get_weather(
    lat: Annotated[Latitude, Query()],
    lon: Annotated[Longitude, Query()],
    user: CurrentUser,
    session: Transaction,
    context: Context,
) -> Weather:
    await release_connection(session)
    return await context.weather_cache.get_weather(lat, lon)
