"""Configuration, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Annotated

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    # Validation errors are printed at start-up, so they must not repeat a secret.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    """The settings that migrations and operator commands need."""

    database_url: Annotated[str, Field(pattern=r"^postgresql://", repr=False)]


class Settings(DatabaseSettings):
    """The settings of the application. Those of external services are in `wearcast.adapters`."""

    secret_key: Annotated[SecretStr, Field(min_length=32)]
    public_url: HttpUrl
    media_directory: Path
    database_pool_size: Annotated[int, Field(ge=1)] = 10
