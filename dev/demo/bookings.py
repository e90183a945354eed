"""The demo accounts, and their trips with dates relative to today."""

import json
from datetime import datetime, timedelta
from pathlib import Path
from uuid import NAMESPACE_URL, uuid5
from zoneinfo import ZoneInfo

from demo.backoffice import BackofficeClient, Document

ACCOUNTS = json.loads(Path(__file__).with_name("accounts.json").read_bytes())
TIME_ZONE = "Europe/Paris"
TRIP_FIELDS = ("title", "activity", "coverImageUrl", "supportPhone")
DAY_FIELDS = ("overview", "startName", "endName", "trackId")
SERVER_ASSIGNED_ITEM_FIELDS = {"id", "dayId", "seq"}


def publish_accounts(client: BackofficeClient) -> None:
    for account in ACCOUNTS.values():
        user = {**account, "displayName": "Demo Traveller"}
        client.put_document(f"/users/{_get_user_id(account)}", user)


def publish_trip(
    client: BackofficeClient, trip_id: str, trip: Document, start_offset_days: int
) -> None:
    """Book `trip`, which may be the server's own copy, `start_offset_days` from today."""
    today = datetime.now(ZoneInfo(TIME_ZONE)).date()
    days = [
        {
            **{field: day.get(field) for field in DAY_FIELDS},
            "key": f"day-{index + 1}",
            "date": (today + timedelta(days=start_offset_days + index)).isoformat(),
            "items": [
                {field: item[field] for field in item.keys() - SERVER_ASSIGNED_ITEM_FIELDS}
                for item in day["items"]
            ],
        }
        for index, day in enumerate(trip["days"])
    ]
    client.put_document(
        f"/trips/{trip_id}",
        {
            **{field: trip.get(field) for field in TRIP_FIELDS},
            "userId": _get_user_id(ACCOUNTS["traveller"]),
            "timeZone": TIME_ZONE,
            "days": days,
        },
    )


def _get_user_id(account: Document) -> str:
    return str(uuid5(NAMESPACE_URL, f"mailto:{account['email']}"))
