from uuid import uuid4

import pytest

from tests.backoffice_client import build_day
from tests.factories import build_auth_headers, create_user


def list_values(backoffice, field_name):
    return [rating[field_name] for rating in backoffice.get("/ratings").json()["items"]]


def test_second_put_replaces_the_rating(backoffice, put_rating):
    put_rating(put_rating(stars=2).json()["id"], stars=5)

    assert list_values(backoffice, "stars") == [5]


def test_comment_is_stored_verbatim(backoffice, put_rating):
    comment = "Très beau ⛰️\n'); DROP TABLE ratings; -- <b>100%</b>"

    put_rating(comment=comment)

    assert list_values(backoffice, "comment") == [comment]


def test_track_defaults_to_the_days_track(put_rating):
    assert put_rating().json()["trackId"] == "ridge"


def test_rating_keeps_the_track_that_was_followed(backoffice, user, put_rating):
    backoffice.publish_track("valley")
    backoffice.publish_trip(user, days=[build_day(1, trackId="valley")])

    assert put_rating(trackId="ridge").json()["trackId"] == "ridge"


@pytest.mark.parametrize(
    "fields", [{"stars": 0}, {"stars": 6}, {"comment": "x" * 501}, {"comment": "\0"}]
)
def test_invalid_rating_is_rejected(put_rating, fields):
    assert put_rating(**fields).status_code == 422


def test_removed_day_can_be_rated(backoffice, user, put_rating):
    backoffice.publish_trip(user, days=[build_day(2)])

    assert put_rating().status_code == 200


def test_day_of_a_cancelled_booking_can_be_rated(backoffice, put_rating):
    backoffice.delete("/trips/trip-1")

    assert put_rating().status_code == 200


def test_unknown_day_is_not_found(put_rating):
    assert put_rating(dayId="trip-1:day-9").status_code == 404


def test_rating_survives_republishing(backoffice, user, put_rating):
    put_rating()

    backoffice.publish_trip(user, title="Renamed")

    assert list_values(backoffice, "dayId") == ["trip-1:day-1"]


def test_another_users_rating_cannot_be_overwritten(backoffice, session, put_rating):
    rating_id = put_rating(stars=4).json()["id"]
    other_user = create_user(session)
    backoffice.publish_trip(other_user, "trip-2")

    response = put_rating(rating_id, build_auth_headers(other_user), dayId="trip-2:day-1", stars=1)

    assert response.status_code == 404
    assert list_values(backoffice, "stars") == [4]


def test_delete_removes_the_rating(client, backoffice, auth_headers, put_rating):
    client.delete(f"/ratings/{put_rating().json()['id']}", headers=auth_headers)

    assert list_values(backoffice, "id") == []


def test_delete_of_an_absent_rating_succeeds(client, auth_headers):
    assert client.delete(f"/ratings/{uuid4()}", headers=auth_headers).status_code == 204
