"""The WebSocket that reports changes of a user's fittings.

The client sends `SocketAuthentication` as its first message, because a URL is written to the
logs of proxies. It then receives a `ReadyEvent`, and a `FittingChangedEvent` for each change.
"""

import asyncio
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from wearcast.accounts.sessions import UnauthenticatedError, authenticate_token
from wearcast.context import AppContext, Context
from wearcast.error_handlers import DATABASE_OUTAGE_ERRORS
from wearcast.fittings.schemas import SocketAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


async def receive_text(websocket: WebSocket) -> str:
    """Return the next message, or "" for a binary one, on which Starlette's method would fail."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            return SocketAuthentication.model_validate_json(await receive_text(websocket)).token
    except (TimeoutError, ValidationError) as error:
        raise UnauthenticatedError("The first message has no session token") from error


async def authenticate_user(context: AppContext, token: str) -> UUID:
    async with context.session_factory() as session:
        authentication = await authenticate_token(session, context.settings, token)
        return authentication.user_session.user_id


async def send_events(websocket: WebSocket, context: AppContext, token: str) -> None:
    with context.event_broker.subscribe(await authenticate_user(context, token)) as queue:
        while True:
            event = await queue.get()
            # Checked for each event, so that a revoked session receives none.
            await authenticate_user(context, token)
            await websocket.send_text(event.model_dump_json())


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    try:
        token = await receive_token(websocket)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_events(websocket, context, token))
            tasks.create_task(wait_for_disconnect(websocket))
    except* WebSocketDisconnect:
        pass
    except* UnauthenticatedError:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* DATABASE_OUTAGE_ERRORS:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
