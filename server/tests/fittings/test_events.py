"""The WebSocket runs in a second application, so each event has to pass through PostgreSQL."""

import asyncio
import json
from contextlib import asynccontextmanager
from uuid import uuid4

import psycopg
import pytest
from fastapi import FastAPI
from sqlalchemy import text
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from tests.fittings.fitting_client import WAIT_TIMEOUT_SECONDS, wait_until
from tests.fittings.live_server import serve_app
from wearcast.context import create_context
from wearcast.fittings.events import EventBroker
from wearcast.fittings.events_router import router

POLICY_VIOLATION = 1008
TERMINATE_LISTENERS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
)


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), WAIT_TIMEOUT_SECONDS))


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_event(websocket)
    return closure.value.rcvd.code


@pytest.fixture
async def socket_context(settings, adapters):
    context = create_context(settings, adapters)
    async with context.event_broker.run_listener():
        yield context
    await context.engine.dispose()


@pytest.fixture
async def open_socket(socket_context):
    app = FastAPI()
    app.include_router(router)
    app.state.context = socket_context
    async with serve_app(app) as address:
        yield lambda: connect(f"ws://{address}/events", proxy=None)


@pytest.fixture
def subscribe(open_socket):
    @asynccontextmanager
    async def open_subscription(user):
        async with open_socket() as websocket:
            await websocket.send(json.dumps({"token": user.token}))
            assert await receive_event(websocket) == {"type": "ready"}
            yield websocket

    return open_subscription


async def test_status_arrives_from_another_process(fittings, user, subscribe):
    async with subscribe(user) as websocket:
        fitting_id = await fittings.start_fitting()

        assert await receive_event(websocket) == {
            "type": "fitting_changed",
            "fitting_id": fitting_id,
            "status": "done",
        }


async def test_failure_is_an_event(fittings, user, generator, subscribe):
    generator.result = b"not an image"
    async with subscribe(user) as websocket:
        await fittings.start_fitting()

        assert (await receive_event(websocket))["status"] == "failed"


async def test_events_of_other_users_are_not_sent(fittings, other_fittings, user, subscribe):
    async with subscribe(user) as websocket:
        await other_fittings.run_fitting()
        own_id = await fittings.start_fitting()

        assert (await receive_event(websocket))["fitting_id"] == own_id


@pytest.mark.parametrize("message", ['{"token": "forged"}', "{}", "not JSON", b"\x00"])
async def test_invalid_first_message_closes_socket(open_socket, message):
    async with open_socket() as websocket:
        await websocket.send(message)

        assert await receive_close_code(websocket) == POLICY_VIOLATION


async def test_silent_client_is_disconnected(open_socket, monkeypatch):
    monkeypatch.setattr("wearcast.fittings.events_router.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    async with open_socket() as websocket:
        assert await receive_close_code(websocket) == POLICY_VIOLATION


async def test_revoked_session_receives_no_event(fittings, user, generator, subscribe):
    generator.is_released.clear()
    async with subscribe(user) as websocket:
        await fittings.start_fitting()
        await fittings.write("POST", "/auth/sign-out")
        generator.is_released.set()

        assert await receive_close_code(websocket) == POLICY_VIOLATION


async def test_dropped_socket_loses_no_result(fittings, user, generator, subscribe, socket_context):
    generator.is_released.clear()
    async with subscribe(user) as websocket:
        fitting_id = await fittings.start_fitting()
        websocket.transport.abort()
        await wait_until(lambda: not socket_context.event_broker.queues_by_owner)
    generator.is_released.set()

    assert (await fittings.get_finished_fitting(fitting_id))["status"] == "done"


async def test_events_resume_after_postgresql_drops_the_listener(
    fittings, user, session, subscribe
):
    async with subscribe(user) as websocket:
        await session.execute(TERMINATE_LISTENERS)
        assert await receive_event(websocket) == {"type": "ready"}

        await fittings.start_fitting()

        assert (await receive_event(websocket))["status"] == "done"


async def test_listener_connects_once_postgresql_accepts_connections_again(settings, monkeypatch):
    connect_to_database = psycopg.AsyncConnection.connect
    refusals = [psycopg.OperationalError(), psycopg.OperationalError()]

    async def connect_after_refusals(*arguments, **options):
        if refusals:
            raise refusals.pop()
        return await connect_to_database(*arguments, **options)

    monkeypatch.setattr(psycopg.AsyncConnection, "connect", connect_after_refusals)
    monkeypatch.setattr("wearcast.fittings.events.RECONNECT_DELAY_SECONDS", 0)
    broker = EventBroker(settings.database_url)

    with broker.subscribe(uuid4()) as queue:
        async with broker.run_listener():
            event = await asyncio.wait_for(queue.get(), WAIT_TIMEOUT_SECONDS)

    assert (event.type, refusals) == ("ready", [])
