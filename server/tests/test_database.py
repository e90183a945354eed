import anyio
from sqlalchemy import select

from daymark.database import fetch_row, get_engine


def test_fetch_row_returns_a_transactional_connection_to_the_pool(settings):
    get_engine().dispose()

    anyio.run(fetch_row, select(1))

    with get_engine().connect() as connection:
        assert connection.connection.driver_connection.autocommit is False
