"""The development worker, with beat and PostgreSQL as its broker: `python -m dev.worker`."""

import os

from dev.settings import load_development_settings
from shoalbook.database import make_psycopg_url
from shoalbook.jobs import create_celery


def run_worker() -> None:
    settings = load_development_settings()
    database_url = make_psycopg_url(settings.database_url).render_as_string(hide_password=False)
    celery = create_celery(settings=settings, broker_url=f"sqla+{database_url}")
    if interval := os.environ.get("SWEEP_INTERVAL_SECONDS"):
        for schedule_entry in celery.conf.beat_schedule.values():
            schedule_entry["schedule"] = float(interval)
    # The base scheduler keeps its state in memory, so it leaves no file behind.
    celery.worker_main(
        ["--quiet", "worker", "--pool=solo", "--beat", "--scheduler=celery.beat:Scheduler"]
    )


if __name__ == "__main__":
    run_worker()
