"""Conversion of coordinates to a distance along a track."""

from collections.abc import Sequence

import numpy as np

from daymark.gpx.statistics import EARTH_RADIUS_M, Position, compute_cumulative_distances

MAX_OFFSET_M = 100
# Offsets that differ by less than this cannot tell two passes of the track apart.
OFFSET_TOLERANCE_M = 10
# Projections further apart than this, measured along the track, belong to different passes.
PASS_SEPARATION_M = 50
METRES_PER_DEGREE = EARTH_RADIUS_M * np.pi / 180


class TrackProjector:
    def __init__(self, geometry: Sequence[Position]) -> None:
        self._coordinates = np.array([position[:2] for position in geometry])
        self._distances = compute_cumulative_distances(geometry)
        self.length_m = round(float(self._distances[-1]))

    def locate_point(self, lon: float, lat: float, previous_distance_m: int | None) -> int | None:
        """Return the distance at which the track passes the point after `previous_distance_m`.

        Where the track passes more than once, as on an out-and-back day, the next pass is taken.
        Return None if the rest of the track stays more than MAX_OFFSET_M away.
        """
        scale = METRES_PER_DEGREE * np.array([np.cos(np.radians(lat)), 1])
        vertices = (self._coordinates - (lon, lat)) * scale
        starts, vectors = vertices[:-1], np.diff(vertices, axis=0)
        squared_lengths = np.maximum((vectors**2).sum(axis=1), np.finfo(float).eps)
        fractions = np.clip(-(starts * vectors).sum(axis=1) / squared_lengths, 0, 1)
        offsets = np.linalg.norm(starts + fractions[:, None] * vectors, axis=1)
        distances = self._distances[:-1] + fractions * np.diff(self._distances)

        min_distance_m = previous_distance_m or 0
        offsets[distances < min_distance_m - OFFSET_TOLERANCE_M] = np.inf
        if offsets.min() > MAX_OFFSET_M:
            return None

        indexes = np.flatnonzero(offsets <= offsets.min() + OFFSET_TOLERANCE_M)
        pass_starts = np.flatnonzero(np.diff(distances[indexes]) > PASS_SEPARATION_M) + 1
        candidates = [
            max(min_distance_m, round(float(distances[segments[offsets[segments].argmin()]])))
            for segments in np.split(indexes, pass_starts)
        ]
        is_same_point_again = candidates[0] == previous_distance_m and len(candidates) > 1
        return candidates[1] if is_same_point_again else candidates[0]
