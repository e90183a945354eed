"""Behaviour that applies to every route."""

from concurrent.futures import ThreadPoolExecutor

from daymark.backoffice.routing import MAX_BACKOFFICE_BODY_BYTES
from daymark.images.service import get_image_path
from daymark.main import MAX_BODY_BYTES
from daymark.storage import write_file_atomically
from tests.factories import create_trip


def test_json_is_compressed(client, session, user, auth_headers):
    create_trip(session, user, track_ids=[None] * 5)

    assert client.get("/trips/trip-1", headers=auth_headers).headers["Content-Encoding"] == "gzip"


def test_images_are_not_compressed_again(client, auth_headers):
    write_file_atomically(get_image_path("0" * 64), bytes(10_000))

    response = client.get(f"/images/{'0' * 64}", headers=auth_headers)

    assert response.headers["Content-Length"] == "10000"


def test_oversized_body_is_rejected(client):
    assert client.post("/auth/refresh", content=bytes(MAX_BODY_BYTES + 1)).status_code == 413


def test_oversized_body_without_a_length_is_rejected(client):
    chunks = iter([bytes(MAX_BODY_BYTES), b"x"])

    assert client.post("/auth/refresh", content=chunks).status_code == 413


def test_backoffice_has_a_higher_body_limit(backoffice):
    geometry = [[1.5, 42 + index / 100_000, 1000] for index in range(MAX_BODY_BYTES // 10)]

    assert backoffice.publish_track(geometry=geometry).status_code == 200


def test_oversized_backoffice_body_is_rejected(client, api_key_headers):
    body = bytes(MAX_BACKOFFICE_BODY_BYTES + 1)

    response = client.put("/backoffice/tracks/ridge", content=body, headers=api_key_headers)

    assert response.status_code == 413


def test_more_concurrent_requests_than_threads_and_connections_succeed(
    client, session, user, auth_headers
):
    create_trip(session, user)

    def get_manifest_status(_index):
        return client.get("/trips/trip-1/package", headers=auth_headers).status_code

    with ThreadPoolExecutor(200) as executor:
        assert set(executor.map(get_manifest_status, range(200))) == {200}
