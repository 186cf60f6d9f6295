from datetime import datetime, timedelta

import httpx
import pytest

from tests.sockets import open_unresponsive_port
from wearcast.errors import ApiError
from wearcast.settings import WeatherSettings
from wearcast.weather.open_meteo import OpenMeteoProvider

HOURS = [datetime.fromisoformat("2027-03-10") + timedelta(hours=index) for index in range(192)]


def build_forecast(time="2027-03-10T07:15", precipitation_by_hour=None):
    precipitation_by_hour = precipitation_by_hour or {}
    return {
        "utc_offset_seconds": 3600,
        "current": {
            "time": time,
            "interval": 900,
            "temperature_2m": 3.4,
            "apparent_temperature": 1.2,
            "wind_speed_10m": 12.5,
            "weather_code": 61,
            "is_day": 1,
        },
        "hourly": {
            "time": [hour.isoformat(timespec="minutes") for hour in HOURS],
            "temperature_2m": [4.0] * 192,
            "apparent_temperature": [2.0] * 192,
            "precipitation_probability": [precipitation_by_hour.get(i, 0) for i in range(192)],
            "weather_code": [2] * 192,
        },
        "daily": {
            "time": [hour.date().isoformat() for hour in HOURS[::24]],
            "temperature_2m_max": [6.0] + [9.0] * 7,
            "temperature_2m_min": [-1.0] + [2.0] * 7,
            "apparent_temperature_max": [4.0] * 8,
            "apparent_temperature_min": [-3.0] * 8,
            "precipitation_probability_max": [80] * 8,
            "weather_code": [63] * 8,
        },
    }


@pytest.fixture
def route(respx_mock):
    return respx_mock.get("http://weather.test/v1/forecast")


@pytest.fixture(scope="module")
def provider():
    return OpenMeteoProvider(WeatherSettings(weather_api_url="http://weather.test/v1"))


@pytest.fixture
def convert(route, provider):
    async def fetch(forecast):
        route.respond(json=forecast)
        return await provider.fetch_weather(52.5, 13.4)

    return fetch


async def test_request_asks_for_local_times_and_eight_days(convert, route):
    await convert(build_forecast())

    parameters = route.calls.last.request.url.params
    names = ("latitude", "longitude", "timezone", "forecast_days")
    assert [parameters[name] for name in names] == ["52.5", "13.4", "auto", "8"]


async def test_current_conditions_are_converted(convert):
    weather = await convert(build_forecast())

    assert weather.model_dump(exclude={"hourly_forecast", "daily_forecast"}) == {
        "temp_c": 3.4,
        "feels_c": 1.2,
        "precip_prob": 0,
        "wind_kmh": 12.5,
        "code": 61,
        "max_c": 6,
        "min_c": -1,
        "is_day": True,
    }


@pytest.mark.parametrize("time", ["2027-03-10T07:00", "2027-03-10T07:45"])
async def test_hourly_forecast_has_48_hours_from_current_hour(convert, time):
    hours = (await convert(build_forecast(time))).hourly_forecast

    assert (len(hours), hours[0].time) == (48, "2027-03-10T07:00")


async def test_daily_forecast_is_converted(convert):
    days = (await convert(build_forecast())).daily_forecast

    assert days[7].model_dump(mode="json") == {
        "date": "2027-03-17",
        "max_c": 9,
        "min_c": 2,
        "feels_max_c": 4,
        "feels_min_c": -3,
        "precip_prob": 80,
        "code": 63,
    }


@pytest.mark.parametrize(
    ("time", "rain_hour", "expected"),
    [("07:15", 6, 0), ("07:15", 20, 90), ("07:15", 21, 0), ("22:00", 25, 90), ("22:00", 26, 0)],
)
async def test_precipitation_covers_rest_of_day_and_three_hours(convert, time, rain_hour, expected):
    weather = await convert(build_forecast(f"2027-03-10T{time}", {rain_hour: 90}))

    assert weather.precip_prob == expected


async def test_precipitation_is_null_without_ensemble_model(convert):
    weather = await convert(build_forecast(precipitation_by_hour=dict.fromkeys(range(192))))

    assert weather.precip_prob is None


async def test_entries_without_temperature_are_left_out(convert):
    forecast = build_forecast()
    forecast["hourly"]["temperature_2m"][8] = None
    forecast["daily"]["temperature_2m_max"][7] = None

    weather = await convert(forecast)

    assert (len(weather.hourly_forecast), len(weather.daily_forecast)) == (47, 7)


async def test_temperature_replaces_null_feels_like(convert):
    forecast = build_forecast()
    forecast["current"]["apparent_temperature"] = None

    assert (await convert(forecast)).feels_c == 3.4


FAILURES = {
    "error status": httpx.Response(400, json={"error": True, "reason": "No data is available"}),
    "HTML": httpx.Response(200, text="<html>"),
    "no temperature": httpx.Response(200, json=build_forecast() | {"current": {}}),
    "refused connection": httpx.ConnectError("refused"),
}


@pytest.mark.parametrize("failure", FAILURES.values(), ids=FAILURES)
async def test_failure_is_reported(route, provider, failure):
    route.side_effect = [failure]

    with pytest.raises(ApiError, match="WEATHER_API_URL"):
        await provider.fetch_weather(0, 0)


async def test_unresponsive_server_times_out():
    with open_unresponsive_port() as port:
        settings = WeatherSettings(weather_api_url=f"http://127.0.0.1:{port}/v1")

        with pytest.raises(ApiError, match="WEATHER_API_URL"):
            await OpenMeteoProvider(settings, timeout_seconds=0.1).fetch_weather(0, 0)
