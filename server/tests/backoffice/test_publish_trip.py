from concurrent.futures import ThreadPoolExecutor

import pytest

from daymark.backoffice.schemas import MAX_DAY_COUNT
from tests.backoffice_client import build_day, build_item, get_first_error
from tests.factories import create_user

UNKNOWN_IMAGE_URL = f"/images/{'0' * 64}"


def test_every_item_field_reaches_the_traveller(client, backoffice, user, auth_headers):
    item = build_item(
        kind="hire",
        time="08:30",
        details="Frame size M",
        contactPhone="+376 000 000",
        contactEmail="hire@example.com",
        address="Carrer Major 1",
        lat=42.556,
        lon=1.533,
        reservationNo="R-1",
        confirmationNo="007",
        pickup="Shop",
        dropoff="Hotel",
        dropoffTime="18:00",
        supplier="Bike shop",
    )
    backoffice.publish_trip(user, days=[build_day(items=[item])])

    [day] = client.get("/trips/trip-1", headers=auth_headers).json()["days"]

    assert day["items"][0].items() >= item.items()


def test_items_keep_their_order(backoffice, user):
    titles = [f"Stop {number}" for number in range(12, 0, -1)]
    days = [build_day(items=[build_item(title=title) for title in titles])]

    [day] = backoffice.publish_trip(user, days=days).json()["days"]

    assert [item["title"] for item in day["items"]] == titles


def test_trip_dates_come_from_its_days(backoffice, user):
    trip = backoffice.publish_trip(user, days=[build_day(1), build_day(3)]).json()

    assert (trip["startDate"], trip["endDate"]) == ("2040-06-01", "2040-06-03")


def test_blank_optional_fields_are_null(backoffice, user):
    days = [build_day(trackId="", items=[build_item(time="", address=" ")])]

    [day] = backoffice.publish_trip(user, days=days).json()["days"]

    assert {day["trackId"], day["items"][0]["time"], day["items"][0]["address"]} == {None}


def test_republishing_the_same_document_changes_nothing(backoffice, user):
    backoffice.publish_trip(user)
    expected_trip = backoffice.get("/trips/trip-1").json()

    assert backoffice.publish_trip(user).json() == expected_trip


def test_day_keeps_its_id_when_an_earlier_day_is_removed(backoffice, user):
    old_days = backoffice.publish_trip(user, days=[build_day(1), build_day(2)]).json()["days"]

    [day] = backoffice.publish_trip(user, days=[build_day(2)]).json()["days"]

    assert (day["id"], day["dayNumber"]) == (old_days[1]["id"], 1)


def test_reassigned_trip_leaves_its_previous_owner(client, backoffice, session, user, auth_headers):
    backoffice.publish_trip(user)

    backoffice.publish_trip(create_user(session))

    assert client.get("/trips", headers=auth_headers).json() == []


@pytest.mark.parametrize(
    ("day_fields", "expected_prefix"),
    [
        ({"trackId": "missing"}, "Day 2, trackId: Track missing does not exist"),
        ({"date": "2040-06-01"}, "Day 2, date: 2040-06-01 must be later"),
        ({"date": "02/06/2040"}, "Day 2, date: "),
        ({"key": "day-1"}, "Day 2, key: "),
        ({"startName": " "}, "Day 2, startName: "),
        ({"items": [build_item(time="25:00")]}, "Day 2, items.0.time: "),
        ({"items": [build_item(lat=42.5)]}, "Day 2, items.0: "),
        ({"items": [build_item(imageUrl=UNKNOWN_IMAGE_URL)]}, "Day 2, items.0.imageUrl: "),
        ({"items": [build_item(confirmation="7")]}, "Day 2, items.0.confirmation: "),
    ],
)
def test_error_names_the_day_and_field(backoffice, user, day_fields, expected_prefix):
    response = backoffice.publish_trip(user, days=[build_day(1), build_day(2, **day_fields)])

    assert get_first_error(response)["msg"].startswith(expected_prefix)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("userId", "00000000-0000-4000-8000-000000000000"),
        ("timeZone", "Europe/Atlantis"),
        ("coverImageUrl", UNKNOWN_IMAGE_URL),
        ("days", []),
        ("days", [build_day(number) for number in range(1, MAX_DAY_COUNT + 2)]),
    ],
)
def test_error_names_the_trip_field(backoffice, user, field_name, value):
    response = backoffice.publish_trip(user, **{field_name: value})

    assert get_first_error(response)["loc"] == ["body", field_name]


def test_invalid_trip_changes_nothing(backoffice, user):
    backoffice.publish_trip(user)
    expected_trip = backoffice.get("/trips/trip-1").json()

    backoffice.publish_trip(user, title="New", days=[build_day(1), build_day(2, trackId="missing")])

    assert backoffice.get("/trips/trip-1").json() == expected_trip


def test_concurrent_publications_of_one_trip_all_succeed(backoffice, user):
    def publish_title(title):
        return backoffice.publish_trip(user, title=title).json()["title"]

    titles = [f"Revision {number}" for number in range(8)]
    with ThreadPoolExecutor(len(titles)) as executor:
        assert list(executor.map(publish_title, titles)) == titles


def test_get_shows_why_the_package_failed(backoffice, user):
    backoffice.publish_track("ridge")
    backoffice.publish_trip(user, days=[build_day(trackId="ridge")])

    package = backoffice.get("/trips/trip-1").json()["package"]

    assert package["state"] == "failed"
    assert "ridge" in package["failureMessage"]


def test_deleting_an_absent_trip_succeeds(backoffice):
    assert backoffice.delete("/trips/absent").status_code == 204
