import asyncio
from unittest.mock import ANY

import pytest

from tests.images import build_jpeg, open_image


async def test_post_shows_only_public_fields(author, viewer):
    post_id = await author.create_post(caption="<b>Rainy</b> day", style_tags=["Work", "casual"])

    assert await viewer.get_post(post_id) == {
        "id": post_id,
        "image_url": ANY,
        "thumbnail_url": ANY,
        "caption": "<b>Rainy</b> day",
        "style_tags": ["work", "casual"],
        "like_count": 0,
        "status": "visible",
        "is_under_review": False,
        "is_liked": False,
        "is_saved": False,
        "is_own": False,
        "created_at": ANY,
    }


async def test_author_sees_post_as_own(author, post_id):
    assert (await author.get_post(post_id))["is_own"] is True


async def test_image_url_contains_neither_author_nor_source_path(author, viewer, upload_image):
    source_path = await upload_image(author.user, "post")

    post = await viewer.get_post(await author.create_post(image_path=source_path))

    assert source_path not in post["image_url"]
    assert author.user.id.hex not in post["image_url"].replace("-", "")


async def test_thumbnail_fills_two_column_card(author, client, upload_image):
    image_path = await upload_image(author.user, "post", build_jpeg((1200, 1600)))
    post = await author.get_post(await author.create_post(image_path=image_path))

    response = await client.get(post["thumbnail_url"])

    assert open_image(response.content).size == (540, 720)


@pytest.mark.parametrize("purpose", ["body", "item", "avatar"])
async def test_image_with_other_purpose_cannot_be_posted(author, upload_image, purpose):
    response = await author.request_post(image_path=await upload_image(author.user, purpose))

    assert response.status_code == 404


async def test_foreign_image_cannot_be_posted(author, viewer, upload_image):
    response = await viewer.request_post(image_path=await upload_image(author.user, "post"))

    assert response.status_code == 404


async def test_caption_over_300_characters_is_refused(author):
    assert (await author.request_post(caption="x" * 301)).status_code == 422


async def test_concurrent_posts_stop_at_daily_limit_of_30(author, upload_image):
    image_path = await upload_image(author.user, "post")

    responses = await asyncio.gather(
        *(author.request_post(image_path=image_path) for _ in range(33))
    )

    refusals = [response.json()["code"] for response in responses if response.status_code != 201]
    assert refusals == ["post_limit_reached"] * 3


async def test_deleted_post_leaves_feed(author, viewer, post_id):
    await author.write("DELETE", f"/posts/{post_id}")

    assert await viewer.list_post_ids() == []


async def test_image_of_deleted_post_is_removed(author, client, post_id):
    image_url = (await author.get_post(post_id))["image_url"]

    await author.write("DELETE", f"/posts/{post_id}")

    assert (await client.get(image_url)).status_code == 404


async def test_foreign_post_cannot_be_deleted(viewer, post_id):
    assert (await viewer.request("DELETE", f"/posts/{post_id}")).status_code == 404


async def test_own_posts_exclude_those_of_others(viewer, post_id):
    own_post_id = await viewer.create_post()

    assert await viewer.list_post_ids("/profile/posts") == [own_post_id]
