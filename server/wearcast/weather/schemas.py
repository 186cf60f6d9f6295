import datetime
from typing import Annotated

from pydantic import Field

from wearcast.schemas import ResponseSchema


class HourlyForecast(ResponseSchema):
    time: Annotated[str, Field(description="Local time at the location, as YYYY-MM-DDTHH:MM")]
    temp_c: float
    feels_c: float
    precip_prob: int | None
    code: int


class DailyForecast(ResponseSchema):
    date: datetime.date
    max_c: float
    min_c: float
    feels_max_c: float
    feels_min_c: float
    precip_prob: int | None
    code: int


class Weather(ResponseSchema):
    """Current conditions, 48 hours from the current hour, and today with the next 7 days.

    Each `code` is a WMO weather code. `precip_prob` is the highest hourly percentage from now to
    20:00 local time, and at least three hours ahead.
    """

    temp_c: float
    feels_c: float
    precip_prob: int | None
    wind_kmh: float
    code: int
    max_c: float
    min_c: float
    is_day: bool
    hourly_forecast: list[HourlyForecast]
    daily_forecast: list[DailyForecast]
