from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from dev.demo.accounts import ORGANISATION_NAME, seed_accounts
from dev.demo.community import seed_community
from dev.demo.entries import seed_entries
from dev.demo.events import seed_events
from dev.demo.projects import seed_projects
from dev.demo.reports import seed_reports
from dev.demo.zones import seed_zones
from shoalbook.media.store import MediaStore
from shoalbook.organisations.models import Organisation

# Entries and reports are assigned to zones, so zones come first.
SEEDERS = (seed_zones, seed_entries, seed_community, seed_events, seed_reports, seed_projects)


def is_demo_seeded(session: Session) -> bool:
    """The organisation is the marker, because a demo account can be deleted from the app."""
    return session.execute(
        select(exists().where(Organisation.name == ORGANISATION_NAME))
    ).scalar_one()


def seed_demo(session: Session, media_store: MediaStore) -> None:
    """The species table must be loaded first."""
    accounts = seed_accounts(session)
    for seed_feature in SEEDERS:
        seed_feature(session, accounts, media_store)
        session.flush()
