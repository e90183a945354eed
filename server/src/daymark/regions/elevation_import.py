"""Merges elevation files into one tiled, void-filled WGS 84 GeoTIFF with overviews."""

from collections.abc import Callable, Sequence
from contextlib import ExitStack
from pathlib import Path

import numpy as np
import rasterio
import shapely
from rasterio.enums import Resampling
from rasterio.errors import RasterioError
from rasterio.features import geometry_mask
from rasterio.fill import fillnodata
from rasterio.merge import merge
from rasterio.vrt import WarpedVRT
from rasterio.windows import Window, subdivide
from shapely.geometry.base import BaseGeometry

from daymark.regions.errors import RegionImportError

NODATA = -32768
MIN_ELEVATION_M = -500
BLOCK_SIZE_PIXELS = 2048
MAX_VOID_RADIUS_PIXELS = 100
OVERVIEW_FACTORS = (2, 4, 8, 16, 32, 64)
GEOTIFF_OPTIONS = {
    "driver": "GTiff",
    "tiled": True,
    "blockxsize": 256,
    "blockysize": 256,
    "compress": "deflate",
    "bigtiff": "if_safer",
}


def import_elevation(
    source_paths: Sequence[Path], output_path: Path, report_progress: Callable[[str], None]
) -> BaseGeometry:
    """Write the elevation model to `output_path` and return its footprint in degrees."""
    mosaic_path = output_path.with_suffix(".mosaic.tif")
    report_progress(f"Merging {len(source_paths)} elevation file(s)")
    try:
        footprint = _merge_sources(source_paths, mosaic_path)
    except RasterioError as error:
        raise RegionImportError(
            f"Cannot read an elevation file as GeoTIFF or .hgt: {error.__cause__ or error}"
        ) from error

    with (
        rasterio.open(mosaic_path) as mosaic,
        rasterio.open(output_path, "w", **{**mosaic.profile, **GEOTIFF_OPTIONS}) as output,
    ):
        full_window = Window(0, 0, mosaic.width, mosaic.height)
        blocks = subdivide(full_window, BLOCK_SIZE_PIXELS, BLOCK_SIZE_PIXELS)
        for block_number, block in enumerate(blocks, start=1):
            report_progress(f"Filling elevation voids: block {block_number} of {len(blocks)}")
            output.write(_fill_voids(mosaic, block, footprint), 1, window=block)
        factors = [factor for factor in OVERVIEW_FACTORS if factor < min(mosaic.shape)]
        output.build_overviews(factors, Resampling.average)
    mosaic_path.unlink()
    return footprint


def _merge_sources(source_paths: Sequence[Path], mosaic_path: Path) -> BaseGeometry:
    """Write the mosaic and return the union of the sources' bounds."""
    with ExitStack() as stack:
        warped_sources = []
        for path in source_paths:
            source = stack.enter_context(rasterio.open(path))
            if source.crs is None:
                raise RegionImportError(f"{path} has no coordinate reference system.")
            if source.count != 1:
                raise RegionImportError(
                    f"{path} has {source.count} bands; an elevation model has 1."
                )
            warped_source = WarpedVRT(
                source,
                crs="EPSG:4326",
                dtype="float32",
                nodata=NODATA,
                resampling=Resampling.bilinear,
            )
            warped_sources.append(stack.enter_context(warped_source))
        merge(
            warped_sources,
            use_highest_res=True,
            resampling=Resampling.bilinear,
            dst_path=mosaic_path,
            dst_kwds=GEOTIFF_OPTIONS,
        )
        boxes = [shapely.box(*source.bounds) for source in warped_sources]
        # Snapping closes the rounding gaps between adjacent files.
        return shapely.union_all(boxes, grid_size=1e-6)


def _fill_voids(
    mosaic: rasterio.DatasetReader, block: Window, footprint: BaseGeometry
) -> np.ndarray:
    """Interpolate the voids of `block` from a margin wide enough that adjacent blocks agree."""
    margin = MAX_VOID_RADIUS_PIXELS
    padded_block = Window(
        block.col_off - margin,
        block.row_off - margin,
        block.width + 2 * margin,
        block.height + 2 * margin,
    )
    elevations = mosaic.read(1, window=padded_block, boundless=True)
    # Files also mark voids with NaN or -9999 without declaring that value as nodata.
    elevations = np.where(elevations > MIN_ELEVATION_M, elevations, NODATA)
    filled = fillnodata(elevations, elevations != NODATA, max_search_distance=margin)
    # An area for which no file was given is not a void: its elevation stays unknown.
    is_outside = geometry_mask(
        [footprint], (block.height, block.width), mosaic.window_transform(block)
    )
    return np.where(is_outside, NODATA, filled[margin:-margin, margin:-margin])
