import math

import mercantile
import pytest

from daymark.tiles.selection import get_fit_zoom, select_tiles
from tests.map_data import project_line

METRES_PER_DEGREE = 111_195


def offset_coordinate(longitude, latitude, distance_m, bearing_degrees):
    north = distance_m * math.cos(math.radians(bearing_degrees)) / METRES_PER_DEGREE
    east = distance_m * math.sin(math.radians(bearing_degrees)) / METRES_PER_DEGREE
    return longitude + east / math.cos(math.radians(latitude)), latitude + north


@pytest.mark.parametrize("latitude", [-45.0, 0.0, 42.5, 69.6])
def test_every_point_within_2_km_has_a_tile_at_every_zoom(latitude):
    coordinates = [(1.5 + step / 100, latitude + math.sin(step) / 100) for step in range(20)]

    expected_tiles = {
        mercantile.tile(*offset_coordinate(*coordinate, distance_m, bearing), zoom)
        for coordinate in coordinates
        for distance_m in (0, 1000, 2000)
        for bearing in range(0, 360, 5)
        for zoom in range(10, 16)
    }

    assert expected_tiles <= select_tiles([project_line(*coordinates)], [])


def test_zoom_15_does_not_fill_the_bounding_box_of_a_diagonal_track():
    tiles = select_tiles([project_line((1.4, 42.4), (1.6, 42.6))], [])

    assert mercantile.tile(1.6, 42.4, 15) not in tiles


@pytest.mark.parametrize("round_zoom", [math.floor, math.ceil])
@pytest.mark.parametrize("width_degrees", [0.02, 0.07, 0.4, 1.5])
def test_a_whole_day_fills_a_phone_screen(width_degrees, round_zoom):
    track = project_line((1.5, 42.5), (1.5 + width_degrees, 42.51))
    zoom = get_fit_zoom(track)
    metres_per_point = 40_075_016 / 256 / 2**zoom
    half_width, half_height = 390 / 2 * metres_per_point, 844 / 2 * metres_per_point
    south_west = mercantile.lnglat(track.centroid.x - half_width, track.centroid.y - half_height)
    north_east = mercantile.lnglat(track.centroid.x + half_width, track.centroid.y + half_height)

    visible_tiles = set(mercantile.tiles(*south_west, *north_east, round_zoom(zoom)))

    assert visible_tiles <= select_tiles([track], [])


def test_a_120_km_day_adds_contiguous_zooms_below_10():
    tiles = select_tiles([project_line((1.5, 42.5), (2.96, 42.5))], [])

    assert {tile.z for tile in tiles} == set(range(8, 16))


def test_zero_length_track_has_tiles():
    tiles = select_tiles([project_line((1.5, 42.5), (1.5, 42.5))], [])

    assert mercantile.tile(1.52, 42.5, 15) in tiles
