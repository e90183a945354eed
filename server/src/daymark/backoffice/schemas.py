"""Documents that the operator publishes."""

import datetime as dt
from functools import cache
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import BeforeValidator, ConfigDict, Field, field_validator, model_validator

from daymark.gpx.reader import MAX_ELEVATION_M, MAX_POINT_COUNT, MIN_ELEVATION_M
from daymark.packages.schemas import BackofficePackage
from daymark.schemas import ApiModel, Identifier, ImageUrl, Latitude, Longitude, LongText, ShortText
from daymark.tracks.schemas import PoiKind
from daymark.trips.models import Activity, ItemKind
from daymark.trips.schemas import TripBase, TripDay
from daymark.users.schemas import Email, NewPassword

MAX_DAY_COUNT = 120
MAX_ITEMS_PER_DAY = 50
MAX_DIRECTION_COUNT = 1000
MAX_POI_COUNT = 1000
MAX_GALLERY_IMAGE_COUNT = 100


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def _add_missing_elevation(position: object) -> object:
    return [*position, None] if isinstance(position, list) and len(position) == 2 else position


@cache
def _get_time_zone_names() -> set[str]:
    # These two are files of the system's database, not zones that a phone knows.
    return available_timezones() - {"localtime", "Factory"}


# Booking systems commonly export an unset field as "".
BlankAsNone = BeforeValidator(_convert_blank_to_none)
OptionalText = Annotated[ShortText | None, BlankAsNone]
OptionalImageUrl = Annotated[ImageUrl | None, BlankAsNone]
ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", examples=["08:30"])]
OptionalClockTime = Annotated[ClockTime | None, BlankAsNone]
Elevation = Annotated[float, Field(ge=MIN_ELEVATION_M, le=MAX_ELEVATION_M)]
PositionInput = Annotated[
    tuple[Longitude, Latitude, Elevation | None],
    BeforeValidator(
        _add_missing_elevation,
        json_schema_input_type=tuple[Longitude, Latitude, Elevation | None]
        | tuple[Longitude, Latitude],
    ),
]


class InputModel(ApiModel):
    """Rejects unknown fields, so that a misspelt name cannot silently drop a value."""

    model_config = ConfigDict(extra="forbid")


class OptionalCoordinates(InputModel):
    lat: Latitude | None = None
    lon: Longitude | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must be given together")
        return self


class UserInput(InputModel):
    email: Email
    display_name: ShortText
    password: NewPassword | None = Field(
        default=None, description="The initial password. Ignored once the traveller has one."
    )


class BackofficeUser(ApiModel):
    id: UUID
    email: str
    display_name: str
    has_password: bool


class DirectionInput(OptionalCoordinates):
    at_distance_m: int | None = Field(default=None, ge=0)
    text: LongText = Field(min_length=1)

    @model_validator(mode="after")
    def require_one_position(self) -> Self:
        if (self.at_distance_m is None) == (self.lat is None):
            raise ValueError("give either atDistanceM, or lat and lon")
        return self


class PoiInput(InputModel):
    kind: PoiKind = "poi"
    name: ShortText
    text: LongText = ""
    lat: Latitude
    lon: Longitude
    image_url: OptionalImageUrl = None


class TrackImageInput(InputModel):
    url: ImageUrl
    caption: LongText = ""


class TrackInput(InputModel):
    grading: int = Field(ge=1, le=5)
    duration_min: int = Field(ge=1, le=10_000)
    gain_m: int | None = Field(default=None, ge=0, le=100_000, description="Computed if omitted.")
    loss_m: int | None = Field(default=None, ge=0, le=100_000, description="Computed if omitted.")
    description: LongText = ""
    geometry: list[PositionInput] = Field(min_length=2, max_length=MAX_POINT_COUNT, fail_fast=True)
    directions: list[DirectionInput] = Field(default=[], max_length=MAX_DIRECTION_COUNT)
    pois: list[PoiInput] = Field(default=[], max_length=MAX_POI_COUNT)
    images: list[TrackImageInput] = Field(default=[], max_length=MAX_GALLERY_IMAGE_COUNT)


class ItineraryItemInput(OptionalCoordinates):
    kind: ItemKind
    title: ShortText
    time: OptionalClockTime = None
    details: LongText = ""
    contact_phone: OptionalText = None
    contact_email: OptionalText = None
    address: OptionalText = None
    reservation_no: OptionalText = None
    confirmation_no: OptionalText = None
    pickup: OptionalText = None
    dropoff: OptionalText = None
    dropoff_time: OptionalClockTime = None
    supplier: OptionalText = None
    image_url: OptionalImageUrl = None


class TripDayInput(InputModel):
    key: Identifier = Field(
        description="Identifies the day within its trip. The day's id is `<tripId>:<key>`."
    )
    date: dt.date
    overview: LongText = ""
    start_name: ShortText
    end_name: ShortText
    track_id: Annotated[Identifier | None, BlankAsNone] = None
    items: list[ItineraryItemInput] = Field(default=[], max_length=MAX_ITEMS_PER_DAY)


class TripInput(InputModel):
    user_id: UUID
    title: ShortText
    activity: Activity
    time_zone: ShortText = Field(examples=["Europe/Andorra"])
    cover_image_url: OptionalImageUrl = None
    support_phone: OptionalText = None
    days: list[TripDayInput] = Field(min_length=1, max_length=MAX_DAY_COUNT)

    @field_validator("time_zone")
    @classmethod
    def check_time_zone(cls, name: str) -> str:
        if name not in _get_time_zone_names():
            raise ValueError(f"{name!r} is not an IANA time zone such as 'Europe/Andorra'")
        return name


class BackofficeTrip(TripBase):
    user_id: UUID
    package: BackofficePackage
    days: list[TripDay]
