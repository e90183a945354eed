"""Derivation of the track that travellers receive from the one that the operator publishes."""

import math

import numpy as np
from sqlalchemy.orm import Session

from daymark.backoffice.schemas import DirectionInput, TrackInput
from daymark.errors import InvalidInputError
from daymark.gpx.elevation import fill_missing_elevations
from daymark.gpx.statistics import Position, compute_statistics
from daymark.tracks.projection import MAX_OFFSET_M, TrackProjector
from daymark.tracks.schemas import Direction, Poi, Track, TrackImage

# Both are about 0.1 m.
COORDINATE_DECIMALS = 6
ELEVATION_DECIMALS = 1
# Route notes round their distances, so the last direction may lie slightly beyond the end.
MAX_DISTANCE_RATIO = 1.05


def build_track_document(
    session: Session, track_id: str, version: int, track_input: TrackInput
) -> Track:
    geometry = _round_geometry(fill_missing_elevations(session, track_input.geometry))
    statistics = compute_statistics(geometry)
    if statistics.distance_m == 0:
        raise InvalidInputError("geometry has a length of 0 m", ("body", "geometry"))
    gain_m = statistics.gain_m if track_input.gain_m is None else track_input.gain_m
    loss_m = statistics.loss_m if track_input.loss_m is None else track_input.loss_m
    if gain_m is None or loss_m is None:
        raise InvalidInputError(
            "geometry has no elevations and no imported region covers it: "
            "import its region, or state gainM and lossM",
            ("body", "geometry"),
        )
    return Track(
        id=track_id,
        version=version,
        grading=track_input.grading,
        duration_min=track_input.duration_min,
        distance_m=statistics.distance_m,
        gain_m=gain_m,
        loss_m=loss_m,
        description=track_input.description,
        geometry=geometry,
        directions=_build_directions(track_id, geometry, track_input.directions),
        pois=[
            Poi(id=f"{track_id}:poi-{seq}", track_id=track_id, **dict(poi))
            for seq, poi in enumerate(track_input.pois, start=1)
        ],
        images=[
            TrackImage(id=f"{track_id}:image-{seq}", track_id=track_id, **dict(image))
            for seq, image in enumerate(track_input.images, start=1)
        ],
    )


def _round_geometry(geometry: list[Position]) -> list[Position]:
    lons, lats, elevations = np.array(geometry, dtype=np.float64).T
    return [
        (lon, lat, None if math.isnan(elevation) else elevation)
        for lon, lat, elevation in zip(
            lons.round(COORDINATE_DECIMALS).tolist(),
            lats.round(COORDINATE_DECIMALS).tolist(),
            elevations.round(ELEVATION_DECIMALS).tolist(),
            strict=True,
        )
    ]


def _build_directions(
    track_id: str, geometry: list[Position], direction_inputs: list[DirectionInput]
) -> list[Direction]:
    projector = TrackProjector(geometry)
    directions: list[Direction] = []
    for index, direction_input in enumerate(direction_inputs):
        previous_distance_m = directions[-1].at_distance_m if directions else None
        distance_m = _locate_direction(projector, direction_input, index, previous_distance_m)
        directions.append(
            Direction(
                id=f"{track_id}:direction-{index + 1}",
                track_id=track_id,
                seq=index + 1,
                at_distance_m=distance_m,
                text=direction_input.text,
            )
        )
    return directions


def _locate_direction(
    projector: TrackProjector,
    direction: DirectionInput,
    index: int,
    previous_distance_m: int | None,
) -> int:
    location = ("body", "directions", index)
    min_distance_m = previous_distance_m or 0
    if direction.lon is not None and direction.lat is not None:
        distance_m = projector.locate_point(direction.lon, direction.lat, previous_distance_m)
        if distance_m is None:
            raise InvalidInputError(
                f"lat {direction.lat}, lon {direction.lon} is more than {MAX_OFFSET_M} m from the "
                f"track after {min_distance_m} m; directions must be listed in travel order",
                location,
            )
        return distance_m

    distance_m = direction.at_distance_m or 0
    if not min_distance_m <= distance_m <= projector.length_m * MAX_DISTANCE_RATIO:
        raise InvalidInputError(
            f"atDistanceM {distance_m} must be between the previous direction's {min_distance_m} "
            f"and the track's length of {projector.length_m}",
            (*location, "atDistanceM"),
        )
    return min(distance_m, projector.length_m)
