from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from daymark.errors import NotFoundError
from daymark.ratings import schemas
from daymark.ratings.models import BookedDay, Rating
from daymark.trips.models import Trip, TripDay

EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)


def record_booked_days(session: Session, trip_id: str) -> None:
    """Permanently allow the trip's owner to rate its current days."""
    days = select(Trip.user_id, TripDay.id, Trip.id, TripDay.track_id).join(Trip.days)
    statement = insert(BookedDay).from_select(
        ["user_id", "day_id", "trip_id", "track_id"], days.where(Trip.id == trip_id)
    )
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[BookedDay.user_id, BookedDay.day_id],
            set_={"track_id": statement.excluded.track_id},
        )
    )


def save_rating(
    session: Session, user_id: UUID, rating_id: UUID, rating_input: schemas.RatingInput
) -> Rating:
    booked_day = session.get(BookedDay, (user_id, rating_input.day_id))
    if booked_day is None:
        raise NotFoundError(f"Day {rating_input.day_id} does not exist")
    values = rating_input.model_dump(by_alias=False) | {
        "trip_id": booked_day.trip_id,
        "track_id": rating_input.track_id or booked_day.track_id,
        "updated_at": func.clock_timestamp(),
    }
    rating = session.scalar(
        insert(Rating)
        .values(id=rating_id, user_id=user_id, **values)
        .on_conflict_do_update(
            index_elements=[Rating.id], set_=values, where=Rating.user_id == user_id
        )
        .returning(Rating)
    )
    if rating is None:
        raise NotFoundError(f"Rating {rating_id} does not exist")
    return rating


def delete_rating(session: Session, user_id: UUID, rating_id: UUID) -> None:
    session.execute(delete(Rating).where(Rating.id == rating_id, Rating.user_id == user_id))


def _encode_cursor(rating: schemas.Rating) -> str:
    return f"{(rating.updated_at - EPOCH) // MICROSECOND}-{rating.id.hex}"


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, rating_id = cursor.split("-")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(rating_id)


def list_ratings(session: Session, query: schemas.RatingQuery) -> schemas.RatingPage:
    """Return one page of all users' ratings, least recently updated first."""
    statement = select(Rating).order_by(Rating.updated_at, Rating.id).limit(query.limit + 1)
    if query.updated_since is not None:
        statement = statement.where(Rating.updated_at >= query.updated_since)
    if query.cursor is not None:
        statement = statement.where(
            tuple_(Rating.updated_at, Rating.id) > _decode_cursor(query.cursor)
        )
    ratings = session.scalars(statement).all()
    items = [schemas.Rating.model_validate(rating) for rating in ratings[: query.limit]]
    has_next_page = len(ratings) > query.limit
    return schemas.RatingPage(
        items=items, next_cursor=_encode_cursor(items[-1]) if has_next_page else None
    )
