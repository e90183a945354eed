from uuid import uuid4

from sqlalchemy import func, select

from daymark.auth.password_reset import create_reset_code
from daymark.models import metadata
from tests.auth.support import PASSWORD, log_in
from tests.backoffice_client import build_day, build_item, get_first_error


def test_published_user_can_log_in(client, backoffice):
    backoffice.publish_user(uuid4(), email=" Traveller@Example.com ", password=PASSWORD)

    assert log_in(client, "traveller@example.com").status_code == 200


def test_get_returns_the_latest_publication(backoffice, user):
    backoffice.publish_user(user.id, email="new@example.com", displayName="Renamed")

    assert backoffice.get(f"/users/{user.id}").json() == {
        "id": str(user.id),
        "email": "new@example.com",
        "displayName": "Renamed",
        "hasPassword": False,
    }


def test_republishing_keeps_the_password(client, backoffice, user):
    backoffice.publish_user(user.id, password=PASSWORD)

    backoffice.publish_user(user.id, password=f"other-{PASSWORD}")

    assert log_in(client, "traveller@example.com", PASSWORD).status_code == 200


def test_republishing_keeps_the_settings(client, backoffice, session, user, auth_headers):
    user.units = "mi"
    session.commit()

    backoffice.publish_user(user.id)

    assert client.get("/me", headers=auth_headers).json()["units"] == "mi"


def test_address_of_another_user_is_a_conflict(backoffice, user):
    assert backoffice.publish_user(uuid4(), email=user.email.upper()).status_code == 409


def test_list_of_addresses_is_rejected(backoffice):
    response = backoffice.publish_user(uuid4(), email="one@example.com, two@example.com")

    assert get_first_error(response)["loc"] == ["body", "email"]


def test_deleting_a_user_erases_all_their_data(client, backoffice, session, user, auth_headers):
    backoffice.publish_user(user.id, email=user.email, password=PASSWORD)
    backoffice.publish_trip(user, days=[build_day(items=[build_item()])]).raise_for_status()
    log_in(client, user.email).raise_for_status()
    rating = {"sessionId": str(uuid4()), "dayId": "trip-1:day-1", "stars": 4}
    client.put(f"/ratings/{uuid4()}", json=rating, headers=auth_headers).raise_for_status()
    create_reset_code(session, user)
    session.commit()

    backoffice.delete(f"/users/{user.id}")

    table_names_with_rows = [
        table.name
        for table in metadata.sorted_tables
        if session.scalar(select(func.count()).select_from(table))
    ]
    assert table_names_with_rows == ["api_keys"]
