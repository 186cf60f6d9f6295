import asyncio

from tests.closet_client import generate_id


async def test_retried_request_gives_one_post(author):
    post_id = await author.create_post(id=generate_id())

    await author.create_post(id=post_id)

    assert await author.list_post_ids() == [post_id]


async def test_concurrent_retries_give_one_post(author, upload_image):
    fields = {"id": generate_id(), "image_path": await upload_image(author.user, "post")}

    post_ids = await asyncio.gather(*(author.create_post(**fields) for _ in range(4)))

    assert post_ids == [fields["id"]] * 4
    assert await author.list_post_ids() == [fields["id"]]


async def test_retries_do_not_count_against_daily_limit(author, upload_image):
    fields = {"id": generate_id(), "image_path": await upload_image(author.user, "post")}
    await asyncio.gather(*(author.create_post(**fields) for _ in range(30)))

    response = await author.request_post()

    assert response.status_code == 201


async def test_id_of_foreign_post_is_refused(viewer, post_id):
    assert (await viewer.request_post(id=post_id)).status_code == 404
