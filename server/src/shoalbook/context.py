"""What an entry point hands to the application."""

from dataclasses import dataclass

from sqlalchemy.orm import Session, sessionmaker

from shoalbook.database import create_session_factory
from shoalbook.mail import Mailer
from shoalbook.media.store import MediaStore
from shoalbook.rate_limits import IN_PROCESS_STORAGE_URL, RateLimiter
from shoalbook.realtime import RealtimeServer
from shoalbook.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    session_factory: sessionmaker[Session]
    mailer: Mailer
    rate_limiter: RateLimiter
    # Counts in this process only, so it works without Redis and stores nothing.
    local_rate_limiter: RateLimiter
    media_store: MediaStore
    realtime: RealtimeServer


def create_context(*, settings: Settings, mailer: Mailer, redis_url: str | None) -> AppContext:
    """Without `redis_url`, counters and socket events stay inside this process."""
    session_factory = create_session_factory(settings.database_url)
    secret_key = settings.secret_key.get_secret_value()
    return AppContext(
        settings=settings,
        session_factory=session_factory,
        mailer=mailer,
        rate_limiter=RateLimiter(
            storage_url=redis_url or IN_PROCESS_STORAGE_URL, secret_key=secret_key
        ),
        local_rate_limiter=RateLimiter(storage_url=IN_PROCESS_STORAGE_URL, secret_key=secret_key),
        media_store=MediaStore(settings.media_directory),
        realtime=RealtimeServer(
            session_factory=session_factory, secret_key=secret_key, redis_url=redis_url
        ),
    )
