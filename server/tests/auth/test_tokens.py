import secrets
from datetime import timedelta

from jose import jwt

from daymark.auth import tokens
from tests.auth.support import get_profile, log_in, refresh_tokens


def rotate_token(client, token_pair):
    return refresh_tokens(client, token_pair["refresh_token"]).json()


def log_out(client, refresh_token):
    return client.post("/auth/logout", json={"refreshToken": refresh_token})


def test_refresh_returns_a_working_access_token(client, token_pair):
    assert get_profile(client, rotate_token(client, token_pair)["access_token"]).status_code == 200


def test_refresh_whose_response_was_lost_can_be_repeated(client, token_pair):
    rotate_token(client, token_pair)
    rotate_token(client, token_pair)

    repeated_pair = rotate_token(client, token_pair)

    assert refresh_tokens(client, repeated_pair["refresh_token"]).status_code == 200


def test_refresh_token_is_rejected_once_its_successor_was_used(client, token_pair):
    rotate_token(client, rotate_token(client, token_pair))

    assert refresh_tokens(client, token_pair["refresh_token"]).status_code == 401


def test_reuse_of_a_superseded_token_revokes_its_descendants(client, token_pair):
    latest_pair = rotate_token(client, rotate_token(client, token_pair))

    refresh_tokens(client, token_pair["refresh_token"])

    assert refresh_tokens(client, latest_pair["refresh_token"]).status_code == 401


def test_logout_revokes_the_refresh_token(client, token_pair):
    log_out(client, token_pair["refresh_token"])

    assert refresh_tokens(client, token_pair["refresh_token"]).status_code == 401


def test_logout_leaves_other_devices_signed_in(client, user, token_pair):
    other_pair = log_in(client, user.email).json()

    log_out(client, token_pair["refresh_token"])

    assert refresh_tokens(client, other_pair["refresh_token"]).status_code == 200


def test_logout_with_an_invalid_token_succeeds(client):
    assert log_out(client, "invalid").status_code == 204


def test_refresh_token_is_not_an_access_token(client, token_pair):
    headers = {"Authorization": f"Bearer {token_pair['refresh_token']}"}

    assert client.get("/trips", headers=headers).status_code == 401


def test_access_token_is_not_a_refresh_token(client, token_pair):
    assert refresh_tokens(client, token_pair["access_token"]).status_code == 401


def test_expired_access_token_is_rejected(client, user, monkeypatch):
    monkeypatch.setattr(tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=-2))

    assert get_profile(client, tokens.encode_access_token(user.id)).status_code == 401


def test_expired_refresh_token_is_rejected(client, user, monkeypatch):
    monkeypatch.setattr(tokens, "REFRESH_TOKEN_LIFETIME", timedelta(seconds=-2))
    refresh_token = log_in(client, user.email).json()["refresh_token"]

    assert refresh_tokens(client, refresh_token).status_code == 401


def test_token_signed_with_another_secret_is_rejected(client, token_pair):
    claims = jwt.get_unverified_claims(token_pair["access_token"])

    assert get_profile(client, jwt.encode(claims, secrets.token_hex(32))).status_code == 401
