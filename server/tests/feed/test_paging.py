from base64 import urlsafe_b64encode
from datetime import UTC, datetime

import pytest
import time_machine

from tests.queries import capture_statements


async def create_posts(author, count):
    return [await author.create_post(style_tags=["work"]) for _ in range(count)]


def collect_ids(*pages):
    return [post["id"] for page in pages for post in page["items"]]


@pytest.mark.parametrize("path", ["/posts?", "/posts?style_tag=work&"])
async def test_post_arriving_between_pages_causes_no_duplicate_or_gap(author, viewer, path):
    post_ids = await create_posts(author, 22)
    first_page = await viewer.read(path)
    await create_posts(author, 1)

    second_page = await viewer.read(f"{path}cursor={first_page['next_cursor']}")

    assert collect_ids(first_page, second_page) == post_ids[::-1]


async def test_posts_with_same_timestamp_are_each_listed_once(author, viewer):
    with time_machine.travel(datetime.now(UTC), tick=False):
        post_ids = await create_posts(author, 22)

    first_page = await viewer.read("/posts")
    second_page = await viewer.read(f"/posts?cursor={first_page['next_cursor']}")

    assert sorted(collect_ids(first_page, second_page)) == sorted(post_ids)


async def test_full_last_page_has_no_cursor(author, viewer):
    await create_posts(author, 20)

    page = await viewer.read("/posts")

    assert (len(page["items"]), page["next_cursor"]) == (20, None)


async def test_style_tag_filter_ignores_case(author, viewer):
    post_id = await author.create_post(style_tags=["casual", "work"])
    await author.create_post(style_tags=["casual"])

    assert await viewer.list_post_ids("/posts?style_tag=WORK") == [post_id]


async def test_filtered_post_keeps_all_its_style_tags(author, viewer):
    await author.create_post(style_tags=["casual", "work"])

    (post,) = (await viewer.read("/posts?style_tag=work"))["items"]

    assert post["style_tags"] == ["casual", "work"]


@pytest.mark.parametrize("cursor", ["abc", "é", urlsafe_b64encode(b'["2020", "id"]').decode()])
async def test_malformed_cursor_is_refused(viewer, cursor):
    assert (await viewer.request("GET", f"/posts?cursor={cursor}")).status_code == 422


async def test_page_runs_one_query_after_authentication(author, viewer, context):
    await create_posts(author, 3)

    with capture_statements(context) as statements:
        await viewer.read("/posts")

    assert len(statements) == 2
