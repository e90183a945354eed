from unittest.mock import Mock

import bcrypt
import pytest

from daymark.auth.passwords import password_context
from tests.auth.support import PASSWORD, get_profile, log_in
from tests.factories import create_user


def test_login_returns_a_token_for_the_user(client, user, token_pair):
    assert get_profile(client, token_pair["access_token"]).json()["id"] == str(user.id)


def test_address_matches_regardless_of_case_and_surrounding_spaces(client, user):
    assert log_in(client, "  Traveller@EXAMPLE.com\u00a0").status_code == 200


@pytest.mark.parametrize(
    ("email", "password"),
    [
        pytest.param("traveller@example.com", "wrong password", id="wrong password"),
        pytest.param("unknown@example.com", PASSWORD, id="unknown address"),
        pytest.param("traveller\0@example.com", PASSWORD, id="malformed address"),
        pytest.param("traveller@example.com", "x" * 5000, id="oversized password"),
    ],
)
def test_bad_credentials_get_one_answer(client, user, email, password):
    response = log_in(client, email, password)

    assert response.status_code == 401
    assert response.json() == {"detail": "Email or password is incorrect"}


def test_unknown_address_costs_the_same_hashing_as_a_wrong_password(client, user, monkeypatch):
    log_in(client, "warm-up@example.com")
    hash_spy = Mock(wraps=bcrypt.hashpw)
    monkeypatch.setattr(bcrypt, "hashpw", hash_spy)

    log_in(client, user.email, "wrong password")
    log_in(client, "unknown@example.com")

    known_cost, unknown_cost = (call.args[1][:7] for call in hash_spy.call_args_list)
    assert known_cost == unknown_cost


def test_user_without_a_password_cannot_log_in(client, session):
    assert log_in(client, create_user(session).email).status_code == 401


def test_characters_after_byte_72_of_a_password_count(client, session):
    user = create_user(session, password_hash=password_context.hash("x" * 80 + "a"))

    assert log_in(client, user.email, "x" * 80 + "b").status_code == 401
