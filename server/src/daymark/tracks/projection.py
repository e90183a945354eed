"""Conversion of coordinates to a distance along a track."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from daymark.gpx.statistics import EARTH_RADIUS_M, Position, compute_cumulative_distances

MAX_OFFSET_M = 100
# Offsets that differ by less than this cannot tell two passes of the track apart.
OFFSET_TOLERANCE_M = 10
# Projections further apart than this, measured along the track, belong to different passes.
PASS_SEPARATION_M = 50
METRES_PER_DEGREE = EARTH_RADIUS_M * np.pi / 180


class TrackProjector:
    def __init__(self, geometry: Sequence[Position]) -> None:
        coordinates = np.array(geometry, dtype=np.float64, order="F")[:, :2]
        self._starts, self._ends = coordinates[:-1], coordinates[1:]
        self._west, self._south = np.minimum(self._starts, self._ends).T
        self._east, self._north = np.maximum(self._starts, self._ends).T
        self._distances = compute_cumulative_distances(geometry)
        self.length_m = round(float(self._distances[-1]))

    def locate_point(self, lon: float, lat: float, previous_distance_m: int | None) -> int | None:
        """Return the distance at which the track passes the point after `previous_distance_m`.

        Where the track passes more than once, as on an out-and-back day, the next pass is taken.
        Return None if the rest of the track stays more than MAX_OFFSET_M away.
        """
        offsets, distances = self._project_onto_nearby_segments(lon, lat)
        min_distance_m = previous_distance_m or 0
        offsets[distances < min_distance_m - OFFSET_TOLERANCE_M] = np.inf
        if offsets.min(initial=np.inf) > MAX_OFFSET_M:
            return None

        indexes = np.flatnonzero(offsets <= offsets.min() + OFFSET_TOLERANCE_M)
        pass_starts = np.flatnonzero(np.diff(distances[indexes]) > PASS_SEPARATION_M) + 1
        candidates = [
            max(min_distance_m, round(float(distances[segments[offsets[segments].argmin()]])))
            for segments in np.split(indexes, pass_starts)
        ]
        is_same_point_again = candidates[0] == previous_distance_m and len(candidates) > 1
        return candidates[1] if is_same_point_again else candidates[0]

    def _project_onto_nearby_segments(
        self, lon: float, lat: float
    ) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
        """Return the point's offset from each nearby segment, and its distance along the track."""
        scale = METRES_PER_DEGREE * np.array([np.cos(np.radians(lat)), 1])
        lon_margin, lat_margin = MAX_OFFSET_M / scale
        indexes = np.flatnonzero(
            (self._west <= lon + lon_margin)
            & (self._east >= lon - lon_margin)
            & (self._south <= lat + lat_margin)
            & (self._north >= lat - lat_margin)
        )
        starts = (self._starts[indexes] - (lon, lat)) * scale
        vectors = (self._ends[indexes] - self._starts[indexes]) * scale
        squared_lengths = np.maximum((vectors**2).sum(axis=1), np.finfo(float).eps)
        fractions = np.clip(-(starts * vectors).sum(axis=1) / squared_lengths, 0, 1)
        offsets = np.linalg.norm(starts + fractions[:, None] * vectors, axis=1)
        start_distances, end_distances = self._distances[indexes], self._distances[indexes + 1]
        return offsets, start_distances + fractions * (end_distances - start_distances)
