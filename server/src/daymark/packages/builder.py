"""Builds the files of a trip's package. It changes no database row."""

import hashlib
import json
from collections.abc import Callable
from dataclasses import dataclass

import shapely
from shapely.geometry.base import BaseGeometry
from sqlalchemy import select
from sqlalchemy.orm import undefer

from daymark.database import open_session
from daymark.images.models import Image
from daymark.packages.inputs import PackageInputs
from daymark.packages.map_plan import plan_map
from daymark.packages.parts import store_part, store_tile_parts
from daymark.packages.schemas import DayTrack, PackagePart
from daymark.regions.projection import project_geometry
from daymark.tiles.service import render_missing_tiles
from daymark.tracks.models import Track
from daymark.tracks.service import parse_track, serialize_track


@dataclass(frozen=True)
class BuildResult:
    day_tracks: list[DayTrack]
    parts: list[PackagePart]
    tile_version: int
    min_zoom: int | None
    map_area: BaseGeometry

    def compute_manifest_sha256(self) -> str:
        document = [
            self.tile_version,
            [day_track.model_dump() for day_track in self.day_tracks],
            sorted(part.sha256 for part in self.parts),
        ]
        return hashlib.sha256(json.dumps(document).encode()).hexdigest()


def build_package_files(
    inputs: PackageInputs, report_progress: Callable[[int, int], None]
) -> BuildResult:
    """Render the missing tiles and store every part. No connection is held while rendering."""
    track_ids = {day_track.track_id for day_track in inputs.day_tracks}
    with open_session() as session:
        tracks = session.scalars(
            select(Track)
            .where(Track.id.in_(track_ids))
            .order_by(Track.id)
            .options(undefer(Track.document))
        ).all()
        images = session.scalars(select(Image).where(Image.sha256.in_(inputs.image_sha256s))).all()
        plan = plan_map(
            session,
            {track.id: _build_track_line(track) for track in tracks},
            [project_geometry(shapely.Point(point)) for point in inputs.item_coordinates],
        )

    tile_version = (
        render_missing_tiles(plan.regions, plan.tiles, report_progress) if plan.tiles else 0
    )
    parts = [store_part("track", serialize_track(track)) for track in tracks]
    parts += [
        PackagePart(sha256=image.sha256, kind="image", bytes=image.byte_count) for image in images
    ]
    parts += store_tile_parts(tile_version, plan.tiles)
    return BuildResult(
        day_tracks=inputs.day_tracks,
        parts=parts,
        tile_version=tile_version,
        min_zoom=min((tile.z for tile in plan.tiles), default=None),
        map_area=plan.area,
    )


def _build_track_line(track: Track) -> BaseGeometry:
    coordinates = [position[:2] for position in parse_track(track).geometry]
    return project_geometry(shapely.LineString(coordinates))
