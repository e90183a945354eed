"""Scenes on mountain paths."""

from demo.illustrations import buildings, figures, landforms, plants, sky
from demo.illustrations.buildings import (
    DARK_TIMBER,
    PLASTER,
    SLATE,
    STONE,
    TERRACOTTA,
    TIMBER,
)
from demo.illustrations.canvas import Canvas
from demo.illustrations.figures import BLUE, RED, YELLOW


def draw_high_valley(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1170, 215))
    sky.draw_cloud(canvas, (250, 230), 1)
    sky.draw_cloud(canvas, (1370, 345), -0.7)
    landforms.draw_distant_range(canvas, 400)
    landforms.draw_mountains(canvas, [(1010, 265), (300, 320), (660, 130)], snow_line_y=335)
    sky.draw_birds(canvas, (900, 170))
    plants.draw_forest(canvas, [540, 590, 615, 570, 520], 0.55)
    landforms.draw_meadow(canvas, [720, 690, 640, 610, 650], 0.25)
    buildings.draw_chalet(canvas, (1080, 655), 0.62)
    plants.draw_forest(canvas, [610, 690, 790, 860, 900], 0.2)
    meadow = landforms.draw_meadow(canvas, [800, 760, 705, 700, 740])
    plants.draw_flowers(canvas, meadow)
    landforms.draw_trail(
        canvas, [(1010, 698), (900, 730), (960, 780), (700, 860), (560, 1010)], 250
    )
    plants.draw_grove(canvas, meadow, [1250, 1330, 1425], 2.3)
    figures.draw_walker(canvas, (800, 835), 1.5, YELLOW, BLUE)
    figures.draw_walker(canvas, (680, 878), 1.7, RED, YELLOW)
    bank = plants.draw_foreground(canvas, [850, 960, 1040, 970, 900])
    plants.draw_grove(canvas, bank, [190, 60], 4.6)


def draw_barns(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1220, 190))
    sky.draw_cloud(canvas, (720, 190), 1.1)
    landforms.draw_distant_range(canvas, 390)
    landforms.draw_mountains(canvas, [(330, 200)], 0.1, snow_line_y=300)
    plants.draw_forest(canvas, [600, 570, 520, 480], 0.45)
    landforms.draw_meadow(canvas, [680, 620, 570, 590], 0.2)
    buildings.draw_cottage(canvas, (1090, 625), 1.3, TIMBER, SLATE)
    meadow = landforms.draw_meadow(canvas, [660, 680, 740, 800])
    plants.draw_flowers(canvas, meadow, 420)
    plants.draw_broadleaf(canvas, (300, 730), 3)
    buildings.draw_cottage(canvas, (720, 770), 2.9, TIMBER, SLATE)
    plants.draw_foreground(canvas, [950, 960, 920, 860], 50)


def draw_pass(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (860, 250), 60)
    sky.draw_cloud(canvas, (620, 330), 0.7)
    landforms.draw_distant_range(canvas, 470)
    landforms.draw_mountains(canvas, [(1330, 150), (190, 110)], snow_line_y=350)
    sky.draw_birds(canvas, (560, 170), 1.4)
    landforms.draw_meadow(canvas, [560, 690, 760, 700, 590], 0.3)
    meadow = landforms.draw_meadow(canvas, [790, 740, 715, 740, 770])
    plants.draw_flowers(canvas, meadow)
    landforms.draw_trail(canvas, [(760, 718), (690, 770), (780, 850), (640, 1010)], 260)
    figures.draw_signpost(canvas, (960, 810), 2.3)
    figures.draw_walker(canvas, (700, 790), 1.9, RED, YELLOW)
    for origin, scale in (((1010, 830), 1.1), ((290, 850), 2.2), ((410, 875), 1), ((1290, 900), 2)):
        landforms.draw_boulder(canvas, origin, scale)
    plants.draw_foreground(canvas, [910, 1000, 1040, 990, 940])


def draw_summit(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1090, 370), 85)
    sky.draw_cloud(canvas, (330, 170), 0.9)
    landforms.draw_distant_range(canvas, 460)
    sky.draw_cloud_layer(canvas, 590, 50)
    landforms.draw_mountains(canvas, [(1360, 400), (230, 300)], 0.1, snow_line_y=430)
    sky.draw_cloud_layer(canvas, 690, 80)
    sky.draw_cloud_layer(canvas, 810, 120)
    plants.draw_foreground(canvas, [1010, 850, 700, 800, 1020], 14)
    figures.draw_summit_cross(canvas, (690, 720), 2.5)
    landforms.draw_boulder(canvas, (680, 745), 1.4)
    landforms.draw_boulder(canvas, (570, 790), 0.9)
    figures.draw_walker(canvas, (850, 716), 1.9, YELLOW, RED)


def draw_chapel(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1260, 220))
    sky.draw_cloud(canvas, (720, 170), 0.8)
    landforms.draw_distant_range(canvas, 440)
    landforms.draw_mountains(canvas, [(90, 280), (420, 190)], 0.1, snow_line_y=330)
    plants.draw_forest(canvas, [600, 660, 670, 590], 0.45)
    meadow = landforms.draw_meadow(canvas, [830, 730, 685, 720, 820])
    plants.draw_flowers(canvas, meadow, 260)
    plants.draw_grove(canvas, meadow, [1010, 1100], 2.8)
    landforms.draw_trail(canvas, [(770, 735), (830, 790), (690, 870), (800, 1010)], 220)
    buildings.draw_church(canvas, (770, 735), 2.15, PLASTER, TERRACOTTA)
    bank = plants.draw_foreground(canvas, [880, 960, 1040, 990, 900])
    plants.draw_grove(canvas, bank, [200, 80], 4)


def draw_waterfall(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (900, 110), 48)
    landforms.draw_mountains(canvas, [(680, 90)], 0.25, snow_line_y=190)
    plants.draw_forest(canvas, [200, 270, 320, 260, 180], 0.4)
    landforms.draw_waterfall(canvas)
    plants.draw_grove(canvas, lambda _: 270, [520, 400, 270, 110], 1.7)
    plants.draw_grove(canvas, lambda _: 255, [1030, 1160, 1290, 1420], 1.6)
    for origin, scale in (
        ((500, 815), 1.8),
        ((1030, 825), 2.2),
        ((900, 910), 1),
        ((370, 850), 1.3),
    ):
        landforms.draw_boulder(canvas, origin, scale)
    bank = plants.draw_foreground(canvas, [800, 900, 1040, 990, 820])
    figures.draw_walker(canvas, (330, 900), 2, RED, YELLOW)
    plants.draw_grove(canvas, bank, [1310, 1440], 4.8)


def draw_ridges(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (960, 300), 100)
    landforms.draw_distant_range(canvas, 390)
    sky.draw_birds(canvas, (520, 230), 1.4)
    plants.draw_forest(canvas, [470, 520, 580, 530], 0.7)
    plants.draw_forest(canvas, [700, 660, 610, 540], 0.52)
    plants.draw_forest(canvas, [610, 720, 800, 830], 0.3)
    plants.draw_forest(canvas, [980, 950, 870, 760], 0.1)
    bank = plants.draw_foreground(canvas, [800, 850, 1000, 1080], 10)
    figures.draw_walker(canvas, (480, 855), 2, RED, YELLOW)
    plants.draw_grove(canvas, bank, [210, 70], 6)


def draw_pasture(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1280, 160), 60)
    sky.draw_cloud(canvas, (330, 240), 1.5)
    landforms.draw_distant_range(canvas, 440)
    landforms.draw_mountains(canvas, [(960, 230)], 0.1, snow_line_y=310)
    far_meadow = landforms.draw_meadow(canvas, [560, 540, 610, 640], 0.3)
    plants.draw_grove(canvas, far_meadow, [260, 200, 130], 1.4)
    buildings.draw_cottage(canvas, (520, 600), 1.5, STONE, SLATE)
    meadow = landforms.draw_meadow(canvas, [750, 700, 640, 660])
    plants.draw_flowers(canvas, meadow)
    for x, y in ((1010, 690), (1220, 715), (800, 735), (1060, 800), (480, 810), (740, 880)):
        figures.draw_sheep(canvas, (x, y), canvas.random.choice([-1, 1]) * (y - 520) / 135)
    plants.draw_foreground(canvas, [900, 990, 1000, 930])


def draw_hermitage(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1290, 260), 55)
    landforms.draw_distant_range(canvas, 420)
    landforms.draw_mountains(canvas, [(480, 250), (950, 160)], snow_line_y=470)
    plants.draw_forest(canvas, [560, 640, 660, 620], 0.4)
    slope = landforms.draw_meadow(canvas, [680, 690, 750, 800])
    buildings.draw_church(canvas, (620, 750), 1.6, STONE, DARK_TIMBER)
    plants.draw_grove(canvas, slope, [330, 220, 90], 3)
    drift = landforms.draw_meadow(canvas, [950, 900, 830, 820])
    canvas.stroke_path("M630,765C760,800 560,860 800,1000", canvas.palette.shadow, 8, 0.3, "6 24")
    plants.draw_grove(canvas, drift, [1130, 1250, 1400], 4)
