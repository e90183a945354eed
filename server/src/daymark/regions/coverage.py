"""Estimates the area that an extract covers.

Extracts follow borders, so their bounding box includes land that has no data.
"""

import math

import numpy as np
import rasterio.features
import shapely
from rasterio.transform import from_origin
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

CELL_SIZE_M = 1000
MAX_GAP_M = 12_000


class CoverageGrid:
    """Records which cells of a Web Mercator extent contain a road, trail, ferry or stream."""

    def __init__(self, extent: shapely.Polygon) -> None:
        self._west, south, east, self._north = extent.bounds
        row_count = math.ceil((self._north - south) / CELL_SIZE_M)
        column_count = math.ceil((east - self._west) / CELL_SIZE_M)
        self._cells = np.zeros((row_count, column_count), dtype=np.uint8)

    def add_line(self, line: BaseGeometry) -> None:
        x, y = shapely.get_coordinates(line.segmentize(CELL_SIZE_M)).T
        indices = (np.column_stack((self._north - y, x - self._west)) // CELL_SIZE_M).astype(int)
        rows, columns = indices[((indices >= 0) & (indices < self._cells.shape)).all(axis=1)].T
        self._cells[rows, columns] = 1

    def build_polygon(self) -> BaseGeometry:
        """Return the occupied cells, with gaps up to MAX_GAP_M closed and holes filled."""
        transform = from_origin(self._west, self._north, CELL_SIZE_M, CELL_SIZE_M)
        outlines = rasterio.features.shapes(self._cells, mask=self._cells, transform=transform)
        dilated = shapely.union_all(
            [shape(outline).buffer(MAX_GAP_M / 2) for outline, _ in outlines]
        )
        filled = shapely.union_all(
            [shapely.Polygon(polygon.exterior) for polygon in shapely.get_parts(dilated)]
        )
        return filled.buffer(CELL_SIZE_M / 2 - MAX_GAP_M / 2).simplify(CELL_SIZE_M / 4)
