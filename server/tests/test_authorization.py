"""Walks every operation of the OpenAPI document, so that a new route is covered by default."""

import io
from uuid import uuid4

import pytest
from PIL import Image

from daymark.main import create_api
from tests.factories import build_auth_headers, create_user

PUBLIC_OPERATION_IDS = {
    "login",
    "refreshTokens",
    "logout",
    "requestPasswordReset",
    "confirmPasswordReset",
    "getTile",
    "getHealth",
}
PROTECTED_ROUTES = [
    (method.upper(), path)
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
    if operation["operationId"] not in PUBLIC_OPERATION_IDS
]
BACKOFFICE_ROUTES = [route for route in PROTECTED_ROUTES if route[1].startswith("/backoffice/")]
TRAVELLER_ROUTES = [route for route in PROTECTED_ROUTES if route not in BACKOFFICE_ROUTES]
TRIP_ROUTES = [route for route in TRAVELLER_ROUTES if "{tripId}" in route[1]]
WRITE_ROUTES = [route for route in TRAVELLER_ROUTES if route[0] != "GET"]

RATING = {"sessionId": str(uuid4()), "dayId": "trip-1:day-1", "stars": 4}
BODIES_BY_ROUTE = {
    ("PUT", "/ratings/{ratingId}"): RATING | {"stars": 1},
    ("PUT", "/settings"): {
        "units": "mi",
        "offRouteAlert": False,
        "nearStayAlert": False,
        "offRouteThresholdM": 200,
    },
}


@pytest.fixture
def send_request(client, backoffice, user, auth_headers, api_key_headers):
    """Give `user` a trip, a part and a rating, and return a function that addresses them."""
    picture = io.BytesIO()
    Image.new("RGB", (8, 8)).save(picture, "PNG")
    files = {"file": picture.getvalue()}
    image = client.post("/backoffice/images", files=files, headers=api_key_headers).json()
    backoffice.publish_trip(user, coverImageUrl=image["url"])
    rating = client.put(f"/ratings/{uuid4()}", json=RATING, headers=auth_headers).json()
    path_values = {
        "userId": user.id,
        "tripId": "trip-1",
        "trackId": "ridge",
        "ratingId": rating["id"],
        "sha256": image["sha256"],
    }

    def send_request(route, headers):
        method, path = route
        body = BODIES_BY_ROUTE.get(route)
        return client.request(method, path.format(**path_values), json=body, headers=headers)

    return send_request


@pytest.mark.parametrize("route", TRAVELLER_ROUTES, ids=" ".join)
def test_traveller_route_needs_an_access_token(send_request, auth_headers, api_key_headers, route):
    key_as_token = {"Authorization": f"Bearer {api_key_headers['X-API-Key']}"}

    for wrong_headers in ({}, api_key_headers, key_as_token):
        assert send_request(route, wrong_headers).status_code == 401
    assert send_request(route, auth_headers).is_success


@pytest.mark.parametrize("route", BACKOFFICE_ROUTES, ids=" ".join)
def test_backoffice_route_needs_an_api_key(send_request, auth_headers, api_key_headers, route):
    token_as_key = {"X-API-Key": auth_headers["Authorization"].removeprefix("Bearer ")}

    for wrong_headers in ({}, auth_headers, token_as_key):
        assert send_request(route, wrong_headers).status_code == 401
    assert send_request(route, api_key_headers).status_code != 401


@pytest.mark.parametrize("route", TRIP_ROUTES, ids=" ".join)
def test_another_users_trip_is_not_found(send_request, session, route):
    assert send_request(route, build_auth_headers(create_user(session))).status_code == 404


@pytest.mark.parametrize("route", WRITE_ROUTES, ids=" ".join)
def test_another_user_changes_nothing(send_request, backoffice, session, auth_headers, route):
    def read_user_data():
        return send_request(("GET", "/me"), auth_headers).json(), backoffice.get("/ratings").json()

    expected_data = read_user_data()

    response = send_request(route, build_auth_headers(create_user(session)))

    assert response.status_code != 422, "Add a valid body for this route to BODIES_BY_ROUTE"
    assert read_user_data() == expected_data
