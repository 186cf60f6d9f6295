import asyncio
from datetime import timedelta

import pytest

from wearcast.errors import ApiError, ErrorCode


@pytest.fixture
def get_weather(client, user, travel):
    async def get(lat=51.51, lon=-0.13):
        return await client.get("/weather", params={"lat": lat, "lon": lon}, headers=user.headers)

    return get


@pytest.fixture
def provider(adapters):
    return adapters.weather_provider


async def test_weather_of_provider_is_returned(get_weather):
    assert (await get_weather()).json()["feels_c"] == 2


async def test_nearby_requests_share_one_call_with_rounded_coordinates(get_weather, provider):
    await asyncio.gather(get_weather(51.51, -0.13), get_weather(51.53, -0.08))

    assert provider.calls == [(51.5, -0.1)]


async def test_other_city_is_fetched_separately(get_weather, provider):
    await get_weather(51.51, -0.13)
    await get_weather(-33.87, 151.21)

    assert provider.calls == [(51.5, -0.1), (-33.9, 151.2)]


async def test_cache_expires_within_15_minutes(get_weather, provider, travel):
    await get_weather()
    travel.shift(timedelta(minutes=15))
    await get_weather()

    assert len(provider.calls) == 2


async def test_failure_is_not_cached(get_weather, provider):
    weather, provider.result = provider.result, ApiError(ErrorCode.WEATHER_UNAVAILABLE, "outage")
    failed_response = await get_weather()

    provider.result = weather

    assert (failed_response.status_code, (await get_weather()).status_code) == (503, 200)


async def test_no_connection_is_held_during_provider_call(get_weather, provider, context):
    connection_counts = []

    async def fetch_weather(lat, lon):
        connection_counts.append(context.engine.pool.checkedout())
        return provider.result

    provider.fetch_weather = fetch_weather
    await get_weather()

    assert connection_counts == [0]


@pytest.mark.parametrize(("lat", "lon"), [(91, 0), (0, -181), ("NaN", 0), ("north", 0)])
async def test_invalid_coordinates_are_rejected(get_weather, lat, lon):
    assert (await get_weather(lat, lon)).status_code == 422
