from datetime import timedelta

import pytest
from sqlalchemy import delete

from daymark.packages import garbage_collection, tasks
from daymark.packages.parts import get_part_path
from daymark.tiles.storage import get_version_directory
from daymark.trips.models import Trip
from tests.factories import create_track
from tests.map_data import DISTANT_BOUNDS, create_region
from tests.packages.support import (
    get_parts,
    list_part_files,
    publish_walk,
    request_build,
)


@pytest.fixture(autouse=True)
def manifest(session, user, region, rendered_tiles):
    return publish_walk(session, user)


@pytest.fixture
def elapsed_grace_period(monkeypatch):
    monkeypatch.setattr(garbage_collection, "GRACE_PERIOD", timedelta(0))


def supersede_track_part(session, manifest):
    create_track(session, version=2)
    request_build()
    return get_part_path("track", get_parts(manifest, "track")[0].sha256)


def delete_trips(session):
    session.execute(delete(Trip))
    session.commit()


def test_referenced_files_are_kept(settings, elapsed_grace_period):
    paths = set(settings.storage_directory.rglob("*"))

    tasks.collect_garbage()

    assert set(settings.storage_directory.rglob("*")) == paths


def test_superseded_part_is_kept_during_the_grace_period(session, manifest):
    path = supersede_track_part(session, manifest)

    tasks.collect_garbage()

    assert path.exists()


def test_superseded_part_is_deleted_after_the_grace_period(session, manifest, elapsed_grace_period):
    path = supersede_track_part(session, manifest)

    tasks.collect_garbage()

    assert not path.exists()


def test_recently_stored_parts_are_kept_without_a_reference(session):
    part_files = list_part_files()
    delete_trips(session)

    tasks.collect_garbage()

    assert list_part_files() == part_files


def test_parts_and_tiles_of_a_deleted_trip_are_deleted(session, manifest, elapsed_grace_period):
    delete_trips(session)

    tasks.collect_garbage()

    assert list_part_files() == []
    assert not get_version_directory(manifest.tile_version).exists()


def test_parts_shared_with_another_trip_are_kept(session, user, elapsed_grace_period):
    publish_walk(session, user, "trip-2")
    part_files = list_part_files()
    session.execute(delete(Trip).where(Trip.id == "trip-1"))
    session.commit()

    tasks.collect_garbage()

    assert list_part_files() == part_files


def test_files_of_a_replaced_region_are_deleted(session, region, elapsed_grace_period):
    create_region(session, bounds=DISTANT_BOUNDS)

    tasks.collect_garbage()

    assert not region.directory.exists()
