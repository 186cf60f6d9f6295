from pathlib import Path

from pydantic import HttpUrl, SecretStr

from dev.server.fake_fitting import FittingMode
from dev.server.fake_tagger import TaggerMode
from server.tooling.databases import get_database_name
from wearcast.settings import EnvironmentSettings, Settings

DEV_DIRECTORY = Path(__file__).parents[1]


class DevSettings(EnvironmentSettings):
    port: int = 8000
    database_url: str = "postgresql://localhost/wearcast_dev"
    public_url: HttpUrl | None = None
    # Setting one of these replaces the stand-in with the real adapter.
    smtp_url: str | None = None
    weather_api_url: str | None = None
    dev_tagger: TaggerMode = TaggerMode.BUILTIN
    dev_fitting: FittingMode = FittingMode.SUCCEED
    # Photos to seed the demo closet with, in place of the drawings.
    dev_photo_directory: Path | None = None
    # Whether dev.server.testing seeds the demo data.
    dev_seed: bool = False

    @property
    def media_directory(self) -> Path:
        return DEV_DIRECTORY / ".data" / get_database_name(self.database_url)

    def create_app_settings(self) -> Settings:
        return Settings(
            database_url=self.database_url,
            secret_key=SecretStr("development-key-that-protects-nothing"),
            public_url=self.public_url or HttpUrl(f"http://localhost:{self.port}"),
            media_directory=self.media_directory,
        )
