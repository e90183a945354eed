"""The region's coordinate system: metres east and north of its south-west corner."""

import math
from dataclasses import dataclass
from itertools import product

import contourpy
import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray
from scipy import ndimage
from shapely.geometry.base import BaseGeometry

FloatArray = NDArray[np.float64]
IndexArray = NDArray[np.intp]

CELL_SIZE_M = 100
GRID_SHAPE = (521, 401)
"""Row 0 is the southern edge."""
HEIGHT_M = (GRID_SHAPE[0] - 1) * CELL_SIZE_M
CELL_Y, CELL_X = np.indices(GRID_SHAPE, dtype=np.float64) * CELL_SIZE_M
CELL_POINTS = np.column_stack((CELL_X.ravel(), CELL_Y.ravel()))
MIN_POLYGON_AREA_M2 = 30_000

# In the open Mediterranean, so that the region overlaps no real extract.
ORIGIN_LON_LAT = (5.3, 41.6)
METRES_PER_DEGREE = (111_195 * math.cos(math.radians(41.85)), 111_195)


@dataclass(frozen=True)
class Feature:
    """A point, line or polygon with its OpenStreetMap tags."""

    geometry: BaseGeometry
    tags: dict[str, str]


def convert_to_lon_lat(points: ArrayLike) -> FloatArray:
    return np.asarray(np.divide(points, METRES_PER_DEGREE) + ORIGIN_LON_LAT)


def sample_field(field: FloatArray, points: ArrayLike) -> FloatArray:
    """Interpolate `field`, which has GRID_SHAPE, at each (x, y) of `points`."""
    columns, rows = np.atleast_2d(points).T / CELL_SIZE_M
    return np.asarray(ndimage.map_coordinates(field, (rows, columns), order=1, mode="nearest"))


def blur_field(field: FloatArray, radius_m: float) -> FloatArray:
    return np.asarray(ndimage.gaussian_filter(field, radius_m / CELL_SIZE_M))


def generate_noise(random: np.random.Generator, feature_size_m: float) -> FloatArray:
    """Return three octaves of smooth noise with a standard deviation of 1."""
    octaves = [blur_field(random.normal(size=GRID_SHAPE), feature_size_m / 3**n) for n in range(3)]
    noise = np.sum([octave / octave.std() / 2**n for n, octave in enumerate(octaves)], axis=0)
    return np.asarray(noise / noise.std())


def find_cells(points: FloatArray) -> tuple[IndexArray, IndexArray]:
    """Return the row and the column indices of the cells nearest to `points`."""
    columns, rows = np.rint(points[:, :2] / CELL_SIZE_M).astype(np.intp).T
    return rows.clip(0, GRID_SHAPE[0] - 1), columns.clip(0, GRID_SHAPE[1] - 1)


def compute_distance_field(points: FloatArray) -> FloatArray:
    """Return each cell's distance in metres to the nearest of `points`."""
    is_empty = np.ones(GRID_SHAPE, dtype=bool)
    is_empty[find_cells(points)] = False
    return np.asarray(ndimage.distance_transform_edt(is_empty) * CELL_SIZE_M)


def list_grid_edges(shape: tuple[int, ...], reach: int) -> tuple[IndexArray, IndexArray]:
    """Return both cell indices of each edge between cells up to `reach` rows or columns apart."""
    indices = np.arange(math.prod(shape)).reshape(shape)
    padded = np.pad(indices, reach, constant_values=-1)
    offsets = [
        offset
        for offset in product(range(-reach, reach + 1), repeat=2)
        if offset > (0, 0) and math.gcd(*offset) == 1
    ]
    neighbours = np.array(
        [np.roll(padded, offset, axis=(0, 1))[reach:-reach, reach:-reach] for offset in offsets]
    )
    is_inside = neighbours >= 0
    return np.broadcast_to(indices, neighbours.shape)[is_inside], neighbours[is_inside]


def smooth_line(points: FloatArray, iteration_count: int = 2) -> FloatArray:
    """Round the corners of a line with Chaikin's algorithm. The end points stay."""
    for _ in range(iteration_count):
        starts, ends = points[:-1], points[1:]
        cuts = np.stack((0.75 * starts + 0.25 * ends, 0.25 * starts + 0.75 * ends), axis=1)
        points = np.vstack((points[0], cuts.reshape(-1, points.shape[1]), points[-1]))
    return points


def trace_polygons(field: FloatArray) -> list[BaseGeometry]:
    """Return the areas in which `field` is positive."""
    generator = contourpy.contour_generator(CELL_X, CELL_Y, field, fill_type="OuterOffset")
    polygons = []
    for points, offsets in zip(*generator.filled(0, np.inf), strict=True):
        shell, *holes = (smooth_line(ring, 1) for ring in np.split(points, offsets[1:-1]))
        holes = [hole for hole in holes if shapely.Polygon(hole).area >= MIN_POLYGON_AREA_M2]
        polygons.append(shapely.Polygon(shell, holes).simplify(4))
    return [polygon for polygon in polygons if polygon.area >= MIN_POLYGON_AREA_M2]
