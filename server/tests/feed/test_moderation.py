import asyncio

import pytest
from sqlalchemy import select

from wearcast.feed.models import ModerationDecision

QUEUE_PATH = "/moderation/posts"


def get_review_fields(post):
    return post["status"], post["is_under_review"]


async def get_only_queue_entry(moderator):
    (entry,) = (await moderator.read(QUEUE_PATH))["items"]
    return entry


async def test_acceptance_check_10_fifth_report_moves_post_from_feed_to_queue(
    viewer, moderator, post_id, add_reports
):
    await add_reports(post_id, 4)

    await add_reports(post_id, 1)

    assert await viewer.list_post_ids() == []
    entry = await get_only_queue_entry(moderator)
    assert (entry["id"], entry["status"], entry["report_count"]) == (post_id, "hidden", 5)


async def test_four_reports_leave_post_in_feed(viewer, post_id, add_reports):
    await add_reports(post_id, 4)

    assert await viewer.list_post_ids() == [post_id]


async def test_reported_post_leaves_feed_of_reporter(viewer, post_id):
    await viewer.report_post(post_id)

    assert await viewer.list_post_ids() == []


async def test_repeated_report_counts_once(viewer, moderator, post_id):
    await asyncio.gather(*(viewer.report_post(post_id) for _ in range(5)))

    assert (await get_only_queue_entry(moderator))["report_count"] == 1


async def test_five_concurrent_reports_hide_post(author, post_id, create_feed_client):
    reporters = [await create_feed_client() for _ in range(5)]

    await asyncio.gather(*(reporter.report_post(post_id) for reporter in reporters))

    assert get_review_fields(await author.get_post(post_id)) == ("hidden", True)


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PUT", "/like"), ("PUT", "/save")])
async def test_hidden_post_gives_404_to_others(viewer, post_id, add_reports, method, suffix):
    await add_reports(post_id, 5)

    assert (await viewer.request(method, f"/posts/{post_id}{suffix}")).status_code == 404


async def test_hidden_post_leaves_saved_lists(viewer, post_id, add_reports):
    await viewer.write("PUT", f"/posts/{post_id}/save")

    await add_reports(post_id, 5)

    assert await viewer.list_post_ids("/profile/saved-posts") == []


async def test_author_lists_hidden_post_as_under_review(author, post_id, add_reports):
    await add_reports(post_id, 5)

    (post,) = (await author.read("/profile/posts"))["items"]

    assert get_review_fields(post) == ("hidden", True)


async def test_queue_counts_reports_by_reason(moderator, post_id, add_reports):
    await add_reports(post_id, 2, "spam")
    await add_reports(post_id, 1, "other")

    entry = await get_only_queue_entry(moderator)

    assert entry["report_counts"] == {"spam": 2, "offensive": 0, "other": 1}


async def test_queue_lists_under_review_then_reported_then_decided(author, moderator, add_reports):
    under_review_id, reported_id, decided_id, _ = [await author.create_post() for _ in range(4)]
    await add_reports(under_review_id, 5)
    await add_reports(reported_id, 1)
    await add_reports(decided_id, 1)

    await moderator.write("POST", f"{QUEUE_PATH}/{decided_id}/hide")

    assert await moderator.list_post_ids(QUEUE_PATH) == [under_review_id, reported_id, decided_id]


async def test_queue_continues_on_second_page(author, viewer, moderator):
    post_ids = [await author.create_post() for _ in range(21)]
    for post_id in post_ids:
        await viewer.report_post(post_id)

    cursor = (await moderator.read(QUEUE_PATH))["next_cursor"]

    assert await moderator.list_post_ids(f"{QUEUE_PATH}?cursor={cursor}") == post_ids[:1]


async def test_hide_ends_review_despite_later_report(author, moderator, post_id, add_reports):
    await add_reports(post_id, 5)

    await moderator.write("POST", f"{QUEUE_PATH}/{post_id}/hide")
    await add_reports(post_id, 1)

    assert get_review_fields(await author.get_post(post_id)) == ("hidden", False)


async def test_restore_moves_post_from_queue_to_feed(viewer, moderator, post_id, add_reports):
    await add_reports(post_id, 5)

    await moderator.write("POST", f"{QUEUE_PATH}/{post_id}/restore")

    assert await viewer.list_post_ids() == [post_id]
    assert await moderator.list_post_ids(QUEUE_PATH) == []


async def test_old_reports_do_not_count_after_restore(moderator, post_id, add_reports):
    old_reporters = await add_reports(post_id, 5)
    await moderator.write("POST", f"{QUEUE_PATH}/{post_id}/restore")

    await old_reporters[0].report_post(post_id)
    await add_reports(post_id, 1)

    entry = await get_only_queue_entry(moderator)
    assert (entry["report_count"], entry["report_counts"]["spam"]) == (1, 1)


async def test_report_of_deleted_account_leaves_count(moderator, post_id, add_reports):
    reporters = await add_reports(post_id, 2)

    await reporters[0].write("DELETE", "/profile")

    assert (await get_only_queue_entry(moderator))["report_count"] == 1


async def test_dismissed_report_of_deleted_account_keeps_count(moderator, post_id, add_reports):
    (old_reporter,) = await add_reports(post_id, 1)
    await moderator.write("POST", f"{QUEUE_PATH}/{post_id}/restore")
    await add_reports(post_id, 1)

    await old_reporter.write("DELETE", "/profile")

    assert (await get_only_queue_entry(moderator))["report_count"] == 1


async def test_decisions_record_moderator_in_order_of_time(moderator, post_id, session):
    await moderator.write("POST", f"{QUEUE_PATH}/{post_id}/hide")
    await moderator.write("POST", f"{QUEUE_PATH}/{post_id}/restore")

    decisions = await session.scalars(
        select(ModerationDecision).order_by(ModerationDecision.created_at)
    )

    assert [(decision.moderator_id, decision.action) for decision in decisions] == [
        (moderator.user.id, "hide"),
        (moderator.user.id, "restore"),
    ]


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/{post_id}/hide"), ("POST", "/{post_id}/restore")]
)
async def test_moderation_requires_role(author, post_id, method, suffix):
    response = await author.request(method, QUEUE_PATH + suffix.format(post_id=post_id))

    assert response.status_code == 403
