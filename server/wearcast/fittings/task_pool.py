import asyncio
from collections.abc import Coroutine


class TaskPool:
    """Runs coroutines that outlive their request. They take `semaphore` to bound model calls."""

    def __init__(self, max_concurrency: int) -> None:
        self.semaphore = asyncio.Semaphore(max_concurrency)
        # The event loop keeps only weak references to tasks.
        self.tasks: set[asyncio.Task[None]] = set()

    def start_task(self, coroutine: Coroutine[None, None, None]) -> None:
        task = asyncio.create_task(coroutine)
        self.tasks.add(task)
        task.add_done_callback(self.tasks.discard)

    async def wait_for_tasks(self) -> None:
        await asyncio.gather(*self.tasks, return_exceptions=True)

    async def cancel_tasks(self) -> None:
        for task in self.tasks:
            task.cancel()
        await self.wait_for_tasks()
