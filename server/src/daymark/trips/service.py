"""Reading of trips. The number of queries does not depend on the number of trips or days."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload, undefer

from daymark.errors import NotFoundError
from daymark.packages.models import Package
from daymark.packages.service import build_package_summary
from daymark.tracks.models import Track
from daymark.tracks.service import serialize_track
from daymark.trips import schemas
from daymark.trips.models import Trip, TripDay


def _select_trips(user_id: UUID) -> Select[Trip, Package]:
    return select(Trip, Package).outerjoin(Package).where(Trip.user_id == user_id)


def _build_summary(trip: Trip, package: Package | None) -> schemas.TripSummary:
    return schemas.TripSummary(
        **dict(schemas.TripBase.model_validate(trip)), package=build_package_summary(package)
    )


def list_trip_summaries(session: Session, user_id: UUID) -> list[schemas.TripSummary]:
    rows = session.execute(_select_trips(user_id).order_by(Trip.start_date, Trip.id))
    return [_build_summary(trip, package) for trip, package in rows]


def load_days(session: Session, trip_id: str) -> list[schemas.TripDay]:
    days = session.scalars(
        select(TripDay)
        .options(joinedload(TripDay.items))
        .where(TripDay.trip_id == trip_id)
        .order_by(TripDay.day_number)
    )
    return [schemas.TripDay.model_validate(day) for day in days.unique()]


def serialize_trip_detail(session: Session, user_id: UUID, trip_id: str) -> bytes:
    """Return the JSON of `schemas.TripDetail` for a trip that `user_id` owns."""
    row = session.execute(_select_trips(user_id).where(Trip.id == trip_id)).one_or_none()
    if row is None:
        raise NotFoundError(f"Trip {trip_id} does not exist")
    itinerary = schemas.TripItinerary(
        **dict(_build_summary(*row)), days=load_days(session, trip_id)
    )
    tracks = session.scalars(
        select(Track)
        .options(undefer(Track.document))
        .where(Track.id.in_({day.track_id for day in itinerary.days}))
        .order_by(Track.id)
    )
    # Tracks are most of the response and are stored as JSON, so they are appended unparsed.
    return b'%b,"tracks":[%b]}' % (
        itinerary.model_dump_json().encode().removesuffix(b"}"),
        b",".join(map(serialize_track, tracks)),
    )
