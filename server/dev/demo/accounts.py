"""The demo's organisation and people. All of them are fictional."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.orm import Session

from shoalbook.clock import get_current_time
from shoalbook.organisations.models import Organisation
from shoalbook.organisations.service import grant_admin
from shoalbook.users.models import User
from shoalbook.users.service import get_or_create_user

ORGANISATION_NAME = "Channel Coast Alliance"
FISHER_EMAIL = "marisol@example.org"
GUIDE_EMAIL = "tomas@example.org"
ADMIN_EMAIL = "aiko@example.org"
ACCOUNT_AGE = timedelta(days=400)

# Display name, home community, whether the person shares with science.
NEIGHBOURS = (
    ("Dale Whitaker", "Ventura Harbor", True),
    ("Rosa Ibarra", "Oxnard", True),
    ("Minh Tran", "Channel Islands Harbor", True),
    ("Priya Raman", "Santa Barbara", True),
    ("Walt Jensen", "Port Hueneme", False),
    ("Leilani Kealoha", "Carpinteria", True),
    ("Gabe Castellanos", "Oxnard", True),
    ("Nora Lindqvist", "Goleta", True),
    ("Sam Okafor", "Ventura Harbor", True),
    ("Inés Robledo", "Santa Barbara", True),
    ("Frank Balestrieri", "Santa Barbara", False),
    ("June Park", "Channel Islands Harbor", True),
    ("Omar Haddad", "Ventura Harbor", True),
    ("Tess Calloway", "Carpinteria", True),
    ("Rui Medeiros", "Port Hueneme", True),
    ("Hana Sato", "Goleta", True),
    ("Cal Brennan", "Ventura Harbor", False),
    ("Yesenia Cruz", "Oxnard", True),
    ("Luka Marinkovich", "Channel Islands Harbor", True),
    ("Bea Domingo", "Port Hueneme", True),
)


@dataclass
class DemoAccounts:
    organisation: Organisation
    fisher: User
    guide: User
    admin: User
    neighbours: list[User]


def create_onboarded_user(
    session: Session, email: str, display_name: str, community: str, *, shares: bool = True
) -> User:
    user = get_or_create_user(session, email=email)
    user.display_name = display_name
    user.community = community
    user.science_sharing_enabled = shares
    user.created_at = get_current_time() - ACCOUNT_AGE
    user.terms_accepted_at = user.created_at
    user.science_sharing_answered_at = user.created_at
    return user


def seed_accounts(session: Session) -> DemoAccounts:
    accounts = DemoAccounts(
        organisation=grant_admin(session, email=ADMIN_EMAIL, organisation_name=ORGANISATION_NAME),
        fisher=create_onboarded_user(session, FISHER_EMAIL, "Marisol Vega", "Ventura Harbor"),
        guide=create_onboarded_user(session, GUIDE_EMAIL, "Tomas Herrera", "Santa Barbara"),
        admin=create_onboarded_user(session, ADMIN_EMAIL, "Aiko Tanaka", "Ventura Harbor"),
        neighbours=[
            create_onboarded_user(
                session, f"neighbour{number}@example.org", name, community, shares=shares
            )
            for number, (name, community, shares) in enumerate(NEIGHBOURS, start=1)
        ],
    )
    session.flush()
    return accounts
