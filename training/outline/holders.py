"""Sleeves, toploaders, magnetic cases and slabs. They are drawn before the card, which then covers their middle."""

import copy
import random
from random import uniform

import numpy as np

from ..common.randomness import sample_boolean, sample_log_uniform
from .canvas import Box, Canvas, Color, create_rounded_polygon, expand_box, pad_box, sample_color, sample_gray
from .geometry import rotate_points


def draw_plastic_rim(canvas: Canvas, polygon: np.ndarray, max_width_mm: float) -> None:
    """Draws the pair of dark and bright lines that refraction gives an edge of clear plastic."""
    for color in (sample_gray(0, 0.4), sample_gray(0.7)):
        offset = np.random.normal(0, 0.2, 2)
        canvas.draw_polygon(polygon + offset, color, uniform(0.05, 0.8), sample_log_uniform(0.12, max_width_mm))


def draw_plastic_sheet(canvas: Canvas, box: Box, radius: float, tint: Color, opacity: float) -> np.ndarray:
    polygon = rotate_points(create_rounded_polygon(box, radius), random.gauss(0, 0.007))
    canvas.draw_polygon(polygon, tint, opacity)
    draw_plastic_rim(canvas, polygon, 0.35 + 0.2 * radius)
    return polygon


def draw_sleeve(canvas: Canvas, card: Box) -> np.ndarray:
    """Draws a clear sleeve or one with an opaque back. Like the other holders, returns its outline."""
    slack, share = uniform(1, 5), uniform(0.1, 0.9)
    box = expand_box(card, slack * share, uniform(0.5, 7), slack * (1 - share), uniform(0.2, 2))
    if sample_boolean(0.25):
        return draw_plastic_sheet(canvas, box, 0, random.choice([sample_color(), sample_gray(0, 0.2)]), 1)
    return draw_plastic_sheet(canvas, box, 0, sample_gray(0.6), uniform(0, 0.25))


def draw_toploader(canvas: Canvas, card: Box) -> np.ndarray:
    shift = uniform(-2.5, 2.5)
    box = expand_box(card, 6.3 + shift, uniform(4, 12), 6.3 - shift, uniform(3.5, 7))
    canvas.draw_box(pad_box(box, uniform(0, 1)), (0, 0, 0), uniform(0, 0.15), radius=3)
    tint = random.choice([sample_gray(0.5), (150, 170, 235)])
    polygon = draw_plastic_sheet(canvas, box, uniform(1, 4), tint, uniform(0.02, 0.35))
    draw_plastic_rim(canvas, create_rounded_polygon(expand_box(box, -3, 0, -3, -3)), 0.4)
    if sample_boolean(0.6):
        draw_sleeve(canvas, card)
    return polygon


def draw_card_well(canvas: Canvas, card: Box, background: Canvas) -> None:
    """Draws the recess of a rigid case: a clear gap around the card, with a continuous ridge or four rails."""
    gap = uniform(0.5, 2.4)
    shift_x, shift_y = np.random.uniform(-0.6, 0.6, 2) * gap
    left, top, right, bottom = well = expand_box(card, gap + shift_x, gap + shift_y, gap - shift_x, gap - shift_y)
    if sample_boolean(0.7):
        canvas.get_region(well)[:] = background.get_region(well)
    canvas.draw_box(well, sample_gray(0, random.choice([0.15, 1])), random.choice([0.2, 0.9]) * random.random())
    if sample_boolean(0.3):
        draw_plastic_rim(canvas, create_rounded_polygon(pad_box(well, 0.2), uniform(0, 2)), 0.7)
    if sample_boolean(0.8):
        half_width, inset, color, opacity = uniform(0.4, 0.8), uniform(4, 9), sample_gray(0.3), uniform(0, 0.7)
        rim_color, rim_opacity = sample_gray(0.3), uniform(0.1, 1)
        for rail in (
            (left + inset, top - half_width, right - inset, top + half_width),
            (left + inset, bottom - half_width, right - inset, bottom + half_width),
            (left - half_width, top + inset, left + half_width, bottom - inset),
            (right - half_width, top + inset, right + half_width, bottom - inset),
        ):
            canvas.draw_box(rail, color, opacity * uniform(0.5, 1.2))
            canvas.draw_box(rail, rim_color, rim_opacity * uniform(0.4, 1), stroke_mm=0.3)


def draw_magnetic_case(canvas: Canvas, card: Box) -> np.ndarray:
    side = uniform(4, 7)
    box = expand_box(card, side, uniform(11, 17), side, uniform(5, 8))
    background = copy.deepcopy(canvas)
    polygon = draw_plastic_sheet(canvas, box, uniform(2, 5), sample_gray(0.5), uniform(0.05, 0.5))
    draw_plastic_rim(canvas, create_rounded_polygon(pad_box(box, -uniform(1, 2.5)), 2), 0.8)
    draw_card_well(canvas, card, background)
    canvas.draw_disc(0, box[1] + 6, uniform(2.5, 5), random.choice([(190, 160, 80), sample_gray()]))
    return polygon


def draw_slab(canvas: Canvas, card: Box) -> np.ndarray:
    half_width, half_height = max(card[2], 31.7) + uniform(6.5, 10), max(card[3], 44.4)
    box = (-half_width, -half_height - uniform(33, 39), half_width, half_height + uniform(8, 13))
    background = copy.deepcopy(canvas)
    polygon = draw_plastic_sheet(canvas, box, uniform(2, 5), sample_gray(0.4), uniform(0.03, 0.6))
    window = (box[0] + 3, -half_height - uniform(4, 8), box[2] - 3, box[3] - uniform(3, 5))
    if sample_boolean(0.15):
        canvas.draw_box(window, sample_gray(0, 0.15), radius=2)
    else:
        canvas.draw_box(window, sample_gray(0.5), uniform(0, 0.6), random.choice([0, uniform(1, 3)]), radius=2)
    for _ in range(random.randint(1, 2)):
        draw_plastic_rim(canvas, create_rounded_polygon(pad_box(window, uniform(-1.5, 2)), uniform(1, 3)), 1)
    draw_card_well(canvas, card, background)
    label = (box[0] + 5, box[1] + 5, box[2] - 5, box[1] + 25)
    canvas.draw_box(label, random.choice([(215, 35, 45), (215, 35, 45), sample_color(), sample_gray()]))
    label_color = random.choices([sample_gray(0.85), (205, 180, 120), sample_gray()], [4, 1, 2])[0]
    canvas.draw_box(pad_box(label, -1.3), label_color)
    canvas.draw_text(expand_box(label, -3, -2.5, -uniform(3, 25), -2.5), 3.8, sample_gray(0, 0.3))
    canvas.draw_text((label[2] - 14, label[1] + 4, label[2] - 3, label[3] - 4), uniform(4, 12), sample_gray(0, 0.3))
    return polygon


def draw_holder(canvas: Canvas, card: Box, holder: str) -> np.ndarray:
    """Draws a holder of class `holder` ("sleeve" or "slab") around `card` and returns its outline."""
    if holder == "sleeve":
        return random.choices([draw_sleeve, draw_toploader, draw_magnetic_case], [4, 4, 1.5])[0](canvas, card)
    return draw_slab(canvas, card)
