"""Serialization of back-office writes."""

from collections.abc import Callable
from typing import Concatenate

import anyio
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from daymark.database import Parameters, Result, run_in_transaction

ADVISORY_LOCK_ID = int.from_bytes(b"publish")

# Writes wait on this lock first, so that a bulk import occupies one connection per process.
_process_lock = anyio.Lock()


async def run_exclusively(
    function: Callable[Concatenate[Session, Parameters], Result],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    """Like `run_in_transaction`, but one at a time across all processes.

    What a write has checked, such as that a track exists, is therefore still true when it commits.
    """

    def call_with_lock(session: Session) -> Result:
        session.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_ID)))
        return function(session, *args, **kwargs)

    async with _process_lock:
        return await run_in_transaction(call_with_lock)
