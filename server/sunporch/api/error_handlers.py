"""Conversion of every exception into an `ErrorResponse`."""

import structlog
from flask import Flask, Response
from psycopg.errors import UniqueViolation
from sqlalchemy import exc
from werkzeug.exceptions import ClientDisconnected, HTTPException

from sunporch.api.operation import JSON_MEDIA_TYPE
from sunporch.api.schemas import ErrorResponse
from sunporch.errors import ApiError, InvalidInputError, RateLimitError, UnavailableError

logger = structlog.get_logger()


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(ClientDisconnected, handle_truncated_request)
    app.register_error_handler(exc.IntegrityError, handle_integrity_error)
    app.register_error_handler(exc.OperationalError, handle_database_outage)
    app.register_error_handler(exc.TimeoutError, handle_database_outage)
    app.register_error_handler(Exception, handle_unexpected_error)


def build_error_response(error: ApiError) -> Response:
    body = ErrorResponse.model_validate(error).model_dump_json()
    response = Response(body, error.status, mimetype=JSON_MEDIA_TYPE)
    if isinstance(error, RateLimitError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def handle_http_exception(exception: HTTPException) -> Response:
    error = ApiError(
        "That didn’t work. Update the app and try again.",
        detail=exception.description or exception.name,
        code=exception.name.lower().replace(" ", "_"),
    )
    error.status = exception.code or error.status
    return build_error_response(error)


def handle_truncated_request(_: ClientDisconnected) -> Response:
    """Report a retryable status, because a 4xx would make the app drop the queued write."""
    return build_error_response(
        UnavailableError(
            "The connection dropped. Try again.",
            detail="The request body is shorter than Content-Length",
        )
    )


def handle_integrity_error(error: exc.IntegrityError) -> Response:
    """A unique violation is a client-generated id, or another unique value, that is in use."""
    if not isinstance(error.orig, UniqueViolation):
        return handle_unexpected_error(error)
    return build_error_response(
        InvalidInputError(
            "That already exists.",
            detail=f"A value violates the unique constraint {error.orig.diag.constraint_name}",
            code="duplicate_value",
        )
    )


def handle_database_outage(error: exc.SQLAlchemyError) -> Response:
    logger.error("database_unavailable", error=str(error))
    return build_error_response(
        UnavailableError(
            "Sunporch is briefly unavailable. Try again in a moment.",
            detail="The database did not complete the transaction",
        )
    )


def handle_unexpected_error(error: Exception) -> Response:
    logger.error("unhandled_exception", exc_info=error)
    return build_error_response(
        ApiError(
            "Something went wrong on our side. Try again.",
            detail="Unhandled exception; search the server log for the X-Request-Id value",
        )
    )
