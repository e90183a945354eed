"""Content-addressed package parts. Equal content always gives equal bytes."""

import hashlib
import io
import os
from collections.abc import Iterable
from pathlib import Path
from zipfile import ZipFile, ZipInfo

from mercantile import Tile

from daymark.images.service import get_image_path
from daymark.packages.models import PartKind
from daymark.packages.schemas import PackagePart
from daymark.settings import get_settings
from daymark.storage import write_file_atomically
from daymark.tiles.selection import group_tiles
from daymark.tiles.storage import get_tile_name, get_tile_path

# A part holds the required tiles of one 4 x 4 cell.
CELL_ZOOM_OFFSET = 2


def get_parts_directory() -> Path:
    return get_settings().storage_directory / "parts"


def get_part_path(kind: PartKind, sha256: str) -> Path:
    """An image part is the uploaded image's own file."""
    if kind == "image":
        return get_image_path(sha256)
    return get_parts_directory() / sha256[:2] / sha256


def store_part(kind: PartKind, content: bytes) -> PackagePart:
    sha256 = hashlib.sha256(content).hexdigest()
    path = get_part_path(kind, sha256)
    try:
        # Restarts the garbage collector's grace period, since no package may refer to it yet.
        os.utime(path)
    except FileNotFoundError:
        write_file_atomically(path, content)
    return PackagePart(sha256=sha256, kind=kind, bytes=len(content))


def store_tile_parts(tile_version: int, tiles: Iterable[Tile]) -> list[PackagePart]:
    """Store one ZIP archive for each cell, so that a reroute changes only the cells near it."""
    return [
        store_part("tiles", _build_tile_archive(tile_version, cell_tiles))
        for cell_tiles in group_tiles(tiles, CELL_ZOOM_OFFSET).values()
    ]


def _build_tile_archive(tile_version: int, tiles: list[Tile]) -> bytes:
    buffer = io.BytesIO()
    with ZipFile(buffer, "w") as archive:
        for tile in tiles:
            # A ZipInfo is uncompressed and has a constant timestamp.
            entry = ZipInfo(get_tile_name(tile))
            archive.writestr(entry, get_tile_path(tile_version, tile).read_bytes())
    return buffer.getvalue()
