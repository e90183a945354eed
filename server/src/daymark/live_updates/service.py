"""Publication of trip changes through PostgreSQL NOTIFY."""

from collections.abc import Collection

from sqlalchemy import ARRAY, Text, any_, func, literal, select
from sqlalchemy.orm import Session

from daymark.trips.models import Trip

CHANNEL = "trip_changed"


def notify_trip_changed(session: Session, trip_ids: Collection[str]) -> None:
    """Notify the current owner of each trip. PostgreSQL delivers on commit, never on rollback.

    The payload is "<user id> <trip id>". Call this before deleting a trip.
    """
    payload = func.concat(Trip.user_id, " ", Trip.id)
    is_changed = Trip.id == any_(literal(list(trip_ids), ARRAY(Text)))
    session.execute(select(func.pg_notify(CHANNEL, payload)).where(is_changed))
