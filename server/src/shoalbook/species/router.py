from fastapi import APIRouter
from sqlalchemy import select

from shoalbook.auth.dependencies import CurrentUser
from shoalbook.dependencies import DatabaseSession
from shoalbook.species.models import Species
from shoalbook.species.schemas import SpeciesList, SpeciesRecord

router = APIRouter(tags=["species"])


@router.get("/species")
def list_species(session: DatabaseSession, _user: CurrentUser) -> SpeciesList:
    """The whole table, which the phone caches for offline search."""
    rows = session.scalars(select(Species).order_by(Species.scientific_name, Species.id))
    return SpeciesList(species=[SpeciesRecord.model_validate(row) for row in rows])
