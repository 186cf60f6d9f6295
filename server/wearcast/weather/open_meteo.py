"""The weather provider for a server that speaks the Open-Meteo protocol."""

import asyncio
from datetime import datetime, timedelta
from typing import Any, TypeVar

import httpx
from pydantic import BaseModel

from wearcast.errors import ApiError, ErrorCode
from wearcast.settings import WeatherSettings
from wearcast.weather.schemas import DailyForecast, HourlyForecast, Weather

ForecastT = TypeVar("ForecastT", HourlyForecast, DailyForecast)

# A self-hosted server takes seconds for a location that it has not cached.
TIMEOUT_SECONDS = 10
FORECAST_HOUR_COUNT = 48
FORECAST_DAY_COUNT = 8
PRECIPITATION_END_HOUR = 20
MIN_PRECIPITATION_PERIOD = timedelta(hours=3)
# Used where a server has temperatures but no weather code.
OVERCAST_CODE = 3

# Each table maps a field of the API to an Open-Meteo variable.
CURRENT_VARIABLES = {
    "temp_c": "temperature_2m",
    "feels_c": "apparent_temperature",
    "wind_kmh": "wind_speed_10m",
    "code": "weather_code",
    "is_day": "is_day",
}
HOURLY_VARIABLES = {
    "temp_c": "temperature_2m",
    "feels_c": "apparent_temperature",
    "precip_prob": "precipitation_probability",
    "code": "weather_code",
}
DAILY_VARIABLES = {
    "max_c": "temperature_2m_max",
    "min_c": "temperature_2m_min",
    "feels_max_c": "apparent_temperature_max",
    "feels_min_c": "apparent_temperature_min",
    "precip_prob": "precipitation_probability_max",
    "code": "weather_code",
}
TEMPERATURE_BY_FEELS_FIELD = {"feels_c": "temp_c", "feels_max_c": "max_c", "feels_min_c": "min_c"}


class ForecastResponse(BaseModel):
    """`hourly` and `daily` hold arrays that are parallel to their `time`. Values can be null."""

    current: dict[str, Any]
    hourly: dict[str, list[Any]]
    daily: dict[str, list[Any]]


def read_fields(values: dict[str, Any], variables: dict[str, str]) -> dict[str, Any] | None:
    """Rename `values` to fields and fill the gaps, or return `None` if a temperature is null."""
    fields = {field: values.get(variable) for field, variable in variables.items()}
    for feels_field, temperature_field in TEMPERATURE_BY_FEELS_FIELD.items():
        if temperature_field not in fields:
            continue
        if fields[temperature_field] is None:
            return None
        if fields[feels_field] is None:
            fields[feels_field] = fields[temperature_field]
    if fields["code"] is None:
        fields["code"] = OVERCAST_CODE
    return fields


def read_series(
    series: dict[str, list[Any]], variables: dict[str, str], model: type[ForecastT], time_field: str
) -> list[ForecastT]:
    rows = (dict(zip(series, values, strict=True)) for values in zip(*series.values(), strict=True))
    return [
        model.model_validate({time_field: row["time"], **fields})
        for row in rows
        if (fields := read_fields(row, variables))
    ]


def get_precipitation_probability(hours: list[HourlyForecast], now: datetime) -> int | None:
    """Return the highest probability in `hours` for the part of the day that is still ahead."""
    end = max(now.replace(hour=PRECIPITATION_END_HOUR, minute=0), now + MIN_PRECIPITATION_PERIOD)
    # A value covers the hour before its time, so the first one after `end` can still overlap.
    probabilities = (
        hour.precip_prob
        for hour in hours
        if datetime.fromisoformat(hour.time) - timedelta(hours=1) < end
        and hour.precip_prob is not None
    )
    return max(probabilities, default=None)


def convert_forecast(response: ForecastResponse) -> Weather:
    current = read_fields(response.current, CURRENT_VARIABLES)
    if current is None:
        raise ValueError("current.temperature_2m is null")
    # All times in the response are local to the location and have no offset.
    now = datetime.fromisoformat(response.current["time"])
    all_hours = read_series(response.hourly, HOURLY_VARIABLES, HourlyForecast, "time")
    start = now - timedelta(hours=1)
    end = start + timedelta(hours=FORECAST_HOUR_COUNT)
    hours = [hour for hour in all_hours if start < datetime.fromisoformat(hour.time) <= end]
    days = read_series(response.daily, DAILY_VARIABLES, DailyForecast, "date")
    today = next((day for day in days if day.date == now.date()), None)
    return Weather(
        temp_c=current["temp_c"],
        feels_c=current["feels_c"],
        precip_prob=get_precipitation_probability(hours, now),
        wind_kmh=current["wind_kmh"] or 0,
        code=current["code"],
        max_c=today.max_c if today else current["temp_c"],
        min_c=today.min_c if today else current["temp_c"],
        is_day=current["is_day"] != 0,
        hourly_forecast=hours,
        daily_forecast=days,
    )


class OpenMeteoProvider:
    def __init__(self, settings: WeatherSettings, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self.client = httpx.AsyncClient(base_url=str(settings.weather_api_url), timeout=None)
        self.timeout_seconds = timeout_seconds

    async def fetch_weather(self, lat: float, lon: float) -> Weather:
        parameters: dict[str, str | float] = {
            "latitude": lat,
            "longitude": lon,
            "current": ",".join(CURRENT_VARIABLES.values()),
            "hourly": ",".join(HOURLY_VARIABLES.values()),
            "daily": ",".join(DAILY_VARIABLES.values()),
            "forecast_days": FORECAST_DAY_COUNT,
            "timezone": "auto",
        }
        try:
            # The timeouts of httpx apply to each read, so they do not bound a slow response.
            async with asyncio.timeout(self.timeout_seconds):
                response = await self.client.get("forecast", params=parameters)
            response.raise_for_status()
            return convert_forecast(ForecastResponse.model_validate_json(response.content))
        except (httpx.HTTPError, TimeoutError, KeyError, TypeError, ValueError) as error:
            message = "The server at WEATHER_API_URL returned no usable forecast"
            raise ApiError(ErrorCode.WEATHER_UNAVAILABLE, message) from error
