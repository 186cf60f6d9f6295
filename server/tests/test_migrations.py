from alembic import command

from tests.conftest import create_temporary_database
from tooling.databases import create_alembic_config, migrate_database


def test_migrations_match_models(database_url):
    command.check(create_alembic_config(database_url))


def test_migrations_can_be_reverted_and_reapplied():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        migrate_database(database_url)

        command.downgrade(config, "base")
        migrate_database(database_url)

        command.check(config)
