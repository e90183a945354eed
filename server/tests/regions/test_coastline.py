import pytest
import shapely
from shapely import LineString, Point

from daymark.regions.coastline import build_sea_polygons

EXTENT = shapely.box(0, 0, 1000, 1000)
ISLAND = [(700, 400), (800, 400), (800, 500), (700, 500), (700, 400)]
MAINLAND_COAST = [(500, -10), (500, 1010)]


def build_sea(*ways):
    return shapely.union_all(build_sea_polygons([LineString(way) for way in ways], EXTENT))


def test_region_without_a_coastline_has_no_sea():
    assert build_sea().is_empty


def test_island_is_surrounded_by_sea():
    assert build_sea(ISLAND).equals(EXTENT - shapely.Polygon(ISLAND))


def test_island_off_the_mainland_is_a_hole_in_the_sea():
    expected_sea = shapely.box(500, 0, 1000, 1000) - shapely.Polygon(ISLAND)

    assert build_sea(MAINLAND_COAST, ISLAND).equals(expected_sea)


def test_coastline_cut_off_inside_the_extent_continues_to_its_edge():
    assert build_sea([(500, 100), (500, 900)]).equals(shapely.box(500, 0, 1000, 1000))


def test_gap_between_coastline_ways_is_bridged():
    sea = build_sea([(500, -10), (500, 490)], [(500, 510), (500, 1010)])

    assert sea.equals(shapely.box(500, 0, 1000, 1000))


def test_gap_in_an_island_is_bridged():
    assert build_sea([*ISLAND[:-1], (700, 410)]).area == pytest.approx(990_000)


def test_reversed_way_does_not_flood_the_land():
    reversed_lagoon = [(100, 100), (150, 100), (150, 150), (100, 100)]

    assert not build_sea(MAINLAND_COAST, reversed_lagoon).contains(Point(300, 500))
