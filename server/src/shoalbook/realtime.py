"""The Socket.IO server: authenticates sockets, broadcasts to them and ends revoked ones."""

import asyncio
import logging
from typing import Any
from uuid import UUID

import anyio
import socketio
from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session, sessionmaker

from shoalbook.auth.models import AuthSession
from shoalbook.auth.sessions import UnauthorizedError, authenticate_token
from shoalbook.clock import get_current_time
from shoalbook.schemas import ApiModel

logger = logging.getLogger(__name__)

SESSION_CHECK_INTERVAL_SECONDS = 5
REDIS_CONNECT_TIMEOUT_SECONDS = 2
# Clients send nothing but their token.
MAX_MESSAGE_BYTES = 4096
# After a restart every phone reconnects at once, which must not drain the connection pool.
MAX_CONCURRENT_QUERIES = 2


class DisconnectingManager(socketio.AsyncManager):  # type: ignore[misc]
    """Disconnects the sockets of a room that is closed."""

    async def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace, ignore_queue=True)


class DisconnectingRedisManager(socketio.AsyncRedisManager, DisconnectingManager):  # type: ignore[misc]
    """Relays `close_room` through Redis to the `DisconnectingManager` of every process."""


def create_manager(redis_url: str | None) -> DisconnectingManager:
    if redis_url is None:
        return DisconnectingManager()
    options = {"socket_connect_timeout": REDIS_CONNECT_TIMEOUT_SECONDS}
    return DisconnectingRedisManager(redis_url, redis_options=options)


class RealtimeServer:
    """Each socket is in the room that is named by its session ID."""

    def __init__(
        self, *, session_factory: sessionmaker[Session], secret_key: str, redis_url: str | None
    ) -> None:
        self._session_factory = session_factory
        self._secret_key = secret_key
        self._query_limiter = anyio.CapacityLimiter(MAX_CONCURRENT_QUERIES)
        self._session_id_by_socket_id: dict[str, UUID] = {}
        self._session_check_task: asyncio.Task[None] | None = None
        # Any origin may connect: the credential is a token, which no browser adds by itself.
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=create_manager(redis_url),
            cors_allowed_origins="*",
            cors_credentials=False,
            max_http_buffer_size=MAX_MESSAGE_BYTES,
        )
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self.asgi_app = socketio.ASGIApp(self._server)

    async def broadcast_event(self, name: str, payload: ApiModel) -> None:
        """Send to every authenticated socket. A Redis outage is logged, not raised."""
        await self._server.emit(name, payload.model_dump(mode="json", by_alias=True))

    async def disconnect_sessions(self, session_ids: list[UUID]) -> None:
        """Disconnect the sockets of revoked sessions, in every API process."""
        for session_id in session_ids:
            await self._server.close_room(str(session_id))

    async def _handle_connect(self, socket_id: str, _environ: object, auth: Any) -> None:
        """A refusal's message is an error code of the HTTP API."""
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str) or not token.isascii():
            raise socketio.exceptions.ConnectionRefusedError("invalid_token")
        try:
            session_id = await anyio.to_thread.run_sync(
                self._authenticate_token, token, limiter=self._query_limiter
            )
        except UnauthorizedError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error
        except SQLAlchemyError as error:
            raise socketio.exceptions.ConnectionRefusedError("unavailable") from error
        self._session_id_by_socket_id[socket_id] = session_id
        await self._server.enter_room(socket_id, str(session_id))
        if self._session_check_task is None:
            self._session_check_task = asyncio.create_task(self._check_sessions_periodically())

    async def _handle_disconnect(self, socket_id: str, _reason: str) -> None:
        self._session_id_by_socket_id.pop(socket_id, None)

    def _authenticate_token(self, token: str) -> UUID:
        with self._session_factory() as session:
            return authenticate_token(session, token=token, secret_key=self._secret_key).session_id

    async def _check_sessions_periodically(self) -> None:
        """Catch expiry, and a revocation that was announced while Redis was down."""
        while True:
            await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
            try:
                await self._disconnect_ended_sessions()
            except SQLAlchemyError as error:
                logger.error("Socket sessions could not be checked: %s", type(error).__name__)

    async def _disconnect_ended_sessions(self) -> None:
        connections = dict(self._session_id_by_socket_id)
        if not connections:
            return
        valid_session_ids = await anyio.to_thread.run_sync(
            self._find_valid_session_ids, list(connections.values()), limiter=self._query_limiter
        )
        for socket_id, session_id in connections.items():
            if session_id not in valid_session_ids:
                await self._server.disconnect(socket_id, ignore_queue=True)

    def _find_valid_session_ids(self, session_ids: list[UUID]) -> set[UUID]:
        query = select(AuthSession.id).where(
            AuthSession.id == any_(literal(session_ids, ARRAY(Uuid))),
            AuthSession.expires_at > get_current_time(),
        )
        with self._session_factory() as session:
            return set(session.scalars(query))
