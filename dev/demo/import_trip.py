"""`npm run demo:import`: publish a region and routes as a trip on the demo account."""

import hashlib
from pathlib import Path
from typing import Annotated, Literal

import typer

from demo.backoffice import BackofficeClient, Document, import_region
from demo.bookings import ACCOUNTS, publish_trip
from demo.imported_days import build_day, build_track, format_label

IMAGE_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp", ".avif"}


def import_trip(
    gpx_paths: Annotated[
        list[Path],
        typer.Argument(exists=True, dir_okay=False, metavar="DAY.gpx...", help="One per day."),
    ],
    osm: Annotated[Path, typer.Option(exists=True, dir_okay=False, help="An .osm.pbf extract.")],
    elevation: Annotated[
        list[Path], typer.Option(exists=True, dir_okay=False, help="GeoTIFF or .hgt; repeatable.")
    ],
    images: Annotated[
        Path | None,
        typer.Option(exists=True, file_okay=False, help="Pictures; the first is the cover."),
    ] = None,
    title: Annotated[str | None, typer.Option(help="Default: first and last place.")] = None,
    activity: Literal["walking", "cycling"] = "walking",
) -> None:
    """Publish a trip that starts today. Importing the same GPX files again replaces it."""
    client = BackofficeClient()
    routes = [_upload_route(client, path) for path in gpx_paths]
    gallery = _upload_images(client, images) if images else []
    import_region(f"import-{_hash_files([osm])}", osm, elevation)

    trip_id = f"import-{_hash_files(gpx_paths)}"
    days = []
    for index, route in enumerate(routes):
        track_id = f"{trip_id}-{index + 1}"
        day_images = gallery[index :: len(routes)]
        client.put_document(f"/tracks/{track_id}", build_track(route, activity, day_images))
        days.append(
            build_day(route, activity, track_id, day_images[-1]["url"] if day_images else None)
        )

    title = title or f"{days[0]['startName']} to {days[-1]['endName']}"
    trip = {
        "title": title,
        "activity": activity,
        "coverImageUrl": gallery[0]["url"] if gallery else None,
        "days": days,
    }
    publish_trip(client, trip_id, trip, start_offset_days=0)
    print("Rendering the map; the server's output shows the progress")
    client.wait_for_packages([trip_id])
    print(f'Published "{title}" ({trip_id}) for {ACCOUNTS["traveller"]["email"]}')


def _upload_route(client: BackofficeClient, path: Path) -> Document:
    route = client.upload_gpx(path.name, path.read_bytes())
    return {**route, "name": route["name"] or format_label(path.stem)}


def _upload_images(client: BackofficeClient, directory: Path) -> list[Document]:
    paths = sorted(
        path for path in directory.glob("[!.]*") if path.suffix.lower() in IMAGE_SUFFIXES
    )
    if not paths:
        raise SystemExit(f"{directory} contains no JPEG, PNG, WebP or AVIF file.")
    return [
        {
            "url": client.upload_image(path.name, path.read_bytes()),
            "caption": format_label(path.stem),
        }
        for path in paths
    ]


def _hash_files(paths: list[Path]) -> str:
    digest = hashlib.sha256()
    for path in paths:
        with path.open("rb") as file:
            digest.update(hashlib.file_digest(file, "sha256").digest())
    return digest.hexdigest()[:8]


if __name__ == "__main__":
    typer.run(import_trip)
