import asyncio
from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient

from tests.accounts.conftest import PASSWORD_HASH, AuthClient
from wearcast.accounts.passwords import hash_password


async def fail_sign_in(auth, count):
    return await asyncio.gather(*(auth.sign_in(password="wrong") for _ in range(count)))


async def test_token_from_sign_in_authenticates(auth, client, account):
    token = (await auth.sign_in()).json()["token"]

    response = await client.get("/profile", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == "ana@example.com"


async def test_email_ignores_case_and_surrounding_spaces(auth, account):
    response = await auth.sign_in(" Ana@Example.com ")

    assert response.json()["profile"]["id"] == str(account.id)


@pytest.mark.parametrize(
    ("typed_email", "stored_email"),
    [
        ("o’neil@example.com", "o'neil@example.com"),
        ("İpek@example.com", "ipek@example.com"),
        ("ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ", "ana@example.com"),
    ],
)
async def test_email_ignores_keyboard_substitutions(auth, create_user, typed_email, stored_email):
    await create_user(email=stored_email, password_hash=PASSWORD_HASH)

    assert (await auth.sign_in(typed_email)).status_code == 200


async def test_password_ignores_unicode_composition(auth, create_user):
    await create_user(email="ana@example.com", password_hash=await hash_password("caf\u00e9 noir"))

    assert (await auth.sign_in(password="cafe\u0301 noir")).status_code == 200


@pytest.mark.parametrize("email", ["ana@example.com", "unknown@example.com", "link@example.com"])
async def test_failure_is_identical_for_every_address(auth, account, create_user, email):
    await create_user(email="link@example.com", password_hash=None)

    response = await auth.sign_in(email, "wrong password")

    assert response.status_code == 401
    assert response.json() == {"code": "invalid_credentials", "message": "Wrong email or password"}


async def test_concurrent_guesses_cannot_exceed_failure_limit(auth, account):
    responses = await fail_sign_in(auth, 12)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 2


async def test_correct_password_is_refused_after_ten_failures(auth, account, travel):
    await fail_sign_in(auth, 10)

    response = await auth.sign_in()

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


async def test_failure_limit_ends_after_15_minutes(auth, account, travel):
    await fail_sign_in(auth, 10)

    travel.shift(timedelta(minutes=15))

    assert (await auth.sign_in()).status_code == 200


async def test_successful_sign_in_does_not_count_as_failure(auth, account):
    await fail_sign_in(auth, 9)
    await auth.sign_in()

    assert (await auth.sign_in()).status_code == 200


async def test_failures_do_not_lock_out_another_client_address(auth, app, account):
    await fail_sign_in(auth, 10)

    transport = ASGITransport(app, client=("192.0.2.1", 1234))
    async with AsyncClient(transport=transport, base_url="http://test") as other_client:
        response = await AuthClient(other_client, auth.mailer).sign_in()

    assert response.status_code == 200
