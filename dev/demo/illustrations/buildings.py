"""Buildings. `origin` is the middle of the front wall's base."""

from demo.illustrations.canvas import Canvas, Point

PLASTER = "#fffaf0"
OCHRE = "#f7dca8"
ROSE = "#f3c4ae"
STONE = "#e2d8c5"
TIMBER = "#b0764a"
DARK_TIMBER = "#5f4032"
SLATE = "#34504f"
TERRACOTTA = "#cf6243"
SHUTTER_GREEN = "#3b7a68"


def draw_chalet(
    canvas: Canvas, origin: Point, scale: float, wall: str = PLASTER, shutter: str = SHUTTER_GREEN
) -> None:
    tint = canvas.tint_color
    with canvas.move_origin(origin, scale):
        _draw_ground_shadow(canvas, 135)
        canvas.fill_rectangle((-140, -84), (62, 84), tint(wall))
        for x in (-124, -98):
            for y in (-70, -34):
                canvas.fill_rectangle((x - 4, y), (10, 18), canvas.palette.window)
        canvas.fill_rectangle((-140, -84), (62, 84), canvas.palette.shadow, 0.35)
        canvas.fill_rectangle((-80, -84), (160, 84), tint(wall))
        canvas.fill_rectangle((-80, -8), (160, 8), canvas.palette.shadow, 0.18)
        canvas.fill_path("M-80,-80V-88L0,-136 80,-88V-80z", tint(TIMBER))
        canvas.stroke_path(
            "M-76,-89H76M-60,-98H60M-45,-107H45M-30,-116H30", tint(DARK_TIMBER), 0.7, 0.5
        )
        canvas.fill_rectangle((-52, -154), (14, 26), tint(STONE))
        canvas.stroke_path(
            "M-45,-162c-12,-12 10,-18 -2,-30s2,-18 -8,-26", canvas.palette.cloud, 6, 0.55
        )
        canvas.fill_path("M0,-142H-64L-156,-80H-94z", tint(SLATE))
        canvas.stroke_path("M-94,-82 0,-139 94,-82", tint(DARK_TIMBER), 7)
        for position in ((-52, -74), (0, -74), (52, -74), (-52, -33), (52, -33), (0, -112)):
            _draw_window(canvas, position, shutter)
        _draw_arch(canvas, (0, 0), (22, 32), tint(DARK_TIMBER))
        balusters = "".join(f"M{x},-55v12" for x in range(-84, 85, 6))
        canvas.stroke_path(balusters, tint(TIMBER), 2.6)
        canvas.stroke_path("M-86,-55H86M-86,-42H86", tint(DARK_TIMBER), 2.6)
        canvas.stroke_path("M-70,-56H74", tint("#4c9a5c"), 6, dashes="36 16")
        for x in (*range(-69, -33, 5), *range(-17, 19, 5), *range(35, 71, 5)):
            canvas.fill_circle((x, canvas.random.uniform(-60, -55)), 2.1, tint("#ee4f55"))


def draw_villa(
    canvas: Canvas, origin: Point, scale: float, wall: str = OCHRE, shutter: str = SHUTTER_GREEN
) -> None:
    tint, shadow = canvas.tint_color, canvas.palette.shadow
    with canvas.move_origin(origin, scale):
        _draw_ground_shadow(canvas, 150)
        canvas.fill_path("M-140,0V-46H-80V-86H76V-128H122V0z", tint(wall))
        canvas.fill_path("M-140,0V-46H-80V0zM-80,-86H76V-128H86V0H76V-80H-80z", shadow, 0.25)
        roofs = "M-148,-44 -128,-62H-80V-44zM-90,-85 -62,-110H76V-85zM68,-127 99,-148 130,-127z"
        canvas.fill_path(roofs, tint(TERRACOTTA))
        canvas.stroke_path("".join(f"M{x},-108l-4,22" for x in range(-58, 76, 8)), shadow, 0.8, 0.3)
        for position in ((-52, -72), (-2, -72), (48, -72), (-52, -34), (48, -34)):
            _draw_window(canvas, position, shutter)
        for base in ((104, -96), (104, -54), (-123, -8), (-97, -8)):
            _draw_arch(canvas, base, (14, 23), canvas.palette.window)
        _draw_arch(canvas, (-2, 0), (22, 34), tint(DARK_TIMBER))
        canvas.fill_path("M-20,-42H16L22,-30H-26z", tint(shutter))
        for x in (-74, -24, 20, 72, 92, 112):
            canvas.fill_circle((x, -5), canvas.random.uniform(6, 10), canvas.palette.foliage)


def draw_cottage(canvas: Canvas, origin: Point, scale: float, wall: str, roof: str) -> None:
    with canvas.move_origin(origin, scale):
        _draw_ground_shadow(canvas, 70)
        canvas.fill_path("M-84,0V-48H-30L0,-78 30,-48V0z", canvas.tint_color(wall))
        canvas.fill_rectangle((-84, -48), (54, 48), canvas.palette.shadow, 0.32)
        canvas.fill_path("M0,-82H-58L-92,-44H-34z", canvas.tint_color(roof))
        canvas.stroke_path("M-34,-46 0,-80 35,-45", canvas.tint_color(roof), 4.5)
        for corner in ((-72, -32), (-50, -32), (-19, -32), (-4.5, -58)):
            canvas.fill_rectangle(corner, (9, 13), canvas.palette.window)
        _draw_arch(canvas, (11, 0), (15, 28), canvas.tint_color(DARK_TIMBER))


def draw_church(canvas: Canvas, origin: Point, scale: float, wall: str, roof: str) -> None:
    tint, shadow = canvas.tint_color, canvas.palette.shadow
    with canvas.move_origin(origin, scale):
        _draw_ground_shadow(canvas, 105)
        canvas.fill_path("M-108,0V-54H-36L0,-94 26,-66V-142H70V0z", tint(wall))
        canvas.fill_path("M-108,0V-54H-36V0zM26,-66V-142H38V0H36V-54z", shadow, 0.3)
        canvas.fill_path("M0,-98H-76L-116,-50H-40zM21,-140 48,-212 75,-140z", tint(roof))
        canvas.fill_path("M21,-140 48,-212 38,-140z", shadow, 0.35)
        canvas.stroke_path("M-40,-52 0,-96 40,-52", tint(roof), 4.5)
        canvas.stroke_path("M48,-211v-16M43,-221h10", tint(DARK_TIMBER), 1.8)
        for base in ((-92, -18), (-72, -18), (-52, -18), (48, -112), (60, -112), (54, -40)):
            _draw_arch(canvas, base, (8, 20), canvas.palette.window)
        canvas.fill_circle((0, -58), 7.5, canvas.palette.window)
        canvas.fill_circle((54, -92), 8, tint("#f2c75c"))
        canvas.stroke_path("M54,-97v5l4,2", tint(DARK_TIMBER), 1.3)
        _draw_arch(canvas, (0, 0), (22, 36), tint(DARK_TIMBER))


def draw_village(canvas: Canvas, origin: Point, scale: float, roof: str) -> None:
    """Draw a church with rows of cottages below it."""
    uniform = canvas.random.uniform
    with canvas.move_origin(origin, scale):
        draw_church(canvas, (0, 0), 1.25, PLASTER, roof)
        for y, xs in ((22, (-150, 185)), (62, (300, 120, -60, -250)), (108, (225, 30, -160))):
            for x in xs:
                wall = canvas.random.choice([PLASTER, PLASTER, OCHRE, ROSE])
                draw_cottage(
                    canvas,
                    (x + uniform(-14, 14), y + uniform(-7, 7)),
                    uniform(0.85, 1.1),
                    wall,
                    roof,
                )


def draw_bridge(canvas: Canvas, origin: Point, scale: float) -> None:
    shadow, uniform = canvas.palette.shadow, canvas.random.uniform
    outline = (
        "M-260,0V-52Q0,-160 260,-52V0H178a34,40 0 0 0 -68,0H80a80,80 0 0 0 -160,0"
        "H-110a34,40 0 0 0 -68,0z"
    )
    with canvas.move_origin(origin, scale), canvas.clip_to_path(outline):
        canvas.fill_path(outline, canvas.tint_color("#d3b78c"))
        for _ in range(170):
            corner = (uniform(-260, 260), canvas.random.randrange(-112, 0, 7))
            canvas.fill_rectangle(corner, (uniform(8, 17), 5.5), shadow, uniform(0.05, 0.2))
        canvas.stroke_path(outline, shadow, 14, 0.3)


def _draw_window(canvas: Canvas, top_centre: Point, shutter: str) -> None:
    with canvas.move_origin(top_centre, 1):
        canvas.fill_rectangle((-15, 0), (30, 19), canvas.tint_color(shutter))
        canvas.fill_rectangle((-8, 0), (16, 19), canvas.palette.window)
        canvas.stroke_path("M-8,0H8V19H-8zM0,0V19M-8,8H8", canvas.tint_color(PLASTER), 1.1)


def _draw_arch(canvas: Canvas, base_centre: Point, size: Point, fill: str) -> None:
    (x, y), (width, height) = base_centre, size
    radius = width / 2
    canvas.fill_path(f"M{x - radius},{y}v{radius - height}a1,1 0 0 1 {width},0V{y}z", fill)


def _draw_ground_shadow(canvas: Canvas, radius: float) -> None:
    canvas.fill_ellipse((-32, 0), (radius, 6), canvas.palette.forest, 0.22)
