"""Two fictional research projects in the Santa Barbara Channel."""

from datetime import timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy.orm import Session

from dev.demo.accounts import DemoAccounts
from dev.demo.photos import save_demo_photo
from shoalbook.clock import get_current_time
from shoalbook.media.models import MediaPurpose
from shoalbook.media.store import MediaStore
from shoalbook.projects.models import Project, ProjectMember
from shoalbook.projects.records import store_record
from shoalbook.projects.schemas import ProjectRecordRequest, ProjectUpdate
from shoalbook.projects.service import create_project
from shoalbook.users.models import User

RECORD_UTC_HOUR = 18

KELP_PROJECT = {
    "name": "Kelp Forest Watch",
    "description": "Swim a 30 m transect and count purple urchins, so we can see where the kelp "
    "around Anacapa and Santa Cruz is coming back.",
    "fields": [
        {"key": "depth", "label": "Depth", "type": "number", "required": True, "unit": "m"},
        {
            "key": "canopy",
            "label": "Kelp canopy",
            "type": "choice",
            "required": True,
            "choices": ["Dense", "Patchy", "Sparse", "Urchin barren"],
        },
        {"key": "urchins", "label": "Purple urchins", "type": "number"},
        {"key": "temperature", "label": "Water temperature", "type": "number", "unit": "°C"},
        {"key": "end", "label": "Transect end", "type": "location"},
        {"key": "photo", "label": "Photo of the reef", "type": "photo"},
        {"key": "notes", "label": "Notes", "type": "text"},
    ],
}
LOBSTER_PROJECT = {
    "name": "Spiny Lobster Tag Returns",
    "description": "Caught a lobster with a yellow tag? Its number and size tell us how far it "
    "walked and how fast it grew.",
    "fields": [
        {"key": "tag", "label": "Tag number", "type": "text", "required": True},
        {
            "key": "carapace",
            "label": "Carapace length",
            "type": "number",
            "required": True,
            "unit": "mm",
        },
        {
            "key": "sex",
            "label": "Sex",
            "type": "choice",
            "choices": ["Male", "Female", "Female with eggs"],
        },
        {"key": "photo", "label": "Photo of the tag", "type": "photo"},
    ],
}

# Member index (0 is the fisher), age in days, position, and answers. A photo answer names a scene.
DemoRecord = tuple[int, int, tuple[float, float], dict[str, Any]]

KELP_RECORDS: list[DemoRecord] = [
    (
        0,
        3,
        (34.0172, -119.3655),
        {
            "depth": 11.5,
            "canopy": "Dense",
            "urchins": 14,
            "temperature": 15.2,
            "end": {"lat": 34.0174, "lng": -119.3657},
            "photo": "fish",
            "notes": "Plenty of young kelp. Two big sheephead followed us the whole way.",
        },
    ),
    (1, 6, (34.0510, -119.5540), {"depth": 9, "canopy": "Patchy", "urchins": 62}),
    (0, 17, (34.0010, -119.4310), {"depth": 14, "canopy": "Urchin barren", "urchins": 410}),
    (2, 24, (33.9890, -119.5480), {"depth": 12.5, "canopy": "Sparse", "temperature": 16.1}),
    (0, 45, (34.0172, -119.3655), {"depth": 11, "canopy": "Patchy", "urchins": 38}),
]
LOBSTER_RECORDS: list[DemoRecord] = [
    (
        0,
        5,
        (34.3740, -119.5430),
        {"tag": "SB-2417", "carapace": 88, "sex": "Male", "photo": "crustacean"},
    ),
    (1, 12, (34.3920, -119.7240), {"tag": "SB-1952", "carapace": 79.5, "sex": "Female"}),
    (0, 31, (34.3160, -119.4020), {"tag": "SB-2088", "carapace": 84, "sex": "Female"}),
]


def seed_record(
    session: Session, media_store: MediaStore, project: Project, author: User, record: DemoRecord
) -> None:
    _, age_days, (lat, lng), values = record
    if scene := values.get("photo"):
        key = save_demo_photo(
            session, media_store, name=scene, purpose=MediaPurpose.PROJECT, user_id=author.id
        )
        values = {**values, "photo": key}
    day = get_current_time() - timedelta(days=age_days)
    request = ProjectRecordRequest(
        id=uuid4(),
        fields_version=project.fields_version,
        values=values,
        lat=lat,
        lng=lng,
        recorded_at=day.replace(hour=RECORD_UTC_HOUR, minute=age_days % 60),
    )
    store_record(session, project_id=project.id, user_id=author.id, request=request)


def seed_projects(session: Session, accounts: DemoAccounts, media_store: MediaStore) -> None:
    """The fisher is a member of both projects and the guide of none."""
    for definition, members, records in (
        (KELP_PROJECT, [accounts.fisher, *accounts.neighbours[3:7]], KELP_RECORDS),
        (LOBSTER_PROJECT, [accounts.fisher, *accounts.neighbours[:2]], LOBSTER_RECORDS),
    ):
        request = ProjectUpdate.model_validate(definition)
        project = create_project(session, org_id=accounts.organisation.id, request=request)
        session.add_all(ProjectMember(project_id=project.id, user_id=user.id) for user in members)
        for record in records:
            seed_record(session, media_store, project, members[record[0]], record)
