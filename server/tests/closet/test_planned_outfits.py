from tests.closet_client import build_planned_outfit_body


async def test_created_plan_is_returned_with_every_field(closet, item_ids):
    plan_id = await closet.create_planned_outfit(item_ids)

    expected = {"id": plan_id, **build_planned_outfit_body(item_ids)}
    assert await closet.get_only_record("planned_outfits") == expected


async def test_plan_is_not_a_wear(closet):
    item_id = await closet.create_item()

    await closet.create_planned_outfit([item_id])

    assert (await closet.get_item(item_id))["wear_count"] == 0


async def test_later_plan_replaces_plan_of_same_day(closet, item_ids):
    first_id = await closet.create_planned_outfit(item_ids)
    cursor = await closet.get_cursor()

    second_id = await closet.create_planned_outfit(item_ids[:2])

    changes = await closet.get_changes(cursor)
    assert [plan["id"] for plan in changes["planned_outfits"]] == [second_id]
    assert changes["deletions"] == [{"record_type": "planned_outfit", "id": first_id}]


async def test_plan_keeps_plans_of_other_days(closet, item_ids):
    await closet.create_planned_outfit(item_ids, planned_on="2020-05-01")

    await closet.create_planned_outfit(item_ids, planned_on="2020-05-02")

    assert len((await closet.get_changes())["planned_outfits"]) == 2


async def test_plan_keeps_plan_of_other_user_for_same_day(closet, other_closet):
    plan_id = await closet.create_planned_outfit([await closet.create_item()])

    await other_closet.create_planned_outfit([await other_closet.create_item()])

    assert (await closet.get_only_record("planned_outfits"))["id"] == plan_id


async def test_replayed_plan_does_not_replace_its_replacement(closet, item_ids):
    first_id = await closet.create_planned_outfit(item_ids)
    second_id = await closet.create_planned_outfit(item_ids)

    await closet.write("PUT", f"/planned-outfits/{first_id}", build_planned_outfit_body(item_ids))

    assert (await closet.get_only_record("planned_outfits"))["id"] == second_id


async def test_queued_plan_of_deleted_items_keeps_existing_plan(closet, item_ids):
    plan_id = await closet.create_planned_outfit(item_ids[1:])
    await closet.delete_record("items", item_ids[0])

    await closet.create_planned_outfit(item_ids[:1])

    assert (await closet.get_only_record("planned_outfits"))["id"] == plan_id
