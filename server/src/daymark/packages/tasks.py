import logging
import time
from collections.abc import Iterable
from uuid import UUID

from kombu.exceptions import OperationalError

from daymark.database import open_session
from daymark.packages import build_state
from daymark.packages.builder import build_package_files
from daymark.packages.garbage_collection import delete_unreferenced_files
from daymark.packages.inputs import PackageInputs, load_package_inputs
from daymark.packages.map_plan import MissingMapDataError
from daymark.worker import celery_app

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 2


@celery_app.task
def build_package(trip_id: str) -> None:
    """Run the trip's queued build, if it has one.

    After an unexpected error the heartbeat stops, and `requeue_stalled_builds` retries the build.
    """
    with open_session() as session:
        build_id = build_state.claim_build(session, trip_id)
        if build_id is None:
            return
        inputs = load_package_inputs(session, [trip_id])[trip_id]
    try:
        _run_build(trip_id, build_id, inputs)
    except build_state.BuildSupersededError:
        logger.info("Package %s: build superseded", trip_id)


@celery_app.task
def requeue_stalled_builds() -> None:
    with open_session() as session:
        trip_ids = build_state.release_stalled_builds(session)
    enqueue_builds(trip_ids)


@celery_app.task
def collect_garbage() -> None:
    with open_session() as session:
        deleted_count = delete_unreferenced_files(session)
    logger.info("Deleted %d unreferenced parts, tile versions and regions", deleted_count)


def enqueue_builds(trip_ids: Iterable[str]) -> None:
    """Send a task for each trip. After a broker outage, `requeue_stalled_builds` sends them."""
    try:
        for trip_id in trip_ids:
            build_package.apply_async((trip_id,), retry=False)
    except OperationalError:
        logger.warning("The broker is unreachable; package builds start when it is back")


def _run_build(trip_id: str, build_id: UUID, inputs: PackageInputs) -> None:
    next_heartbeat_time = time.monotonic()

    def report_progress(stored_count: int, total_count: int) -> None:
        nonlocal next_heartbeat_time
        if time.monotonic() < next_heartbeat_time:
            return
        next_heartbeat_time = time.monotonic() + HEARTBEAT_INTERVAL_SECONDS
        logger.info("Package %s: rendered %d of %d tiles", trip_id, stored_count, total_count)
        with open_session() as session:
            build_state.record_heartbeat(session, trip_id, build_id)

    try:
        result = build_package_files(inputs, report_progress)
    except MissingMapDataError as error:
        with open_session() as session:
            build_state.fail_build(session, trip_id, build_id, str(error))
        logger.warning("Package %s: failed. %s", trip_id, error)
    else:
        with open_session() as session:
            build_state.complete_build(session, trip_id, build_id, result)
        logger.info("Package %s: ready, %d parts", trip_id, len(result.parts))
