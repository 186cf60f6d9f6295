import pytest


@pytest.fixture
async def other_closet(create_closet, create_user):
    return await create_closet(await create_user())


@pytest.fixture
async def item_ids(closet):
    """A top, a bottom and shoes."""
    return await closet.create_items("top", "bottom", "shoes")
