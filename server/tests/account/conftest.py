from datetime import timedelta
from uuid import uuid4

import pytest

from shoalbook.clock import get_current_time
from shoalbook.community.models import (
    Comment,
    CommentAbuseReport,
    Post,
    PostAbuseReport,
    PostLike,
    UserBlock,
)
from shoalbook.events.models import Event, Rsvp
from shoalbook.projects.models import Project, ProjectForm, ProjectMember, ProjectRecord
from shoalbook.species.models import Species
from tests.support.entries import KELP_BASS_ID, build_entry, push_entry
from tests.support.media import upload_photo


def add_row(session, row):
    session.add(row)
    session.flush()
    return row


def add_community_rows(session, *, user_id, neighbour_id, photo_key):
    own_post = add_row(session, Post(user_id=user_id, body="Calm at dawn", photo_key=photo_key))
    post = add_row(session, Post(user_id=neighbour_id, body="Neighbour's post", like_count=2))
    comment = add_row(session, Comment(user_id=neighbour_id, post_id=post.id, body="Neighbour's"))
    session.add_all(
        [
            Comment(user_id=user_id, post_id=post.id, body="Good fish"),
            Comment(user_id=neighbour_id, post_id=own_post.id, body="Neighbour's reply"),
            PostLike(user_id=user_id, post_id=post.id),
            PostLike(user_id=neighbour_id, post_id=post.id),
            PostAbuseReport(user_id=user_id, post_id=post.id, reason="spam"),
            CommentAbuseReport(user_id=user_id, comment_id=comment.id, reason="spam"),
            UserBlock(user_id=user_id, blocked_user_id=neighbour_id),
            UserBlock(user_id=neighbour_id, blocked_user_id=user_id),
        ]
    )


def add_rsvps(session, *, user_ids, org_id):
    event = Event(
        org_id=org_id,
        kind="beach_clean",
        title="Harbor clean",
        place="Ventura",
        starts_at=get_current_time() + timedelta(days=7),
        rsvp_count=len(user_ids),
    )
    add_row(session, event)
    session.add_all(Rsvp(event_id=event.id, user_id=user_id) for user_id in user_ids)


def add_project_rows(session, *, user_id, org_id):
    project = add_row(session, Project(org_id=org_id, name="Kelp watch"))
    add_row(session, ProjectForm(project_id=project.id, version=1, fields=[]))
    session.add(ProjectMember(project_id=project.id, user_id=user_id))
    session.add(
        ProjectRecord(
            id=uuid4(),
            project_id=project.id,
            user_id=user_id,
            fields_version=1,
            values={"species": "Mérou"},
            lat=34.1,
            lng=-119.4,
            recorded_at=get_current_time(),
        )
    )


@pytest.fixture
def neighbour(sign_in):
    return sign_in(display_name="Tomas")


@pytest.fixture
def active_user(client, context, admin, neighbour):
    """A user with a row in every table that refers to users, except `deletion_requests`."""
    post_photo_key = upload_photo(client, admin, "post")
    with context.session_factory.begin() as session:
        session.add(
            Species(
                id=KELP_BASS_ID,
                scientific_name="Paralabrax clathratus",
                common_name="Kelp bass",
                other_names=[],
                rank="species",
                group="fish",
            )
        )
        add_community_rows(
            session, user_id=admin.id, neighbour_id=neighbour.id, photo_key=post_photo_key
        )
        add_rsvps(session, user_ids=[admin.id, neighbour.id], org_id=admin.org_id)
        add_project_rows(session, user_id=admin.id, org_id=admin.org_id)
    entry = build_entry(photoKeys=[upload_photo(client, admin)])
    assert push_entry(client, admin, entry)["status"] == "applied"
    return admin
