import pytest

from tests.closet_client import build_outfit_body, generate_id
from wearcast.outfits import service


def build_layout(item_ids):
    box = {"x": 0.5, "y": 0.25, "width": 0.4, "height": 0.3, "rotation": -0.1}
    return [{"item_id": item_id, **box} for item_id in item_ids]


async def put_outfit(closet, item_ids, **fields):
    body = build_outfit_body(item_ids, **fields)
    return await closet.request("PUT", f"/outfits/{generate_id()}", body)


async def test_created_outfit_keeps_order_of_items_and_layout(closet, item_ids):
    fields = {"occasion": "Work", "layout": build_layout(reversed(item_ids))}

    outfit_id = await closet.create_outfit(item_ids, **fields)

    expected = {"id": outfit_id, **build_outfit_body(item_ids, **fields)}
    assert await closet.get_only_record("outfits") == expected


@pytest.mark.parametrize(
    ("categories", "expected_status"),
    [
        (["top", "bottom", "outerwear", "shoes", "bag", "accessory"], 204),
        (["dress", "accessory", "accessory"], 204),
        (["top"], 422),
        (["accessory"] * 7, 422),
        (["top", "top"], 422),
        (["dress", "top"], 422),
        (["dress", "bottom"], 422),
    ],
)
async def test_slot_rules(closet, categories, expected_status):
    response = await put_outfit(closet, await closet.create_items(*categories))

    assert response.status_code == expected_status


async def test_same_item_twice_is_refused(closet):
    item_id = await closet.create_item(category="accessory")

    assert (await put_outfit(closet, [item_id, item_id])).status_code == 422


async def test_two_placements_of_one_item_are_refused(closet, item_ids):
    response = await put_outfit(closet, item_ids, layout=build_layout([item_ids[0]] * 3))

    assert response.status_code == 422


async def test_update_enforces_slot_rules(closet, item_ids):
    outfit_id = await closet.create_outfit(item_ids)
    dress_id = await closet.create_item(category="dress")
    body = {"item_ids": [*item_ids, dress_id], "updated_at": "2020-01-02T00:00:00Z"}

    response = await closet.request("PATCH", f"/outfits/{outfit_id}", body)

    assert response.status_code == 422


async def test_outfit_can_be_edited_after_category_change_causes_conflict(closet):
    top_id, bottom_id, shoes_id = await closet.create_items("top", "bottom", "shoes")
    outfit_id = await closet.create_outfit([top_id, bottom_id])
    await closet.update_item(bottom_id, category="top")

    await closet.update_outfit(outfit_id, name="Renamed", item_ids=[top_id, bottom_id, shoes_id])

    outfit = await closet.get_only_record("outfits")
    assert (outfit["name"], outfit["item_ids"]) == ("Renamed", [top_id, bottom_id, shoes_id])


async def test_queued_outfit_is_saved_after_category_change_on_other_device(closet, item_ids):
    await closet.update_item(item_ids[1], category="dress")

    assert (await put_outfit(closet, item_ids)).status_code == 204


async def test_queued_outfit_is_saved_after_own_category_edit_lost_merge(closet):
    item_ids = await closet.create_items("top", "top")
    await closet.update_item(item_ids[1], "2020-01-03T00:00:00Z", category="dress")
    await closet.update_item(item_ids[1], "2020-01-02T00:00:00Z", category="bottom")

    assert (await put_outfit(closet, item_ids)).status_code == 204


async def test_layout_is_reset_when_added_item_has_no_placement(closet, item_ids):
    outfit_id = await closet.create_outfit(item_ids[:2], layout=build_layout(item_ids[:2]))

    await closet.update_outfit(outfit_id, item_ids=item_ids)

    assert (await closet.get_only_record("outfits"))["layout"] is None


async def test_layout_edit_drops_item_removed_on_other_device(closet, item_ids):
    outfit_id = await closet.create_outfit(item_ids)
    await closet.update_outfit(outfit_id, item_ids=item_ids[:2])

    await closet.update_outfit(outfit_id, layout=build_layout(item_ids))

    assert (await closet.get_only_record("outfits"))["layout"] == build_layout(item_ids[:2])


async def test_deleted_item_leaves_outfit_and_its_layout(closet, item_ids):
    await closet.create_outfit(item_ids, layout=build_layout(item_ids))
    cursor = await closet.get_cursor()

    await closet.delete_record("items", item_ids[0])

    (outfit,) = (await closet.get_changes(cursor))["outfits"]
    assert (outfit["item_ids"], outfit["layout"]) == (item_ids[1:], build_layout(item_ids[1:]))


async def test_queued_outfit_is_saved_without_deleted_item(closet, item_ids):
    await closet.delete_record("items", item_ids[0])

    await closet.create_outfit(item_ids, layout=build_layout(item_ids))

    outfit = await closet.get_only_record("outfits")
    assert (outfit["item_ids"], outfit["layout"]) == (item_ids[1:], build_layout(item_ids[1:]))


async def test_queued_outfit_with_one_remaining_item_is_reported_as_deleted(closet, item_ids):
    await closet.delete_record("items", item_ids[0])
    cursor = await closet.get_cursor()

    outfit_id = await closet.create_outfit(item_ids[:2])

    changes = await closet.get_changes(cursor)
    assert changes["deletions"] == [{"record_type": "outfit", "id": outfit_id}]


async def test_queued_edit_with_one_remaining_item_deletes_outfit(closet, item_ids):
    outfit_id = await closet.create_outfit(item_ids[1:])
    await closet.delete_record("items", item_ids[0])

    await closet.update_outfit(outfit_id, item_ids=item_ids[:2])

    assert (await closet.get_changes())["outfits"] == []


async def test_outfit_over_limit_is_refused(closet, item_ids, monkeypatch):
    monkeypatch.setattr(service, "MAX_OUTFIT_COUNT", 1)
    await closet.create_outfit(item_ids)

    response = await put_outfit(closet, item_ids)

    assert (response.status_code, response.json()["code"]) == (422, "outfit_limit_reached")
