import logging

import pytest
from sqlalchemy import insert
from sqlalchemy.exc import IntegrityError

from shoalbook.logs import RedactingFormatter
from shoalbook.users.models import User


def format_error_record(error):
    exc_info = (type(error), error, error.__traceback__)
    record = logging.LogRecord("celery", logging.ERROR, "", 0, "Failed: %r", (error,), exc_info)
    return RedactingFormatter().format(record)


def test_database_error_is_logged_without_its_values(context, user):
    with (
        pytest.raises(IntegrityError, match=user.email) as caught,
        context.session_factory() as session,
    ):
        session.execute(insert(User).values(email=user.email))
    line = format_error_record(caught.value)
    assert "UniqueViolation" in line
    assert "test_logs.py" in line
    assert user.email not in line


def test_members_of_an_exception_group_are_logged_by_type():
    line = format_error_record(ExceptionGroup("tasks", [ValueError("marisol@example.org")]))
    assert "ValueError" in line
    assert "marisol" not in line
