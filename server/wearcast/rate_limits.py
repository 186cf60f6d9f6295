"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from wearcast.clock import get_current_time
from wearcast.database import Base
from wearcast.errors import ApiError, ErrorCode


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` requests per subject in a `window` that starts at the first request."""

    name: str
    max_count: int
    window: timedelta
    error_code: ErrorCode = ErrorCode.RATE_LIMITED

    def build_key(self, subject: UUID | str) -> str:
        # Hashed because a subject can be an email address or a client address.
        return f"{self.name}:{hashlib.sha256(str(subject).encode()).hexdigest()}"


def build_retry_headers(delay: timedelta) -> dict[str, str]:
    return {"Retry-After": str(math.ceil(delay.total_seconds()))}


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, subject: UUID | str) -> None:
    """Count one request by `subject`, a user ID or a string, and raise 429 above the limit.

    The counter stays locked until `session` ends, and a rollback undoes the count.
    """
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(
            key=limit.build_key(subject),
            user_id=subject if isinstance(subject, UUID) else None,
            request_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = (await session.execute(statement)).one()
    if request_count > limit.max_count:
        raise ApiError(
            limit.error_code,
            f"Rate limit '{limit.name}' allows {limit.max_count} requests per {limit.window}",
            headers=build_retry_headers(expires_at - now),
        )


async def refund_rate_limit(session: AsyncSession, limit: RateLimit, subject: UUID | str) -> None:
    """Undo one committed `consume_rate_limit` call."""
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == limit.build_key(subject), RateLimitCounter.request_count > 0)
        .values(request_count=RateLimitCounter.request_count - 1)
    )
