from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.fittings.fitting_client import wait_until
from tests.images import build_jpeg, open_image
from wearcast.app import run_lifespan
from wearcast.fittings.enums import FittingFailure
from wearcast.fittings.generator import FittingError
from wearcast.fittings.models import FittingRecord
from wearcast.fittings.transitions import fail_overdue_fittings


@pytest.fixture
async def running_id(fittings, generator):
    """The ID of a fitting whose model call has started and waits for `is_released`."""
    generator.is_released.clear()
    fitting_id = await fittings.start_fitting()
    await wait_until(lambda: generator.calls)
    return fitting_id


@pytest.fixture
async def orphaned_id(session, user, travel):
    """The ID of a pending fitting without a task, as a killed process leaves it."""
    record = FittingRecord(owner_id=user.id)
    session.add(record)
    await session.commit()
    return record.id


@pytest.mark.parametrize(
    ("result", "expected_error"),
    [
        (FittingError(FittingFailure.MODEL_UNAVAILABLE, "No response"), "model_unavailable"),
        (RuntimeError(), "generation_failed"),
        (b"not an image", "generation_failed"),
        (build_jpeg((400, 400))[:900], "generation_failed"),
    ],
    ids=["outage", "exception", "text", "truncated image"],
)
async def test_unusable_reply_fails_fitting(fittings, generator, result, expected_error):
    generator.result = result

    fitting = await fittings.run_fitting()

    assert (fitting["status"], fitting["error"]) == ("failed", expected_error)


async def test_result_is_stripped_of_metadata(client, fittings, generator):
    generator.result = build_jpeg(comment=b"prompt and seed")

    fitting = await fittings.run_fitting()

    assert "comment" not in open_image((await client.get(fitting["result_url"])).content).info


@pytest.fixture
async def timed_out_fitting(fittings, generator, monkeypatch):
    generator.is_released.clear()
    with monkeypatch.context() as patch:
        patch.setattr("wearcast.fittings.worker.FITTING_TIMEOUT", timedelta(milliseconds=200))
        return await fittings.run_fitting()


async def test_unanswered_call_times_out(timed_out_fitting):
    assert (timed_out_fitting["status"], timed_out_fitting["error"]) == ("failed", "timeout")


async def test_retry_after_timeout_succeeds(timed_out_fitting, fittings, generator):
    generator.is_released.set()

    assert (await fittings.run_fitting())["status"] == "done"


async def test_late_result_does_not_revive_timed_out_fitting(
    fittings, generator, running_id, travel
):
    travel.shift(timedelta(seconds=60))
    await fittings.get_fitting(running_id)

    generator.is_released.set()

    assert (await fittings.get_finished_fitting(running_id))["error"] == "timeout"


async def test_concurrent_model_calls_are_bounded(fittings, generator):
    generator.is_released.clear()
    for _ in range(5):
        await fittings.start_fitting()

    await wait_until(lambda: len(generator.calls) >= 2)

    assert len(generator.calls) == 2


async def test_fitting_deleted_in_the_queue_is_not_sent(fittings, generator, context):
    generator.is_released.clear()
    fitting_ids = [await fittings.start_fitting() for _ in range(3)]

    await fittings.delete_fitting(fitting_ids[2])
    generator.is_released.set()
    await context.fitting_pool.wait_for_tasks()

    assert len(generator.calls) == 2


async def test_fitting_deleted_during_the_call_stores_no_file(
    fittings, generator, context, running_id, list_media_files
):
    files_before = list_media_files()

    await fittings.delete_fitting(running_id)
    generator.is_released.set()
    await context.fitting_pool.wait_for_tasks()

    assert list_media_files() == files_before


async def test_fitting_deleted_while_result_is_written_stores_no_file(
    fittings, generator, context, running_id, list_media_files, monkeypatch
):
    files_before = list_media_files()
    write_image = context.media_storage.write_image

    async def write_image_then_delete(path, image):
        await write_image(path, image)
        await fittings.delete_fitting(running_id)

    monkeypatch.setattr(context.media_storage, "write_image", write_image_then_delete)
    generator.is_released.set()
    await context.fitting_pool.wait_for_tasks()

    assert list_media_files() == files_before


async def test_shutdown_during_a_job_fails_it(app, fittings, running_id):
    async with run_lifespan(app):
        pass

    fitting = await fittings.get_fitting(running_id)
    assert (fitting["status"], fitting["error"]) == ("failed", "interrupted")


@pytest.mark.parametrize(("seconds", "expected_status"), [(59, "pending"), (60, "failed")])
async def test_job_of_killed_process_fails_at_the_timeout(
    fittings, orphaned_id, travel, seconds, expected_status
):
    travel.shift(timedelta(seconds=seconds))

    (fitting,) = (await fittings.read("/fittings"))["items"]
    assert fitting["status"] == expected_status


async def test_scheduled_job_fails_overdue_fitting(context, session, orphaned_id, travel):
    travel.shift(timedelta(seconds=60))

    await fail_overdue_fittings(context)

    assert await session.scalar(select(FittingRecord.status)) == "failed"
