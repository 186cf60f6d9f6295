"""Conversion of exceptions to `ErrorResponse` bodies."""

import json
import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Response
from fastapi.exceptions import RequestValidationError
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError, InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection

from wearcast.errors import ApiError, ErrorCode, ErrorResponse, FieldError

logger = logging.getLogger(__name__)

MAX_DETAIL_COUNT = 20
DATABASE_OUTAGE_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError)
CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def build_field_error(entry: Mapping[str, Any]) -> FieldError:
    """Convert one pydantic error. The rejected input is left out because it can be a password."""
    source, *location = entry["loc"]
    if entry["type"] == "json_invalid":
        message = f"invalid JSON at character {location[0]}: {entry['ctx']['error']}"
        return FieldError(field=source, message=message)
    return FieldError(field=".".join(map(str, location)) or source, message=entry["msg"])


def convert_validation_error(error: RequestValidationError) -> ApiError:
    details = [build_field_error(entry) for entry in error.errors()[:MAX_DETAIL_COUNT]]
    message = "; ".join(f"{detail.field}: {detail.message}" for detail in details)
    return ApiError(ErrorCode.VALIDATION_FAILED, message, details=details)


def convert_exception(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return convert_validation_error(error)
    if isinstance(error, HTTPException) and isinstance(error.__cause__, OSError):
        # FastAPI reports a failure to buffer an upload as a 400, which the app would not retry.
        message = f"The temporary directory is not usable: {error.__cause__.strerror}"
        return ApiError(ErrorCode.STORAGE_UNAVAILABLE, message)
    if isinstance(error, HTTPException):
        code = CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        return ApiError(code, error.detail, headers=dict(error.headers or {}))
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        return ApiError(ErrorCode.DATABASE_UNAVAILABLE, "PostgreSQL did not complete the request")
    if isinstance(error, IntegrityError) and isinstance(error.orig, ForeignKeyViolation):
        return ApiError(ErrorCode.CONFLICT, "A referenced record was deleted during the request")
    return ApiError(ErrorCode.INTERNAL_ERROR, "The request raised an unhandled exception")


def create_error_response(error: Exception) -> Response:
    """Return the response for `error`, and log `error` if it is the server's fault."""
    api_error = convert_exception(error)
    if api_error.status_code >= 500:
        logger.error(api_error.message, exc_info=error)
    body = ErrorResponse(code=api_error.code, message=api_error.message, details=api_error.details)
    # json.dumps escapes lone surrogates, which a message can quote from the request.
    return Response(
        json.dumps(body.model_dump(exclude_none=True)),
        status_code=api_error.status_code,
        headers=api_error.headers,
        media_type="application/json",
    )


async def handle_exception(connection: HTTPConnection, error: Exception) -> Response:
    return create_error_response(error)


def register_error_handlers(app: FastAPI) -> None:
    """Handle the expected exceptions. `RequestLogMiddleware` handles all others."""
    for error_class in (ApiError, RequestValidationError, HTTPException, *DATABASE_OUTAGE_ERRORS):
        app.add_exception_handler(error_class, handle_exception)
