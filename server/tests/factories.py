"""Functions that insert and commit rows without going through the back-office API."""

from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

from daymark.auth.tokens import encode_access_token
from daymark.tracks import schemas
from daymark.tracks.models import Track
from daymark.trips.models import ItineraryItem, Trip, TripDay
from daymark.users.models import User

GEOMETRY = [(1.53, 42.55, 1300.0), (1.53, 42.56, 1400.0), (1.54, 42.56, 1350.0)]


def create_user(session, **fields):
    user_id = uuid4()
    defaults = {"id": user_id, "email": f"{user_id.hex}@example.com", "display_name": "Traveller"}
    user = User(**defaults | fields)
    session.add(user)
    session.commit()
    return user


def build_auth_headers(user):
    return {"Authorization": f"Bearer {encode_access_token(user.id)}"}


def create_track(session, track_id="ridge", *, version=1, geometry=GEOMETRY, image_sha256s=()):
    """Insert a track, or replace the one with `track_id`."""
    document = schemas.Track(
        id=track_id,
        version=version,
        grading=2,
        duration_min=45,
        distance_m=1931,
        gain_m=100,
        loss_m=50,
        description="",
        geometry=geometry,
        directions=[],
        pois=[],
        images=[],
    ).model_dump_json()
    track = session.merge(
        Track(
            id=track_id,
            version=version,
            document=document.encode(),
            image_sha256s=list(image_sha256s),
        )
    )
    session.commit()
    return track


def create_trip(session, user, trip_id="trip-1", *, track_ids=(None,), items=(), **fields):
    """Insert a trip with one day for each of `track_ids`. `items` are column values for day 1."""
    start_date = fields.pop("start_date", date(2040, 6, 1))
    days = [
        TripDay(
            id=f"{trip_id}:day-{index + 1}",
            day_number=index + 1,
            date=start_date + timedelta(days=index),
            overview="",
            start_name="Start",
            end_name="End",
            track_id=track_id,
        )
        for index, track_id in enumerate(track_ids)
    ]
    item_defaults = {"kind": "accommodation", "title": "Hotel", "details": ""}
    days[0].items = [
        ItineraryItem(id=f"{days[0].id}:{seq}", seq=seq, **item_defaults | item)
        for seq, item in enumerate(items, start=1)
    ]
    defaults = {
        "title": "Valley walk",
        "activity": "walking",
        "start_date": start_date,
        "end_date": days[-1].date,
        "time_zone": "Europe/Andorra",
        "content_sha256": "",
        "updated_at": datetime.now(UTC),
    }
    trip = Trip(id=trip_id, user_id=user.id, days=days, **defaults | fields)
    session.add(trip)
    session.commit()
    return trip
