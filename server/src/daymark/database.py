"""Engine, declarative base and transaction scopes."""

from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from typing import Annotated, Any, Concatenate, ParamSpec, TypeVar

import anyio
from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from sqlalchemy import DateTime, Engine, Executable, MetaData, RowMapping, Text, create_engine
from sqlalchemy.orm import DeclarativeBase, Session, registry

from daymark.settings import get_settings

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

# libpq options. Keepalives detect a server that vanished without closing the connection.
CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata, type_annotation_map={str: Text, datetime: DateTime(timezone=True)}
    )


@cache
def get_engine() -> Engine:
    settings = get_settings()
    return create_engine(
        settings.sqlalchemy_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Statement parameters hold personal data and must not reach logged exceptions.
        hide_parameters=True,
        connect_args=CONNECTION_OPTIONS,
    )


@contextmanager
def open_session() -> Iterator[Session]:
    """Yield a session that commits when the block ends and rolls back when it raises."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()


@cache
def _get_connection_semaphore() -> anyio.Semaphore:
    """Return the semaphore on which requests wait for a pooled connection.

    Waiting inside the pool would occupy a worker thread. Under load, waiters would take every
    thread, and the requests that hold the connections could never finish.
    """
    return anyio.Semaphore(get_settings().database_pool_size)


async def _provide_session() -> AsyncIterator[Session]:
    async with _get_connection_semaphore(), contextmanager_in_threadpool(open_session()) as session:
        yield session


# The "function" scope commits and releases the connection before the response is sent.
DatabaseSession = Annotated[Session, Depends(_provide_session, scope="function")]


async def run_in_transaction(
    function: Callable[Concatenate[Session, Parameters], Result],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    """Call `function(session, *args, **kwargs)` on a worker thread, in its own transaction.

    For routes with slow work, such as password hashing, during which no connection may be held.
    """

    def call_function() -> Result:
        with open_session() as session:
            return function(session, *args, **kwargs)

    async with _get_connection_semaphore():
        return await run_in_threadpool(call_function)


async def fetch_row(statement: Executable, **parameters: object) -> RowMapping | None:
    """Return the first row of a read-only `statement`, without a transaction's two round trips."""

    def execute_statement() -> RowMapping | None:
        with get_engine().connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            return connection.execute(statement, parameters).mappings().first()

    async with _get_connection_semaphore():
        return await run_in_threadpool(execute_statement)
