"""Builds sea polygons from coastline ways, which have the land on their left."""

from collections.abc import Iterator

import numpy as np
import shapely
from shapely import LineString, Polygon

SIDE_SAMPLE_OFFSET_M = 0.01


def build_sea_polygons(coastline_ways: list[LineString], extent: Polygon) -> list[Polygon]:
    """Cut `extent` along the coastline and return the faces that lie on its right."""
    if not coastline_ways:
        return []
    merged_ways = shapely.line_merge(shapely.MultiLineString(coastline_ways), directed=True)
    coastlines = list(shapely.get_parts(merged_ways))
    edges = shapely.union_all([extent.exterior, *coastlines, *_close_open_ends(coastlines, extent)])
    faces = shapely.get_parts(shapely.polygonize(shapely.get_parts(edges)))

    # Each segment votes with its length, so one reversed way cannot flood the land.
    coordinates, line_indices = shapely.get_coordinates(coastlines, return_index=True)
    is_segment = line_indices[:-1] == line_indices[1:]
    vectors = np.diff(coordinates, axis=0)[is_segment]
    midpoints = coordinates[:-1][is_segment] + vectors / 2
    lengths = np.hypot(vectors[:, 0], vectors[:, 1])
    angles = np.arctan2(vectors[:, 1], vectors[:, 0])
    right_offsets = SIDE_SAMPLE_OFFSET_M * np.column_stack((np.sin(angles), -np.cos(angles)))
    sea_samples = shapely.STRtree(shapely.points(midpoints + right_offsets))
    land_samples = shapely.STRtree(shapely.points(midpoints - right_offsets))
    return [
        face
        for face in faces
        if lengths[sea_samples.query(face, predicate="contains")].sum()
        > lengths[land_samples.query(face, predicate="contains")].sum()
    ]


def _close_open_ends(coastlines: list[LineString], extent: Polygon) -> Iterator[LineString]:
    """Continue each coastline that the extract cuts off inside `extent`.

    An end joins whichever is nearest: the start of a coastline, or the edge of `extent`.
    """
    open_lines = [line for line in coastlines if not line.is_closed]
    for endpoint_index, opposite_index in ((0, -1), (-1, 0)):
        for line in open_lines:
            endpoint = shapely.Point(line.coords[endpoint_index])
            if not extent.contains(endpoint):
                continue
            gap_length = endpoint.distance(shapely.Point(line.coords[opposite_index]))
            is_nearly_closed = gap_length < line.length / 10
            targets = [
                shapely.Point(other.coords[opposite_index])
                for other in open_lines
                if other is not line or is_nearly_closed
            ]
            yield shapely.shortest_line(
                endpoint, shapely.GeometryCollection([extent.buffer(1).boundary, *targets])
            )
