"""Where rendered tiles are stored. Within one tile version, a tile's bytes never change."""

import hashlib
from collections.abc import Sequence
from pathlib import Path

from mercantile import Tile

from daymark.regions.models import Region
from daymark.settings import get_settings

STYLE_VERSION = 1
"""Increment when a change to the style or the renderer alters the tiles."""


def get_tile_version(regions: Sequence[Region]) -> int:
    """Return the 31-bit digest that identifies the style and the data of `regions`."""
    sources = sorted({region.source_sha256 for region in regions})
    digest = hashlib.sha256(" ".join([str(STYLE_VERSION), *sources]).encode()).digest()
    return int.from_bytes(digest[:4]) >> 1


def get_tiles_directory() -> Path:
    return get_settings().storage_directory / "tiles"


def get_version_directory(tile_version: int) -> Path:
    return get_tiles_directory() / str(tile_version)


def get_tile_name(tile: Tile) -> str:
    return f"{tile.z}/{tile.x}/{tile.y}.jpg"


def get_tile_path(tile_version: int, tile: Tile) -> Path:
    return get_version_directory(tile_version) / get_tile_name(tile)
