"""Distance, gain and loss of a line geometry."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

Position = tuple[float, float, float | None]
"""Longitude and latitude in degrees, and the elevation in metres where it is known."""

EARTH_RADIUS_M = 6_371_008.8
SAMPLE_INTERVAL_M = 10
MAX_SAMPLE_COUNT = 100_000
MEDIAN_RADIUS_SAMPLES = 3
AVERAGE_RADIUS_SAMPLES = 5


@dataclass(frozen=True)
class TrackStatistics:
    """`gain_m` and `loss_m` are None when fewer than two points have an elevation."""

    distance_m: int
    gain_m: int | None
    loss_m: int | None


def compute_cumulative_distances(geometry: Sequence[Position]) -> NDArray[np.float64]:
    """Return the haversine distance in metres from the first point to each point."""
    lon = np.radians([position[0] for position in geometry])
    lat = np.radians([position[1] for position in geometry])
    haversines = (
        np.sin(np.diff(lat) / 2) ** 2
        + np.cos(lat[:-1]) * np.cos(lat[1:]) * np.sin(np.diff(lon) / 2) ** 2
    )
    segment_lengths = 2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(np.clip(haversines, 0, 1)))
    return np.concatenate(([0.0], np.cumsum(segment_lengths)))


def compute_statistics(geometry: Sequence[Position]) -> TrackStatistics:
    """Return the length of `geometry`, and the gain and loss of its smoothed profile."""
    distances = compute_cumulative_distances(geometry)
    distance_m = round(float(distances[-1]))
    elevations = np.array([position[2] for position in geometry], dtype=np.float64)
    is_known = ~np.isnan(elevations)
    if is_known.sum() < 2:
        return TrackStatistics(distance_m, gain_m=None, loss_m=None)

    changes = np.diff(_smooth_profile(distances[is_known], elevations[is_known]))
    return TrackStatistics(
        distance_m,
        gain_m=round(float(changes[changes > 0].sum())),
        loss_m=round(float(-changes[changes < 0].sum())),
    )


def _smooth_profile(
    distances: NDArray[np.float64], elevations: NDArray[np.float64]
) -> NDArray[np.float64]:
    """Resample by distance, remove spikes with a median, and remove noise with an average.

    Resampling makes the result independent of how densely the source placed its points.
    """
    sample_count = int((distances[-1] - distances[0]) / SAMPLE_INTERVAL_M) + 2
    sample_distances = np.linspace(distances[0], distances[-1], min(sample_count, MAX_SAMPLE_COUNT))
    profile = np.interp(sample_distances, distances, elevations)

    padded = np.pad(profile, MEDIAN_RADIUS_SAMPLES, mode="edge")
    medians = np.median(sliding_window_view(padded, 2 * MEDIAN_RADIUS_SAMPLES + 1), axis=1)

    # A whole window of padding keeps the first and last elevation, so gain - loss is exact.
    window_size = 2 * AVERAGE_RADIUS_SAMPLES + 1
    padded = np.pad(medians, window_size, mode="edge")
    return np.asarray(sliding_window_view(padded, window_size).mean(axis=1), dtype=np.float64)
