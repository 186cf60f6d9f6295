from uuid import uuid4

import pytest
from sqlalchemy import delete

from tests.images import build_jpeg, open_image
from wearcast.fittings.enums import FittingStatus
from wearcast.fittings.models import FittingRecord


@pytest.fixture
async def fitting(author, session, upload_image):
    result_path = await upload_image(author.user, "fitting", build_jpeg((30, 40)))
    fitting = FittingRecord(
        owner_id=author.user.id, status=FittingStatus.DONE, result_path=result_path
    )
    session.add(fitting)
    await session.commit()
    return fitting


async def test_post_keeps_image_after_fitting_and_its_file_are_deleted(
    author, viewer, fitting, client, context, session
):
    post_id = await author.create_post(fitting_id=str(fitting.id))
    await session.execute(delete(FittingRecord))
    await session.commit()
    await context.media_storage.remove_images([fitting.result_path])

    response = await client.get((await viewer.get_post(post_id))["image_url"])

    assert open_image(response.content).size == (30, 40)


async def test_foreign_fitting_cannot_be_posted(viewer, fitting):
    assert (await viewer.request_post(fitting_id=str(fitting.id))).status_code == 404


async def test_pending_fitting_cannot_be_posted(author, session):
    fitting = FittingRecord(owner_id=author.user.id)
    session.add(fitting)
    await session.commit()

    assert (await author.request_post(fitting_id=str(fitting.id))).status_code == 404


@pytest.mark.parametrize(
    "sources", [{"image_path": None}, {"image_path": "a.jpg", "fitting_id": str(uuid4())}]
)
async def test_post_requires_exactly_one_source(author, sources):
    assert (await author.request_post(**sources)).status_code == 422
