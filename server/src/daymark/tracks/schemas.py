from typing import Literal

from daymark.gpx.statistics import Position
from daymark.schemas import ApiModel

PoiKind = Literal["poi", "accommodation", "service"]


class Direction(ApiModel):
    id: str
    track_id: str
    seq: int
    at_distance_m: int
    text: str


class Poi(ApiModel):
    id: str
    track_id: str
    kind: PoiKind
    name: str
    text: str
    lat: float
    lon: float
    image_url: str | None


class TrackImage(ApiModel):
    id: str
    track_id: str
    url: str
    caption: str


class Track(ApiModel):
    id: str
    version: int
    grading: int
    duration_min: int
    distance_m: int
    gain_m: int
    loss_m: int
    description: str
    geometry: list[Position]
    directions: list[Direction]
    pois: list[Poi]
    images: list[TrackImage]
