import pytest

from daymark.regions.classification import classify_area, classify_line, classify_point
from daymark.regions.osm_reader import parse_quantity


@pytest.mark.parametrize(
    ("tags", "expected_kind"),
    [
        ({"highway": "path"}, "path"),
        ({"highway": "path", "sac_scale": "alpine_hiking"}, "alpine_path"),
        ({"highway": "path", "bicycle": "designated"}, "cycleway"),
        ({"highway": "primary", "tunnel": "yes"}, "tunnel"),
    ],
)
def test_secondary_tags_refine_the_kind_of_a_way(tags, expected_kind):
    assert classify_line(tags).kind == expected_kind


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "construction"},
        {"highway": "footway", "footway": "sidewalk"},
        {"highway": "pedestrian", "area": "yes"},
        {"waterway": "canal", "tunnel": "yes"},
    ],
)
def test_way_that_would_mislead_or_clutter_is_not_drawn(tags):
    assert classify_line(tags) is None


def test_hut_with_drinking_water_is_a_hut():
    assert classify_point({"drinking_water": "yes", "tourism": "alpine_hut"}).kind == "hut"


def test_potable_spring_is_drinking_water():
    assert classify_point({"natural": "spring", "drinking_water": "yes"}).kind == "drinking_water"


def test_non_potable_tap_is_not_drawn():
    assert classify_point({"amenity": "drinking_water", "drinking_water": "no"}) is None


def test_building_no_is_not_a_building():
    assert classify_area({"building": "no"}) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2942", 2942),
        ("2942 m", 2942),
        ("2,942", 2942),
        ("2.942", 2942),
        ("2942,5", 2942.5),
        ("1000 ft", 304.8),
        ("1 200 000", 1_200_000),
        ("high", None),
        ("", None),
    ],
)
def test_quantity_is_parsed_as_mappers_write_it(text, expected):
    assert parse_quantity(text) == expected
