"""An SVG drawing surface. Later shapes cover earlier ones, and y points down."""

import random
from collections.abc import Iterable, Iterator
from contextlib import contextmanager

import resvg_py

from demo.illustrations.palettes import Palette, multiply_colors

WIDTH = 1500
HEIGHT = 1000

Point = tuple[float, float]


def format_path(points: Iterable[Point]) -> str:
    return "M" + " ".join(f"{x:.1f},{y:.1f}" for x, y in points)


class Canvas:
    def __init__(self, palette: Palette, seed: str) -> None:
        self.palette = palette
        self.random = random.Random(seed)
        self._elements: list[str] = []

    def tint_color(self, color: str) -> str:
        """Return `color` as it appears in the palette's light."""
        return multiply_colors(color, self.palette.ambient)

    def fill_path(self, path: str, fill: str, opacity: float = 1) -> None:
        self._elements.append(f'<path d="{path}" fill="{fill}" fill-opacity="{opacity}"/>')

    def stroke_path(
        self, path: str, color: str, width: float, opacity: float = 1, dashes: str = "none"
    ) -> None:
        self._elements.append(
            f'<path d="{path}" fill="none" stroke="{color}" stroke-width="{width}" '
            f'stroke-opacity="{opacity}" stroke-dasharray="{dashes}" '
            'stroke-linecap="round" stroke-linejoin="round"/>'
        )

    def fill_rectangle(self, corner: Point, size: Point, fill: str, opacity: float = 1) -> None:
        self.fill_path(f"M{corner[0]},{corner[1]}h{size[0]}v{size[1]}h{-size[0]}z", fill, opacity)

    def fill_ellipse(self, centre: Point, radii: Point, fill: str, opacity: float = 1) -> None:
        self._elements.append(
            f'<ellipse cx="{centre[0]}" cy="{centre[1]}" rx="{radii[0]}" ry="{radii[1]}" '
            f'fill="{fill}" fill-opacity="{opacity}"/>'
        )

    def fill_circle(self, centre: Point, radius: float, fill: str, opacity: float = 1) -> None:
        self.fill_ellipse(centre, (radius, radius), fill, opacity)

    def add_gradient(self, top: tuple[float, str], bottom: tuple[float, str]) -> str:
        """Return a fill that blends between two (y, colour) stops. Colours may be #rrggbbaa."""
        gradient_id = f"gradient{len(self._elements)}"
        self._elements.append(
            f'<linearGradient id="{gradient_id}" gradientUnits="userSpaceOnUse" x2="0" '
            f'y1="{top[0]}" y2="{bottom[0]}"><stop stop-color="{top[1]}"/>'
            f'<stop offset="1" stop-color="{bottom[1]}"/></linearGradient>'
        )
        return f"url(#{gradient_id})"

    @contextmanager
    def move_origin(self, origin: Point, scale: float) -> Iterator[None]:
        """Draw around `origin`. A negative `scale` mirrors left and right."""
        self._elements.append(
            f'<g transform="translate({origin[0]} {origin[1]}) scale({scale} {abs(scale)})">'
        )
        yield
        self._elements.append("</g>")

    @contextmanager
    def clip_to_path(self, path: str) -> Iterator[None]:
        clip_id = f"clip{len(self._elements)}"
        self._elements.append(
            f'<clipPath id="{clip_id}"><path d="{path}"/></clipPath><g clip-path="url(#{clip_id})">'
        )
        yield
        self._elements.append("</g>")

    def draw_reflection(self, horizon_y: float) -> None:
        """Mirror everything drawn so far below `horizon_y`, at half its height."""
        self._elements = ['<g id="scenery">', *self._elements, "</g>"]
        with self.clip_to_path(f"M0,{horizon_y}H{WIDTH}V{HEIGHT}H0"):
            self._elements.append(
                f'<use href="#scenery" transform="translate(0 {horizon_y * 1.5}) scale(1 -0.5)"/>'
            )

    def render_png(self) -> bytes:
        svg = (
            f'<svg xmlns="http://www.w3.org/2000/svg" width="{WIDTH}" height="{HEIGHT}">'
            f"{''.join(self._elements)}</svg>"
        )
        return bytes(resvg_py.svg_to_bytes(svg_string=svg, skip_system_fonts=True))
