"""Write the region in the formats that real map data and routes come in."""

from collections.abc import Iterable
from pathlib import Path

import numpy as np
import osmium
import rasterio
import shapely
from gpxpy.gpx import GPX, GPXRoute, GPXRoutePoint
from osmium.osm.mutable import Node, Relation, Way
from rasterio.transform import from_origin
from shapely.geometry.base import BaseGeometry

from demo.region.grid import (
    CELL_SIZE_M,
    HEIGHT_M,
    METRES_PER_DEGREE,
    Feature,
    FloatArray,
    convert_to_lon_lat,
)


def write_elevation_file(path: Path, elevations: FloatArray) -> None:
    west, north = convert_to_lon_lat((-CELL_SIZE_M / 2, HEIGHT_M + CELL_SIZE_M / 2))
    transform = from_origin(west, north, *np.divide(CELL_SIZE_M, METRES_PER_DEGREE))
    height, width = elevations.shape
    with rasterio.open(
        path, "w", "GTiff", width, height, 1, "EPSG:4326", transform, "float32"
    ) as dataset:
        dataset.write(elevations[::-1], 1)


def write_osm_file(path: Path, features: Iterable[Feature]) -> None:
    nodes: list[Node] = []
    ways: list[Way] = []
    relations: list[Relation] = []

    def add_nodes(geometry: BaseGeometry, tags: dict[str, str] | None = None) -> list[int]:
        first_id = len(nodes) + 1
        for lon, lat in convert_to_lon_lat(shapely.get_coordinates(geometry)).tolist():
            nodes.append(Node(id=len(nodes) + 1, location=(lon, lat), tags=tags))
        return list(range(first_id, len(nodes) + 1))

    def add_way(line: BaseGeometry, tags: dict[str, str] | None = None) -> int:
        node_ids = add_nodes(line)
        if line.is_closed:
            node_ids[-1] = node_ids[0]
        ways.append(Way(id=len(ways) + 1, nodes=node_ids, tags=tags))
        return len(ways)

    for feature in features:
        for part in shapely.get_parts(feature.geometry):
            if part.is_empty:
                continue
            if isinstance(part, shapely.Point):
                add_nodes(part, feature.tags)
            elif isinstance(part, shapely.LineString):
                add_way(part, feature.tags)
            elif not part.interiors:
                add_way(part.exterior, feature.tags)
            else:
                members = [("w", add_way(part.exterior), "outer")]
                members += [("w", add_way(ring), "inner") for ring in part.interiors]
                tags = {"type": "multipolygon", **feature.tags}
                relations.append(Relation(id=len(relations) + 1, members=members, tags=tags))

    with osmium.SimpleWriter(path, overwrite=True) as writer:
        for element in (*nodes, *ways, *relations):
            writer.add(element)


def format_gpx(points: FloatArray) -> str:
    """Return a route without elevations, which the server then takes from the region."""
    route = GPXRoute()
    route.points = [
        GPXRoutePoint(lat, lon) for lon, lat in convert_to_lon_lat(points).round(6).tolist()
    ]
    document = GPX()
    document.routes.append(route)
    return document.to_xml()
