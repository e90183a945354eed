"""The router type of every /backoffice route."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import APIKeyHeader

from daymark.backoffice.api_keys import verify_api_key
from daymark.database import run_in_transaction
from daymark.errors import UnauthorizedError, describe_errors

API_KEY_HEADER = "X-API-Key"
MAX_BACKOFFICE_BODY_BYTES = 32 * 1024 * 1024


class ApiKeyRoute(APIRoute):
    """Verifies the API key before the body is read.

    FastAPI parses the body before it runs dependencies, so with a dependency anyone could make
    the server parse MAX_BACKOFFICE_BODY_BYTES of JSON.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            key = request.headers.get(API_KEY_HEADER)
            if key is None or not await run_in_transaction(verify_api_key, key):
                raise UnauthorizedError(f"The {API_KEY_HEADER} header must hold a valid API key")
            return await handle_request(request)

        return handle_authenticated_request


def create_backoffice_router() -> APIRouter:
    return APIRouter(
        prefix="/backoffice",
        tags=["backoffice"],
        route_class=ApiKeyRoute,
        # Declares the security scheme in the OpenAPI document.
        dependencies=[Depends(APIKeyHeader(name=API_KEY_HEADER, scheme_name="ApiKey"))],
        responses=describe_errors(400, 401),
        max_body_size=MAX_BACKOFFICE_BODY_BYTES,
    )
