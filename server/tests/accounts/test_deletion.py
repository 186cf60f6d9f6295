import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.closet_client import build_item_body, generate_id
from wearcast.accounts.deletion import delete_user
from wearcast.accounts.models import User
from wearcast.accounts.sessions import start_session
from wearcast.database import Base
from wearcast.media.cleanup import remove_unused_media
from wearcast.rate_limits import RateLimitCounter


async def list_nonempty_tables(session):
    return [
        name
        for name, table in Base.metadata.tables.items()
        if await session.scalar(select(func.count()).select_from(table))
    ]


@pytest.fixture
async def other_user(session, owner):
    """The only other account: the author of the post that `owner` has reacted to."""
    return await session.scalar(select(User).where(User.id != owner.user.id))


async def test_populated_account_covers_every_table(session, owner):
    assert await list_nonempty_tables(session) == list(Base.metadata.tables)


async def test_no_row_refers_to_deleted_account(client, session, owner):
    await client.delete("/profile", headers=owner.user.headers)

    rows = [(await session.execute(select(table))).all() for table in Base.metadata.tables.values()]
    identifiers = [owner.user.email, *map(str, vars(owner).values())]
    remaining_identifiers = [
        text for text in (str(owner.user.id), *identifiers) if text in str(rows)
    ]
    assert remaining_identifiers == [owner.foreign_post_id]


async def test_no_row_or_file_is_left_when_all_accounts_are_deleted(
    client, context, session, owner, other_user, list_media_files
):
    other_token = await start_session(session, context.settings, other_user)
    await session.commit()

    for token in (owner.user.token, other_token):
        await client.delete("/profile", headers={"Authorization": f"Bearer {token}"})

    # The counters that remain hold hashes of addresses, and expire within an hour.
    assert await list_nonempty_tables(session) == ["rate_limit_counters", "database_epoch"]
    assert set(await session.scalars(select(RateLimitCounter.user_id))) == {None}
    assert list_media_files() == []


async def test_deletion_ends_all_sessions(client, auth, account):
    await client.delete("/profile", headers=await auth.sign_in_by_link())

    assert (await client.get("/profile", headers=account.headers)).status_code == 401


async def test_other_device_learns_that_account_is_deleted(client, auth, account):
    await client.delete("/profile", headers=await auth.sign_in_by_link())

    response = await client.get("/sync", headers=account.headers)

    assert response.json()["code"] == "account_deleted"


async def test_link_mailed_before_deletion_is_invalid(client, auth, account):
    link = await auth.receive_link()

    await client.delete("/profile", headers=account.headers)

    assert (await auth.verify_link(token=link.token)).status_code == 400


async def test_address_can_sign_up_again_with_empty_closet(client, auth, account, create_closet):
    await (await create_closet(account)).create_item()
    await client.delete("/profile", headers=account.headers)

    response = await client.get("/sync", headers=await auth.sign_in_by_link())

    assert response.json()["items"] == []


async def test_job_finishes_interrupted_deletion(
    context, session, user, closet, travel, list_media_files
):
    await closet.create_item()
    await delete_user(session, await session.get(User, user.id))
    await session.commit()

    travel.shift(timedelta(hours=1))
    await remove_unused_media(context)

    assert list_media_files() == []


async def test_writes_during_deletion_are_stored_or_refused(client, user, closet):
    body = build_item_body(closet.photo_path)
    writes = [closet.request("PUT", f"/items/{generate_id()}", body) for _ in range(8)]

    deletion, *responses = await asyncio.gather(closet.request("DELETE", "/profile"), *writes)

    assert deletion.status_code == 204
    assert {response.status_code for response in responses} <= {204, 401, 404, 409}
