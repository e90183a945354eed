"""Attempt limits per account and per client address."""

import logging
import math
import time
from dataclasses import dataclass
from functools import cache
from typing import Annotated

from fastapi import Depends, Request
from limits import RateLimitItem, parse
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from daymark.errors import RateLimitError
from daymark.settings import get_settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class RateLimitPolicy:
    name: str
    per_account: RateLimitItem
    # A whole tour group shares the address of its hotel's Wi-Fi.
    per_address: RateLimitItem


LOGIN = RateLimitPolicy("login", parse("10 per 15 minutes"), parse("300 per 15 minutes"))
RESET_REQUEST = RateLimitPolicy("reset-request", parse("5 per hour"), parse("100 per hour"))
RESET_CONFIRM = RateLimitPolicy("reset-confirm", parse("15 per hour"), parse("300 per hour"))


@cache
def get_limiters() -> list[FixedWindowRateLimiter]:
    """Return the limiters in order of preference. The last one counts in this process only."""
    local_limiter = FixedWindowRateLimiter(MemoryStorage())
    redis_url = get_settings().redis_url
    if redis_url is None:
        return [local_limiter]
    redis_storage = RedisStorage(
        f"async+{redis_url}",
        implementation="redispy",
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return [FixedWindowRateLimiter(redis_storage), local_limiter]


async def _consume_limit(limit: RateLimitItem, *identifiers: str) -> None:
    for limiter in get_limiters():
        try:
            if await limiter.hit(limit, *identifiers):
                return
            window = await limiter.get_window_stats(limit, *identifiers)
        except StorageError as error:
            logger.warning("Redis is unavailable; counting per process: %s", error.storage_error)
        else:
            raise RateLimitError(max(1, math.ceil(window.reset_time - time.time())))


async def count_attempt(policy: RateLimitPolicy, email: str, client_address: str) -> None:
    """Count one attempt, and raise RateLimitError if it exceeds either limit of `policy`."""
    await _consume_limit(policy.per_address, policy.name, "address", client_address)
    await _consume_limit(policy.per_account, policy.name, "account", email)


async def clear_account_attempts(policy: RateLimitPolicy, email: str) -> None:
    for limiter in get_limiters():
        try:
            await limiter.clear(policy.per_account, policy.name, "account", email)
        except StorageError as error:
            logger.warning("Redis is unavailable; attempts not cleared: %s", error.storage_error)


async def get_client_address(request: Request) -> str:
    """Return the peer address, which uvicorn takes from X-Forwarded-For behind a trusted proxy."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
