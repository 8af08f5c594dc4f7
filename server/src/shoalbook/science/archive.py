"""The Darwin Core Archive: occurrence.txt, meta.xml and eml.xml in a streamed ZIP file."""

import math
from collections.abc import Iterable, Iterator
from operator import itemgetter
from uuid import UUID, uuid5
from zipfile import ZIP_DEFLATED

from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlalchemy import RowMapping
from sqlalchemy.orm import Session, sessionmaker
from zipstream import ZipStream

from shoalbook.clock import get_current_time
from shoalbook.science.service import (
    COARSE_DECIMALS,
    FINE_DECIMALS,
    select_occurrences,
    select_published_entries,
)
from shoalbook.settings import Settings

BATCH_SIZE = 2000
ID_NAMESPACE = UUID("b3a4f6d2-1c8e-4f0b-8d57-6e2a9c7b5f31")
TERMS = (
    "occurrenceID",
    "basisOfRecord",
    "occurrenceStatus",
    "samplingProtocol",
    "eventDate",
    "scientificName",
    "scientificNameID",
    "taxonRank",
    "decimalLatitude",
    "decimalLongitude",
    "geodeticDatum",
    "coordinateUncertaintyInMeters",
    "individualCount",
    "dataGeneralizations",
    "informationWithheld",
)
# Half the diagonal of a cell at the equator, where cells are largest.
CELL_RADIUS_M = {FINE_DECIMALS: 785, COARSE_DECIMALS: 7850}
# A phone's exact accuracy reading could single out an entry.
ACCURACY_STEP_M = 100

get_cells = itemgetter(*TERMS)
templates = Environment(
    loader=PackageLoader("shoalbook.science"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def collapse_whitespace(text: str) -> str:
    """The file has no quoting, so imported text must not contain a tab or a line break."""
    return " ".join(text.split())


def build_occurrence(row: RowMapping) -> dict[str, object]:
    """Map a row of `select_occurrences` to `TERMS`."""
    decimals = row["decimals"]
    lat, lng = f"{row['lat']:.{decimals}f}", f"{row['lng']:.{decimals}f}"
    cell_name = f"{row['id']}/{row['kind']}/{row['month']}/{lat}/{lng}"
    accuracy_m = math.ceil(row["accuracy_m"] / ACCURACY_STEP_M) * ACCURACY_STEP_M
    return {
        "occurrenceID": uuid5(ID_NAMESPACE, cell_name).urn,
        "basisOfRecord": "HumanObservation",
        "occurrenceStatus": "present",
        "samplingProtocol": row["kind"],
        "eventDate": row["month"],
        "scientificName": collapse_whitespace(row["scientific_name"]),
        "scientificNameID": f"urn:lsid:marinespecies.org:taxname:{row['id']}",
        "taxonRank": collapse_whitespace(row["rank"]).lower(),
        "decimalLatitude": lat,
        "decimalLongitude": lng,
        "geodeticDatum": "EPSG:4326",
        "coordinateUncertaintyInMeters": CELL_RADIUS_M[decimals] + accuracy_m,
        "individualCount": row["individual_count"],
        "dataGeneralizations": (
            "Counts summed by species, kind and month; "
            f"coordinates rounded to {10**-decimals} degrees"
        ),
        "informationWithheld": "Observers, days, times, exact positions, notes and photographs",
    }


def format_line(cells: Iterable[object]) -> str:
    return "\t".join(map(str, cells)) + "\n"


def stream_occurrences(session_factory: sessionmaker[Session]) -> Iterator[bytes]:
    yield format_line(TERMS).encode()
    with session_factory() as session:
        query = select_occurrences(select_published_entries())
        rows = session.execute(query, execution_options={"yield_per": BATCH_SIZE}).mappings()
        for batch in rows.partitions():
            yield "".join(format_line(get_cells(build_occurrence(row))) for row in batch).encode()


def stream_archive(session_factory: sessionmaker[Session], settings: Settings) -> Iterator[bytes]:
    metadata = templates.get_template("eml.xml").render(
        package_id=uuid5(ID_NAMESPACE, settings.operator_name),
        operator_name=settings.operator_name,
        operator_email=settings.operator_email,
        publication_date=get_current_time().date(),
    )
    archive = ZipStream(compress_type=ZIP_DEFLATED)
    archive.add(templates.get_template("meta.xml").render(terms=TERMS), "meta.xml")
    archive.add(metadata, "eml.xml")
    archive.add(stream_occurrences(session_factory), "occurrence.txt")
    yield from archive
