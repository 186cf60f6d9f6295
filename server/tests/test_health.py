import shutil
from contextlib import contextmanager

from psycopg import sql

from tests.full_disk import fail_file_writes
from tooling.databases import connect_to_server, get_database_name


@contextmanager
def refuse_connections(database_url):
    """Disconnect the clients of the test database and refuse new ones, as a restart does."""
    name = get_database_name(database_url)
    alter_database = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_server(database_url) as connection:
        connection.execute(alter_database.format(sql.Identifier(name), False))
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [name],
        )
        try:
            yield
        finally:
            connection.execute(alter_database.format(sql.Identifier(name), True))


async def test_health_is_ok(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_health_reports_missing_media_directory(client, settings):
    shutil.rmtree(settings.media_directory)

    response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


async def test_health_reports_full_disk(client):
    with fail_file_writes():
        response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


async def test_health_reports_database_outage(client, database_url):
    with refuse_connections(database_url):
        response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_requests_recover_after_database_outage(client, user, database_url):
    with refuse_connections(database_url):
        responses = [await client.get("/profile", headers=user.headers) for _ in range(2)]
    responses.append(await client.get("/profile", headers=user.headers))

    assert [response.status_code for response in responses] == [503, 503, 200]
