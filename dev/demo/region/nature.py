"""Vegetation, rock and water."""

from collections.abc import Iterator

import numpy as np
import shapely

from demo.region.geography import LAKE_NAME, TARN_NAME
from demo.region.grid import (
    CELL_POINTS,
    Feature,
    blur_field,
    compute_distance_field,
    generate_noise,
    smooth_line,
    trace_polygons,
)
from demo.region.places import Place
from demo.region.terrain import OUTLET, Terrain
from demo.region.ways import SETTLEMENT_KINDS

TREE_LINE_M = 1_820
MIN_STREAM_AREA_CELLS = 32


def generate_landcover(
    terrain: Terrain, places: list[Place], random: np.random.Generator
) -> Iterator[Feature]:
    """Zone the land by altitude and slope. Each field is positive where its cover grows."""
    settlements = np.array([place.point for place in places if place.kind in SETTLEMENT_KINDS])
    patches = generate_noise(random, 260)
    altitudes = terrain.elevations + 75 * generate_noise(random, 220)
    above_trees = (altitudes - TREE_LINE_M) / 100
    convexity = (terrain.elevations - blur_field(terrain.elevations, 250)) / 22

    clearings = (420 - compute_distance_field(settlements)) / 100 - patches
    forest = np.min(
        [-above_trees, np.minimum((terrain.slopes - 0.2) * 9, 1.3) + patches, -clearings], axis=0
    )
    rock = np.minimum(above_trees - 2.5, above_trees - 6.2 + convexity)
    fields_by_tag = {
        ("landuse", "forest"): forest,
        ("landuse", "meadow"): np.min([-forest, -above_trees, (altitudes - 900) / 100], axis=0),
        ("landuse", "vineyard"): np.minimum(-forest - 0.7, (850 - altitudes) / 100),
        ("natural", "scrub"): np.minimum(above_trees, 0.6 + patches - above_trees),
        ("natural", "grassland"): np.min(
            [above_trees, above_trees - 0.6 - patches, 4.2 - above_trees, -rock], axis=0
        ),
        ("natural", "scree"): np.minimum(above_trees - 4.2, -rock),
        ("natural", "bare_rock"): rock,
    }
    for (key, value), field in fields_by_tag.items():
        yield from (Feature(polygon, {key: value}) for polygon in trace_polygons(field))


def generate_water(terrain: Terrain, random: np.random.Generator) -> Iterator[Feature]:
    yield Feature(terrain.tarn, {"natural": "water", "name": TARN_NAME})
    yield Feature(terrain.lake, {"natural": "water", "name": LAKE_NAME})
    rivers = {name: shapely.LineString(points) for name, points in terrain.rivers.items()}
    for name, river in rivers.items():
        yield Feature(river.difference(terrain.lake), {"waterway": "river", "name": name})

    water = shapely.union_all([terrain.lake, *rivers.values()]).simplify(5)
    for cell_indices in _trace_streams(terrain):
        points = CELL_POINTS[cell_indices]
        if terrain.receivers[cell_indices[-1]] == OUTLET:
            points[-1] = shapely.shortest_line(shapely.Point(points[-1]), water).coords[1]
        points[1:-1] += random.normal(0, 15, points[1:-1].shape)
        yield Feature(shapely.LineString(smooth_line(points)), {"waterway": "stream"})


def _trace_streams(terrain: Terrain) -> Iterator[list[int]]:
    """Yield the cell indices of each reach, from a source or a confluence down to the next."""
    is_stream = (terrain.drainage_areas >= MIN_STREAM_AREA_CELLS) & (terrain.receivers != OUTLET)
    inflow_counts = np.bincount(terrain.receivers[is_stream], minlength=OUTLET)
    for start_index in np.flatnonzero(is_stream & (inflow_counts != 1)).tolist():
        indices = [start_index, terrain.receivers[start_index]]
        while is_stream[indices[-1]] and inflow_counts[indices[-1]] == 1:
            indices.append(terrain.receivers[indices[-1]])
        yield indices
