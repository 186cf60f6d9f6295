from datetime import UTC, datetime, timedelta
from itertools import permutations

import pytest
import time_machine

from tests.closet_client import build_item_body

EARLIER = "2020-01-02T00:00:00Z"
LATER = "2020-01-03T00:00:00Z"


def format_future_time(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).isoformat()


@pytest.mark.parametrize(
    "edits", list(permutations([(EARLIER, {"name": "Renamed"}), (LATER, {"warmth": 5})]))
)
async def test_edits_to_different_fields_both_survive(closet, edits):
    item_id = await closet.create_item()

    for updated_at, fields in edits:
        await closet.update_item(item_id, updated_at, **fields)

    item = await closet.get_item(item_id)
    assert (item["name"], item["warmth"], item["updated_at"]) == ("Renamed", 5, LATER)


@pytest.mark.parametrize("edits", list(permutations([(EARLIER, "Earlier"), (LATER, "Later")])))
async def test_later_edit_to_item_field_wins(closet, edits):
    item_id = await closet.create_item()

    for updated_at, name in edits:
        await closet.update_item(item_id, updated_at, name=name)

    assert (await closet.get_item(item_id))["name"] == "Later"


async def test_edit_with_equal_timestamp_keeps_first_value(closet):
    item_id = await closet.create_item()
    await closet.update_item(item_id, LATER, name="First")

    await closet.update_item(item_id, LATER, name="Second")

    assert (await closet.get_item(item_id))["name"] == "First"


async def test_earlier_edit_to_outfit_field_loses(closet, item_ids):
    outfit_id = await closet.create_outfit(item_ids)
    await closet.update_outfit(outfit_id, LATER, name="Later")

    await closet.update_outfit(outfit_id, EARLIER, name="Earlier", occasion="Work")

    outfit = await closet.get_only_record("outfits")
    assert (outfit["name"], outfit["occasion"]) == ("Later", "Work")


async def test_timestamps_compare_across_utc_offsets(closet):
    item_id = await closet.create_item()
    await closet.update_item(item_id, "2020-01-02T08:00:00Z", name="Later")

    await closet.update_item(item_id, "2020-01-02T12:00:00+09:00", name="Earlier")

    assert (await closet.get_item(item_id))["name"] == "Later"


async def test_future_timestamps_of_create_are_clamped(closet):
    tomorrow = format_future_time(days=1)

    item = await closet.get_item(await closet.create_item(created_at=tomorrow, updated_at=tomorrow))

    assert datetime.fromisoformat(item["created_at"]) <= datetime.now(UTC)
    assert datetime.fromisoformat(item["updated_at"]) <= datetime.now(UTC)


async def test_edit_from_clock_a_day_ahead_does_not_block_next_edit(closet):
    item_id = await closet.create_item()
    await closet.update_item(item_id, format_future_time(days=1), name="Ahead")

    await closet.update_item(item_id, datetime.now(UTC).isoformat(), name="Next")

    assert (await closet.get_item(item_id))["name"] == "Next"


@pytest.mark.parametrize("replay_delay", [timedelta(seconds=1), timedelta(days=2)])
async def test_replayed_clamped_edit_does_not_overwrite_next_edit(closet, replay_delay):
    item_id = await closet.create_item()
    tomorrow = format_future_time(days=1)
    await closet.update_item(item_id, tomorrow, name="Ahead")
    await closet.update_item(item_id, datetime.now(UTC).isoformat(), name="Next")

    with time_machine.travel(datetime.now(UTC) + replay_delay):
        await closet.update_item(item_id, tomorrow, name="Ahead")

    assert (await closet.get_item(item_id))["name"] == "Next"


async def test_clamped_edits_apply_in_order_within_one_clock_tick(closet):
    item_id = await closet.create_item()

    with time_machine.travel(datetime.now(UTC), tick=False):
        await closet.update_item(item_id, format_future_time(days=1), name="First")
        await closet.update_item(item_id, format_future_time(days=1, seconds=1), name="Second")

    assert (await closet.get_item(item_id))["name"] == "Second"


async def test_deletion_beats_later_edit(closet):
    item_id = await closet.create_item()
    await closet.delete_record("items", item_id)

    await closet.update_item(item_id, format_future_time(days=1), name="Edited")

    assert (await closet.get_changes())["items"] == []


async def test_replayed_create_does_not_revive_deleted_item(closet):
    item_id = await closet.create_item()
    await closet.delete_record("items", item_id)

    await closet.write("PUT", f"/items/{item_id}", build_item_body(closet.photo_path))

    assert (await closet.get_changes())["items"] == []
