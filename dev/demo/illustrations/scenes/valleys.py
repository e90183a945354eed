"""Villages, inns and farmland."""

from demo.illustrations import buildings, figures, landforms, plants, sky
from demo.illustrations.buildings import (
    OCHRE,
    PLASTER,
    SLATE,
    STONE,
    TERRACOTTA,
)
from demo.illustrations.canvas import Canvas
from demo.illustrations.figures import BLUE, RED, YELLOW

LAVENDER = "#9678d3"


def draw_mountain_village(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (800, 190), 55)
    sky.draw_cloud(canvas, (620, 260), 0.7)
    landforms.draw_distant_range(canvas, 400)
    landforms.draw_mountains(canvas, [(1230, 170), (240, 200)], snow_line_y=330)
    plants.draw_forest(canvas, [480, 580, 620, 580, 470], 0.42)
    meadow = landforms.draw_meadow(canvas, [690, 640, 640, 680])
    landforms.draw_trail(canvas, [(790, 790), (860, 850), (720, 920), (780, 1010)], 200)
    buildings.draw_village(canvas, (740, 665), 1.25, SLATE)
    plants.draw_grove(canvas, meadow, [1270, 1350], 2.2)
    bank = plants.draw_foreground(canvas, [840, 950, 1030, 970, 880])
    plants.draw_grove(canvas, bank, [170, 50], 4.2)


def draw_mountain_hotel(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1040, 300), 52)
    sky.draw_cloud(canvas, (1230, 150), 0.9)
    landforms.draw_distant_range(canvas, 430)
    landforms.draw_mountains(canvas, [(1330, 290), (250, 250)], snow_line_y=390)
    plants.draw_forest(canvas, [570, 610, 610, 580], 0.42)
    meadow = landforms.draw_meadow(canvas, [700, 665, 665, 700])
    plants.draw_flowers(canvas, meadow)
    plants.draw_grove(canvas, meadow, [1120, 1230], 3)
    landforms.draw_trail(canvas, [(790, 722), (810, 780), (700, 870), (760, 1010)], 300)
    buildings.draw_chalet(canvas, (790, 722), 2.9)
    plants.draw_broadleaf(canvas, (250, 735), 2.4)
    plants.draw_foreground(canvas, [880, 970, 1040, 980, 890])


def draw_village_inn(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1180, 420), 70)
    sky.draw_stars(canvas, 300)
    landforms.draw_distant_range(canvas, 470)
    landforms.draw_mountains(canvas, [(330, 230)], snow_line_y=380)
    plants.draw_forest(canvas, [590, 620, 620, 590], 0.3)
    landforms.draw_meadow(canvas, [680, 660, 660, 680])
    buildings.draw_church(canvas, (1270, 695), 1.5, PLASTER, SLATE)
    buildings.draw_cottage(canvas, (250, 705), 1.8, OCHRE, SLATE)
    landforms.draw_trail(canvas, [(770, 725), (760, 780), (880, 870), (820, 1010)], 320, "#ffe7a8")
    buildings.draw_chalet(canvas, (770, 725), 2.7, OCHRE, RED)
    plants.draw_foreground(canvas, [860, 950, 1040, 1000, 900])


def draw_vineyard_lane(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1120, 250), 90)
    sky.draw_cloud(canvas, (330, 190), 1.1)
    sky.draw_birds(canvas, (720, 180))
    landforms.draw_distant_range(canvas, 370)
    landforms.draw_meadow(canvas, [520, 500, 470, 430, 470], 0.5)
    landforms.draw_meadow(canvas, [480, 430, 470, 540, 540], 0.25)
    buildings.draw_village(canvas, (470, 445), 0.62, TERRACOTTA)
    for x, y, scale in ((960, 570, 1.3), (1030, 565, 1.6), (1110, 560, 1.9), (190, 520, 1.2)):
        plants.draw_cypress(canvas, (x, y), scale)
    plants.draw_crop_rows(canvas, [590, 570, 550, 570], 900, canvas.palette.foliage)
    landforms.draw_meadow(canvas, [790, 770, 780, 820])
    canvas.stroke_path("M-50,870Q700,780 1550,900", canvas.tint_color("#fbf0d6"), 78)
    figures.draw_cyclist(canvas, (600, 845), 2.05, RED, YELLOW)
    figures.draw_cyclist(canvas, (890, 850), 2.05, BLUE, RED)
    plants.draw_foreground(canvas, [950, 960, 975, 985], 40)
    plants.draw_cypress(canvas, (1400, 1010), 6.2)


def draw_wine_estate(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1230, 270), 55)
    sky.draw_cloud(canvas, (330, 290), 0.9)
    landforms.draw_distant_range(canvas, 470)
    landforms.draw_meadow(canvas, [600, 560, 560, 610], 0.15)
    buildings.draw_villa(canvas, (760, 605), 2.1)
    for x, scale in ((230, 1.6), (310, 2), (400, 2.4), (1090, 2.5), (1175, 2)):
        plants.draw_cypress(canvas, (x, 615), scale)
    plants.draw_crop_rows(canvas, [660, 630, 630, 660], 750, canvas.palette.foliage)


def draw_abbey(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1200, 230))
    sky.draw_cloud(canvas, (360, 220), 1.2)
    plants.draw_forest(canvas, [400, 470, 480, 420], 0.62)
    landforms.draw_meadow(canvas, [560, 530, 540, 570], 0.15)
    buildings.draw_cottage(canvas, (540, 610), 1.8, STONE, TERRACOTTA)
    buildings.draw_church(canvas, (810, 615), 2, STONE, TERRACOTTA)
    plants.draw_cypress(canvas, (1040, 618), 2.4)
    plants.draw_broadleaf(canvas, (1220, 620), 2)
    plants.draw_broadleaf(canvas, (230, 620), 1.7)
    plants.draw_crop_rows(canvas, [645, 635, 635, 645], 800, LAVENDER)


def draw_hill_town(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1210, 380), 85)
    sky.draw_cloud(canvas, (280, 290), 1)
    sky.draw_birds(canvas, (980, 250))
    landforms.draw_distant_range(canvas, 520)
    landforms.draw_meadow(canvas, [760, 600, 510, 600, 750], 0.1)
    buildings.draw_village(canvas, (750, 545), 1.05, TERRACOTTA)
    for x, y in ((330, 660), (400, 690), (1130, 670), (1200, 700)):
        plants.draw_cypress(canvas, (x, y), 1.5)
    plants.draw_crop_rows(canvas, [720, 750, 750, 710], 300, canvas.palette.foliage)
