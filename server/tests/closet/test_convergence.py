"""A replica that only pulls changes must equal a full snapshot after any sequence of writes."""

from random import Random

import pytest

KEYS_BY_RECORD_TYPE = {
    "item": "items",
    "outfit": "outfits",
    "wear_log": "wear_logs",
    "planned_outfit": "planned_outfits",
}


def index_records(changes):
    return {
        (record_type, record["id"]): record
        for record_type, key in KEYS_BY_RECORD_TYPE.items()
        for record in changes[key]
    }


def apply_changes(replica, changes):
    replica.update(index_records(changes))
    for deletion in changes["deletions"]:
        replica.pop((deletion["record_type"], deletion["id"]), None)


async def write_randomly(closet, random, ids):
    """Make one write. Like an offline device, it may refer to records that are deleted."""
    collection = random.choice(list(ids))
    item_ids = random.sample(ids["items"], random.randint(2, 3))
    outfit_id = random.choice(ids["outfits"])
    date = f"2020-05-0{random.randint(1, 3)}"
    if ids[collection] and random.random() < 0.3:
        await closet.delete_record(collection, random.choice(ids[collection]))
    elif collection == "items":
        await closet.update_item(item_ids[0], f"{date}T00:00:00Z", warmth=random.randint(1, 5))
    elif collection == "outfits":
        await closet.update_outfit(outfit_id, f"{date}T00:00:00Z", item_ids=item_ids)
    elif collection == "wear-logs":
        record_id = await closet.create_wear_log(item_ids, outfit_id=outfit_id, worn_on=date)
        ids[collection].append(record_id)
    else:
        fields = {"outfit_id": outfit_id, "planned_on": date}
        ids[collection].append(await closet.create_planned_outfit(item_ids, **fields))


@pytest.mark.parametrize("seed", range(3))
async def test_incremental_sync_converges_to_full_snapshot(closet, seed):
    random = Random(seed)
    item_ids = await closet.create_items(*["accessory"] * 6)
    outfit_ids = [await closet.create_outfit(random.sample(item_ids, 3)) for _ in range(5)]
    ids = {"items": item_ids, "outfits": outfit_ids, "wear-logs": [], "planned-outfits": []}
    changes = await closet.get_changes()
    replica = index_records(changes)

    for _ in range(50):
        await write_randomly(closet, random, ids)
        changes = await closet.get_changes(changes["cursor"])
        apply_changes(replica, changes)

    assert replica == index_records(await closet.get_changes())
