from dataclasses import replace

from fastapi import UploadFile

from daymark.backoffice.routing import create_backoffice_router
from daymark.database import DatabaseSession
from daymark.errors import InvalidInputError
from daymark.gpx.elevation import fill_missing_elevations
from daymark.gpx.reader import GpxError, read_gpx
from daymark.gpx.schemas import GpxImport
from daymark.gpx.service import build_gpx_import

router = create_backoffice_router()


@router.post("/gpx")
def import_gpx(file: UploadFile, session: DatabaseSession) -> GpxImport:
    """Convert a GPX file of up to 25 MiB and 200,000 points to the values for a track's `PUT`.

    Tracks are read, or else routes, and segments up to 200 m apart are joined. Missing elevations
    come from the imported regions. Nothing is stored.
    """
    try:
        document = read_gpx(file.file.read())
    except GpxError as error:
        raise InvalidInputError(str(error), ("body", "file")) from error
    geometry = fill_missing_elevations(session, document.geometry)
    return build_gpx_import(replace(document, geometry=geometry))
