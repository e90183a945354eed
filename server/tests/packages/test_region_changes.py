from daymark.packages.service import requeue_builds_in_area
from daymark.regions.service import save_region
from tests.factories import create_track
from tests.map_data import DISTANT_BOUNDS, build_test_region
from tests.packages.support import get_manifest, get_package, publish_walk, request_build


def import_region(session, name="valley", **options):
    requeue_builds_in_area(session, save_region(session, build_test_region(name, **options)))
    session.commit()


def test_import_completes_the_build_that_lacked_the_region(session, user):
    assert publish_walk(session, user).state == "failed"

    import_region(session)

    assert get_manifest().state == "ready"


def test_import_elsewhere_starts_no_build(session, user, region):
    publish_walk(session, user)
    build_id = get_package().build_id

    import_region(session, "alps", bounds=DISTANT_BOUNDS)

    assert get_package().build_id == build_id


def test_region_elsewhere_does_not_change_the_tile_version_of_a_later_build(session, user, region):
    tile_version = publish_walk(session, user).tile_version
    import_region(session, "alps", bounds=DISTANT_BOUNDS)
    create_track(session, version=2)

    assert request_build().tile_version == tile_version


def test_importing_the_same_files_again_keeps_the_manifest(session, user, region):
    manifest = publish_walk(session, user)

    import_region(session)

    assert get_manifest() == manifest


def test_newer_data_for_the_region_gives_another_tile_version(session, user, region):
    tile_version = publish_walk(session, user).tile_version

    import_region(session, nodes=[({"natural": "peak"}, (1.54, 42.57))])

    assert get_manifest().tile_version not in (0, tile_version)


def test_replacing_the_region_with_another_area_fails_its_packages(session, user, region):
    publish_walk(session, user)

    import_region(session, bounds=DISTANT_BOUNDS)

    assert get_manifest().state == "failed"
