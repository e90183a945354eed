"""Draws features with one of the Mapnik stylesheets in style/."""

from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from pathlib import Path

import fontpkg
import mercantile
from mercantile import Tile
from PIL import Image

from daymark.regions.feature_store import StoredFeature
from daymark.regions.projection import MAX_ZOOM, TILE_SIZE_POINTS
from daymark.tiles.mapnik_loader import mapnik

STYLE_DIRECTORY = Path(__file__).parent / "style"
SCALE_FACTOR = 2
TILE_SIZE_PIXELS = TILE_SIZE_POINTS * SCALE_FACTOR
LINE_SCALE_PER_ZOOM = 0.76
MIN_LINE_SCALE = 0.22
FONT_VARIANTS = ((400, "normal"), (400, "italic"), (500, "normal"), (600, "normal"))

Datasources = dict[str, mapnik.Datasource]


def build_datasources(features: Iterable[StoredFeature]) -> Datasources:
    """Return a datasource for each feature layer. Features keep their order."""
    context = mapnik.Context()
    datasources: Datasources = defaultdict(mapnik.MemoryDatasource)
    for feature_id, feature in enumerate(features):
        mapnik_feature = mapnik.Feature(context, feature_id)
        mapnik_feature.geometry = mapnik.Geometry.from_wkb(feature.geometry_wkb)
        mapnik_feature["kind"] = feature.kind
        mapnik_feature["label"] = feature.label
        datasources[feature.layer].add_feature(mapnik_feature)
    return datasources


class Stylesheet:
    """A layer named "roads" or "roads.labels" draws the feature layer "roads"."""

    def __init__(self, file_name: str) -> None:
        _register_fonts()
        self._map = mapnik.Map(TILE_SIZE_PIXELS, TILE_SIZE_PIXELS)
        mapnik.load_map(self._map, str(STYLE_DIRECTORY / file_name), strict=True)
        # Reused, because allocating a canvas costs as much as drawing the labels on it.
        self._canvas = mapnik.Image(TILE_SIZE_PIXELS, TILE_SIZE_PIXELS)

    def draw_extent(self, datasources: Datasources, extent: Tile, zoom: int) -> Image.Image:
        """Return an RGBA image of the area of `extent` at `zoom`."""
        size_pixels = TILE_SIZE_PIXELS * 2 ** (zoom - extent.z)
        if size_pixels != self._canvas.width():
            self._map.resize(size_pixels, size_pixels)
            self._canvas = mapnik.Image(size_pixels, size_pixels)
        self._map.zoom_to_box(mapnik.Box2d(*mercantile.xy_bounds(extent)))
        for layer in self._map.layers:
            feature_layer = layer.name.partition(".")[0]
            layer.active = feature_layer in datasources
            layer.datasource = datasources.get(feature_layer)

        line_scale = max(LINE_SCALE_PER_ZOOM ** (MAX_ZOOM - zoom), MIN_LINE_SCALE)
        variables = {"zoom": zoom, "line_scale": line_scale}
        self._canvas.clear()
        mapnik.render_with_vars(self._map, self._canvas, variables, SCALE_FACTOR)
        return Image.frombuffer("RGBA", (size_pixels, size_pixels), self._canvas.to_string())


@cache
def _register_fonts() -> None:
    """Register Fira Sans. Mapnik's own DejaVu is the fallback for Georgian and Armenian."""
    for weight, style in FONT_VARIANTS:
        mapnik.FontEngine.register_font(str(fontpkg.path("Fira Sans", weight=weight, style=style)))
