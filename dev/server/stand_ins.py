from dataclasses import replace

from dev.server.fake_fitting import DELAY_SECONDS, FakeFittingGenerator
from dev.server.fake_mailer import FakeMailer
from dev.server.fake_tagger import FakeTagger
from dev.server.fake_weather import FakeWeatherProvider, build_record
from dev.server.settings import DevSettings
from wearcast.accounts.smtp import SmtpMailer
from wearcast.adapters import Adapters
from wearcast.fittings.image_edits import create_fitting_generator
from wearcast.settings import FittingSettings, MailSettings, VisionSettings, WeatherSettings
from wearcast.vision.builtin_adapter import BuiltinVision
from wearcast.vision.chat_completions import select_tagger
from wearcast.weather.open_meteo import OpenMeteoProvider


class StandIns:
    def __init__(self, settings: DevSettings) -> None:
        self.settings = settings
        self.builtin_vision = BuiltinVision()
        self.mailer = FakeMailer()
        self.weather_provider = FakeWeatherProvider()
        self.tagger = FakeTagger(self.builtin_vision, settings.dev_tagger)
        self.fitting_generator = FakeFittingGenerator(settings.dev_fitting)

    def reset_switches(self) -> None:
        self.weather_provider.record = build_record({})
        self.weather_provider.is_failing = False
        self.tagger.mode = self.settings.dev_tagger
        self.fitting_generator.mode = self.settings.dev_fitting
        self.fitting_generator.delay_seconds = DELAY_SECONDS

    def create_adapters(self) -> Adapters:
        """Return the stand-ins only. The built-in model is real in every environment."""
        return Adapters(
            mailer=self.mailer,
            weather_provider=self.weather_provider,
            tagger=self.tagger,
            cutout_generator=self.builtin_vision,
            fitting_generator=self.fitting_generator,
        )

    def create_configured_adapters(self) -> Adapters:
        """Return the real adapter of each service whose URL is set, and stand-ins for the rest."""
        return replace(
            self.create_adapters(),
            mailer=SmtpMailer(MailSettings()) if self.settings.smtp_url else self.mailer,
            weather_provider=(
                OpenMeteoProvider(WeatherSettings())
                if self.settings.weather_api_url
                else self.weather_provider
            ),
            tagger=select_tagger(VisionSettings(), self.tagger),
            fitting_generator=create_fitting_generator(FittingSettings()) or self.fitting_generator,
        )
