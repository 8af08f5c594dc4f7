from alembic import context
from geoalchemy2 import alembic_helpers

from shoalbook.database import create_database_engine
from shoalbook.models import metadata
from shoalbook.settings import DatabaseSettings


def is_application_object(name: str | None, type_: str, _parent_names: object) -> bool:
    """Leave out the tables of the development broker."""
    return not (type_ == "table" and name is not None and name.startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(
        connection=connection,
        target_metadata=metadata,
        include_name=is_application_object,
        include_object=alembic_helpers.include_object,
        process_revision_directives=alembic_helpers.writer,
        render_item=alembic_helpers.render_item,
    )
    context.run_migrations()
engine.dispose()
