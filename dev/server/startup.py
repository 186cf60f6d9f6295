"""The steps that the development and testing entries share."""

import asyncio
import sys

import psycopg
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url

from dev.server.seed import seed_database
from dev.server.settings import DevSettings
from server.tooling.databases import connect_to_server, create_database, migrate_database
from wearcast.adapters import Adapters
from wearcast.app import create_app
from wearcast.context import AppContext
from wearcast.middleware import REQUEST_ID_HEADER, SESSION_TOKEN_HEADER


def require_postgresql(database_url: str) -> None:
    """Exit with one line of advice unless the server of `database_url` accepts a connection."""
    try:
        connect_to_server(database_url).close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)} ({reason}). "
            "Start it, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/wearcast_dev."
        )


def create_dev_app(settings: DevSettings, adapters: Adapters) -> FastAPI:
    """Create and migrate the database, and return the application."""
    try:
        create_database(settings.database_url)
    except psycopg.errors.InsufficientPrivilege:
        sys.exit("The user in DATABASE_URL cannot create its database. Grant that user CREATEDB.")
    migrate_database(settings.database_url)
    app = create_app(settings.create_app_settings(), adapters)
    # Only the browser preview needs CORS; a phone does not apply it.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SESSION_TOKEN_HEADER, REQUEST_ID_HEADER, "Retry-After"],
    )
    return app


def seed_demo_data(app: FastAPI, settings: DevSettings) -> None:
    context: AppContext = app.state.context

    async def seed() -> None:
        await seed_database(context, settings.dev_photo_directory)
        # The pooled connections belong to this event loop, and uvicorn starts another.
        await context.engine.dispose()

    asyncio.run(seed())


def serve_app(app: FastAPI, host: str, port: int) -> None:
    uvicorn.run(app, host=host, port=port, log_level="warning", timeout_graceful_shutdown=3)
