import pytest

from tests.feed_client import FeedClient


@pytest.fixture
def create_feed_client(client, create_user, upload_image):
    async def create(**columns):
        return FeedClient(client, await create_user(**columns), upload_image)

    return create


@pytest.fixture
async def author(create_feed_client):
    return await create_feed_client()


@pytest.fixture
async def viewer(create_feed_client):
    return await create_feed_client()


@pytest.fixture
async def moderator(create_feed_client):
    return await create_feed_client(is_moderator=True)


@pytest.fixture
async def post_id(author):
    return await author.create_post()


@pytest.fixture
def add_reports(create_feed_client):
    """Report a post as `count` new users, and return their clients."""

    async def add(post_id, count, reason="spam"):
        reporters = [await create_feed_client() for _ in range(count)]
        for reporter in reporters:
            await reporter.report_post(post_id, reason)
        return reporters

    return add
