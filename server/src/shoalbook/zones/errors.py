from shoalbook.errors import ApiError
from shoalbook.zones.import_schemas import FeatureSkipCode


class ZoneFileError(ApiError):
    """Refuses the whole file."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(422, code, message)


class FeatureError(Exception):
    """Skips one feature of a file."""

    def __init__(self, code: FeatureSkipCode, reason: str) -> None:
        super().__init__(reason)
        self.code = code
        self.reason = reason
