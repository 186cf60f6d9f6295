import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError


async def test_unknown_route_gives_error_code(client):
    assert (await client.get("/unknown")).json() == {"code": "not_found", "message": "Not Found"}


async def test_validation_error_names_field_without_repeating_value(client):
    response = await client.post("/auth/sign-up", json={"email": "a@b.com", "password": "secret"})

    assert [detail["field"] for detail in response.json()["details"]] == ["password"]
    assert "secret" not in response.text


async def test_json_syntax_error_names_body_and_position(client):
    headers = {"Content-Type": "application/json"}

    response = await client.post("/auth/sign-in", content='{"email" 1}', headers=headers)

    assert response.json()["details"] == [
        {"field": "body", "message": "invalid JSON at character 9: Expecting ':' delimiter"}
    ]


@pytest.mark.parametrize(
    "content",
    [
        b"{",
        b'{"lat": NaN, "lon": 0}',
        rb'{"display_name": "ab\ud800"}',
        rb'{"\ud800": 1}',
        rb'{"avatar_path": "\u0000"}',
    ],
)
async def test_malformed_json_is_rejected(client, user, content):
    headers = {**user.headers, "Content-Type": "application/json"}

    assert (await client.patch("/profile", content=content, headers=headers)).status_code == 422


@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"), [({"Content-Length": "102400000"}, 0), ({}, 257)]
)
async def test_oversized_body_is_refused_before_it_is_buffered(
    client, headers, expected_chunk_count
):
    chunk_count = 0

    async def stream_chunks():
        nonlocal chunk_count
        for _ in range(100_000):
            chunk_count += 1
            yield b" " * 1024

    response = await client.post("/auth/sign-in", content=stream_chunks(), headers=headers)

    assert (response.json()["code"], chunk_count) == ("payload_too_large", expected_chunk_count)


async def test_unhandled_exception_gives_500_without_its_message(client, user, adapters):
    adapters.weather_provider.result = RuntimeError("secret")

    response = await client.get("/weather?lat=0&lon=0", headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "secret" not in response.text


async def test_failed_commit_is_not_acknowledged(client, user, context):
    def fail_commit(connection):
        raise OperationalError("COMMIT", None, Exception())

    event.listen(context.engine.sync_engine, "commit", fail_commit, once=True)

    response = await client.patch("/profile", json={"temp_unit": "F"}, headers=user.headers)

    assert response.status_code == 503
