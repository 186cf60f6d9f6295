"""The daily limit of fittings."""

from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.accounts.models import User
from wearcast.clock import get_current_time
from wearcast.errors import ApiError, ErrorCode
from wearcast.fittings.models import FittingQuota
from wearcast.rate_limits import build_retry_headers

DAILY_LIMIT = 10
# The length of the day on which daylight saving time starts.
MIN_RESET_INTERVAL = timedelta(hours=23)


def compute_reset_time(now: datetime, time_zone: str, previous_reset: datetime | None) -> datetime:
    """Return the next midnight in `time_zone`, or `MIN_RESET_INTERVAL` after `previous_reset`.

    The later one counts. Otherwise a user could gain a reset every hour by choosing the time
    zone in which midnight is closest.
    """
    zone = ZoneInfo(time_zone)
    tomorrow = now.astimezone(zone).date() + timedelta(days=1)
    midnight = datetime.combine(tomorrow, time.min, zone).astimezone(UTC)
    return max(midnight, previous_reset + MIN_RESET_INTERVAL) if previous_reset else midnight


async def find_active_quota(session: AsyncSession, owner_id: UUID) -> FittingQuota | None:
    quota = await session.get(FittingQuota, owner_id)
    return quota if quota and quota.resets_at > get_current_time() else None


async def consume_quota(session: AsyncSession, locked_user: User) -> None:
    """Count one request, or raise 429. The lock on `locked_user` makes the count exact.

    The first request of a day fixes when the day ends, so a time zone change cannot end it early.
    """
    now = get_current_time()
    quota = await session.get(FittingQuota, locked_user.id)
    if quota is None or quota.resets_at <= now:
        previous_reset = quota.resets_at if quota else None
        resets_at = compute_reset_time(now, locked_user.time_zone, previous_reset)
        await session.merge(
            FittingQuota(owner_id=locked_user.id, request_count=1, resets_at=resets_at)
        )
    elif quota.request_count < DAILY_LIMIT:
        quota.request_count += 1
    else:
        raise ApiError(
            ErrorCode.FITTING_LIMIT_REACHED,
            "Daily limit reached",
            headers=build_retry_headers(quota.resets_at - now),
        )
