"""The WebSocket that tells an open app which of its trips have changed."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime

import anyio
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from daymark.auth.schemas import Token
from daymark.auth.tokens import AccessClaims, decode_access_token
from daymark.errors import UnauthorizedError
from daymark.live_updates.listener import TripChangeListener
from daymark.schemas import ApiModel

AUTHENTICATION_TIMEOUT_SECONDS = 10
LISTENER_TIMEOUT_SECONDS = 5
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHORIZED_CLOSE_CODE = 4401


class AuthenticationMessage(ApiModel):
    access_token: Token


@asynccontextmanager
async def run_listener(_app: FastAPI) -> AsyncIterator[dict[str, TripChangeListener]]:
    listener = TripChangeListener()
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(listener.listen_forever())
        yield {"trip_change_listener": listener}
        task.cancel()


router = APIRouter(lifespan=run_listener)


@router.websocket("/trip-events")
async def stream_trip_events(websocket: WebSocket) -> None:
    """Send events until the client leaves, its token expires or the listener loses PostgreSQL.

    The client's first message is `{"accessToken": "..."}`, which keeps the token out of URLs.
    """
    await websocket.accept()
    try:
        claims = await _receive_claims(websocket)
    except WebSocketDisconnect:
        return
    except (TimeoutError, ValidationError, UnauthorizedError):
        with suppress(WebSocketDisconnect):
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        return

    async with anyio.create_task_group() as task_group:
        task_group.start_soon(_cancel_on_disconnect, websocket, task_group.cancel_scope)
        with suppress(WebSocketDisconnect):
            close_code = await _send_events(websocket, claims)
            await websocket.close(close_code)
        task_group.cancel_scope.cancel()


async def _receive_claims(websocket: WebSocket) -> AccessClaims:
    with anyio.fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    authentication = AuthenticationMessage.model_validate_json(message.get("text") or "")
    return decode_access_token(authentication.access_token)


async def _cancel_on_disconnect(websocket: WebSocket, cancel_scope: anyio.CancelScope) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    cancel_scope.cancel()


async def _send_events(websocket: WebSocket, claims: AccessClaims) -> int:
    """Forward the user's trip changes, and return the code with which to close the socket."""
    listener: TripChangeListener = websocket.state.trip_change_listener
    with anyio.move_on_after(LISTENER_TIMEOUT_SECONDS):
        await listener.is_listening.wait()
    if not listener.is_listening.is_set():
        return status.WS_1013_TRY_AGAIN_LATER

    seconds_until_expiry = (claims.expires_at - datetime.now(UTC)).total_seconds()
    with (
        listener.subscribe_user(claims.user_id) as queue,
        anyio.move_on_after(seconds_until_expiry),
    ):
        await websocket.send_json({"type": "ready"})
        while True:
            try:
                with anyio.fail_after(HEARTBEAT_INTERVAL_SECONDS):
                    trip_id = await queue.get()
            except TimeoutError:
                await websocket.send_json({"type": "heartbeat"})
                continue
            if trip_id is None:
                return status.WS_1013_TRY_AGAIN_LATER
            await websocket.send_json({"type": "tripChanged", "tripId": trip_id})
    return UNAUTHORIZED_CLOSE_CODE
