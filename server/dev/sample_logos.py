"""Draws the sample publishers' logos on a 512-pixel canvas."""

from PIL import Image
from PIL.ImageDraw import ImageDraw

CANVAS_SIZE = (512, 512)
WHITE = "#ffffff"
GOLD = "#f5cd6a"


def draw_ingots(draw: ImageDraw) -> None:
    for left, top, color in [(182, 146, GOLD), (98, 262, WHITE), (266, 262, WHITE)]:
        bottom = top + 96
        draw.polygon(
            [(left + 28, top), (left + 120, top), (left + 148, bottom), (left, bottom)], color
        )


def draw_globe(draw: ImageDraw) -> None:
    draw.ellipse((108, 108, 404, 404), outline=WHITE, width=26)
    draw.ellipse((184, 108, 328, 404), outline=WHITE, width=24)
    draw.line((120, 256, 392, 256), WHITE, width=24)


def draw_mountains(draw: ImageDraw) -> None:
    draw.polygon([(236, 372), (330, 212), (424, 372)], GOLD)
    draw.polygon([(88, 372), (216, 132), (344, 372)], WHITE)


def draw_hallmark(draw: ImageDraw) -> None:
    draw.regular_polygon((256, 256, 168), 6, rotation=30, outline=WHITE, width=26)
    draw.regular_polygon((256, 256, 80), 4, rotation=45, fill=GOLD)


def draw_bar_chart(draw: ImageDraw) -> None:
    for left, top, color in [(120, 280, WHITE), (220, 208, WHITE), (320, 124, GOLD)]:
        draw.rounded_rectangle((left, top, left + 72, 384), 16, color)


MARKS_BY_PUBLISHER_ID = {
    "bullion-wire": draw_ingots,
    "macro-daily": draw_globe,
    "mining-ledger": draw_mountains,
    "assay-report": draw_hallmark,
    "yield-desk": draw_bar_chart,
}


def draw_logo(publisher_id: str, background_color: str) -> Image.Image:
    image = Image.new("RGB", CANVAS_SIZE, background_color)
    MARKS_BY_PUBLISHER_ID[publisher_id](ImageDraw(image))
    return image
