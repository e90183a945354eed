"""Distribution of PostgreSQL notifications to this process's WebSockets."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg

from daymark.database import CONNECTION_OPTIONS
from daymark.live_updates.service import CHANNEL
from daymark.settings import get_settings

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1

# Carries the ids of changed trips. None means that notifications may have been lost.
ChangeQueue = asyncio.Queue[str | None]


class TripChangeListener:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._queues_by_user_id: dict[UUID, set[ChangeQueue]] = {}

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[ChangeQueue]:
        queue = ChangeQueue()
        queues = self._queues_by_user_id.setdefault(user_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[user_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._dispatch_notifications()
            except Exception as error:
                logger.warning("LISTEN %s failed and will be retried: %r", CHANNEL, error)
            self.is_listening.clear()
            for queues in self._queues_by_user_id.values():
                for queue in queues:
                    queue.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            get_settings().database_url, autocommit=True, **CONNECTION_OPTIONS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.is_listening.set()
            async for notification in connection.notifies():
                user_id, trip_id = notification.payload.split(" ")
                for queue in self._queues_by_user_id.get(UUID(user_id), ()):
                    queue.put_nowait(trip_id)
