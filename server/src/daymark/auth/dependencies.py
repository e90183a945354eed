from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import OAuth2PasswordBearer

from daymark.auth.tokens import decode_access_token

access_token_scheme = OAuth2PasswordBearer(tokenUrl="auth/login", scheme_name="AccessToken")


async def get_current_user_id(token: Annotated[str, Depends(access_token_scheme)]) -> UUID:
    return decode_access_token(token).user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
