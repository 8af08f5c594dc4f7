"""Photo files on disk, named by their keys."""

import os
from collections.abc import Iterator
from datetime import UTC, datetime
from pathlib import Path


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class MediaStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, key: str) -> Path:
        return self.directory / key[:2] / f"{key}.jpg"

    def write_file(self, key: str, content: bytes, *, modified_at: datetime | None = None) -> None:
        """Return once the file and its directory entries are durable.

        `modified_at` replaces the access and modification times of the file and of the
        directories that the write touches.
        """
        path = self.get_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
        for touched_path in (path, path.parent, self.directory):
            if modified_at:
                os.utime(touched_path, (modified_at.timestamp(), modified_at.timestamp()))
            flush_to_disk(touched_path)

    def delete_file(self, key: str) -> None:
        self.get_path(key).unlink(missing_ok=True)

    def list_keys(self, *, modified_before: datetime) -> Iterator[str]:
        for path in self.directory.glob("??/*.jpg"):
            try:
                modified_at = datetime.fromtimestamp(path.stat().st_mtime, UTC)
            except FileNotFoundError:  # Deleted by another process since the listing.
                continue
            if modified_at < modified_before:
                yield path.stem
