from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from shoalbook.clock import get_current_time
from shoalbook.database import Base

# The largest value of the integer column.
MAX_SPECIES_ID = 2**31 - 1


class SpeciesGroup(StrEnum):
    FISH = "fish"
    SHARK = "shark"
    RAY = "ray"
    WHALE = "whale"
    DOLPHIN = "dolphin"
    SEAL = "seal"
    SIRENIAN = "sirenian"
    TURTLE = "turtle"
    SEABIRD = "seabird"
    CRUSTACEAN = "crustacean"
    CEPHALOPOD = "cephalopod"
    MOLLUSC = "mollusc"
    ECHINODERM = "echinoderm"
    JELLYFISH = "jellyfish"
    CORAL = "coral"
    PLANT = "plant"
    OTHER = "other"


class Species(Base):
    __tablename__ = "species"

    # The AphiaID of the World Register of Marine Species.
    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    scientific_name: Mapped[str]
    common_name: Mapped[str | None]
    other_names: Mapped[list[str]]
    family: Mapped[str | None]
    rank: Mapped[str]
    group: Mapped[SpeciesGroup]
    cached_at: Mapped[datetime] = mapped_column(default=get_current_time)
