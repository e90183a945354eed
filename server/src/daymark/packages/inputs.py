"""The part of a trip that determines its package."""

import hashlib
import json
from collections.abc import Collection
from dataclasses import dataclass, field

from sqlalchemy import select
from sqlalchemy.orm import Session

from daymark.packages.schemas import DayTrack
from daymark.schemas import get_image_sha256
from daymark.tracks.models import Track
from daymark.trips.models import ItineraryItem, Trip, TripDay


@dataclass
class PackageInputs:
    day_tracks: list[DayTrack] = field(default_factory=list)
    image_sha256s: set[str] = field(default_factory=set)
    # The longitude and latitude of itinerary items.
    item_coordinates: set[tuple[float, float]] = field(default_factory=set)

    def compute_sha256(self) -> str:
        document = [
            [day_track.model_dump() for day_track in self.day_tracks],
            sorted(self.image_sha256s),
            sorted(self.item_coordinates),
        ]
        return hashlib.sha256(json.dumps(document).encode()).hexdigest()


def load_package_inputs(session: Session, trip_ids: Collection[str]) -> dict[str, PackageInputs]:
    """Return the inputs by trip id, in three queries for any number of trips."""
    inputs_by_trip_id = {}
    trip_rows = session.execute(select(Trip.id, Trip.cover_image_url).where(Trip.id.in_(trip_ids)))
    for trip_id, cover_image_url in trip_rows:
        inputs = inputs_by_trip_id[trip_id] = PackageInputs()
        if cover_image_url is not None:
            inputs.image_sha256s.add(get_image_sha256(cover_image_url))

    day_rows = session.execute(
        select(TripDay.trip_id, TripDay.id, Track.id, Track.version, Track.image_sha256s)
        .join(TripDay.track)
        .where(TripDay.trip_id.in_(inputs_by_trip_id))
        .order_by(TripDay.day_number)
    )
    for trip_id, day_id, track_id, version, image_sha256s in day_rows:
        inputs = inputs_by_trip_id[trip_id]
        inputs.day_tracks.append(DayTrack(day_id=day_id, track_id=track_id, track_version=version))
        inputs.image_sha256s.update(image_sha256s)

    item_rows = session.execute(
        select(TripDay.trip_id, ItineraryItem.lon, ItineraryItem.lat, ItineraryItem.image_url)
        .join(TripDay.items)
        .where(TripDay.trip_id.in_(inputs_by_trip_id))
    )
    for trip_id, longitude, latitude, image_url in item_rows:
        inputs = inputs_by_trip_id[trip_id]
        if longitude is not None and latitude is not None:
            inputs.item_coordinates.add((longitude, latitude))
        if image_url is not None:
            inputs.image_sha256s.add(get_image_sha256(image_url))
    return inputs_by_trip_id
