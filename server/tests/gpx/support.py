"""Builders of GPX documents whose points lie on one meridian."""

METRES_PER_DEGREE = 111_195


def build_position(north_m, elevation=None):
    return (1.54, 42.54 + north_m / METRES_PER_DEGREE, elevation)


def build_point(north_m, elevation=None, *, tag="trkpt", content=""):
    lon, lat, _ = build_position(north_m)
    elevation_element = "" if elevation is None else f"<ele>{elevation}</ele>"
    return f'<{tag} lat="{lat}" lon="{lon}">{elevation_element}{content}</{tag}>'


def build_track(*points):
    return f"<trk><trkseg>{''.join(points)}</trkseg></trk>"


def build_route(*points):
    return f"<rte>{''.join(points)}</rte>"


def build_waypoint(content):
    return build_point(0, tag="wpt", content=content)


def build_gpx(
    *elements, encoding="UTF-8", namespace="http://www.topografix.com/GPX/1/1", doctype=""
):
    declaration = f'<?xml version="1.0" encoding="{encoding}"?>'
    body = "\n".join(elements)
    return f'{declaration}{doctype}\n<gpx xmlns="{namespace}">\n{body}</gpx>'.encode(encoding)


TRACK = build_track(build_point(0, 1000), build_point(1000, 1100))
GEOMETRY = [build_position(0, 1000), build_position(1000, 1100)]
