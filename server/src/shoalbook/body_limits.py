"""Limits on the size of request bodies and on the nesting depth of JSON."""

from itertools import accumulate

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD = 64 * 1024
DEFAULT_MAX_SIZE = 8 * MEGABYTE
MAX_SIZE_BY_PATH_PREFIX = {
    "/media": 10 * MEGABYTE + MULTIPART_OVERHEAD,
    "/admin/zones/import": 50 * MEGABYTE + MULTIPART_OVERHEAD,
}
MAX_JSON_DEPTH = 32
DEPTH_CHANGE_BY_BRACKET = {ord("["): 1, ord("{"): 1, ord("]"): -1, ord("}"): -1}
NON_BRACKET_BYTES = bytes(set(range(256)) - set(DEPTH_CHANGE_BY_BRACKET))


def get_max_size(path: str) -> int:
    for prefix, max_size in MAX_SIZE_BY_PATH_PREFIX.items():
        if path.startswith(prefix):
            return max_size
    return DEFAULT_MAX_SIZE


def measure_json_depth(document: bytes) -> int:
    """Count brackets outside strings, without parsing `document`."""
    without_escapes = document.replace(b"\\\\", b"").replace(b'\\"', b"")
    without_strings = b"".join(without_escapes.split(b'"')[::2])
    brackets = without_strings.translate(None, NON_BRACKET_BYTES)
    return max(accumulate(DEPTH_CHANGE_BY_BRACKET[bracket] for bracket in brackets), default=0)


class BodyLimitMiddleware:
    """Unlike FastAPI's `max_body_size`, which answers in plain text, keeps the error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = limit_body(receive, Headers(scope=scope), get_max_size(scope["path"]))
        await self.app(scope, receive, send)


def limit_body(receive: Receive, headers: Headers, max_size: int) -> Receive:
    declared_size = int(headers.get("content-length", 0))
    is_json = "json" in headers.get("content-type", "").lower()
    received_size = 0
    json_chunks: list[bytes] = []

    def check_size(size: int) -> None:
        if size > max_size:
            raise HTTPException(413, f"The request body exceeds {max_size} bytes")

    async def receive_within_limits() -> Message:
        nonlocal received_size
        check_size(declared_size)
        message = await receive()
        if message["type"] != "http.request":
            return message
        chunk = message.get("body", b"")
        received_size += len(chunk)
        check_size(received_size)
        if is_json:
            json_chunks.append(chunk)
            is_complete = not message.get("more_body")
            if is_complete and measure_json_depth(b"".join(json_chunks)) > MAX_JSON_DEPTH:
                raise HTTPException(422, f"The JSON body is nested deeper than {MAX_JSON_DEPTH}")
        return message

    return receive_within_limits
