import pytest

from tests.closet_client import (
    build_item_body,
    build_outfit_body,
    build_planned_outfit_body,
    build_wear_log_body,
    generate_id,
)


@pytest.mark.parametrize(
    ("collection", "build_body"),
    [
        ("outfits", build_outfit_body),
        ("wear-logs", build_wear_log_body),
        ("planned-outfits", build_planned_outfit_body),
    ],
)
async def test_reference_to_foreign_item_gives_404(other_closet, item_ids, collection, build_body):
    path = f"/{collection}/{generate_id()}"

    response = await other_closet.request("PUT", path, build_body(item_ids))

    assert response.status_code == 404


async def test_reference_to_foreign_outfit_gives_404(closet, other_closet, item_ids):
    outfit_id = await closet.create_outfit(item_ids)
    body = build_wear_log_body([await other_closet.create_item()], outfit_id=outfit_id)

    response = await other_closet.request("PUT", f"/wear-logs/{generate_id()}", body)

    assert response.status_code == 404


async def test_update_to_foreign_photo_gives_404(closet, other_closet):
    item_id = await closet.create_item()
    body = {"photo_path": other_closet.photo_path, "updated_at": "2020-01-02T00:00:00Z"}

    response = await closet.request("PATCH", f"/items/{item_id}", body)

    assert response.status_code == 404


async def test_create_with_foreign_id_gives_404(closet, other_closet):
    item_id = await closet.create_item()
    body = build_item_body(other_closet.photo_path)

    response = await other_closet.request("PUT", f"/items/{item_id}", body)

    assert response.status_code == 404


async def test_missing_foreign_and_foreign_deleted_ids_get_same_response(closet, other_closet):
    item_id = generate_id()
    path = f"/items/{item_id}"

    missing = await other_closet.request("DELETE", path)
    await closet.write("PUT", path, build_item_body(closet.photo_path))
    foreign = await other_closet.request("DELETE", path)
    await closet.write("DELETE", path)
    foreign_deleted = await other_closet.request("DELETE", path)

    assert missing.status_code == 404
    assert missing.json() == foreign.json() == foreign_deleted.json()
