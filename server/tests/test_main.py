"""The production entry, run by uvicorn in its own process with the built-in model."""

import json
import os
import subprocess
import sys
from dataclasses import dataclass

import httpx
import pytest

from tests.images import encode_test_image, open_image
from tests.sockets import find_unused_port
from tests.vision.builtin.drawings import draw_garment
from wearcast.settings import ProductionSettings


@pytest.fixture
def server(settings):
    port = find_unused_port()
    inherited_variables = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in ProductionSettings.model_fields
    }
    variables = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": str(settings.public_url),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_URL": f"smtp://127.0.0.1:{find_unused_port()}",
        "MAIL_FROM": "hello@wearcast.example",
        "WEATHER_API_URL": f"http://127.0.0.1:{find_unused_port()}/v1",
    }
    command = [sys.executable, "-m", "uvicorn", "wearcast.main:app", "--port", str(port)]
    with subprocess.Popen(
        command,
        env=inherited_variables | variables,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            assert any("Uvicorn running" in line for line in process.stdout)
            with httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=60) as client:
                yield RunningServer(process, client)
        finally:
            process.terminate()


@dataclass(frozen=True)
class RunningServer:
    process: subprocess.Popen
    client: httpx.Client

    def post_blue_shirt(self, route, user):
        files = {"file": encode_test_image(draw_garment())}
        path = self.client.post("/media", files=files, headers=user.headers).json()["path"]
        return self.client.post(route, json={"photo_path": path}, headers=user.headers).json()

    def stop_and_read_log(self):
        self.process.terminate()
        return [json.loads(line) for line in self.process.stdout]


def test_photo_of_blue_shirt_is_tagged_as_blue_top(server, user):
    tags = server.post_blue_shirt("/ai/tags", user)

    assert (tags["category"], tags["colors"]) == ("top", ["blue"])


def test_cutout_has_transparent_background(server, user):
    cutout = server.post_blue_shirt("/ai/cutouts", user)

    assert open_image(server.client.get(cutout["url"]).content).getpixel((0, 0))[3] == 0


def test_log_of_failed_requests_has_no_personal_data(server, user):
    server.client.post("/auth/magic-links", json={"email": user.email})
    server.client.get("/weather?lat=51.5678&lon=0", headers=user.headers)
    server.client.get("/media/a.jpg?signature=secret")

    log = server.stop_and_read_log()

    assert [entry["status"] for entry in log if "status" in entry] == [503, 503, 403]
    private_values = (user.email, user.token, "51.5678", "latitude", "secret", "127.0.0.1")
    assert [value for value in private_values if value in str(log)] == []
