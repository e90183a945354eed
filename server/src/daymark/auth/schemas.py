from typing import Annotated, Literal

from pydantic import BaseModel, Field, StringConstraints

from daymark.schemas import ApiModel
from daymark.users.schemas import MAX_PASSWORD_LENGTH, Email, NewPassword

Token = Annotated[str, Field(max_length=1024)]


class Credentials(BaseModel):
    email: Email
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class TokenPair(BaseModel):
    """The token response of RFC 6749, with its snake_case names."""

    access_token: str
    refresh_token: str
    token_type: Literal["bearer"]
    expires_in: int


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]
    new_password: NewPassword
