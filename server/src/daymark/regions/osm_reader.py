"""Streams the drawable features of an OpenStreetMap extract."""

import re
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import osmium
import shapely
from osmium.osm import Area, Node, Way
from shapely.geometry.base import BaseGeometry

from daymark.regions.classification import (
    SEA,
    TAG_KEYS,
    FeatureClass,
    Tags,
    classify_area,
    classify_line,
    classify_point,
)
from daymark.regions.coastline import build_sea_polygons
from daymark.regions.feature_store import SourceFeature
from daymark.regions.generalization import (
    SYMBOL_SPACING_POINTS,
    declutter_symbols,
    generalize_area,
)
from daymark.regions.projection import project_coordinates, project_geometry

METRES_PER_FOOT = 0.3048
THOUSANDS_SEPARATOR_PATTERN = re.compile(r"(?<=^\d)\.(?=\d{3}\b)|(?<=\d)[ ,'](?=\d{3}\b)")
QUANTITY_PATTERN = re.compile(r"(-?\d+(?:\.\d+)?) ?(m|ft)?")


def read_osm_features(
    osm_path: Path, extent: shapely.Polygon, node_cache_path: Path
) -> Iterator[SourceFeature]:
    """Yield the features of `osm_path`. The sea, if there is a coastline, fills `extent`."""
    symbols_by_layer: defaultdict[str, list[SourceFeature]] = defaultdict(list)
    coastline_ways = []
    processor = (
        osmium.FileProcessor(osm_path)
        .with_locations(f"sparse_file_array,{node_cache_path}")
        .with_areas(osmium.filter.KeyFilter(*TAG_KEYS))
        .with_filter(osmium.filter.KeyFilter(*TAG_KEYS))
    )
    for osm_object in processor:
        tags = dict(osm_object.tags)
        if isinstance(osm_object, Way):
            if tags.get("natural") == "coastline":
                coastline_ways.extend(_build_lines(osm_object))
            yield from _convert_way(osm_object, tags)
        elif isinstance(osm_object, Node | Area):
            for feature in _convert_node_or_area(osm_object, tags):
                if feature.feature_class.layer in SYMBOL_SPACING_POINTS:
                    symbols_by_layer[feature.feature_class.layer].append(feature)
                else:
                    yield feature

    for layer, symbols in symbols_by_layer.items():
        yield from declutter_symbols(symbols, SYMBOL_SPACING_POINTS[layer])
    for polygon in build_sea_polygons(coastline_ways, extent):
        yield from generalize_area(SEA, polygon)


def parse_quantity(text: str) -> float | None:
    """Parse a population or an elevation such as "2942", "2,942 m" or "9652 ft" (to metres)."""
    normalized_text = THOUSANDS_SEPARATOR_PATTERN.sub("", text.strip()).replace(",", ".")
    match = QUANTITY_PATTERN.fullmatch(normalized_text)
    if match is None:
        return None
    return float(match[1]) * (METRES_PER_FOOT if match[2] == "ft" else 1)


def _build_lines(way: Way) -> list[shapely.LineString]:
    """Return the runs of located nodes. A clipped extract lacks the nodes beyond its border."""
    runs: list[list[tuple[float, float]]] = [[]]
    for node in way.nodes:
        location = node.location
        if location.valid():
            runs[-1].append((location.lon, location.lat))
        else:
            runs.append([])
    return [shapely.LineString(project_coordinates(np.array(run))) for run in runs if len(run) > 1]


def _convert_way(way: Way, tags: Tags) -> Iterator[SourceFeature]:
    if feature_class := classify_line(tags):
        for line in _build_lines(way):
            # Minor roads have the higher min_zoom, so they are drawn first, below major roads.
            yield SourceFeature(feature_class, line, tags.get("name", ""), feature_class.min_zoom)


def _convert_node_or_area(osm_object: Node | Area, tags: Tags) -> Iterator[SourceFeature]:
    point_class = classify_point(tags)
    if isinstance(osm_object, Node):
        if point_class:
            point = project_geometry(shapely.Point(osm_object.lon, osm_object.lat))
            yield _build_point_feature(point_class, point, tags)
        return

    area_class = classify_area(tags)
    outer_ring_count, _ = osm_object.num_rings()
    if outer_ring_count == 0 or not (area_class or point_class):
        return
    polygon_wkb = osmium.geom.WKBFactory().create_multipolygon(osm_object)
    polygon = project_geometry(shapely.from_wkb(polygon_wkb))
    if area_class:
        yield from generalize_area(area_class, polygon, tags.get("name", ""))
    if point_class:
        yield _build_point_feature(point_class, polygon.representative_point(), tags)


def _build_point_feature(
    feature_class: FeatureClass, point: BaseGeometry, tags: Tags
) -> SourceFeature:
    name = tags.get("name", "")
    if feature_class.layer == "summits":
        elevation = parse_quantity(tags.get("ele", ""))
        label = name if elevation is None else f"{name}\n{elevation:.0f}".strip()
        return SourceFeature(feature_class, point, label, elevation or 0)
    # The fraction orders places of one kind by population without outranking a larger kind.
    population_fraction = (parse_quantity(tags.get("population", "")) or 0) / 1e8
    return SourceFeature(feature_class, point, name, population_fraction - feature_class.min_zoom)
