"""A region's map features, in a SQLite file with an R*Tree over position and zoom.

A query reads only the features of one area and zoom, so its memory use does not depend on the
size of the region.
"""

import sqlite3
from collections.abc import Iterable
from contextlib import closing
from pathlib import Path
from typing import NamedTuple

from shapely.geometry.base import BaseGeometry

from daymark.regions.classification import FeatureClass
from daymark.regions.projection import Bounds

SCHEMA = """
CREATE TABLE features (
    id INTEGER PRIMARY KEY, layer TEXT, priority REAL, kind TEXT, label TEXT, geometry_wkb BLOB
);
CREATE VIRTUAL TABLE feature_index USING rtree(id, west, east, south, north, min_zoom, max_zoom);
"""

SELECT_FEATURES = """
SELECT layer, priority, kind, label, geometry_wkb
FROM feature_index JOIN features USING (id)
WHERE east >= ? AND north >= ? AND west <= ? AND south <= ? AND min_zoom <= ?
"""


class SourceFeature(NamedTuple):
    """A feature to store. `geometry` is in Web Mercator."""

    feature_class: FeatureClass
    geometry: BaseGeometry
    label: str = ""
    priority: float = 0

    def limit_min_zoom(self, min_zoom: int) -> "SourceFeature":
        """Return a copy that is also hidden below `min_zoom`."""
        min_zoom = max(min_zoom, self.feature_class.min_zoom)
        return self._replace(feature_class=self.feature_class._replace(min_zoom=min_zoom))


class StoredFeature(NamedTuple):
    """Within a layer, the feature with the highest `priority` is drawn and labelled first."""

    layer: str
    priority: float
    kind: str
    label: str
    geometry_wkb: bytes


def write_features(path: Path, features: Iterable[SourceFeature]) -> None:
    with closing(sqlite3.connect(path)) as connection, connection:
        connection.executescript(SCHEMA)
        for feature_id, (feature_class, geometry, label, priority) in enumerate(features):
            layer, kind, min_zoom = feature_class
            west, south, east, north = geometry.bounds
            connection.execute(
                "INSERT INTO features VALUES (?, ?, ?, ?, ?, ?)",
                (feature_id, layer, priority, kind, label, geometry.wkb),
            )
            connection.execute(
                "INSERT INTO feature_index VALUES (?, ?, ?, ?, ?, ?, ?)",
                (feature_id, west, east, south, north, min_zoom, min_zoom),
            )


def read_features(path: Path, bounds: Bounds, zoom: int) -> list[StoredFeature]:
    """Return the features that are visible at `zoom` and whose bounds intersect `bounds`."""
    uri = f"{path.absolute().as_uri()}?mode=ro&immutable=1"
    with closing(sqlite3.connect(uri, uri=True)) as connection:
        return [StoredFeature(*row) for row in connection.execute(SELECT_FEATURES, (*bounds, zoom))]
