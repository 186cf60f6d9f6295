"""The development entry: `server/.venv/bin/python -m dev.server`, from the repository root."""

from dev.server.seed import LOGINS
from dev.server.settings import DevSettings
from dev.server.stand_ins import StandIns
from dev.server.startup import create_dev_app, require_postgresql, seed_demo_data, serve_app

ACCOUNT_DESCRIPTIONS = {
    LOGINS.emails.demo: "a full closet",
    LOGINS.emails.new: "starts at Onboarding",
    LOGINS.emails.moderator: "reviews reported posts",
}


def print_test_logins(port: int) -> None:
    print(f"\nWearcast API: http://localhost:{port} (sign-in mails are printed here)")
    print(f"Test logins, all with the password {LOGINS.password}:")
    for email, description in ACCOUNT_DESCRIPTIONS.items():
        print(f"  {email:<24}{description}")
    print(flush=True)


def run_dev_server() -> None:
    settings = DevSettings()
    require_postgresql(settings.database_url)
    app = create_dev_app(settings, StandIns(settings).create_configured_adapters())
    seed_demo_data(app, settings)
    print_test_logins(settings.port)
    # All interfaces, so that a phone on the same network can connect.
    serve_app(app, "0.0.0.0", settings.port)


if __name__ == "__main__":
    run_dev_server()
