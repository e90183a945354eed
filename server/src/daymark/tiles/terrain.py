"""Hillshade and contours for one metatile, computed from the regions' elevation models."""

import math
from collections.abc import Iterator, Sequence
from pathlib import Path

import contourpy
import mercantile
import numpy as np
import rasterio
import shapely
from mercantile import Tile
from numpy.typing import NDArray
from PIL import Image
from rasterio.enums import Resampling
from rasterio.transform import from_origin, rowcol
from rasterio.warp import reproject

from daymark.regions.feature_store import StoredFeature
from daymark.regions.projection import (
    WORLD_WIDTH_M,
    Bounds,
    expand_bounds,
    get_mercator_scale,
    get_resolution,
)

MARGIN_CELLS = 3
GDAL_CACHE_BYTES = 64 * 2**20
WEB_MERCATOR = rasterio.CRS.from_epsg(3857)

# Zoom: metres between contours, and between labelled index contours.
CONTOUR_INTERVALS_M = {11: (200, 1000), 12: (100, 500), 13: (50, 200), 14: (20, 100), 15: (20, 100)}

SUN_ALTITUDE = math.radians(48)
MAX_SHADOW_OPACITY = 0.42
# Above 1, level ground stays light.
SHADOW_GAMMA = 1.4


class Terrain:
    """Elevations on a grid that is aligned across metatiles, so that their edges match."""

    def __init__(self, elevation_paths: Sequence[Path], bounds: Bounds, zoom: int) -> None:
        self._zoom = zoom
        cell_size_points = 4 if zoom >= 13 else 2
        self._cell_size = cell_size_points * get_resolution(zoom)
        west, _, east, north = expand_bounds(bounds, MARGIN_CELLS * self._cell_size)
        cell_count = round((east - west) / self._cell_size)
        center_offsets = (np.arange(cell_count) + 0.5) * self._cell_size
        self._x = west + center_offsets
        self._y = north - center_offsets
        self._transform = from_origin(west, north, self._cell_size, self._cell_size)
        self._elevations = np.full((cell_count, cell_count), np.nan, dtype=np.float32)
        with rasterio.Env(GDAL_CACHEMAX=GDAL_CACHE_BYTES):
            for path in elevation_paths:
                self._read_elevations(path)
        self._shadow = self._compute_shadow()

    def build_shadow_mask(self, tile: Tile, size_pixels: int) -> Image.Image:
        """Return the opacity of the hillshade for each pixel of `tile`."""
        west, south, east, north = mercantile.xy_bounds(tile)
        (top, bottom), (left, right) = rowcol(
            self._transform, [west, east], [north, south], op=np.rint
        )
        return self._shadow.resize(
            (size_pixels, size_pixels), Image.Resampling.BILINEAR, box=(left, top, right, bottom)
        )

    def trace_contours(self) -> Iterator[StoredFeature]:
        known_elevations = self._elevations[~np.isnan(self._elevations)]
        if self._zoom not in CONTOUR_INTERVALS_M or known_elevations.size == 0:
            return
        interval, index_interval = CONTOUR_INTERVALS_M[self._zoom]
        generator = contourpy.contour_generator(self._x, self._y, self._elevations)
        lowest_level = max(math.ceil(known_elevations.min() / interval), 1) * interval
        for level in range(lowest_level, math.ceil(known_elevations.max()), interval):
            kind = "index" if level % index_interval == 0 else "intermediate"
            for line in generator.lines(level):
                geometry_wkb = shapely.LineString(np.asarray(line)).wkb
                yield StoredFeature("contours", 0, kind, str(level), geometry_wkb)

    def _compute_shadow(self) -> Image.Image:
        """Return the shadow opacity of each cell under light from the north-west."""
        south_slope, east_slope = self._get_slopes()
        illumination = (
            math.sin(SUN_ALTITUDE)
            + math.cos(SUN_ALTITUDE) * (east_slope + south_slope) / math.sqrt(2)
        ) / np.sqrt(1 + east_slope**2 + south_slope**2)
        opacity = (1 - illumination).clip(0, 1) ** SHADOW_GAMMA * MAX_SHADOW_OPACITY
        return Image.fromarray(np.rint(opacity * 255).astype(np.uint8))

    def _get_slopes(self) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
        """Return the rise per ground metre towards the south and the east; 0 where unknown."""
        ground_cell_sizes = np.array([[self._cell_size / get_mercator_scale(y)] for y in self._y])
        # Coarse cells average slopes away, so low zooms exaggerate the relief.
        exaggeration = 1.2 ** max(12 - self._zoom, 0)
        south_rise, east_rise = np.nan_to_num(np.gradient(self._elevations * exaggeration))
        return south_rise / ground_cell_sizes, east_rise / ground_cell_sizes

    def _read_elevations(self, path: Path) -> None:
        """Resample the overview of `path` that best matches the cell size onto the grid."""
        cell_size_degrees = self._cell_size / WORLD_WIDTH_M * 360
        with rasterio.open(path) as dataset:
            finer_overview_count = sum(
                factor * dataset.res[0] <= cell_size_degrees for factor in dataset.overviews(1)
            )
        with rasterio.open(path, overview_level=finer_overview_count - 1) as dataset:
            reproject(
                rasterio.band(dataset, 1),
                self._elevations,
                dst_transform=self._transform,
                dst_crs=WEB_MERCATOR,
                dst_nodata=np.nan,
                init_dest_nodata=False,
                resampling=Resampling.cubic_spline,
                # GDAL otherwise derives the kernel size from each window, which leaves seams.
                XSCALE=1,
                YSCALE=1,
            )
