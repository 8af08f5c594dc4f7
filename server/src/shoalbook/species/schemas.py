from shoalbook.schemas import ApiModel
from shoalbook.species.models import SpeciesGroup


class SpeciesRecord(ApiModel):
    id: int
    scientific_name: str
    common_name: str | None
    other_names: list[str]
    family: str | None
    rank: str
    group: SpeciesGroup


class SpeciesList(ApiModel):
    species: list[SpeciesRecord]
