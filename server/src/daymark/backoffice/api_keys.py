"""API keys of the operator's back office."""

import hashlib
import secrets

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from daymark.backoffice.models import ApiKey
from daymark.errors import ConflictError, NotFoundError

KEY_PREFIX = "dmk_"


def _hash_key(key: str) -> str:
    # A key has 256 random bits, so a fast unsalted hash is sufficient.
    return hashlib.sha256(key.encode()).hexdigest()


def create_api_key(session: Session, name: str) -> str:
    """Store the hash of a new key under `name` and return the key."""
    if session.get(ApiKey, name) is not None:
        raise ConflictError(f"An API key named {name!r} already exists")
    key = KEY_PREFIX + secrets.token_urlsafe(32)
    session.add(ApiKey(name=name, key_sha256=_hash_key(key)))
    return key


def revoke_api_key(session: Session, name: str) -> None:
    api_key = session.get(ApiKey, name)
    if api_key is None:
        raise NotFoundError(f"No API key is named {name!r}")
    session.delete(api_key)


def list_api_keys(session: Session) -> list[ApiKey]:
    return list(session.scalars(select(ApiKey).order_by(ApiKey.name)))


def verify_api_key(session: Session, key: str) -> bool:
    return session.scalars(select(exists().where(ApiKey.key_sha256 == _hash_key(key)))).one()
