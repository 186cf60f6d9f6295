"""Configuration, read from environment variables of the same names in upper case."""

import sys
from pathlib import Path
from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    AnyUrl,
    Field,
    HttpUrl,
    SecretStr,
    UrlConstraints,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from uvicorn.config import STARTUP_FAILURE

MIN_SECRET_KEY_LENGTH = 32


def check_key_length(key: SecretStr) -> SecretStr:
    if len(key) < MIN_SECRET_KEY_LENGTH:
        raise ValueError(f"the key needs at least {MIN_SECRET_KEY_LENGTH} characters")
    return key


class EnvironmentSettings(BaseSettings):
    # Validation errors are printed at start-up, so they must not repeat a secret.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    """The settings that migrations and operator commands need."""

    database_url: Annotated[str, Field(pattern=r"^postgresql://", repr=False)]


class Settings(DatabaseSettings):
    """The settings of the application. Each external service has its own class."""

    secret_key: Annotated[SecretStr, AfterValidator(check_key_length)]
    public_url: HttpUrl
    media_directory: Path
    database_pool_size: Annotated[int, Field(ge=1)] = 10
    # The number of calls that one process makes to the image model at a time.
    fitting_max_concurrency: Annotated[int, Field(ge=1)] = 2


class MailSettings(EnvironmentSettings):
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ]
    mail_from: str


class WeatherSettings(EnvironmentSettings):
    weather_api_url: HttpUrl


class VisionSettings(EnvironmentSettings):
    """Without `vision_model_url`, the built-in model suggests the tags."""

    vision_model_url: HttpUrl | None = None
    vision_model_name: str | None = None
    vision_model_api_key: SecretStr | None = None
    # "none" keeps a reasoning model from spending its tokens, but older servers reject it.
    vision_model_reasoning_effort: str | None = None

    @model_validator(mode="after")
    def require_vision_model_name(self) -> Self:
        if self.vision_model_url and not self.vision_model_name:
            raise ValueError("VISION_MODEL_NAME is required when VISION_MODEL_URL is set")
        return self


class FittingSettings(EnvironmentSettings):
    """Without `fitting_model_url`, the API reports that fittings are unavailable."""

    fitting_model_url: HttpUrl | None = None
    fitting_model_name: str | None = None
    fitting_model_api_key: SecretStr | None = None


class ProductionSettings(Settings, MailSettings, WeatherSettings, VisionSettings, FittingSettings):
    """All settings in one class, so that start-up reports every missing one at once."""


def load_production_settings() -> ProductionSettings:
    """Return the settings, or exit with one line for each variable that is missing or invalid."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [
            f"{str(entry['loc'][0]).upper()}: {entry['msg']}" if entry["loc"] else entry["msg"]
            for entry in error.errors()
        ]
        heading = "The environment variables are incomplete or invalid:"
        print(heading, *lines, sep="\n  ", file=sys.stderr)
        # After any other status, uvicorn would keep replacing the worker.
        sys.exit(STARTUP_FAILURE)
