"""Logging that holds no email, token, position, IP address or SQL parameter."""

import logging
import logging.config
import traceback


class RedactingFormatter(logging.Formatter):
    """Logs an exception as its types and stack frames only.

    Exception messages quote values (PostgreSQL's DETAIL lines do), and Celery and asyncio
    repeat them in the record's own message.
    """

    def format(self, record: logging.LogRecord) -> str:
        prefix = f"{self.formatTime(record)} {record.levelname} {record.name}"
        error = record.exc_info[1] if record.exc_info else None
        return f"{prefix} {format_redacted_error(error) if error else record.getMessage()}"


def format_redacted_error(error: BaseException) -> str:
    error_type = f"{type(error).__module__}.{type(error).__qualname__}"
    text = f"{error_type}\n{''.join(traceback.format_tb(error.__traceback__))}"
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    for cause in causes:
        # Starlette raises the only member of a group from that group, which forms a cycle.
        if cause and not isinstance(cause, BaseExceptionGroup):
            text += f"Caused by {format_redacted_error(cause)}"
    return text


def configure_logging() -> None:
    """Replace Uvicorn's handlers too, so that no command-line flag is needed."""
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"redacting": {"()": RedactingFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "shoalbook": {"level": "INFO"},
                "uvicorn": {"handlers": [], "propagate": True},
                # At INFO this logger prints the address of every WebSocket client.
                "uvicorn.error": {"level": "WARNING"},
                "uvicorn.access": {"handlers": [], "propagate": False},
                # Without a level, these two add a handler of their own.
                "engineio.server": {"level": "ERROR"},
                "socketio.server": {"level": "ERROR"},
            },
        }
    )
