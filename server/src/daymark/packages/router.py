from collections.abc import AsyncIterator
from typing import Annotated

import aiofiles
from fastapi import APIRouter, Path, Response
from fastapi.responses import StreamingResponse
from sqlalchemy import bindparam, select

from daymark.auth.dependencies import CurrentUserId
from daymark.database import DatabaseSession, fetch_row
from daymark.errors import NotFoundError, describe_errors
from daymark.packages.models import PartKind, PartReference
from daymark.packages.parts import get_part_path
from daymark.packages.schemas import PackageManifest
from daymark.packages.service import load_manifest
from daymark.schemas import SHA256_PATTERN
from daymark.trips.dependencies import OwnedTrip, TripId
from daymark.trips.models import Trip

router = APIRouter(
    prefix="/trips/{tripId}/package", tags=["packages"], responses=describe_errors(401, 404)
)

CHUNK_SIZE_BYTES = 2**20
PART_MEDIA_TYPE = "application/octet-stream"

# Built once, since building it costs as much as running it, and it runs for every part.
SELECT_OWNED_PART = (
    select(PartReference.kind, PartReference.byte_count)
    .join(Trip, Trip.id == PartReference.trip_id)
    .where(
        Trip.id == bindparam("trip_id"),
        Trip.user_id == bindparam("user_id"),
        PartReference.sha256 == bindparam("sha256"),
    )
)


@router.get("")
def get_package_manifest(trip: OwnedTrip, session: DatabaseSession) -> PackageManifest:
    """Return the state of the trip's offline package and, once it is ready, its parts."""
    return load_manifest(session, trip.id)


@router.get(
    "/parts/{sha256}",
    response_class=StreamingResponse,
    responses={200: {"content": {PART_MEDIA_TYPE: {}}}},
)
async def get_package_part(
    trip_id: TripId, sha256: Annotated[str, Path(pattern=SHA256_PATTERN)], user_id: CurrentUserId
) -> Response:
    """Return a part: a track's JSON, a JPEG image, or an uncompressed ZIP of `{z}/{x}/{y}.jpg`."""
    part = await fetch_row(SELECT_OWNED_PART, user_id=user_id, trip_id=trip_id, sha256=sha256)
    if part is None:
        raise NotFoundError(f"Trip {trip_id} has no part {sha256}")
    byte_count = part["byte_count"]
    chunks = _read_chunks(part["kind"], sha256, byte_count)
    headers = {"Content-Length": str(byte_count), "Cache-Control": "no-store"}
    if byte_count > CHUNK_SIZE_BYTES:
        return StreamingResponse(chunks, media_type=PART_MEDIA_TYPE, headers=headers)
    # Streaming a single chunk would be slower and save no memory.
    content = b"".join([chunk async for chunk in chunks])
    return Response(content, media_type=PART_MEDIA_TYPE, headers=headers)


async def _read_chunks(kind: PartKind, sha256: str, byte_count: int) -> AsyncIterator[bytes]:
    async with aiofiles.open(get_part_path(kind, sha256), "rb") as file:
        for remaining_bytes in range(byte_count, 0, -CHUNK_SIZE_BYTES):
            yield await file.read(min(remaining_bytes, CHUNK_SIZE_BYTES))
