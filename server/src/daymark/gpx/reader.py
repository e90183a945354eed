"""Read the line and the waypoints of a GPX 1.0 or 1.1 file."""

from dataclasses import dataclass
from itertools import accumulate, chain

from lxml import etree

from daymark.gpx.schemas import GpxWaypoint
from daymark.gpx.statistics import Position, compute_cumulative_distances

MAX_FILE_BYTES = 25 * 1024 * 1024
MAX_MARKUP_COUNT = 1_700_000
MAX_POINT_COUNT = 200_000
MAX_WAYPOINT_COUNT = 10_000
MAX_SEGMENT_GAP_M = 200
MIN_ELEVATION_M = -500
MAX_ELEVATION_M = 9_000
COASTAL_ELEVATION_M = 50

EXPORT_HINT = "Export the route as GPX."
FORMATS_BY_ROOT_ELEMENT = {"TrainingCenterDatabase": "TCX", "kml": "KML", "html": "HTML"}
FORMAT_SIGNATURES = [
    ("a ZIP or KMZ archive", 0, b"PK\x03\x04"),
    ("a gzip archive", 0, b"\x1f\x8b"),
    ("FIT", 8, b".FIT"),
    ("JSON", 0, b"{"),
]


class GpxError(ValueError):
    """The file holds no usable line. The message names the cause."""


@dataclass(frozen=True)
class GpxDocument:
    name: str
    geometry: list[Position]
    waypoints: list[GpxWaypoint]


def read_gpx(data: bytes) -> GpxDocument:
    """Return the tracks of `data`, or else its routes, joined in file order into one line."""
    root = _parse_root(data)
    segments = [[_read_position(point) for point in points] for points in _find_segments(root)]
    geometry = _join_segments(segments)
    if all(position[:2] == geometry[0][:2] for position in geometry):
        raise GpxError("The file has no line: all track or route points are at one position.")

    names = (_read_text(root, f"{parent}/{{*}}name") for parent in ("{*}trk", "{*}metadata"))
    return GpxDocument(
        name=next(filter(None, names), _read_text(root, "{*}rte/{*}name")),
        geometry=_discard_placeholder_elevations(geometry),
        waypoints=_read_waypoints(root),
    )


def _parse_root(data: bytes) -> etree._Element:
    if len(data) > MAX_FILE_BYTES:
        raise GpxError(f"The file exceeds the limit of {MAX_FILE_BYTES:,} bytes.")
    # The tree's memory depends on its node count, which the byte limit alone bounds too loosely.
    if sum(data.count(character) for character in b"<=&") > MAX_MARKUP_COUNT:
        raise GpxError(f"The file exceeds the limit of {MAX_MARKUP_COUNT:,} tags and attributes.")
    for format_name, offset, signature in FORMAT_SIGNATURES:
        if data.startswith(signature, offset):
            raise GpxError(f"The file is {format_name}, not GPX. {EXPORT_HINT}")
    if not data.strip():
        raise GpxError("The file is empty.")

    parser = etree.XMLParser(resolve_entities=False, remove_comments=True, remove_blank_text=True)
    try:
        root = etree.fromstring(data.lstrip(), parser)
    except etree.XMLSyntaxError as error:
        raise GpxError(f"The file is not well-formed XML: {error.msg}.") from error

    root_name = etree.QName(root).localname
    if root_name != "gpx":
        format_name = FORMATS_BY_ROOT_ELEMENT.get(root_name, f"XML with the root <{root_name}>")
        raise GpxError(f"The file is {format_name}, not GPX. {EXPORT_HINT}")
    if (entity := next(root.iter(etree.Entity), None)) is not None:
        raise GpxError(f"The file uses the custom XML entity {entity.text}, which is not allowed.")
    return root


def _find_segments(root: etree._Element) -> list[list[etree._Element]]:
    tracks = [segment.findall("{*}trkpt") for segment in root.iterfind("{*}trk/{*}trkseg")]
    # Garmin stores the calculated line between two route points as nested <gpxx:rpt> elements.
    routes = [list(route.iter("{*}rtept", "{*}rpt")) for route in root.iterfind("{*}rte")]
    for segments in (tracks, routes):
        point_count = sum(len(points) for points in segments)
        if point_count > MAX_POINT_COUNT:
            raise GpxError(
                f"The line has {point_count:,} points; the limit is {MAX_POINT_COUNT:,}."
            )
        if point_count >= 2:
            return [points for points in segments if points]
    raise GpxError(
        f"The file has no line: it has {len(root.findall('{*}wpt'))} waypoints, "
        "but no track or route with at least 2 points."
    )


def _join_segments(segments: list[list[Position]]) -> list[Position]:
    geometry = list(chain.from_iterable(segments))
    distances = compute_cumulative_distances(geometry).tolist()
    for number, next_index in enumerate(accumulate(map(len, segments[:-1])), start=1):
        gap_m = round(distances[next_index] - distances[next_index - 1])
        if gap_m > MAX_SEGMENT_GAP_M:
            raise GpxError(
                f"There is a gap of {gap_m:,} m between segments {number} and {number + 1} of "
                f"{len(segments)}; only gaps up to {MAX_SEGMENT_GAP_M} m are joined. "
                "Export one continuous line per day."
            )
    return geometry


def _discard_placeholder_elevations(geometry: list[Position]) -> list[Position]:
    """Treat 0 as unknown unless the line is near sea level: some exporters write 0 for no data."""
    if any(elevation and elevation < COASTAL_ELEVATION_M for _, _, elevation in geometry):
        return geometry
    return [(lon, lat, elevation or None) for lon, lat, elevation in geometry]


def _read_waypoints(root: etree._Element) -> list[GpxWaypoint]:
    points = root.findall("{*}wpt")
    if len(points) > MAX_WAYPOINT_COUNT:
        raise GpxError(
            f"The file has {len(points):,} waypoints; the limit is {MAX_WAYPOINT_COUNT:,}."
        )
    return [
        GpxWaypoint(
            name=_read_text(point, "{*}name"),
            description=_read_text(point, "{*}desc") or _read_text(point, "{*}cmt"),
            type=_read_text(point, "{*}type") or _read_text(point, "{*}sym"),
            lat=_read_coordinate(point, "lat", limit=90),
            lon=_read_coordinate(point, "lon", limit=180),
        )
        for point in points
    ]


def _read_position(point: etree._Element) -> Position:
    return (
        _read_coordinate(point, "lon", limit=180),
        _read_coordinate(point, "lat", limit=90),
        _read_elevation(point),
    )


def _read_coordinate(point: etree._Element, attribute: str, limit: int) -> float:
    degrees = _parse_number(point.get(attribute, ""), attribute, point)
    if not -limit <= degrees <= limit:
        raise GpxError(
            f"Line {point.sourceline}: {attribute} is {degrees}; expected -{limit} to {limit}."
        )
    return degrees


def _read_elevation(point: etree._Element) -> float | None:
    """Return None for an absent or empty <ele>, and for no-data values such as -32768 or NaN."""
    element = next(point.iterchildren("{*}ele"), None)
    if element is None or not element.text or element.text.isspace():
        return None
    elevation = _parse_number(element.text, "ele", element)
    return elevation if MIN_ELEVATION_M <= elevation <= MAX_ELEVATION_M else None


def _parse_number(text: str, name: str, element: etree._Element) -> float:
    try:
        return float(text)
    except ValueError:
        raise GpxError(
            f"Line {element.sourceline}: {name} is {text[:40]!r}; "
            "expected a number with a decimal point."
        ) from None


def _read_text(element: etree._Element, path: str) -> str:
    return element.findtext(path, default="").strip()
