"""Renders small regions with Mapnik and inspects the pixels."""

import shutil

import mercantile
import numpy as np
import pytest
from mercantile import Tile
from PIL import Image

from daymark.tiles.renderer import Renderer
from daymark.tiles.service import render_missing_tiles
from daymark.tiles.storage import get_tile_path, get_tiles_directory
from tests.map_data import build_slope, build_test_region

pytestmark = pytest.mark.usefixtures("settings")

# Adjacent tiles of different metatiles.
WEST_TILE = Tile(16523, 12095, 15)
EAST_TILE = Tile(16524, 12095, 15)
WEST, SOUTH, EDGE, NORTH = mercantile.bounds(WEST_TILE)
CENTER = ((WEST + EDGE) / 2, (SOUTH + NORTH) / 2)
CROSSING_LINE = [(WEST, CENTER[1]), (EDGE, CENTER[1])]
TILE_RING = [(WEST, SOUTH), (EDGE, SOUTH), (EDGE, NORTH), (WEST, NORTH), (WEST, SOUTH)]
LEVEL_GROUND = np.full((60, 60), 1010, dtype=np.int16)
WATER_COLOR = [0xA9, 0xD3, 0xE3]


def render_pixels(regions, tiles=(WEST_TILE,)):
    renderer = Renderer(regions)
    images = [next(renderer.render_tiles(mercantile.parent(tile), [tile])) for tile in tiles]
    return np.hstack(images).astype(int)


def render_features(tiles=(WEST_TILE,), **features):
    return render_pixels([build_test_region(elevations=LEVEL_GROUND, **features)], tiles)


def count_dark_pixels(pixels):
    return (pixels.mean(axis=2) < 140).sum()


def render_to_file(region, tiles):
    return get_tile_path(render_missing_tiles([region], tiles, lambda *counts: None), tiles[0])


def test_tile_is_a_512_pixel_baseline_rgb_jpeg():
    with Image.open(render_to_file(build_test_region(), [WEST_TILE])) as image:
        assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (512, 512))
        assert "progressive" not in image.info


def test_tile_bytes_do_not_depend_on_the_other_requested_tiles():
    region = build_test_region(nodes=[({"place": "town", "name": "Ordino"}, (WEST, CENTER[1]))])
    expected_bytes = render_to_file(region, [WEST_TILE]).read_bytes()
    shutil.rmtree(get_tiles_directory())

    path = render_to_file(region, [WEST_TILE, *mercantile.neighbors(WEST_TILE)])

    assert path.read_bytes() == expected_bytes


@pytest.mark.parametrize(
    ("element_type", "geometry", "tags"),
    [
        ("nodes", CENTER, "natural=peak natural=saddle tourism=alpine_hut amenity=drinking_water"),
        (
            "nodes",
            CENTER,
            "natural=spring tourism=viewpoint tourism=camp_site shelter_type=lean_to",
        ),
        ("ways", CROSSING_LINE, "highway=trunk highway=primary highway=secondary highway=service"),
        ("ways", CROSSING_LINE, "highway=track highway=path highway=cycleway highway=via_ferrata"),
        ("ways", CROSSING_LINE, "railway=rail aerialway=gondola waterway=stream natural=cliff"),
        ("ways", TILE_RING, "natural=wood natural=scrub natural=bare_rock natural=scree"),
        ("ways", TILE_RING, "natural=water natural=wetland natural=glacier building=yes"),
    ],
)
def test_each_kind_of_feature_has_its_own_appearance(element_type, geometry, tags):
    images = [
        render_features(**{element_type: [(dict([tag.split("=")]), geometry)]})
        for tag in ["note=invisible", *tags.split()]
    ]

    assert len({image.tobytes() for image in images}) == len(images)


def test_sea_is_on_the_right_of_the_coastline():
    northbound_coastline = [(CENTER[0], 42.50), (CENTER[0], 42.62)]

    pixels = render_features(ways=[({"natural": "coastline"}, northbound_coastline)])

    assert pixels[256, 400].tolist() == WATER_COLOR
    assert pixels[256, 100].tolist() != WATER_COLOR


def test_sea_around_an_island_region_does_not_flood_another_region():
    island = [(1.59, 42.59), (1.595, 42.59), (1.595, 42.595), (1.59, 42.59)]
    island_region = build_test_region(
        "island",
        ways=[({"natural": "coastline"}, island), ({"highway": "path"}, island)],
        has_ring_road=False,
    )

    pixels = render_pixels([island_region, build_test_region("mainland")])

    assert pixels[256, 256].tolist() != WATER_COLOR


def test_slope_that_faces_away_from_the_light_is_darker():
    facing_west = render_pixels([build_test_region(elevations=build_slope())])
    facing_east = render_pixels([build_test_region(elevations=np.fliplr(build_slope()))])

    assert np.median(facing_east) < np.median(facing_west)


def test_relief_has_no_seam_between_metatiles():
    rows, columns = np.indices((60, 60))
    hills = (1500 + 200 * np.sin(columns / 2) + 300 * np.sin(rows / 3)).astype(np.int16)

    pixels = render_pixels([build_test_region(elevations=hills)], [WEST_TILE, EAST_TILE])

    column_differences = abs(np.diff(pixels, axis=1)).mean(axis=(0, 2))
    # Columns 503 and 519 are the nearest other edges between elevation cells.
    assert column_differences[511] < 1.25 * column_differences[[503, 519]].mean()


@pytest.mark.parametrize("tags", [{"place": "town"}, {"natural": "peak", "ele": "2740"}])
def test_label_at_a_metatile_edge_is_drawn_whole_and_once(tags):
    def count_label_pixels(longitude):
        node = ({**tags, "name": "Casamanya"}, (longitude, CENTER[1]))
        return count_dark_pixels(render_features([WEST_TILE, EAST_TILE], nodes=[node]))

    expected_count = count_label_pixels(CENTER[0])

    assert expected_count > 300
    assert count_label_pixels(EDGE - 0.00005) == pytest.approx(expected_count, rel=0.08)


@pytest.mark.parametrize("letters", ["ŐȚ", "ΩΣ", "ЖЯ", "ღწ", "ՋՖ"])
def test_european_scripts_have_glyphs(letters):
    """Letters without a glyph would both be drawn as the same replacement box."""
    first_image, second_image = (
        render_features(nodes=[({"place": "town", "name": letter}, CENTER)]) for letter in letters
    )

    assert not np.array_equal(first_image, second_image)


def test_feature_in_two_overlapping_regions_is_drawn_once():
    region = build_test_region(ways=[({"highway": "path"}, CROSSING_LINE)])

    assert np.array_equal(render_pixels([region, region]), render_pixels([region]))


def test_region_without_data_in_a_tile_does_not_erase_another():
    region = build_test_region()
    adjacent_region = build_test_region("east", bounds=(1.60, 42.52, 1.72, 42.60))

    assert np.array_equal(render_pixels([region, adjacent_region]), render_pixels([region]))
