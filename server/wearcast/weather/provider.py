from typing import Protocol

from wearcast.weather.schemas import Weather


class WeatherProvider(Protocol):
    async def fetch_weather(self, lat: float, lon: float) -> Weather:
        """Return the weather, or raise an `ApiError` with the code `WEATHER_UNAVAILABLE`."""
