"""Operator commands: `python -m wearcast.admin --help`. They need only DATABASE_URL."""

import asyncio
import sys
from argparse import ArgumentParser, Namespace

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.accounts.email_addresses import normalize_email
from wearcast.accounts.models import User
from wearcast.database import create_database_engine
from wearcast.settings import DatabaseSettings
from wearcast.sync.cursor import rotate_epoch

ROLE_COMMANDS = {
    "grant-moderator": "let an account review reported posts",
    "revoke-moderator": "remove the moderator role from an account",
}


def create_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="python -m wearcast.admin", description="Operator commands.")
    commands = parser.add_subparsers(dest="command", required=True)
    for name, description in ROLE_COMMANDS.items():
        commands.add_parser(name, help=description).add_argument("email", type=normalize_email)
    commands.add_parser(
        "rotate-sync-epoch", help="make every device reload its closet; run it after a restore"
    )
    return parser


async def set_moderator_role(session: AsyncSession, email: str, is_moderator: bool) -> None:
    user_id = await session.scalar(
        update(User).where(User.email == email).values(is_moderator=is_moderator).returning(User.id)
    )
    if user_id is None:
        sys.exit(f"No account has the email '{email}'.")


async def run_command(arguments: Namespace) -> None:
    engine = create_database_engine(DatabaseSettings().database_url)
    try:
        async with AsyncSession(engine) as session, session.begin():
            if arguments.command in ROLE_COMMANDS:
                is_moderator = arguments.command == "grant-moderator"
                await set_moderator_role(session, arguments.email, is_moderator)
            else:
                await rotate_epoch(session)
    finally:
        await engine.dispose()
    print(f"{arguments.command}: done")


if __name__ == "__main__":
    asyncio.run(run_command(create_parser().parse_args()))
