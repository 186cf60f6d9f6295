import pytest

from wearcast.settings import ProductionSettings, load_production_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://localhost/wearcast",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://wearcast.example",
    "MEDIA_DIRECTORY": "/var/lib/wearcast",
    "SMTP_URL": "smtp://mail.example",
    "MAIL_FROM": "hello@wearcast.example",
    "WEATHER_API_URL": "http://weather.example/v1",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name in ProductionSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def get_startup_error(capsys):
    def get():
        with pytest.raises(SystemExit):
            load_production_settings()
        return capsys.readouterr().err

    return get


def test_model_server_is_optional():
    assert load_production_settings().vision_model_url is None


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_required_setting_is_named(monkeypatch, get_startup_error, name):
    monkeypatch.setenv(name, "")

    assert name in get_startup_error()


def test_short_secret_key_is_refused_without_being_printed(monkeypatch, get_startup_error):
    monkeypatch.setenv("SECRET_KEY", "k" * 31)

    message = get_startup_error()

    assert "SECRET_KEY" in message
    assert "kkkk" not in message


def test_vision_url_requires_model_name(monkeypatch, get_startup_error):
    monkeypatch.setenv("VISION_MODEL_URL", "http://vision.example/v1")

    assert "VISION_MODEL_NAME" in get_startup_error()


def test_exit_status_stops_uvicorn_supervisor(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(SystemExit) as error:
        load_production_settings()

    assert error.value.code == 3
