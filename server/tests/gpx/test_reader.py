import pytest

from daymark.gpx.reader import read_gpx
from tests.gpx.support import (
    GEOMETRY,
    TRACK,
    build_gpx,
    build_point,
    build_position,
    build_route,
    build_track,
    build_waypoint,
)

ROUTE = build_route(build_point(0, tag="rtept"), build_point(500, tag="rtept"))


def read_elevations(*values):
    points = (build_point(100 * index, value) for index, value in enumerate(values))
    return [position[2] for position in read_gpx(build_gpx(build_track(*points))).geometry]


def test_prefers_tracks_to_routes():
    assert read_gpx(build_gpx(ROUTE, TRACK)).geometry == GEOMETRY


def test_reads_routes_when_the_tracks_are_empty():
    document = read_gpx(build_gpx(ROUTE, build_track()))

    assert document.geometry == [build_position(0), build_position(500)]


def test_includes_garmin_points_between_route_points():
    extension = (
        f'<extensions xmlns:gpxx="urn:garmin">{build_point(200, tag="gpxx:rpt")}</extensions>'
    )
    route = build_route(
        build_point(0, tag="rtept", content=extension), build_point(500, tag="rtept")
    )

    assert read_gpx(build_gpx(route)).geometry[1] == build_position(200)


def test_joins_segments_200_m_apart():
    second_track = build_track(build_point(1200), build_point(1500))

    document = read_gpx(build_gpx(TRACK, second_track))

    assert document.geometry == [*GEOMETRY, build_position(1200), build_position(1500)]


def test_joins_segments_of_one_point_each():
    tracks = [build_track(build_point(north_m)) for north_m in range(1000)]

    assert len(read_gpx(build_gpx(*tracks)).geometry) == 1000


@pytest.mark.parametrize("namespace", ["http://www.topografix.com/GPX/1/0", ""])
def test_reads_other_namespaces(namespace):
    assert read_gpx(build_gpx(TRACK, namespace=namespace)).geometry == GEOMETRY


@pytest.mark.parametrize("prefix", [b"\xef\xbb\xbf", b"\r\n  "])
def test_ignores_a_byte_order_mark_or_leading_whitespace(prefix):
    assert read_gpx(prefix + build_gpx(TRACK)).geometry == GEOMETRY


@pytest.mark.parametrize(
    ("encoding", "name"),
    [
        ("UTF-16", "Hütte ⛰"),
        ("ISO-8859-1", "Café"),
        ("windows-1250", "Łąka"),
        ("Shift_JIS", "山頂"),
    ],
)
def test_decodes_the_declared_encoding(encoding, name):
    data = build_gpx(build_waypoint(f"<name>{name}</name>"), TRACK, encoding=encoding)

    assert read_gpx(data).waypoints[0].name == name


@pytest.mark.parametrize(
    "content", ["<desc>Open daily</desc><type>Hut</type>", "<cmt>Open daily</cmt><sym>Hut</sym>"]
)
def test_reads_the_description_and_type_of_a_waypoint(content):
    [waypoint] = read_gpx(build_gpx(build_waypoint(content), TRACK)).waypoints

    assert (waypoint.description, waypoint.type) == ("Open daily", "Hut")


def test_takes_the_name_from_the_metadata_when_the_track_has_none():
    assert read_gpx(build_gpx("<metadata><name>Day 1</name></metadata>", TRACK)).name == "Day 1"


@pytest.mark.parametrize("value", [None, "", " ", "NaN", -32768, 0])
def test_reads_a_missing_or_placeholder_elevation_as_unknown(value):
    assert read_elevations(1000, value, 1020) == [1000, None, 1020]


def test_reads_an_all_zero_profile_as_unknown():
    assert read_elevations(0, 0) == [None, None]


def test_keeps_zero_and_negative_elevations_near_the_coast():
    assert read_elevations(12, 0, -3) == [12, 0, -3]
