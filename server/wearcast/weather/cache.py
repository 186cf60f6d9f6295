"""A per-process cache of weather by rounded coordinates."""

import asyncio
from collections import OrderedDict

from wearcast.clock import get_current_time
from wearcast.weather.provider import WeatherProvider
from wearcast.weather.schemas import Weather

# One decimal is at most 11 km: a forecast is no finer, and the provider learns no address.
COORDINATE_DECIMALS = 1
# Divides an hour, so that a cached hourly forecast always starts at the current hour.
PERIOD_SECONDS = 15 * 60
MAX_ENTRY_COUNT = 300

CacheKey = tuple[float, float, int]


class WeatherCache:
    """Holds tasks, not results, so that concurrent requests share one upstream call."""

    def __init__(self, provider: WeatherProvider) -> None:
        self.provider = provider
        self.tasks: OrderedDict[CacheKey, asyncio.Task[Weather]] = OrderedDict()

    async def get_weather(self, lat: float, lon: float) -> Weather:
        lat, lon = round(lat, COORDINATE_DECIMALS), round(lon, COORDINATE_DECIMALS)
        key = (lat, lon, int(get_current_time().timestamp()) // PERIOD_SECONDS)
        if key not in self.tasks:
            self.tasks[key] = asyncio.create_task(self.fetch_weather(key))
        self.tasks.move_to_end(key)
        if len(self.tasks) > MAX_ENTRY_COUNT:
            self.tasks.popitem(last=False)
        return await asyncio.shield(self.tasks[key])

    async def fetch_weather(self, key: CacheKey) -> Weather:
        lat, lon, _ = key
        try:
            return await self.provider.fetch_weather(lat, lon)
        except Exception:
            self.tasks.pop(key, None)
            raise

    def clear_entries(self) -> None:
        self.tasks.clear()
