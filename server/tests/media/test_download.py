from datetime import timedelta

import pytest

from tests.images import open_image


@pytest.fixture
def signer(context):
    return context.media_signer


async def download(client, path, signature, **parameters):
    return await client.get(f"/media/{path}", params={"signature": signature, **parameters})


async def test_thumbnail_is_webp(client, user, upload_image, signer):
    path = await upload_image(user)

    response = await download(client, path, signer.sign_item_images(user.id), size="thumbnail")

    assert response.headers["Content-Type"] == "image/webp"
    assert open_image(response.content).format == "WEBP"


async def test_image_is_cached_privately_without_revalidation(client, user, upload_image, signer):
    response = await client.get(signer.create_url(await upload_image(user)))

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


async def test_owner_signature_does_not_cover_other_owner(
    client, user, create_user, upload_image, signer
):
    path = await upload_image(await create_user())

    assert (await download(client, path, signer.sign_item_images(user.id))).status_code == 404


async def test_owner_signature_does_not_cover_body_photo(client, user, upload_image, signer):
    path = await upload_image(user, "body")

    assert (await download(client, path, signer.sign_item_images(user.id))).status_code == 404


async def test_path_signature_does_not_cover_other_path(client, user, upload_image, signer):
    signature = signer.sign_scope(await upload_image(user))

    assert (await download(client, await upload_image(user), signature)).status_code == 404


@pytest.mark.parametrize("signature", ["", "a~1~b", "\u00e9~\u00e9"])
async def test_invalid_signature_is_refused(client, user, upload_image, signature):
    response = await download(client, await upload_image(user), signature)

    assert response.json()["code"] == "invalid_signature"


@pytest.mark.parametrize(("hours", "expected_status"), [(24, 200), (25, 403)])
async def test_url_expires(client, user, upload_image, signer, travel, hours, expected_status):
    url = signer.create_url(await upload_image(user))

    travel.shift(timedelta(hours=hours))

    assert (await client.get(url)).status_code == expected_status


def test_url_is_stable_within_hour(signer, travel):
    travel.move_to("2027-01-01T10:00:00Z")
    first_url = signer.create_url("a.jpg")

    travel.shift(timedelta(minutes=59))

    assert signer.create_url("a.jpg") == first_url
