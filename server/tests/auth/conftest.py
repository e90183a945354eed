import pytest

from daymark.auth.passwords import password_context
from tests.auth.support import PASSWORD, log_in
from tests.factories import create_user


@pytest.fixture
def user(session):
    password_hash = password_context.hash(PASSWORD)
    return create_user(session, email="traveller@example.com", password_hash=password_hash)


@pytest.fixture
def token_pair(client, user):
    return log_in(client, user.email).json()
