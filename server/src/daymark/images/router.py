from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Depends, Path, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from daymark.auth.dependencies import get_current_user_id
from daymark.backoffice.routing import create_backoffice_router
from daymark.database import run_in_transaction
from daymark.errors import InvalidInputError, NotFoundError, describe_errors
from daymark.images.processing import ImageError, process_image
from daymark.images.schemas import UploadedImage
from daymark.images.service import get_image_path, store_image
from daymark.schemas import SHA256_PATTERN, build_image_url

router = APIRouter()
backoffice_router = create_backoffice_router()


@backoffice_router.post("/images")
async def upload_image(file: UploadFile) -> UploadedImage:
    """Store a JPEG, PNG, WebP or AVIF picture of up to 25 MiB and 64 megapixels.

    It is rotated upright, stripped of metadata and reduced to at most 1600 px a side.
    """
    try:
        image = await run_in_threadpool(process_image, await file.read())
    except ImageError as error:
        raise InvalidInputError(str(error), ("body", "file")) from error
    sha256 = await run_in_transaction(store_image, image)
    return UploadedImage(
        url=build_image_url(sha256), sha256=sha256, width=image.width, height=image.height
    )


@router.get(
    "/images/{sha256}",
    tags=["images"],
    dependencies=[Depends(get_current_user_id)],
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}, **describe_errors(401, 404)},
)
async def get_image(sha256: Annotated[str, Path(pattern=SHA256_PATTERN)]) -> FileResponse:
    """Return a stored picture. Its content never changes."""
    path = get_image_path(sha256)
    if not await aiofiles.os.path.exists(path):
        raise NotFoundError(f"Image {sha256} does not exist")
    return FileResponse(
        path,
        media_type="image/jpeg",
        headers={"Cache-Control": "private, max-age=31536000, immutable"},
    )
