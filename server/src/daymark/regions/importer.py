"""Converts an OpenStreetMap extract and elevation files into a region's files."""

import hashlib
from collections.abc import Callable, Iterator, Sequence
from pathlib import Path
from tempfile import TemporaryDirectory

import shapely

from daymark.regions.coverage import CoverageGrid
from daymark.regions.elevation_import import import_elevation
from daymark.regions.errors import RegionImportError
from daymark.regions.feature_store import SourceFeature, write_features
from daymark.regions.models import (
    ELEVATION_FILE_NAME,
    FEATURES_FILE_NAME,
    Region,
    get_regions_directory,
)
from daymark.regions.osm_reader import read_osm_features
from daymark.regions.projection import format_bounds, project_geometry

IMPORT_FORMAT_VERSION = 1
"""Increment when the same source files would produce different region files."""

PROGRESS_INTERVAL_FEATURES = 10_000
COVERAGE_LAYERS = {"roads", "trails", "transport", "waterways"}


def build_region(
    name: str,
    osm_path: Path,
    elevation_paths: Sequence[Path],
    report_progress: Callable[[str], None],
) -> Region:
    """Write the region's files and return its unsaved row. A failure leaves no files."""
    get_regions_directory().mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=get_regions_directory()) as temporary_directory:
        output_directory = Path(temporary_directory, "region")
        output_directory.mkdir()
        footprint_degrees = import_elevation(
            elevation_paths, output_directory / ELEVATION_FILE_NAME, report_progress
        )
        footprint = project_geometry(footprint_degrees)
        extent = shapely.box(*footprint.bounds)

        report_progress(f"Reading {osm_path.name}")
        coverage_grid = CoverageGrid(extent)
        features = read_osm_features(osm_path, extent, Path(temporary_directory, "nodes.cache"))
        try:
            write_features(
                output_directory / FEATURES_FILE_NAME,
                _record_features(features, coverage_grid, report_progress),
            )
        except RuntimeError as error:  # osmium raises no more specific type.
            raise RegionImportError(
                f"Cannot read {osm_path} as OpenStreetMap data: {error}"
            ) from error

        coverage = coverage_grid.build_polygon().intersection(footprint)
        if coverage.is_empty:
            raise RegionImportError(
                f"{osm_path} has no road or path within the bounds of the elevation files "
                f"({format_bounds(extent)})."
            )
        region = Region(
            name=name,
            source_sha256=_hash_sources([osm_path, *elevation_paths]),
            coverage_wkb=coverage.wkb,
        )
        if not region.directory.exists():
            output_directory.rename(region.directory)
        return region


def _record_features(
    features: Iterator[SourceFeature],
    coverage_grid: CoverageGrid,
    report_progress: Callable[[str], None],
) -> Iterator[SourceFeature]:
    """Pass `features` through, adding them to `coverage_grid` and reporting their count."""
    for feature_count, feature in enumerate(features, start=1):
        if feature.feature_class.layer in COVERAGE_LAYERS:
            coverage_grid.add_line(feature.geometry)
        if feature_count % PROGRESS_INTERVAL_FEATURES == 0:
            report_progress(f"Stored {feature_count:,} map features")
        yield feature


def _hash_sources(paths: Sequence[Path]) -> str:
    digest = hashlib.sha256(str(IMPORT_FORMAT_VERSION).encode())
    for path in paths:
        with path.open("rb") as file:
            digest.update(hashlib.file_digest(file, "sha256").digest())
    return digest.hexdigest()
