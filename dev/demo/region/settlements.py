"""Streets and buildings."""

from collections.abc import Iterator

import numpy as np
import shapely
from shapely import affinity
from shapely.geometry.base import BaseGeometry

from demo.region.grid import Feature, sample_field
from demo.region.places import Place
from demo.region.terrain import Terrain
from demo.region.ways import Ways

RADIUS_M_BY_KIND = {"town": 480, "village": 310, "hamlet": 150, "farm": 55, "chapel": 35}
BLOCK_SIZE_M = 115
MAX_STREET_SLOPE = 0.33
PLOT_WIDTH_M = 24
SETBACK_M = 19


def generate_settlements(
    terrain: Terrain, places: list[Place], ways: Ways, random: np.random.Generator
) -> Iterator[Feature]:
    way_index = shapely.STRtree([way.geometry for way in ways.values()])
    rivers = shapely.MultiLineString([*terrain.rivers.values()]).simplify(5)
    water = shapely.union(rivers.buffer(30), terrain.lake.buffer(30))
    shapely.prepare(water)

    for place in places:
        if place.kind not in RADIUS_M_BY_KIND:
            continue
        area = shapely.Point(place.point).buffer(RADIUS_M_BY_KIND[place.kind])
        streets = [
            street
            for street in _generate_streets(terrain, area, random)
            if not water.intersects(street)
        ]
        through_ways = shapely.intersection(way_index.geometries[way_index.query(area)], area)
        streets = _select_connected(streets, shapely.union_all(through_ways))
        frontage = shapely.union_all([*streets, *through_ways])
        buildings = [
            building
            for building in _generate_buildings(place, frontage, random)
            if not water.intersects(building)
        ]
        yield from (Feature(street, {"highway": "residential"}) for street in streets)
        yield from (Feature(building, {"building": "yes"}) for building in buildings)
        if streets:
            centres = shapely.MultiPoint([building.centroid for building in buildings])
            outline = centres.buffer(75, quad_segs=3).buffer(-45, quad_segs=3)
            yield Feature(outline, {"landuse": "residential"})


def _generate_streets(
    terrain: Terrain, area: BaseGeometry, random: np.random.Generator
) -> list[BaseGeometry]:
    """Return the borders between irregular blocks, where the ground is level enough."""
    west, south, east, north = area.bounds
    if east - west < 4 * BLOCK_SIZE_M:
        return []
    axes = np.arange(west, east, BLOCK_SIZE_M), np.arange(south, north, BLOCK_SIZE_M)
    centres = np.reshape(np.meshgrid(*axes), (2, -1)).T
    blocks = shapely.MultiPoint(centres + random.normal(0, 26, centres.shape))
    rotated_blocks = affinity.rotate(blocks, random.uniform(0, 90))
    return [
        street
        for street in shapely.get_parts(shapely.voronoi_polygons(rotated_blocks, only_edges=True))
        if area.contains(street)
        and sample_field(terrain.slopes, street.coords).max() < MAX_STREET_SLOPE
        and random.random() < 0.85
    ]


def _select_connected(streets: list[BaseGeometry], ways: BaseGeometry) -> list[BaseGeometry]:
    networks = shapely.get_parts(shapely.union_all(streets).buffer(1, quad_segs=1))
    connected_networks = networks[ways.intersects(networks)]
    return [street for street in streets if any(street.intersects(connected_networks))]


def _generate_buildings(
    place: Place, frontage: BaseGeometry, random: np.random.Generator
) -> list[shapely.Polygon]:
    """Line both sides of `frontage` with buildings, which thin out away from the centre."""
    buildings: list[shapely.Polygon] = []
    for street in shapely.get_parts(frontage):
        distances = np.arange(0, street.length, PLOT_WIDTH_M)
        points = shapely.get_coordinates(shapely.line_interpolate_point(street, distances))
        for point, along in zip(points[1:], np.diff(points, axis=0) / PLOT_WIDTH_M, strict=True):
            density = 1.25 - np.hypot(*(point - place.point)) / RADIUS_M_BY_KIND[place.kind]
            for side in (-1, 1):
                if random.random() > density:
                    continue
                across = side * np.array([-along[1], along[0]])
                half_axes = np.array([along * random.uniform(6, 11), across * random.uniform(5, 8)])
                corners = np.array([(-1, -1), (1, -1), (1, 1), (-1, 1)]) @ half_axes
                building = shapely.Polygon(point + across * SETBACK_M + corners)
                if frontage.distance(building) > 7 and not any(building.intersects(buildings)):
                    buildings.append(building)
    return buildings
