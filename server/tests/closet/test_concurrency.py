import asyncio

from tests.closet_client import build_item_body, generate_id
from wearcast.items import service as item_service
from wearcast.sync import service as sync_service


async def test_concurrent_wears_are_all_counted(closet):
    item_id = await closet.create_item()

    await asyncio.gather(*(closet.create_wear_log([item_id]) for _ in range(12)))

    assert (await closet.get_item(item_id))["wear_count"] == 12


async def test_concurrent_edits_to_different_fields_all_survive(closet):
    item_id = await closet.create_item()
    fields = {"name": "Edited", "warmth": 5, "brand": "Acme", "waterproof": True}

    await asyncio.gather(*(closet.update_item(item_id, **{key: fields[key]}) for key in fields))

    item = await closet.get_item(item_id)
    assert {key: item[key] for key in fields} == fields


async def test_concurrent_replays_create_one_item(closet):
    path = f"/items/{generate_id()}"
    body = build_item_body(closet.photo_path)

    await asyncio.gather(*(closet.write("PUT", path, body) for _ in range(8)))

    assert len((await closet.get_changes())["items"]) == 1


async def test_concurrent_creates_do_not_exceed_item_limit(closet, monkeypatch):
    monkeypatch.setattr(item_service, "MAX_ITEM_COUNT", 3)
    body = build_item_body(closet.photo_path)

    await asyncio.gather(
        *(closet.request("PUT", f"/items/{generate_id()}", body) for _ in range(8))
    )

    assert len((await closet.get_changes())["items"]) == 3


async def test_concurrent_plans_leave_one_for_the_day(closet, item_ids):
    await asyncio.gather(*(closet.create_planned_outfit(item_ids) for _ in range(8)))

    assert len((await closet.get_changes())["planned_outfits"]) == 1


async def test_concurrent_item_deletions_leave_no_outfit_with_one_item(closet, item_ids):
    await closet.create_outfit(item_ids)

    await asyncio.gather(*(closet.delete_record("items", item_id) for item_id in item_ids[:2]))

    assert (await closet.get_changes())["outfits"] == []


async def test_write_during_sync_is_outside_its_snapshot(closet, monkeypatch):
    item_id = await closet.create_item()
    run_queries = sync_service.run_queries

    async def run_queries_after_wear(*arguments):
        await closet.create_wear_log([item_id])
        return await run_queries(*arguments)

    monkeypatch.setattr(sync_service, "run_queries", run_queries_after_wear)

    changes = await closet.get_changes()

    assert (changes["wear_logs"], changes["items"][0]["wear_count"]) == ([], 0)
