from typing import Annotated

from fastapi import Depends, Path
from sqlalchemy import select

from daymark.auth.dependencies import CurrentUserId
from daymark.database import DatabaseSession
from daymark.errors import NotFoundError
from daymark.schemas import IDENTIFIER_PATTERN
from daymark.trips.models import Trip

TripId = Annotated[str, Path(alias="tripId", pattern=IDENTIFIER_PATTERN)]


def get_owned_trip(trip_id: TripId, user_id: CurrentUserId, session: DatabaseSession) -> Trip:
    """Load the caller's trip. Another user's trip is indistinguishable from a missing one."""
    trip = session.scalar(select(Trip).where(Trip.id == trip_id, Trip.user_id == user_id))
    if trip is None:
        raise NotFoundError(f"Trip {trip_id} does not exist")
    return trip


OwnedTrip = Annotated[Trip, Depends(get_owned_trip)]
