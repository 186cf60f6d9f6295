"""The tagger for a vision model behind the chat-completions protocol."""

import asyncio
import base64
from typing import Any

import httpx

from wearcast.concurrency import run_cpu_bound
from wearcast.errors import ApiError, ErrorCode
from wearcast.items.enums import Category, Color, Season
from wearcast.items.schemas import MAX_COLOR_COUNT, MAX_STYLE_TAG_COUNT
from wearcast.media.images import decode_image, encode_jpeg
from wearcast.model_client import OVERLOAD_STATUS_CODES, create_model_client
from wearcast.settings import VisionSettings
from wearcast.vision.interfaces import Tagger
from wearcast.vision.reply_parsing import parse_reply
from wearcast.vision.schemas import TagSuggestion

# Below the 20 seconds that the app waits, so that the app receives a clear error.
TIMEOUT_SECONDS = 18
PHOTO_EDGE_PIXELS = 768
MAX_TOKEN_COUNT = 1024

# The prompt repeats the schema, because some servers never show the schema to the model.
PROMPT = f"""Describe the main clothing item, shoes, bag or accessory in the photo.
Reply with one JSON object that has these fields:
- item_detected: false if the photo shows no such item, otherwise true
- category: one of {", ".join(Category)}
- colors: 1 to {MAX_COLOR_COUNT} of {", ".join(Color)}, the dominant colour first
- style_tags: up to {MAX_STYLE_TAG_COUNT} of casual, work, smart, sport, party, outdoor, minimal, \
vintage
- warmth: an integer from 1 (for hot weather) to 5 (for freezing weather)
- name: two to four words, such as "Navy wool coat"
- seasons: those of {", ".join(Season)} in which the item is worn
- waterproof: true only if the item is clearly made for rain"""

REPLY_PROPERTIES = {
    "item_detected": {"type": "boolean"},
    "category": {"type": "string", "enum": list(Category)},
    "colors": {
        "type": "array",
        "items": {"type": "string", "enum": list(Color)},
        "maxItems": MAX_COLOR_COUNT,
    },
    "style_tags": {"type": "array", "items": {"type": "string"}, "maxItems": MAX_STYLE_TAG_COUNT},
    "warmth": {"type": "integer", "minimum": 1, "maximum": 5},
    "name": {"type": "string"},
    "seasons": {
        "type": "array",
        "items": {"type": "string", "enum": list(Season)},
        "maxItems": len(Season),
    },
    "waterproof": {"type": "boolean"},
}
REPLY_SCHEMA = {
    "type": "object",
    "properties": REPLY_PROPERTIES,
    "required": list(REPLY_PROPERTIES),
    "additionalProperties": False,
}


def encode_data_url(photo: bytes) -> str:
    jpeg = encode_jpeg(decode_image(photo, PHOTO_EDGE_PIXELS))
    return f"data:image/jpeg;base64,{base64.b64encode(jpeg).decode()}"


class ChatCompletionsTagger:
    def __init__(self, settings: VisionSettings, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        if settings.vision_model_url is None:
            raise ValueError("VISION_MODEL_URL is not set")
        self.client = create_model_client(settings.vision_model_url, settings.vision_model_api_key)
        self.settings = settings
        self.timeout_seconds = timeout_seconds

    def build_request(self, data_url: str) -> dict[str, Any]:
        content = [
            {"type": "text", "text": PROMPT},
            {"type": "image_url", "image_url": {"url": data_url}},
        ]
        reasoning_effort = self.settings.vision_model_reasoning_effort
        return {
            "model": self.settings.vision_model_name,
            "messages": [{"role": "user", "content": content}],
            "max_tokens": MAX_TOKEN_COUNT,
            "temperature": 0,
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": "item_tags", "schema": REPLY_SCHEMA},
            },
            **({"reasoning_effort": reasoning_effort} if reasoning_effort else {}),
        }

    async def suggest_tags(self, photo: bytes) -> TagSuggestion | None:
        request = self.build_request(await run_cpu_bound(encode_data_url, photo))
        try:
            async with asyncio.timeout(self.timeout_seconds):
                response = await self.client.post("chat/completions", json=request)
        except (httpx.HTTPError, TimeoutError) as error:
            message = "The server at VISION_MODEL_URL did not respond"
            raise ApiError(ErrorCode.VISION_UNAVAILABLE, message) from error
        if not response.is_success:
            is_overloaded = response.status_code in OVERLOAD_STATUS_CODES
            code = ErrorCode.VISION_UNAVAILABLE if is_overloaded else ErrorCode.VISION_FAILED
            message = f"The server at VISION_MODEL_URL returned status {response.status_code}"
            raise ApiError(code, message)
        try:
            return parse_reply(response.json()["choices"][0]["message"]["content"])
        except (LookupError, TypeError, ValueError) as error:
            message = "The reply from VISION_MODEL_URL contains no tags"
            raise ApiError(ErrorCode.VISION_FAILED, message) from error


def select_tagger(settings: VisionSettings, builtin_tagger: Tagger) -> Tagger:
    return ChatCompletionsTagger(settings) if settings.vision_model_url else builtin_tagger
