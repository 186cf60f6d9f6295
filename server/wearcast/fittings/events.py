"""Delivery of events to the WebSockets of every server process, over LISTEN/NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.database import CONNECT_TIMEOUT_SECONDS
from wearcast.fittings.schemas import FittingChangedEvent, Notification, ReadyEvent

logger = logging.getLogger(__name__)

CHANNEL = "fitting_events"
RECONNECT_DELAY_SECONDS = 1
# The listener never writes, so only TCP keepalive reveals that the database host is gone.
KEEPALIVE_IDLE_SECONDS = 30

EventQueue = asyncio.Queue[ReadyEvent | FittingChangedEvent]


async def publish_event(session: AsyncSession, owner_id: UUID, event: FittingChangedEvent) -> None:
    """Send `event` to the sockets of `owner_id` if and when `session` commits."""
    payload = Notification(owner_id=owner_id, event=event).model_dump_json()
    await session.execute(select(func.pg_notify(CHANNEL, payload)))


class EventBroker:
    """Passes notifications from PostgreSQL to the subscribers in this process."""

    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.queues_by_owner: defaultdict[UUID, set[EventQueue]] = defaultdict(set)
        self.is_listening = False

    @contextmanager
    def subscribe(self, owner_id: UUID) -> Iterator[EventQueue]:
        queue = EventQueue()
        if self.is_listening:
            queue.put_nowait(ReadyEvent())
        self.queues_by_owner[owner_id].add(queue)
        try:
            yield queue
        finally:
            self.queues_by_owner[owner_id].remove(queue)
            if not self.queues_by_owner[owner_id]:
                del self.queues_by_owner[owner_id]

    def dispatch_event(self, owner_id: UUID, event: ReadyEvent | FittingChangedEvent) -> None:
        for queue in self.queues_by_owner.get(owner_id, ()):
            queue.put_nowait(event)

    async def relay_notifications(self) -> None:
        # A connection of its own, because it is held for the life of the process.
        async with await psycopg.AsyncConnection.connect(
            self.database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.is_listening = True
            for owner_id in self.queues_by_owner:
                self.dispatch_event(owner_id, ReadyEvent())
            async for message in connection.notifies():
                notification = Notification.model_validate_json(message.payload)
                self.dispatch_event(notification.owner_id, notification.event)

    async def relay_with_reconnection(self) -> None:
        while True:
            try:
                await self.relay_notifications()
            except Exception:
                # One line per outage, not one per attempt.
                if self.is_listening:
                    logger.warning("The LISTEN connection was lost", exc_info=True)
            finally:
                self.is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self.relay_with_reconnection())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])
