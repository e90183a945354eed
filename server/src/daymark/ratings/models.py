from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from daymark.database import Base
from daymark.users.models import User


class BookedDay(Base):
    """A day that is or once was on a traveller's trip.

    It outlives the day and the trip, because a rating can wait on an offline phone for weeks.
    """

    __tablename__ = "booked_days"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    day_id: Mapped[str] = mapped_column(primary_key=True)
    trip_id: Mapped[str]
    track_id: Mapped[str | None]


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (Index(None, "updated_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID]
    # No foreign keys: a rating outlives its trip, day and track.
    trip_id: Mapped[str]
    day_id: Mapped[str]
    track_id: Mapped[str | None]
    stars: Mapped[int]
    comment: Mapped[str]
    updated_at: Mapped[datetime]
