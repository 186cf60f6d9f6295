import pytest

from tests.closet_client import build_item_body, generate_id
from wearcast.items import service


async def test_created_item_is_returned_with_every_field(closet):
    fields = {"brand": "Acme", "price": 49.9, "purchased_on": "2019-03-01"}

    item_id = await closet.create_item(**fields)

    assert await closet.get_item(item_id) == {
        **build_item_body(closet.photo_path, **fields),
        "id": item_id,
        "wear_count": 0,
        "last_worn_on": None,
    }


async def test_style_tags_are_trimmed_lowercased_and_deduplicated(closet):
    item_id = await closet.create_item(style_tags=[" Work ", "work", "SMART"])

    assert (await closet.get_item(item_id))["style_tags"] == ["work", "smart"]


@pytest.mark.parametrize("style_tag", ["#smart casual", "smart  casual", "smart\u00a0casual"])
async def test_hash_and_spacing_do_not_make_another_style_tag(closet, style_tag):
    item_id = await closet.create_item(style_tags=[style_tag])

    assert (await closet.get_item(item_id))["style_tags"] == ["smart casual"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "x" * 41),
        ("name", "a\x00b"),
        ("category", "hat"),
        ("colors", []),
        ("colors", ["red", "blue", "green", "pink"]),
        ("style_tags", ["a", "b", "c", "d", "e", "f"]),
        ("warmth", 6),
        ("price", -1),
        ("price", 1e10),
        ("price", "NaN"),
        ("purchased_on", "0001-01-01"),
        ("created_at", "9999-12-31T23:59:59-12:00"),
        ("updated_at", "2020-01-01T00:00:00"),
        ("colour", "blue"),
    ],
)
async def test_invalid_field_is_named_in_422(closet, field, value):
    body = build_item_body(closet.photo_path, **{field: value})

    response = await closet.request("PUT", f"/items/{generate_id()}", body)

    assert response.status_code == 422
    assert [detail["field"] for detail in response.json()["details"]] == [field]


async def test_update_refuses_null_for_required_field(closet):
    item_id = await closet.create_item()
    body = {"name": None, "updated_at": "2020-01-02T00:00:00Z"}

    response = await closet.request("PATCH", f"/items/{item_id}", body)

    assert response.status_code == 422


async def test_update_clears_optional_field_with_null(closet):
    item_id = await closet.create_item(brand="Acme")

    await closet.update_item(item_id, brand=None)

    assert (await closet.get_item(item_id))["brand"] is None


async def test_replayed_create_keeps_later_edit(closet):
    item_id = await closet.create_item()
    await closet.update_item(item_id, name="Edited")

    await closet.write("PUT", f"/items/{item_id}", build_item_body(closet.photo_path))

    assert (await closet.get_item(item_id))["name"] == "Edited"


async def test_item_over_limit_is_refused(closet, monkeypatch):
    monkeypatch.setattr(service, "MAX_ITEM_COUNT", 1)
    await closet.create_item()

    body = build_item_body(closet.photo_path)
    response = await closet.request("PUT", f"/items/{generate_id()}", body)

    assert (response.status_code, response.json()["code"]) == (422, "item_limit_reached")


async def test_replayed_create_succeeds_at_limit(closet, monkeypatch):
    monkeypatch.setattr(service, "MAX_ITEM_COUNT", 1)
    item_id = await closet.create_item()

    response = await closet.request("PUT", f"/items/{item_id}", build_item_body(closet.photo_path))

    assert response.status_code == 204


async def test_body_photo_cannot_be_item_photo(closet, upload_image):
    body = build_item_body(await upload_image(closet.user, "body"))

    response = await closet.request("PUT", f"/items/{generate_id()}", body)

    assert (response.status_code, response.json()["code"]) == (404, "media_not_found")


async def test_use_cutout_is_false_without_cutout(closet):
    item_id = await closet.create_item(use_cutout=True)

    assert (await closet.get_item(item_id))["use_cutout"] is False


async def test_replacing_photo_clears_old_cutout(closet, upload_image):
    item_id = await closet.create_item(cutout_path=await upload_image(closet.user), use_cutout=True)

    await closet.update_item(item_id, photo_path=await upload_image(closet.user))

    item = await closet.get_item(item_id)
    assert (item["cutout_path"], item["use_cutout"]) == (None, False)


async def test_earlier_cutout_is_not_merged_with_later_photo(closet, upload_image):
    item_id = await closet.create_item()
    new_photo_path = await upload_image(closet.user)
    await closet.update_item(item_id, "2020-01-03T00:00:00Z", photo_path=new_photo_path)

    await closet.update_item(
        item_id,
        "2020-01-02T00:00:00Z",
        photo_path=closet.photo_path,
        cutout_path=await upload_image(closet.user),
        use_cutout=True,
    )

    item = await closet.get_item(item_id)
    assert (item["photo_path"], item["cutout_path"]) == (new_photo_path, None)


async def test_cutout_without_its_photo_is_refused(closet, upload_image):
    item_id = await closet.create_item()
    body = {"cutout_path": await upload_image(closet.user), "updated_at": "2020-01-02T00:00:00Z"}

    response = await closet.request("PATCH", f"/items/{item_id}", body)

    assert response.status_code == 422
