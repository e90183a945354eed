from typing import Annotated

from fastapi import APIRouter, Depends, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.security import OAuth2PasswordRequestForm
from pydantic import ValidationError

from daymark.auth import rate_limits, service
from daymark.auth.password_reset import redeem_reset_code
from daymark.auth.passwords import hash_password
from daymark.auth.rate_limits import ClientAddress
from daymark.auth.schemas import (
    Credentials,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshTokenRequest,
    TokenPair,
)
from daymark.auth.tasks import send_password_reset
from daymark.auth.tokens import decode_refresh_token
from daymark.database import run_in_transaction
from daymark.errors import BadRequestError, UnauthorizedError, describe_errors

WRONG_CREDENTIALS_MESSAGE = "Email or password is incorrect"

router = APIRouter(prefix="/auth", tags=["auth"], responses=describe_errors(400))


@router.post("/login", responses=describe_errors(401, 429))
async def login(
    form: Annotated[OAuth2PasswordRequestForm, Depends()], client_address: ClientAddress
) -> TokenPair:
    """Sign in. `username` is the e-mail address, in any case."""
    try:
        credentials = Credentials(email=form.username, password=form.password)
    except ValidationError:
        raise UnauthorizedError(WRONG_CREDENTIALS_MESSAGE) from None
    await rate_limits.count_attempt(rate_limits.LOGIN, credentials.email, client_address)
    token_pair = await service.authenticate_user(credentials)
    if token_pair is None:
        raise UnauthorizedError(WRONG_CREDENTIALS_MESSAGE)
    await rate_limits.clear_account_attempts(rate_limits.LOGIN, credentials.email)
    return token_pair


@router.post("/refresh", responses=describe_errors(401))
async def refresh_tokens(body: RefreshTokenRequest) -> TokenPair:
    """Exchange a refresh token for a new pair. Repeatable until the new refresh token is used."""
    claims = decode_refresh_token(body.refresh_token)
    token_pair = await run_in_transaction(service.rotate_refresh_token, claims)
    if token_pair is None:
        raise UnauthorizedError("The refresh token has been revoked")
    return token_pair


@router.post("/logout", status_code=204)
async def logout(body: RefreshTokenRequest) -> None:
    """Revoke this device's refresh tokens. Succeeds also if the token is already invalid."""
    try:
        claims = decode_refresh_token(body.refresh_token)
    except UnauthorizedError:
        return
    await run_in_transaction(service.revoke_token_family, claims)


@router.post(
    "/password-reset", status_code=202, response_class=Response, responses=describe_errors(429)
)
async def request_password_reset(body: PasswordResetRequest, client_address: ClientAddress) -> None:
    """Mail a one-time code. The response is the same whether or not the account exists."""
    await rate_limits.count_attempt(rate_limits.RESET_REQUEST, body.email, client_address)
    await run_in_threadpool(send_password_reset.delay, body.email)


@router.post("/password-reset/confirm", status_code=204, responses=describe_errors(429))
async def confirm_password_reset(
    body: PasswordResetConfirmation, client_address: ClientAddress
) -> None:
    """Set a new password with a mailed code, and sign out every device."""
    await rate_limits.count_attempt(rate_limits.RESET_CONFIRM, body.email, client_address)
    password_hash = await hash_password(body.new_password)
    if not await run_in_transaction(redeem_reset_code, body.email, body.code, password_hash):
        raise BadRequestError("The code is incorrect or has expired")
    await rate_limits.clear_account_attempts(rate_limits.LOGIN, body.email)
