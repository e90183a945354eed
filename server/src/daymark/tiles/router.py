from typing import Annotated

import aiofiles
from fastapi import APIRouter, Path, Response
from mercantile import Tile

from daymark.errors import NotFoundError, describe_errors
from daymark.tiles.storage import get_tile_path

router = APIRouter(tags=["tiles"])

TileIndex = Annotated[int, Path(ge=0, lt=2**30)]


@router.get(
    "/tiles/{tileVersion}/{z}/{x}/{y}.jpg",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}, **describe_errors(404)},
)
async def get_tile(
    tile_version: Annotated[int, Path(alias="tileVersion", ge=0, lt=2**31)],
    z: Annotated[int, Path(ge=0, le=30)],
    x: TileIndex,
    y: TileIndex,
) -> Response:
    """Return a 512 px tile that a package build has rendered. No tile is rendered on request."""
    if max(x, y) >= 2**z:
        raise NotFoundError(f"x and y must be less than {2**z} at zoom {z}")
    try:
        async with aiofiles.open(get_tile_path(tile_version, Tile(x, y, z)), "rb") as file:
            jpeg = await file.read()
    except FileNotFoundError:
        raise NotFoundError("The tile does not exist") from None
    return Response(
        jpeg,
        media_type="image/jpeg",
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )
