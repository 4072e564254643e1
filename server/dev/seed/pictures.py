"""Draws the sample visit photos."""

from collections.abc import Callable
from io import BytesIO
from random import Random

from PIL import Image, ImageOps
from PIL.ImageDraw import ImageDraw

WIDTH, HEIGHT = 1200, 900
GROUND_Y = 690
ACCENT_COLORS = ("#0B6E58", "#2A58B4", "#B4532A", "#8A2F43", "#0A6780")
CARTON_COLORS = ("#C99A63", "#D8AE78", "#B98A55", "#E4C79B")

SceneDrawer = Callable[[ImageDraw, Random], None]


def render_picture(draw_scene: SceneDrawer, random: Random) -> bytes:
    gradient = Image.linear_gradient("L").resize((WIDTH, HEIGHT))
    image = ImageOps.colorize(gradient, "#6FA8D6", "#FBEBD3")
    canvas = ImageDraw(image)
    canvas.rectangle((0, GROUND_Y, WIDTH, HEIGHT), "#7D858F")
    draw_scene(canvas, random)
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()


def draw_hills(canvas: ImageDraw, random: Random) -> None:
    for left, color in ((-300, "#9DBFA4"), (450, "#86AE92")):
        top = random.randint(380, 480)
        canvas.chord((left, top, left + 1100, 2 * GROUND_Y - top), 180, 360, color)


def draw_factory(canvas: ImageDraw, random: Random) -> None:
    draw_hills(canvas, random)
    canvas.rectangle((930, 170, 985, 420), "#A5705A")
    canvas.rectangle((180, 400, 1020, GROUND_Y), "#EEF0F2")
    canvas.rectangle((180, 420, 1020, 460), random.choice(ACCENT_COLORS))
    for left in range(180, 1020, 210):
        canvas.polygon([(left, 400), (left, 300), (left + 210, 400)], "#5B6877")
    for left in range(220, 720, 125):
        canvas.rectangle((left, 510, left + 90, 590), "#7FA9C6")
    canvas.rectangle((770, 510, 970, GROUND_Y), "#46515F")


def draw_warehouse(canvas: ImageDraw, random: Random) -> None:
    canvas.rectangle((0, 0, WIDTH, GROUND_Y), "#D9DEE4")
    for shelf_y in (320, 530, 740):
        for left in range(120, 1080, 120):
            top = shelf_y - random.randint(80, 160)
            canvas.rectangle((left + 14, top, left + 110, shelf_y), random.choice(CARTON_COLORS))
            canvas.rectangle((left + 54, top, left + 70, top + 34), "#F3E7D0")
        canvas.rectangle((110, shelf_y, 1090, shelf_y + 18), "#E0802F")
    for left in range(112, 1100, 240):
        canvas.rectangle((left, 120, left + 18, 790), "#2F4F7F")


def draw_truck(canvas: ImageDraw, random: Random) -> None:
    draw_hills(canvas, random)
    accent_color = random.choice(ACCENT_COLORS)
    canvas.rectangle((190, 690, 1000, 730), "#2B333D")
    canvas.rounded_rectangle((180, 370, 770, 690), 12, "#F5F6F7")
    canvas.rectangle((180, 590, 770, 630), accent_color)
    canvas.rounded_rectangle((785, 470, 1015, 715), 36, accent_color)
    canvas.rounded_rectangle((870, 500, 990, 595), 18, "#CFE4F2")
    for center_x in (300, 430, 890):
        canvas.circle((center_x, 740), 56, "#B8C0C9", "#1C222A", 30)


SCENE_DRAWERS: dict[str, SceneDrawer] = {
    "fachada.jpg": draw_factory,
    "estoque.jpg": draw_warehouse,
    "expedição.jpg": draw_truck,
}
