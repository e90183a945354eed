from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from daymark.ratings.models import Rating


def get_ids(page):
    return [rating["id"] for rating in page["items"]]


def test_pages_cover_ratings_with_equal_timestamps_once(backoffice, session, put_rating):
    rating_ids = [put_rating().json()["id"] for _ in range(4)]
    session.execute(update(Rating).values(updated_at=datetime.now(UTC)))
    session.commit()

    first_page = backoffice.get("/ratings", limit=2).json()
    second_page = backoffice.get("/ratings", limit=2, cursor=first_page["nextCursor"]).json()

    assert get_ids(first_page) + get_ids(second_page) == sorted(rating_ids)


def test_last_page_has_no_cursor(backoffice, put_rating):
    put_rating()

    assert backoffice.get("/ratings", limit=1).json()["nextCursor"] is None


def test_updated_since_lists_new_and_edited_ratings(backoffice, put_rating):
    edited, _unchanged, latest = (put_rating().json() for _ in range(3))
    put_rating(edited["id"], stars=1)

    page = backoffice.get("/ratings", updatedSince=latest["updatedAt"]).json()

    assert get_ids(page) == [latest["id"], edited["id"]]


@pytest.mark.parametrize("updated_since", ["2040-06-01T10:00:00", "0001-01-01T00:00:00+23:00"])
def test_ambiguous_or_out_of_range_timestamp_is_rejected(backoffice, updated_since):
    assert backoffice.get("/ratings", updatedSince=updated_since).status_code == 422
