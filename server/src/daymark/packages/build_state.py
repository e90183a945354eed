"""State transitions of a package build.

The state lives in PostgreSQL, so a lost or duplicated broker message is harmless. A worker claims
a build and then records heartbeats; a build without a recent heartbeat is queued again.
"""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from daymark.live_updates.service import notify_trip_changed
from daymark.packages.builder import BuildResult
from daymark.packages.models import Package, PartReference

STALL_TIMEOUT = timedelta(seconds=45)
MAX_ATTEMPT_COUNT = 10

NEW_BUILD_VALUES: dict[str, Any] = {
    "state": "building",
    "build_id": func.gen_random_uuid(),
    "attempt_count": 0,
    "queued_at": func.now(),
    "heartbeat_at": None,
    "failure_message": None,
    "manifest_sha256": None,
    "total_bytes": None,
}


class BuildSupersededError(Exception):
    """The trip was republished or deleted, or another worker finished the build."""


def restart_builds(session: Session, trip_ids: Sequence[str]) -> None:
    _update_packages(session, Package.trip_id.in_(trip_ids), **NEW_BUILD_VALUES)


def claim_build(session: Session, trip_id: str) -> UUID | None:
    """Return the build_id of a queued build, or None if it is claimed or finished."""
    return session.scalar(
        update(Package)
        .where(
            Package.trip_id == trip_id, Package.state == "building", Package.heartbeat_at.is_(None)
        )
        .values(heartbeat_at=func.now(), attempt_count=Package.attempt_count + 1)
        .returning(Package.build_id)
    )


def record_heartbeat(session: Session, trip_id: str, build_id: UUID) -> None:
    _update_running_build(session, trip_id, build_id, heartbeat_at=func.now())


def fail_build(session: Session, trip_id: str, build_id: UUID, message: str) -> None:
    _update_running_build(
        session,
        trip_id,
        build_id,
        state="failed",
        failure_message=message,
        tile_version=0,
        min_zoom=None,
    )
    notify_trip_changed(session, [trip_id])


def complete_build(session: Session, trip_id: str, build_id: UUID, result: BuildResult) -> None:
    _update_running_build(
        session,
        trip_id,
        build_id,
        state="ready",
        manifest_sha256=result.compute_manifest_sha256(),
        total_bytes=sum(part.bytes for part in result.parts),
        day_tracks=[day_track.model_dump() for day_track in result.day_tracks],
        tile_version=result.tile_version,
        min_zoom=result.min_zoom,
        map_area_wkb=result.map_area.wkb,
    )
    session.execute(
        update(PartReference)
        .where(PartReference.trip_id == trip_id, PartReference.superseded_at.is_(None))
        .values(superseded_at=func.now())
    )
    if result.parts:
        session.execute(
            insert(PartReference)
            .values(trip_id=trip_id)
            .on_conflict_do_update(
                index_elements=[PartReference.trip_id, PartReference.sha256],
                set_={"superseded_at": None},
            ),
            [
                {"sha256": part.sha256, "kind": part.kind, "byte_count": part.bytes}
                for part in result.parts
            ],
        )
    notify_trip_changed(session, [trip_id])


def release_stalled_builds(session: Session) -> Sequence[str]:
    """Make stalled builds claimable and return their trip ids. Fail those out of attempts."""
    last_activity_at = func.coalesce(Package.heartbeat_at, Package.queued_at)
    is_stalled = (Package.state == "building") & (last_activity_at < func.now() - STALL_TIMEOUT)
    failed_trip_ids = _update_packages(
        session,
        is_stalled & (Package.attempt_count >= MAX_ATTEMPT_COUNT),
        state="failed",
        failure_message=(
            f"The build was interrupted {MAX_ATTEMPT_COUNT} times. "
            "See the worker log, then publish the trip again."
        ),
    )
    notify_trip_changed(session, failed_trip_ids)
    return _update_packages(session, is_stalled, queued_at=func.now(), heartbeat_at=None)


def _update_running_build(session: Session, trip_id: str, build_id: UUID, **values: Any) -> None:
    is_running = (
        (Package.trip_id == trip_id)
        & (Package.build_id == build_id)
        & (Package.state == "building")
    )
    if not _update_packages(session, is_running, **values):
        raise BuildSupersededError


def _update_packages(
    session: Session, condition: ColumnElement[bool], **values: Any
) -> Sequence[str]:
    statement = update(Package).where(condition).values(values).returning(Package.trip_id)
    return session.scalars(statement).all()
