from collections.abc import Collection, Sequence

import shapely
from shapely.geometry.base import BaseGeometry
from sqlalchemy import event, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload, undefer

from daymark.live_updates.service import notify_trip_changed
from daymark.packages.build_state import NEW_BUILD_VALUES, restart_builds
from daymark.packages.inputs import load_package_inputs
from daymark.packages.models import Package
from daymark.packages.schemas import (
    BackofficePackage,
    DayTrack,
    PackageManifest,
    PackagePart,
    PackageSummary,
)
from daymark.packages.tasks import enqueue_builds

PENDING_PACKAGE = BackofficePackage(
    state="building",
    total_bytes=None,
    manifest_sha256=None,
    tile_version=0,
    min_zoom=None,
    failure_message=None,
)


def request_package_build(session: Session, trip_ids: Collection[str]) -> None:
    """Rebuild the packages whose inputs changed or whose build failed, once `session` commits."""
    rows = [
        {"trip_id": trip_id, "inputs_sha256": inputs.compute_sha256()}
        for trip_id, inputs in sorted(load_package_inputs(session, trip_ids).items())
    ]
    if not rows:
        return
    statement = insert(Package).values(NEW_BUILD_VALUES)
    inputs_sha256 = statement.excluded.inputs_sha256
    upsert = statement.on_conflict_do_update(
        index_elements=[Package.trip_id],
        set_={**NEW_BUILD_VALUES, "inputs_sha256": inputs_sha256},
        where=(Package.inputs_sha256 != inputs_sha256) | (Package.state == "failed"),
    )
    _announce_builds(session, session.scalars(upsert.returning(Package.trip_id), rows).all())


def requeue_builds_in_area(session: Session, area: BaseGeometry) -> int:
    """Rebuild the packages that new map data in the Web Mercator `area` can change.

    These are the ready packages whose map shows `area`, and all that are not ready.
    """
    rows = session.execute(select(Package.trip_id, Package.state, Package.map_area_wkb))
    trip_ids = [
        trip_id
        for trip_id, state, map_area_wkb in rows
        if state != "ready" or area.intersects(shapely.from_wkb(map_area_wkb))
    ]
    restart_builds(session, trip_ids)
    _announce_builds(session, trip_ids)
    return len(trip_ids)


def build_package_summary(package: Package | None) -> PackageSummary:
    return PackageSummary.model_validate(package or PENDING_PACKAGE.model_dump())


def build_backoffice_package(package: Package | None) -> BackofficePackage:
    return BackofficePackage.model_validate(package or PENDING_PACKAGE)


def load_manifest(session: Session, trip_id: str) -> PackageManifest:
    # One statement, so that the parts belong to the same build as the other columns.
    package = session.get(
        Package, trip_id, options=[undefer(Package.day_tracks), joinedload(Package.current_parts)]
    )
    summary = build_package_summary(package)
    manifest = PackageManifest(
        trip_id=trip_id,
        state=summary.state,
        manifest_sha256=summary.manifest_sha256,
        tile_version=summary.tile_version,
        min_zoom=summary.min_zoom,
        total_bytes=summary.total_bytes or 0,
        day_tracks=[],
        parts=[],
    )
    if package is not None and package.state == "ready":
        manifest.day_tracks = [DayTrack.model_validate(entry) for entry in package.day_tracks]
        manifest.parts = [
            PackagePart(sha256=part.sha256, kind=part.kind, bytes=part.byte_count)
            for part in package.current_parts
        ]
    return manifest


def _announce_builds(session: Session, trip_ids: Sequence[str]) -> None:
    """Tell the apps and the workers about new builds when `session` commits."""
    notify_trip_changed(session, trip_ids)
    event.listen(session, "after_commit", lambda _session: enqueue_builds(trip_ids), once=True)
