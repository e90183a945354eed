"""Publishing of tracks."""

from datetime import UTC, datetime

from sqlalchemy import select, update
from sqlalchemy.orm import Session, undefer

from daymark.backoffice.references import References, check_image_urls
from daymark.backoffice.schemas import TrackInput
from daymark.backoffice.track_document import build_track_document
from daymark.errors import ConflictError, NotFoundError
from daymark.live_updates.service import notify_trip_changed
from daymark.packages.service import request_package_build
from daymark.schemas import get_image_sha256
from daymark.tracks.models import DeletedTrack, Track
from daymark.trips.models import Trip, TripDay


def get_track(session: Session, track_id: str) -> Track:
    track = session.get(Track, track_id)
    if track is None:
        raise NotFoundError(f"Track {track_id} does not exist")
    return track


def publish_track(session: Session, track_id: str, track_input: TrackInput) -> Track:
    """Create or replace a track. Its version rises only if its document changes."""
    image_urls = _collect_image_urls(track_input)
    check_image_urls(session, image_urls)
    track = session.get(Track, track_id, options=[undefer(Track.document)])
    if track is None:
        deleted_track = session.get(DeletedTrack, track_id)
        track = Track(id=track_id, version=deleted_track.version if deleted_track else 0)

    document = build_track_document(session, track_id, track.version, track_input)
    if document.model_dump_json().encode() == track.document:
        return track

    track.version = document.version = track.version + 1
    track.document = document.model_dump_json().encode()
    track.image_sha256s = sorted({get_image_sha256(url) for url in image_urls.values() if url})
    session.add(track)
    _mark_trips_changed(session, track_id)
    return track


def _collect_image_urls(track_input: TrackInput) -> References:
    image_urls: References = {}
    for index, image in enumerate(track_input.images):
        image_urls["images", index, "url"] = image.url
    for index, poi in enumerate(track_input.pois):
        image_urls["pois", index, "imageUrl"] = poi.image_url
    return image_urls


def _mark_trips_changed(session: Session, track_id: str) -> None:
    trip_ids = session.scalars(
        update(Trip)
        .where(Trip.id.in_(select(TripDay.trip_id).where(TripDay.track_id == track_id)))
        .values(updated_at=datetime.now(UTC))
        .returning(Trip.id)
    ).all()
    if trip_ids:
        request_package_build(session, trip_ids)
        notify_trip_changed(session, trip_ids)


def delete_track(session: Session, track_id: str) -> None:
    track = session.get(Track, track_id)
    if track is None:
        return
    trip_id = session.scalar(select(TripDay.trip_id).where(TripDay.track_id == track_id).limit(1))
    if trip_id is not None:
        raise ConflictError(f"Track {track_id} is used by trip {trip_id}")
    session.merge(DeletedTrack(id=track_id, version=track.version))
    session.delete(track)
