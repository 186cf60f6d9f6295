"""The entry for end-to-end tests: `server/.venv/bin/python -m dev.server.testing`.

It listens on loopback, adds the control routes, and uses a database and a media directory that
it removes before and after the run.
"""

import shutil
import signal
import sys

from dev.server.control_routes import router as control_router
from dev.server.settings import DevSettings
from dev.server.stand_ins import StandIns
from dev.server.startup import create_dev_app, require_postgresql, seed_demo_data, serve_app
from server.tooling.databases import drop_database, get_database_name

DISPOSABLE_DATABASE_PREFIXES = ("wearcast_e2e", "wearcast_test")


class TestingSettings(DevSettings):
    database_url: str = "postgresql://localhost/wearcast_e2e"


def remove_data(settings: DevSettings) -> None:
    drop_database(settings.database_url)
    shutil.rmtree(settings.media_directory, ignore_errors=True)


def run_testing_server() -> None:
    settings = TestingSettings()
    database_name = get_database_name(settings.database_url)
    if not database_name.startswith(DISPOSABLE_DATABASE_PREFIXES):
        prefixes = " or ".join(DISPOSABLE_DATABASE_PREFIXES)
        sys.exit(f"Refusing to drop '{database_name}': the name must start with {prefixes}.")
    require_postgresql(settings.database_url)
    # uvicorn raises the signal again after its shutdown, which would skip the `finally` block.
    signal.signal(signal.SIGTERM, lambda signal_number, frame: sys.exit())
    remove_data(settings)
    try:
        stand_ins = StandIns(settings)
        app = create_dev_app(settings, stand_ins.create_adapters())
        app.state.stand_ins = stand_ins
        app.include_router(control_router)
        if settings.dev_seed:
            seed_demo_data(app, settings)
        serve_app(app, "127.0.0.1", settings.port)
    finally:
        remove_data(settings)


if __name__ == "__main__":
    run_testing_server()
