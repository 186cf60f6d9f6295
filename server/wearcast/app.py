"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from wearcast.accounts.auth_router import router as auth_router
from wearcast.accounts.profile_router import router as profile_router
from wearcast.adapters import Adapters
from wearcast.cities.router import router as cities_router
from wearcast.cities.search import load_city_index
from wearcast.context import AppContext, create_context
from wearcast.error_handlers import register_error_handlers
from wearcast.errors import ErrorResponse
from wearcast.feed.image_router import router as post_image_router
from wearcast.feed.moderation_router import router as moderation_router
from wearcast.feed.router import router as feed_router
from wearcast.fittings.events_router import router as events_router
from wearcast.fittings.router import router as fittings_router
from wearcast.health import router as health_router
from wearcast.items.router import router as items_router
from wearcast.jobs import run_scheduler
from wearcast.media.images import MAX_UPLOAD_BYTES
from wearcast.media.router import router as media_router
from wearcast.middleware import BodyLimitMiddleware, RequestLogMiddleware, SessionRenewalMiddleware
from wearcast.outfits.router import router as outfits_router
from wearcast.planned_outfits.router import router as planned_outfits_router
from wearcast.settings import Settings
from wearcast.sync.router import router as sync_router
from wearcast.vision.router import router as vision_router
from wearcast.wear_logs.router import router as wear_logs_router
from wearcast.weather.router import router as weather_router

MAX_JSON_BYTES = 256 * 1024
MULTIPART_FRAMING_BYTES = 16 * 1024

ROUTERS = [
    health_router,
    auth_router,
    profile_router,
    media_router,
    weather_router,
    cities_router,
    vision_router,
    items_router,
    outfits_router,
    wear_logs_router,
    planned_outfits_router,
    sync_router,
    fittings_router,
    events_router,
    feed_router,
    post_image_router,
    moderation_router,
]


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    # Loaded now, so that the first search does not block the event loop.
    load_city_index()
    async with AsyncExitStack() as stack:
        stack.push_async_callback(context.engine.dispose)
        await stack.enter_async_context(run_scheduler(context))
        await stack.enter_async_context(context.event_broker.run_listener())
        stack.push_async_callback(context.fitting_pool.cancel_tasks)
        yield


def create_api() -> FastAPI:
    """Return the routes and middleware, which are all that the OpenAPI document needs."""
    app = FastAPI(
        title="Wearcast API",
        version="1.0.0",
        lifespan=run_lifespan,
        # The documentation pages load their scripts from a third party.
        docs=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "The server or a service failed"},
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(
        BodyLimitMiddleware,
        default_limit=MAX_JSON_BYTES,
        limit_by_path={"/media": MAX_UPLOAD_BYTES + MULTIPART_FRAMING_BYTES},
    )
    app.add_middleware(SessionRenewalMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=5)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.context = create_context(settings, adapters)
    return app
