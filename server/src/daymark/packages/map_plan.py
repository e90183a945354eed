"""Works out which regions and tiles a trip's map is made of."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass

import shapely
from mercantile import Tile
from shapely.geometry.base import BaseGeometry
from sqlalchemy.orm import Session

from daymark.regions.models import Region
from daymark.regions.projection import format_bounds, get_mercator_scale
from daymark.regions.service import find_regions
from daymark.tiles.selection import build_map_area, select_tiles

# An item this close to a track adds no tiles, so that a change of hotel needs no download.
ITEM_NEAR_TRACK_M = 1000


class MissingMapDataError(Exception):
    """A track is not covered by the imported regions. The back office sees the message."""


@dataclass(frozen=True)
class MapPlan:
    area: BaseGeometry
    regions: list[Region]
    tiles: set[Tile]


def plan_map(
    session: Session,
    lines_by_track_id: Mapping[str, BaseGeometry],
    item_points: Collection[BaseGeometry],
) -> MapPlan:
    """Plan the map of Web Mercator geometries. An item outside all regions is left out."""
    lines = list(lines_by_track_id.values())
    regions = find_regions(session, shapely.GeometryCollection([*lines, *item_points]).envelope)
    coverage = shapely.union_all([region.coverage for region in regions])

    messages = [
        f'Track "{track_id}" ({format_bounds(line)}) is '
        f"{'partly ' if coverage.intersects(line) else ''}outside the imported map regions."
        for track_id, line in lines_by_track_id.items()
        if not coverage.covers(line)
    ]
    if messages:
        raise MissingMapDataError(
            " ".join([*messages, "Import the area with `daymark import-region`."])
        )

    points = [
        point
        for point in item_points
        if coverage.covers(point) and not _is_near_track(point, lines)
    ]
    area = build_map_area(lines, points)
    return MapPlan(area, find_regions(session, area), select_tiles(lines, points))


def _is_near_track(point: BaseGeometry, lines: list[BaseGeometry]) -> bool:
    distance = ITEM_NEAR_TRACK_M * get_mercator_scale(point.centroid.y)
    return any(line.dwithin(point, distance) for line in lines)
