"""A client for the fitting routes of one user."""

import asyncio

from tests.user_client import UserClient

WAIT_TIMEOUT_SECONDS = 30


async def wait_until(predicate):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(0.01)


class FittingClient(UserClient):
    def __init__(self, client, user, context, upload_image, item_id):
        super().__init__(client, user)
        self.context = context
        self.upload_image = upload_image
        self.item_id = item_id

    async def update_profile(self, **fields):
        response = await self.request("PATCH", "/profile", fields)
        assert response.status_code == 200, response.text

    async def set_body_photo(self, content=None):
        self.body_photo_path = await self.upload_image(self.user, "body", content)
        await self.update_profile(body_photo_path=self.body_photo_path)

    async def request_fitting(self, **source):
        return await self.request("POST", "/ai/fitting", source or {"item_id": self.item_id})

    async def start_fitting(self, **source):
        response = await self.request_fitting(**source)
        assert response.status_code == 202, response.text
        return response.json()["id"]

    async def get_finished_fitting(self, fitting_id):
        await self.context.fitting_pool.wait_for_tasks()
        return await self.get_fitting(fitting_id)

    async def run_fitting(self, **source):
        return await self.get_finished_fitting(await self.start_fitting(**source))

    async def get_fitting(self, fitting_id):
        return await self.read(f"/fittings/{fitting_id}")

    async def delete_fitting(self, fitting_id):
        await self.write("DELETE", f"/fittings/{fitting_id}")

    async def get_remaining_count(self):
        return (await self.read("/fittings"))["remaining_count"]
