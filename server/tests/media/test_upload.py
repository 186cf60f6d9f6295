import shutil

import pytest
from sqlalchemy import update

from tests.full_disk import fail_file_writes
from tests.images import build_jpeg, open_image
from wearcast.rate_limits import RateLimitCounter

MEGABYTE = 1024 * 1024


async def upload(client, user, content=None, **fields):
    files = {"file": ("photo.jpg", content or build_jpeg(), "image/jpeg")}
    return await client.post("/media", files=files, data=fields, headers=user.headers)


async def test_returned_url_serves_image(client, user):
    uploaded = (await upload(client, user, build_jpeg((40, 30)))).json()

    response = await client.get(uploaded["url"])

    assert response.headers["Content-Type"] == "image/jpeg"
    assert open_image(response.content).size == (40, 30)


async def test_purpose_is_stored(client, user):
    path = (await upload(client, user, purpose="body")).json()["path"]

    response = await client.patch("/profile", json={"body_photo_path": path}, headers=user.headers)

    assert response.json()["body_photo_path"] == path


@pytest.mark.parametrize("purpose", ["fitting", "unknown"])
async def test_invalid_purpose_is_rejected(client, user, purpose):
    assert (await upload(client, user, purpose=purpose)).status_code == 422


async def test_text_file_is_refused_and_not_stored(client, user, list_media_files):
    response = await upload(client, user, b"text")

    assert (response.status_code, list_media_files()) == (415, [])


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(8 * MEGABYTE, 200), (8 * MEGABYTE + 1, 413), (9 * MEGABYTE, 413)],
)
async def test_file_size_is_limited_to_8_mb(client, user, byte_count, expected_status):
    response = await upload(client, user, build_jpeg().ljust(byte_count, b"\0"))

    assert response.status_code == expected_status


async def test_2001st_upload_of_day_is_refused(client, user, session):
    await upload(client, user)
    await session.execute(update(RateLimitCounter).values(request_count=1999))
    await session.commit()

    responses = [await upload(client, user) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 429]


async def test_upload_recovers_after_storage_outage(client, user, settings):
    shutil.rmtree(settings.media_directory)
    failed_response = await upload(client, user)

    settings.media_directory.mkdir()

    assert failed_response.json()["code"] == "storage_unavailable"
    assert (await upload(client, user)).status_code == 200


async def test_upload_that_cannot_be_buffered_gets_503(client, user):
    with fail_file_writes():
        response = await upload(client, user, build_jpeg().ljust(2 * MEGABYTE, b"\0"))

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
