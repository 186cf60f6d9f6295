import pytest


async def update_profile(client, user, **fields):
    return await client.patch("/profile", json=fields, headers=user.headers)


async def test_update_is_stored(client, user):
    fields = {
        "display_name": "Ana",
        "temp_unit": "F",
        "location_mode": "city",
        "city_name": "Sydney",
        "lat": -33.9,
        "lon": 151,
        "time_zone": "Australia/Sydney",
        "currency": "AUD",
        "is_onboarded": True,
    }
    await update_profile(client, user, **fields)

    profile = (await client.get("/profile", headers=user.headers)).json()

    assert {name: profile[name] for name in fields} == fields


async def test_update_keeps_omitted_fields(client, create_user):
    user = await create_user(display_name="Ana", lat=1, lon=2)

    profile = (await update_profile(client, user, temp_unit="F")).json()

    assert (profile["display_name"], profile["lat"]) == ("Ana", 1)


async def test_null_clears_city(client, create_user):
    user = await create_user(city_name="Sydney", lat=1, lon=2)

    profile = (await update_profile(client, user, city_name=None, lat=None, lon=None)).json()

    assert (profile["city_name"], profile["lat"], profile["lon"]) == (None, None, None)


async def test_display_name_is_trimmed_and_composed(client, user):
    response = await update_profile(client, user, display_name=" Zoe\u0308 ")

    assert response.json()["display_name"] == "Zo\u00eb"


@pytest.mark.parametrize(
    "fields",
    [
        {"display_name": " a "},
        {"display_name": "a" * 31},
        {"display_name": "a\x00b"},
        {"display_name": None},
        {"temp_unit": None},
        {"lat": 1},
        {"lat": 1, "lon": None},
        {"lat": 91, "lon": 0},
        {"time_zone": "Mars/Olympus"},
        {"currency": "eur"},
        {"is_moderator": True},
        {"email": "other@example.com"},
    ],
)
async def test_invalid_update_is_rejected(client, user, fields):
    assert (await update_profile(client, user, **fields)).status_code == 422


async def test_avatar_url_serves_image(client, user, upload_image):
    path = await upload_image(user, "avatar")

    profile = (await update_profile(client, user, avatar_path=path)).json()

    assert (await client.get(profile["avatar_url"])).status_code == 200


async def test_image_of_another_purpose_cannot_be_avatar(client, user, upload_image):
    response = await update_profile(client, user, avatar_path=await upload_image(user, "body"))

    assert response.json()["code"] == "media_not_found"


async def test_replaced_body_photo_is_removed(client, user, upload_image, list_media_files):
    await update_profile(client, user, body_photo_path=await upload_image(user, "body"))
    new_path = await upload_image(user, "body")

    await update_profile(client, user, body_photo_path=new_path)

    assert list_media_files() == [new_path, new_path.replace(".jpg", ".thumbnail.webp")]


async def test_repeated_update_keeps_body_photo(client, user, upload_image):
    path = await upload_image(user, "body")
    await update_profile(client, user, body_photo_path=path)

    profile = (await update_profile(client, user, body_photo_path=path)).json()

    assert (await client.get(profile["body_photo_url"])).status_code == 200
