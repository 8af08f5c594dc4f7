"""The production worker: `celery --app shoalbook.worker worker --beat`."""

from shoalbook.jobs import create_celery
from shoalbook.settings import WorkerSettings, load_settings

settings = load_settings(WorkerSettings)
app = create_celery(settings=settings, broker_url=settings.redis_url)
