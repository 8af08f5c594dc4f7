"""A streaming JSON parser that packs arrays of positions.

`json.load` needs about 150 bytes for each position, ten times the size of a packed one.
"""

import codecs
from array import array
from typing import Any, BinaryIO

import ijson
import numpy as np

from shoalbook.zones.errors import ZoneFileError

MAX_DEPTH = 32
# Positions are not counted: the file size bounds them.
MAX_VALUE_COUNT = 500_000
MAX_POSITION_LENGTH = 4


def is_position(value: Any) -> bool:
    return (
        type(value) is list
        and 2 <= len(value) <= MAX_POSITION_LENGTH
        and type(value[0]) in (int, float)
        and type(value[1]) in (int, float)
    )


class PackingParser:
    def __init__(self, file: BinaryIO) -> None:
        self._events = ijson.basic_parse(file, use_float=True)
        self._value_count = 0

    def read_document(self) -> Any:
        document = self._read_value(*next(self._events), depth=0)
        # Raises if anything follows the document.
        next(self._events, None)
        return document

    def _read_value(self, event: str, value: Any, *, depth: int) -> Any:
        if depth > MAX_DEPTH:
            raise ZoneFileError("file_too_complex", f"The JSON nests deeper than {MAX_DEPTH}")
        if event == "start_array":
            return self._read_array(depth + 1)
        if event == "start_map":
            return self._read_object(depth + 1)
        return value

    def _read_object(self, depth: int) -> dict[str, Any]:
        members = {}
        for event, key in self._events:
            if event == "end_map":
                break
            self._count_value()
            members[key] = self._read_value(*next(self._events), depth=depth)
        return members

    def _read_array(self, depth: int) -> Any:
        items: list[Any] = []
        positions = array("d")
        for event, value in self._events:
            if event == "end_array":
                break
            item = value if event == "number" else self._read_value(event, value, depth=depth)
            if is_position(item):
                positions.extend(item[:2])
                continue
            if event != "number" or len(items) >= MAX_POSITION_LENGTH:
                self._count_value()
            items.append(item)
        if not positions:
            return items
        packed_positions = np.frombuffer(positions).reshape(-1, 2)
        return [packed_positions, *items] if items else packed_positions

    def _count_value(self) -> None:
        self._value_count += 1
        if self._value_count > MAX_VALUE_COUNT:
            message = f"The file has more than {MAX_VALUE_COUNT} values besides its positions"
            raise ZoneFileError("file_too_complex", message)


def read_json(file: BinaryIO) -> Any:
    """Parse UTF-8 JSON. An array of positions becomes an ndarray of shape (n, 2)."""
    if file.read(len(codecs.BOM_UTF8)) != codecs.BOM_UTF8:
        file.seek(0)
    try:
        return PackingParser(file).read_document()
    except (ijson.JSONError, UnicodeDecodeError) as error:
        # ijson reports bytes instead of text when the input is not UTF-8.
        is_text = isinstance(error, ijson.JSONError) and isinstance(error.args[0], str)
        cause = str(error).splitlines()[0] if is_text else "the text is not encoded as UTF-8"
        raise ZoneFileError("malformed_json", f"The file is not valid JSON: {cause}") from error
