import asyncio
from functools import cached_property

from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.util import await_


class FairPool(AsyncAdaptedQueuePool):
    """Hands out connections in order of arrival.

    The base class lets a new request take a returned connection before a waiting one wakes up.
    Under overload, some requests would then time out while most others succeed.
    """

    @cached_property
    def checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    async def acquire_checkout_lock(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self.checkout_lock.acquire()
        except TimeoutError as error:
            raise PoolTimeoutError(f"No connection was free within {self.timeout()} s") from error

    def connect(self) -> PoolProxiedConnection:
        await_(self.acquire_checkout_lock())
        try:
            return super().connect()
        finally:
            self.checkout_lock.release()
