"""Publish the demo region, pictures and trips. Later runs only move the trips' dates."""

import os
from concurrent.futures import ProcessPoolExecutor
from pathlib import Path
from tempfile import TemporaryDirectory

from demo.backoffice import BackofficeClient, Document, import_region
from demo.bookings import publish_accounts, publish_trip
from demo.documents import load_document
from demo.illustrations.catalog import ILLUSTRATIONS, render_illustration
from demo.region.files import format_gpx, write_elevation_file, write_osm_file
from demo.region.generator import Region, generate_region

START_OFFSET_DAYS_BY_TRIP_ID = {"demo-walking": -1, "demo-cycling": 45, "demo-past": -96}
ILLUSTRATION_PROCESS_COUNT = 2


def seed_demo() -> None:
    client = BackofficeClient()
    # The database and the storage directory can each be deleted without the other.
    marker_path = Path(os.environ["STORAGE_DIRECTORY"], "demo-seeded")
    trips = {
        trip_id: trip
        for trip_id in START_OFFSET_DAYS_BY_TRIP_ID
        if (trip := client.find_trip(trip_id))
    }
    if not marker_path.exists() or trips.keys() != START_OFFSET_DAYS_BY_TRIP_ID.keys():
        for trip_id in trips:
            client.delete_trip(trip_id)
        trips = _publish_content(client)

    for trip_id, start_offset_days in START_OFFSET_DAYS_BY_TRIP_ID.items():
        publish_trip(client, trip_id, trips[trip_id], start_offset_days)
    marker_path.touch()
    client.wait_for_packages(trips)


def _publish_content(client: BackofficeClient) -> dict[str, Document]:
    """Publish everything that the trips refer to, and return the trips by id."""
    print("Generating the demo region and pictures (first start only)")
    publish_accounts(client)
    with ProcessPoolExecutor(ILLUSTRATION_PROCESS_COUNT) as executor:
        images = executor.map(render_illustration, ILLUSTRATIONS)
        region = _publish_region()
        image_urls = {
            name: client.upload_image(f"{name}.png", image)
            for name, image in zip(ILLUSTRATIONS, images, strict=True)
        }

    print("Publishing the demo tracks and trips")
    for track_id, track in load_document("tracks", image_urls).items():
        gpx = format_gpx(region.trace_route(track.pop("route")))
        track["geometry"] = client.upload_gpx(f"{track_id}.gpx", gpx.encode())["geometry"]
        client.put_document(f"/tracks/{track_id}", track)
    return {trip_id: load_document(trip_id, image_urls) for trip_id in START_OFFSET_DAYS_BY_TRIP_ID}


def _publish_region() -> Region:
    region = generate_region()
    with TemporaryDirectory() as directory:
        osm_path = Path(directory, "aurenne.osm.pbf")
        elevation_path = Path(directory, "aurenne.tif")
        write_osm_file(osm_path, region.features)
        write_elevation_file(elevation_path, region.elevations)
        import_region("aurenne", osm_path, [elevation_path])
    return region


if __name__ == "__main__":
    seed_demo()
