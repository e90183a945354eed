"""Temporary PostgreSQL databases for tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

# Only the server and the credentials are used; the database that DATABASE_URL names is untouched.
SERVER_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql://localhost/daymark")


def _build_database_url(name: str) -> str:
    url = SERVER_URL.set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def _execute_statement(statement: sql.Composed) -> None:
    with psycopg.connect(_build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Create an empty database with a random name, yield its URL and drop it."""
    name = f"daymark_test_{secrets.token_hex(6)}"
    _execute_statement(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    try:
        yield _build_database_url(name)
    finally:
        _execute_statement(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))
