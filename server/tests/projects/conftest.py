import pytest

from tests.support.projects import create_project


@pytest.fixture
def project(client, admin, user):
    """A project with every field type, of which `user` is a member."""
    return create_project(client, admin, members=[user])
