"""A project's records as CSV, with columns for the fields of every version."""

from collections import Counter
from collections.abc import Iterator, Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from shoalbook.csv_export import stream_csv
from shoalbook.projects.fields import ProjectField, ProjectFieldType, field_list_adapter
from shoalbook.projects.models import RECORD_SORT_KEY, ProjectForm, ProjectRecord
from shoalbook.projects.records import select_records
from shoalbook.users.models import User

BATCH_SIZE = 1000
HEADER_BY_COLUMN = {
    ProjectRecord.id: "Record ID",
    ProjectRecord.recorded_at: "Recorded at",
    User.display_name: "Recorded by",
    User.email: "Email",
    ProjectRecord.lat: "Latitude",
    ProjectRecord.lng: "Longitude",
    ProjectRecord.fields_version: "Form version",
}


class AnswerColumn(NamedTuple):
    """A field whose type or unit changed gets a new column, so that no column mixes units."""

    key: str
    type: ProjectFieldType
    unit: str | None
    # The part of a location answer: "lat" or "lng".
    coordinate: str | None


def build_columns(field: ProjectField) -> dict[AnswerColumn, str]:
    """Return the field's columns with their headers."""
    column = AnswerColumn(field.key, field.type, field.unit, coordinate=None)
    if field.type == ProjectFieldType.LOCATION:
        return {
            column._replace(coordinate="lat"): f"{field.label} (latitude)",
            column._replace(coordinate="lng"): f"{field.label} (longitude)",
        }
    return {column: f"{field.label} ({field.unit})" if field.unit else field.label}


def number_duplicates(headers: Sequence[str]) -> Iterator[str]:
    counts: Counter[str] = Counter()
    for header in headers:
        counts[header] += 1
        yield header if counts[header] == 1 else f"{header} [{counts[header]}]"


def get_cell(column: AnswerColumn, values: dict[str, Any]) -> object:
    answer = values.get(column.key)
    if answer is not None and column.coordinate:
        return answer[column.coordinate]
    if isinstance(answer, float) and answer.is_integer():
        return int(answer)
    return answer


def stream_records_csv(session_factory: sessionmaker[Session], project_id: UUID) -> Iterator[bytes]:
    """The current fields come first, then those of earlier versions."""
    with session_factory() as session:
        # One snapshot, so that no record has a version that was not read.
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        forms = session.scalars(
            select(ProjectForm)
            .where(ProjectForm.project_id == project_id)
            .order_by(ProjectForm.version.desc())
        )
        headers: dict[AnswerColumn, str] = {}
        versions: dict[AnswerColumn, set[int]] = {}
        for form in forms:
            for field in field_list_adapter.validate_python(form.fields):
                for column, header in build_columns(field).items():
                    headers.setdefault(column, header)
                    versions.setdefault(column, set()).add(form.version)

        query = (
            select_records(project_id)
            .with_only_columns(*HEADER_BY_COLUMN, ProjectRecord.values)
            .order_by(*(column.desc() for column in RECORD_SORT_KEY))
        )
        records = session.execute(query, execution_options={"yield_per": BATCH_SIZE}).mappings()
        rows = (
            [record[column.key] for column in HEADER_BY_COLUMN]
            + [
                get_cell(column, record["values"])
                if record["fields_version"] in versions[column]
                else None
                for column in headers
            ]
            for record in records
        )
        header_row = list(number_duplicates([*HEADER_BY_COLUMN.values(), *headers.values()]))
        yield from stream_csv(header_row, rows)
