"""Scheduled maintenance. Every process schedules it, and an advisory lock lets one run it."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func, select

from wearcast.accounts.models import MagicLink, UserSession
from wearcast.clock import get_current_time
from wearcast.context import AppContext
from wearcast.fittings.transitions import fail_overdue_fittings
from wearcast.media.cleanup import remove_unused_media
from wearcast.memory import release_free_memory
from wearcast.rate_limits import RateLimitCounter

MEMORY_RELEASE_INTERVAL_SECONDS = 5

Job = Callable[[AppContext], Awaitable[None]]


async def delete_expired_rows(context: AppContext) -> None:
    now = get_current_time()
    for model in (MagicLink, UserSession, RateLimitCounter):
        async with context.session_factory.begin() as session:
            await session.execute(delete(model).where(model.expires_at <= now))


# Times of the clock, not intervals: all processes then contend for the lock at the same moment,
# and restarts do not postpone a job. Jobs are idempotent, so a late second run is harmless.
CRON_MINUTE_BY_JOB: dict[Job, str] = {
    delete_expired_rows: "*/15",
    remove_unused_media: "20",
    fail_overdue_fittings: "*",
}


async def run_exclusively(job: Job, context: AppContext) -> None:
    """Run `job`, unless another process is running it."""
    async with context.engine.begin() as connection:
        lock_key = func.hashtext(f"job:{job.__name__}")
        if await connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            await job(context)


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[AsyncIOScheduler]:
    # By default APScheduler skips a run that starts more than one second late.
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job, minute in CRON_MINUTE_BY_JOB.items():
        scheduler.add_job(run_exclusively, "cron", [job, context], name=job.__name__, minute=minute)
    # Each process has its own heap, so this job takes no lock.
    scheduler.add_job(release_free_memory, "interval", seconds=MEMORY_RELEASE_INTERVAL_SECONDS)
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown(wait=False)
