from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from wearcast.accounts.dependencies import CurrentUser
from wearcast.context import Context, Transaction
from wearcast.errors import ApiError, ErrorCode
from wearcast.fittings.queries import FITTING_HISTORY, build_fitting, select_fitting
from wearcast.fittings.quota import DAILY_LIMIT, find_active_quota
from wearcast.fittings.schemas import Fitting, FittingCreate, FittingPage
from wearcast.fittings.service import delete_fitting_record, insert_fitting
from wearcast.fittings.transitions import fail_overdue_user_fittings
from wearcast.fittings.worker import run_fitting
from wearcast.media.cleanup import discard_media
from wearcast.pagination import Cursor

router = APIRouter(tags=["fittings"])


@router.post("/ai/fitting", status_code=202)
async def create_fitting(
    body: FittingCreate, user: CurrentUser, session: Transaction, context: Context
) -> Fitting:
    """Start a fitting. Within 60 seconds its status becomes `done` or `failed`."""
    generator = context.adapters.fitting_generator
    if generator is None:
        raise ApiError(ErrorCode.FITTING_UNAVAILABLE, "FITTING_MODEL_URL is not set")
    record = await insert_fitting(session, user.id, body)
    fitting = await select_fitting(session, context.media_signer, user.id, record.id)
    # Committed first, because the task reads the row in a transaction of its own.
    await session.commit()
    context.fitting_pool.start_task(run_fitting(context, generator, record))
    return fitting


@router.get("/fittings")
async def list_fittings(
    user: CurrentUser, session: Transaction, context: Context, cursor: Cursor = None
) -> FittingPage:
    """Return the user's fittings, the newest first, and how many more they may start today."""
    await fail_overdue_user_fittings(session, user.id)
    page = await FITTING_HISTORY.select_page(session, cursor, {"owner_id": user.id})
    quota = await find_active_quota(session, user.id)
    return FittingPage(
        items=[build_fitting(row, context.media_signer) for row in page.rows],
        next_cursor=page.next_cursor,
        is_available=context.adapters.fitting_generator is not None,
        daily_limit=DAILY_LIMIT,
        remaining_count=DAILY_LIMIT - (quota.request_count if quota else 0),
        resets_at=quota.resets_at if quota else None,
    )


@router.get("/fittings/{fitting_id}")
async def get_fitting(
    fitting_id: UUID, user: CurrentUser, session: Transaction, context: Context
) -> Fitting:
    await fail_overdue_user_fittings(session, user.id)
    return await select_fitting(session, context.media_signer, user.id, fitting_id)


@router.delete("/fittings/{fitting_id}", status_code=204)
async def delete_fitting(
    fitting_id: UUID,
    user: CurrentUser,
    session: Transaction,
    context: Context,
    background_tasks: BackgroundTasks,
) -> None:
    """Delete the fitting and its images. It still counts against the daily limit."""
    for path in await delete_fitting_record(session, user.id, fitting_id):
        await discard_media(session, context, background_tasks, path)
