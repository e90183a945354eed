"""Draws square blocks of tiles (metatiles) with Mapnik."""

import io
from collections import defaultdict
from collections.abc import Iterable, Sequence
from functools import cache
from pathlib import Path

import fontpkg
import mercantile
from mercantile import Tile
from PIL import Image

from daymark.regions.feature_store import StoredFeature, read_features
from daymark.regions.models import Region
from daymark.regions.projection import (
    MAX_ZOOM,
    TILE_SIZE_POINTS,
    Bounds,
    expand_bounds,
    get_resolution,
)
from daymark.tiles.mapnik_loader import mapnik
from daymark.tiles.terrain import Terrain

STYLE_DIRECTORY = Path(__file__).parent / "style"
SCALE_FACTOR = 2
TILE_SIZE_PIXELS = TILE_SIZE_POINTS * SCALE_FACTOR
# Covers the half of a symbol or road that extends into the metatile from outside.
QUERY_MARGIN_POINTS = 12
SHADOW_COLOR = (38, 52, 58)
LINE_SCALE_PER_ZOOM = 0.76
FONT_VARIANTS = ((400, "normal"), (400, "italic"), (500, "normal"), (600, "normal"))


class Renderer:
    """Renders the map of `regions`. An instance must not be shared between threads."""

    def __init__(self, regions: Sequence[Region]) -> None:
        _register_fonts()
        self._regions = regions
        self._landcover_map = _load_map("landcover.xml")
        self._lines_map = _load_map("lines.xml")
        self._labels_map = _load_map("labels.xml")

    def render_metatile(self, origin: Tile, size_tiles: int) -> Image.Image:
        """Return the square of `size_tiles` by `size_tiles` tiles whose north-west is `origin`."""
        zoom = origin.z
        west, _, _, north = mercantile.xy_bounds(origin)
        extent = size_tiles * TILE_SIZE_POINTS * get_resolution(zoom)
        bounds = (west, north - extent, west + extent, north)
        size_pixels = size_tiles * TILE_SIZE_PIXELS

        terrain = Terrain([region.elevation_path for region in self._regions], bounds, zoom)
        datasources = _build_datasources(
            [*self._read_features(bounds, zoom), *terrain.trace_contours()]
        )

        canvas = mapnik.Image(size_pixels, size_pixels)
        _draw_map(self._landcover_map, canvas, datasources, bounds, zoom)
        canvas = _apply_shadow(canvas, terrain.build_shadow_mask(size_pixels))
        _draw_map(self._lines_map, canvas, datasources, bounds, zoom)
        _draw_map(self._labels_map, canvas, datasources, bounds, zoom)
        return _convert_to_pillow(canvas)

    def _read_features(self, bounds: Bounds, zoom: int) -> list[StoredFeature]:
        """Return features by descending priority, once each where regions overlap."""
        query_bounds = expand_bounds(bounds, QUERY_MARGIN_POINTS * get_resolution(zoom))
        features = {
            feature
            for region in self._regions
            for feature in read_features(region.features_path, query_bounds, zoom)
        }
        return sorted(features, reverse=True)


@cache
def _register_fonts() -> None:
    """Register Fira Sans. Mapnik's own DejaVu is the fallback for Georgian and Armenian."""
    for weight, style in FONT_VARIANTS:
        mapnik.FontEngine.register_font(str(fontpkg.path("Fira Sans", weight=weight, style=style)))


def _load_map(file_name: str) -> mapnik.Map:
    style_map = mapnik.Map(TILE_SIZE_PIXELS, TILE_SIZE_PIXELS)
    mapnik.load_map(style_map, str(STYLE_DIRECTORY / file_name), strict=True)
    return style_map


def _build_datasources(features: Iterable[StoredFeature]) -> dict[str, mapnik.Datasource]:
    context = mapnik.Context()
    datasources: defaultdict[str, mapnik.Datasource] = defaultdict(mapnik.MemoryDatasource)
    for feature_id, feature in enumerate(features):
        mapnik_feature = mapnik.Feature(context, feature_id)
        mapnik_feature.geometry = mapnik.Geometry.from_wkb(feature.geometry_wkb)
        mapnik_feature["kind"] = feature.kind
        mapnik_feature["label"] = feature.label
        datasources[feature.layer].add_feature(mapnik_feature)
    return datasources


def _draw_map(
    style_map: mapnik.Map,
    canvas: mapnik.Image,
    datasources: dict[str, mapnik.Datasource],
    bounds: Bounds,
    zoom: int,
) -> None:
    """Draw over `canvas`. A style layer named "roads.labels" reads the feature layer "roads"."""
    for layer in style_map.layers:
        feature_layer = layer.name.partition(".")[0]
        layer.active = feature_layer in datasources
        layer.datasource = datasources.get(feature_layer)
    style_map.resize(canvas.width(), canvas.height())
    style_map.zoom_to_box(mapnik.Box2d(*bounds))
    variables = {"zoom": zoom, "line_scale": LINE_SCALE_PER_ZOOM ** (MAX_ZOOM - max(zoom, 10))}
    mapnik.render_with_vars(style_map, canvas, variables, SCALE_FACTOR)


def _apply_shadow(canvas: mapnik.Image, shadow_mask: Image.Image) -> mapnik.Image:
    image = _convert_to_pillow(canvas)
    image.paste(SHADOW_COLOR, mask=shadow_mask)
    # Mapnik accepts only encoded images; uncompressed TIFF is the cheapest format that it reads.
    buffer = io.BytesIO()
    image.save(buffer, "TIFF")
    return mapnik.Image.from_buffer(buffer.getvalue())


def _convert_to_pillow(canvas: mapnik.Image) -> Image.Image:
    size = (canvas.width(), canvas.height())
    return Image.frombytes("RGB", size, canvas.to_string(), "raw", "RGBX")
