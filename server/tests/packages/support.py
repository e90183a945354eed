import io
from zipfile import ZipFile

from daymark.database import open_session
from daymark.packages.models import Package
from daymark.packages.parts import get_part_path, get_parts_directory
from daymark.packages.service import load_manifest, request_package_build
from tests.factories import GEOMETRY, create_track, create_trip


def request_build(trip_id="trip-1"):
    """Request a build, which Celery runs inline, and return the manifest."""
    with open_session() as session:
        request_package_build(session, [trip_id])
    return get_manifest(trip_id)


def create_walk(session, user, trip_id="trip-1", *, track_id="ridge", geometry=GEOMETRY, **fields):
    create_track(session, track_id, geometry=geometry)
    return create_trip(session, user, trip_id, track_ids=[track_id], **fields)


def publish_walk(session, user, trip_id="trip-1", **options):
    create_walk(session, user, trip_id, **options)
    return request_build(trip_id)


def get_manifest(trip_id="trip-1"):
    with open_session() as session:
        return load_manifest(session, trip_id)


def get_package(trip_id="trip-1"):
    with open_session() as session:
        return session.get(Package, trip_id)


def get_parts(manifest, kind):
    return [part for part in manifest.parts if part.kind == kind]


def list_part_files():
    return sorted(get_parts_directory().glob("*/*"))


def list_tile_entries(manifest):
    return [
        entry
        for part in get_parts(manifest, "tiles")
        for entry in ZipFile(io.BytesIO(get_part_path("tiles", part.sha256).read_bytes())).filelist
    ]
