from tests.queries import capture_statements
from wearcast.sync.cursor import rotate_epoch


def get_item_ids(changes):
    return [item["id"] for item in changes["items"]]


async def test_first_sync_of_new_user_is_empty_full_snapshot(closet):
    changes = await closet.get_changes()

    assert (changes["is_full_snapshot"], changes["items"]) == (True, [])


async def test_sync_returns_only_records_changed_after_cursor(closet, item_ids):
    cursor = await closet.get_cursor()
    await closet.update_item(item_ids[1], name="Edited")

    changes = await closet.get_changes(cursor)

    assert (changes["is_full_snapshot"], get_item_ids(changes)) == (False, [item_ids[1]])


async def test_sync_without_change_returns_same_cursor_in_under_1_kb(closet, item_ids):
    cursor = await closet.get_cursor()

    response = await closet.request("GET", f"/sync?cursor={cursor}")

    assert (response.json()["cursor"], response.json()["is_full_snapshot"]) == (cursor, False)
    assert len(response.content) < 1000


async def test_full_snapshot_has_no_deletions(closet):
    await closet.delete_record("items", await closet.create_item())

    assert (await closet.get_changes())["deletions"] == []


async def test_cursor_from_before_restore_gives_full_snapshot(closet, session):
    item_id = await closet.create_item()
    cursor = await closet.get_cursor()
    await rotate_epoch(session)
    await session.commit()

    changes = await closet.get_changes(cursor)

    assert (changes["is_full_snapshot"], get_item_ids(changes)) == (True, [item_id])


async def test_cursor_ahead_of_server_gives_full_snapshot(closet):
    epoch, _ = (await closet.get_cursor()).split(".")

    assert (await closet.get_changes(f"{epoch}.99"))["is_full_snapshot"] is True


async def test_malformed_cursor_is_refused(closet):
    assert (await closet.request("GET", "/sync?cursor=abc")).status_code == 422


async def test_sync_excludes_records_of_other_users(other_closet, item_ids):
    assert (await other_closet.get_changes())["items"] == []


async def test_media_signature_loads_item_image(closet, client):
    await closet.create_item()
    signature = (await closet.get_changes())["media_signature"]

    response = await client.get(f"/media/{closet.photo_path}", params={"signature": signature})

    assert response.status_code == 200


async def test_sync_without_change_runs_two_queries(closet, context, item_ids):
    cursor = await closet.get_cursor()

    with capture_statements(context) as statements:
        await closet.get_changes(cursor)

    assert len(statements) == 2


async def test_query_count_of_sync_does_not_grow_with_rows(closet, context, item_ids):
    with capture_statements(context) as small_closet_statements:
        await closet.get_changes()
    for _ in range(5):
        await closet.create_wear_log(item_ids, outfit_id=await closet.create_outfit(item_ids))

    with capture_statements(context) as large_closet_statements:
        await closet.get_changes()

    assert len(large_closet_statements) == len(small_closet_statements)
