"""Snapshots of what each release wrote: its database, its photos and its HTTP responses."""

import hashlib
from io import BytesIO
from pathlib import Path
from zipfile import ZipFile

SNAPSHOTS_DIRECTORY = Path(__file__).parent / "snapshots"
DUMP_NAME = "database.sql"
MEDIA_NAME = "media"
RESPONSES_NAME = "responses.json"


def read_content(response):
    """Return a response's content as a JSON value. An archive is reduced to its file names."""
    response.raise_for_status()
    match response.headers["content-type"].partition(";")[0]:
        case "application/json":
            return response.json()
        case "text/csv":
            return response.text
        case "application/zip":
            return dict.fromkeys(ZipFile(BytesIO(response.content)).namelist(), "present")
        case _:
            return hashlib.sha256(response.content).hexdigest()
