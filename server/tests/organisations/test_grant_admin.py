import pytest
from typer.testing import CliRunner

from shoalbook.cli import cli
from tests.support.auth import sign_in_with_code


@pytest.fixture
def run_grant_admin(storage_environment):
    def run_command(email, organisation):
        arguments = ["grant-admin", email, "--organisation", organisation]
        return CliRunner().invoke(cli, arguments, env=storage_environment)

    return run_command


def test_existing_user_becomes_an_admin(client, user, run_grant_admin):
    run_grant_admin(user.email.upper(), "Reef Trust")
    profile = client.get("/me", headers=user.headers).json()
    assert profile["role"] == "admin"
    assert profile["organisations"] == [{"id": profile["orgIds"][0], "name": "Reef Trust"}]


def test_role_can_be_granted_before_the_first_sign_in(client, mailer, run_grant_admin):
    run_grant_admin("aiko@example.org", "Reef Trust")
    assert sign_in_with_code(client, mailer, "aiko@example.org")["user"]["role"] == "admin"


def test_second_admin_joins_the_existing_organisation(client, user, admin, run_grant_admin):
    run_grant_admin(user.email, " Channel Coast Alliance ")
    assert client.get("/me", headers=user.headers).json()["orgIds"] == [str(admin.org_id)]


def test_repeated_grant_changes_nothing(client, admin, run_grant_admin):
    assert run_grant_admin(admin.email, "Channel Coast Alliance").exit_code == 0
    assert client.get("/me", headers=admin.headers).json()["orgIds"] == [str(admin.org_id)]


@pytest.mark.parametrize(
    ("email", "organisation"), [("aiko", "Reef Trust"), ("a@example.org", " ")]
)
def test_invalid_argument_is_a_usage_error(run_grant_admin, email, organisation):
    assert run_grant_admin(email, organisation).exit_code == 2
