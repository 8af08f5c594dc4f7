"""Session tokens: issue, verification, renewal and revocation."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import Session

from shoalbook.account.models import DeletionRequest, hash_user_id
from shoalbook.auth.models import AuthSession
from shoalbook.clock import get_current_time
from shoalbook.errors import ApiError
from shoalbook.users.models import User

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Caller:
    user: User
    session_id: UUID


class UnauthorizedError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(401, code, message, {"WWW-Authenticate": "Bearer"})


def load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, TOKEN_ALGORITHM)


def encode_token(auth_session: AuthSession, *, secret_key: str) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "exp": auth_session.expires_at,
    }
    return jwt.encode(claims, load_signing_key(secret_key), TOKEN_ALGORITHM)


def create_session_token(session: Session, *, user_id: UUID, secret_key: str) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    return encode_token(auth_session, secret_key=secret_key)


def authenticate_token(session: Session, *, token: str, secret_key: str) -> Caller:
    """Read only: a write here would tie an anonymous report to its sender's transaction."""
    try:
        claims = jwt.decode(token, load_signing_key(secret_key), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", "The token is expired or invalid") from error
    user_id, session_id = UUID(claims["sub"]), UUID(claims["sid"])
    user = session.scalar(
        select(User)
        .join(AuthSession)
        .where(User.id == user_id, AuthSession.id == session_id)
        .where(User.deletion_requested_at.is_(None))
    )
    if user:
        return Caller(user=user, session_id=session_id)
    # `account_deleted` makes the phone wipe its diary, so a missing user is not proof enough.
    if session.scalar(
        select(exists().where(DeletionRequest.user_id_hash == hash_user_id(user_id)))
    ):
        raise UnauthorizedError("account_deleted", "The token's account was deleted")
    raise UnauthorizedError("invalid_token", "The token's session was revoked")


def renew_session_token(session: Session, *, session_id: UUID, secret_key: str) -> str:
    """The session keeps its ID, so a lost reply leaves the previous token valid."""
    auth_session = session.scalar(
        update(AuthSession)
        .where(AuthSession.id == session_id)
        .values(expires_at=get_current_time() + SESSION_LIFETIME)
        .returning(AuthSession)
    )
    if auth_session is None:
        raise UnauthorizedError("invalid_token", "The token's session was revoked")
    return encode_token(auth_session, secret_key=secret_key)


def revoke_session(session: Session, *, session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def revoke_user_sessions(session: Session, *, user_id: UUID) -> list[UUID]:
    """Return the IDs of the revoked sessions."""
    statement = delete(AuthSession).where(AuthSession.user_id == user_id).returning(AuthSession.id)
    return list(session.scalars(statement))


def delete_expired_sessions(session: Session) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_current_time()))
