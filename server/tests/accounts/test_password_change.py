from datetime import timedelta


async def change_password(client, headers, **fields):
    body = {"password": "new password", **fields}
    return await client.put("/profile/password", json=body, headers=headers)


async def test_new_password_replaces_current_password(client, auth, account):
    await change_password(client, account.headers, current_password="correct horse")

    assert (await auth.sign_in(password="new password")).status_code == 200
    assert (await auth.sign_in(password="correct horse")).status_code == 401


async def test_change_requires_current_password(client, account):
    response = await change_password(client, account.headers)

    assert (response.status_code, response.json()["code"]) == (403, "current_password_required")


async def test_wrong_current_password_is_refused(client, account):
    response = await change_password(client, account.headers, current_password="wrong")

    assert (response.status_code, response.json()["code"]) == (403, "wrong_password")


async def test_guesses_of_current_password_are_limited(client, account):
    for _ in range(10):
        await change_password(client, account.headers, current_password="wrong")

    response = await change_password(client, account.headers, current_password="correct horse")

    assert response.status_code == 429


async def test_mailed_link_resets_forgotten_password(client, auth, account):
    await change_password(client, await auth.sign_in_by_link())

    assert (await auth.sign_in(password="new password")).status_code == 200


async def test_reset_period_ends_after_15_minutes(client, auth, account, travel):
    headers = await auth.sign_in_by_link()

    travel.shift(timedelta(minutes=15))

    assert (await change_password(client, headers)).status_code == 403


async def test_change_ends_only_other_sessions(client, auth, account):
    headers = await auth.sign_in_by_link()

    await change_password(client, headers)

    assert (await client.get("/profile", headers=account.headers)).status_code == 401
    assert (await client.get("/profile", headers=headers)).status_code == 200


async def test_change_keeps_sessions_of_other_users(client, account, user):
    await change_password(client, account.headers, current_password="correct horse")

    assert (await client.get("/profile", headers=user.headers)).status_code == 200
