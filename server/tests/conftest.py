import os
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest
import time_machine
from httpx import ASGITransport, AsyncClient
from sqlalchemy import delete

from tests.closet_client import ClosetClient
from tests.images import build_jpeg
from tests.stubs import (
    StubCutoutGenerator,
    StubFittingGenerator,
    StubMailer,
    StubTagger,
    StubWeatherProvider,
)
from tooling.databases import (
    create_database,
    drop_database,
    migrate_database,
    replace_database_name,
)
from wearcast.accounts.models import MagicLink, User
from wearcast.accounts.sessions import start_session
from wearcast.adapters import Adapters
from wearcast.app import create_api
from wearcast.clock import get_current_time
from wearcast.context import create_context
from wearcast.media.images import transcode_image
from wearcast.media.models import MediaFile, MediaPurpose
from wearcast.media.service import store_media
from wearcast.rate_limits import RateLimitCounter
from wearcast.settings import Settings

SERVER_URL = (
    os.environ.get("TEST_DATABASE_URL")
    or os.environ.get("DATABASE_URL")
    or "postgresql://localhost"
)


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty, uniquely named database on the test server."""
    url = replace_database_name(SERVER_URL, f"wearcast_test_{uuid4().hex[:12]}")
    create_database(url)
    try:
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key="a-test-key-of-at-least-32-characters",
        public_url="https://wearcast.example",
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def adapters():
    return Adapters(
        mailer=StubMailer(),
        weather_provider=StubWeatherProvider(),
        tagger=StubTagger(),
        cutout_generator=StubCutoutGenerator(),
        fitting_generator=StubFittingGenerator(),
    )


@pytest.fixture
async def context(settings, adapters):
    """The application's context, on a database that is emptied after the test."""
    context = create_context(settings, adapters)
    yield context
    await context.fitting_pool.cancel_tasks()
    async with context.session_factory.begin() as session:
        # The rows of all other tables cascade from these.
        for model in (User, MediaFile, MagicLink, RateLimitCounter):
            await session.execute(delete(model))
    await context.engine.dispose()


@pytest.fixture(scope="session")
def api():
    """The routes, which are slow to build and hold no state."""
    return create_api()


@pytest.fixture
def app(api, context):
    api.state.context = context
    return api


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        yield client


@pytest.fixture
async def session(context):
    """A database session for arranging and inspecting rows. Commit it before a request."""
    async with context.session_factory() as session:
        yield session


@pytest.fixture
def create_user(context):
    async def create(**columns):
        user = User(**{"email": f"{uuid4().hex}@example.com", **columns})
        async with context.session_factory.begin() as session:
            token = await start_session(session, context.settings, user)
        return SignedInUser(user.id, user.email, token)

    return create


@pytest.fixture
async def user(create_user):
    return await create_user()


@pytest.fixture
def upload_image(context):
    """Store an image for a user and return its path."""

    async def upload(user, purpose="item", content=None):
        purpose = MediaPurpose(purpose)
        image = transcode_image(content or build_jpeg(), purpose)
        async with context.session_factory() as session:
            path = await store_media(session, context.media_storage, user.id, purpose, image)
            await session.commit()
        return path

    return upload


@pytest.fixture
def create_closet(client, upload_image):
    async def create(user):
        return ClosetClient(client, user, await upload_image(user))

    return create


@pytest.fixture
async def closet(create_closet, user):
    return await create_closet(user)


@pytest.fixture
def list_media_files(settings):
    return lambda: sorted(file.name for file in settings.media_directory.glob("*/*"))


@pytest.fixture
def travel():
    """Stop the clock. `travel.shift(delta)` advances it."""
    with time_machine.travel(get_current_time(), tick=False) as traveller:
        yield traveller
