import pytest
import shapely

from daymark.regions.feature_store import read_features
from daymark.regions.generalization import MAX_POLYGON_VERTEX_COUNT, subdivide_polygon
from tests.map_data import build_test_region, project_point

pytestmark = pytest.mark.usefixtures("settings")


def read_labels(region, zoom, bounds=None):
    features = read_features(region.features_path, bounds or region.coverage.bounds, zoom)
    return {feature.label for feature in features if feature.label}


def test_query_returns_only_the_features_in_its_bounds():
    region = build_test_region(
        nodes=[
            ({"place": "town", "name": "Near"}, (1.50, 42.55)),
            ({"place": "town", "name": "Far"}, (1.58, 42.55)),
        ]
    )

    assert read_labels(region, 15, project_point(1.50, 42.55).buffer(1000).bounds) == {"Near"}


def test_lower_of_two_close_peaks_appears_only_at_a_high_zoom():
    region = build_test_region(
        nodes=[
            ({"natural": "peak", "name": "Lower", "ele": "2100"}, (1.540, 42.55)),
            ({"natural": "peak", "name": "Higher", "ele": "2200"}, (1.543, 42.55)),
        ]
    )

    assert read_labels(region, 12) == {"Higher\n2200"}
    assert read_labels(region, 15) == {"Higher\n2200", "Lower\n2100"}


def test_hut_mapped_as_a_building_gets_a_symbol():
    outline = list(shapely.box(1.54, 42.55, 1.5402, 42.5501).exterior.coords)
    tags = {"building": "yes", "tourism": "alpine_hut", "name": "Refuge"}

    assert read_labels(build_test_region(ways=[(tags, outline)]), 13) == {"Refuge"}


def test_large_polygon_is_subdivided_without_losing_area():
    polygon = shapely.Point(0, 0).buffer(1000, quad_segs=2000)

    pieces = list(subdivide_polygon(polygon))

    assert shapely.get_num_coordinates(pieces).max() <= MAX_POLYGON_VERTEX_COUNT
    assert shapely.area(pieces).sum() == pytest.approx(polygon.area)
