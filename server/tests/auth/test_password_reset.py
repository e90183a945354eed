import secrets
from datetime import UTC, datetime
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import select, update

from daymark.auth import tasks
from daymark.auth.models import PasswordReset
from tests.auth.support import log_in, refresh_tokens
from tests.factories import create_user
from tests.processes import find_free_port
from tests.smtp_server import run_smtp_server

NEW_PASSWORD = secrets.token_urlsafe(12)


@pytest.fixture(autouse=True)
def mailbox(settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_host", "127.0.0.1")
    monkeypatch.setattr(settings, "smtp_port", find_free_port())
    monkeypatch.setattr(settings, "smtp_security", "none")
    with run_smtp_server(settings.smtp_port) as mailbox:
        yield mailbox


@pytest.fixture
def code(client, user, mailbox):
    request_reset(client, user.email)
    return mailbox.get_latest_code()


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, email, code, new_password=NEW_PASSWORD):
    body = {"email": email, "code": code, "newPassword": new_password}
    return client.post("/auth/password-reset/confirm", json=body)


def test_mailed_code_sets_the_password(client, user, code):
    assert confirm_reset(client, user.email, code).status_code == 204
    assert log_in(client, user.email, NEW_PASSWORD).status_code == 200


def test_mail_goes_to_the_normalized_address(client, user, mailbox):
    request_reset(client, " Traveller@Example.com ")

    assert [message["To"] for message in mailbox.messages] == [user.email]


def test_user_published_without_a_password_can_set_one(client, session, mailbox):
    email = create_user(session).email
    request_reset(client, email)

    confirm_reset(client, email, mailbox.get_latest_code())

    assert log_in(client, email, NEW_PASSWORD).status_code == 200


def test_response_does_not_reveal_whether_the_address_exists(client, user):
    responses = [request_reset(client, email) for email in (user.email, "unknown@example.com")]

    assert {(response.status_code, response.content) for response in responses} == {(202, b"")}


def test_unknown_address_gets_no_mail(client, mailbox):
    request_reset(client, "unknown@example.com")

    assert mailbox.messages == []


def test_code_is_stored_hashed(session, code):
    assert code not in session.scalars(select(PasswordReset.code_hash)).one()


def test_code_works_once(client, user, code):
    confirm_reset(client, user.email, code)

    assert confirm_reset(client, user.email, code).status_code == 400


def test_expired_code_is_rejected(client, session, user, code):
    session.execute(update(PasswordReset).values(expires_at=datetime.now(UTC)))
    session.commit()

    assert confirm_reset(client, user.email, code).status_code == 400


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 400)])
def test_code_allows_five_attempts(client, user, code, failure_count, expected_status):
    wrong_code = "111111" if code == "000000" else "000000"
    for _ in range(failure_count):
        confirm_reset(client, user.email, wrong_code)

    assert confirm_reset(client, user.email, code).status_code == expected_status


def test_code_is_rejected_after_the_address_changed(client, backoffice, user, code):
    backoffice.publish_user(user.id, email="corrected@example.com")

    assert confirm_reset(client, "corrected@example.com", code).status_code == 400


def test_reset_revokes_refresh_tokens(client, user, token_pair, code):
    confirm_reset(client, user.email, code)

    assert refresh_tokens(client, token_pair["refresh_token"]).status_code == 401


def test_reset_lifts_the_login_limit_of_the_account(client, user, code):
    for _ in range(11):
        log_in(client, user.email, "wrong password")

    confirm_reset(client, user.email, code)

    assert log_in(client, user.email, NEW_PASSWORD).status_code == 200


def test_rejected_password_is_not_echoed(client, user, code):
    response = confirm_reset(client, user.email, code, new_password="qzx7")

    assert response.status_code == 422
    assert "qzx7" not in response.text


def test_refused_delivery_is_retried(client, user, mailbox):
    mailbox.refusal_count = 2

    request_reset(client, user.email)

    assert confirm_reset(client, user.email, mailbox.get_latest_code()).status_code == 204


def test_mail_is_not_sent_in_clear_text_when_starttls_is_required(
    client, user, mailbox, settings, monkeypatch
):
    monkeypatch.setattr(settings, "smtp_security", "starttls")
    monkeypatch.setattr(tasks.send_password_reset, "max_retries", 0)

    request_reset(client, user.email)

    assert mailbox.messages == []


def test_broker_outage_is_reported_as_temporary(client, user, monkeypatch):
    monkeypatch.setattr(tasks.send_password_reset, "delay", Mock(side_effect=OperationalError))

    assert request_reset(client, user.email).status_code == 503


def test_reset_requests_are_limited_per_account(client, user):
    status_codes = [request_reset(client, user.email).status_code for _ in range(6)]

    assert status_codes == [202] * 5 + [429]
