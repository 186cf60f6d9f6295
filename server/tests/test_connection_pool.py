import asyncio

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import create_async_engine
from sqlalchemy.util import greenlet_spawn

from wearcast.connection_pool import FairPool


@pytest.fixture
async def engine(database_url):
    engine = create_async_engine(
        database_url, poolclass=FairPool, pool_size=1, max_overflow=0, pool_timeout=0.5
    )
    yield engine
    await engine.dispose()


async def test_waiting_request_gets_connection_before_later_one(engine):
    served_names = []

    async def use_connection(name):
        async with engine.connect():
            served_names.append(name)

    connection = await engine.raw_connection()
    waiting_task = asyncio.create_task(use_connection("earlier"))
    await asyncio.sleep(0)

    await greenlet_spawn(connection.close)
    await use_connection("later")
    await waiting_task

    assert served_names == ["earlier", "later"]


async def test_every_waiting_request_times_out_while_pool_is_exhausted(engine):
    async with engine.connect():
        errors = await asyncio.gather(
            *(engine.connect().start() for _ in range(3)), return_exceptions=True
        )

    assert [type(error) for error in errors] == [PoolTimeoutError] * 3
