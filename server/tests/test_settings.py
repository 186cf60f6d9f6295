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


def test_model_server_is_optional():
    assert load_production_settings().vision_model_url is None


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_required_setting_is_named(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=name):
        load_production_settings()


def test_short_secret_key_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "k" * 31)

    with pytest.raises(SystemExit, match="SECRET_KEY") as error:
        load_production_settings()

    assert "kkkk" not in str(error.value)


def test_vision_url_requires_model_name(monkeypatch):
    monkeypatch.setenv("VISION_MODEL_URL", "http://vision.example/v1")

    with pytest.raises(SystemExit, match="VISION_MODEL_NAME"):
        load_production_settings()
