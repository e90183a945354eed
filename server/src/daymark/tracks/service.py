"""Access to a track's stored document."""

from daymark.tracks import schemas
from daymark.tracks.models import Track


def serialize_track(track: Track) -> bytes:
    """Return the canonical JSON of `track`, identical in the trip detail and in a package."""
    return track.document


def parse_track(track: Track) -> schemas.Track:
    return schemas.Track.model_validate_json(track.document)
