"""Values that Python accepts and PostgreSQL or JSON cannot hold, in every field of every request.

Generated requests seldom have such a value in one field and valid values in all others.
"""

import json
import re

import pytest

from tests.closet_client import (
    CREATED_AT,
    build_item_body,
    build_outfit_body,
    build_planned_outfit_body,
    build_wear_log_body,
    generate_id,
)
from wearcast.app import create_api

ID = generate_id()
EMAIL = "user@example.com"
PASSWORD = "long enough"
PLACEMENT = {"item_id": ID, "x": 0.5, "y": 0.5, "width": 0.5, "height": 0.5, "rotation": 0}
ITEM = build_item_body("a.jpg", purchased_on="2020-01-01")
OUTFIT = build_outfit_body([ID, generate_id()], layout=[PLACEMENT])

INVALID_VALUES = ["a\x00b", "a\ud800b", float("nan"), float("inf"), 10**400]
INVALID_DATES = ["0001-01-01", "9999-12-31", "2021-02-29"]
INVALID_TIMESTAMPS = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", 1e18]


def omit_created_at(body):
    return {name: value for name, value in body.items() if name != "created_at"}


VALID_BODIES = {
    "POST /auth/sign-up": {"email": EMAIL, "password": PASSWORD},
    "POST /auth/sign-in": {"email": EMAIL, "password": PASSWORD},
    "POST /auth/magic-links": {"email": EMAIL},
    "POST /auth/magic-links/verify": {"token": "a", "email": None, "code": None, "password": None},
    "PUT /profile/password": {"password": PASSWORD, "current_password": PASSWORD},
    "PATCH /profile": {
        "display_name": "Name",
        "avatar_path": None,
        "body_photo_path": None,
        "city_name": None,
        "lat": 0.5,
        "lon": 0.5,
        "time_zone": "UTC",
        "currency": "USD",
    },
    "POST /ai/tags": {"photo_path": "a.jpg"},
    "POST /ai/cutouts": {"photo_path": "a.jpg"},
    "POST /ai/fitting": {"item_ids": [ID]},
    "PUT /items/{item_id}": ITEM,
    "PATCH /items/{item_id}": omit_created_at(ITEM),
    "PUT /outfits/{outfit_id}": OUTFIT,
    "PATCH /outfits/{outfit_id}": omit_created_at(OUTFIT),
    "PUT /wear-logs/{wear_log_id}": build_wear_log_body([ID]),
    "PUT /planned-outfits/{planned_outfit_id}": build_planned_outfit_body([ID]),
    "POST /posts": {"id": ID, "image_path": "a.jpg", "caption": "", "style_tags": ["work"]},
    "POST /posts/{post_id}/reports": {"reason": "spam"},
}


def generate_invalid_variants(value):
    """Yield copies of `value` in which one leaf is invalid."""
    if isinstance(value, dict):
        for name, member in value.items():
            yield from ({**value, name: variant} for variant in generate_invalid_variants(member))
    elif isinstance(value, list):
        yield from ([variant, *value[1:]] for variant in generate_invalid_variants(value[0]))
    else:
        yield from INVALID_VALUES
        if value == CREATED_AT:
            yield from INVALID_TIMESTAMPS
        elif str(value).startswith("2020-"):
            yield from INVALID_DATES


@pytest.fixture
def send_json(client, user):
    async def send(operation, content):
        method, path = operation.split()
        url = re.sub(r"{\w+}", ID, path)
        headers = {**user.headers, "Content-Type": "application/json"}
        return await client.request(method, url, content=content, headers=headers)

    return send


def test_every_json_operation_has_body():
    operations = [
        f"{method.upper()} {path}"
        for path, operation_by_method in create_api().openapi()["paths"].items()
        for method, operation in operation_by_method.items()
        if "application/json" in operation.get("requestBody", {}).get("content", {})
    ]

    assert sorted(VALID_BODIES) == sorted(operations)


@pytest.mark.parametrize("operation", VALID_BODIES)
async def test_invalid_value_in_any_field_gets_422(send_json, operation):
    valid_body = VALID_BODIES[operation]
    assert (await send_json(operation, json.dumps(valid_body))).status_code != 422

    for body in generate_invalid_variants(valid_body):
        assert (await send_json(operation, json.dumps(body))).status_code == 422, ascii(body)


@pytest.mark.parametrize(
    "content",
    ["[" * 100_000, '{"a": ' + "9" * 5000 + "}", b'{"a": "\xff"}', '{"\\ud800": 1}', "NaN"],
    ids=["deep nesting", "long integer", "invalid UTF-8", "surrogate in key", "NaN"],
)
async def test_unparsable_json_is_refused(send_json, content):
    assert (await send_json("PATCH /profile", content)).status_code in (400, 422)


@pytest.mark.parametrize(
    "url",
    [
        "/cities?q=a%00b",
        "/weather?lat=nan&lon=0",
        "/weather?lat=0&lon=-inf",
        "/sync?cursor=%00",
        f"/sync?cursor={'0' * 32}.{'9' * 30}",
        "/posts?style_tag=a%00b",
        "/posts?cursor=%00",
        "/posts?cursor=%ED%A0%80",
        "/fittings?cursor=%00",
        "/media/a%00b?signature=a",
        "/media/a.jpg?signature=%00",
        "/media/posts/a%00b?signature=a",
    ],
)
async def test_invalid_value_in_url_gets_422(client, user, url):
    assert (await client.get(url, headers=user.headers)).status_code == 422
