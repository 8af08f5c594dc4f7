from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoalbook.users.models import User


def get_or_create_user(session: Session, *, email: str) -> User:
    """`email` must be normalised, as `schemas.Email` does."""
    session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return session.scalars(select(User).where(User.email == email)).one()
