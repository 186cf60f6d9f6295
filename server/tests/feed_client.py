"""A client for the feed routes of one user."""

from tests.user_client import UserClient


class FeedClient(UserClient):
    def __init__(self, client, user, upload_image):
        super().__init__(client, user)
        self.upload_image = upload_image

    async def request_post(self, **fields):
        if not fields.keys() & {"image_path", "fitting_id"}:
            fields["image_path"] = await self.upload_image(self.user, "post")
        return await self.request("POST", "/posts", {"caption": "", "style_tags": [], **fields})

    async def create_post(self, **fields):
        response = await self.request_post(**fields)
        assert response.status_code == 201, response.text
        return response.json()["id"]

    async def get_post(self, post_id):
        return await self.read(f"/posts/{post_id}")

    async def list_post_ids(self, path="/posts"):
        return [post["id"] for post in (await self.read(path))["items"]]

    async def report_post(self, post_id, reason="spam"):
        await self.write("POST", f"/posts/{post_id}/reports", {"reason": reason})
