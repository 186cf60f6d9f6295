"""A user's feed records, for the account export."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.feed.models import Block, Like, PostRecord, Report, SavedPost
from wearcast.feed.queries import SELECT_POST_CONTENT


async def select_feed_records(
    session: AsyncSession, user_id: UUID
) -> dict[str, list[dict[str, Any]]]:
    """Return the rows of each list by name, without the ID of any other user."""
    queries = {
        "posts": SELECT_POST_CONTENT.where(PostRecord.author_id == user_id),
        "likes": select(Like.post_id, Like.created_at).where(Like.user_id == user_id),
        "saved_posts": select(SavedPost.post_id, SavedPost.created_at).where(
            SavedPost.user_id == user_id
        ),
        "reports": select(Report.post_id, Report.reason, Report.created_at).where(
            Report.user_id == user_id
        ),
        "blocks": select(Block.created_at).where(Block.user_id == user_id),
    }
    return {
        name: [row._asdict() for row in await session.execute(query.order_by("created_at"))]
        for name, query in queries.items()
    }
