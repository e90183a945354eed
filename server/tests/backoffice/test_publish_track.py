import pytest

from daymark.gpx.reader import MAX_POINT_COUNT
from tests.backoffice_client import build_day, get_first_error

FLAT_GEOMETRY = [[1.53, 42.55], [1.53, 42.56]]


def test_distance_gain_and_loss_are_computed(backoffice):
    track = backoffice.publish_track(geometry=[[1.53, 42.55, 1300], [1.53, 42.56, 1400]]).json()

    assert (track["distanceM"], track["gainM"], track["lossM"]) == (1112, 100, 0)


def test_stated_gain_and_loss_take_precedence(backoffice):
    track = backoffice.publish_track(gainM=0, lossM=75).json()

    assert (track["gainM"], track["lossM"]) == (0, 75)


def test_unknown_elevations_stay_null(backoffice):
    track = backoffice.publish_track(geometry=FLAT_GEOMETRY, gainM=10, lossM=10).json()

    assert track["geometry"] == [[1.53, 42.55, None], [1.53, 42.56, None]]


def test_gain_is_required_without_elevations(backoffice):
    assert "state gainM" in get_first_error(backoffice.publish_track(geometry=FLAT_GEOMETRY))["msg"]


def test_unchanged_track_keeps_its_version(backoffice):
    backoffice.publish_track()

    assert backoffice.publish_track().json()["version"] == 1


def test_changed_track_gets_the_next_version(backoffice):
    backoffice.publish_track()
    backoffice.publish_track(description="The bridge is closed.")

    assert backoffice.get("/tracks/ridge").json()["version"] == 2


def test_reused_id_continues_its_version_sequence(backoffice):
    backoffice.publish_track()
    backoffice.delete("/tracks/ridge")

    assert backoffice.publish_track(grading=5).json()["version"] == 2


@pytest.mark.parametrize(("track_id", "expects_update"), [("ridge", True), (None, False)])
def test_changed_track_updates_only_the_trips_that_use_it(
    backoffice, user, track_id, expects_update
):
    backoffice.publish_track()
    trip = backoffice.publish_trip(user, days=[build_day(trackId=track_id)]).json()

    backoffice.publish_track(grading=5)

    is_updated = backoffice.get("/trips/trip-1").json()["updatedAt"] != trip["updatedAt"]
    assert is_updated == expects_update


def test_direction_can_be_given_by_coordinates(backoffice):
    directions = [{"lat": 42.56, "lon": 1.53, "text": "Turn right"}]

    track = backoffice.publish_track(directions=directions).json()

    assert track["directions"][0]["atDistanceM"] == 1112


def test_rounded_last_direction_is_moved_to_the_end(backoffice):
    track = backoffice.publish_track(directions=[{"atDistanceM": 2000, "text": "Arrive"}]).json()

    assert track["directions"][0]["atDistanceM"] == track["distanceM"] == 1931


@pytest.mark.parametrize(
    ("position", "expected_message"),
    [
        ({}, "either atDistanceM, or lat and lon"),
        ({"atDistanceM": 600, "lat": 42.56, "lon": 1.53}, "either atDistanceM, or lat and lon"),
        ({"lat": 42.56}, "lat and lon must be given together"),
        ({"lat": 1.53, "lon": 42.56}, "more than 100 m from the track"),
        ({"atDistanceM": 5000}, "track's length of 1931"),
        ({"atDistanceM": 100}, "previous direction's 500"),
    ],
)
def test_misplaced_direction_is_rejected(backoffice, position, expected_message):
    directions = [{"atDistanceM": 500, "text": "Go on"}, {"text": "Turn", **position}]

    error = get_first_error(backoffice.publish_track(directions=directions))

    assert error["loc"][:3] == ["body", "directions", 1]
    assert expected_message in error["msg"]


@pytest.mark.parametrize(
    "geometry",
    [
        pytest.param([[1, 42, 0]], id="one point"),
        pytest.param([[1, 42, 0], [1, 42, 5]], id="zero length"),
        pytest.param([[1, 42, 0], [1, 91, 0]], id="latitude out of range"),
        pytest.param([[1, 42, 0], [1, "NaN", 0]], id="not a number"),
        pytest.param([[1, 42, 0]] * MAX_POINT_COUNT + [[1, 42.1, 0]], id="too many points"),
    ],
)
def test_invalid_geometry_is_rejected(backoffice, geometry):
    assert get_first_error(backoffice.publish_track(geometry=geometry))["loc"][1] == "geometry"


def test_unknown_image_is_rejected(backoffice):
    response = backoffice.publish_track(images=[{"url": f"/images/{'0' * 64}"}])

    assert get_first_error(response)["loc"] == ["body", "images", 0, "url"]


def test_deleting_a_track_in_use_is_a_conflict(backoffice, user):
    backoffice.publish_track()
    backoffice.publish_trip(user, days=[build_day(trackId="ridge")])

    response = backoffice.delete("/tracks/ridge")

    assert response.status_code == 409
    assert response.json() == {"detail": "Track ridge is used by trip trip-1"}


def test_unused_track_can_be_deleted(backoffice):
    backoffice.publish_track()

    backoffice.delete("/tracks/ridge")

    assert backoffice.get("/tracks/ridge").status_code == 404
