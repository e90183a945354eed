import fcntl
import io
import os
from collections.abc import Callable, Collection, Iterator, Sequence
from contextlib import contextmanager

from mercantile import Tile
from PIL import Image

from daymark.regions.models import Region
from daymark.storage import write_file_atomically
from daymark.tiles.renderer import Renderer
from daymark.tiles.selection import group_tiles
from daymark.tiles.storage import get_tile_path, get_tile_version, get_version_directory

# A metatile is 2 x 2 tiles. Larger ones load much data that a narrow corridor does not need.
METATILE_ZOOM_OFFSET = 1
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
    for metatile, required_tiles in group_tiles(tiles, METATILE_ZOOM_OFFSET).items():
        stored_count += len(required_tiles)
        with _lock_metatile(tile_version, metatile):
            missing_tiles = [
                tile for tile in required_tiles if not get_tile_path(tile_version, tile).exists()
            ]
            if not missing_tiles:
                continue
            images = renderer.render_tiles(metatile, missing_tiles)
            for tile, image in zip(missing_tiles, images, strict=True):
                write_file_atomically(get_tile_path(tile_version, tile), _encode_jpeg(image))
        report_progress(stored_count, len(tiles))
    return tile_version


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return buffer.getvalue()


@contextmanager
def _lock_metatile(tile_version: int, metatile: Tile) -> Iterator[None]:
    """Keep two workers from rendering the same metatile. A killed worker's lock is released."""
    lock_path = get_tile_path(tile_version, metatile).with_suffix(".lock")
    lock_path.parent.mkdir(parents=True, exist_ok=True)
    with lock_path.open("a") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        yield
