"""Imports every feature's models, so that `Base.metadata` is complete."""

import shoalbook.account.models
import shoalbook.auth.models
import shoalbook.community.models
import shoalbook.entries.models
import shoalbook.events.models
import shoalbook.media.models
import shoalbook.organisations.models
import shoalbook.projects.models
import shoalbook.reports.models
import shoalbook.species.models
import shoalbook.users.models
import shoalbook.zones.models  # noqa: F401
from shoalbook.database import Base

metadata = Base.metadata
