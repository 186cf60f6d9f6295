"""Every private route, requested without a token and by a user who does not own the data."""

import re
from dataclasses import dataclass, field

import pytest

from tests.accounts.populated_account import download_export, read_archive
from tests.closet_client import (
    CREATED_AT,
    build_item_body,
    build_outfit_body,
    build_planned_outfit_body,
    build_wear_log_body,
    generate_id,
)
from tests.images import build_jpeg
from wearcast.app import create_api

PUBLIC_OPERATIONS = {
    "get_health",
    "get_media",
    "get_post_image",
    "request_magic_link",
    "sign_in",
    "sign_up",
    "verify_magic_link",
}
OPERATIONS = {
    operation["operationId"]: (method.upper(), path)
    for path, operation_by_method in create_api().openapi()["paths"].items()
    for method, operation in operation_by_method.items()
}
PRIVATE_OPERATIONS = sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS)


@dataclass(frozen=True)
class Case:
    """A request by another user. Its path parameters are the owner's IDs unless `ids` is set."""

    expected_status: int
    # Takes the owner's PopulatedAccount and returns the JSON body.
    build_body: object = lambda owner: None
    ids: dict = field(default_factory=dict)
    options: dict = field(default_factory=dict)


def build_photo_reference(owner):
    return {"photo_path": owner.photo_path}


def build_rename(owner):
    return {"name": "Renamed", "updated_at": CREATED_AT.replace("2020", "2021")}


# The owner's post in these cases is a hidden one: others may not read, like or save it, but may
# still withdraw a reaction, report it and block its author.
CASES = {
    "sign_out": Case(204),
    "get_profile": Case(200),
    "update_profile": Case(404, lambda owner: {"body_photo_path": owner.body_photo_path}),
    "delete_account": Case(204),
    "change_password": Case(403, lambda owner: {"password": "new password"}),
    "export_profile": Case(200),
    "upload_media": Case(200, options={"files": {"file": build_jpeg()}}),
    "get_weather": Case(200, options={"params": {"lat": 0, "lon": 0}}),
    "search_cities": Case(200, options={"params": {"q": "private"}}),
    "suggest_tags": Case(404, build_photo_reference),
    "create_cutout": Case(404, build_photo_reference),
    "get_changes": Case(200),
    "create_item": Case(
        404, lambda owner: build_item_body(owner.photo_path), {"item_id": generate_id()}
    ),
    "update_item": Case(404, build_rename),
    "delete_item": Case(404),
    "create_outfit": Case(
        404, lambda owner: build_outfit_body(owner.item_ids), {"outfit_id": generate_id()}
    ),
    "update_outfit": Case(404, build_rename),
    "delete_outfit": Case(404),
    "create_wear_log": Case(
        404, lambda owner: build_wear_log_body(owner.item_ids), {"wear_log_id": generate_id()}
    ),
    "delete_wear_log": Case(404),
    "create_planned_outfit": Case(
        404,
        lambda owner: build_planned_outfit_body(owner.item_ids),
        {"planned_outfit_id": generate_id()},
    ),
    "delete_planned_outfit": Case(404),
    "create_fitting": Case(404, lambda owner: {"outfit_id": owner.outfit_id}),
    "list_fittings": Case(200),
    "get_fitting": Case(404),
    "delete_fitting": Case(404),
    "list_posts": Case(200),
    "list_own_posts": Case(200),
    "list_saved_posts": Case(200),
    "create_post": Case(
        404, lambda owner: {"image_path": owner.post_upload_path, "caption": "", "style_tags": []}
    ),
    "get_post": Case(404),
    "delete_post": Case(404),
    "like_post": Case(404),
    "unlike_post": Case(204),
    "save_post": Case(404),
    "unsave_post": Case(204),
    "report_post": Case(204, lambda owner: {"reason": "spam"}),
    "block_author": Case(204),
    "get_block_summary": Case(200),
    "clear_blocks": Case(204),
    "list_reported_posts": Case(403),
    "hide_post": Case(403),
    "restore_post": Case(403),
}


def list_private_values(owner):
    public_fields = ("user", "item_ids", "visible_post_id", "foreign_post_id")
    values = [value for name, value in vars(owner).items() if name not in public_fields]
    return [*values, str(owner.user.id), owner.user.id.hex, owner.user.email, "Private"]


def read_body(response):
    is_archive = response.headers.get("Content-Type") == "application/zip"
    return str(read_archive(response.content)) if is_archive else response.text


@pytest.fixture
async def other_user(client, user, upload_image):
    """Has a body photo, so that a fitting request reaches the ownership check."""
    body = {"body_photo_path": await upload_image(user, "body")}
    await client.patch("/profile", json=body, headers=user.headers)
    return user


def test_every_private_route_has_case():
    assert sorted(CASES) == PRIVATE_OPERATIONS


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS)
async def test_request_without_token_gets_401(client, operation):
    method, path = OPERATIONS[operation]

    response = await client.request(method, re.sub(r"{\w+}", generate_id(), path))

    assert response.status_code == 401


@pytest.mark.parametrize("operation", CASES)
async def test_other_user_can_neither_read_nor_change_data(client, owner, other_user, operation):
    (method, path), case = OPERATIONS[operation], CASES[operation]
    url = path.format_map({**vars(owner), "post_id": owner.hidden_post_id, **case.ids})
    export_before_request = await download_export(client, owner.user)

    response = await client.request(
        method, url, json=case.build_body(owner), headers=other_user.headers, **case.options
    )

    assert response.status_code == case.expected_status
    # An error message may repeat an ID that the request contained.
    sent_text = f"{url} {case.build_body(owner)}"
    unsent_values = [value for value in list_private_values(owner) if value not in sent_text]
    assert [value for value in unsent_values if value in read_body(response)] == []
    assert await download_export(client, owner.user) == export_before_request
