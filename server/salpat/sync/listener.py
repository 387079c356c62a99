"""One LISTEN connection per worker, which wakes the live sockets of an office that changed."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from psycopg import sql

from salpat.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from salpat.offices.revisions import REVISION_CHANNEL

APPLICATION_NAME = "salpat-listener"
RECONNECT_DELAY_SECONDS = 1
# The connection only reads, so TCP keepalives are what detects a lost peer.
KEEPALIVE_IDLE_SECONDS = 30

logger = logging.getLogger(__name__)


class RevisionListener:
    def __init__(self, database_url: str) -> None:
        url = parse_database_url(database_url).set(drivername="postgresql")
        self._connection_url = url.render_as_string(hide_password=False)
        self._events_by_office: dict[str, set[asyncio.Event]] = {}

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe(self, office_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the office's revision may have changed."""
        event = asyncio.Event()
        events = self._events_by_office.setdefault(str(office_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_office[str(office_id)]

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("Revision listener disconnected: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_url,
            autocommit=True,
            application_name=APPLICATION_NAME,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(REVISION_CHANNEL)))
            # Notifications sent before LISTEN are lost, so any office may have changed.
            for office_id in self._events_by_office:
                self._notify_subscribers(office_id)
            async for notification in connection.notifies():
                self._notify_subscribers(notification.payload.partition(":")[0])

    def _notify_subscribers(self, office_id: str) -> None:
        for event in self._events_by_office.get(office_id, ()):
            event.set()
