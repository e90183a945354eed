"""The illustrations by the names that the demo content uses."""

from collections.abc import Callable

from demo.illustrations import palettes
from demo.illustrations.canvas import Canvas
from demo.illustrations.scenes import lakes, mountains, valleys

ILLUSTRATIONS: dict[str, tuple[Callable[[Canvas], None], palettes.Palette]] = {
    "high-valley": (mountains.draw_high_valley, palettes.SUMMER),
    "barns": (mountains.draw_barns, palettes.GOLDEN_HOUR),
    "pass": (mountains.draw_pass, palettes.SUMMER),
    "summit": (mountains.draw_summit, palettes.DAWN),
    "chapel": (mountains.draw_chapel, palettes.SPRING),
    "waterfall": (mountains.draw_waterfall, palettes.SUMMER),
    "ridges": (mountains.draw_ridges, palettes.SUMMER),
    "pasture": (mountains.draw_pasture, palettes.SPRING),
    "hermitage": (mountains.draw_hermitage, palettes.WINTER),
    "refuge": (lakes.draw_refuge, palettes.DAWN),
    "larch-lake": (lakes.draw_larch_lake, palettes.AUTUMN),
    "sailing": (lakes.draw_sailing, palettes.SUMMER),
    "lakeside-hotel": (lakes.draw_lakeside_hotel, palettes.SPRING),
    "lakeside-inn": (lakes.draw_lakeside_inn, palettes.NIGHT),
    "stone-bridge": (lakes.draw_stone_bridge, palettes.SUMMER),
    "mountain-village": (valleys.draw_mountain_village, palettes.SPRING),
    "mountain-hotel": (valleys.draw_mountain_hotel, palettes.SUMMER),
    "village-inn": (valleys.draw_village_inn, palettes.DUSK),
    "vineyard-lane": (valleys.draw_vineyard_lane, palettes.GOLDEN_HOUR),
    "wine-estate": (valleys.draw_wine_estate, palettes.AUTUMN),
    "abbey": (valleys.draw_abbey, palettes.SUMMER),
    "hill-town": (valleys.draw_hill_town, palettes.DUSK),
}


def render_illustration(name: str) -> bytes:
    """Return the PNG of the illustration `name`."""
    draw_scene, palette = ILLUSTRATIONS[name]
    canvas = Canvas(palette, seed=name)
    draw_scene(canvas)
    return canvas.render_png()
