"""Checks that a published document refers only to existing images and tracks."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from daymark.errors import InvalidInputError
from daymark.images.models import Image
from daymark.schemas import build_image_url, get_image_sha256
from daymark.tracks.models import Track

# Maps the path of a field within the request body to its value.
References = dict[tuple[str | int, ...], str | None]


def _reject_unknown_values(references: References, known_values: set[str], noun: str) -> None:
    for path, value in references.items():
        if value is not None and value not in known_values:
            raise InvalidInputError(f"{noun} {value} does not exist", ("body", *path))


def check_image_urls(session: Session, image_urls: References) -> None:
    sha256s = {get_image_sha256(url) for url in image_urls.values() if url is not None}
    known_sha256s = session.scalars(select(Image.sha256).where(Image.sha256.in_(sha256s)))
    _reject_unknown_values(image_urls, set(map(build_image_url, known_sha256s)), "Image")


def check_track_ids(session: Session, track_ids: References) -> None:
    known_ids = session.scalars(select(Track.id).where(Track.id.in_(set(track_ids.values()))))
    _reject_unknown_values(track_ids, set(known_ids), "Track")
