import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from tests.fittings.fitting_client import wait_until


@asynccontextmanager
async def serve_app(app):
    """Run `app` and its lifespan on a loopback port, and yield its host and port."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        try:
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
