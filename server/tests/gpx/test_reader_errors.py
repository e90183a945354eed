import gzip

import pytest

from daymark.gpx import reader
from daymark.gpx.reader import GpxError, read_gpx
from tests.gpx.support import TRACK, build_gpx, build_point, build_track, build_waypoint


def test_rejects_a_gap_above_200_m():
    with pytest.raises(GpxError, match="gap of 201 m between segments 1 and 2"):
        read_gpx(build_gpx(TRACK, build_track(build_point(1201))))


def test_rejects_a_file_with_waypoints_only():
    with pytest.raises(GpxError, match="no line: it has 2 waypoints"):
        read_gpx(build_gpx(build_waypoint(""), build_waypoint("")))


def test_rejects_a_line_without_length():
    with pytest.raises(GpxError, match="at one position"):
        read_gpx(build_gpx(build_track(build_point(0), build_point(0))))


@pytest.mark.parametrize(
    ("data", "expected"),
    [
        (b"<TrainingCenterDatabase/>", "is TCX, not GPX"),
        (b'<kml xmlns="http://www.opengis.net/kml/2.2"/>', "is KML, not GPX"),
        (b"<osm/>", "root <osm>"),
        (b"\x0e\x10\x00\x00\x00\x00\x00\x00.FIT", "is FIT, not GPX"),
        (b"PK\x03\x04", "ZIP or KMZ"),
        (gzip.compress(b"<gpx/>", mtime=0), "gzip"),
        (b'{"type": "LineString"}', "is JSON, not GPX"),
        (b" \n", "is empty"),
    ],
)
def test_names_another_format(data, expected):
    with pytest.raises(GpxError, match=expected):
        read_gpx(data)


def test_rejects_a_truncated_file():
    with pytest.raises(GpxError, match=r"not well-formed XML.*line 3"):
        read_gpx(build_gpx(TRACK)[:-20])


@pytest.mark.parametrize(
    ("point", "expected"),
    [
        ('<trkpt lat="42,5" lon="1"/>', "Line 3: lat is '42,5'; expected a number"),
        ('<trkpt lat="42"/>', "Line 3: lon is ''"),
        ('<trkpt lat="91" lon="1"/>', "Line 3: lat is 91.0; expected -90 to 90"),
        ('<trkpt lat="42" lon="NaN"/>', "Line 3: lon is nan"),
        (build_point(0, "1200 ft"), "Line 3: ele is '1200 ft'"),
    ],
)
def test_names_the_line_and_value_of_an_invalid_number(point, expected):
    with pytest.raises(GpxError, match=expected):
        read_gpx(build_gpx(build_track(point, build_point(100))))


def test_does_not_resolve_an_external_entity(tmp_path):
    path = tmp_path / "private.txt"
    path.write_text("private")
    doctype = f'<!DOCTYPE gpx [<!ENTITY file SYSTEM "{path.as_uri()}">]>'

    with pytest.raises(GpxError, match="entity &file;"):
        read_gpx(build_gpx(build_waypoint("<name>&file;</name>"), TRACK, doctype=doctype))


@pytest.mark.parametrize(
    ("limit_name", "expected"),
    [
        ("MAX_FILE_BYTES", "limit of 1 bytes"),
        ("MAX_POINT_COUNT", "2 points; the limit is 1"),
        ("MAX_WAYPOINT_COUNT", "2 waypoints; the limit is 1"),
    ],
)
def test_names_the_exceeded_limit(monkeypatch, limit_name, expected):
    monkeypatch.setattr(reader, limit_name, 1)

    with pytest.raises(GpxError, match=expected):
        read_gpx(build_gpx(build_waypoint(""), build_waypoint(""), TRACK))


@pytest.mark.parametrize("markup", ["<a/><a/>", '<a b="1"/>', "&e;&e;"])
def test_rejects_a_file_whose_tree_would_exhaust_memory(markup):
    with pytest.raises(GpxError, match="limit of 1,700,000 tags and attributes"):
        read_gpx(build_gpx(markup * (reader.MAX_MARKUP_COUNT // 2)))
