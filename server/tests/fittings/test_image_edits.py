"""The production adapter, against a local HTTP server that speaks the image-edits protocol."""

import asyncio
import base64
from dataclasses import replace
from datetime import timedelta

import pytest
from starlette.applications import Starlette
from starlette.responses import JSONResponse, Response, StreamingResponse
from starlette.routing import Route

from tests.fittings.live_server import serve_app
from tests.images import build_jpeg, open_image
from tests.sockets import find_unused_port
from wearcast.fittings.generator import FittingError, Garment
from wearcast.fittings.image_edits import create_fitting_generator
from wearcast.items.enums import Category
from wearcast.settings import FittingSettings

RESULT = build_jpeg((30, 40), "red")
BODY_PHOTO = build_jpeg((120, 160))
GARMENTS = [Garment(category, build_jpeg()) for category in (Category.TOP, Category.BOTTOM)]


def build_reply(content):
    return JSONResponse({"data": [{"b64_json": base64.b64encode(content).decode()}]})


def create_generator(address, **settings):
    url = f"http://{address}/v1"
    return create_fitting_generator(FittingSettings(fitting_model_url=url, **settings))


class ImageServer:
    def __init__(self):
        self.response = build_reply(RESULT)

    async def edit_images(self, request):
        async with request.form() as form:
            self.fields = {name: value for name, value in form.items() if name != "image[]"}
            self.images = [open_image(await file.read()) for file in form.getlist("image[]")]
        self.headers = request.headers
        return self.response

    async def generate_fitting(self, **settings):
        generator = create_generator(self.address, **settings)
        return await generator.generate_fitting(BODY_PHOTO, GARMENTS)


@pytest.fixture
async def server():
    server = ImageServer()
    app = Starlette(routes=[Route("/v1/images/edits", server.edit_images, methods=["POST"])])
    async with serve_app(app) as server.address:
        yield server


@pytest.fixture
def connect_api(app, context, server):
    adapters = replace(context.adapters, fitting_generator=create_generator(server.address))
    app.state.context = replace(context, adapters=adapters)


def test_there_is_no_generator_without_url():
    assert create_fitting_generator(FittingSettings(fitting_model_url=None)) is None


async def test_reply_is_decoded(server):
    assert await server.generate_fitting() == RESULT


async def test_request_has_body_photo_and_one_composite(server):
    await server.generate_fitting()

    assert [image.size for image in server.images] == [(768, 1024), (1024, 1024)]


async def test_request_has_only_portable_fields(server):
    await server.generate_fitting()

    del server.fields["prompt"]
    assert server.fields == {"size": "768x1024", "response_format": "b64_json"}


async def test_model_name_is_sent(server):
    await server.generate_fitting(fitting_model_name="editor")

    assert server.fields["model"] == "editor"


async def test_api_key_is_sent_as_bearer_token(server):
    await server.generate_fitting(fitting_model_api_key="key")

    assert server.headers["Authorization"] == "Bearer key"


async def test_prompt_has_no_user_text(server, connect_api, fittings, closet):
    item_id = await closet.create_item(name="USERTEXT", brand="USERTEXT", style_tags=["usertext"])

    await fittings.run_fitting(item_id=item_id)

    assert "usertext" not in server.fields["prompt"].lower()


@pytest.mark.parametrize(
    ("response", "expected_failure"),
    [
        (JSONResponse({"error": "too many images"}, 400), "generation_failed"),
        (Response("Internal error", 500), "generation_failed"),
        (Response(status_code=429), "model_unavailable"),
        (Response(status_code=503), "model_unavailable"),
        (Response("<html>"), "generation_failed"),
        (JSONResponse({"data": []}), "generation_failed"),
        (JSONResponse({"data": [{"url": "/generated/1.png"}]}), "generation_failed"),
        (JSONResponse({"data": [{"b64_json": None}]}), "generation_failed"),
        (JSONResponse({"data": [{"b64_json": "a"}]}), "generation_failed"),
        (build_reply(bytes(9 * 1024 * 1024)), "generation_failed"),
    ],
    ids=["400", "500", "429", "503", "HTML", "no data", "URL", "null", "bad base64", "9 MB"],
)
async def test_unusable_response_is_a_failure(server, response, expected_failure):
    server.response = response

    with pytest.raises(FittingError) as error:
        await server.generate_fitting()

    assert error.value.failure == expected_failure


async def test_refused_connection_is_an_outage():
    generator = create_generator(f"127.0.0.1:{find_unused_port()}")

    with pytest.raises(FittingError) as error:
        await generator.generate_fitting(BODY_PHOTO, GARMENTS)

    assert error.value.failure == "model_unavailable"


async def test_reply_that_never_ends_times_out(server, connect_api, fittings, monkeypatch):
    async def stream_whitespace():
        while True:
            yield b" "
            await asyncio.sleep(0.05)

    server.response = StreamingResponse(stream_whitespace())
    monkeypatch.setattr("wearcast.fittings.worker.FITTING_TIMEOUT", timedelta(milliseconds=500))

    assert (await fittings.run_fitting())["error"] == "timeout"
