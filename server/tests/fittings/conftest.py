import pytest

from tests.fittings.fitting_client import FittingClient


@pytest.fixture
def generator(adapters):
    return adapters.fitting_generator


@pytest.fixture
def create_fitting_client(client, context, create_closet, upload_image):
    """Give a user a body photo and one item."""

    async def create(user):
        item_id = await (await create_closet(user)).create_item()
        fittings = FittingClient(client, user, context, upload_image, item_id)
        await fittings.set_body_photo()
        return fittings

    return create


@pytest.fixture
async def fittings(create_fitting_client, user):
    return await create_fitting_client(user)


@pytest.fixture
async def other_fittings(create_fitting_client, create_user):
    return await create_fitting_client(await create_user())
