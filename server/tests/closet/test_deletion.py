import pytest

day_records = pytest.mark.parametrize(
    ("create_method", "key"),
    [("create_wear_log", "wear_logs"), ("create_planned_outfit", "planned_outfits")],
)


async def test_acceptance_check_12_deleting_item_deletes_two_item_outfit(closet, item_ids):
    outfit_id = await closet.create_outfit(item_ids[:2])
    cursor = await closet.get_cursor()

    await closet.delete_record("items", item_ids[0])

    deletions = (await closet.get_changes(cursor))["deletions"]
    ids_by_type = {deletion["record_type"]: deletion["id"] for deletion in deletions}
    assert ids_by_type == {"item": item_ids[0], "outfit": outfit_id}


async def test_deleting_item_leaves_unrelated_outfit_unchanged(closet, item_ids):
    await closet.create_outfit(item_ids[1:])
    cursor = await closet.get_cursor()

    await closet.delete_record("items", item_ids[0])

    changes = await closet.get_changes(cursor)
    assert changes["outfits"] == []
    assert changes["deletions"] == [{"record_type": "item", "id": item_ids[0]}]


@day_records
async def test_deleted_item_leaves_day_record(closet, item_ids, create_method, key):
    await getattr(closet, create_method)(item_ids)
    cursor = await closet.get_cursor()

    await closet.delete_record("items", item_ids[0])

    (record,) = (await closet.get_changes(cursor))[key]
    assert record["item_ids"] == item_ids[1:]


@day_records
async def test_day_record_is_deleted_with_its_last_item(closet, create_method, key):
    item_id = await closet.create_item()
    await getattr(closet, create_method)([item_id])

    await closet.delete_record("items", item_id)

    assert (await closet.get_changes())[key] == []


@day_records
async def test_day_record_keeps_items_of_deleted_outfit(closet, item_ids, create_method, key):
    outfit_id = await closet.create_outfit(item_ids)
    await getattr(closet, create_method)(item_ids, outfit_id=outfit_id)
    cursor = await closet.get_cursor()

    await closet.delete_record("outfits", outfit_id)

    (record,) = (await closet.get_changes(cursor))[key]
    assert (record["outfit_id"], record["item_ids"]) == (None, item_ids)


@day_records
async def test_queued_day_record_omits_deleted_references(closet, item_ids, create_method, key):
    outfit_id = await closet.create_outfit(item_ids[:2])
    await closet.delete_record("items", item_ids[0])

    await getattr(closet, create_method)(item_ids, outfit_id=outfit_id)

    record = await closet.get_only_record(key)
    assert (record["outfit_id"], record["item_ids"]) == (None, item_ids[1:])


async def test_queued_wear_of_deleted_item_is_reported_as_deleted(closet):
    item_id = await closet.create_item()
    await closet.delete_record("items", item_id)
    cursor = await closet.get_cursor()

    wear_log_id = await closet.create_wear_log([item_id])

    changes = await closet.get_changes(cursor)
    assert changes["deletions"] == [{"record_type": "wear_log", "id": wear_log_id}]


async def test_replayed_deletions_are_acknowledged(closet, item_ids):
    paths = [
        f"/wear-logs/{await closet.create_wear_log(item_ids)}",
        f"/planned-outfits/{await closet.create_planned_outfit(item_ids)}",
        f"/outfits/{await closet.create_outfit(item_ids)}",
        f"/items/{item_ids[0]}",
    ]

    responses = [await closet.request("DELETE", path) for path in paths + paths]

    assert [response.status_code for response in responses] == [204] * 8
