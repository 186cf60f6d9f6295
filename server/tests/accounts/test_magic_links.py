import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

from wearcast.errors import ApiError, ErrorCode


async def enter_wrong_code(auth, link, count):
    wrong_code = f"{(int(link.code) + 1) % 1_000_000:06d}"
    for _ in range(count):
        await auth.verify_link(email="ana@example.com", code=wrong_code)


async def test_link_signs_in_to_existing_account(auth, account):
    link = await auth.receive_link()

    response = await auth.verify_link(token=link.token)

    assert response.json()["profile"]["id"] == str(account.id)


async def test_link_points_to_public_url_with_token_in_fragment(auth):
    link = await auth.receive_link()

    assert f"https://wearcast.example/sign-in#token={link.token}\n" in auth.mailer.mails[0].text


async def test_link_page_opens_app(client):
    response = await client.get("/sign-in")

    assert "wearcast://sign-in?token=" in response.text


async def test_response_is_identical_for_existing_and_new_address(auth, account):
    responses = [await auth.request_link(email) for email in ("ana@example.com", "new@example.com")]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


async def test_used_token_is_refused(auth):
    link = await auth.receive_link()
    await auth.verify_link(token=link.token)

    assert (await auth.verify_link(token=link.token)).status_code == 400


async def test_verification_keeps_links_of_other_addresses(auth):
    other_link = await auth.receive_link("other@example.com")

    await auth.sign_in_by_link()

    assert (await auth.verify_link(token=other_link.token)).status_code == 200


async def test_concurrent_verifications_use_token_once(auth):
    link = await auth.receive_link()

    responses = await asyncio.gather(*(auth.verify_link(token=link.token) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_verification_invalidates_other_links_of_address(auth):
    first_link = await auth.receive_link()
    await auth.sign_in_by_link()

    response = await auth.verify_link(token=first_link.token)

    assert response.json()["code"] == "invalid_magic_link"


@pytest.mark.parametrize(("seconds", "expected_status"), [(899, 200), (900, 400)])
async def test_token_expires_after_15_minutes(auth, travel, seconds, expected_status):
    link = await auth.receive_link()

    travel.shift(timedelta(seconds=seconds))

    assert (await auth.verify_link(token=link.token)).status_code == expected_status


async def test_code_expires_after_15_minutes(auth, travel):
    link = await auth.receive_link()

    travel.shift(timedelta(minutes=15))

    assert (await auth.verify_link(email="ana@example.com", code=link.code)).status_code == 400


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(auth, failure_count, expected_status):
    link = await auth.receive_link()
    await enter_wrong_code(auth, link, failure_count)

    response = await auth.verify_link(email="ana@example.com", code=link.code)

    assert response.status_code == expected_status


async def test_wrong_codes_do_not_invalidate_token(auth):
    link = await auth.receive_link()
    await enter_wrong_code(auth, link, 5)

    assert (await auth.verify_link(token=link.token)).status_code == 200


async def test_code_does_not_verify_another_address(auth, account):
    link = await auth.receive_link("other@example.com")

    assert (await auth.verify_link(email="ana@example.com", code=link.code)).status_code == 400


@pytest.mark.parametrize(
    "body", [{}, {"code": "123456"}, {"email": "a@example.com"}, {"token": "a", "code": "123456"}]
)
async def test_verification_needs_token_or_email_with_code(auth, body):
    assert (await auth.verify_link(**body)).status_code == 422


async def test_sixth_link_to_one_address_is_not_sent(auth):
    statuses = [(await auth.request_link()).status_code for _ in range(6)]

    assert (statuses[-2:], len(auth.mailer.mails)) == ([204, 429], 5)


async def test_token_is_stored_only_as_hash(auth, session):
    link = await auth.receive_link()

    row = (await session.execute(text("SELECT * FROM magic_links"))).one()

    assert {link.token, link.code}.isdisjoint(row)


async def test_mail_outage_does_not_use_up_link_limit(auth):
    auth.mailer.result = ApiError(ErrorCode.MAIL_UNAVAILABLE, "outage")
    statuses = [(await auth.request_link()).status_code for _ in range(5)]

    auth.mailer.result = None
    statuses.append((await auth.request_link()).status_code)

    assert statuses == [503] * 5 + [204]


async def test_link_of_undelivered_mail_is_invalid(auth):
    auth.mailer.result = ApiError(ErrorCode.MAIL_UNAVAILABLE, "outage")
    link = await auth.receive_link()

    assert (await auth.verify_link(email="ana@example.com", code=link.code)).status_code == 400
