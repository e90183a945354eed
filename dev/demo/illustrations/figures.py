"""People, animals and small objects. They face right, and `origin` is on the ground."""

from demo.illustrations.canvas import Canvas, Point

RED = "#e4573d"
YELLOW = "#ffd23f"
BLUE = "#2f74c9"
NAVY = "#24384d"
SKIN = "#e9b48f"
WOOD = "#6b4a36"
WHITE = "#fffdf6"


def draw_walker(canvas: Canvas, origin: Point, scale: float, jacket: str, rucksack: str) -> None:
    tint = canvas.tint_color
    with canvas.move_origin(origin, scale):
        canvas.fill_ellipse((-4, 1), (28, 3.5), canvas.palette.forest, 0.22)
        canvas.stroke_path("M-1,-46 -5,-24 -15,-5M1,-46 12,-27 13,-4", tint(NAVY), 8.5)
        canvas.stroke_path("M-17,-4l7,3M12,-2h8", tint(WOOD), 6)
        canvas.stroke_path("M-9,-72 -12,-56", tint(rucksack), 18)
        canvas.stroke_path("M4,-73 0,-50", tint(jacket), 16)
        canvas.stroke_path("M27,-62 33,0", tint(NAVY), 1.6)
        canvas.stroke_path("M5,-72 13,-58 24,-57", tint(jacket), 6.5)
        canvas.fill_circle((27, -57), 3.2, tint(SKIN))
        canvas.fill_circle((5.5, -90), 7, tint(WOOD))
        canvas.fill_circle((8.5, -88.5), 6.6, tint(SKIN))
        canvas.fill_path("M-1.5,-91C-2,-101 13,-103 15,-94L23,-92.5z", tint(NAVY))


def draw_cyclist(canvas: Canvas, origin: Point, scale: float, jersey: str, pannier: str) -> None:
    tint = canvas.tint_color
    with canvas.move_origin(origin, scale):
        canvas.fill_ellipse((-6, 1), (60, 4), canvas.palette.forest, 0.22)
        for x in (-32, 32):
            canvas.stroke_path(f"M{x},0a20,20 0 0 1 0,-40a20,20 0 0 1 0,40", tint(NAVY), 3.2)
        canvas.stroke_path("M-13,-60 -4,-38 -10,-14", tint("#cf9872"), 6)
        canvas.stroke_path(
            "M-32,-20H-5L21,-48H-13zM-5,-20 -15,-56M32,-20 18,-60h9", tint("#2b8a86"), 3
        )
        canvas.stroke_path("M-39,-40h9v7h-9z", tint(pannier), 10)
        canvas.stroke_path("M5,-48 0,-27h5", tint(SKIN), 6)
        canvas.stroke_path("M-14,-61 3,-50", tint(NAVY), 10)
        canvas.stroke_path("M4,-82 13,-68 25,-61", tint(SKIN), 5)
        canvas.stroke_path("M-12,-66 1,-83", tint(jersey), 14)
        canvas.fill_circle((11, -96), 7, tint(SKIN))
        canvas.fill_path("M0,-96Q6,-112 21,-99z", tint(WHITE))


def draw_sheep(canvas: Canvas, origin: Point, scale: float) -> None:
    with canvas.move_origin(origin, scale):
        canvas.fill_ellipse((-4, 0), (30, 3.5), canvas.palette.forest, 0.2)
        canvas.stroke_path("M-14,-14V-1M-7,-14V-1M9,-14V-1M15,-14V-1", NAVY, 3)
        for centre in ((-15, -24), (-6, -30), (6, -30), (14, -24), (5, -20), (-6, -20)):
            canvas.fill_circle(centre, 11, canvas.tint_color(WHITE))
        canvas.stroke_path(f"M25,{canvas.random.choice([-32, -16])}l5,7", NAVY, 10)


def draw_sailing_boat(canvas: Canvas, origin: Point, scale: float, jib: str) -> None:
    with canvas.move_origin(origin, scale):
        canvas.fill_path("M-40,4H36L0,56z", canvas.tint_color(WHITE), 0.18)
        canvas.fill_path("M-2,-122Q-14,-60 -46,-20H-2z", canvas.tint_color(WHITE))
        canvas.fill_path("M3,-108Q36,-66 42,-20H3z", canvas.tint_color(jib))
        canvas.fill_path("M-48,-14H52Q42,0 30,2H-40z", canvas.tint_color(NAVY))


def draw_signpost(canvas: Canvas, origin: Point, scale: float) -> None:
    with canvas.move_origin(origin, scale):
        canvas.stroke_path("M0,0V-112", canvas.tint_color(WOOD), 6)
        canvas.fill_path(
            "M-8,-108H42l10,9 -10,9H-8zM8,-84H-40l-10,9 10,9H8z", canvas.tint_color(YELLOW)
        )
        canvas.stroke_path("M4,-99H34M-34,-75H-6", NAVY, 2.5, 0.7)


def draw_summit_cross(canvas: Canvas, origin: Point, scale: float) -> None:
    with canvas.move_origin(origin, scale):
        canvas.stroke_path("M0,0V-130M-30,-98H30", canvas.tint_color(WOOD), 7)
