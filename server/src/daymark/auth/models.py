from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from daymark.database import Base
from daymark.users.models import User


class RefreshTokenFamily(Base):
    """The refresh tokens that descend from one login. Deleting the row revokes them all."""

    __tablename__ = "refresh_token_families"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # The generation of the newest token issued.
    generation: Mapped[int]
    expires_at: Mapped[datetime]


class PasswordReset(Base):
    """A user's pending one-time code."""

    __tablename__ = "password_resets"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
