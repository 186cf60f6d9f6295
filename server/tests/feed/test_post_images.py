import pytest


@pytest.fixture
async def image_url(viewer, post_id):
    return (await viewer.get_post(post_id))["image_url"]


@pytest.fixture
async def hidden_post_id(moderator, post_id, image_url):
    await moderator.write("POST", f"/moderation/posts/{post_id}/hide")
    return post_id


async def test_image_url_stops_working_when_post_is_hidden(client, image_url, hidden_post_id):
    assert (await client.get(image_url)).status_code == 404


async def test_media_route_refuses_signature_of_visible_post(client, image_url):
    response = await client.get(image_url.replace("/media/posts/", "/media/"))

    assert response.status_code == 404


async def test_signature_covers_only_its_own_post(client, viewer, image_url):
    other_url = (await viewer.get_post(await viewer.create_post()))["image_url"]

    response = await client.get(f"{other_url.partition('?')[0]}?{image_url.partition('?')[2]}")

    assert response.status_code == 404


async def test_author_sees_image_of_hidden_post(client, author, hidden_post_id):
    post = await author.get_post(hidden_post_id)

    assert (await client.get(post["image_url"])).status_code == 200


async def test_image_url_works_again_when_post_is_restored(
    client, moderator, image_url, hidden_post_id
):
    await moderator.write("POST", f"/moderation/posts/{hidden_post_id}/restore")

    assert (await client.get(image_url)).status_code == 200
