"""Named points: those of places.toml, and generated ones that fill the rest of the map."""

import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import cycle, product
from pathlib import Path

import numpy as np
import shapely
from scipy import ndimage

from demo.region.grid import CELL_POINTS, Feature, blur_field, sample_field
from demo.region.terrain import Terrain

AUTHORED = tomllib.loads(Path(__file__).with_name("places.toml").read_text(encoding="utf-8"))

TAGS_BY_KIND = {
    "town": {"place": "town"},
    "village": {"place": "village"},
    "hamlet": {"place": "hamlet"},
    "farm": {"place": "farm"},
    "locality": {"place": "locality"},
    "chapel": {"place": "locality", "amenity": "place_of_worship"},
    "peak": {"natural": "peak"},
    "pass": {"natural": "saddle", "mountain_pass": "yes"},
    "hut": {"tourism": "alpine_hut"},
    "viewpoint": {"tourism": "viewpoint"},
    "fountain": {"amenity": "drinking_water"},
}
NAME_PREFIXES = {
    "hamlet": [""],
    "farm": ["Mas de ", "Bordes de ", "Granges de "],
    "locality": ["Bois de ", "Pla de ", "Serre de ", "Combe de "],
    "peak": ["Pic de ", "Roc de ", "Tuc de ", "Mont "],
    "pass": ["Col de ", "Port de ", "Pas de "],
    "hut": ["Refuge de ", "Cabane de "],
    "fountain": ["Font de "],
}
NAME_STEMS = (
    "Bal Bess Cab Cass Cerb Corb Font Gab Jass Lard Madr Mir Nér Pey Riv Roum Sal Tarb Vern"
)
NAME_ENDINGS = "ac agne anet as at ède eil elle ens ès et ière ille ols os ouse"
SPACING_M = 1_300
OUTSKIRTS_SPACING_M = 2_600
OUTSKIRTS_DISTANCE_M = 17_000
SUMMIT_SPACING_M = 900


@dataclass(frozen=True)
class Place:
    name: str
    kind: str
    point: tuple[float, float]


AUTHORED_PLACES = {
    name: Place(name, entry["kind"], (entry["x"] * 1000, entry["y"] * 1000))
    for name, entry in AUTHORED["places"].items()
}


def generate_places(terrain: Terrain, random: np.random.Generator) -> list[Place]:
    """Return the authored places, followed by generated ones wherever there is room."""
    names = ["".join(parts) for parts in product(NAME_STEMS.split(), NAME_ENDINGS.split())]
    shuffled_names = cycle(random.permutation(names))
    places = list(AUTHORED_PLACES.values())
    points = np.array([place.point for place in places])
    for cell_index, kind in _list_candidates(terrain, random):
        x, y = CELL_POINTS[cell_index]
        distances = np.hypot(*(points - (x, y)).T)
        spacing_m = SUMMIT_SPACING_M if kind in ("peak", "pass") else SPACING_M
        is_in_outskirts = distances[: len(AUTHORED_PLACES)].mean() > OUTSKIRTS_DISTANCE_M
        if distances.min() > (OUTSKIRTS_SPACING_M if is_in_outskirts else spacing_m):
            name = f"{random.choice(NAME_PREFIXES[kind])}{next(shuffled_names)}"
            places.append(Place(name, kind, (x, y)))
            points = np.vstack((points, (x, y)))
    return places


def build_place_feature(place: Place, terrain: Terrain) -> Feature:
    elevation = sample_field(terrain.elevations, place.point)[0]
    tags = {"name": place.name, "ele": f"{elevation:.0f}", **TAGS_BY_KIND[place.kind]}
    return Feature(shapely.Point(place.point), tags)


def _list_candidates(terrain: Terrain, random: np.random.Generator) -> Iterator[tuple[int, str]]:
    """Yield cell indices with the kind of place that suits each, the most important first."""
    elevations = terrain.elevations
    is_available = ndimage.binary_erosion(terrain.lake_depths < 0, iterations=6)

    is_peak = (elevations == ndimage.maximum_filter(elevations, size=7)) & (elevations > 1_000)
    smoothed = blur_field(elevations, 120)
    slope_y, slope_x = np.gradient(smoothed)
    curvature_yy, curvature_xy = np.gradient(slope_y)
    is_saddle = curvature_yy * np.gradient(slope_x, axis=1) < curvature_xy**2
    is_pass = is_saddle & (np.hypot(slope_x, slope_y) < 6) & (curvature_yy > 0) & (smoothed > 1_900)
    for kind, mask in (("peak", is_peak), ("pass", is_pass)):
        yield from ((index, kind) for index in np.flatnonzero(mask & is_available).tolist())

    for index in random.choice(np.flatnonzero(is_available), 4_000).tolist():
        if elevations.flat[index] > 1_950:
            kinds = ["hut", "fountain", "locality", "locality"]
        elif terrain.slopes.flat[index] < 0.3:
            kinds = ["hamlet", "hamlet", "farm"]
        else:
            kinds = ["farm", "locality", "fountain"]
        yield index, str(random.choice(kinds))
