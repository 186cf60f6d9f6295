import json
import logging

import pytest

from wearcast.logs import JsonFormatter


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, "wearcast")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


async def test_request_is_logged_with_id_of_response(client, read_log):
    response = await client.get("/health")

    (entry,) = read_log()
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/health", 200)
    assert entry["request_id"] == response.headers["X-Request-ID"]


async def test_url_is_logged_as_route_template(client, read_log):
    await client.get("/media/secret.jpg?signature=secret")

    assert read_log()[0]["route"] == "/media/{path}"
    assert "secret" not in str(read_log())


async def test_route_template_includes_router_prefix(client, read_log):
    await client.get("/profile/export")

    assert read_log()[0]["route"] == "/profile/export"


async def test_exception_is_logged_by_type_without_message(client, user, adapters, read_log):
    adapters.weather_provider.result = RuntimeError("latitude=51.5678")

    await client.get("/weather?lat=51.5678&lon=0", headers=user.headers)

    assert read_log()[0]["exceptions"][0]["type"] == "builtins.RuntimeError"
    assert "51.5678" not in str(read_log())


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ('"WebSocket /events?token=abc" 403', '"WebSocket /events[redacted]" 403'),
        ("Refused <ana@example.com>", "Refused <[redacted]>"),
    ],
)
def test_library_message_is_redacted(read_log, message, expected):
    logging.getLogger("library").warning(message)

    assert read_log()[0]["message"] == expected
