"""Stores, for each purpose, a row that refers to a photo."""

from uuid import uuid4

from shoalbook.clock import get_current_time
from shoalbook.community.models import Post
from shoalbook.entries.models import Entry
from shoalbook.projects.models import Project, ProjectForm, ProjectRecord
from shoalbook.reports.models import Report


def add_entry(session, key, user):
    columns = {"revision": 1, "updated_at": get_current_time(), "deleted": False}
    session.add(Entry(id=uuid4(), user_id=user.id, photo_keys=[key], **columns))


def add_post(session, key, user):
    session.add(Post(user_id=user.id, body="Calm sea", photo_key=key))


def add_report(session, key, _user):
    now = get_current_time()
    content = {"category": "other", "description": "Net", "lat": 34, "lng": -119}
    session.add(
        Report(
            id=uuid4(),
            ref_code="ABCD2345",
            observed_at=now,
            created_at=now.date(),
            photo_keys=[key],
            **content,
        )
    )


def add_project_record(session, key, user):
    project = Project(org_id=user.org_id, name="Kelp survey")
    session.add(project)
    session.flush()
    session.add(ProjectForm(project_id=project.id, version=1, fields=[]))
    session.flush()
    content = {"values": {}, "lat": 34, "lng": -119, "recorded_at": get_current_time()}
    session.add(
        ProjectRecord(
            id=uuid4(),
            project_id=project.id,
            user_id=user.id,
            fields_version=1,
            photo_keys=[key],
            **content,
        )
    )


ADD_REFERENCE_BY_PURPOSE = {
    "entry": add_entry,
    "post": add_post,
    "report": add_report,
    "project": add_project_record,
}


def store_reference(context, *, purpose, key, user):
    """A project record goes to the organisation that `user` administers."""
    with context.session_factory.begin() as session:
        ADD_REFERENCE_BY_PURPOSE[purpose](session, key, user)
