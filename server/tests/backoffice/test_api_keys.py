import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from daymark.backoffice.models import ApiKey
from daymark.cli import app


def run_command(*arguments):
    return CliRunner().invoke(app, arguments)


def get_ratings_status(client, key):
    return client.get("/backoffice/ratings", headers={"X-API-Key": key}).status_code


@pytest.fixture
def key(session):
    return run_command("create-api-key", "bookings").stdout.strip()


def test_created_key_is_accepted(client, key):
    assert get_ratings_status(client, key) == 200


def test_revoked_key_is_rejected(client, key):
    run_command("revoke-api-key", "bookings")

    assert get_ratings_status(client, key) == 401


def test_key_is_stored_hashed(session, key):
    assert key not in session.execute(select(ApiKey.__table__)).one()


def test_keys_are_listed_by_name(key):
    assert run_command("list-api-keys").stdout.startswith("bookings\t")


def test_name_must_be_unique(key):
    assert "already exists" in run_command("create-api-key", "bookings").stderr


def test_revoking_an_unknown_name_fails(session):
    assert run_command("revoke-api-key", "unknown").exit_code == 2


def test_key_is_checked_before_the_body_is_parsed(client):
    headers = {"X-API-Key": "wrong", "Content-Type": "application/json"}

    assert client.put("/backoffice/trips/t", content="{", headers=headers).status_code == 401
