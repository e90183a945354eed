"""Password hashing on worker threads."""

import os
from functools import cache

import anyio
from passlib.context import CryptContext

# Plain bcrypt ignores everything after the 72nd byte; bcrypt_sha256 does not.
password_context = CryptContext(schemes=["bcrypt_sha256"])


@cache
def _get_hashing_limiter() -> anyio.CapacityLimiter:
    """Limit hashing to half of the cores, so that a login burst delays only other logins."""
    return anyio.CapacityLimiter(max(1, (os.cpu_count() or 1) // 2))


async def hash_password(password: str) -> str:
    return await anyio.to_thread.run_sync(
        password_context.hash, password, limiter=_get_hashing_limiter()
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. If `password_hash` is None, passlib verifies a dummy hash and fails."""
    return await anyio.to_thread.run_sync(
        password_context.verify, password, password_hash, limiter=_get_hashing_limiter()
    )
