from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from daymark.schemas import ApiModel
from daymark.users.models import Units

MAX_PASSWORD_LENGTH = 128


def _normalize_email(email: str) -> str:
    return validate_email(email.strip(), check_deliverability=False).normalized.lower()


Email = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(_normalize_email),
]
NewPassword = Annotated[str, Field(min_length=8, max_length=MAX_PASSWORD_LENGTH)]


class UserSettings(ApiModel):
    units: Units | None
    off_route_alert: bool
    near_stay_alert: bool
    off_route_threshold_m: int = Field(ge=25, le=200)


class User(UserSettings):
    id: UUID
    email: str
    display_name: str
