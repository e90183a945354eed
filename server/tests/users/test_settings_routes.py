import pytest

SETTINGS = {"units": "mi", "offRouteAlert": False, "nearStayAlert": False, "offRouteThresholdM": 75}


def test_new_user_has_default_settings_and_no_units(client, user, auth_headers):
    assert client.get("/me", headers=auth_headers).json() == {
        "id": str(user.id),
        "email": user.email,
        "displayName": "Traveller",
        "units": None,
        "offRouteAlert": True,
        "nearStayAlert": True,
        "offRouteThresholdM": 50,
    }


def test_settings_are_stored(client, auth_headers):
    client.put("/settings", json=SETTINGS, headers=auth_headers)

    assert client.get("/me", headers=auth_headers).json().items() >= SETTINGS.items()


@pytest.mark.parametrize(
    ("threshold_m", "expected_status"), [(24, 422), (25, 200), (200, 200), (201, 422)]
)
def test_threshold_must_be_between_25_and_200(client, auth_headers, threshold_m, expected_status):
    body = SETTINGS | {"offRouteThresholdM": threshold_m}

    assert client.put("/settings", json=body, headers=auth_headers).status_code == expected_status


def test_token_of_a_deleted_user_is_rejected(client, backoffice, user, auth_headers):
    backoffice.delete(f"/users/{user.id}")

    assert client.get("/me", headers=auth_headers).status_code == 401
