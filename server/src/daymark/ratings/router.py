from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from daymark.auth.dependencies import CurrentUserId
from daymark.database import DatabaseSession
from daymark.errors import describe_errors
from daymark.ratings import service
from daymark.ratings.schemas import Rating, RatingInput

router = APIRouter(prefix="/ratings", tags=["ratings"], responses=describe_errors(401))

RatingId = Annotated[UUID, Path(alias="ratingId")]


@router.put("/{ratingId}", responses=describe_errors(400, 404))
def put_rating(
    rating_id: RatingId, body: RatingInput, user_id: CurrentUserId, session: DatabaseSession
) -> Rating:
    """Create or replace a rating of any day that is, or once was, on the caller's trips."""
    return Rating.model_validate(service.save_rating(session, user_id, rating_id, body))


@router.delete("/{ratingId}", status_code=204)
def delete_rating(rating_id: RatingId, user_id: CurrentUserId, session: DatabaseSession) -> None:
    """Delete the caller's rating. Succeeds also if it does not exist."""
    service.delete_rating(session, user_id, rating_id)
