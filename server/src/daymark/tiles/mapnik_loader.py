"""Imports Mapnik without its side effect on the environment.

The wheel sets PROJ_LIB and GDAL_DATA to its own directories, which rasterio's PROJ and GDAL would
then read, here and in child processes. Mapnik needs neither, because it never reprojects.
"""

import os

__all__ = ["mapnik"]

_unset_variables = {"PROJ_LIB", "GDAL_DATA"} - os.environ.keys()

import mapnik  # noqa: E402

for _variable in _unset_variables:
    os.environ.pop(_variable, None)
