"""A production deployment, of which every process belongs to the test."""

import pytest

from dev.databases import migrate_database
from tests.faults.phone import SyncingPhone
from tests.support.servers import (
    build_production_environment,
    create_http_client,
    run_postgres,
    run_production_api,
    run_redis,
    run_smtp,
)


@pytest.fixture(scope="package")
def postgres():
    with run_postgres() as server:
        migrate_database(server.database_url)
        yield server


@pytest.fixture(scope="package")
def database_url(postgres):
    return postgres.database_url


@pytest.fixture
def redis():
    with run_redis() as server:
        yield server


@pytest.fixture
def mailbox_directory(tmp_path):
    return tmp_path / "mailbox"


@pytest.fixture
def smtp(mailbox_directory):
    with run_smtp(mailbox_directory) as server:
        yield server


@pytest.fixture
def environment(context, redis, smtp):
    return build_production_environment(context.settings, redis_url=redis.url, smtp_port=smtp.port)


@pytest.fixture
def api_server(environment):
    with run_production_api(environment) as server:
        yield server


@pytest.fixture
def api(api_server):
    with create_http_client(api_server) as client:
        yield client


@pytest.fixture
def phone(api, user):
    """A phone that is in the middle of syncing."""
    with SyncingPhone(api, user) as phone:
        phone.wait_for_acknowledgements()
        yield phone
