import secrets

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from daymark.auth.passwords import password_context
from daymark.auth.rate_limits import get_limiters
from daymark.backoffice.api_keys import create_api_key
from daymark.database import get_engine
from daymark.main import create_app
from daymark.models import metadata
from daymark.settings import Settings, get_settings
from daymark.worker import celery_app
from tests.backoffice_client import BackofficeClient
from tests.database import create_temporary_database
from tests.factories import build_auth_headers, create_user


@pytest.fixture(scope="session")
def engine(tmp_path_factory):
    """Configure the process for a database of its own. Celery tasks run inline."""
    with create_temporary_database() as database_url, pytest.MonkeyPatch.context() as patch:
        for field_name in Settings.model_fields:
            patch.delenv(field_name.upper(), raising=False)
        patch.setenv("ENVIRONMENT", "development")
        patch.setenv("DATABASE_URL", database_url)
        patch.setenv("SECRET_KEY", secrets.token_hex(32))
        patch.setenv("STORAGE_DIRECTORY", str(tmp_path_factory.mktemp("storage")))
        patch.setenv("PGOPTIONS", "-c synchronous_commit=off")
        get_settings.cache_clear()
        celery_app.conf.task_always_eager = True
        password_context.update(bcrypt_sha256__rounds=4)
        metadata.create_all(get_engine())
        yield get_engine()
        get_engine().dispose()


@pytest.fixture
def settings(engine, tmp_path, monkeypatch):
    """The process settings, with an empty storage directory."""
    monkeypatch.setattr(get_settings(), "storage_directory", tmp_path / "storage")
    return get_settings()


@pytest.fixture
def session(engine, settings):
    """A session on empty tables. Commit to make rows visible to routes and tasks."""
    with Session(engine, expire_on_commit=False) as session:
        yield session
    with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture(scope="session")
def running_client(engine):
    with TestClient(create_app()) as client:
        yield client


@pytest.fixture
def client(running_client, session):
    get_limiters.cache_clear()
    return running_client


@pytest.fixture
def user(session):
    return create_user(session)


@pytest.fixture
def auth_headers(user):
    return build_auth_headers(user)


@pytest.fixture
def api_key_headers(session):
    key = create_api_key(session, "tests")
    session.commit()
    return {"X-API-Key": key}


@pytest.fixture
def backoffice(client, api_key_headers):
    return BackofficeClient(client, api_key_headers)
