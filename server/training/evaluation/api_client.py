"""A signed-in client of the real application, in this process and on a temporary database."""

import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from httpx import ASGITransport, AsyncClient
from PIL import Image

from tests.conftest import create_temporary_database
from tests.stubs import StubMailer, StubWeatherProvider
from tooling.databases import migrate_database
from wearcast.accounts.models import User
from wearcast.accounts.sessions import start_session
from wearcast.adapters import Adapters
from wearcast.app import create_app
from wearcast.media.images import save_image
from wearcast.settings import Settings
from wearcast.vision.builtin_adapter import BuiltinVision
from wearcast.vision.schemas import Cutout, TagSuggestion

BASE_URL = "http://evaluation.invalid"


class VisionClient:
    def __init__(self, client: AsyncClient) -> None:
        self._client = client

    async def _post(self, path: str, **options: Any) -> Any:
        return (await self._client.post(path, **options)).raise_for_status().json()

    async def upload_image(self, image: Image.Image) -> str:
        content = save_image(image, "PNG", compress_level=0)
        return str((await self._post("/media", files={"file": content}))["path"])

    async def suggest_tags(self, photo_path: str) -> TagSuggestion | None:
        body = await self._post("/ai/tags", json={"photo_path": photo_path})
        return None if "error" in body else TagSuggestion(**body)

    async def create_cutout(self, photo_path: str) -> Cutout:
        return Cutout(**await self._post("/ai/cutouts", json={"photo_path": photo_path}))

    async def download_image(self, url: str) -> Image.Image:
        return Image.open(BytesIO((await self._client.get(url)).raise_for_status().content))


@asynccontextmanager
async def open_vision_client() -> AsyncIterator[VisionClient]:
    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        migrate_database(database_url)
        settings = Settings(
            database_url=database_url,
            secret_key=secrets.token_hex(),
            public_url=BASE_URL,
            media_directory=Path(media_directory),
        )
        vision = BuiltinVision()
        adapters = Adapters(
            mailer=StubMailer(),
            weather_provider=StubWeatherProvider(),
            tagger=vision,
            cutout_generator=vision,
        )
        app = create_app(settings, adapters)
        async with app.state.context.session_factory.begin() as session:
            token = await start_session(session, settings, User(email="evaluation@example.com"))
        headers = {"Authorization": f"Bearer {token}"}
        async with AsyncClient(
            transport=ASGITransport(app), base_url=BASE_URL, headers=headers
        ) as client:
            yield VisionClient(client)
        await app.state.context.engine.dispose()
