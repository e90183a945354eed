"""Merges elevation files into one tiled, void-filled WGS 84 GeoTIFF with overviews."""

from collections.abc import Callable, Sequence
from contextlib import ExitStack
from pathlib import Path

import numpy as np
import rasterio
from rasterio.enums import Resampling
from rasterio.errors import RasterioError
from rasterio.fill import fillnodata
from rasterio.merge import merge
from rasterio.vrt import WarpedVRT
from rasterio.windows import Window, subdivide

from daymark.regions.errors import RegionImportError
from daymark.regions.projection import Bounds

NODATA = -32768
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
) -> Bounds:
    """Write the elevation model to `output_path` and return its bounds in degrees."""
    mosaic_path = output_path.with_suffix(".mosaic.tif")
    report_progress(f"Merging {len(source_paths)} elevation file(s)")
    try:
        _merge_sources(source_paths, mosaic_path)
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
            output.write(_fill_voids(mosaic, block), 1, window=block)
        factors = [factor for factor in OVERVIEW_FACTORS if factor < min(mosaic.shape)]
        output.build_overviews(factors, Resampling.average)
        west, south, east, north = mosaic.bounds
    mosaic_path.unlink()
    return west, south, east, north


def _merge_sources(source_paths: Sequence[Path], mosaic_path: Path) -> None:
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


def _fill_voids(mosaic: rasterio.DatasetReader, block: Window) -> np.ndarray:
    """Interpolate the voids of `block` from a margin wide enough that adjacent blocks agree."""
    margin = MAX_VOID_RADIUS_PIXELS
    padded_block = Window(
        block.col_off - margin,
        block.row_off - margin,
        block.width + 2 * margin,
        block.height + 2 * margin,
    )
    elevations = np.nan_to_num(mosaic.read(1, window=padded_block, boundless=True), nan=NODATA)
    filled: np.ndarray = fillnodata(elevations, elevations != NODATA, max_search_distance=margin)
    return filled[margin:-margin, margin:-margin]
