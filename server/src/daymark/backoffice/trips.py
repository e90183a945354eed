"""Publishing of trips."""

import hashlib
from datetime import UTC, datetime
from itertools import pairwise

from sqlalchemy import delete
from sqlalchemy.orm import Session

from daymark.backoffice.references import References, check_image_urls, check_track_ids
from daymark.backoffice.schemas import BackofficeTrip, TripDayInput, TripInput
from daymark.errors import InvalidInputError, NotFoundError
from daymark.live_updates.service import notify_trip_changed
from daymark.packages.models import Package
from daymark.packages.service import build_backoffice_package, request_package_build
from daymark.ratings.service import record_booked_days
from daymark.trips.models import ItineraryItem, Trip, TripDay
from daymark.trips.schemas import TripBase
from daymark.trips.service import load_days
from daymark.users.models import User


def get_trip(session: Session, trip_id: str) -> BackofficeTrip:
    trip = session.get(Trip, trip_id)
    if trip is None:
        raise NotFoundError(f"Trip {trip_id} does not exist")
    return BackofficeTrip(
        **dict(TripBase.model_validate(trip)),
        user_id=trip.user_id,
        package=build_backoffice_package(session.get(Package, trip_id)),
        days=load_days(session, trip_id),
    )


def publish_trip(session: Session, trip_id: str, trip_input: TripInput) -> BackofficeTrip:
    """Create or replace a trip. Republishing the same document only retries a failed package."""
    _check_days(trip_input.days)
    _check_references(session, trip_input)
    content_sha256 = hashlib.sha256(trip_input.model_dump_json().encode()).hexdigest()
    trip = session.get(Trip, trip_id) or Trip(id=trip_id, user_id=trip_input.user_id)
    if trip.content_sha256 != content_sha256:
        trip.content_sha256 = content_sha256
        _store_trip(session, trip, trip_input)
    request_package_build(session, [trip_id])
    return get_trip(session, trip_id)


def delete_trip(session: Session, trip_id: str) -> None:
    notify_trip_changed(session, [trip_id])
    session.execute(delete(Trip).where(Trip.id == trip_id))


def _check_days(days: list[TripDayInput]) -> None:
    for index, (previous_day, day) in enumerate(pairwise(days), start=1):
        if day.date <= previous_day.date:
            raise InvalidInputError(
                f"{day.date} must be later than the previous day's {previous_day.date}",
                ("body", "days", index, "date"),
            )
        if any(earlier_day.key == day.key for earlier_day in days[:index]):
            raise InvalidInputError(
                f"{day.key!r} is the key of an earlier day", ("body", "days", index, "key")
            )


def _check_references(session: Session, trip_input: TripInput) -> None:
    if session.get(User, trip_input.user_id) is None:
        raise InvalidInputError(f"User {trip_input.user_id} does not exist", ("body", "userId"))
    track_ids: References = {}
    image_urls: References = {("coverImageUrl",): trip_input.cover_image_url}
    for day_index, day in enumerate(trip_input.days):
        track_ids["days", day_index, "trackId"] = day.track_id
        for item_index, item in enumerate(day.items):
            image_urls["days", day_index, "items", item_index, "imageUrl"] = item.image_url
    check_track_ids(session, track_ids)
    check_image_urls(session, image_urls)


def _store_trip(session: Session, trip: Trip, trip_input: TripInput) -> None:
    if trip.user_id != trip_input.user_id:
        # To the previous owner, this is a deletion.
        notify_trip_changed(session, [trip.id])
    trip.user_id = trip_input.user_id
    trip.title = trip_input.title
    trip.activity = trip_input.activity
    trip.start_date = trip_input.days[0].date
    trip.end_date = trip_input.days[-1].date
    trip.time_zone = trip_input.time_zone
    trip.cover_image_url = trip_input.cover_image_url
    trip.support_phone = trip_input.support_phone
    trip.updated_at = datetime.now(UTC)
    session.add(trip)

    session.execute(delete(TripDay).where(TripDay.trip_id == trip.id))
    session.add_all(
        _build_day(trip.id, day_number, day)
        for day_number, day in enumerate(trip_input.days, start=1)
    )
    session.flush()
    record_booked_days(session, trip.id)
    notify_trip_changed(session, [trip.id])


def _build_day(trip_id: str, day_number: int, day: TripDayInput) -> TripDay:
    day_id = f"{trip_id}:{day.key}"
    return TripDay(
        id=day_id,
        trip_id=trip_id,
        day_number=day_number,
        **day.model_dump(by_alias=False, exclude={"key", "items"}),
        items=[
            ItineraryItem(id=f"{day_id}:{seq}", seq=seq, **dict(item))
            for seq, item in enumerate(day.items, start=1)
        ],
    )
