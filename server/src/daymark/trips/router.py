import hashlib
from typing import Annotated

from fastapi import APIRouter, Header, Response
from pydantic import TypeAdapter

from daymark.auth.dependencies import CurrentUserId
from daymark.database import run_in_transaction
from daymark.errors import describe_errors
from daymark.trips import service
from daymark.trips.dependencies import TripId
from daymark.trips.schemas import TripDetail, TripSummary

# The app keeps trips in its own database. An HTTP cache would keep a copy after sign-out.
NO_STORE_HEADERS = {"Cache-Control": "no-store"}

router = APIRouter(prefix="/trips", tags=["trips"], responses=describe_errors(401))
trip_list_adapter = TypeAdapter(list[TripSummary])


@router.get(
    "", response_model=list[TripSummary], responses={304: {"description": "Nothing has changed"}}
)
async def list_trips(
    user_id: CurrentUserId,
    if_none_match: Annotated[str | None, Header(alias="If-None-Match")] = None,
) -> Response:
    """List the caller's trips. The ETag changes with any trip's content or package state."""
    trips = await run_in_transaction(service.list_trip_summaries, user_id)
    body = trip_list_adapter.dump_json(trips)
    entity_tag = f'"{hashlib.sha256(body).hexdigest()}"'
    headers = {**NO_STORE_HEADERS, "ETag": f"W/{entity_tag}"}
    if if_none_match is not None and entity_tag in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)


@router.get("/{tripId}", response_model=TripDetail, responses=describe_errors(404))
async def get_trip(trip_id: TripId, user_id: CurrentUserId) -> Response:
    """Return a trip with its days, items and tracks."""
    body = await run_in_transaction(service.serialize_trip_detail, user_id, trip_id)
    return Response(body, media_type="application/json", headers=NO_STORE_HEADERS)
