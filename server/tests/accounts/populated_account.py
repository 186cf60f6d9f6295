"""An account that has a row in every table."""

from dataclasses import dataclass
from io import BytesIO
from zipfile import ZipFile

from tests.closet_client import ClosetClient
from tests.feed_client import FeedClient


@dataclass(frozen=True)
class PopulatedAccount:
    user: object
    photo_path: str
    body_photo_path: str
    post_upload_path: str
    item_id: str
    item_ids: list[str]
    outfit_id: str
    wear_log_id: str
    planned_outfit_id: str
    fitting_id: str
    visible_post_id: str
    hidden_post_id: str
    # A post of another user, which this account has liked, saved, reported and blocked.
    foreign_post_id: str


async def populate_account(client, context, create_user, upload_image):
    user = await create_user(display_name="Private name", city_name="Private city")
    photos = {
        "avatar_path": await upload_image(user, "avatar"),
        "body_photo_path": await upload_image(user, "body"),
    }
    await client.patch("/profile", json=photos, headers=user.headers)
    await client.post("/auth/magic-links", json={"email": user.email})

    closet = ClosetClient(client, user, await upload_image(user))
    item_ids = await closet.create_items("top", "bottom")
    outfit_id = await closet.create_outfit(item_ids)
    await closet.delete_record("items", await closet.create_item())

    fitting = await closet.request("POST", "/ai/fitting", {"outfit_id": outfit_id})
    await context.fitting_pool.wait_for_tasks()

    feed = FeedClient(client, user, upload_image)
    moderator = FeedClient(client, await create_user(is_moderator=True), upload_image)
    hidden_post_id = await feed.create_post()
    await moderator.report_post(hidden_post_id)
    await moderator.write("POST", f"/moderation/posts/{hidden_post_id}/hide")
    foreign_post_id = await moderator.create_post()
    await feed.write("PUT", f"/posts/{foreign_post_id}/like")
    await feed.write("PUT", f"/posts/{foreign_post_id}/save")
    await feed.report_post(foreign_post_id)
    await feed.write("POST", f"/posts/{foreign_post_id}/block-author")

    return PopulatedAccount(
        user=user,
        photo_path=closet.photo_path,
        body_photo_path=photos["body_photo_path"],
        post_upload_path=await upload_image(user, "post"),
        item_id=item_ids[0],
        item_ids=item_ids,
        outfit_id=outfit_id,
        wear_log_id=await closet.create_wear_log(item_ids, outfit_id=outfit_id),
        planned_outfit_id=await closet.create_planned_outfit(item_ids, outfit_id=outfit_id),
        fitting_id=fitting.json()["id"],
        visible_post_id=await feed.create_post(style_tags=["casual"]),
        hidden_post_id=hidden_post_id,
        foreign_post_id=foreign_post_id,
    )


def read_archive(content):
    with ZipFile(BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


async def download_export(client, user):
    """Return the content of each file in the export of `user`, by name."""
    response = await client.get("/profile/export", headers=user.headers)
    assert response.status_code == 200, response.text
    return read_archive(response.content)
