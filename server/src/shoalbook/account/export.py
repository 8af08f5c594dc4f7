"""Everything held about a user, as a streamed ZIP of CSV files and photos."""

import json
from collections.abc import Iterator
from tempfile import TemporaryFile
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker
from zipstream import ZipStream

from shoalbook.account.export_queries import ExportQuery, build_export_queries
from shoalbook.csv_export import CHUNK_SIZE, stream_csv
from shoalbook.media.models import Media
from shoalbook.media.store import MediaStore

ROW_BATCH_SIZE = 1000


def serialise_value(value: object) -> object:
    return json.dumps(value, ensure_ascii=False) if isinstance(value, dict) else value


def stream_query(session_factory: sessionmaker[Session], query: ExportQuery) -> Iterator[bytes]:
    """Buffer the CSV on disk, so that a slow download holds neither memory nor a connection."""
    with TemporaryFile() as file:
        with session_factory() as session:
            result = session.execute(query.execution_options(yield_per=ROW_BATCH_SIZE))
            rows = (list(map(serialise_value, row)) for row in result)
            file.writelines(stream_csv(list(result.keys()), rows))
        file.seek(0)
        while chunk := file.read(CHUNK_SIZE):
            yield chunk


def stream_export(
    session_factory: sessionmaker[Session], media_store: MediaStore, *, user_id: UUID
) -> Iterator[bytes]:
    archive = ZipStream(compress_type=ZIP_DEFLATED)
    for filename, query in build_export_queries(user_id).items():
        archive.add(stream_query(session_factory, query), filename)
    yield from archive.all_files()

    with session_factory() as session:
        keys = session.scalars(select(Media.key).where(Media.user_id == user_id)).all()
    for key in keys:
        try:
            photo = media_store.get_path(key).read_bytes()
        except FileNotFoundError:  # Removed by a sweep since the query.
            continue
        archive.add(photo, f"photos/{key}.jpg", compress_type=ZIP_STORED)
        yield from archive.all_files()
    yield from archive.footer()
