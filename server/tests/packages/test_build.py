import re
import shutil
from zipfile import ZIP_STORED

import mercantile
from sqlalchemy import update

from daymark.images.models import Image
from daymark.packages.parts import get_part_path, get_parts_directory
from daymark.packages.schemas import DayTrack
from daymark.schemas import build_image_url
from daymark.tiles.storage import get_tile_name, get_tiles_directory
from daymark.trips.models import ItineraryItem
from tests.factories import GEOMETRY, create_track, create_trip
from tests.map_data import DISTANT_GEOMETRY, create_region
from tests.packages.support import (
    get_package,
    get_parts,
    list_part_files,
    list_tile_entries,
    publish_walk,
    request_build,
)


def test_manifest_lists_the_track_version_of_each_day_with_a_track(session, user, region):
    create_track(session, version=3)
    create_trip(session, user, track_ids=[None, "ridge"])

    assert request_build().day_tracks == [
        DayTrack(day_id="trip-1:day-2", track_id="ridge", track_version=3)
    ]


def test_track_used_on_two_days_is_one_part_with_its_document(session, user, region):
    track = create_track(session)
    create_trip(session, user, track_ids=["ridge", "ridge"])

    [part] = get_parts(request_build(), "track")

    assert get_part_path("track", part.sha256).read_bytes() == track.document


def test_cover_item_and_track_images_are_parts(session, user, region):
    cover, hotel, gallery = sha256s = ["a" * 64, "b" * 64, "c" * 64]
    session.add_all(Image(sha256=sha256, byte_count=10, width=1, height=1) for sha256 in sha256s)
    create_track(session, image_sha256s=[gallery, cover])
    create_trip(
        session,
        user,
        track_ids=["ridge"],
        cover_image_url=build_image_url(cover),
        items=[{"image_url": build_image_url(hotel)}],
    )

    assert [part.sha256 for part in get_parts(request_build(), "image")] == sha256s


def test_tile_parts_are_uncompressed_archives_of_xyz_names(session, user, region):
    entries = list_tile_entries(publish_walk(session, user))

    assert {entry.compress_type for entry in entries} == {ZIP_STORED}
    assert all(re.fullmatch(r"1[0-5]/\d+/\d+\.jpg", entry.filename) for entry in entries)


def test_total_bytes_is_the_size_of_the_stored_parts(session, user, region):
    manifest = publish_walk(session, user)

    assert manifest.total_bytes == sum(path.stat().st_size for path in list_part_files())


def test_build_from_empty_storage_gives_the_same_parts(session, user, region):
    first_manifest = publish_walk(session, user)
    shutil.rmtree(get_tiles_directory())
    shutil.rmtree(get_parts_directory())

    assert publish_walk(session, user, "trip-2").parts == first_manifest.parts


def test_second_booking_renders_and_stores_nothing(session, user, region, rendered_tiles):
    publish_walk(session, user)
    part_files = list_part_files()
    rendered_tiles.clear()

    assert publish_walk(session, user, "trip-2").state == "ready"
    assert rendered_tiles == []
    assert list_part_files() == part_files


def test_unchanged_inputs_start_no_build(session, user, region):
    publish_walk(session, user)
    build_id = get_package().build_id

    request_build()

    assert get_package().build_id == build_id


def test_new_track_version_on_the_same_line_changes_only_the_track_part(session, user, region):
    previous_manifest = publish_walk(session, user)
    create_track(session, version=2)

    manifest = request_build()

    assert [part.kind for part in manifest.parts if part not in previous_manifest.parts] == [
        "track"
    ]
    assert manifest.manifest_sha256 != previous_manifest.manifest_sha256


def test_another_hotel_near_the_track_keeps_the_manifest(session, user, region):
    previous_manifest = publish_walk(session, user, items=[{"lon": 1.54, "lat": 42.56}])
    session.execute(update(ItineraryItem).values(lon=1.551))
    session.commit()

    assert request_build() == previous_manifest


def test_item_away_from_the_track_gets_its_own_tiles(session, user, region):
    manifest = publish_walk(session, user, items=[{"lon": 1.595, "lat": 42.595}])

    tile_names = [entry.filename for entry in list_tile_entries(manifest)]
    assert get_tile_name(mercantile.tile(1.595, 42.595, 15)) in tile_names


def test_airport_outside_all_regions_is_left_off_the_map(session, user, region):
    expected_parts = publish_walk(session, user).parts

    manifest = publish_walk(session, user, "trip-2", items=[{"lon": 2.08, "lat": 41.30}])

    assert manifest.parts == expected_parts


def test_trip_without_tracks_is_ready_without_a_region(session, user):
    create_trip(session, user)

    manifest = request_build()

    assert (manifest.state, manifest.parts, manifest.min_zoom) == ("ready", [], None)


def test_track_outside_all_regions_fails_with_its_id_and_bounds(session, user, region):
    manifest = publish_walk(session, user, track_id="alpine", geometry=DISTANT_GEOMETRY)

    assert (manifest.state, manifest.parts) == ("failed", [])
    assert get_package().failure_message.startswith(
        'Track "alpine" (west 9.5300, south 47.1500, east 9.5400, north 47.1600) is outside'
    )


def test_track_that_leaves_its_region_fails(session, user, region):
    publish_walk(session, user, geometry=[*GEOMETRY, (1.63, 42.56, None)])

    assert "is partly outside" in get_package().failure_message


def test_track_may_cross_from_one_region_into_the_next(session, user, region):
    create_region(session, "east", bounds=(1.60, 42.52, 1.72, 42.60))

    assert publish_walk(session, user, geometry=[*GEOMETRY, (1.63, 42.56, None)]).state == "ready"
