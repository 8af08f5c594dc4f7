"""Reads a species table in the CSV format of the bundled species.csv."""

import csv
import io
import unicodedata
from collections.abc import Iterator
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field, ValidationError

from shoalbook.schemas import Text
from shoalbook.species.models import MAX_SPECIES_ID, SpeciesGroup

COLUMN_NAMES = (
    "aphia_id",
    "scientific_name",
    "common_name",
    "other_names",
    "family",
    "rank",
    "group",
)

Name = Annotated[Text, Field(max_length=200)]


class SpeciesTableError(ValueError):
    def __init__(self, line_number: int, cause: str) -> None:
        super().__init__(f"line {line_number}: {cause}")


def split_names(cell: str) -> list[str]:
    return [name for name in cell.split("|") if name.strip()]


class SpeciesRow(BaseModel):
    id: int = Field(validation_alias="aphia_id", ge=1, le=MAX_SPECIES_ID)
    scientific_name: Name
    common_name: Name | None = None
    other_names: Annotated[list[Name], BeforeValidator(split_names), Field(max_length=50)] = []
    family: Name | None = None
    rank: Name
    group: Annotated[SpeciesGroup, BeforeValidator(str.lower)]


def decode_table(content: bytes) -> str:
    try:
        return unicodedata.normalize("NFC", content.decode("utf-8-sig"))
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        cause = 'the text is not UTF-8; save the file as "CSV UTF-8"'
        raise SpeciesTableError(line_number, cause) from error


def read_cells(text: str) -> Iterator[tuple[int, list[str]]]:
    """Yield the line number and the trimmed cells of each row that is not empty."""
    reader = csv.reader(io.StringIO(text, newline=""), skipinitialspace=True, strict=True)
    try:
        for raw_cells in reader:
            cells = [" ".join(cell.split()) for cell in raw_cells]
            if any(cells):
                yield reader.line_num, cells
    except csv.Error as error:
        raise SpeciesTableError(reader.line_num, f"malformed CSV: {error}") from error


def parse_row(line_number: int, *, header: list[str], cells: list[str]) -> SpeciesRow:
    if any(cells[len(header) :]):
        cause = f"{len(cells)} cells under {len(header)} columns; quote a name that has a comma"
        raise SpeciesTableError(line_number, cause)
    values = {name: cell for name, cell in zip(header, cells, strict=False) if cell}
    try:
        return SpeciesRow.model_validate(values)
    except ValidationError as error:
        detail = error.errors()[0]
        column_name = str(detail["loc"][0])
        cause = f"{column_name} is {values.get(column_name, '')!r}: {detail['msg']}"
        raise SpeciesTableError(line_number, cause) from error


def parse_species_table(content: bytes) -> list[SpeciesRow]:
    lines = read_cells(decode_table(content))
    header_line_number, header_cells = next(lines, (1, []))
    header = [cell.lower().replace(" ", "_") for cell in header_cells]
    if invalid_names := [name for name in COLUMN_NAMES if header.count(name) != 1]:
        cause = f"the comma-separated header must name each of {', '.join(invalid_names)} once"
        raise SpeciesTableError(header_line_number, cause)

    rows: dict[int, SpeciesRow] = {}
    for line_number, cells in lines:
        row = parse_row(line_number, header=header, cells=cells)
        if rows.setdefault(row.id, row) != row:
            cause = f"aphia_id {row.id} has other values on an earlier line"
            raise SpeciesTableError(line_number, cause)
    if not rows:
        raise SpeciesTableError(header_line_number, "no species follows the header")
    return list(rows.values())
