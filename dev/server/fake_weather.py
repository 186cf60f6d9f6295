import math
from datetime import datetime, timedelta
from typing import Any

from wearcast.clock import get_current_time
from wearcast.errors import ApiError, ErrorCode
from wearcast.weather.schemas import DailyForecast, HourlyForecast, Weather

DEFAULT_TEMPERATURE = 3
WARMEST_HOUR = 15
DAILY_TEMPERATURE_OFFSETS = (0, 0, 1, 2, 1, -1, 0, 1)


def build_record(overrides: dict[str, Any]) -> Weather:
    """Return a cold, rainy record. The temperatures that `overrides` omits follow the others."""
    temperature = overrides.get("temp_c", overrides.get("feels_c", DEFAULT_TEMPERATURE - 1) + 1)
    defaults = {
        "temp_c": temperature,
        "feels_c": temperature - 1,
        "precip_prob": 70,
        "wind_kmh": 12,
        "code": 61,
        "max_c": temperature + 2,
        "min_c": temperature - 3,
        "is_day": True,
        "hourly_forecast": [],
        "daily_forecast": [],
    }
    return Weather.model_validate(defaults | overrides)


def build_hourly_forecast(record: Weather, now: datetime) -> list[HourlyForecast]:
    def get_daily_cycle(time: datetime) -> int:
        return round(math.cos((time.hour - WARMEST_HOUR) * math.tau / 24))

    forecast = []
    for hour_index in range(48):
        time = now + timedelta(hours=hour_index)
        offset = get_daily_cycle(time) - get_daily_cycle(now)
        forecast.append(
            HourlyForecast(
                time=time.strftime("%Y-%m-%dT%H:00"),
                temp_c=record.temp_c + offset,
                feels_c=record.feels_c + offset,
                precip_prob=record.precip_prob,
                code=record.code,
            )
        )
    return forecast


def build_daily_forecast(record: Weather, now: datetime) -> list[DailyForecast]:
    feels_offset = record.feels_c - record.temp_c
    return [
        DailyForecast(
            date=now.date() + timedelta(days=day_index),
            max_c=record.max_c + offset,
            min_c=record.min_c + offset,
            feels_max_c=record.max_c + offset + feels_offset,
            feels_min_c=record.min_c + offset + feels_offset,
            precip_prob=record.precip_prob,
            code=record.code,
        )
        for day_index, offset in enumerate(DAILY_TEMPERATURE_OFFSETS)
    ]


class FakeWeatherProvider:
    """Gives every location the same record, with a forecast in this machine's time zone."""

    def __init__(self) -> None:
        self.record = build_record({})
        self.is_failing = False

    async def fetch_weather(self, lat: float, lon: float) -> Weather:
        if self.is_failing:
            raise ApiError(ErrorCode.WEATHER_UNAVAILABLE, "FakeWeatherProvider is set to fail")
        now = get_current_time().astimezone()
        record = self.record
        forecasts = {
            "hourly_forecast": record.hourly_forecast or build_hourly_forecast(record, now),
            "daily_forecast": record.daily_forecast or build_daily_forecast(record, now),
        }
        return record.model_copy(update=forecasts)
