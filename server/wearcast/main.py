"""The production entry point: `uvicorn wearcast.main:app`."""

import gc

from wearcast.accounts.smtp import SmtpMailer
from wearcast.adapters import Adapters
from wearcast.app import create_app
from wearcast.fittings.image_edits import create_fitting_generator
from wearcast.logs import configure_logging
from wearcast.memory import use_single_arena
from wearcast.settings import load_production_settings
from wearcast.vision.builtin_adapter import BuiltinVision
from wearcast.vision.chat_completions import select_tagger
from wearcast.weather.open_meteo import OpenMeteoProvider

configure_logging()
use_single_arena()
settings = load_production_settings()
builtin_vision = BuiltinVision()

app = create_app(
    settings,
    Adapters(
        mailer=SmtpMailer(settings),
        weather_provider=OpenMeteoProvider(settings),
        tagger=select_tagger(settings, builtin_vision),
        cutout_generator=builtin_vision,
        fitting_generator=create_fitting_generator(settings),
    ),
)

# Exclude the objects created so far from garbage collection. Scanning them stops the event loop
# for about 70 ms, and a large sync triggers a scan on every second request.
gc.freeze()
