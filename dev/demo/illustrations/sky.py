"""Sky, sun, clouds and birds."""

from demo.illustrations.canvas import HEIGHT, WIDTH, Canvas, Point
from demo.illustrations.palettes import mix_colors


def draw_sky(canvas: Canvas, sun: Point, sun_radius: float = 70) -> None:
    palette = canvas.palette
    gradient = canvas.add_gradient((0, palette.sky), (560, palette.haze))
    canvas.fill_rectangle((0, 0), (WIDTH, HEIGHT), gradient)
    for halo_scale in (3.1, 2.2, 1.5):
        canvas.fill_circle(sun, sun_radius * halo_scale, palette.cloud, 0.13)
    canvas.fill_circle(sun, sun_radius, palette.sun)


def draw_stars(canvas: Canvas, lowest_y: float) -> None:
    for _ in range(150):
        x, y = canvas.random.uniform(0, WIDTH), canvas.random.uniform(0, lowest_y)
        canvas.fill_circle((x, y), canvas.random.uniform(1, 3), "#ffffff", 1 - y / lowest_y)


def draw_cloud(canvas: Canvas, origin: Point, scale: float) -> None:
    with canvas.move_origin(origin, scale):
        canvas.fill_path(
            "M-150,0a17,17 0 0 1 0,-34h22a42,42 0 0 1 62,-26a62,62 0 0 1 118,4"
            "a36,36 0 0 1 52,22h40a17,17 0 0 1 0,34z",
            canvas.palette.cloud,
            0.9,
        )
        canvas.stroke_path("M-50,20H190", canvas.palette.cloud, 14, 0.55)


def draw_cloud_layer(canvas: Canvas, y: float, radius: float) -> None:
    """Fill the valleys below `y` with cloud."""
    path, x = f"M-60,{HEIGHT}V{y}", -60.0
    while x < WIDTH:
        width = radius * canvas.random.uniform(0.8, 2.2)
        x += width
        end_y = y + canvas.random.uniform(-0.25, 0.25) * radius
        path += f"A{width * 0.6},{width * 0.42} 0 0 1 {x},{end_y}"
    palette = canvas.palette
    base_color = mix_colors(palette.cloud, palette.sky, 0.45)
    gradient = canvas.add_gradient((y - radius / 2, palette.cloud), (y + radius * 2, base_color))
    canvas.fill_path(f"{path}V{HEIGHT}z", gradient)


def draw_birds(canvas: Canvas, origin: Point, scale: float = 1) -> None:
    with canvas.move_origin(origin, scale):
        for position, size in (((0, 0), 1), ((62, -30), 0.75), ((104, 14), 0.6)):
            with canvas.move_origin(position, size):
                canvas.fill_path(
                    "M-26,-8Q-10,-16 0,-2Q12,-18 28,-13Q12,-9 0,5Q-10,-7 -26,-8",
                    canvas.palette.forest,
                    0.8,
                )
