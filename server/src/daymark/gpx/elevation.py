"""Complete a geometry's elevations from the imported regions."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from daymark.gpx.statistics import Position
from daymark.regions.elevation import sample_elevations


def fill_missing_elevations(session: Session, geometry: Sequence[Position]) -> list[Position]:
    """Sample each missing elevation. A point outside every region keeps None."""
    coordinates = [(lon, lat) for lon, lat, elevation in geometry if elevation is None]
    if not coordinates:
        return list(geometry)
    samples = iter(sample_elevations(session, coordinates))
    return [
        (lon, lat, next(samples) if elevation is None else elevation)
        for lon, lat, elevation in geometry
    ]
