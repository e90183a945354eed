from pathlib import Path

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.config import Config
from alembic.migration import MigrationContext
from sqlalchemy import create_engine, inspect

from daymark.models import metadata
from tests.database import create_temporary_database

ALEMBIC_CONFIG = Config(Path(__file__).parents[1] / "alembic.ini")


@pytest.fixture
def migrated_engine(settings, monkeypatch):
    with create_temporary_database() as database_url:
        url = settings.model_copy(update={"database_url": database_url}).sqlalchemy_url
        engine = create_engine(url)
        monkeypatch.setattr("daymark.database.get_engine", lambda: engine)
        command.upgrade(ALEMBIC_CONFIG, "head")
        yield engine
        engine.dispose()


def test_migrations_match_the_models(migrated_engine):
    with migrated_engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_migrations_can_be_reverted(migrated_engine):
    command.downgrade(ALEMBIC_CONFIG, "base")

    assert inspect(migrated_engine).get_table_names() == ["alembic_version"]
