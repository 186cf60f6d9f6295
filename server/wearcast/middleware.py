"""Pure ASGI middleware; `BaseHTTPMiddleware` would add a task and a stream to each request."""

import logging
import secrets
import time

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from wearcast.error_handlers import create_error_response
from wearcast.logs import request_id

logger = logging.getLogger("wearcast.requests")

REQUEST_ID_HEADER = "X-Request-ID"
SESSION_TOKEN_HEADER = "X-Session-Token"


class HttpMiddleware:
    """Passes WebSocket and lifespan events through, and HTTP requests to `handle_request`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.handle_request if scope["type"] == "http" else self.app
        await handler(scope, receive, send)

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        raise NotImplementedError


class RequestLogMiddleware(HttpMiddleware):
    """Assigns a request ID, logs one line per request and answers unhandled exceptions."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        current_request_id = secrets.token_hex(8)
        request_id.set(current_request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, current_request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as error:
            if status_code is not None:
                raise
            await create_error_response(error)(scope, receive, send_with_request_id)
        finally:
            # The route template is logged because the URL can contain personal data.
            fields = {
                "method": scope["method"],
                "route": getattr(scope.get("route"), "path", None),
                "status": status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("Request completed", extra={"fields": fields})


class SessionRenewalMiddleware(HttpMiddleware):
    """Adds a renewed session token to any response, including errors and streamed files."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        state = scope.setdefault("state", {})

        async def send_with_token(message: Message) -> None:
            if message["type"] == "http.response.start" and "renewed_token" in state:
                MutableHeaders(scope=message).append(SESSION_TOKEN_HEADER, state["renewed_token"])
            await send(message)

        await self.app(scope, receive, send_with_token)


class BodyLimitMiddleware(HttpMiddleware):
    """Refuses an oversized body before it is buffered.

    FastAPI's `max_body_size` answers in plain text, which has no error code for the app.
    """

    def __init__(self, app: ASGIApp, default_limit: int, limit_by_path: dict[str, int]) -> None:
        super().__init__(app)
        self.default_limit = default_limit
        self.limit_by_path = limit_by_path

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        limit = self.limit_by_path.get(scope["path"], self.default_limit)
        received_byte_count = 0

        def check_size(byte_count: int) -> None:
            if byte_count > limit:
                # FastAPI turns every other exception raised while parsing a body into a 400.
                raise HTTPException(413, f"The request body exceeds {limit} bytes")

        async def receive_with_limit() -> Message:
            nonlocal received_byte_count
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_size(received_byte_count)
            return message

        await self.app(scope, receive_with_limit, send)
