"""Encoding and verification of access and refresh tokens (JWT)."""

from datetime import UTC, datetime, timedelta
from typing import Any, Literal, NamedTuple
from uuid import UUID

from jose import JWTError, jwt

from daymark.errors import UnauthorizedError
from daymark.settings import get_settings

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)

TokenType = Literal["access", "refresh"]


class AccessClaims(NamedTuple):
    user_id: UUID
    expires_at: datetime


class RefreshClaims(NamedTuple):
    family_id: UUID
    generation: int


def _encode_token(token_type: TokenType, claims: dict[str, Any]) -> str:
    secret_key = get_settings().secret_key.get_secret_value()
    return jwt.encode({**claims, "aud": token_type}, secret_key, ALGORITHM)


def _decode_token(token_type: TokenType, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token,
            get_settings().secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=token_type,
            options={"require_aud": True, "require_exp": True, "require_sub": True},
        )
    except JWTError as error:
        raise UnauthorizedError(f"The {token_type} token is invalid or has expired") from error


def encode_access_token(user_id: UUID) -> str:
    expires_at = datetime.now(UTC) + ACCESS_TOKEN_LIFETIME
    return _encode_token("access", {"sub": str(user_id), "exp": expires_at})


def decode_access_token(token: str) -> AccessClaims:
    claims = _decode_token("access", token)
    return AccessClaims(UUID(claims["sub"]), datetime.fromtimestamp(claims["exp"], UTC))


def encode_refresh_token(family_id: UUID, generation: int, expires_at: datetime) -> str:
    return _encode_token(
        "refresh", {"sub": str(family_id), "generation": generation, "exp": expires_at}
    )


def decode_refresh_token(token: str) -> RefreshClaims:
    claims = _decode_token("refresh", token)
    return RefreshClaims(UUID(claims["sub"]), claims["generation"])
