"""Mountains, hills, water and trails. `distance` runs from 0 (near) to 1 (lost in haze)."""

import math
from collections.abc import Callable, Sequence

import numpy as np
from scipy.interpolate import CubicSpline

from demo.illustrations.canvas import HEIGHT, WIDTH, Canvas, Point, format_path
from demo.illustrations.palettes import mix_colors

Skyline = Callable[[float], float]
"""The y of a hill's upper edge at each x."""

MOUNTAIN_BASE_Y = 800


def draw_mountains(
    canvas: Canvas, summits: Sequence[Point], distance: float = 0, snow_line_y: float = 0
) -> None:
    for summit in summits:
        _draw_mountain(canvas, summit, distance, snow_line_y)


def draw_distant_range(canvas: Canvas, y: float) -> None:
    summits = [(x, y + canvas.random.uniform(-55, 55)) for x in range(30, WIDTH + 100, 205)]
    canvas.random.shuffle(summits)
    draw_mountains(canvas, summits, distance=0.55)


def _draw_mountain(canvas: Canvas, summit: Point, distance: float, snow_line_y: float) -> None:
    palette, uniform = canvas.palette, canvas.random.uniform
    x, y = summit
    height = MOUNTAIN_BASE_Y - y
    left = _trace_ridge(canvas, summit, (x - height * uniform(1.1, 1.4), MOUNTAIN_BASE_Y), 0.1)
    right = _trace_ridge(canvas, summit, (x + height * uniform(1.1, 1.4), MOUNTAIN_BASE_Y), 0.1)
    spur = [
        (x + (-1) ** index * uniform(0.008, 0.03) * height * index**0.7, y + height * index / 9)
        for index in range(10)
    ]
    silhouette = format_path([*reversed(left), *right])

    canvas.fill_path(silhouette, palette.rock)
    with canvas.clip_to_path(silhouette):
        if y < snow_line_y:
            snow_edge = [
                (
                    x + index * (30 + index % 2 * 3),
                    snow_line_y + uniform(-45, -5) + index % 2 * uniform(15, 95),
                )
                for index in range(-16, 17)
            ]
            canvas.fill_path(format_path([(x - 480, 0), *snow_edge, (x + 480, 0)]), palette.snow)
        canvas.fill_path(format_path([*reversed(left), *spur]), palette.shadow, 0.5)
        for ridge, color, opacity in ((right, palette.shadow, 0.2), (left, palette.snow, 0.13)):
            for top_x, top_y in ridge[2:12]:
                length = height * uniform(0.1, 0.4)
                tip = (top_x - length * uniform(0.15, 0.4), top_y + length)
                edge = _trace_ridge(canvas, (top_x, top_y), tip, 0.16)[::4]
                facet = [*edge, (top_x + length * 0.1, top_y + length * 0.42)]
                canvas.fill_path(format_path(facet), color, opacity)
    summit_haze = f"{mix_colors(palette.haze, palette.sky, 0.25)}{round(distance * 255):02x}"
    haze = canvas.add_gradient((y + height * 0.25, summit_haze), (MOUNTAIN_BASE_Y, palette.haze))
    canvas.fill_path(silhouette, haze)


def _trace_ridge(canvas: Canvas, start: Point, end: Point, roughness: float) -> list[Point]:
    """Return 17 points from `start` to `end`, by midpoint displacement."""
    points = np.array([start, end], dtype=float)
    for share in (0.4, 0.35, 0.25, 0.16):
        spread = math.dist(start, end) * roughness * share
        shifts = [canvas.random.uniform(-spread, spread) for _ in points[1:]]
        midpoints = (points[:-1] + points[1:]) / 2 + np.outer(shifts, (1.5, 0))
        points = np.insert(points, range(1, len(points)), midpoints, axis=0)
    return [(x, y) for x, y in points.tolist()]


def draw_hill(canvas: Canvas, heights: Sequence[float], top_color: str, base_color: str) -> Skyline:
    """Fill the ground below a curve through `heights`, which are spread evenly over the width."""
    spline = CubicSpline(np.linspace(0, WIDTH, len(heights)), heights, bc_type="natural")

    def get_y(x: float) -> float:
        return float(spline(x))

    gradient = canvas.add_gradient((min(heights), top_color), (max(heights) + 200, base_color))
    canvas.fill_path(format_ground_path(get_y), gradient)
    return get_y


def format_ground_path(skyline: Skyline) -> str:
    return format_path((x, skyline(x)) for x in range(0, WIDTH + 1, 10)) + f"V{HEIGHT}H0z"


def draw_meadow(canvas: Canvas, heights: Sequence[float], distance: float = 0) -> Skyline:
    palette = canvas.palette
    top_color = mix_colors(palette.meadow, palette.haze, distance)
    return draw_hill(canvas, heights, top_color, mix_colors(palette.grass, palette.haze, distance))


def draw_lake(canvas: Canvas, shore_y: float) -> None:
    palette, uniform = canvas.palette, canvas.random.uniform
    canvas.draw_reflection(shore_y)
    water = canvas.add_gradient((shore_y, f"{palette.water}66"), (HEIGHT, f"{palette.water}dd"))
    canvas.fill_rectangle((0, shore_y), (WIDTH, HEIGHT), water)
    canvas.stroke_path(f"M0,{shore_y}H{WIDTH}", palette.haze, 4, 0.8)
    for _ in range(38):
        depth = uniform(12, HEIGHT - shore_y)
        ripple = f"M{uniform(-50, WIDTH)},{shore_y + depth}h{uniform(25, 60 + depth / 2)}"
        canvas.stroke_path(ripple, palette.haze, 2 + depth / 90, uniform(0.2, 0.55))


def draw_trail(
    canvas: Canvas, points: Sequence[Point], width: float, color: str = "#f6ebcb"
) -> None:
    """Draw a curve through `points` that widens from nothing to `width` as it comes nearer."""
    progress = np.linspace(0, 1, 80)
    centres = CubicSpline(np.linspace(0, 1, len(points)), points, bc_type="natural")(progress)
    offsets = np.outer(5 + width / 2 * progress**1.5, (1, 0))
    outline = format_path([*(centres - offsets), *(centres + offsets)[::-1]])
    canvas.stroke_path(outline, canvas.tint_color(color), 3)
    canvas.fill_path(outline, canvas.tint_color(color))


def draw_boulder(canvas: Canvas, origin: Point, scale: float) -> None:
    palette = canvas.palette
    with canvas.move_origin(origin, scale):
        canvas.fill_ellipse((-10, 0), (62, 7), palette.forest, 0.2)
        canvas.fill_path("M-50,0 -38,-32 -8,-50 28,-40 52,0z", palette.rock)
        canvas.fill_path("M-50,0 -38,-32 -8,-50 -2,-24 -14,0z", palette.shadow, 0.5)
        canvas.fill_path("M-14,0 -2,-24 36,-26 52,0z", palette.shadow, 0.22)


def draw_waterfall(canvas: Canvas) -> None:
    """Draw a fall between two cliffs, and its pool, across the whole picture."""
    palette, uniform = canvas.palette, canvas.random.uniform
    canvas.fill_rectangle((560, 350), (400, 450), mix_colors(palette.rock, palette.shadow, 0.85))
    foam = mix_colors(palette.water, palette.snow, 0.55)
    water = canvas.add_gradient((340, foam), (720, palette.snow))
    canvas.fill_path("M670,346Q750,332 830,346Q858,520 868,790H632Q642,520 670,346", water)
    for _ in range(34):
        streak = f"M{uniform(678, 822)},{uniform(352, 640)}v{uniform(50, 150)}"
        canvas.stroke_path(streak, canvas.random.choice([palette.snow, foam]), uniform(3, 9), 0.8)
    for scale, shade in ((1, 0.3), (-1.05, 0.55)):
        with canvas.move_origin((WIDTH / 2, 790), scale):
            cliff = (
                "M-760,-520 -420,-500 -190,-478 -76,-452 -104,-330 -150,-290 -132,-160 -196,0H-760"
            )
            canvas.fill_path(cliff, mix_colors(palette.rock, palette.shadow, shade))
            with canvas.clip_to_path(cliff):
                for _ in range(46):
                    facet = f"M{uniform(-800, -120)},{uniform(-520, -60)}l{uniform(60, 130)},14"
                    facet += f"l-12,{uniform(70, 170)}l-46,{uniform(20, 70)}z"
                    canvas.fill_path(
                        facet, canvas.random.choice([palette.shadow, palette.rock]), 0.3
                    )
            canvas.fill_path(
                "M-760,-540Q-300,-530 -72,-456Q-150,-420 -250,-446Q-380,-400 -500,-440T-760,-410",
                palette.grass,
            )
    pool = canvas.add_gradient((780, foam), (920, palette.water))
    canvas.fill_rectangle((0, 780), (WIDTH, HEIGHT), pool)
    for radius in (380, 280, 190):
        canvas.fill_ellipse((750, 780 + radius / 8), (radius, radius / 8), palette.snow, 0.2)
    for _ in range(40):
        canvas.fill_circle(
            (uniform(620, 880), uniform(750, 790)), uniform(14, 38), palette.snow, 0.6
        )
