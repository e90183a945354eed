from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import event, update

from daymark.packages.models import Package
from daymark.trips.schemas import TripDetail
from tests.backoffice_client import build_day, build_item
from tests.factories import create_track, create_trip, create_user


@pytest.fixture
def revalidate_trips(client, backoffice, user, auth_headers):
    """Publish a trip, and return a function that repeats GET /trips with the ETag of that time."""
    backoffice.publish_trip(user)
    etag = client.get("/trips", headers=auth_headers).headers["ETag"]
    return lambda: client.get("/trips", headers=auth_headers | {"If-None-Match": etag})


@pytest.fixture
def count_queries(client, engine, auth_headers):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    def count_queries(path):
        statements.clear()
        client.get(path, headers=auth_headers).raise_for_status()
        return len(statements)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield count_queries
    event.remove(engine, "before_cursor_execute", record_statement)


def test_list_has_only_the_callers_trips(client, session, user, auth_headers):
    create_trip(session, user, "own")
    create_trip(session, create_user(session), "foreign")

    assert [trip["id"] for trip in client.get("/trips", headers=auth_headers).json()] == ["own"]


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
@pytest.mark.parametrize(
    ("day_offset", "expected_status"), [(-1, "past"), (0, "current"), (1, "upcoming")]
)
def test_status_follows_the_date_in_the_trips_time_zone(
    client, session, user, auth_headers, time_zone, day_offset, expected_status
):
    start_date = datetime.now(ZoneInfo(time_zone)).date() + timedelta(days=day_offset)
    create_trip(session, user, start_date=start_date, time_zone=time_zone)

    assert client.get("/trips", headers=auth_headers).json()[0]["status"] == expected_status


def test_unchanged_list_is_not_modified(revalidate_trips):
    response = revalidate_trips()

    assert (response.status_code, response.content) == (304, b"")


def test_etag_changes_with_an_itinerary_item(backoffice, user, revalidate_trips):
    backoffice.publish_trip(user, days=[build_day(items=[build_item()])])

    assert revalidate_trips().status_code == 200


def test_etag_changes_with_the_package_state(session, revalidate_trips):
    session.execute(update(Package).values(state="building"))
    session.commit()

    assert revalidate_trips().status_code == 200


def test_etag_changes_when_a_trip_is_cancelled(backoffice, revalidate_trips):
    backoffice.delete("/trips/trip-1")

    assert revalidate_trips().json() == []


@pytest.mark.parametrize("track_ids", [[None], ["ridge"], ["ridge", "lake"]])
def test_detail_matches_its_schema(client, session, user, auth_headers, track_ids):
    create_track(session, "ridge")
    create_track(session, "lake")
    create_trip(session, user, track_ids=track_ids, items=[{}])

    detail = client.get("/trips/trip-1", headers=auth_headers).json()

    assert detail == TripDetail.model_validate(detail).model_dump(mode="json")


def test_track_of_two_days_is_sent_once(client, session, user, auth_headers):
    create_track(session, "ridge")
    create_track(session, "unused")
    create_trip(session, user, track_ids=["ridge", None, "ridge"])

    detail = client.get("/trips/trip-1", headers=auth_headers).json()

    assert [track["id"] for track in detail["tracks"]] == ["ridge"]


def test_detail_query_count_does_not_depend_on_the_number_of_days(session, user, count_queries):
    track_ids = [create_track(session, f"track-{index}").id for index in range(30)]
    create_trip(session, user, "short", track_ids=track_ids[:1])
    create_trip(session, user, "long", track_ids=track_ids)

    assert count_queries("/trips/short") == count_queries("/trips/long") == 3


def test_list_is_one_query(session, user, count_queries):
    for index in range(5):
        create_trip(session, user, f"trip-{index}")

    assert count_queries("/trips") == 1
