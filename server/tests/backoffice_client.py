"""Publishes valid documents, in which a test overrides only the fields that it is about."""

from datetime import date, timedelta

from tests.factories import GEOMETRY


def build_day(day_number=1, **fields):
    return {
        "key": f"day-{day_number}",
        "date": (date(2040, 5, 31) + timedelta(days=day_number)).isoformat(),
        "startName": "Ordino",
        "endName": "Arinsal",
        **fields,
    }


def build_item(**fields):
    return {"kind": "accommodation", "title": "Hotel", **fields}


def get_first_error(response):
    assert response.status_code == 422, response.text
    return response.json()["detail"][0]


class BackofficeClient:
    def __init__(self, client, headers):
        self._client = client
        self._headers = headers

    def get(self, path, **params):
        return self._client.get(f"/backoffice{path}", params=params, headers=self._headers)

    def put(self, path, body):
        return self._client.put(f"/backoffice{path}", json=body, headers=self._headers)

    def delete(self, path):
        return self._client.delete(f"/backoffice{path}", headers=self._headers)

    def publish_user(self, user_id, **fields):
        defaults = {"email": "traveller@example.com", "displayName": "Traveller"}
        return self.put(f"/users/{user_id}", defaults | fields)

    def publish_track(self, track_id="ridge", **fields):
        defaults = {"grading": 2, "durationMin": 45, "geometry": GEOMETRY}
        return self.put(f"/tracks/{track_id}", defaults | fields)

    def publish_trip(self, user, trip_id="trip-1", **fields):
        defaults = {
            "userId": str(user.id),
            "title": "Valley walk",
            "activity": "walking",
            "timeZone": "Europe/Andorra",
            "days": [build_day()],
        }
        return self.put(f"/trips/{trip_id}", defaults | fields)
