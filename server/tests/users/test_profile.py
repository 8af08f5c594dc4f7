from unittest.mock import ANY

import pytest

from shoalbook.projects.models import Project, ProjectMember
from tests.support.auth import EMAIL, sign_in_with_code


def update_profile(client, user, **changes):
    return client.patch("/me", headers=user.headers, json=changes)


def get_profile(client, user):
    return client.get("/me", headers=user.headers).json()


def add_to_new_project(context, *, user_id, org_id):
    with context.session_factory.begin() as session:
        project = Project(org_id=org_id, name="Kelp watch")
        session.add(project)
        session.flush()
        session.add(ProjectMember(project_id=project.id, user_id=user_id))


def test_new_account_has_answered_nothing_and_shares_nothing(client, mailer):
    assert sign_in_with_code(client, mailer)["user"] == {
        "id": ANY,
        "email": EMAIL,
        "displayName": "",
        "community": None,
        "role": "member",
        "orgIds": [],
        "organisations": [],
        "alertsOn": True,
        "units": "metric",
        "scienceSharingEnabled": False,
        "scienceSharingAnswered": False,
        "termsAccepted": False,
        "createdAt": ANY,
    }


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "Kaʻimi Mérou"},  # noqa: RUF001
        {"community": "Ventura Harbor"},
        {"alertsOn": False},
        {"termsAccepted": False},
    ],
)
def test_update_changes_only_the_given_field(client, user, changes):
    update_profile(client, user, community="Oxnard")
    expected = {**get_profile(client, user), **changes}
    update_profile(client, user, **changes)
    assert get_profile(client, user) == expected


def test_terms_can_be_accepted(client, user):
    update_profile(client, user, termsAccepted=False)
    assert update_profile(client, user, termsAccepted=True).json()["termsAccepted"] is True


@pytest.mark.parametrize("is_enabled", [True, False])
def test_either_science_answer_counts_as_answered(client, user, is_enabled):
    profile = update_profile(client, user, scienceSharingEnabled=is_enabled).json()
    assert profile["scienceSharingEnabled"] is is_enabled
    assert profile["scienceSharingAnswered"] is True


@pytest.mark.parametrize("community", [None, "", "  "])
def test_community_can_be_cleared(client, user, community):
    update_profile(client, user, community="Oxnard")
    assert update_profile(client, user, community=community).json()["community"] is None


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": " "},
        {"displayName": "a" * 51},
        {"displayName": "a\0"},
        {"community": "a" * 81},
    ],
)
def test_invalid_text_is_refused(client, user, changes):
    assert update_profile(client, user, **changes).json()["code"] == "validation_error"


def test_role_and_email_cannot_be_updated(client, user):
    expected = get_profile(client, user)
    assert update_profile(client, user, role="admin", email="a@example.org").json() == expected


def test_membership_gives_the_project_member_role(client, context, user, admin):
    add_to_new_project(context, user_id=user.id, org_id=admin.org_id)
    assert get_profile(client, user)["role"] == "project_member"


def test_admin_role_outranks_membership(client, context, admin):
    add_to_new_project(context, user_id=admin.id, org_id=admin.org_id)
    assert get_profile(client, admin)["role"] == "admin"


def test_operator_contact_needs_no_token(client):
    expected = {"name": "Channel Coast Alliance", "email": "hello@example.org"}
    assert client.get("/operator").json() == expected
