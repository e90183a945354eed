from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

import aiofiles
from fastapi import APIRouter, Path
from fastapi.responses import StreamingResponse
from sqlalchemy import select
from sqlalchemy.orm import Session

from daymark.auth.dependencies import CurrentUserId
from daymark.database import DatabaseSession, run_in_transaction
from daymark.errors import NotFoundError, describe_errors
from daymark.packages.models import PartReference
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
) -> StreamingResponse:
    """Return a part: a track's JSON, a JPEG image, or an uncompressed ZIP of `{z}/{x}/{y}.jpg`."""
    part = await run_in_transaction(_load_part, user_id, trip_id, sha256)
    return StreamingResponse(
        _read_chunks(part),
        media_type=PART_MEDIA_TYPE,
        headers={"Content-Length": str(part.byte_count), "Cache-Control": "no-store"},
    )


def _load_part(session: Session, user_id: UUID, trip_id: str, sha256: str) -> PartReference:
    part = session.scalar(
        select(PartReference)
        .join(Trip, Trip.id == PartReference.trip_id)
        .where(Trip.id == trip_id, Trip.user_id == user_id, PartReference.sha256 == sha256)
    )
    if part is None:
        raise NotFoundError(f"Trip {trip_id} has no part {sha256}")
    return part


async def _read_chunks(part: PartReference) -> AsyncIterator[bytes]:
    async with aiofiles.open(get_part_path(part.kind, part.sha256), "rb") as file:
        for remaining_bytes in range(part.byte_count, 0, -CHUNK_SIZE_BYTES):
            yield await file.read(min(remaining_bytes, CHUNK_SIZE_BYTES))
