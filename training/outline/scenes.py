"""Composes training scenes. Rendered ones lie in the card's plane; views.py adds the camera."""

import random
from dataclasses import dataclass
from random import uniform

import cv2
import numpy as np

from ..common.degradations import add_blur, add_glare, add_shading, compress_jpeg
from ..common.randomness import sample_boolean, sample_log_uniform
from .backgrounds import render_background, sample_surface_color
from .canvas import Box, Canvas, convert_hsv, create_rounded_polygon, crop_randomly, expand_box, pad_box, sample_gray
from .dataset import Dataset, create_face_mask
from .distractors import render_distractor
from .faces import render_face
from .geometry import compute_homography, expand_corners, get_image_corners, get_rectangle_corners, rotate_points
from .holders import draw_holder


@dataclass
class Scene:
    image: np.ndarray
    corners: np.ndarray | None
    """Outline of the card or distractor; None when the scene has neither."""
    holder: str | None
    """None when the scene shows no trading card."""
    is_photo: bool = False
    """True when the image already has a camera's perspective and frame."""


@dataclass
class SceneOptions:
    dataset: Dataset
    size_mm: tuple[float, float]
    pixels_per_mm: float


def paste_face(image: np.ndarray, face: np.ndarray, corners: np.ndarray, radius_pixels: float) -> None:
    """Warps `face` onto `corners` of `image` with anti-aliased edges."""
    left, top = np.maximum(corners.min(0).astype(int) - 1, 0)
    right, bottom = np.maximum(corners.max(0).astype(int) + 2, 0)
    region = image[top:bottom, left:right]
    if region.size == 0:
        return
    homography = compute_homography(get_image_corners(face) - 0.5, corners - (left, top) - 0.5)
    size = region.shape[1::-1]
    warped = cv2.warpPerspective(face, homography, size, borderMode=cv2.BORDER_REPLICATE)
    coverage = cv2.warpPerspective(create_face_mask(face, radius_pixels), homography, size) * np.float32(1 / 255)
    region[:] = cv2.blendLinear(warped, region, coverage, 1 - coverage)


def draw_clutter(canvas: Canvas, dataset: Dataset, card: Box) -> None:
    """Draws what may lie under and beside a card: a mat, a sheet or a box, and unrelated objects."""
    if sample_boolean(0.2):
        mat = create_rounded_polygon(expand_box(card, *np.random.uniform(6, 70, 4)))
        canvas.draw_polygon(rotate_points(mat, random.gauss(0, 0.12)), sample_surface_color(), uniform(0.6, 1))
    for _ in range(random.choice([0, 0, 0, 1, 3])):
        x, y = np.random.uniform(-85, 85, 2)
        canvas.draw_image(pad_box((x, y, x, y), uniform(12, 45)), random.choice(dataset.cutouts))


def draw_other_cards(canvas: Canvas, dataset: Dataset, card: Box, radius_pixels: float) -> None:
    """Draws a stack under the card, or neighbours as on a binder page."""
    if sample_boolean(0.4):
        offsets = np.random.normal(0, uniform(0.5, 3), (random.randint(1, 2), 2))
    else:
        cells = random.sample([(x, y) for x in (-1, 0, 1) for y in (-1, 0, 1) if x or y], random.randint(1, 5))
        offsets = np.array(cells) * (2 * np.array(card[2:]) + uniform(3, 20))
    for offset in offsets:
        corners = rotate_points(get_rectangle_corners(*card), random.gauss(0, 0.025)) + offset
        face = render_face(dataset, canvas.pixels_per_mm)
        paste_face(canvas.image, face, canvas.convert_to_pixels(corners), radius_pixels)


def draw_finger(canvas: Canvas, tip: np.ndarray, direction: np.ndarray, skin: tuple[float, float, float]) -> None:
    """Draws a shaded capsule from `tip` along `direction`; `skin` is hue, saturation and value."""
    width = uniform(14, 21)
    for width_fraction, brightness in ((1, 0.72), (0.85, 0.86), (0.55, 1)):
        color = convert_hsv(skin[0], skin[1], skin[2] * brightness)
        canvas.draw_polygon(np.array([tip, tip + direction]), color, stroke_mm=width * width_fraction)


def apply_camera_effects(image: np.ndarray, pixels_per_mm: float) -> np.ndarray:
    if sample_boolean(0.65):
        image = add_shading(image)
    if sample_boolean(0.15):
        image = add_glare(image)
    image = add_blur(image, pixels_per_mm * (0.9 if sample_boolean(0.06) else 0.22))
    return compress_jpeg(image, random.randint(45, 92)) if sample_boolean(0.35) else image


def compose_scene(options: SceneOptions, face: np.ndarray, holder: str | None) -> Scene:
    canvas = render_background(options.dataset, options.size_mm, options.pixels_per_mm)
    card = Canvas(face, options.pixels_per_mm).get_box()
    radius_mm = random.choice([0, uniform(0, 2.5), uniform(2.4, 3.6), uniform(2.4, 3.6)])
    draw_clutter(canvas, options.dataset, card)
    if holder == "none" and sample_boolean(0.14):
        draw_other_cards(canvas, options.dataset, card, radius_mm * options.pixels_per_mm)
    hand_side = random.choice([-1, 1]) if sample_boolean(0.14) else 0
    skin = (uniform(0.01, 0.08), uniform(0.25, 0.6), uniform(0.35, 1))
    for y in (-28, -9, 10, 29, 45) if hand_side else ():
        tip = np.array([-hand_side * uniform(22, 48), y + uniform(-5, 5)])
        draw_finger(canvas, tip, np.array([hand_side * 110, 45]), skin)
    holder_outline = draw_holder(canvas, card, holder) if holder in ("sleeve", "slab") else None
    if sample_boolean(0.7):
        canvas.draw_shadow(card, radius_mm, sample_log_uniform(0.1, 2.2 if holder_outline is None else 0.8))
    if sample_boolean(0.2):
        cut_side = create_rounded_polygon(pad_box(card, -0.1), radius_mm) + np.random.normal(0, 0.15, 2)
        canvas.draw_polygon(cut_side, sample_gray(0.3))
    corners = canvas.convert_to_pixels(get_rectangle_corners(*card))
    paste_face(canvas.image, face, corners, radius_mm * options.pixels_per_mm)
    if holder_outline is not None:
        canvas.draw_polygon(holder_outline, sample_gray(0.6), sample_log_uniform(0.01, 0.22))
    if hand_side and sample_boolean(0.7):
        tip = np.array([hand_side * (card[2] + uniform(-6, 9)), uniform(-15, 42)])
        draw_finger(canvas, tip, np.array([hand_side * 50, uniform(5, 60)]), skin)
    elif sample_boolean(0.08):
        color, opacity, x, top = sample_gray(), uniform(0.3, 1), uniform(8, 20), card[3] + uniform(-5, 5)
        for stand_x in (-x, x):
            canvas.draw_box((stand_x - 2, top, stand_x + 2, top + 18), color, opacity, radius=1.5)
    return Scene(apply_camera_effects(canvas.image, options.pixels_per_mm), corners, holder)


def render_card_scene(options: SceneOptions) -> Scene:
    holder = random.choices(["none", "sleeve", "slab"], [45, 30, 25])[0]
    return compose_scene(options, render_face(options.dataset, options.pixels_per_mm), holder)


def render_distractor_scene(options: SceneOptions) -> Scene:
    return compose_scene(options, render_distractor(options.dataset, options.pixels_per_mm), None)


def render_empty_scene(options: SceneOptions) -> Scene:
    """Returns a card-free picture, or a surface with at most a few unrelated objects."""
    if sample_boolean(0.5):
        return Scene(crop_randomly(random.choice(options.dataset.pictures), 0.5), None, None, is_photo=True)
    canvas = render_background(options.dataset, options.size_mm, options.pixels_per_mm)
    center = pad_box((0, 0, 0, 0), uniform(25, 55))
    draw_clutter(canvas, options.dataset, center)
    if sample_boolean(0.4):
        canvas.draw_image(center, random.choice(options.dataset.cutouts))
    return Scene(apply_camera_effects(canvas.image, options.pixels_per_mm), None, None)


def sample_real_scene(options: SceneOptions) -> Scene:
    photo = options.dataset.sample_photo()
    image = apply_camera_effects(photo.image, options.pixels_per_mm) if sample_boolean(0.4) else photo.image
    return Scene(image, photo.corners, photo.holder, is_photo=True)


def render_substituted_scene(options: SceneOptions) -> Scene:
    """Covers the card of a real photo with another face, which pairs real holders and tables with every border."""
    photo = options.dataset.sample_photo()
    pixels_per_mm = photo.face.shape[0] / 88.9
    exposure = np.clip(np.quantile(photo.face[::8, ::8], 0.98) / 235, 0.45, 1.05)
    face = cv2.convertScaleAbs(render_face(options.dataset, pixels_per_mm), alpha=exposure)
    corners = expand_corners(photo.corners, np.full(4, uniform(0.08, 0.25)))
    image = photo.image.copy()
    paste_face(image, face, corners, random.choice([0, 2.4]) * pixels_per_mm * photo.has_round_corners)
    return Scene(add_blur(image, 0.9), corners, photo.holder, is_photo=True)
