"""Roads and paths: least-cost lines over the terrain, which zigzag where it is steep."""

from dataclasses import dataclass
from itertools import combinations, pairwise
from math import dist

import numpy as np
import shapely
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra
from scipy.spatial import Delaunay
from shapely.geometry.base import BaseGeometry

from demo.region.grid import (
    Feature,
    FloatArray,
    compute_distance_field,
    generate_noise,
    list_grid_edges,
    sample_field,
    smooth_line,
)
from demo.region.places import AUTHORED, AUTHORED_PLACES, Place
from demo.region.terrain import Terrain

SEARCH_MARGIN_M = 550
SETTLEMENT_KINDS = {"town", "village", "hamlet", "farm"}

Ways = dict[tuple[str, str], Feature]
"""Ways by the names of their first and last place."""


@dataclass(frozen=True)
class RoutingProfile:
    step_m: int
    preferred_gradient: float


PROFILES_BY_HIGHWAY = {
    "primary": RoutingProfile(110, 0.07),
    "secondary": RoutingProfile(100, 0.08),
    "tertiary": RoutingProfile(90, 0.095),
    "cycleway": RoutingProfile(70, 0.07),
    "unclassified": RoutingProfile(90, 0.12),
    "track": RoutingProfile(80, 0.15),
    "path": RoutingProfile(55, 0.24),
}


def generate_ways(terrain: Terrain, places: list[Place], random: np.random.Generator) -> Ways:
    """Build the authored ways, and link each generated place to its neighbours."""
    river_distances = compute_distance_field(np.vstack(list(terrain.rivers.values())))
    tarn_distances = compute_distance_field(shapely.get_coordinates(terrain.tarn))
    ground_costs = (
        np.exp(0.3 * generate_noise(random, 130))
        + 3 * (river_distances < 120)
        + 100 * ((terrain.lake_depths > -90) | (tarn_distances == 0))
    )

    def build_way(start: Place, end: Place, tags: dict[str, str]) -> Feature:
        profile = PROFILES_BY_HIGHWAY[tags["highway"]]
        ends = np.array([start.point, end.point])
        return Feature(_find_line(terrain.elevations, ground_costs, ends, profile), tags)

    ways: Ways = {}
    for way in AUTHORED["ways"]:
        tags = {"highway": way["highway"], "name": way["name"]}
        for start, end in pairwise(AUTHORED_PLACES[name] for name in way["places"]):
            ways[start.name, end.name] = build_way(start, end, tags)
    for start, end in _pair_neighbours(places):
        if start.name not in AUTHORED_PLACES or end.name not in AUTHORED_PLACES:
            tags = {"highway": _choose_highway(terrain, start, end)}
            ways[start.name, end.name] = build_way(start, end, tags)
    return ways


def _pair_neighbours(places: list[Place]) -> list[tuple[Place, Place]]:
    """Return the Urquhart graph: a triangulation without the longest side of each triangle."""
    points = [place.point for place in places]
    sides: set[tuple[int, int]] = set()
    longest_sides = set()
    for triangle in Delaunay(points).simplices:
        pairs = list(combinations(sorted(triangle), 2))
        sides.update(pairs)
        longest_sides.add(max(pairs, key=lambda pair: dist(points[pair[0]], points[pair[1]])))
    return [(places[start], places[end]) for start, end in sorted(sides - longest_sides)]


def _choose_highway(terrain: Terrain, start: Place, end: Place) -> str:
    points = np.linspace(start.point, end.point, 20)
    mean_slope = sample_field(terrain.slopes, points).mean()
    if mean_slope < 0.34 and {start.kind, end.kind} <= SETTLEMENT_KINDS:
        return "unclassified"
    is_lowland = sample_field(terrain.elevations, points).max() < 1_500
    return "track" if mean_slope < 0.4 and is_lowland else "path"


def _find_line(
    elevations: FloatArray, ground_costs: FloatArray, ends: FloatArray, profile: RoutingProfile
) -> BaseGeometry:
    """Run Dijkstra's algorithm between the two points of `ends`, on a grid around them."""
    west, south = ends.min(axis=0) - SEARCH_MARGIN_M
    east, north = ends.max(axis=0) + SEARCH_MARGIN_M
    grid = np.mgrid[west : east : profile.step_m, south : north : profile.step_m]
    points = grid.reshape(2, -1).T
    heights = sample_field(elevations, points)

    tails, heads = list_grid_edges(grid.shape[1:], reach=3)
    lengths = np.hypot(*(axis[heads] - axis[tails] for axis in points.T))
    steepness = ((heights[heads] - heights[tails]) / lengths / profile.preferred_gradient) ** 2
    point_costs = sample_field(ground_costs, points)
    costs = lengths * (point_costs[tails] + point_costs[heads] + 2 * steepness**2)
    graph = csr_array((costs, (tails, heads)), shape=(len(points), len(points)))

    start_index, end_index = (np.hypot(*(points - end).T).argmin() for end in ends)
    _, next_indices = dijkstra(graph, directed=False, indices=end_index, return_predecessors=True)
    indices = [start_index]
    while indices[-1] != end_index:
        indices.append(next_indices[indices[-1]])
    line = np.vstack((ends[0], points[indices[1:-1]], ends[1]))
    return shapely.LineString(smooth_line(line, 3)).simplify(0.7)
