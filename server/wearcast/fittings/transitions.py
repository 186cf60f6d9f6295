"""The changes of a fitting's status. Each applies to a pending fitting only, so the first wins."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.clock import get_current_time
from wearcast.context import AppContext
from wearcast.fittings.enums import FittingFailure, FittingStatus
from wearcast.fittings.events import publish_event
from wearcast.fittings.models import FittingRecord
from wearcast.fittings.schemas import FittingChangedEvent

FITTING_TIMEOUT = timedelta(seconds=60)
IS_PENDING = FittingRecord.status == FittingStatus.PENDING


async def finish_fittings(
    session: AsyncSession, condition: ColumnElement[bool], status: FittingStatus, **values: str
) -> bool:
    """Update the pending fittings that meet `condition`, and return whether there were any."""
    result = await session.execute(
        update(FittingRecord)
        .where(IS_PENDING, condition)
        .values(status=status, **values)
        .returning(FittingRecord.id, FittingRecord.owner_id)
    )
    rows = result.all()
    for fitting_id, owner_id in rows:
        event = FittingChangedEvent(fitting_id=fitting_id, status=status)
        await publish_event(session, owner_id, event)
    return bool(rows)


async def complete_fitting(session: AsyncSession, fitting_id: UUID, result_path: str) -> bool:
    condition = FittingRecord.id == fitting_id
    return await finish_fittings(session, condition, FittingStatus.DONE, result_path=result_path)


async def fail_fittings(
    session: AsyncSession, condition: ColumnElement[bool], failure: FittingFailure
) -> None:
    await finish_fittings(session, condition, FittingStatus.FAILED, error=failure)


def build_is_overdue_clause() -> ColumnElement[bool]:
    return FittingRecord.created_at <= get_current_time() - FITTING_TIMEOUT


async def fail_overdue_user_fittings(session: AsyncSession, owner_id: UUID) -> None:
    """Fail what a crashed process left pending, so that no response shows it past its timeout."""
    condition = build_is_overdue_clause() & (FittingRecord.owner_id == owner_id)
    await fail_fittings(session, condition, FittingFailure.TIMEOUT)


async def fail_overdue_fittings(context: AppContext) -> None:
    """Fail what a crashed process left pending, for the users who have not asked since."""
    async with context.session_factory.begin() as session:
        await fail_fittings(session, build_is_overdue_clause(), FittingFailure.TIMEOUT)
