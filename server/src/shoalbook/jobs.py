"""Periodic sweeps. Each is idempotent and takes no argument, so a lost message loses nothing."""

from celery import Celery, signals
from celery.schedules import crontab

from shoalbook.account.deletion import process_deletions
from shoalbook.auth.codes import delete_expired_codes
from shoalbook.auth.sessions import delete_expired_sessions
from shoalbook.database import create_session_factory
from shoalbook.logs import configure_logging
from shoalbook.media.store import MediaStore
from shoalbook.media.sweep import remove_orphaned_media
from shoalbook.settings import StorageSettings

SCHEDULE_BY_TASK_NAME = {
    "sweep_deletions": crontab(minute="*/5"),
    "sweep_credentials": crontab(minute="*/15"),
    "sweep_media": crontab(hour=3, minute=0),
}


@signals.setup_logging.connect
def replace_celery_logging(**_arguments: object) -> None:
    configure_logging()


def create_celery(*, settings: StorageSettings, broker_url: str) -> Celery:
    # The engine connects on first use, so forked workers share no connection.
    session_factory = create_session_factory(settings.database_url)
    media_store = MediaStore(settings.media_directory)
    celery = Celery("shoalbook", broker=broker_url)
    celery.conf.beat_schedule = {
        name: {"task": name, "schedule": schedule}
        for name, schedule in SCHEDULE_BY_TASK_NAME.items()
    }

    @celery.task(name="sweep_deletions", shared=False)
    def sweep_deletions() -> None:
        process_deletions(session_factory, media_store)

    @celery.task(name="sweep_credentials", shared=False)
    def sweep_credentials() -> None:
        with session_factory.begin() as session:
            delete_expired_codes(session)
            delete_expired_sessions(session)

    @celery.task(name="sweep_media", shared=False)
    def sweep_media() -> None:
        with session_factory.begin() as session:
            remove_orphaned_media(session, media_store)

    return celery
