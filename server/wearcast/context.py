"""The objects that one application instance shares between requests, and their dependencies."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker
from starlette.requests import HTTPConnection

from wearcast.adapters import Adapters
from wearcast.database import create_database_engine
from wearcast.fittings.events import EventBroker
from wearcast.fittings.task_pool import TaskPool
from wearcast.media.signing import MediaSigner
from wearcast.media.storage import MediaStorage
from wearcast.settings import Settings
from wearcast.weather.cache import WeatherCache


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    adapters: Adapters
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    media_storage: MediaStorage
    media_signer: MediaSigner
    weather_cache: WeatherCache
    event_broker: EventBroker
    fitting_pool: TaskPool


def create_context(settings: Settings, adapters: Adapters) -> AppContext:
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    return AppContext(
        settings=settings,
        adapters=adapters,
        engine=engine,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        media_storage=MediaStorage(settings.media_directory),
        media_signer=MediaSigner(settings.secret_key.get_secret_value()),
        weather_cache=WeatherCache(adapters.weather_provider),
        event_broker=EventBroker(settings.database_url),
        fitting_pool=TaskPool(settings.fitting_max_concurrency),
    )


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def begin_transaction(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as session:
        yield session
        await session.commit()


# The "function" scope commits before the response is sent, so a 2xx means that the write is stored.
Transaction = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
