"""Scenes by the water."""

from demo.illustrations import buildings, figures, landforms, plants, sky
from demo.illustrations.buildings import (
    ROSE,
    STONE,
    TERRACOTTA,
)
from demo.illustrations.canvas import Canvas
from demo.illustrations.figures import BLUE, RED, YELLOW


def draw_refuge(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1300, 170), 55)
    sky.draw_cloud(canvas, (180, 200), 0.8)
    landforms.draw_distant_range(canvas, 380)
    landforms.draw_mountains(canvas, [(960, 190), (520, 120)], snow_line_y=320)
    landforms.draw_meadow(canvas, [520, 600, 630, 600], 0.3)
    shore = landforms.draw_meadow(canvas, [690, 650, 590, 540])
    plants.draw_grove(canvas, shore, [1180, 1260, 1360], 1.8)
    buildings.draw_chalet(canvas, (930, 648), 1.35, STONE, RED)
    landforms.draw_lake(canvas, 675)
    plants.draw_foreground(canvas, [820, 930, 1030, 1020, 930])
    landforms.draw_boulder(canvas, (230, 930), 2)
    landforms.draw_boulder(canvas, (370, 965), 1.1)


def draw_larch_lake(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1210, 180), 58)
    sky.draw_cloud(canvas, (260, 180), 0.9)
    landforms.draw_distant_range(canvas, 370)
    landforms.draw_mountains(canvas, [(470, 230), (830, 120)], snow_line_y=310)
    plants.draw_forest(canvas, [470, 560, 610, 570, 480], 0.4)
    shore = landforms.draw_meadow(canvas, [570, 625, 670, 630, 580])
    plants.draw_grove(canvas, shore, [420, 340, 270, 170, 90], 1.25)
    plants.draw_grove(canvas, shore, [1090, 1170, 1240, 1340, 1420], 1.2)
    landforms.draw_lake(canvas, 660)
    bank = plants.draw_foreground(canvas, [880, 970, 1030, 960, 850], 0)
    plants.draw_grove(canvas, bank, [1240, 1470, 1370], 4.6)
    landforms.draw_boulder(canvas, (220, 960), 1.8)


def draw_sailing(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1130, 200))
    sky.draw_cloud(canvas, (760, 200), 1)
    landforms.draw_distant_range(canvas, 370)
    landforms.draw_mountains(canvas, [(300, 220)], 0.2, snow_line_y=300)
    plants.draw_forest(canvas, [520, 560, 520, 450], 0.5)
    landforms.draw_meadow(canvas, [630, 600, 540, 530], 0.15)
    buildings.draw_village(canvas, (1130, 548), 0.52, TERRACOTTA)
    landforms.draw_lake(canvas, 620)
    figures.draw_sailing_boat(canvas, (330, 690), 1, YELLOW)
    figures.draw_sailing_boat(canvas, (680, 820), 2.6, RED)


def draw_lakeside_hotel(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1250, 270), 60)
    sky.draw_cloud(canvas, (300, 280), 0.9)
    landforms.draw_distant_range(canvas, 400)
    plants.draw_forest(canvas, [520, 560, 570, 530], 0.5)
    landforms.draw_meadow(canvas, [660, 620, 620, 670])
    plants.draw_broadleaf(canvas, (300, 665), 2.3)
    buildings.draw_villa(canvas, (770, 665), 2.5, ROSE, BLUE)
    plants.draw_cypress(canvas, (1140, 668), 2.6)
    plants.draw_cypress(canvas, (1210, 672), 2)
    landforms.draw_lake(canvas, 695)
    figures.draw_sailing_boat(canvas, (1330, 770), 1.4, YELLOW)


def draw_lakeside_inn(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1150, 290), 46)
    sky.draw_stars(canvas, 480)
    landforms.draw_mountains(canvas, [(1380, 380), (340, 240)], 0.1, snow_line_y=370)
    plants.draw_forest(canvas, [540, 590, 590, 560], 0.3)
    shore = landforms.draw_meadow(canvas, [680, 630, 630, 690])
    plants.draw_grove(canvas, shore, [1130, 1050], 2.8)
    buildings.draw_chalet(canvas, (780, 670), 2.1)
    landforms.draw_lake(canvas, 700)


def draw_stone_bridge(canvas: Canvas) -> None:
    sky.draw_sky(canvas, (1120, 220), 75)
    sky.draw_birds(canvas, (800, 190))
    landforms.draw_distant_range(canvas, 370)
    landforms.draw_mountains(canvas, [(430, 190)], 0.2, snow_line_y=290)
    plants.draw_forest(canvas, [450, 560, 660, 560, 470], 0.45)
    figures.draw_walker(canvas, (740, 478), 1.2, RED, YELLOW)
    buildings.draw_bridge(canvas, (750, 730), 2.5)
    landforms.draw_meadow(canvas, [540, 690, 900, 960, 900, 690, 550])
    plants.draw_broadleaf(canvas, (90, 640), 3.2)
    plants.draw_broadleaf(canvas, (1420, 650), 2.8)
    landforms.draw_lake(canvas, 728)
    landforms.draw_boulder(canvas, (1080, 890), 1.3)
    plants.draw_foreground(canvas, [820, 980, 1060, 1010, 850])
