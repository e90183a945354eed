from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.database import Base
from daymark.trips.models import Trip

PackageState = Literal["building", "ready", "failed"]
PartKind = Literal["track", "image", "tiles"]


class Package(Base):
    """The offline package of one trip: its build state and the result of its latest build."""

    __tablename__ = "packages"

    trip_id: Mapped[str] = mapped_column(ForeignKey(Trip.id, ondelete="CASCADE"), primary_key=True)
    state: Mapped[PackageState] = mapped_column(index=True)
    failure_message: Mapped[str | None]
    inputs_sha256: Mapped[str]

    # Every build request gets a new build_id, so a superseded build cannot store its result.
    build_id: Mapped[UUID]
    attempt_count: Mapped[int]
    queued_at: Mapped[datetime]
    heartbeat_at: Mapped[datetime | None]

    manifest_sha256: Mapped[str | None]
    total_bytes: Mapped[int | None] = mapped_column(BigInteger)
    day_tracks: Mapped[list[dict[str, str | int]]] = mapped_column(
        JSONB, default=list, deferred=True
    )

    # These keep their values during a rebuild, so that garbage collection keeps the tiles.
    tile_version: Mapped[int] = mapped_column(default=0)
    min_zoom: Mapped[int | None]
    map_area_wkb: Mapped[bytes | None] = mapped_column(deferred=True)

    current_parts: Mapped[list["PartReference"]] = relationship(
        primaryjoin=lambda: (
            (PartReference.trip_id == Package.trip_id) & PartReference.superseded_at.is_(None)
        ),
        order_by=lambda: (PartReference.kind.desc(), PartReference.sha256),
        lazy="raise",
        viewonly=True,
    )


class PartReference(Base):
    """Grants a trip access to a content-addressed part."""

    __tablename__ = "package_part_references"

    trip_id: Mapped[str] = mapped_column(
        ForeignKey(Package.trip_id, ondelete="CASCADE"), primary_key=True
    )
    sha256: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[PartKind]
    byte_count: Mapped[int]
    # Set when a newer build drops the part. It stays downloadable until garbage collection.
    superseded_at: Mapped[datetime | None]
