"""Errors that services raise and that the API returns with their status code."""

from collections.abc import Sequence
from typing import Any

from daymark.schemas import ApiModel

Location = Sequence[str | int]


class ErrorResponse(ApiModel):
    detail: str


class ApiError(Exception):
    """An error that is returned as `{"detail": message}`."""

    status_code: int

    def __init__(self, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.headers = headers


class BadRequestError(ApiError):
    status_code = 400


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, message: str) -> None:
        super().__init__(message, {"WWW-Authenticate": "Bearer"})


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            "Too many attempts. Try again later.", {"Retry-After": str(retry_after_seconds)}
        )


class InvalidInputError(Exception):
    """A 422 in FastAPI's list format. `location` is the path of the field in the request."""

    def __init__(self, message: str, location: Location = ("body",)) -> None:
        super().__init__(message)
        self.location = location


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that documents `status_codes`. FastAPI adds 422 itself."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}
