import datetime as dt
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.database import Base
from daymark.tracks.models import Track
from daymark.users.models import User

Activity = Literal["walking", "cycling"]
ItemKind = Literal["accommodation", "transfer", "luggage", "hire", "activity"]


class Trip(Base):
    """One traveller's booking."""

    __tablename__ = "trips"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    title: Mapped[str]
    activity: Mapped[Activity]
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
    time_zone: Mapped[str]
    cover_image_url: Mapped[str | None]
    support_phone: Mapped[str | None]
    # The digest of the published document, by which an unchanged republication is recognized.
    content_sha256: Mapped[str]
    updated_at: Mapped[dt.datetime]

    days: Mapped[list["TripDay"]] = relationship(
        order_by="TripDay.day_number", lazy="raise", cascade="all", passive_deletes=True
    )


class TripDay(Base):
    __tablename__ = "trip_days"

    id: Mapped[str] = mapped_column(primary_key=True)
    trip_id: Mapped[str] = mapped_column(ForeignKey(Trip.id, ondelete="CASCADE"), index=True)
    day_number: Mapped[int]
    date: Mapped[dt.date]
    overview: Mapped[str]
    start_name: Mapped[str]
    end_name: Mapped[str]
    track_id: Mapped[str | None] = mapped_column(ForeignKey(Track.id), index=True)

    track: Mapped[Track | None] = relationship(lazy="raise")
    items: Mapped[list["ItineraryItem"]] = relationship(
        order_by="ItineraryItem.seq", lazy="raise", cascade="all", passive_deletes=True
    )


class ItineraryItem(Base):
    __tablename__ = "itinerary_items"

    id: Mapped[str] = mapped_column(primary_key=True)
    day_id: Mapped[str] = mapped_column(ForeignKey(TripDay.id, ondelete="CASCADE"), index=True)
    seq: Mapped[int]
    kind: Mapped[ItemKind]
    title: Mapped[str]
    # Wall-clock "HH:MM" in the trip's time zone, like dropoff_time.
    time: Mapped[str | None]
    details: Mapped[str]
    contact_phone: Mapped[str | None]
    contact_email: Mapped[str | None]
    address: Mapped[str | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    reservation_no: Mapped[str | None]
    confirmation_no: Mapped[str | None]
    pickup: Mapped[str | None]
    dropoff: Mapped[str | None]
    dropoff_time: Mapped[str | None]
    supplier: Mapped[str | None]
    image_url: Mapped[str | None]
