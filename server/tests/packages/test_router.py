import hashlib

import aiofiles
import pytest

from daymark.database import get_engine
from daymark.packages import router
from tests.factories import build_auth_headers, create_track, create_trip, create_user
from tests.packages.support import get_parts, publish_walk, request_build


@pytest.fixture
def manifest(session, user, region):
    return publish_walk(session, user)


def build_part_url(part, trip_id="trip-1"):
    return f"/trips/{trip_id}/package/parts/{part.sha256}"


def test_every_listed_part_has_its_size_and_digest(client, auth_headers, manifest):
    parts = client.get("/trips/trip-1/package", headers=auth_headers).json()["parts"]

    assert len(parts) == len(manifest.parts)
    for part in parts:
        url = f"/trips/trip-1/package/parts/{part['sha256']}"
        content = client.get(url, headers=auth_headers).content
        assert len(content) == part["bytes"]
        assert hashlib.sha256(content).hexdigest() == part["sha256"]


def test_part_larger_than_a_chunk_arrives_whole(client, auth_headers, manifest, monkeypatch):
    monkeypatch.setattr(router, "CHUNK_SIZE_BYTES", 100)
    part = get_parts(manifest, "tiles")[0]

    content = client.get(build_part_url(part), headers=auth_headers).content

    assert hashlib.sha256(content).hexdigest() == part.sha256


def test_manifest_has_no_parts_during_a_rebuild(
    client, session, auth_headers, manifest, queued_trip_ids
):
    create_track(session, version=2)
    request_build()

    assert client.get("/trips/trip-1/package", headers=auth_headers).json() == {
        "tripId": "trip-1",
        "state": "building",
        "manifestSha256": None,
        "tileVersion": manifest.tile_version,
        "minZoom": 10,
        "totalBytes": 0,
        "dayTracks": [],
        "parts": [],
    }


def test_part_of_a_superseded_manifest_stays_downloadable(client, session, auth_headers, manifest):
    create_track(session, version=2)
    request_build()

    response = client.get(build_part_url(get_parts(manifest, "track")[0]), headers=auth_headers)

    assert response.json()["version"] == 1


def test_another_traveller_cannot_read_the_manifest(client, session, manifest):
    headers = build_auth_headers(create_user(session))

    assert client.get("/trips/trip-1/package", headers=headers).status_code == 404


@pytest.mark.parametrize("trip_id", ["trip-1", "own-trip"])
def test_another_traveller_cannot_read_a_part(client, session, manifest, trip_id):
    other_user = create_user(session)
    create_trip(session, other_user, "own-trip")
    request_build("own-trip")

    response = client.get(
        build_part_url(manifest.parts[0], trip_id), headers=build_auth_headers(other_user)
    )

    assert response.status_code == 404


def test_no_database_connection_is_held_while_streaming(
    client, auth_headers, manifest, monkeypatch
):
    monkeypatch.setattr(router, "CHUNK_SIZE_BYTES", 100)
    open_file = aiofiles.open
    connection_counts = []

    def record_connection_count(*args):
        connection_counts.append(get_engine().pool.checkedout())
        return open_file(*args)

    monkeypatch.setattr(aiofiles, "open", record_connection_count)

    client.get(build_part_url(manifest.parts[0]), headers=auth_headers)

    assert connection_counts == [0]
