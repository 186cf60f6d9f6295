"""The external services of the application."""

from dataclasses import dataclass

from wearcast.accounts.mail import Mailer
from wearcast.fittings.generator import FittingGenerator
from wearcast.vision.interfaces import CutoutGenerator, Tagger
from wearcast.weather.provider import WeatherProvider


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer
    weather_provider: WeatherProvider
    tagger: Tagger
    cutout_generator: CutoutGenerator
    fitting_generator: FittingGenerator | None = None
