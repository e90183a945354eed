"""Routes for the operator's booking system. Every PUT and DELETE is atomic and idempotent."""

from typing import Annotated
from uuid import UUID

from fastapi import Path, Query, Response

from daymark.auth.passwords import hash_password
from daymark.backoffice import tracks, trips, users
from daymark.backoffice.routing import create_backoffice_router
from daymark.backoffice.schemas import (
    BackofficeTrip,
    BackofficeUser,
    TrackInput,
    TripInput,
    UserInput,
)
from daymark.backoffice.transactions import run_exclusively
from daymark.database import DatabaseSession, run_in_transaction
from daymark.errors import describe_errors
from daymark.ratings import service as rating_service
from daymark.ratings.schemas import RatingPage, RatingQuery
from daymark.schemas import IDENTIFIER_PATTERN
from daymark.tracks.schemas import Track
from daymark.tracks.service import serialize_track
from daymark.trips.dependencies import TripId

router = create_backoffice_router()

UserId = Annotated[UUID, Path(alias="userId")]
TrackId = Annotated[str, Path(alias="trackId", pattern=IDENTIFIER_PATTERN)]


@router.put("/users/{userId}", responses=describe_errors(409))
async def publish_user(user_id: UserId, body: UserInput) -> BackofficeUser:
    """Create or update a traveller. Their own password and settings are kept."""
    password_hash = None
    if body.password is not None and not await run_in_transaction(users.has_password, user_id):
        password_hash = await hash_password(body.password)
    user = await run_exclusively(users.publish_user, user_id, body, password_hash)
    return BackofficeUser.model_validate(user)


@router.get("/users/{userId}", responses=describe_errors(404))
def get_published_user(user_id: UserId, session: DatabaseSession) -> BackofficeUser:
    return BackofficeUser.model_validate(users.get_user(session, user_id))


@router.delete("/users/{userId}", status_code=204)
async def delete_user(user_id: UserId) -> None:
    """Erase a traveller with their trips, ratings and settings."""
    await run_exclusively(users.delete_user, user_id)


@router.put("/tracks/{trackId}", response_model=Track)
async def publish_track(track_id: TrackId, body: TrackInput) -> Response:
    """Create or replace a track. A change raises its version and updates the trips that use it."""
    track = await run_exclusively(tracks.publish_track, track_id, body)
    return Response(serialize_track(track), media_type="application/json")


@router.get("/tracks/{trackId}", response_model=Track, responses=describe_errors(404))
def get_published_track(track_id: TrackId, session: DatabaseSession) -> Response:
    track = tracks.get_track(session, track_id)
    return Response(serialize_track(track), media_type="application/json")


@router.delete("/tracks/{trackId}", status_code=204, responses=describe_errors(409))
async def delete_track(track_id: TrackId) -> None:
    """Delete a track that no trip uses."""
    await run_exclusively(tracks.delete_track, track_id)


@router.put("/trips/{tripId}")
async def publish_trip(trip_id: TripId, body: TripInput) -> BackofficeTrip:
    """Create or replace a trip, and build its offline package in the background."""
    return await run_exclusively(trips.publish_trip, trip_id, body)


@router.get("/trips/{tripId}", responses=describe_errors(404))
def get_published_trip(trip_id: TripId, session: DatabaseSession) -> BackofficeTrip:
    """Return a trip with the state of its package."""
    return trips.get_trip(session, trip_id)


@router.delete("/trips/{tripId}", status_code=204)
async def delete_trip(trip_id: TripId) -> None:
    """Cancel a booking. Its ratings are kept."""
    await run_exclusively(trips.delete_trip, trip_id)


@router.get("/ratings")
def list_ratings(query: Annotated[RatingQuery, Query()], session: DatabaseSession) -> RatingPage:
    """List ratings, least recently updated first."""
    return rating_service.list_ratings(session, query)
