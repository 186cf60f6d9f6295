import asyncio

import pytest

from wearcast.feed.export import select_feed_records


def get_like_fields(post):
    return post["like_count"], post["is_liked"]


async def test_repeated_like_counts_once(viewer, post_id):
    await viewer.write("PUT", f"/posts/{post_id}/like")

    await viewer.write("PUT", f"/posts/{post_id}/like")

    assert get_like_fields(await viewer.get_post(post_id)) == (1, True)


async def test_repeated_unlike_keeps_like_of_other_user(author, viewer, post_id):
    await author.write("PUT", f"/posts/{post_id}/like")
    await viewer.write("PUT", f"/posts/{post_id}/like")

    await viewer.write("DELETE", f"/posts/{post_id}/like")
    await viewer.write("DELETE", f"/posts/{post_id}/like")

    assert get_like_fields(await viewer.get_post(post_id)) == (1, False)


async def test_concurrent_likes_and_unlikes_give_exact_count(author, post_id, create_feed_client):
    path = f"/posts/{post_id}/like"
    likers = [await create_feed_client() for _ in range(6)]
    unlikers = [await create_feed_client() for _ in range(4)]
    await asyncio.gather(*(user.write("PUT", path) for user in unlikers))

    await asyncio.gather(
        *(user.write("PUT", path) for user in likers * 2),
        *(user.write("DELETE", path) for user in unlikers * 2),
    )

    assert (await author.get_post(post_id))["like_count"] == 6


async def test_like_of_deleted_account_leaves_count(author, viewer, post_id):
    await viewer.write("PUT", f"/posts/{post_id}/like")

    await viewer.write("DELETE", "/profile")

    assert (await author.get_post(post_id))["like_count"] == 0


async def test_users_who_liked_each_other_can_be_deleted_concurrently(create_feed_client):
    users = [await create_feed_client() for _ in range(5)]
    for author in users:
        post_id = await author.create_post()
        await asyncio.gather(*(user.write("PUT", f"/posts/{post_id}/like") for user in users))

    responses = await asyncio.gather(*(user.request("DELETE", "/profile") for user in users))

    assert [response.status_code for response in responses] == [204] * 5


async def test_saved_posts_are_listed_most_recently_saved_first(author, viewer):
    older_id, newer_id, _ = [await author.create_post() for _ in range(3)]
    await viewer.write("PUT", f"/posts/{newer_id}/save")

    await viewer.write("PUT", f"/posts/{older_id}/save")

    posts = (await viewer.read("/profile/saved-posts"))["items"]
    assert [(post["id"], post["is_saved"]) for post in posts] == [
        (older_id, True),
        (newer_id, True),
    ]


async def test_unsaved_post_leaves_saved_list(viewer, post_id):
    await viewer.write("PUT", f"/posts/{post_id}/save")

    await viewer.write("DELETE", f"/posts/{post_id}/save")

    assert await viewer.list_post_ids("/profile/saved-posts") == []


async def test_block_removes_all_posts_of_author(author, viewer, post_id):
    await author.create_post()
    own_post_id = await viewer.create_post()

    await viewer.write("POST", f"/posts/{post_id}/block-author")

    assert await viewer.list_post_ids() == [own_post_id]


async def test_block_does_not_affect_other_users(viewer, post_id, create_feed_client):
    other_viewer = await create_feed_client()

    await viewer.write("POST", f"/posts/{post_id}/block-author")

    assert await other_viewer.list_post_ids() == [post_id]


async def test_blocking_author_through_two_posts_counts_once(author, viewer, post_id):
    await viewer.write("POST", f"/posts/{post_id}/block-author")

    await viewer.write("POST", f"/posts/{await author.create_post()}/block-author")

    assert await viewer.read("/profile/blocks") == {"blocked_count": 1}


async def test_clearing_blocks_restores_posts(viewer, post_id):
    await viewer.write("POST", f"/posts/{post_id}/block-author")

    await viewer.write("DELETE", "/profile/blocks")

    assert await viewer.list_post_ids() == [post_id]


@pytest.mark.parametrize(
    ("action", "body"), [("block-author", None), ("reports", {"reason": "spam"})]
)
async def test_own_post_cannot_be_blocked_or_reported(author, post_id, action, body):
    assert (await author.request("POST", f"/posts/{post_id}/{action}", body)).status_code == 422


async def test_exported_block_does_not_identify_author(viewer, post_id, session):
    await viewer.write("POST", f"/posts/{post_id}/block-author")

    (block,) = (await select_feed_records(session, viewer.user.id))["blocks"]

    assert list(block) == ["created_at"]
