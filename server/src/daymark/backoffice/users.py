"""Publishing of travellers."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from daymark.backoffice.schemas import UserInput
from daymark.errors import ConflictError, NotFoundError
from daymark.live_updates.service import notify_trip_changed
from daymark.trips.models import Trip
from daymark.users.models import User


def get_user(session: Session, user_id: UUID) -> User:
    user = session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"User {user_id} does not exist")
    return user


def has_password(session: Session, user_id: UUID) -> bool:
    user = session.get(User, user_id)
    return user is not None and user.has_password


def publish_user(
    session: Session, user_id: UUID, user_input: UserInput, password_hash: str | None
) -> User:
    """Create or update a traveller. An existing password and the settings are kept."""
    owner_id = session.scalar(select(User.id).where(User.email == user_input.email))
    if owner_id not in (None, user_id):
        raise ConflictError(f"The address {user_input.email} belongs to user {owner_id}")
    user = session.get(User, user_id, with_for_update=True) or User(id=user_id)
    user.email = user_input.email
    user.display_name = user_input.display_name
    user.password_hash = user.password_hash or password_hash
    session.add(user)
    return user


def delete_user(session: Session, user_id: UUID) -> None:
    """Delete a traveller. Foreign keys cascade to their trips, ratings, tokens and codes."""
    trip_ids = session.scalars(select(Trip.id).where(Trip.user_id == user_id)).all()
    notify_trip_changed(session, trip_ids)
    session.execute(delete(User).where(User.id == user_id))
