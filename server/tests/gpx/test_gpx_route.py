import pytest

from tests.gpx.support import GEOMETRY, TRACK, build_gpx, build_point, build_track
from tests.map_data import create_region

INCOMPLETE_TRACK = build_track(build_point(0, 1200), build_point(1000))


@pytest.fixture
def upload_gpx(client, api_key_headers):
    return lambda data: client.post(
        "/backoffice/gpx", files={"file": data}, headers=api_key_headers
    )


def test_returns_the_geometry(upload_gpx):
    response = upload_gpx(build_gpx(TRACK))

    assert response.json()["geometry"] == [list(position) for position in GEOMETRY]


def test_takes_only_missing_elevations_from_the_region(session, upload_gpx):
    create_region(session)

    geometry = upload_gpx(build_gpx(INCOMPLETE_TRACK)).json()["geometry"]

    assert [position[2] for position in geometry] == pytest.approx([1200, 1295], abs=1)


def test_keeps_an_elevation_unknown_outside_every_region(upload_gpx):
    geometry = upload_gpx(build_gpx(INCOMPLETE_TRACK)).json()["geometry"]

    assert [position[2] for position in geometry] == [1200, None]


def test_answers_a_rejected_file_with_its_cause(upload_gpx):
    response = upload_gpx(b"<kml/>")

    assert response.status_code == 422
    assert "KML" in response.json()["detail"][0]["msg"]
