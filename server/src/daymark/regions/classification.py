"""Maps OpenStreetMap tags to the layers and kinds that the map style draws."""

from collections.abc import Mapping
from typing import NamedTuple

Tags = Mapping[str, str]


class FeatureClass(NamedTuple):
    layer: str
    kind: str
    min_zoom: int


Rules = dict[tuple[str, str], FeatureClass]


def _build_rules(*rows: tuple[str, str, str, str, int]) -> Rules:
    """Index rows of (tag key, space-separated tag values, layer, kind, min_zoom) by tag."""
    return {
        (key, value): FeatureClass(layer, kind, min_zoom)
        for key, values, layer, kind, min_zoom in rows
        for value in values.split()
    }


AREA_RULES = _build_rules(
    ("landuse", "forest", "landcover", "forest", 0),
    ("natural", "wood", "landcover", "forest", 0),
    ("natural", "scrub heath", "landcover", "scrub", 0),
    ("natural", "grassland fell", "landcover", "grass", 0),
    ("landuse", "meadow grass cemetery village_green", "landcover", "grass", 10),
    ("leisure", "park golf_course pitch", "landcover", "grass", 12),
    ("landuse", "farmland orchard vineyard allotments", "landcover", "farmland", 10),
    ("natural", "bare_rock rock", "landcover", "rock", 0),
    ("natural", "scree shingle", "landcover", "scree", 0),
    ("natural", "sand beach dune", "landcover", "sand", 0),
    ("natural", "glacier", "landcover", "glacier", 0),
    ("natural", "wetland mud", "landcover", "wetland", 0),
    ("landuse", "residential commercial retail industrial farmyard", "landcover", "urban", 0),
    ("natural", "water", "water", "lake", 0),
    ("landuse", "reservoir", "water", "lake", 0),
    ("waterway", "riverbank", "water", "lake", 0),
)

LINE_RULES = _build_rules(
    ("highway", "motorway trunk", "roads", "trunk", 0),
    ("highway", "primary", "roads", "primary", 8),
    ("highway", "secondary", "roads", "secondary", 9),
    ("highway", "motorway_link trunk_link primary_link secondary_link", "roads", "secondary", 13),
    ("highway", "tertiary tertiary_link", "roads", "tertiary", 11),
    ("highway", "unclassified road", "roads", "minor", 12),
    ("highway", "residential living_street", "roads", "minor", 13),
    ("highway", "service pedestrian", "roads", "service", 14),
    ("highway", "track", "trails", "track", 12),
    ("highway", "cycleway", "trails", "cycleway", 12),
    ("highway", "path bridleway", "trails", "path", 12),
    ("highway", "footway steps", "trails", "footway", 13),
    ("highway", "via_ferrata", "trails", "alpine_path", 14),
    ("railway", "rail narrow_gauge", "transport", "railway", 9),
    ("railway", "light_rail funicular preserved", "transport", "railway", 12),
    ("aerialway", "cable_car gondola mixed_lift", "transport", "lift", 12),
    ("aerialway", "chair_lift", "transport", "lift", 13),
    ("route", "ferry", "transport", "ferry", 10),
    ("waterway", "river canal", "waterways", "river", 9),
    ("waterway", "stream", "waterways", "stream", 12),
    ("waterway", "ditch drain", "waterways", "stream", 15),
    ("natural", "cliff", "cliffs", "cliff", 14),
    ("admin_level", "2", "borders", "national", 0),
)

POINT_RULES = _build_rules(
    ("place", "city", "places", "city", 0),
    ("place", "town", "places", "town", 8),
    ("place", "village", "places", "village", 11),
    ("place", "hamlet suburb", "places", "hamlet", 13),
    ("place", "locality isolated_dwelling farm", "localities", "locality", 14),
    ("natural", "peak volcano", "summits", "peak", 11),
    ("natural", "saddle", "summits", "pass", 13),
    ("mountain_pass", "yes", "summits", "pass", 13),
    ("tourism", "alpine_hut wilderness_hut", "amenities", "hut", 12),
    ("tourism", "camp_site", "amenities", "campsite", 14),
    ("amenity", "drinking_water", "amenities", "drinking_water", 14),
    ("drinking_water", "yes", "amenities", "drinking_water", 14),
    ("natural", "spring", "amenities", "spring", 15),
    ("tourism", "viewpoint", "amenities", "viewpoint", 15),
    ("shelter_type", "basic_hut weather_shelter lean_to", "amenities", "shelter", 14),
)

BUILDING = FeatureClass("buildings", "building", 14)
SEA = FeatureClass("water", "sea", 0)

UNNAMED_SUMMIT_MIN_ZOOM = 14
ALPINE_SAC_SCALES = {"alpine_hiking", "demanding_alpine_hiking", "difficult_alpine_hiking"}

TAG_KEYS = {"building"} | {key for key, _ in AREA_RULES | LINE_RULES | POINT_RULES}
"""An object that has none of these keys is not drawn."""


def _match_rules(rules: Rules, tags: Tags) -> FeatureClass | None:
    """Return the matching class with the lowest min_zoom: a hut with a tap is a hut."""
    matches = (rules[tag] for tag in tags.items() if tag in rules)
    return min(matches, key=lambda match: match.min_zoom, default=None)


def classify_point(tags: Tags) -> FeatureClass | None:
    feature_class = _match_rules(POINT_RULES, tags)
    is_unusable_water = tags.get("drinking_water") == "no" or tags.get("access") == "private"
    if feature_class and feature_class.kind == "drinking_water" and is_unusable_water:
        return None
    if feature_class and feature_class.layer == "summits" and "name" not in tags:
        return feature_class._replace(min_zoom=UNNAMED_SUMMIT_MIN_ZOOM)
    return feature_class


def classify_line(tags: Tags) -> FeatureClass | None:
    feature_class = _match_rules(LINE_RULES, tags)
    if feature_class is None or tags.get("area") == "yes":
        return None
    if tags.get("footway") in {"sidewalk", "crossing"} or tags.get("service") == "parking_aisle":
        return None
    if tags.get("tunnel") == "yes":
        if feature_class.layer == "waterways":
            return None
        return feature_class._replace(layer="transport", kind="tunnel")
    if feature_class.layer == "trails" and tags.get("sac_scale") in ALPINE_SAC_SCALES:
        return feature_class._replace(kind="alpine_path")
    if feature_class.kind == "path" and tags.get("bicycle") == "designated":
        return feature_class._replace(kind="cycleway")
    return feature_class


def classify_area(tags: Tags) -> FeatureClass | None:
    if tags.get("building", "no") != "no":
        return BUILDING
    return _match_rules(AREA_RULES, tags)
