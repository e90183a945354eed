"""Conversion of exceptions to JSON responses."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import OperationalError as DatabaseError

from daymark.errors import ApiError, InvalidInputError, Location

logger = logging.getLogger(__name__)

MAX_REPORTED_ERRORS = 20


def _describe_field_error(location: Location, message: str, error_type: str) -> dict[str, object]:
    """Return one entry of a 422 response. It omits the input, which may be a password."""
    match location:
        case ["body", "days", int(day_index), *field_path] if field_path:
            message = f"Day {day_index + 1}, {'.'.join(map(str, field_path))}: {message}"
    return {"loc": location, "msg": message, "type": error_type}


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return JSONResponse({"detail": str(error)}, error.status_code, error.headers)

    @app.exception_handler(InvalidInputError)
    async def handle_invalid_input(_request: Request, error: InvalidInputError) -> JSONResponse:
        detail = [_describe_field_error(error.location, str(error), "value_error")]
        return JSONResponse({"detail": detail}, 422)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        detail = [
            _describe_field_error(entry["loc"], entry["msg"], entry["type"])
            for entry in error.errors()[:MAX_REPORTED_ERRORS]
        ]
        return JSONResponse({"detail": detail}, 422)

    @app.exception_handler(BrokerError)
    @app.exception_handler(DatabaseError)
    async def handle_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("A backing service is unavailable: %s", error)
        return JSONResponse(
            {"detail": "The service is temporarily unavailable"}, 503, {"Retry-After": "5"}
        )
