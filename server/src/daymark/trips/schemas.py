import datetime as dt
from typing import Literal
from zoneinfo import ZoneInfo

from pydantic import computed_field

from daymark.packages.schemas import PackageSummary
from daymark.schemas import ApiModel
from daymark.tracks.schemas import Track
from daymark.trips.models import Activity, ItemKind

TripStatus = Literal["upcoming", "current", "past"]


class ItineraryItem(ApiModel):
    id: str
    day_id: str
    seq: int
    kind: ItemKind
    title: str
    time: str | None
    details: str
    contact_phone: str | None
    contact_email: str | None
    address: str | None
    lat: float | None
    lon: float | None
    reservation_no: str | None
    confirmation_no: str | None
    pickup: str | None
    dropoff: str | None
    dropoff_time: str | None
    supplier: str | None
    image_url: str | None


class TripDay(ApiModel):
    id: str
    trip_id: str
    day_number: int
    date: dt.date
    overview: str
    start_name: str
    end_name: str
    track_id: str | None
    items: list[ItineraryItem]


class TripBase(ApiModel):
    id: str
    title: str
    activity: Activity
    start_date: dt.date
    end_date: dt.date
    time_zone: str
    cover_image_url: str | None
    support_phone: str | None
    updated_at: dt.datetime

    @computed_field
    def status(self) -> TripStatus:
        today = dt.datetime.now(ZoneInfo(self.time_zone)).date()
        if today < self.start_date:
            return "upcoming"
        return "past" if today > self.end_date else "current"


class TripSummary(TripBase):
    package: PackageSummary


class TripItinerary(TripSummary):
    days: list[TripDay]


class TripDetail(TripItinerary):
    tracks: list[Track]
