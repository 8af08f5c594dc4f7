from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoalbook.users.models import User


def get_or_create_user(session: Session, *, email: str) -> User:
    """`email` must be normalised, as `schemas.Email` does.

    One statement, so that a deletion request cannot clear the email between insert and read.
    """
    return session.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    ).one()
