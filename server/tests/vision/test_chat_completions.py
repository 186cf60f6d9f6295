import base64
import json

import httpx
import pytest

from tests.images import build_jpeg, open_image
from tests.sockets import open_unresponsive_port
from wearcast.errors import ApiError
from wearcast.settings import VisionSettings
from wearcast.vision.chat_completions import ChatCompletionsTagger
from wearcast.vision.reply_parsing import parse_reply

TAGS = {
    "category": "outerwear",
    "colors": ["navy"],
    "style_tags": ["smart"],
    "warmth": 5,
    "name": "Navy coat",
    "seasons": ["winter"],
    "waterproof": True,
}
REPLY = json.dumps({"item_detected": True, **TAGS})


def create_tagger(url="http://vision.test/v1", timeout_seconds=5, **settings):
    settings = VisionSettings(vision_model_url=url, vision_model_name="tagger", **settings)
    return ChatCompletionsTagger(settings, timeout_seconds)


def build_completion(content, finish_reason="stop"):
    choice = {"message": {"role": "assistant", "content": content}, "finish_reason": finish_reason}
    return httpx.Response(200, json={"choices": [choice]})


def parse_fields(**fields):
    return parse_reply(json.dumps(TAGS | fields))


@pytest.fixture
def route(respx_mock):
    return respx_mock.post("http://vision.test/v1/chat/completions").mock(build_completion(REPLY))


async def test_reply_becomes_suggestion(route):
    assert (await create_tagger().suggest_tags(build_jpeg())).model_dump() == TAGS


async def test_photo_is_sent_as_reduced_jpeg_data_url(route):
    await create_tagger().suggest_tags(build_jpeg((1200, 1600)))

    content = json.loads(route.calls.last.request.content)["messages"][0]["content"]
    header, data = content[1]["image_url"]["url"].split(",")
    assert header == "data:image/jpeg;base64"
    assert open_image(base64.b64decode(data)).size == (576, 768)


async def test_request_has_only_portable_fields(route):
    await create_tagger().suggest_tags(build_jpeg())

    body = json.loads(route.calls.last.request.content)
    assert list(body) == ["model", "messages", "max_tokens", "temperature", "response_format"]


async def test_api_key_is_sent_as_bearer_token(route):
    await create_tagger(vision_model_api_key="key").suggest_tags(build_jpeg())

    assert route.calls.last.request.headers["Authorization"] == "Bearer key"


async def test_configured_reasoning_effort_is_sent(route):
    await create_tagger(vision_model_reasoning_effort="none").suggest_tags(build_jpeg())

    assert json.loads(route.calls.last.request.content)["reasoning_effort"] == "none"


FAILURES = {
    "empty content": (build_completion("", "length"), "vision_failed"),
    "null content": (build_completion(None, "length"), "vision_failed"),
    "truncated JSON": (build_completion(REPLY[:40], "length"), "vision_failed"),
    "unfinished think block": (build_completion(f"<think>{REPLY}", "length"), "vision_failed"),
    "refusal": (build_completion("I cannot help with that."), "vision_failed"),
    "empty object": (build_completion("{}"), "vision_failed"),
    "no choices": (httpx.Response(200, json={"choices": []}), "vision_failed"),
    "wrong key": (httpx.Response(401), "vision_failed"),
    "loading": (httpx.Response(503), "vision_unavailable"),
    "refused connection": (httpx.ConnectError("refused"), "vision_unavailable"),
}


@pytest.mark.parametrize(("failure", "expected_code"), FAILURES.values(), ids=FAILURES)
async def test_failure_is_reported(route, failure, expected_code):
    route.side_effect = [failure]

    with pytest.raises(ApiError) as error:
        await create_tagger().suggest_tags(build_jpeg())

    assert error.value.code == expected_code


async def test_unresponsive_server_times_out():
    with open_unresponsive_port() as port, pytest.raises(ApiError, match="did not respond"):
        await create_tagger(f"http://127.0.0.1:{port}/v1", 0.1).suggest_tags(build_jpeg())


@pytest.mark.parametrize(
    "content",
    [
        f"```json\n{REPLY}\n```",
        f'<think>{{"category": "top"}}</think>{REPLY}',
        f"Tags: {REPLY} {{}}",
    ],
)
def test_text_around_json_is_ignored(content):
    assert parse_reply(content).model_dump() == TAGS


def test_reply_without_item_gives_none():
    assert parse_fields(item_detected=False) is None


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("colors", ["Charcoal", "gray", " Light  Blue "], ["grey", "blue"]),
        ("colors", ["navy blue", "sparkly", 7], ["navy"]),
        ("colors", ["red", "pink", "black", "white"], ["red", "pink", "black"]),
        ("colors", "Red", ["red"]),
        ("category", "umbrella", "accessory"),
        ("category", " Dresses", "dress"),
        ("warmth", 9, 5),
        ("warmth", "2", 2),
        ("warmth", float("nan"), None),
        ("seasons", ["Fall", "monsoon"], ["autumn"]),
        ("style_tags", ["Work", "work", "", "x" * 31], ["work"]),
        ("style_tags", list("abcdef"), list("abcde")),
        ("name", "a" * 41, "a" * 40),
        ("name", "Coat \x00 \ud800", "Coat"),
        ("waterproof", "no", False),
    ],
)
def test_schema_violation_is_repaired(field, value, expected):
    assert getattr(parse_fields(**{field: value}), field) == expected
