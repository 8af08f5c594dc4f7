from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest
from fastapi.testclient import TestClient

from dev.databases import create_temporary_database
from dev.mailer import RecordingMailer
from dev.settings import create_development_settings
from shoalbook.application import create_application
from shoalbook.auth.sessions import create_session_token
from shoalbook.context import create_context
from shoalbook.organisations.service import grant_admin
from shoalbook.users.service import get_or_create_user
from tests.support.auth import build_headers, read_claims
from tests.support.database import delete_all_rows


@dataclass
class SignedInUser:
    id: UUID
    email: str
    token: str
    org_id: UUID | None

    @property
    def headers(self):
        return build_headers(self.token)

    @property
    def session_id(self):
        return UUID(read_claims(self.token)["sid"])


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def context(database_url, mailer, tmp_path):
    settings = create_development_settings(
        database_url=database_url, media_directory=tmp_path / "media"
    )
    context = create_context(settings=settings, mailer=mailer, redis_url=None)
    yield context
    with context.session_factory.begin() as session:
        delete_all_rows(session)
    context.session_factory.kw["bind"].dispose()


@pytest.fixture
def client(context):
    with TestClient(create_application(context)) as client:
        yield client


@pytest.fixture
def sign_in(context):
    """Return a function that creates a signed-in user, an admin if `organisation` is given."""

    def create_signed_in_user(email=None, *, display_name="Marisol", organisation=None):
        email = email or f"{uuid4().hex}@example.org"
        with context.session_factory.begin() as session:
            user = get_or_create_user(session, email=email)
            user.display_name = display_name
            user.terms_accepted_at = user.created_at
            org_id = None
            if organisation:
                org_id = grant_admin(session, email=email, organisation_name=organisation).id
            secret_key = context.settings.secret_key.get_secret_value()
            token = create_session_token(session, user_id=user.id, secret_key=secret_key)
        return SignedInUser(id=user.id, email=email, token=token, org_id=org_id)

    return create_signed_in_user


@pytest.fixture
def user(sign_in):
    return sign_in()


@pytest.fixture
def admin(sign_in):
    return sign_in(organisation="Channel Coast Alliance")


@pytest.fixture
def disconnected_session_ids(context, monkeypatch):
    """The sessions whose sockets the application has asked to disconnect."""
    recorded_ids = []

    async def record_session_ids(session_ids):
        recorded_ids.extend(session_ids)

    monkeypatch.setattr(context.realtime, "disconnect_sessions", record_session_ids)
    return recorded_ids


@pytest.fixture
def storage_environment(context):
    """The environment variables that point a command or a worker at the test's storage."""
    return {
        "DATABASE_URL": context.settings.database_url,
        "MEDIA_DIRECTORY": str(context.settings.media_directory),
    }
