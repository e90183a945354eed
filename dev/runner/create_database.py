"""Create the database of DATABASE_URL if it is missing, and print "created" if it was."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

CONNECT_TIMEOUT_SECONDS = 5


def create_database(database_url: str) -> None:
    url = make_url(database_url)
    try:
        with psycopg.connect(
            database_url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if connection.execute(query, [url.database]).fetchone() is None:
                name = sql.Identifier(str(url.database))
                connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
                print("created")
    except psycopg.Error as error:
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        raise SystemExit(
            f"Cannot use PostgreSQL at {url} ({reason}): start it, or set "
            "DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/daymark"
        ) from error


if __name__ == "__main__":
    create_database(os.environ["DATABASE_URL"])
