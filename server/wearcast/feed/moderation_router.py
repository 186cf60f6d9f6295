from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from pydantic import TypeAdapter
from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.accounts.dependencies import CurrentModerator
from wearcast.context import Context, Transaction
from wearcast.feed.enums import ModerationAction, PostStatus, ReportReason
from wearcast.feed.locks import lock_post
from wearcast.feed.models import ModerationDecision, PostRecord, Report
from wearcast.feed.queries import SELECT_POST_CONTENT, build_post_fields
from wearcast.feed.schemas import ReportCounts, ReportedPost, ReportedPostPage
from wearcast.pagination import Cursor, PagedQuery
from wearcast.schemas import Timestamp

REASON_COUNTS = (
    select(func.count())
    .where(Report.post_id == PostRecord.id, Report.reason == reason, ~Report.is_dismissed)
    .label(reason.value)
    for reason in ReportReason
)
REPORTED_POSTS = PagedQuery(
    SELECT_POST_CONTENT.add_columns(PostRecord.report_count, *REASON_COUNTS).where(
        PostRecord.queue_priority.is_not(None)
    ),
    [PostRecord.queue_priority, PostRecord.created_at, PostRecord.id],
    TypeAdapter(tuple[Literal[0, 1, 2], Timestamp, UUID]),
)

router = APIRouter(prefix="/moderation/posts", tags=["moderation"])


async def apply_decision(
    session: AsyncSession, moderator_id: UUID, post_id: UUID, action: ModerationAction
) -> None:
    post = await lock_post(session, moderator_id, post_id)
    post.status = PostStatus.HIDDEN if action is ModerationAction.HIDE else PostStatus.VISIBLE
    post.is_under_review = False
    session.add(ModerationDecision(post_id=post_id, moderator_id=moderator_id, action=action))


@router.get("")
async def list_reported_posts(
    moderator: CurrentModerator, session: Transaction, context: Context, cursor: Cursor = None
) -> ReportedPostPage:
    """List the posts hidden by reports, then visible reported posts, then those already hidden
    by a moderator. Each group is newest first.
    """
    page = await REPORTED_POSTS.select_page(session, cursor, {})
    posts = [
        ReportedPost(
            **build_post_fields(row, context.media_signer),
            report_counts=ReportCounts.model_validate(row),
        )
        for row in page.rows
    ]
    return ReportedPostPage(items=posts, next_cursor=page.next_cursor)


@router.post("/{post_id}/hide", status_code=204)
async def hide_post(post_id: UUID, moderator: CurrentModerator, session: Transaction) -> None:
    await apply_decision(session, moderator.id, post_id, ModerationAction.HIDE)


@router.post("/{post_id}/restore", status_code=204)
async def restore_post(post_id: UUID, moderator: CurrentModerator, session: Transaction) -> None:
    """Make a post visible and dismiss its reports, which then no longer count."""
    await apply_decision(session, moderator.id, post_id, ModerationAction.RESTORE)
    await session.execute(
        update(Report)
        .where(Report.post_id == post_id, ~Report.is_dismissed)
        .values(is_dismissed=True)
    )
