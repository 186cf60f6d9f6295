from datetime import timedelta

import jwt
import pytest


async def get_profile_status(client, token):
    return (await client.get("/profile", headers={"Authorization": f"Bearer {token}"})).status_code


async def test_sign_out_revokes_token(client, user):
    await client.post("/auth/sign-out", headers=user.headers)

    assert await get_profile_status(client, user.token) == 401


async def test_sign_out_keeps_other_device_signed_in(client, auth, account):
    await client.post("/auth/sign-out", headers=await auth.sign_in_by_link())

    assert await get_profile_status(client, account.token) == 200


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32, "HS256"), "HS256"), (None, "none")]
)
async def test_token_without_server_signature_is_rejected(client, user, key, algorithm):
    claims = jwt.decode(user.token, options={"verify_signature": False})

    assert await get_profile_status(client, jwt.encode(claims, key, algorithm)) == 401


async def test_unused_session_expires_after_90_days(client, user, travel):
    travel.shift(timedelta(days=90, seconds=1))

    assert await get_profile_status(client, user.token) == 401


async def test_new_token_is_not_renewed(client, user):
    response = await client.get("/profile", headers=user.headers)

    assert "X-Session-Token" not in response.headers


async def test_renewed_token_outlives_original_token(client, user, travel):
    travel.shift(timedelta(days=60))
    response = await client.get("/profile", headers=user.headers)

    travel.shift(timedelta(days=60))

    assert await get_profile_status(client, response.headers["X-Session-Token"]) == 200


async def test_renewal_survives_failed_request(client, user, travel):
    travel.shift(timedelta(days=60))
    response = await client.patch("/profile", json={"avatar_path": "a.jpg"}, headers=user.headers)

    travel.shift(timedelta(days=60))

    assert await get_profile_status(client, response.headers["X-Session-Token"]) == 200


async def test_original_token_stays_valid_after_renewal(client, user, travel):
    travel.shift(timedelta(days=2))
    await client.get("/profile", headers=user.headers)

    assert await get_profile_status(client, user.token) == 200
