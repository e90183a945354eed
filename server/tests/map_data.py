"""Generates small OpenStreetMap extracts and elevation models, and imports them as regions."""

import itertools
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import osmium
import rasterio
import shapely
from rasterio.transform import from_bounds

from daymark.regions.importer import build_region
from daymark.regions.projection import project_geometry
from daymark.regions.service import save_region

# Contains tests.factories.GEOMETRY.
BOUNDS = (1.48, 42.52, 1.60, 42.60)
DISTANT_BOUNDS = (9.48, 47.12, 9.60, 47.20)
DISTANT_GEOMETRY = [(9.53, 47.15, 900.0), (9.54, 47.16, 950.0)]
NODATA = -32768


def build_slope(size=60):
    """Return elevations that rise by 10 m per column, from 1000 m in the west."""
    return np.tile(1000 + 10 * np.arange(size, dtype=np.int16), (size, 1))


def build_ring_road(bounds=BOUNDS):
    return {"highway": "secondary"}, list(shapely.box(*bounds).buffer(-0.001).exterior.coords)


def project_line(*coordinates):
    return project_geometry(shapely.LineString(coordinates))


def project_point(longitude, latitude):
    return project_geometry(shapely.Point(longitude, latitude))


def write_osm(path, *, nodes=(), ways=()):
    """Write `nodes`, as (tags, coordinate), and `ways`, as (tags, coordinates)."""
    way_coordinates = itertools.chain.from_iterable(coordinates for _, coordinates in ways)
    tags_by_coordinate = {coordinate: {} for coordinate in way_coordinates}
    tags_by_coordinate |= {coordinate: tags for tags, coordinate in nodes}
    node_ids = {coordinate: index for index, coordinate in enumerate(tags_by_coordinate, start=1)}
    with osmium.SimpleWriter(path, overwrite=True) as writer:
        for coordinate, tags in tags_by_coordinate.items():
            node = osmium.osm.mutable.Node(id=node_ids[coordinate], location=coordinate, tags=tags)
            writer.add_node(node)
        for way_id, (tags, coordinates) in enumerate(ways, start=1):
            way_node_ids = [node_ids[coordinate] for coordinate in coordinates]
            writer.add_way(osmium.osm.mutable.Way(id=way_id, nodes=way_node_ids, tags=tags))
    return path


def write_geotiff(path, elevations, bounds=BOUNDS, crs="EPSG:4326"):
    height, width = elevations.shape
    transform = from_bounds(*bounds, width, height)
    with rasterio.open(
        path, "w", "GTiff", width, height, 1, crs, transform, elevations.dtype, NODATA
    ) as dataset:
        dataset.write(elevations, 1)
    return path


def build_test_region(
    name="valley", *, bounds=BOUNDS, nodes=(), ways=(), elevations=None, has_ring_road=True
):
    """Import a region whose ring road covers `bounds`, without saving its row."""
    if has_ring_road:
        ways = [build_ring_road(bounds), *ways]
    with TemporaryDirectory() as directory:
        osm_path = write_osm(Path(directory, "region.osm.pbf"), nodes=nodes, ways=ways)
        elevation_path = write_geotiff(
            Path(directory, "elevation.tif"),
            build_slope() if elevations is None else elevations,
            bounds,
        )
        return build_region(name, osm_path, [elevation_path], lambda message: None)


def create_region(session, name="valley", **options):
    region = build_test_region(name, **options)
    save_region(session, region)
    session.commit()
    return region
