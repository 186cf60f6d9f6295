"""Requests from a client that sends fewer or more fields than the app does."""

from datetime import datetime
from unittest.mock import ANY

import pytest

from tests.closet_client import CREATED_AT
from tests.feed_client import FeedClient
from wearcast.clock import get_current_time


@pytest.fixture
def item_body(closet):
    fields = {"name": "Shirt", "category": "top", "colors": ["blue"], "warmth": 2}
    return {"photo_path": closet.photo_path, **fields}


async def test_omitted_item_fields_get_defaults(closet, item_body):
    item_id = await closet.create_record("items", item_body)

    assert await closet.get_item(item_id) == {
        **item_body,
        "id": item_id,
        "cutout_path": None,
        "use_cutout": False,
        "style_tags": [],
        "seasons": [],
        "waterproof": False,
        "brand": None,
        "price": None,
        "purchased_on": None,
        "ai_tagged": False,
        "status": "active",
        "is_unavailable": False,
        "is_prioritized": False,
        "wear_count": 0,
        "last_worn_on": None,
        "created_at": ANY,
        "updated_at": ANY,
    }


async def test_given_cutout_is_used_by_default(closet, item_body, upload_image):
    body = {**item_body, "cutout_path": await upload_image(closet.user)}

    item_id = await closet.create_record("items", body)

    assert (await closet.get_item(item_id))["use_cutout"] is True


async def test_created_at_defaults_to_time_of_request(closet, item_body, travel):
    item = await closet.get_item(await closet.create_record("items", item_body))

    assert datetime.fromisoformat(item["created_at"]) == get_current_time()


async def test_updated_at_defaults_to_created_at(closet, item_body):
    item_id = await closet.create_record("items", {**item_body, "created_at": CREATED_AT})

    assert (await closet.get_item(item_id))["updated_at"] == CREATED_AT


async def test_omitted_outfit_fields_get_defaults(closet):
    item_ids = await closet.create_items("top", "bottom")

    await closet.create_record("outfits", {"name": "Office", "item_ids": item_ids})

    outfit = await closet.get_only_record("outfits")
    assert (outfit["occasion"], outfit["source"], outfit["layout"]) == (None, "manual", None)


async def test_omitted_wear_log_fields_are_null(closet):
    body = {"worn_on": "2020-05-01", "item_ids": [await closet.create_item()]}

    await closet.create_record("wear-logs", body)

    wear_log = await closet.get_only_record("wear_logs")
    assert (wear_log["outfit_id"], wear_log["temp_c"]) == (None, None)


async def test_omitted_post_fields_are_empty(client, user, upload_image):
    author = FeedClient(client, user, upload_image)

    response = await author.request(
        "POST", "/posts", {"image_path": await upload_image(user, "post")}
    )

    assert (response.json()["caption"], response.json()["style_tags"]) == ("", [])


async def test_wear_fields_in_create_are_ignored(closet):
    item = await closet.get_item(await closet.create_item(wear_count=3, last_worn_on="2020-05-01"))

    assert (item["wear_count"], item["last_worn_on"]) == (0, None)


async def test_owner_id_in_body_is_ignored(closet, create_user, create_closet):
    other_closet = await create_closet(await create_user())

    await closet.create_item(owner_id=str(other_closet.user.id))

    assert (await other_closet.get_changes())["items"] == []


@pytest.mark.parametrize(
    "url", ["/sync?cursor=", "/posts?cursor=", "/posts?style_tag=", "/fittings?cursor="]
)
async def test_empty_query_parameter_counts_as_omitted(closet, url):
    assert await closet.read(url) == await closet.read(url.partition("?")[0])
