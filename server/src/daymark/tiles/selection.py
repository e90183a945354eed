"""Chooses the tiles that a trip's map needs. All geometries are in Web Mercator."""

import math
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence

import mercantile
import shapely
from mercantile import Tile
from shapely.geometry.base import BaseGeometry

from daymark.regions.projection import MAX_ZOOM, get_mercator_scale, get_resolution, get_zoom

MIN_FIT_ZOOM = 5
MIN_BUFFER_ZOOM = 10
BUFFER_M = 2000
SIMPLIFICATION_TOLERANCE_M = 25

# A 390 x 844 point screen. The route is fitted between the header and the bottom panel, which
# puts its centre above the screen's; the margins cover that offset.
ROUTE_VIEWPORT_POINTS = (290, 380)
SCREEN_HALF_WIDTH_POINTS = 215
SCREEN_ABOVE_ROUTE_CENTER_POINTS = 430
SCREEN_BELOW_ROUTE_CENTER_POINTS = 540

WORLD_TILE = Tile(0, 0, 0)


def buffer_geometry(geometry: BaseGeometry, distance_m: float) -> BaseGeometry:
    """Return a polygon that contains every point within `distance_m` ground metres."""
    _, south, _, north = geometry.bounds
    distance = distance_m * get_mercator_scale(max(abs(south), abs(north)))
    # Compensates for the simplification and for arcs that are approximated by chords.
    return geometry.simplify(SIMPLIFICATION_TOLERANCE_M).buffer(
        distance * 1.003 + SIMPLIFICATION_TOLERANCE_M
    )


def get_fit_zoom(track: BaseGeometry) -> float:
    """Return the fractional zoom at which the whole of `track` fits on a phone screen."""
    west, south, east, north = track.bounds
    width, height = ROUTE_VIEWPORT_POINTS
    resolution = max((east - west) / width, (north - south) / height, get_resolution(MAX_ZOOM))
    return max(get_zoom(resolution), MIN_FIT_ZOOM)


def build_screen_area(track: BaseGeometry, zoom: float) -> BaseGeometry:
    """Return what a phone screen shows at `zoom` when it is centred on `track`."""
    center = track.envelope.centroid
    resolution = get_resolution(zoom)
    return shapely.box(
        center.x - SCREEN_HALF_WIDTH_POINTS * resolution,
        center.y - SCREEN_BELOW_ROUTE_CENTER_POINTS * resolution,
        center.x + SCREEN_HALF_WIDTH_POINTS * resolution,
        center.y + SCREEN_ABOVE_ROUTE_CENTER_POINTS * resolution,
    )


def build_map_area(tracks: Sequence[BaseGeometry], points: Sequence[BaseGeometry]) -> BaseGeometry:
    """Return the area that needs map data: the buffers, and each day's opening view."""
    buffers = [buffer_geometry(geometry, BUFFER_M) for geometry in (*tracks, *points)]
    screens = [build_screen_area(track, get_fit_zoom(track)) for track in tracks]
    return shapely.union_all(buffers + screens)


def select_tiles(tracks: Sequence[BaseGeometry], points: Sequence[BaseGeometry]) -> set[Tile]:
    """Return the tiles within BUFFER_M of each geometry, and a full screen around each track."""
    fit_zooms = [get_fit_zoom(track) for track in tracks]
    min_zoom = math.floor(min([MIN_BUFFER_ZOOM, *fit_zooms]))
    tiles: set[Tile] = set()
    for geometry in (*tracks, *points):
        tiles.update(_find_tiles(buffer_geometry(geometry, BUFFER_M), MAX_ZOOM))
    for track, fit_zoom in zip(tracks, fit_zooms, strict=True):
        # A map engine draws a fractional zoom with the tiles of either adjacent level.
        for zoom in range(min_zoom, math.ceil(fit_zoom) + 1):
            tiles.update(_find_tiles(build_screen_area(track, min(zoom, fit_zoom)), zoom))
    return {tile for tile in tiles if tile.z >= min_zoom}


def group_tiles(tiles: Iterable[Tile], zoom_offset: int) -> dict[Tile, list[Tile]]:
    """Group `tiles` by their ancestor `zoom_offset` levels up, in a stable order."""
    groups = defaultdict(list)
    for tile in sorted(tiles, key=lambda tile: (tile.z, tile.x, tile.y)):
        groups[mercantile.parent(tile, zoom=tile.z - zoom_offset)].append(tile)
    return dict(groups)


def _find_tiles(area: BaseGeometry, max_zoom: int, tile: Tile = WORLD_TILE) -> Iterator[Tile]:
    """Yield `tile` and its descendants down to `max_zoom`, where they intersect `area`."""
    shapely.prepare(area)
    if area.intersects(shapely.box(*mercantile.xy_bounds(tile))):
        yield tile
        if tile.z < max_zoom:
            for child in mercantile.children(tile):
                yield from _find_tiles(area, max_zoom, child)
