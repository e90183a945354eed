from pathlib import Path
from typing import Annotated

import typer

from daymark.database import open_session
from daymark.packages.service import requeue_builds_in_area
from daymark.regions.errors import RegionImportError
from daymark.regions.importer import build_region
from daymark.regions.projection import format_bounds
from daymark.regions.service import save_region


def import_region(
    name: Annotated[str, typer.Option(help="Importing under an existing name replaces it.")],
    osm_path: Annotated[
        Path,
        typer.Option("--osm", exists=True, dir_okay=False, help="Extract: .osm.pbf or .osm."),
    ],
    elevation_paths: Annotated[
        list[Path],
        typer.Option("--elevation", exists=True, dir_okay=False, help="GeoTIFF or .hgt file."),
    ],
    # An option takes one value, so this receives the rest of `--elevation *.hgt`.
    additional_elevation_paths: Annotated[
        list[Path] | None,
        typer.Argument(
            exists=True, dir_okay=False, metavar="[FILE]...", help="More elevation files."
        ),
    ] = None,
) -> None:
    """Import map data for an area, and rebuild the packages that it affects."""
    try:
        region = build_region(
            name, osm_path, elevation_paths + (additional_elevation_paths or []), typer.echo
        )
    except RegionImportError as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error
    with open_session() as session:
        build_count = requeue_builds_in_area(session, save_region(session, region))
    typer.echo(f'Imported region "{name}" ({format_bounds(region.coverage)})')
    typer.echo(f"Requeued {build_count} package build(s)")
