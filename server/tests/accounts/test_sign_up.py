import pytest

from wearcast.accounts.auth_router import SIGN_UP_LIMIT
from wearcast.rate_limits import consume_rate_limit


async def test_confirmed_sign_up_returns_profile_that_is_not_onboarded(auth):
    await auth.sign_up()

    response = await auth.verify_link(token=auth.get_last_link().token)

    profile = response.json()["profile"]
    assert (profile["email"], profile["is_onboarded"]) == ("ana@example.com", False)


async def test_password_signs_in_after_confirmation(auth):
    await auth.sign_up()
    await auth.verify_link(email="ana@example.com", code=auth.get_last_link().code)

    assert (await auth.sign_in()).status_code == 200


async def test_password_does_not_sign_in_before_confirmation(auth):
    await auth.sign_up()

    assert (await auth.sign_in()).status_code == 401


async def test_sign_up_keeps_password_of_existing_account(auth, account):
    await auth.sign_up(password="another password")

    await auth.verify_link(token=auth.get_last_link().token, password="another password")

    assert (await auth.sign_in()).status_code == 200
    assert (await auth.sign_in(password="another password")).status_code == 401


async def test_sign_up_response_is_identical_for_existing_and_new_address(auth, account):
    responses = [await auth.sign_up(email) for email in ("ana@example.com", "new@example.com")]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


async def test_later_sign_up_by_third_party_does_not_replace_password(auth):
    await auth.sign_up()
    own_link = auth.get_last_link()
    await auth.sign_up(password="third party password")

    await auth.verify_link(token=own_link.token)

    assert (await auth.sign_in(password="third party password")).status_code == 401


async def test_magic_link_ignores_password_of_pending_third_party_sign_up(auth):
    await auth.sign_up(password="third party password")

    await auth.sign_in_by_link()

    assert (await auth.sign_in(password="third party password")).status_code == 401


@pytest.mark.parametrize("own_password", [None, "correct horse"])
async def test_opening_third_party_link_does_not_set_its_password(auth, own_password):
    await auth.sign_up(password="third party password")

    await auth.verify_link(token=auth.get_last_link().token, password=own_password)

    assert (await auth.sign_in(password="third party password")).status_code == 401


async def test_password_in_verification_becomes_password_of_new_account(auth):
    await auth.sign_up(password="third party password")

    await auth.verify_link(token=auth.get_last_link().token, password="correct horse")

    assert (await auth.sign_in()).status_code == 200


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 204), (128, 204), (129, 422)]
)
async def test_password_length_is_limited(auth, length, expected_status):
    assert (await auth.sign_up(password="x" * length)).status_code == expected_status


@pytest.mark.parametrize("email", ["ana", "ana@", "a@b.com\r\nBcc: c@d.com", "a@b.com, c@d.com"])
async def test_invalid_email_is_rejected(auth, email):
    response = await auth.sign_up(email)

    assert response.json()["details"][0]["field"] == "email"


async def test_31st_sign_up_from_one_client_address_is_refused(auth, session):
    for _ in range(29):
        await consume_rate_limit(session, SIGN_UP_LIMIT, "127.0.0.1")
    await session.commit()

    responses = [await auth.sign_up(email) for email in ("a@example.com", "b@example.com")]

    assert [response.status_code for response in responses] == [204, 429]
