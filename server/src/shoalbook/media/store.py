"""Photo files on disk, named by their keys."""

from pathlib import Path


class MediaStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, key: str) -> Path:
        return self.directory / key[:2] / f"{key}.jpg"

    def delete_file(self, key: str) -> None:
        self.get_path(key).unlink(missing_ok=True)
