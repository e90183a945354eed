"""Generate the fictional Aurenne region. The same seed gives the same region."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np
import shapely

from demo.region.grid import Feature, FloatArray
from demo.region.nature import generate_landcover, generate_water
from demo.region.places import AUTHORED_PLACES, build_place_feature, generate_places
from demo.region.settlements import generate_settlements
from demo.region.terrain import generate_terrain
from demo.region.ways import Ways, generate_ways

# The coordinates in places.toml fit the terrain of this seed.
SEED = 7


@dataclass(frozen=True)
class Region:
    elevations: FloatArray
    features: list[Feature]
    ways: Ways

    def trace_route(self, place_names: list[str]) -> FloatArray:
        """Return the points of the ways through `place_names`, in the order of places.toml."""
        legs = [shapely.get_coordinates(self.ways[pair].geometry) for pair in pairwise(place_names)]
        return np.vstack([AUTHORED_PLACES[place_names[0]].point, *(leg[1:] for leg in legs)])


def generate_region() -> Region:
    random = np.random.default_rng(SEED)
    terrain = generate_terrain(random)
    # A child generator, so that editing one place does not reroute every way.
    places = generate_places(terrain, random.spawn(1)[0])
    ways = generate_ways(terrain, places, random)
    features = [
        *(build_place_feature(place, terrain) for place in places),
        *ways.values(),
        *generate_settlements(terrain, places, ways, random),
        *generate_landcover(terrain, places, random),
        *generate_water(terrain, random),
    ]
    return Region(terrain.elevations, features, ways)
