"""Relays PostgreSQL notifications to WebSockets as `{"version": N}` messages."""

import asyncio
import errno
import json
import socket
from contextlib import suppress
from uuid import UUID

import psycopg
import structlog
from flask import Flask
from sqlalchemy.exc import SQLAlchemyError
from websockets.asyncio.server import ServerConnection, broadcast, serve
from websockets.exceptions import ConnectionClosed

from sunporch.context import get_settings
from sunporch.database import CONNECTION_PARAMETERS
from sunporch.realtime.service import Subscription, get_versions_by_session, parse_subscription
from sunporch.sync.versioning import TEAM_CHANGES_CHANNEL

AUTHENTICATION_TIMEOUT_SECONDS = 15
MAX_MESSAGE_BYTES = 4096
RETRY_DELAY_SECONDS = 1
# Bounds how long an expired session or a half-open database connection goes unnoticed.
REVALIDATION_INTERVAL_SECONDS = 300
UNAUTHORIZED_CLOSE_CODE = 4401

logger = structlog.get_logger()


def open_listener(host: str, port: int) -> socket.socket:
    """Bind a TCP socket, or exit with a one-line message."""
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    try:
        return socket.create_server((host, port), family=family)
    except OSError as error:
        if error.errno == errno.EADDRINUSE:
            raise SystemExit(
                f"Port {port} is in use: stop the process that listens on it."
            ) from error
        raise SystemExit(f"Cannot listen on {host}:{port}: {error.strerror}") from error


class RealtimeServer:
    def __init__(self, app: Flask) -> None:
        self.app = app
        self.sockets_by_team: dict[UUID, dict[ServerConnection, Subscription]] = {}
        self.changed_team_ids: set[UUID] = set()
        self.has_changes = asyncio.Event()
        self.task_group = asyncio.TaskGroup()

    async def serve_forever(self, listener: socket.socket) -> None:
        async with (
            serve(self.handle_socket, sock=listener, compression=None, max_size=MAX_MESSAGE_BYTES),
            self.task_group,
        ):
            self.task_group.create_task(self.listen_for_changes())
            self.task_group.create_task(self.publish_changes())

    async def handle_socket(self, websocket: ServerConnection) -> None:
        # A silent or disconnected client is normal on a weak signal; it reconnects by itself.
        with suppress(TimeoutError, ConnectionClosed):
            message = await asyncio.wait_for(websocket.recv(), AUTHENTICATION_TIMEOUT_SECONDS)
            with self.app.app_context():
                subscription = parse_subscription(message)
            if subscription:
                await self.serve_subscription(websocket, subscription)
            else:
                await websocket.close(UNAUTHORIZED_CLOSE_CODE)

    async def serve_subscription(
        self, websocket: ServerConnection, subscription: Subscription
    ) -> None:
        team_sockets = self.sockets_by_team.setdefault(subscription.team_id, {})
        team_sockets[websocket] = subscription
        # Publishing validates the session and sends the current version.
        self.mark_teams_changed({subscription.team_id})
        await websocket.wait_closed()
        del team_sockets[websocket]
        if not team_sockets:
            del self.sockets_by_team[subscription.team_id]

    def mark_teams_changed(self, team_ids: set[UUID]) -> None:
        self.changed_team_ids |= team_ids & self.sockets_by_team.keys()
        if self.changed_team_ids:
            self.has_changes.set()

    async def listen_for_changes(self) -> None:
        with self.app.app_context():
            database_url = get_settings().database_url
        while True:
            try:
                await self.consume_notifications(database_url)
            except psycopg.OperationalError as error:
                logger.error("database_unavailable", error=str(error))
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def consume_notifications(self, database_url: str) -> None:
        connection = await psycopg.AsyncConnection.connect(
            database_url, autocommit=True, **CONNECTION_PARAMETERS
        )
        async with connection:
            while True:
                await connection.execute(f"LISTEN {TEAM_CHANGES_CHANNEL}")
                # Notifications sent while the connection was down are lost.
                self.mark_teams_changed(set(self.sockets_by_team))
                async for change in connection.notifies(timeout=REVALIDATION_INTERVAL_SECONDS):
                    self.mark_teams_changed({UUID(change.payload)})

    async def publish_changes(self) -> None:
        """Changes that arrive during one query are coalesced into the next."""
        while True:
            await self.has_changes.wait()
            self.has_changes.clear()
            team_ids, self.changed_team_ids = self.changed_team_ids, set()
            try:
                await self.publish_versions(team_ids)
            except SQLAlchemyError as error:
                logger.error("database_unavailable", error=str(error))
                await asyncio.sleep(RETRY_DELAY_SECONDS)
                self.mark_teams_changed(team_ids)

    async def publish_versions(self, team_ids: set[UUID]) -> None:
        subscriptions: dict[ServerConnection, Subscription] = {}
        for team_id in team_ids:
            subscriptions |= self.sockets_by_team.get(team_id, {})
        session_ids = {subscription.session_id for subscription in subscriptions.values()}
        versions = await asyncio.to_thread(self.load_versions, session_ids)
        for websocket, subscription in subscriptions.items():
            version = versions.get(subscription.session_id)
            if version is None:
                self.task_group.create_task(websocket.close(UNAUTHORIZED_CLOSE_CODE))
            elif version != subscription.sent_version:
                subscription.sent_version = version
                # `broadcast` does not wait, so one slow client cannot delay the others.
                broadcast([websocket], json.dumps({"version": version}))

    def load_versions(self, session_ids: set[UUID]) -> dict[UUID, int]:
        with self.app.app_context():
            return get_versions_by_session(session_ids)
