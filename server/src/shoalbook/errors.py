"""The one error shape of the API, and the handlers that produce it."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from limits.errors import StorageError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from shoalbook.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 5
# Python 3.13 renamed these members of `HTTPStatus`.
HTTP_ERROR_CODES = {413: "too_large", 422: "validation_error"}


class ErrorBody(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    """A refusal with a stable `code` that clients map to their own wording."""

    def __init__(
        self, status: int, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.headers = headers


class NotFoundError(ApiError):
    """Also raised for a resource that exists but that the caller may not see."""

    def __init__(self, resource_name: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", f"{resource_name} was not found")


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorBody(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), status_code=error.status, headers=error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, HTTPStatus(error.status_code).name.lower())
        return create_error_response(ApiError(error.status_code, code, error.detail, error.headers))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return create_error_response(ApiError(422, "validation_error", message))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(StorageError)
    async def handle_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("A backing service is unavailable: %s", type(error).__name__)
        message = "A backing service is unavailable; retry the request"
        return create_error_response(ApiError(503, "unavailable", message))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        """Starlette raises the error again after responding, and the server logs it."""
        return create_error_response(ApiError(500, "internal_error", "The request failed"))
