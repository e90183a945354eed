from daymark.gpx.statistics import Position
from daymark.schemas import ApiModel


class GpxWaypoint(ApiModel):
    """Text fields that the file does not give are empty."""

    name: str
    description: str
    type: str
    lat: float
    lon: float


class GpxImport(ApiModel):
    """`gainM` and `lossM` are null when the line has no elevations."""

    name: str
    point_count: int
    distance_m: int
    gain_m: int | None
    loss_m: int | None
    waypoints: list[GpxWaypoint]
    geometry: list[Position]
