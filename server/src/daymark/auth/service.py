"""Login, and rotation and revocation of refresh tokens."""

from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from daymark.auth import tokens
from daymark.auth.models import RefreshTokenFamily
from daymark.auth.passwords import verify_password
from daymark.auth.schemas import Credentials, TokenPair
from daymark.database import run_in_transaction
from daymark.users.models import User


async def authenticate_user(credentials: Credentials) -> TokenPair | None:
    """Return new tokens, or None for wrong credentials. No connection is held while hashing."""
    password_hash = await run_in_transaction(_find_password_hash, credentials.email)
    if not await verify_password(credentials.password, password_hash):
        return None
    return await run_in_transaction(_create_token_family, credentials.email, password_hash)


def _find_password_hash(session: Session, email: str) -> str | None:
    return session.scalar(select(User.password_hash).where(User.email == email))


def _create_token_family(
    session: Session, email: str, password_hash: str | None
) -> TokenPair | None:
    # A password reset that ran during hashing must not be outlived by this login.
    user_id = session.scalar(
        select(User.id)
        .where(User.email == email, User.password_hash == password_hash)
        .with_for_update(read=True)
    )
    if user_id is None:
        return None
    session.execute(
        delete(RefreshTokenFamily).where(
            RefreshTokenFamily.user_id == user_id, RefreshTokenFamily.expires_at < datetime.now(UTC)
        )
    )
    family = RefreshTokenFamily(id=uuid4(), user_id=user_id, generation=1)
    session.add(family)
    return _issue_tokens(family)


def _issue_tokens(family: RefreshTokenFamily) -> TokenPair:
    family.expires_at = datetime.now(UTC) + tokens.REFRESH_TOKEN_LIFETIME
    return TokenPair(
        access_token=tokens.encode_access_token(family.user_id),
        refresh_token=tokens.encode_refresh_token(family.id, family.generation, family.expires_at),
        token_type="bearer",
        expires_in=int(tokens.ACCESS_TOKEN_LIFETIME.total_seconds()),
    )


def rotate_refresh_token(session: Session, claims: tokens.RefreshClaims) -> TokenPair | None:
    """Return the successor of a refresh token, or None if the token is no longer valid.

    A token stays valid until its successor is used, so a refresh whose response was lost can be
    repeated. Any later use means that two parties hold the family, and revokes it.
    """
    family = session.get(RefreshTokenFamily, claims.family_id, with_for_update=True)
    if family is None:
        return None
    if claims.generation < family.generation - 1:
        session.delete(family)
        return None
    family.generation = claims.generation + 1
    return _issue_tokens(family)


def revoke_token_family(session: Session, claims: tokens.RefreshClaims) -> None:
    session.execute(delete(RefreshTokenFamily).where(RefreshTokenFamily.id == claims.family_id))
