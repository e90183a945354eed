"""Trees, flowers and crops. A tree of scale 1 is 100 units tall."""

from collections.abc import Sequence

import numpy as np

from demo.illustrations.canvas import HEIGHT, WIDTH, Canvas, Point, format_path
from demo.illustrations.landforms import Skyline, draw_hill
from demo.illustrations.palettes import mix_colors

FLOWER_COLORS = ("#ffffff", "#ffd84a", "#f59ab0")
TUFT_OUTLINE = (
    "M-9,0Q-10,-18 -22,-30Q-6,-22 -2,-6Q-2,-28 5,-44Q5,-22 4,-6Q10,-20 22,-26Q11,-14 10,0"
)
BUSH_OUTLINE = "M-10,7a5,5 0 0 1 -1,-9a5,5 0 0 1 6,-6a5,5 0 0 1 9,0a5,5 0 0 1 6,6a5,5 0 0 1 0,9z"
DISTANT_CONIFER = np.array([
    (-28, 0), (-12, -32), (-20, -30), (-6, -62), (-13, -60), (0, -96),
    (13, -60), (6, -62), (20, -30), (12, -32), (28, 0),
])  # fmt: skip


def draw_conifer(canvas: Canvas, origin: Point, scale: float, color: str) -> None:
    half_crown = (
        "M0,-100Q4,-86 11,-76L6,-77Q10,-64 17,-56L10,-57Q15,-43 23,-35L14,-36"
        "Q20,-21 29,-13Q14,-8 -0.4,-11z"
    )
    with canvas.move_origin(origin, -scale):
        canvas.fill_rectangle((-2, -14), (4, 16), mix_colors(color, canvas.palette.forest, 0.6))
        canvas.fill_path(half_crown, mix_colors(color, canvas.palette.forest, 0.22))
    with canvas.move_origin(origin, scale):
        canvas.fill_path(half_crown, mix_colors(color, canvas.palette.meadow, 0.13))


def draw_cypress(canvas: Canvas, origin: Point, scale: float) -> None:
    palette = canvas.palette
    with canvas.move_origin(origin, scale):
        canvas.fill_ellipse((-16, 0), (24, 2.5), palette.forest, 0.2)
        canvas.fill_path("M0,-100C14,-66 17,-14 3,0H-3C-17,-14 -14,-66 0,-100", palette.forest)
        canvas.fill_path(
            "M0,-100C14,-66 17,-14 3,0Q5,-50 0,-100", canvas.tint_color("#4c8a52"), 0.55
        )


def draw_broadleaf(canvas: Canvas, origin: Point, scale: float) -> None:
    palette = canvas.palette
    with canvas.move_origin(origin, scale):
        canvas.fill_ellipse((-12, 0), (36, 3.5), palette.forest, 0.2)
        canvas.stroke_path("M0,-1V-50M0,-24 13,-42", palette.forest, 4.5)
        for centre, radius, color in (
            ((-21, -50), 21, mix_colors(palette.foliage, palette.forest, 0.4)),
            ((-5, -72), 27, palette.foliage),
            ((20, -54), 22, palette.foliage),
            ((11, -72), 19, mix_colors(palette.foliage, palette.meadow, 0.35)),
        ):
            canvas.fill_circle(centre, radius, color)


def draw_forest(canvas: Canvas, heights: Sequence[float], distance: float) -> None:
    """Draw a wooded ridge."""
    palette, uniform = canvas.palette, canvas.random.uniform
    air = mix_colors(palette.haze, palette.sky, 0.35)
    color = mix_colors(mix_colors(palette.forest, palette.grass, 0.22), air, distance)
    skyline = draw_hill(canvas, heights, color, mix_colors(color, air, 0.35))
    accent = mix_colors(palette.foliage, air, distance * 0.8)
    scale = 0.95 - distance
    for depth, foliage_share in ((8, 0.15), (60, 0.3), (110, 0.45)):
        for x in range(0, WIDTH + 20, round(40 * scale)):
            size = scale * uniform(0.7, 1.2)
            origin = (x + uniform(-12, 12), skyline(x) + (depth + uniform(0, 30)) * scale)
            tree_color = accent if canvas.random.random() < foliage_share else color
            canvas.fill_path(format_path(DISTANT_CONIFER * size + origin), tree_color)


def draw_grove(canvas: Canvas, skyline: Skyline, xs: Sequence[float], scale: float) -> None:
    """Draw a conifer at each of `xs`, each one nearer than the last."""
    for index, x in enumerate(xs):
        color = canvas.palette.forest if index % 2 else canvas.palette.foliage
        origin = (x, skyline(x) + (8 + index * 5) * scale)
        draw_conifer(canvas, origin, scale * (0.7 + 0.2 * index), color)


def draw_flowers(canvas: Canvas, skyline: Skyline, count: int = 170) -> None:
    for _ in range(count):
        x = canvas.random.uniform(0, WIDTH)
        depth = canvas.random.uniform(25, HEIGHT - skyline(x))
        color = canvas.tint_color(canvas.random.choice(FLOWER_COLORS))
        canvas.fill_circle((x, skyline(x) + depth), 1.2 + depth / 70, color, 0.85)


def draw_foreground(canvas: Canvas, heights: Sequence[float], flower_count: int = 26) -> Skyline:
    """Draw a shaded bank with grass and tall flowers."""
    palette, uniform = canvas.palette, canvas.random.uniform
    color = mix_colors(palette.forest, palette.grass, 0.3)
    skyline = draw_hill(canvas, heights, color, palette.forest)
    for _ in range(60):
        x = uniform(0, WIDTH)
        with canvas.move_origin((x, skyline(x) + 7), uniform(0.6, 1.3)):
            canvas.fill_path(TUFT_OUTLINE, color)
    for _ in range(flower_count):
        x = uniform(0, WIDTH)
        petal_color = canvas.tint_color(canvas.random.choice(FLOWER_COLORS))
        with canvas.move_origin((x, skyline(x) + uniform(15, 110)), uniform(0.7, 1.3)):
            canvas.stroke_path("M-4,0Q2,-16 0,-36", palette.grass, 2.5)
            for petal in ((0, -43), (6.5, -38), (4, -30.5), (-4, -30.5), (-6.5, -38)):
                canvas.fill_circle(petal, 4.6, petal_color)
            canvas.fill_circle((0, -36), 3.4, canvas.tint_color("#f0a630"))
    return skyline


def draw_crop_rows(
    canvas: Canvas, heights: Sequence[float], vanishing_x: float, color: str
) -> None:
    """Draw a field of vines or lavender whose rows converge on `vanishing_x`."""
    palette, uniform = canvas.palette, canvas.random.uniform
    skyline = draw_hill(canvas, heights, canvas.tint_color("#e8d598"), canvas.tint_color("#c2a468"))
    shade = mix_colors(color, palette.forest, 0.4)
    for step in range(24):
        radius = 6 * 1.09**step
        for row in range(-24, 25):
            x = vanishing_x + row * (26 + radius * 4)
            y = skyline(min(max(x, 0), WIDTH)) + (radius - 5.6) * 9
            if -radius < x < WIDTH + radius and y < HEIGHT + radius:
                with canvas.move_origin((x, y), radius * uniform(0.1, 0.125)):
                    canvas.fill_path(BUSH_OUTLINE, shade)
                    with canvas.move_origin((3, -2.5), 0.82):
                        canvas.fill_path(
                            BUSH_OUTLINE, mix_colors(color, palette.haze, uniform(0, 0.2))
                        )
