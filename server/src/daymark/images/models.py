from sqlalchemy.orm import Mapped, mapped_column

from daymark.database import Base


class Image(Base):
    """A processed JPEG, identified by the SHA-256 hex digest of its bytes."""

    __tablename__ = "images"

    sha256: Mapped[str] = mapped_column(primary_key=True)
    byte_count: Mapped[int]
    width: Mapped[int]
    height: Mapped[int]
