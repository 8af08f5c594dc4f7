"""Proves that a caller reads an email address, for sign-in and for the deletion page.

Both steps own a short transaction: none is open while the SMTP server is awaited, and a wrong
code is counted although its request fails.
"""

from fastapi.concurrency import run_in_threadpool
from limits import parse

from shoalbook.auth.codes import CODE_LIFETIME_MINUTES, CodePurpose, consume_code, issue_code
from shoalbook.context import AppContext
from shoalbook.errors import ApiError
from shoalbook.mail import Mail

CODES_PER_EMAIL = parse("5 per 15 minutes")
# A whole harbour can share one address.
CODES_PER_ADDRESS = parse("1000 per hour")
ATTEMPTS_PER_ADDRESS = parse("2000 per hour")
EMAIL_SCOPE = "codes per email"

ACTION_BY_PURPOSE = {
    CodePurpose.SIGN_IN: "sign in to Shoalbook",
    CodePurpose.DELETION: "permanently delete your Shoalbook account",
}


def create_code_mail(*, email: str, code: str, purpose: CodePurpose) -> Mail:
    action = ACTION_BY_PURPOSE[purpose]
    return Mail(
        to=email,
        subject=f"{code} is your code to {action}",
        body=(
            f"Your code is {code}\n\n"
            f"Enter it to {action}. It works once, for {CODE_LIFETIME_MINUTES} minutes. "
            "Don't share it with anyone.\n\n"
            "If you didn't ask for a code, you can ignore this email.\n"
        ),
    )


def reset_email_limit(context: AppContext, *, email: str) -> None:
    context.rate_limiter.reset_count(CODES_PER_EMAIL, scope=EMAIL_SCOPE, subject=email)


async def send_code(
    context: AppContext, *, email: str, purpose: CodePurpose, client_address: str
) -> None:
    """Never reads the users table, so neither reply nor timing shows whether an account exists."""

    def store_code() -> str:
        limiter = context.rate_limiter
        limiter.count_request(CODES_PER_ADDRESS, scope="codes per address", subject=client_address)
        secret_key = context.settings.secret_key.get_secret_value()
        with context.session_factory.begin() as session:
            code = issue_code(session, email=email, purpose=purpose, secret_key=secret_key)
            limiter.count_request(CODES_PER_EMAIL, scope=EMAIL_SCOPE, subject=email)
        return code

    code = await run_in_threadpool(store_code)
    try:
        await context.mailer.send_mail(create_code_mail(email=email, code=code, purpose=purpose))
    except ApiError:
        # Retries during an SMTP outage must not lock the owner out once it is over.
        await run_in_threadpool(reset_email_limit, context, email=email)
        raise


def redeem_code(
    context: AppContext, *, email: str, code: str, purpose: CodePurpose, client_address: str
) -> None:
    """Raise `invalid_code`, `email_locked` or `rate_limited` unless `code` is the current one."""
    limiter = context.rate_limiter
    limiter.count_request(ATTEMPTS_PER_ADDRESS, scope="code attempts", subject=client_address)
    secret_key = context.settings.secret_key.get_secret_value()
    with context.session_factory.begin() as session:
        refusal = consume_code(
            session, email=email, code=code, purpose=purpose, secret_key=secret_key
        )
    if refusal:
        raise refusal
    # The limit protects an inbox from unrequested mail, not from its owner.
    reset_email_limit(context, email=email)
