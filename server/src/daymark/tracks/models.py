from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from daymark.database import Base


class Track(Base):
    """A route, shared by every trip that uses it.

    A track is always written and read whole, so it is stored as its serialized API document.
    """

    __tablename__ = "tracks"

    id: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int]
    # The UTF-8 JSON of `schemas.Track`.
    document: Mapped[bytes] = mapped_column(deferred=True)
    # The images of the gallery and of the points of interest.
    image_sha256s: Mapped[list[str]] = mapped_column(ARRAY(Text))


class DeletedTrack(Base):
    """The last version of a deleted track.

    Phones cache tracks by id and version, so a reused id must continue its version sequence.
    """

    __tablename__ = "deleted_tracks"

    id: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int]
