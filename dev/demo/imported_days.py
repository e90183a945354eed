"""Derive a track and an itinerary day from the server's reading of a GPX file."""

import re

from demo.backoffice import Document

# Metres of distance and metres of ascent per hour. Their times are added, as in Naismith's rule.
SPEEDS_BY_ACTIVITY = {"walking": (4_000, 450), "cycling": (18_000, 700)}
HOURS_PER_GRADE = 2
POI_KINDS_BY_WAYPOINT_TYPE = {
    "alpine_hut": "accommodation",
    "wilderness_hut": "accommodation",
    "lodging": "accommodation",
    "hotel": "accommodation",
    "drinking_water": "service",
    "fountain": "service",
    "spring": "service",
    "restaurant": "service",
}


def build_track(gpx: Document, activity: str, images: list[Document]) -> Document:
    level_speed, climb_speed = SPEEDS_BY_ACTIVITY[activity]
    hours = gpx["distanceM"] / level_speed + (gpx["gainM"] or 0) / climb_speed
    return {
        "grading": min(5, 1 + int(hours / HOURS_PER_GRADE)),
        "durationMin": max(5, 5 * round(hours * 60 / 5)),
        "description": "The time and grading are estimated from distance and ascent.",
        "geometry": gpx["geometry"],
        "pois": [_build_poi(waypoint) for waypoint in gpx["waypoints"] if waypoint["name"]],
        "images": images,
    }


def build_day(gpx: Document, activity: str, track_id: str, image_url: str | None) -> Document:
    """Return a day with a demo booking at the end of its track, so that both alerts can fire."""
    names = re.fullmatch(r"(.+?) (?:to|-|→) (.+?)(?: (?:by|via) .+)?", gpx["name"])
    start_name, end_name = names.groups() if names else ("Start", "Finish")
    lon, lat, _ = gpx["geometry"][-1]
    verb = "Walk" if activity == "walking" else "Ride"
    return {
        "overview": f"{gpx['name']}.",
        "startName": start_name,
        "endName": end_name,
        "trackId": track_id,
        "items": [
            {"kind": "activity", "title": f"{verb} to {end_name}", "time": "09:00"},
            {
                "kind": "accommodation",
                "title": f"Demo Hotel {end_name}",
                "time": "15:00",
                "lat": lat,
                "lon": lon,
                "contactPhone": "+33 5 36 49 00 20",
                "contactEmail": "hotel@example.com",
                "reservationNo": "R-10001",
                "confirmationNo": "DEMO-10001",
                "imageUrl": image_url,
            },
        ],
    }


def format_label(identifier: str) -> str:
    """Turn a file name or a waypoint type, such as "alpine_hut", into "Alpine hut"."""
    words = re.sub(r"[-_]+", " ", identifier)
    return words[:1].upper() + words[1:]


def _build_poi(waypoint: Document) -> Document:
    return {
        "kind": POI_KINDS_BY_WAYPOINT_TYPE.get(waypoint["type"].lower().replace(" ", "_"), "poi"),
        "name": waypoint["name"],
        "text": waypoint["description"] or format_label(waypoint["type"]),
        "lat": waypoint["lat"],
        "lon": waypoint["lon"],
    }
