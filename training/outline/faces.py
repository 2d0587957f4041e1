"""Card faces: real ones, and procedural fronts and backs that vary the border."""

import random
from random import uniform

import cv2
import numpy as np

from ..common.degradations import add_glare, jitter_colors
from ..common.randomness import sample_boolean, sample_log_uniform
from .canvas import Box, Canvas, crop_randomly, expand_box, pad_box, sample_color, sample_gray, sample_paper_color
from .dataset import Dataset

SIZE_WEIGHTS = {(63.5, 88.9): 80, (59.0, 86.0): 6, (66.7, 95.3): 5, (60.3, 73.0): 4, (52.4, 79.4): 2, (36.5, 66.7): 3}


def sample_artwork(dataset: Dataset) -> np.ndarray:
    """Returns part of a real face without its border."""
    face = dataset.sample_photo().face
    margin = round(face.shape[1] * 0.075)
    return crop_randomly(face[margin:-margin, margin:-margin], random.choice([0.6, 0.97]))


def sample_frame_box(canvas: Canvas) -> Box:
    width = uniform(1.8, 5)
    shift_x, shift_y = np.random.normal(0, 0.22, 2).clip(-0.8, 0.8) * width
    caption_height = uniform(2, 9) if sample_boolean(0.25) else 0
    margins = width + shift_x, width + shift_y, width - shift_x, width - shift_y + caption_height
    return expand_box(canvas.get_box(), *(-margin for margin in margins))


def draw_front(canvas: Canvas, dataset: Dataset) -> None:
    left, top, right, bottom = frame = sample_frame_box(canvas) if sample_boolean(0.8) else canvas.get_box()
    uses_picture = sample_boolean(0.12)
    artwork = crop_randomly(random.choice(dataset.pictures), 0.5) if uses_picture else sample_artwork(dataset)
    canvas.draw_image(frame, artwork)
    if sample_boolean(0.5):
        color = random.choice([sample_gray(0, 0.2), sample_color()])
        canvas.draw_box(frame, color, stroke_mm=sample_log_uniform(0.2, 1.4), radius=random.choice([0, 0, 2]))
    if canvas.get_box()[3] - bottom > 6.5:
        canvas.draw_text((left + uniform(0, 9), bottom + 0.5, right - uniform(0, 9), bottom + 4.5), 4, sample_color())
    if uses_picture or sample_boolean(0.5):
        height = uniform(5, 11)
        banner_top = random.choice([top, bottom - height, bottom - height - uniform(0, 8)])
        banner = (left, banner_top, right, banner_top + height)
        canvas.draw_box(banner, sample_color())
        canvas.draw_text(expand_box(banner, -4, -1, -4, -1), uniform(4, 8), sample_gray())
        canvas.draw_disc(random.choice([left + 7, right - 7]), top + 8, uniform(3, 6), sample_color())


def draw_back(canvas: Canvas, dataset: Dataset) -> None:
    """Draws a sports card's back: a name banner, a card number, a table of statistics and a paragraph."""
    left, top, right, bottom = frame = sample_frame_box(canvas)
    accent, ink = random.choice([sample_color(), sample_gray(0, 0.3)]), sample_gray(0, 0.3)
    canvas.draw_box(frame, accent, uniform(0.2, 1), radius=random.choice([0, 3]))
    header_bottom = top + uniform(9, 20)
    table_bottom = uniform(header_bottom + 12, bottom - 7)
    canvas.draw_box((left, top, right, header_bottom), accent)
    canvas.draw_text((left + 12, top + 2, right - uniform(2, 12), header_bottom - 2), uniform(4, 7), sample_gray())
    table = (left + 1.5, header_bottom, right - 1.5, table_bottom)
    canvas.draw_box(table, sample_paper_color(), uniform(0.5, 1), radius=random.choice([0, 2]))
    canvas.draw_text(pad_box(table, -1), uniform(2, 3.5), ink)
    canvas.draw_text((left + 10, table_bottom + 1, right - 3, bottom - 1), uniform(1.8, 3), ink)
    canvas.draw_disc(left + 6, top + 6, uniform(3, 5), sample_paper_color())
    canvas.draw_image((left + 2, bottom - 7, left + 8, bottom - 1), random.choice(dataset.cutouts))
    if sample_boolean(0.3):
        canvas.draw_image((right - uniform(15, 25), top, right, top + uniform(18, 30)), sample_artwork(dataset))


def draw_edge_wear(canvas: Canvas) -> None:
    """Whitens stretches of the edge, which the outline must still enclose."""
    left, top, right, bottom = canvas.get_box()
    color, opacity = sample_paper_color(), uniform(0.4, 1)
    for _ in range(random.randint(4, 24)):
        depth, half_length = sample_log_uniform(0.08, 0.6), sample_log_uniform(0.5, 20)
        if sample_boolean(0.5):
            x, y, extent = random.choice([left, right]), uniform(top, bottom), (depth, half_length)
        else:
            x, y, extent = uniform(left, right), random.choice([top, bottom]), (half_length, depth)
        canvas.draw_polygon(np.array([[-1, 0], [0, -1], [1, 0], [0, 1]]) * extent + (x, y), color, opacity)


def render_face(dataset: Dataset, pixels_per_mm: float) -> np.ndarray:
    """Returns a portrait card face with square corners."""
    size_mm = random.choices(list(SIZE_WEIGHTS), SIZE_WEIGHTS.values())[0]
    border_colors = [sample_paper_color(), sample_gray(0, 0.15), sample_gray(), sample_color()]
    border_color = random.choices(border_colors, [8, 2, 1, 2])[0]
    canvas = Canvas.create(size_mm, pixels_per_mm, border_color)
    if sample_boolean(0.6):
        canvas.draw_image(canvas.get_box(), dataset.sample_photo().face)
    elif sample_boolean(0.78):
        draw_front(canvas, dataset)
    elif sample_boolean(0.5):
        draw_back(canvas, dataset)
    else:
        landscape = Canvas.create(size_mm[::-1], pixels_per_mm, border_color)
        draw_back(landscape, dataset)
        canvas.image = cv2.rotate(landscape.image, cv2.ROTATE_90_CLOCKWISE)
    if sample_boolean(0.25):
        canvas.image = cv2.transform(canvas.image, np.random.permutation(np.eye(3)))
    if sample_boolean(0.2):
        draw_edge_wear(canvas)
    face = jitter_colors(canvas.image, 0.5)
    return add_glare(face) if sample_boolean(0.2) else face
