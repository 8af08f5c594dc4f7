"""The Socket.IO server."""

from uuid import UUID

import socketio
from sqlalchemy.orm import Session, sessionmaker


class RealtimeServer:
    def __init__(
        self, *, session_factory: sessionmaker[Session], secret_key: str, redis_url: str | None
    ) -> None:
        manager = socketio.AsyncRedisManager(redis_url) if redis_url else None
        self._server = socketio.AsyncServer(async_mode="asgi", client_manager=manager)
        self.asgi_app = socketio.ASGIApp(self._server)

    async def disconnect_sessions(self, session_ids: list[UUID]) -> None:
        """Disconnect the sockets of revoked sessions, in every API process."""
