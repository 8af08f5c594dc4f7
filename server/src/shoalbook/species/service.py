from pathlib import Path

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shoalbook.species.models import Species
from shoalbook.species.table import parse_species_table

BUNDLED_TABLE_PATH = Path(__file__).with_name("species.csv")


def import_species(session: Session, *, path: Path) -> int:
    """Add or update the species in the table at `path`, and return their count.

    Species that the table omits stay, because entries may refer to them.
    """
    rows = parse_species_table(path.read_bytes())
    statement = insert(Species)
    new_values = {column.name: column for column in statement.excluded if column.name != "id"}
    session.connection().execute(
        statement.on_conflict_do_update(index_elements=[Species.id], set_=new_values),
        [row.model_dump() for row in rows],
    )
    return len(rows)


def import_bundled_species(session: Session) -> int:
    return import_species(session, path=BUNDLED_TABLE_PATH)
