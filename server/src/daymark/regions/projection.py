"""Conversion between WGS 84 degrees and Web Mercator metres (EPSG:3857)."""

import math

import mercantile
import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

EARTH_RADIUS_M = 6_378_137
WORLD_WIDTH_M = 2 * math.pi * EARTH_RADIUS_M
MAX_LATITUDE = 85.05
TILE_SIZE_POINTS = 256
MAX_ZOOM = 15

Bounds = tuple[float, float, float, float]
"""West, south, east, north."""


def project_coordinates(coordinates: NDArray[np.float64]) -> NDArray[np.float64]:
    """Convert rows of (longitude, latitude) to rows of Web Mercator (x, y)."""
    longitudes = np.radians(coordinates[:, 0])
    latitudes = np.radians(coordinates[:, 1].clip(-MAX_LATITUDE, MAX_LATITUDE))
    return np.column_stack(
        (EARTH_RADIUS_M * longitudes, EARTH_RADIUS_M * np.arcsinh(np.tan(latitudes)))
    )


def project_geometry(geometry: BaseGeometry) -> BaseGeometry:
    return shapely.transform(geometry, project_coordinates)


def get_mercator_scale(y: float) -> float:
    """Return the Web Mercator metres per ground metre at northing `y`."""
    return math.cosh(y / EARTH_RADIUS_M)


def expand_bounds(bounds: Bounds, margin: float) -> Bounds:
    west, south, east, north = bounds
    return west - margin, south - margin, east + margin, north + margin


def format_bounds(geometry: BaseGeometry) -> str:
    """Describe the bounds of a Web Mercator geometry in degrees."""
    west, south = mercantile.lnglat(*geometry.bounds[:2])
    east, north = mercantile.lnglat(*geometry.bounds[2:])
    return f"west {west:.4f}, south {south:.4f}, east {east:.4f}, north {north:.4f}"


def get_resolution(zoom: float) -> float:
    """Return the Web Mercator metres per screen point at `zoom`."""
    return WORLD_WIDTH_M / TILE_SIZE_POINTS / math.pow(2, zoom)


def get_zoom(resolution: float) -> float:
    """Return the fractional zoom at which a screen point spans `resolution` metres."""
    return math.log2(get_resolution(0) / resolution)
