from dataclasses import replace

import pytest

from tests.closet_client import generate_id
from tests.images import build_jpeg, open_image


async def test_accepted_request_is_pending(fittings):
    response = await fittings.request_fitting()

    assert (response.status_code, response.json()["status"]) == (202, "pending")


async def test_result_is_the_image_of_the_model(client, fittings):
    fitting = await fittings.run_fitting()

    assert open_image((await client.get(fitting["result_url"])).content).size == (30, 40)


async def test_outfit_sends_all_its_garments_in_order(fittings, closet, generator):
    outfit_id = await closet.create_outfit(await closet.create_items("shoes", "top", "bottom"))

    await fittings.run_fitting(outfit_id=outfit_id)

    ((_, garments),) = generator.calls
    assert [garment.category for garment in garments] == ["shoes", "top", "bottom"]


async def test_item_ids_save_no_outfit(fittings, closet):
    await fittings.run_fitting(item_ids=await closet.create_items("top", "bottom"))

    assert (await closet.get_changes())["outfits"] == []


@pytest.mark.parametrize(("use_cutout", "expected_size"), [(True, (11, 12)), (False, (40, 30))])
async def test_model_receives_the_displayed_image(
    fittings, closet, generator, upload_image, user, use_cutout, expected_size
):
    cutout_path = await upload_image(user, "item", build_jpeg((11, 12)))
    item_id = await closet.create_item(cutout_path=cutout_path, use_cutout=use_cutout)

    await fittings.run_fitting(item_id=item_id)

    ((_, (garment,)),) = generator.calls
    assert open_image(garment.image).size == expected_size


@pytest.mark.parametrize(
    "body",
    [
        {},
        {"item_id": generate_id(), "outfit_id": generate_id()},
        {"item_ids": []},
        {"item_ids": [generate_id()] * 2},
        {"item_ids": [generate_id() for _ in range(7)]},
    ],
    ids=["no source", "two sources", "no items", "duplicate item", "seven items"],
)
async def test_invalid_source_is_rejected(fittings, body):
    assert (await fittings.request("POST", "/ai/fitting", body)).status_code == 422


async def test_body_photo_is_required(fittings):
    await fittings.update_profile(body_photo_path=None)

    assert (await fittings.request_fitting()).json()["code"] == "body_photo_required"


@pytest.fixture
def remove_generator(app, context):
    adapters = replace(context.adapters, fitting_generator=None)
    app.state.context = replace(context, adapters=adapters)


async def test_server_without_model_refuses_request(fittings, remove_generator):
    assert (await fittings.request_fitting()).json()["code"] == "fitting_unavailable"


async def test_server_without_model_reports_it(fittings, remove_generator):
    assert (await fittings.read("/fittings"))["is_available"] is False


async def test_history_is_newest_first_across_pages(fittings, monkeypatch):
    monkeypatch.setattr("wearcast.fittings.quota.DAILY_LIMIT", 21)
    fitting_ids = [await fittings.start_fitting() for _ in range(21)]

    first_page = await fittings.read("/fittings")
    second_page = await fittings.read(f"/fittings?cursor={first_page['next_cursor']}")

    items = first_page["items"] + second_page["items"]
    assert [fitting["id"] for fitting in items] == fitting_ids[::-1]


async def test_fitting_outlives_its_item_and_outfit(fittings, closet):
    top_id, bottom_id = await closet.create_items("top", "bottom")
    outfit_id = await closet.create_outfit([top_id, bottom_id])
    fitting_id = (await fittings.run_fitting(outfit_id=outfit_id))["id"]

    await closet.delete_record("items", top_id)

    fitting = await fittings.get_fitting(fitting_id)
    assert (fitting["status"], fitting["outfit_id"], fitting["item_ids"]) == (
        "done",
        None,
        [bottom_id],
    )


async def test_item_of_another_user_gives_404(fittings, other_fittings):
    response = await fittings.request_fitting(item_ids=[fittings.item_id, other_fittings.item_id])

    assert response.status_code == 404


async def test_outfit_of_another_user_gives_404(closet, other_fittings):
    outfit_id = await closet.create_outfit(await closet.create_items("top", "bottom"))

    assert (await other_fittings.request_fitting(outfit_id=outfit_id)).status_code == 404


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_fitting_of_another_user_gives_404(fittings, other_fittings, method):
    fitting_id = await fittings.start_fitting()

    assert (await other_fittings.request(method, f"/fittings/{fitting_id}")).status_code == 404


async def test_history_omits_other_users(fittings, other_fittings):
    await fittings.start_fitting()

    assert (await other_fittings.read("/fittings"))["items"] == []


async def test_body_photo_of_another_user_gives_404(fittings, other_fittings):
    body = {"body_photo_path": fittings.body_photo_path}

    assert (await other_fittings.request("PATCH", "/profile", body)).status_code == 404


async def test_signature_of_another_user_does_not_load_result(
    client, context, fittings, other_fittings
):
    result_path = (await fittings.run_fitting())["result_path"]
    signature = context.media_signer.sign_item_images(other_fittings.user.id)

    assert (await client.get(f"/media/{result_path}?signature={signature}")).status_code == 404
