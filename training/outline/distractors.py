"""Flat rectangular objects that are not trading cards, drawn at about a card's size."""

import random
from random import uniform

import numpy as np

from ..common.randomness import sample_boolean, sample_log_uniform
from .backgrounds import render_texture, sample_surface_color
from .canvas import Canvas, Color, crop_randomly, pad_box, sample_color, sample_gray, sample_paper_color
from .dataset import Dataset

HEART = np.array([[0, 1], [-0.9, -0.1], [-0.9, -0.7], [-0.45, -1], [0, -0.55], [0.45, -1], [0.9, -0.7], [0.9, -0.1]])
DIAMOND = np.array([[0, -1], [0.75, 0], [0, 1], [-0.75, 0]])


def render_document(dataset: Dataset, pixels_per_mm: float) -> Canvas:
    """Renders a letter, form, worksheet or receipt."""
    canvas = Canvas.create((random.choice([64, 70, uniform(30, 75)]), 90), pixels_per_mm, sample_paper_color())
    left, top, right, bottom = pad_box(canvas.get_box(), -uniform(2, 8))
    ink, line_height = sample_gray(0, 0.45), sample_log_uniform(1.2, 3.6)
    if sample_boolean(0.4):
        canvas.draw_text((left, top, uniform(0, right), top + 5), 5, random.choice([ink, ink, sample_color()]))
        top += 7
    while top < bottom - 4:
        block = (left, top, right if sample_boolean(0.7) else uniform(0, right), min(bottom, top + uniform(3, 30)))
        block_kind = random.choices(["text", "table", "drawing", "figure", "blank"], [10, 4, 2, 0.7, 2])[0]
        if block_kind in ("text", "table"):
            canvas.draw_text(block, line_height, ink)
        if block_kind == "table":
            for row_top in np.arange(top, block[3], line_height * 2):
                canvas.draw_box((left, row_top, random.choice([0, right]), block[3]), ink, stroke_mm=0.25)
        if block_kind == "drawing":
            for _ in range(4):
                path = np.random.normal(0, 2.5, (30, 2)).cumsum(0) + np.random.uniform(block[:2], block[2:])
                canvas.draw_polygon(path.clip(block[:2], block[2:]), ink, stroke_mm=uniform(0.2, 0.6))
        if block_kind == "figure":
            canvas.draw_image((uniform(left, 0), top, uniform(5, right + 1), block[3]), random.choice(dataset.cutouts))
        top = block[3] + uniform(0.5, 4)
    return canvas


def draw_pip(canvas: Canvas, suit: int, x: float, y: float, size: float, color: Color) -> None:
    direction = -1 if y > 0 else 1
    if suit == 3:
        for offset_x, offset_y in ((0, -0.5), (-0.5, 0.2), (0.5, 0.2)):
            canvas.draw_disc(x + offset_x * size, y + offset_y * size * direction, size * 0.42, color)
    else:
        canvas.draw_polygon([HEART, DIAMOND, -HEART][suit] * size * direction + (x, y), color)
    if suit >= 2:
        canvas.draw_polygon(np.array([[0, 0], [0.3, 1.2], [-0.3, 1.2]]) * size * direction + (x, y), color)


def render_playing_card(_dataset: Dataset, pixels_per_mm: float) -> Canvas:
    paper, red, blue = sample_paper_color(), (uniform(170, 240), 25, uniform(20, 70)), (30, 50, uniform(110, 190))
    canvas = Canvas.create((random.choice([57, 63.5]), 88.9), pixels_per_mm, paper)
    left, top, right, bottom = canvas.get_box()
    suit = random.randrange(4)
    color = red if suit < 2 else sample_gray(0, 0.15)
    design = random.choices(["pips", "court", "back"], [6, 2, 1])[0]
    if design == "back":
        canvas.draw_box(pad_box(canvas.get_box(), -4), random.choice([red, blue]))
        for offset in np.arange(-80, 80, uniform(3, 6)):
            lattice = np.array([[-50, offset - 50], [50, offset + 50], [50, offset - 50], [-50, offset + 50]])
            canvas.draw_polygon(lattice, paper, stroke_mm=0.5)
        return canvas
    if design == "court":
        for _ in range(30):
            patch = (np.random.uniform((-14, -28), (14, 4)) + np.random.normal(0, 5, (4, 2))).clip((-19, -33), (19, 33))
            patch_color = random.choice([red, blue, (235, 195, 40), (20, 20, 20), paper])
            canvas.draw_polygon(patch, patch_color)
            canvas.draw_polygon(-patch, patch_color)
        canvas.draw_box((-20, -34, 20, 34), blue, stroke_mm=0.4)
    else:
        positions = [(x, y) for y in np.linspace(-26, 26, random.choice([0, 2, 3, 4])) for x in (-12.5, 12.5)]
        positions += [(0, y) for y in random.choice([[0], [-13], [-17, 17], [] if positions else [-26, 0, 26]])]
        size = uniform(5, 7.5)
        for x, y in positions:
            draw_pip(canvas, suit, x, y, size, color)
    canvas.draw_text((left + 2, top + 3, left + 8, top + 13), 10, color)
    canvas.draw_text((right - 8, bottom - 13, right - 2, bottom - 3), 10, color)
    draw_pip(canvas, suit, left + 5, top + 17, 3, color)
    draw_pip(canvas, suit, right - 5, bottom - 17, 3, color)
    return canvas


def render_label(dataset: Dataset, pixels_per_mm: float) -> Canvas:
    """Renders a business card, a clothing label, a note or a plain book cover."""
    size_mm = random.choice([(95, uniform(48, 70)), (95, 55), (uniform(58, 85), 90)])
    canvas = Canvas.create(size_mm, pixels_per_mm, random.choice([sample_paper_color(), sample_surface_color()]))
    left, top, right, bottom = pad_box(canvas.get_box(), -uniform(4, 12))
    ink = random.choice([sample_gray(0, 0.3), sample_color()])
    if sample_boolean(0.25):
        canvas.draw_box(pad_box(canvas.get_box(), -uniform(1, 5)), ink, uniform(0.3, 1), stroke_mm=uniform(0.3, 1))
    if sample_boolean(0.25):
        canvas.draw_image((right - 16, top, right, top + 16), random.choice(dataset.cutouts))
    for _ in range(random.randint(0, 4)):
        line_height = sample_log_uniform(3, 15)
        y = uniform(top, bottom - line_height)
        canvas.draw_text((left + uniform(0, 10), y, uniform(5, right), y + line_height), line_height, ink)
    return canvas


def render_bank_card(dataset: Dataset, pixels_per_mm: float) -> Canvas:
    canvas = Canvas.create((92, 58), pixels_per_mm, sample_color())
    canvas.draw_image(canvas.get_box(), render_texture(dataset))
    canvas.draw_box(canvas.get_box(), sample_color(), uniform(0.5, 1))
    canvas.draw_box((-36, -10, -23, 0), random.choice([(210, 180, 100), sample_gray(0.6)]), radius=1.5)
    ink = sample_gray(0.7)
    for box in ((-37, 4, 37, 11), (-37, 18, uniform(-10, 15), 23), (uniform(-40, 15), -25, uniform(25, 40), -18)):
        canvas.draw_text(box, box[3] - box[1], ink)
    for x in (29, 36)[: random.randint(0, 2)]:
        canvas.draw_disc(x, 20, 5, sample_color())
    return canvas


def render_phone(dataset: Dataset, pixels_per_mm: float) -> Canvas:
    canvas = Canvas.create((uniform(45, 52), 100), pixels_per_mm, sample_gray(0, 0.15))
    screen = pad_box(canvas.get_box(), -uniform(1, 2.5))
    canvas.draw_box(screen, random.choice([sample_gray(0, 0.2), sample_surface_color()]), radius=4)
    if sample_boolean(0.5):
        canvas.draw_box((-19, -46, -3, -30), sample_gray(0, 0.3), radius=4)
        return canvas
    canvas.draw_image(screen, render_texture(dataset))
    for index in range(random.randint(0, 24)):
        x, y = index % 4 * 10 - 15, index // 4 * 13 - 36
        canvas.draw_box(pad_box((x, y, x, y), 3.5), sample_color(), radius=1.5)
    return canvas


def render_tile(dataset: Dataset, pixels_per_mm: float) -> Canvas:
    """Renders a tile, a coaster, a wallet or a board."""
    canvas = Canvas.create((uniform(55, 85), 85), pixels_per_mm, sample_gray())
    canvas.draw_image(canvas.get_box(), crop_randomly(render_texture(dataset), 0.3))
    canvas.draw_box(canvas.get_box(), sample_surface_color(), uniform(0.2, 1))
    if sample_boolean(0.3):
        canvas.draw_box(canvas.get_box(), sample_gray(), stroke_mm=uniform(1, 7))
    return canvas


def render_distractor(dataset: Dataset, pixels_per_mm: float) -> np.ndarray:
    renderers = [render_document, render_playing_card, render_label, render_bank_card, render_phone, render_tile]
    return random.choices(renderers, [6, 4, 4, 2, 2, 2])[0](dataset, pixels_per_mm).image
