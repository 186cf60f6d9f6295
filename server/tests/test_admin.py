import pytest

from wearcast.admin import create_parser, run_command


@pytest.fixture
def run_admin(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    return lambda *arguments: run_command(create_parser().parse_args(arguments))


@pytest.mark.parametrize(
    ("command", "expected"), [("grant-moderator", True), ("revoke-moderator", False)]
)
async def test_role_command_changes_role(run_admin, client, create_user, command, expected):
    user = await create_user(email="ana@example.com", is_moderator=not expected)

    await run_admin(command, "Ana@Example.com")

    assert (await client.get("/profile", headers=user.headers)).json()["is_moderator"] is expected


async def test_role_command_fails_for_unknown_email(run_admin):
    with pytest.raises(SystemExit, match="No account has the email"):
        await run_admin("grant-moderator", "unknown@example.com")


async def test_rotated_epoch_gives_full_snapshot(run_admin, closet):
    cursor = await closet.get_cursor()

    await run_admin("rotate-sync-epoch")

    assert (await closet.get_changes(cursor))["is_full_snapshot"] is True
