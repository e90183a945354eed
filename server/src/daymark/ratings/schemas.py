from datetime import UTC, datetime
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from daymark.schemas import TEXT_PATTERN, ApiModel, Identifier, ShortText


class RatingInput(ApiModel):
    session_id: UUID
    day_id: ShortText
    track_id: Identifier | None = Field(
        default=None, description="The track that was followed. Defaults to the day's track."
    )
    stars: int = Field(ge=1, le=5)
    comment: str = Field(default="", max_length=500, pattern=TEXT_PATTERN)


class Rating(ApiModel):
    id: UUID
    user_id: UUID
    session_id: UUID
    trip_id: str
    day_id: str
    track_id: str | None
    stars: int
    comment: str
    updated_at: datetime


class RatingQuery(ApiModel):
    updated_since: AwareDatetime | None = Field(default=None, description="Inclusive lower bound.")
    cursor: str | None = Field(
        default=None,
        pattern=r"^[0-9]{1,16}-[0-9a-f]{32}$",
        description="`nextCursor` of the previous page.",
    )
    limit: int = Field(default=100, ge=1, le=1000)

    @field_validator("updated_since")
    @classmethod
    def convert_to_utc(cls, value: datetime | None) -> datetime | None:
        """PostgreSQL rejects UTC offsets of 16 hours or more, which RFC 3339 allows."""
        try:
            return value and value.astimezone(UTC)
        except OverflowError as error:
            raise ValueError("updatedSince is out of range") from error


class RatingPage(ApiModel):
    items: list[Rating]
    next_cursor: str | None
