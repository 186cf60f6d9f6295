import asyncio
from datetime import timedelta

import pytest
from apscheduler.events import EVENT_JOB_EXECUTED
from sqlalchemy import func, select

from wearcast.accounts.models import MagicLink, UserSession
from wearcast.clock import get_current_time
from wearcast.jobs import delete_expired_rows, run_exclusively, run_scheduler
from wearcast.rate_limits import RateLimitCounter


@pytest.mark.parametrize(
    ("model", "duration", "expected_row_count"),
    [
        (MagicLink, timedelta(minutes=14), 1),
        (MagicLink, timedelta(minutes=15), 0),
        (RateLimitCounter, timedelta(minutes=14), 2),
        (RateLimitCounter, timedelta(hours=1), 0),
        (UserSession, timedelta(days=89), 1),
        (UserSession, timedelta(days=90), 0),
    ],
)
async def test_only_expired_rows_are_deleted(
    client, context, session, user, travel, model, duration, expected_row_count
):
    await client.post("/auth/magic-links", json={"email": user.email})
    travel.shift(duration)

    await delete_expired_rows(context)

    assert await session.scalar(select(func.count()).select_from(model)) == expected_row_count


async def test_job_is_skipped_while_it_runs_elsewhere(context):
    run_count = 0

    async def run_job(context):
        nonlocal run_count
        run_count += 1
        if run_count == 1:
            await run_exclusively(run_job, context)

    await run_exclusively(run_job, context)

    assert run_count == 1


async def test_failed_job_releases_its_lock(context):
    async def fail_job(context):
        raise RuntimeError

    for _ in range(2):
        with pytest.raises(RuntimeError):
            await run_exclusively(fail_job, context)


async def test_scheduler_runs_job_when_it_is_due(context, session, user, travel):
    travel.shift(timedelta(days=90))
    executed = asyncio.Event()

    async with run_scheduler(context) as scheduler:
        scheduler.add_listener(lambda event: executed.set(), EVENT_JOB_EXECUTED)
        job = next(job for job in scheduler.get_jobs() if job.name == "delete_expired_rows")
        job.modify(next_run_time=get_current_time())
        await asyncio.wait_for(executed.wait(), timeout=30)

    assert await session.scalar(select(UserSession)) is None
