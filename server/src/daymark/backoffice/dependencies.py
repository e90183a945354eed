from typing import Annotated

from fastapi import Depends
from fastapi.security import APIKeyHeader

from daymark.backoffice.api_keys import verify_api_key
from daymark.database import run_in_transaction
from daymark.errors import UnauthorizedError

api_key_scheme = APIKeyHeader(name="X-API-Key", scheme_name="ApiKey")


async def require_api_key(key: Annotated[str, Depends(api_key_scheme)]) -> None:
    if not await run_in_transaction(verify_api_key, key):
        raise UnauthorizedError("The API key is invalid or has been revoked")
