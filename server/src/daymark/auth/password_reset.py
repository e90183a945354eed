"""One-time codes for setting a new password."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from daymark.auth.models import PasswordReset, RefreshTokenFamily
from daymark.settings import get_settings
from daymark.users.models import User

CODE_LIFETIME_MINUTES = 30
MAX_ATTEMPT_COUNT = 5


def _hash_code(email: str, code: str) -> str:
    """Return a keyed hash, because an unkeyed hash of six digits is trivial to reverse.

    Including `email` invalidates a pending code when the user's address changes.
    """
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), f"reset:{email}:{code}".encode(), "sha256").hexdigest()


def create_reset_code(session: Session, user: User) -> str:
    """Return a new code for `user`. It replaces any pending one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": _hash_code(user.email, code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.execute(
        insert(PasswordReset)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[PasswordReset.user_id], set_=values)
    )
    return code


def redeem_reset_code(session: Session, email: str, code: str, password_hash: str) -> bool:
    """Set the password and revoke every refresh token. Return False if `code` is not valid."""
    row = session.execute(
        select(User, PasswordReset).join(PasswordReset).where(User.email == email).with_for_update()
    ).one_or_none()
    if row is None:
        return False
    user, reset = row
    if reset.attempt_count >= MAX_ATTEMPT_COUNT or reset.expires_at < datetime.now(UTC):
        return False
    if not hmac.compare_digest(reset.code_hash, _hash_code(email, code)):
        reset.attempt_count += 1
        return False

    user.password_hash = password_hash
    session.delete(reset)
    session.execute(delete(RefreshTokenFamily).where(RefreshTokenFamily.user_id == user.id))
    return True
