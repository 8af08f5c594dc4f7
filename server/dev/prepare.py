"""Makes the development database ready: `python -m dev.prepare`. Safe to run again."""

import psycopg

from dev.databases import connect_to_cluster, create_database, migrate_database
from dev.demo.seed import is_demo_seeded, seed_demo
from dev.settings import load_development_settings
from shoalbook.database import create_session_factory
from shoalbook.media.store import MediaStore
from shoalbook.species.service import import_bundled_species


def check_prerequisites(database_url: str) -> None:
    """Exit with one line when PostgreSQL or PostGIS is missing."""
    try:
        with connect_to_cluster(database_url) as connection:
            query = "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
            has_postgis = connection.execute(query).rowcount > 0
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to PostgreSQL: start it, or set DATABASE_URL ({reason})"
        ) from None
    if not has_postgis:
        raise SystemExit("PostGIS is not installed on the PostgreSQL server at DATABASE_URL")


def prepare_database() -> None:
    settings = load_development_settings()
    check_prerequisites(settings.database_url)
    create_database(settings.database_url)
    migrate_database(settings.database_url)
    with create_session_factory(settings.database_url).begin() as session:
        import_bundled_species(session)
        if not is_demo_seeded(session):
            print("Seeding the demo data", flush=True)
            seed_demo(session, MediaStore(settings.media_directory))


if __name__ == "__main__":
    prepare_database()
