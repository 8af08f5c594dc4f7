"""One-time email codes, and the lock that follows five wrong ones."""

import hmac
import math
import secrets
from datetime import timedelta
from enum import StrEnum

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoalbook.auth.models import EmailCode
from shoalbook.clock import get_current_time
from shoalbook.errors import ApiError

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILURE_COUNT = 5
LOCK_DURATION = timedelta(minutes=15)


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    DELETION = "deletion"


def compute_hash(secret_key: str, *parts: str) -> str:
    return hmac.new(secret_key.encode(), "\n".join(parts).encode(), "sha256").hexdigest()


def lock_email_code(session: Session, *, email: str, secret_key: str) -> EmailCode:
    """Return the row of `email`, created if needed and locked until the transaction ends."""
    now = get_current_time()
    email_hash = compute_hash(secret_key, "email", email)
    email_code = session.scalars(
        insert(EmailCode)
        .values(email_hash=email_hash, code_expires_at=now, failure_count=0, failures_expire_at=now)
        .on_conflict_do_update(index_elements=["email_hash"], set_={"email_hash": email_hash})
        .returning(EmailCode)
    ).one()
    if email_code.failures_expire_at <= now:
        email_code.failure_count = 0
    if email_code.failure_count >= MAX_FAILURE_COUNT:
        raise create_locked_error(email_code)
    return email_code


def create_locked_error(email_code: EmailCode) -> ApiError:
    remaining_time = email_code.failures_expire_at - get_current_time()
    headers = {"Retry-After": str(max(1, math.ceil(remaining_time.total_seconds())))}
    message = f"The email is locked after {MAX_FAILURE_COUNT} wrong codes"
    return ApiError(429, "email_locked", message, headers)


def issue_code(session: Session, *, email: str, purpose: CodePurpose, secret_key: str) -> str:
    """Replace any earlier code. The failure count stays, so a resend buys no more attempts."""
    email_code = lock_email_code(session, email=email, secret_key=secret_key)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    email_code.code_hash = compute_hash(secret_key, purpose, email, code)
    email_code.code_expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    return code


def consume_code(
    session: Session, *, email: str, code: str, purpose: CodePurpose, secret_key: str
) -> ApiError | None:
    """Return the refusal of a wrong `code`, which the caller raises after committing its count."""
    email_code = lock_email_code(session, email=email, secret_key=secret_key)
    now = get_current_time()
    code_hash = compute_hash(secret_key, purpose, email, "".join(code.split()))
    is_match = hmac.compare_digest(email_code.code_hash or "", code_hash)
    if is_match and now < email_code.code_expires_at:
        session.delete(email_code)
        return None
    email_code.failure_count += 1
    email_code.failures_expire_at = now + LOCK_DURATION
    if email_code.failure_count >= MAX_FAILURE_COUNT:
        return create_locked_error(email_code)
    return ApiError(400, "invalid_code", "The code is wrong, expired or already used")


def delete_expired_codes(session: Session) -> None:
    now = get_current_time()
    session.execute(
        delete(EmailCode).where(
            EmailCode.code_expires_at <= now, EmailCode.failures_expire_at <= now
        )
    )
