"""Composes tiles from landcover, hillshade, lines and labels.

A metatile is a square block of tiles, identified by the lower-zoom tile that has the same area.
"""

from collections.abc import Iterator, Sequence

import mercantile
import shapely
from mercantile import Tile
from PIL import Image
from shapely.geometry.base import BaseGeometry

from daymark.regions.classification import SEA
from daymark.regions.feature_store import StoredFeature, read_features
from daymark.regions.models import Region
from daymark.regions.projection import Bounds, expand_bounds, get_resolution
from daymark.tiles.stylesheet import TILE_SIZE_PIXELS, Stylesheet, build_datasources
from daymark.tiles.terrain import Terrain

# Covers the half of a symbol or road that extends into the metatile from outside.
QUERY_MARGIN_POINTS = 8
SHADOW_COLOR = (38, 52, 58)


class Renderer:
    """Renders the map of `regions`. An instance must not be shared between threads."""

    def __init__(self, regions: Sequence[Region]) -> None:
        self._regions = regions
        coverage = shapely.union_all([region.coverage for region in regions])
        self._foreign_areas = [coverage.difference(region.coverage) for region in regions]
        self._landcover = Stylesheet("landcover.xml")
        self._lines = Stylesheet("lines.xml")
        self._labels = Stylesheet("labels.xml")

    def render_tiles(self, metatile: Tile, tiles: Sequence[Tile]) -> Iterator[Image.Image]:
        """Yield an image for each of `tiles`, which are of one zoom and lie within `metatile`.

        Data is loaded and labels are placed once for the whole metatile, so a tile's pixels do
        not depend on which of its neighbours are requested with it.
        """
        zoom = tiles[0].z
        bounds = mercantile.xy_bounds(metatile)
        terrain = Terrain([region.elevation_path for region in self._regions], bounds, zoom)
        datasources = build_datasources(
            [*self._read_features(bounds, zoom), *terrain.trace_contours()]
        )
        labels = self._labels.draw_extent(datasources, metatile, zoom)
        for tile in tiles:
            image = self._landcover.draw_extent(datasources, tile, zoom).convert("RGB")
            image.paste(SHADOW_COLOR, mask=terrain.build_shadow_mask(tile, TILE_SIZE_PIXELS))
            lines = self._lines.draw_extent(datasources, tile, zoom)
            overlay = Image.alpha_composite(lines, _crop_to_tile(labels, tile))
            image.paste(overlay, mask=overlay)
            yield image

    def _read_features(self, bounds: Bounds, zoom: int) -> list[StoredFeature]:
        """Return features by descending priority, once each where regions overlap."""
        query_bounds = expand_bounds(bounds, QUERY_MARGIN_POINTS * get_resolution(zoom))
        features = {
            _clip_sea(feature, foreign_area) if feature.kind == SEA.kind else feature
            for region, foreign_area in zip(self._regions, self._foreign_areas, strict=True)
            for feature in read_features(region.features_path, query_bounds, zoom)
        }
        return sorted(features, reverse=True)


def _clip_sea(sea: StoredFeature, foreign_area: BaseGeometry) -> StoredFeature:
    """A region's sea extends over any land that its extract lacks; leave that to its own region."""
    geometry = shapely.from_wkb(sea.geometry_wkb).difference(foreign_area)
    return sea._replace(geometry_wkb=geometry.wkb)


def _crop_to_tile(metatile_image: Image.Image, tile: Tile) -> Image.Image:
    left = tile.x * TILE_SIZE_PIXELS % metatile_image.width
    top = tile.y * TILE_SIZE_PIXELS % metatile_image.height
    return metatile_image.crop((left, top, left + TILE_SIZE_PIXELS, top + TILE_SIZE_PIXELS))
