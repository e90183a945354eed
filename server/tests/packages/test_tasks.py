import logging
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import delete, update

from daymark.packages import tasks
from daymark.packages.build_state import MAX_ATTEMPT_COUNT, STALL_TIMEOUT, claim_build
from daymark.packages.builder import build_package_files
from daymark.packages.models import Package
from daymark.packages.service import request_package_build
from daymark.trips.models import Trip
from tests.factories import create_track
from tests.packages.support import create_walk, get_manifest, get_package, request_build


@pytest.fixture(autouse=True)
def trip(session, user, region):
    return create_walk(session, user)


def expire_stall_timeout(session):
    session.execute(
        update(Package).values(
            queued_at=Package.queued_at - 2 * STALL_TIMEOUT,
            heartbeat_at=Package.heartbeat_at - 2 * STALL_TIMEOUT,
        )
    )
    session.commit()


def start_build_without_finishing(session):
    claim_build(session, "trip-1")
    session.commit()


def run_build_interrupted_by(action):
    """Run the queued build, calling `action` after it has read its inputs."""

    def build_then_interrupt(*args):
        result = build_package_files(*args)
        action()
        return result

    with patch.object(tasks, "build_package_files", build_then_interrupt):
        tasks.build_package("trip-1")


def test_task_is_sent_only_after_commit(session, queued_trip_ids):
    request_package_build(session, ["trip-1"])
    assert queued_trip_ids == []

    session.commit()
    assert queued_trip_ids == ["trip-1"]


def test_build_requested_during_a_broker_outage_runs_afterwards(session):
    with patch.object(tasks.build_package, "apply_async", side_effect=OperationalError):
        assert request_build().state == "building"
    expire_stall_timeout(session)

    tasks.requeue_stalled_builds()

    assert get_manifest().state == "ready"


def test_duplicate_task_does_not_repeat_a_finished_build():
    request_build()

    tasks.build_package("trip-1")

    assert get_package().attempt_count == 1


def test_duplicate_task_does_not_join_a_running_build(session, queued_trip_ids, rendered_tiles):
    request_build()
    start_build_without_finishing(session)

    tasks.build_package("trip-1")

    assert rendered_tiles == []


def test_build_with_a_recent_heartbeat_is_not_requeued(session, queued_trip_ids):
    request_build()
    expire_stall_timeout(session)
    start_build_without_finishing(session)
    queued_trip_ids.clear()

    tasks.requeue_stalled_builds()

    assert queued_trip_ids == []


def test_build_of_a_killed_worker_is_requeued_and_completes(session, queued_trip_ids):
    request_build()
    start_build_without_finishing(session)
    queued_trip_ids.clear()
    expire_stall_timeout(session)

    tasks.requeue_stalled_builds()
    tasks.build_package(*queued_trip_ids)

    assert get_manifest().state == "ready"


def test_build_is_retried_after_a_full_disk(session):
    with patch("os.fsync", side_effect=OSError("No space left on device")):
        assert request_build().state == "building"
    expire_stall_timeout(session)

    tasks.requeue_stalled_builds()

    assert get_manifest().state == "ready"


def test_build_that_always_kills_its_worker_fails(session, queued_trip_ids):
    request_build()

    for _ in range(MAX_ATTEMPT_COUNT):
        start_build_without_finishing(session)
        expire_stall_timeout(session)
        tasks.requeue_stalled_builds()

    assert get_manifest().state == "failed"


def test_requesting_a_failed_build_retries_it(session):
    request_build()
    session.execute(update(Package).values(state="failed"))
    session.commit()

    assert request_build().state == "ready"


def test_republish_during_a_build_discards_the_outdated_result(session, queued_trip_ids):
    def republish_track():
        create_track(session, version=2)
        request_build()

    request_build()

    run_build_interrupted_by(republish_track)
    assert get_manifest().state == "building"

    tasks.build_package("trip-1")
    assert get_manifest().day_tracks[0].track_version == 2


def test_deleting_the_trip_during_a_build_leaves_no_package(session, queued_trip_ids):
    def delete_trip():
        session.execute(delete(Trip))
        session.commit()

    request_build()

    run_build_interrupted_by(delete_trip)

    assert get_package() is None


def test_build_logs_its_progress(caplog):
    with caplog.at_level(logging.INFO):
        request_build()

    assert "Package trip-1: rendered" in caplog.text
