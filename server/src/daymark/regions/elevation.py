"""Reads point elevations from the imported regions."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np
import rasterio
import shapely
from numpy.typing import NDArray
from rasterio.transform import rowcol
from rasterio.windows import Window
from sqlalchemy.orm import Session

from daymark.regions.projection import project_geometry
from daymark.regions.service import find_regions

BLOCK_SIZE_PIXELS = 256


def sample_elevations(
    session: Session, coordinates: Sequence[tuple[float, float]]
) -> list[float | None]:
    """Return the elevation in metres at each (longitude, latitude); None where it is unknown."""
    if not coordinates:
        return []
    points = np.array(coordinates, dtype=np.float64)
    elevations = np.full(len(points), np.nan)
    for region in find_regions(session, project_geometry(shapely.MultiPoint(points).envelope)):
        is_missing = np.isnan(elevations)
        elevations[is_missing] = _sample_raster(region.elevation_path, points[is_missing])
    return [None if np.isnan(elevation) else float(elevation) for elevation in elevations]


def _sample_raster(path: Path, points: NDArray[np.float64]) -> NDArray[np.float64]:
    """Interpolate bilinearly, reading one block at a time. Points without data give NaN."""
    elevations = np.full(len(points), np.nan)
    with rasterio.open(path) as dataset:
        positions = np.column_stack(rowcol(dataset.transform, *points.T, op=float))
        is_inside = ((positions >= 0) & (positions <= dataset.shape)).all(axis=1)
        # A pixel's value applies to its centre.
        positions = (positions - 0.5).clip(0, np.subtract(dataset.shape, 1))
        origins = positions.astype(int) // BLOCK_SIZE_PIXELS * BLOCK_SIZE_PIXELS
        for origin in np.unique(origins[is_inside], axis=0):
            is_in_block = is_inside & (origins == origin).all(axis=1)
            window = Window(origin[1], origin[0], BLOCK_SIZE_PIXELS + 1, BLOCK_SIZE_PIXELS + 1)
            block = dataset.read(1, window=window, masked=True).filled(np.nan)
            elevations[is_in_block] = _interpolate_bilinear(block, positions[is_in_block] - origin)
    return elevations


def _interpolate_bilinear(
    grid: NDArray[np.float32], positions: NDArray[np.float64]
) -> NDArray[np.float64]:
    top, left = np.floor(positions).astype(int).T
    bottom, right = np.ceil(positions).astype(int).T
    row_fraction, column_fraction = (positions % 1).T
    upper = grid[top, left] * (1 - column_fraction) + grid[top, right] * column_fraction
    lower = grid[bottom, left] * (1 - column_fraction) + grid[bottom, right] * column_fraction
    return np.asarray(upper * (1 - row_fraction) + lower * row_fraction)
