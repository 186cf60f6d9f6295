"""A bounded thread pool for image, model and password work."""

import asyncio
import os
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

ResultT = TypeVar("ResultT")
ArgumentsT = TypeVarTuple("ArgumentsT")

# Each thread can hold a decoded image, so this count bounds memory. One core stays free for
# the event loop.
THREAD_COUNT = max(1, min(4, (os.cpu_count() or 1) - 1))

executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="cpu")


async def run_cpu_bound(
    function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
) -> ResultT:
    return await asyncio.get_running_loop().run_in_executor(executor, function, *arguments)
