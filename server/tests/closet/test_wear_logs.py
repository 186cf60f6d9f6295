from tests.closet_client import CREATED_AT, build_wear_log_body


def get_wear_fields(item):
    return item["wear_count"], item["last_worn_on"]


async def test_created_wear_log_is_returned_with_every_field(closet, item_ids):
    fields = {"outfit_id": await closet.create_outfit(item_ids), "temp_c": -2.5}

    wear_log_id = await closet.create_wear_log(item_ids, **fields)

    expected = {"id": wear_log_id, **build_wear_log_body(item_ids, **fields)}
    assert await closet.get_only_record("wear_logs") == expected


async def test_acceptance_check_6_wear_counts_for_each_item(closet, item_ids):
    cursor = await closet.get_cursor()

    await closet.create_wear_log(item_ids, worn_on="2020-05-01")

    items = (await closet.get_changes(cursor))["items"]
    assert [get_wear_fields(item) for item in items] == [(1, "2020-05-01")] * 3


async def test_replayed_wear_counts_once(closet):
    item_id = await closet.create_item()
    wear_log_id = await closet.create_wear_log([item_id])

    await closet.write("PUT", f"/wear-logs/{wear_log_id}", build_wear_log_body([item_id]))

    assert (await closet.get_item(item_id))["wear_count"] == 1


async def test_logging_past_day_keeps_later_last_worn_on(closet):
    item_id = await closet.create_item()
    await closet.create_wear_log([item_id], worn_on="2020-05-05")

    await closet.create_wear_log([item_id], worn_on="2020-05-01")

    assert get_wear_fields(await closet.get_item(item_id)) == (2, "2020-05-05")


async def test_deleting_latest_wear_restores_previous_date(closet):
    item_id = await closet.create_item()
    await closet.create_wear_log([item_id], worn_on="2020-05-01")
    wear_log_id = await closet.create_wear_log([item_id], worn_on="2020-05-05")
    cursor = await closet.get_cursor()

    await closet.delete_record("wear-logs", wear_log_id)

    (item,) = (await closet.get_changes(cursor))["items"]
    assert get_wear_fields(item) == (1, "2020-05-01")


async def test_deleting_only_wear_makes_item_unworn(closet):
    item_id = await closet.create_item()

    await closet.delete_record("wear-logs", await closet.create_wear_log([item_id]))

    assert get_wear_fields(await closet.get_item(item_id)) == (0, None)


async def test_wear_does_not_change_updated_at(closet):
    item_id = await closet.create_item()

    await closet.create_wear_log([item_id], created_at="2020-05-01T08:00:00Z")

    assert (await closet.get_item(item_id))["updated_at"] == CREATED_AT


async def test_wear_clears_priority(closet):
    item_id = await closet.create_item(is_prioritized=True)

    await closet.create_wear_log([item_id])

    assert (await closet.get_item(item_id))["is_prioritized"] is False


async def test_replayed_wear_keeps_priority_set_afterwards(closet):
    item_id = await closet.create_item()
    wear_log_id = await closet.create_wear_log([item_id])
    await closet.update_item(item_id, is_prioritized=True)

    await closet.write("PUT", f"/wear-logs/{wear_log_id}", build_wear_log_body([item_id]))

    assert (await closet.get_item(item_id))["is_prioritized"] is True
