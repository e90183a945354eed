import fcntl
import io
import itertools
import os
from collections.abc import Callable, Collection, Iterator, Sequence
from contextlib import contextmanager

from mercantile import Tile

from daymark.regions.models import Region
from daymark.storage import write_file_atomically
from daymark.tiles.renderer import TILE_SIZE_PIXELS, Renderer
from daymark.tiles.selection import group_tiles
from daymark.tiles.storage import get_tile_path, get_tile_version, get_version_directory

METATILE_SIZE = 2
JPEG_QUALITY = 78


def render_missing_tiles(
    regions: Sequence[Region],
    tiles: Collection[Tile],
    report_progress: Callable[[int, int], None],
) -> int:
    """Render those of `tiles` that are not stored yet, and return their tile version.

    Calls `report_progress(stored_count, total_count)` after each metatile that it renders.
    """
    tile_version = get_tile_version(regions)
    version_directory = get_version_directory(tile_version)
    version_directory.mkdir(parents=True, exist_ok=True)
    # Restarts the garbage collector's grace period, since no package may refer to it yet.
    os.utime(version_directory)

    renderer = Renderer(regions)
    stored_count = 0
    for origin, required_tiles in group_tiles(tiles, METATILE_SIZE).items():
        stored_count += len(required_tiles)
        with _lock_metatile(tile_version, origin):
            if all(get_tile_path(tile_version, tile).exists() for tile in required_tiles):
                continue
            for tile, jpeg in _encode_metatile(renderer, origin):
                write_file_atomically(get_tile_path(tile_version, tile), jpeg)
        report_progress(stored_count, len(tiles))
    return tile_version


def _encode_metatile(renderer: Renderer, origin: Tile) -> Iterator[tuple[Tile, bytes]]:
    image = renderer.render_metatile(origin, METATILE_SIZE)
    for column, row in itertools.product(range(METATILE_SIZE), repeat=2):
        left, top = column * TILE_SIZE_PIXELS, row * TILE_SIZE_PIXELS
        tile_image = image.crop((left, top, left + TILE_SIZE_PIXELS, top + TILE_SIZE_PIXELS))
        buffer = io.BytesIO()
        tile_image.save(buffer, "JPEG", quality=JPEG_QUALITY, optimize=True)
        yield Tile(origin.x + column, origin.y + row, origin.z), buffer.getvalue()


@contextmanager
def _lock_metatile(tile_version: int, origin: Tile) -> Iterator[None]:
    """Keep two workers from rendering the same metatile. A killed worker's lock is released."""
    lock_path = get_tile_path(tile_version, origin).with_suffix(".lock")
    lock_path.parent.mkdir(parents=True, exist_ok=True)
    with lock_path.open("a") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        yield
