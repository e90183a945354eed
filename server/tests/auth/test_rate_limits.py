import socket
from dataclasses import replace

from limits import parse

from daymark.auth import rate_limits
from tests.auth.support import log_in


def fail_logins(client, email, count):
    return [log_in(client, email, "wrong password").status_code for _ in range(count)]


def test_account_is_limited_after_ten_failures(client, user):
    assert fail_logins(client, user.email, 11) == [401] * 10 + [429]


def test_limited_response_says_when_to_retry(client, user):
    fail_logins(client, user.email, 10)

    assert 0 < int(log_in(client, user.email).headers["Retry-After"]) <= 15 * 60


def test_other_spellings_of_an_address_share_its_limit(client, user):
    fail_logins(client, user.email, 10)

    assert log_in(client, f" {user.email.upper()}").status_code == 429


def test_successful_login_resets_the_account_limit(client, user):
    fail_logins(client, user.email, 9)
    log_in(client, user.email)

    assert fail_logins(client, user.email, 10) == [401] * 10


def test_group_on_one_address_is_not_limited(client, user):
    for index in range(30):
        fail_logins(client, f"guest{index}@example.com", 2)

    assert log_in(client, user.email).status_code == 200


def test_client_address_is_limited_across_accounts(client, monkeypatch):
    policy = replace(rate_limits.LOGIN, per_address=parse("2 per hour"))
    monkeypatch.setattr(rate_limits, "LOGIN", policy)

    status_codes = [log_in(client, f"guest{index}@example.com").status_code for index in range(3)]

    assert status_codes == [401, 401, 429]


def test_limits_hold_while_redis_is_unreachable(client, user, settings, monkeypatch):
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        port = refusing_socket.getsockname()[1]
        monkeypatch.setattr(settings, "redis_url", f"redis://127.0.0.1:{port}")

        assert fail_logins(client, user.email, 11) == [401] * 10 + [429]
