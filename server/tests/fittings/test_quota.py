import asyncio
from collections import Counter
from datetime import datetime

import pytest

from tests.closet_client import generate_id
from wearcast.fittings.enums import FittingFailure
from wearcast.fittings.generator import FittingError
from wearcast.fittings.quota import compute_reset_time


async def exhaust_quota(fittings):
    for _ in range(10):
        await fittings.start_fitting()


@pytest.fixture
def move_clock(travel):
    """Move the clock back to a known day, so that the session stays valid."""

    def move(timestamp):
        travel.move_to(datetime.fromisoformat(timestamp))

    move("2020-01-15T12:00:00Z")
    return move


async def test_eleventh_request_is_refused(fittings):
    await exhaust_quota(fittings)

    response = await fittings.request_fitting()

    assert (response.status_code, response.json()["message"]) == (429, "Daily limit reached")


async def test_20_simultaneous_requests_admit_exactly_10(fittings):
    responses = await asyncio.gather(*(fittings.request_fitting() for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {202: 10, 429: 10}


async def test_limit_is_per_user(fittings, other_fittings):
    await fittings.start_fitting()

    assert await other_fittings.get_remaining_count() == 10


async def test_failed_fitting_counts(fittings, generator):
    generator.result = FittingError(FittingFailure.GENERATION_FAILED, "No image")

    await fittings.run_fitting()

    assert await fittings.get_remaining_count() == 9


async def test_deleted_fitting_counts(fittings):
    await fittings.delete_fitting((await fittings.run_fitting())["id"])

    assert await fittings.get_remaining_count() == 9


async def test_refused_request_does_not_count(fittings):
    await fittings.request_fitting(item_id=generate_id())

    assert await fittings.get_remaining_count() == 10


@pytest.mark.parametrize(
    ("timestamp", "expected_count"), [("2020-01-15T14:59:59Z", 9), ("2020-01-15T15:00:00Z", 10)]
)
async def test_quota_resets_at_local_midnight(fittings, move_clock, timestamp, expected_count):
    await fittings.update_profile(time_zone="Asia/Tokyo")
    await fittings.run_fitting()

    move_clock(timestamp)

    assert await fittings.get_remaining_count() == expected_count


async def test_next_day_starts_a_new_count(fittings, move_clock):
    await exhaust_quota(fittings)
    move_clock("2020-01-16T00:00:00Z")

    await fittings.start_fitting()

    assert await fittings.get_remaining_count() == 9


async def test_time_zone_in_which_it_is_tomorrow_does_not_reset_quota(fittings, move_clock):
    await exhaust_quota(fittings)

    await fittings.update_profile(time_zone="Pacific/Kiritimati")

    assert (await fittings.request_fitting()).status_code == 429


async def test_time_zone_near_midnight_does_not_shorten_the_next_day(fittings, move_clock):
    await fittings.run_fitting()
    move_clock("2020-01-16T00:30:00Z")
    await fittings.update_profile(time_zone="Atlantic/Azores")

    await fittings.run_fitting()

    assert (await fittings.read("/fittings"))["resets_at"] == "2020-01-16T23:00:00Z"


def test_day_of_23_hours_resets_at_midnight():
    previous_reset = datetime.fromisoformat("2027-03-28T00:00:00+01:00")
    now = datetime.fromisoformat("2027-03-28T12:00:00+02:00")

    reset_time = compute_reset_time(now, "Europe/Berlin", previous_reset)

    assert reset_time == datetime.fromisoformat("2027-03-29T00:00:00+02:00")
