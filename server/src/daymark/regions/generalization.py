"""Decides at import time which features each zoom shows, and bounds the size of polygons."""

import math
from collections.abc import Iterator

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from daymark.regions.classification import FeatureClass
from daymark.regions.feature_store import SourceFeature
from daymark.regions.projection import MAX_ZOOM, get_resolution, get_zoom

MAX_POLYGON_VERTEX_COUNT = 1000
MIN_AREA_SIDE_POINTS = 1.5
MIN_LABELLED_LAKE_SIDE_POINTS = 12
SYMBOL_SPACING_POINTS = {"summits": 52, "amenities": 22}
MAX_ZOOM_SYMBOL_SPACING_POINTS = 14


def subdivide_polygon(geometry: BaseGeometry) -> Iterator[BaseGeometry]:
    """Halve `geometry` recursively, so that a tile never loads all of a country-sized polygon."""
    for polygon in shapely.get_parts(geometry):
        if polygon.area == 0:
            continue
        if shapely.get_num_coordinates(polygon) <= MAX_POLYGON_VERTEX_COUNT:
            yield polygon
            continue
        west, south, east, north = polygon.bounds
        if east - west > north - south:
            half = shapely.box(west, south, (west + east) / 2, north)
        else:
            half = shapely.box(west, south, east, (south + north) / 2)
        valid_polygon = shapely.make_valid(polygon, method="structure", keep_collapsed=False)
        yield from subdivide_polygon(valid_polygon.intersection(half))
        yield from subdivide_polygon(valid_polygon.difference(half))


def generalize_area(
    feature_class: FeatureClass, geometry: BaseGeometry, name: str = ""
) -> Iterator[SourceFeature]:
    """Yield the polygons of an area, and a lake's label, from the zoom where each is legible."""
    area = geometry.area
    if area == 0:
        return
    min_zoom = math.ceil(get_zoom(math.sqrt(area) / MIN_AREA_SIDE_POINTS))
    for polygon in subdivide_polygon(geometry):
        yield SourceFeature(feature_class, polygon, priority=area).limit_min_zoom(
            min(min_zoom, MAX_ZOOM)
        )
    if name and feature_class.kind == "lake":
        label_zoom = math.ceil(get_zoom(math.sqrt(area) / MIN_LABELLED_LAKE_SIDE_POINTS))
        label_class = FeatureClass("localities", "lake", label_zoom)
        yield SourceFeature(label_class, geometry.representative_point(), name, area)


def declutter_symbols(symbols: list[SourceFeature], spacing_points: int) -> list[SourceFeature]:
    """Hide each symbol at the zooms where one of higher priority is within `spacing_points`.

    Deciding this once per region makes adjacent metatiles agree on a symbol at their shared edge.
    """
    ordered_symbols = sorted(symbols, key=lambda symbol: symbol.priority, reverse=True)
    tree = shapely.STRtree([symbol.geometry for symbol in ordered_symbols])
    class_min_zooms = np.array([symbol.feature_class.min_zoom for symbol in ordered_symbols])
    min_zooms = class_min_zooms.copy()
    for zoom in range(class_min_zooms.min(), MAX_ZOOM + 1):
        spacing = MAX_ZOOM_SYMBOL_SPACING_POINTS if zoom == MAX_ZOOM else spacing_points
        indices, neighbor_indices = tree.query(
            tree.geometries, predicate="dwithin", distance=spacing * get_resolution(zoom)
        )
        is_outranked = (neighbor_indices < indices) & (class_min_zooms[neighbor_indices] <= zoom)
        min_zooms[indices[is_outranked]] = zoom + 1
    return [
        symbol.limit_min_zoom(int(min_zoom))
        for symbol, min_zoom in zip(ordered_symbols, min_zooms, strict=True)
    ]
