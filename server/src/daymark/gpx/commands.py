from pathlib import Path
from typing import Annotated

import typer

from daymark.gpx.reader import MAX_FILE_BYTES, GpxError, read_gpx
from daymark.gpx.service import build_gpx_import


def inspect_gpx(file: Annotated[Path, typer.Argument(help="The GPX file to read.")]) -> None:
    """Print a GPX file's statistics and waypoints as JSON. Needs no database."""
    try:
        with file.open("rb") as stream:
            document = read_gpx(stream.read(MAX_FILE_BYTES + 1))
    except (GpxError, OSError) as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error
    typer.echo(build_gpx_import(document).model_dump_json(indent=2, exclude={"geometry"}))
