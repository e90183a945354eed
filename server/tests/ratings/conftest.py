from uuid import uuid4

import pytest

from tests.backoffice_client import build_day


@pytest.fixture
def put_rating(client, backoffice, user, auth_headers):
    """Publish a two-day trip, and return a function that rates its first day."""
    backoffice.publish_track("ridge")
    backoffice.publish_trip(user, days=[build_day(1, trackId="ridge"), build_day(2)])

    def put_rating(rating_id=None, headers=auth_headers, **fields):
        body = {"sessionId": str(uuid4()), "dayId": "trip-1:day-1", "stars": 4} | fields
        return client.put(f"/ratings/{rating_id or uuid4()}", json=body, headers=headers)

    return put_rating
