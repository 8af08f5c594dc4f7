"""The production API: `uvicorn shoalbook.main:app`."""

import gc

from shoalbook.application import create_application
from shoalbook.context import create_context
from shoalbook.logs import configure_logging
from shoalbook.mail import SmtpMailer
from shoalbook.settings import ProductionSettings, load_settings

configure_logging()
settings = load_settings(ProductionSettings)
app = create_application(
    create_context(settings=settings, mailer=SmtpMailer(settings), redis_url=settings.redis_url)
)
# Otherwise each full collection scans all imported objects, and pauses every request.
gc.freeze()
