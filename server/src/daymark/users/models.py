from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from daymark.database import Base

Units = Literal["km", "mi"]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Trimmed and in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str | None]
    # None until the phone has chosen a unit system from its locale.
    units: Mapped[Units | None]
    off_route_alert: Mapped[bool] = mapped_column(default=True)
    near_stay_alert: Mapped[bool] = mapped_column(default=True)
    off_route_threshold_m: Mapped[int] = mapped_column(default=50)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None
