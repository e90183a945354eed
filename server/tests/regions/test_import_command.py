import numpy as np
import pytest
from rasterio.warp import transform_bounds
from sqlalchemy import select
from typer.testing import CliRunner

from daymark.cli import app
from daymark.regions.elevation import sample_elevations
from daymark.regions.models import Region, get_regions_directory
from tests.map_data import (
    BOUNDS,
    DISTANT_BOUNDS,
    NODATA,
    build_ring_road,
    build_slope,
    project_point,
    write_geotiff,
    write_osm,
)

CENTER = (1.54, 42.56)
CENTER_ELEVATION_M = 1295


@pytest.fixture
def osm_path(tmp_path):
    return write_osm(tmp_path / "region.osm.pbf", ways=[build_ring_road()])


@pytest.fixture
def elevation_path(tmp_path):
    return write_geotiff(tmp_path / "elevation.tif", build_slope())


def run_import(osm_path, *elevation_paths, name="valley"):
    arguments = ["--name", name, "--osm", osm_path, "--elevation", *elevation_paths]
    return CliRunner().invoke(app, ["import-region", *map(str, arguments)], catch_exceptions=False)


def build_plateau(elevation_m):
    return np.full((60, 60), elevation_m, dtype=np.int16)


def test_import_reports_progress_and_the_covered_bounds(session, osm_path, elevation_path):
    output = run_import(osm_path, elevation_path).output

    assert "Reading region.osm.pbf" in output
    assert '"valley" (west 1.4800, south 42.5200, east 1.6000, north 42.6000)' in output


def test_elevation_is_interpolated_between_pixels(session, osm_path, elevation_path):
    run_import(osm_path, elevation_path)

    assert sample_elevations(session, [CENTER]) == pytest.approx([CENTER_ELEVATION_M])


def test_elevation_outside_all_regions_is_unknown(session, osm_path, elevation_path):
    run_import(osm_path, elevation_path)

    assert sample_elevations(session, [CENTER, (2.5, 42.56)])[1] is None


@pytest.mark.parametrize("void_value", [NODATA, np.nan, -9999])
def test_voids_are_interpolated(session, osm_path, elevation_path, void_value):
    elevations = build_slope().astype(np.float32)
    elevations[25:35, 25:35] = void_value

    run_import(osm_path, write_geotiff(elevation_path, elevations))

    assert sample_elevations(session, [CENTER]) == pytest.approx([CENTER_ELEVATION_M], abs=20)


def test_hgt_file_is_read(session, osm_path, tmp_path):
    hgt_path = tmp_path / "N42E001.hgt"
    np.full((1201, 1201), 1500, dtype=">i2").tofile(hgt_path)

    run_import(osm_path, hgt_path)

    assert sample_elevations(session, [CENTER]) == pytest.approx([1500])


def test_projected_geotiff_is_reprojected(session, osm_path, elevation_path):
    utm_bounds = transform_bounds("EPSG:4326", "EPSG:32631", *BOUNDS)

    run_import(osm_path, write_geotiff(elevation_path, build_slope(), utm_bounds, "EPSG:32631"))

    assert sample_elevations(session, [CENTER]) == pytest.approx([CENTER_ELEVATION_M], abs=2)


def test_several_elevation_files_are_merged(session, osm_path, tmp_path):
    west = write_geotiff(tmp_path / "west.tif", build_plateau(1000), (1.48, 42.52, 1.54, 42.60))
    east = write_geotiff(tmp_path / "east.tif", build_plateau(2000), (1.54, 42.52, 1.60, 42.60))

    run_import(osm_path, west, east)

    assert sample_elevations(session, [(1.5, 42.56), (1.58, 42.56)]) == pytest.approx([1000, 2000])


def test_several_regions_are_kept(session, osm_path, elevation_path):
    run_import(osm_path, elevation_path)
    write_osm(osm_path, ways=[build_ring_road(DISTANT_BOUNDS)])
    write_geotiff(elevation_path, build_plateau(900), DISTANT_BOUNDS)

    run_import(osm_path, elevation_path, name="alps")

    elevations = sample_elevations(session, [CENTER, (9.54, 47.16)])
    assert elevations == pytest.approx([CENTER_ELEVATION_M, 900])


def test_coverage_excludes_land_that_has_only_elevations(session, osm_path, elevation_path):
    run_import(osm_path, write_geotiff(elevation_path, build_slope(), (1, 42, 2, 43)))

    coverage = session.get(Region, "valley").coverage

    assert coverage.contains(project_point(*CENTER))
    assert not coverage.contains(project_point(1.63, 42.56))


def test_way_whose_nodes_are_partly_missing_keeps_the_rest(session, elevation_path, tmp_path):
    osm_path = tmp_path / "clipped.osm"
    osm_path.write_text(
        '<osm version="0.6">'
        '<node id="1" lon="1.53" lat="42.56"/><node id="2" lon="1.55" lat="42.56"/>'
        '<way id="1"><nd ref="1"/><nd ref="2"/><nd ref="3"/><tag k="highway" v="path"/></way>'
        "</osm>"
    )

    run_import(osm_path, elevation_path)

    assert session.get(Region, "valley").coverage.contains(project_point(*CENTER))


def test_unreadable_extract_is_reported_with_its_path(session, osm_path, elevation_path):
    osm_path.write_text("<html>Not found</html>")

    result = run_import(osm_path, elevation_path)

    assert result.exit_code == 1
    assert f"Cannot read {osm_path} as OpenStreetMap data" in result.stderr


def test_unreadable_elevation_file_is_reported_with_its_name(session, osm_path, elevation_path):
    elevation_path.write_text("<html>Not found</html>")

    result = run_import(osm_path, elevation_path)

    assert result.exit_code == 1
    assert elevation_path.name in result.stderr


def test_elevation_file_of_another_area_is_rejected(session, osm_path, elevation_path):
    result = run_import(osm_path, write_geotiff(elevation_path, build_slope(), DISTANT_BOUNDS))

    assert "no road or path within the bounds of the elevation files (west 9.48" in result.stderr


def test_failed_import_leaves_the_previous_region_intact(session, osm_path, elevation_path):
    run_import(osm_path, elevation_path)
    osm_path.write_bytes(osm_path.read_bytes()[:-20])

    run_import(osm_path, elevation_path)

    [region] = session.scalars(select(Region))
    assert list(get_regions_directory().iterdir()) == [region.directory]
