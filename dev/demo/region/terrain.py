"""An eroded landscape that drains into the rivers of geography.py."""

from dataclasses import dataclass

import numpy as np
import shapely
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra
from shapely.geometry.base import BaseGeometry

from demo.region.geography import (
    LAKE_AXIS_KM,
    LAKE_ELEVATION_M,
    RIVERS,
    TARN_AXIS_KM,
    ControlPoints,
)
from demo.region.grid import (
    CELL_POINTS,
    CELL_SIZE_M,
    CELL_Y,
    GRID_SHAPE,
    FloatArray,
    IndexArray,
    blur_field,
    compute_distance_field,
    find_cells,
    generate_noise,
    list_grid_edges,
    sample_field,
    smooth_line,
    trace_polygons,
)

EROSION_ITERATION_COUNT = 30
CONCAVITY = 0.33
NEIGHBOUR_OFFSETS = [(row, column) for row in (-1, 0, 1) for column in (-1, 0, 1) if row or column]
OUTLET = GRID_SHAPE[0] * GRID_SHAPE[1]
"""The receiver of river and lake cells: one past the last cell index."""


@dataclass(frozen=True)
class Terrain:
    elevations: FloatArray
    slopes: FloatArray
    receivers: IndexArray
    """For each cell index, the index of the cell that it drains into."""
    drainage_areas: FloatArray
    """For each cell index, the number of cells that drain through it."""
    rivers: dict[str, FloatArray]
    lake: BaseGeometry
    tarn: BaseGeometry
    lake_depths: FloatArray
    """Positive in the lake; on land, roughly minus the distance to its shore in metres."""


def generate_terrain(random: np.random.Generator) -> Terrain:
    """Solve the stream power law for its steady state: slope = steepness / area^CONCAVITY."""
    meanders = [blur_field(generate_noise(random, 450), 120) * 190 for _ in "xy"]
    rivers = {name: _trace_river(points, meanders) for name, points in RIVERS.items()}
    river_points = np.vstack(list(rivers.values()))
    lake_distances = compute_distance_field(smooth_line(np.array(LAKE_AXIS_KM) * 1000, 5))
    lake_depths = 600 + 170 * generate_noise(random, 350) - lake_distances

    water_levels = np.zeros(GRID_SHAPE)
    water_levels[find_cells(river_points)] = river_points[:, 2]
    water_levels[lake_depths > -CELL_SIZE_M] = LAKE_ELEVATION_M
    water_distances = compute_distance_field(CELL_POINTS[water_levels.ravel() > 0])

    relief = np.interp(
        CELL_Y, (8_000, 19_000, 25_000, 32_000, 42_000), (0.34, 0.48, 0.85, 1.08, 1.1)
    )
    valley_floors = np.interp(water_distances, (150, 600), (0.12, 1))
    steepness = relief * valley_floors * (1 + 0.16 * generate_noise(random, 1500))

    elevations = _generate_initial_surface(water_levels, random)
    for _ in range(EROSION_ITERATION_COUNT):
        receivers, step_lengths = _choose_receivers(elevations, random)
        receivers[water_levels.ravel() > 0] = OUTLET
        areas = _accumulate_downstream(receivers)
        slopes = steepness.ravel() * np.minimum(0.66, 1.15 / areas**CONCAVITY)
        # A stream flatter than its river would cut a deeper channel beside it.
        slopes = np.maximum(slopes, 0.1 * relief.ravel())
        rises = np.where(receivers == OUTLET, water_levels.ravel(), slopes * step_lengths)
        elevations = _sum_to_outlet(receivers, rises).reshape(GRID_SHAPE)

    elevations = blur_field(elevations, 85) + 3 * steepness * generate_noise(random, 90)
    tarn = shapely.LineString(np.array(TARN_AXIS_KM) * 1000).buffer(55)
    elevations = _level_ground(elevations, tarn)
    return Terrain(
        elevations=elevations,
        slopes=np.hypot(*np.gradient(elevations, CELL_SIZE_M)),
        receivers=receivers,
        drainage_areas=areas,
        rivers={name: points[:, :2] for name, points in rivers.items()},
        lake=max(trace_polygons(lake_depths), key=lambda polygon: polygon.area),
        tarn=tarn,
        lake_depths=lake_depths,
    )


def _trace_river(control_points: ControlPoints, meanders: list[FloatArray]) -> FloatArray:
    points = smooth_line(np.array(control_points) * (1000.0, 1000.0, 1.0), 7)
    points[:, :2] += np.column_stack([sample_field(field, points[:, :2]) for field in meanders])
    return points


def _level_ground(elevations: FloatArray, area: BaseGeometry) -> FloatArray:
    distances = compute_distance_field(shapely.get_coordinates(area))
    level = sample_field(elevations, area.centroid.coords)
    return np.asarray(level + (elevations - level) * np.interp(distances, (0, 300), (0, 1)))


def _generate_initial_surface(water_levels: FloatArray, random: np.random.Generator) -> FloatArray:
    """Return the least-cost distance to water through rock of random hardness.

    It has branching valleys and no local minimum on land, and erosion introduces none.
    """
    hardness = np.exp(1.1 * generate_noise(random, 700)).ravel()
    starts, ends = list_grid_edges(GRID_SHAPE, reach=1)
    costs = hardness[starts] * np.hypot(*(CELL_POINTS[ends] - CELL_POINTS[starts]).T)
    graph = csr_array((costs, (starts, ends)), shape=(OUTLET, OUTLET))
    distances = dijkstra(graph, directed=False, indices=np.flatnonzero(water_levels), min_only=True)
    return np.asarray(distances.reshape(GRID_SHAPE))


def _choose_receivers(
    elevations: FloatArray, random: np.random.Generator
) -> tuple[IndexArray, FloatArray]:
    """Return a lower neighbour of each cell, and its distance. Random weights hide the grid."""
    offsets = np.array(NEIGHBOUR_OFFSETS)
    lengths = np.hypot(*offsets.T) * CELL_SIZE_M
    padded = np.pad(elevations, 1, constant_values=np.inf)
    slopes = np.array(
        [
            (elevations - np.roll(padded, -offset, axis=(0, 1))[1:-1, 1:-1]).ravel() / length
            for offset, length in zip(offsets, lengths, strict=True)
        ]
    )
    choices = np.argmax(slopes * random.uniform(0.1, 1, slopes.shape), axis=0)
    return np.arange(OUTLET) + (offsets @ (GRID_SHAPE[1], 1))[choices], lengths[choices]


def _accumulate_downstream(receivers: IndexArray) -> FloatArray:
    """Count the cells upstream of each cell by pointer jumping: each pass doubles the reach."""
    targets = np.append(receivers, OUTLET)
    counts = np.ones(OUTLET + 1)
    while (targets != OUTLET).any():
        counts += np.bincount(targets, weights=counts)
        targets = targets[targets]
    return counts[:OUTLET]


def _sum_to_outlet(receivers: IndexArray, values: FloatArray) -> FloatArray:
    """Sum `values` along each cell's flow path by pointer jumping."""
    targets = np.append(receivers, OUTLET)
    sums = np.append(values, 0.0)
    while (targets != OUTLET).any():
        sums += sums[targets]
        targets = targets[targets]
    return sums[:OUTLET]
