"""Tables, cloths and other surfaces."""

import random
from random import uniform

import cv2
import numpy as np

from ..common.degradations import jitter_colors
from ..common.randomness import sample_boolean, sample_log_uniform
from .canvas import Canvas, Color, convert_hsv, crop_randomly, sample_color, sample_gray, sample_paper_color
from .dataset import Dataset
from .geometry import get_rectangle_corners, rotate_points, warp_quadrilateral

TEXTURE_SIZE = 256
RAMP = np.tile(np.linspace(0, 1, TEXTURE_SIZE, dtype=np.float32), (TEXTURE_SIZE, 1))


def create_noise(column_count: int, row_count: int) -> np.ndarray:
    noise = cv2.randn(np.empty((row_count, column_count), np.float32), 0, 1)
    return cv2.resize(noise, (TEXTURE_SIZE, TEXTURE_SIZE), interpolation=cv2.INTER_CUBIC)


def create_fractal_noise() -> np.ndarray:
    roughness = uniform(0.5, 1.2)
    noise = sum(create_noise(size, size) * roughness**octave for octave, size in enumerate((4, 14, 48, 160)))
    return noise / noise.std()


def sample_surface_color() -> Color:
    return random.choice([sample_color(), sample_gray(), sample_gray(0, 0.2), sample_gray(0.75), sample_paper_color()])


def colorize_pattern(pattern: np.ndarray, first: Color, second: Color) -> np.ndarray:
    """Maps `pattern` values of 0 and 1 to `first` and `second`."""
    levels = cv2.cvtColor(cv2.convertScaleAbs(pattern, alpha=255), cv2.COLOR_GRAY2RGB)
    return cv2.LUT(levels, np.linspace(first, second, 256).astype(np.uint8)[None])


def render_wood() -> np.ndarray:
    rings = np.sin(RAMP * uniform(20, 220) + create_noise(7, 3) * uniform(0.5, 7))
    pattern = 0.5 + uniform(0, 0.25) * rings + uniform(0.05, 0.2) * create_noise(200, 12) + 0.1 * create_noise(14, 3)
    if sample_boolean(0.3):
        plank_width = random.randint(12, 90)
        pattern += np.random.normal(0, 0.15, TEXTURE_SIZE).repeat(plank_width)[:TEXTURE_SIZE]
        pattern[:, ::plank_width] = 0
    hue, saturation, value = uniform(0.03, 0.12), uniform(0.1, 0.75), uniform(0.2, 0.95)
    grain_color = convert_hsv(hue, saturation + 0.1, value * uniform(0.35, 0.85))
    return colorize_pattern(pattern, grain_color, convert_hsv(hue, saturation, value))


def render_periodic_pattern() -> np.ndarray:
    """Renders tiles, bricks, stripes, checks, dots or a weave."""
    rows = RAMP.T * sample_log_uniform(3, 80) + create_noise(4, 4) * random.choice([0, 0, 0.5])
    columns = RAMP * sample_log_uniform(3, 80) + np.floor(rows) * random.choice([0, 0.5])
    duty = uniform(0.06, 0.5)
    first, second = rows - np.floor(rows) < duty, columns - np.floor(columns) < duty
    pattern = random.choice([first, first | second, first & second, first ^ second]) * np.float32(uniform(0.15, 0.7))
    pattern += 0.15 + uniform(0, 0.12) * create_fractal_noise()
    return colorize_pattern(pattern, sample_surface_color(), sample_surface_color())


def render_stone() -> np.ndarray:
    """Renders granite or carpet; folding the noise at 0 gives the veins of marble."""
    pattern = create_fractal_noise() * sample_log_uniform(0.04, 0.6) + random.choice([0, 0.3, 0.5])
    return colorize_pattern(pattern, sample_surface_color(), sample_surface_color())


def render_plain_surface() -> np.ndarray:
    pattern = 0.06 + uniform(0, 0.05) * create_noise(3, 3) + uniform(0, 0.03) * create_noise(128, 128)
    return colorize_pattern(pattern, sample_surface_color(), sample_gray())


def render_texture(dataset: Dataset) -> np.ndarray:
    if sample_boolean(0.2):
        return jitter_colors(crop_randomly(random.choice(dataset.pictures), 0.3))
    renderers = [render_wood, render_periodic_pattern, render_stone, render_plain_surface]
    return random.choices(renderers, [3, 2, 2, 4])[0]()


def render_background(dataset: Dataset, size_mm: tuple[float, float], pixels_per_mm: float) -> Canvas:
    if sample_boolean(0.15):
        return Canvas.create(size_mm, pixels_per_mm, sample_surface_color())
    texture = render_texture(dataset)
    half_extent = np.array(size_mm) / max(size_mm) * min(texture.shape[:2]) * uniform(0.25, 0.5)
    # Grain that runs parallel to the card's edges is the hard case.
    angle = uniform(0, 2 * np.pi) if sample_boolean(0.3) else random.randrange(4) * np.pi / 2 + random.gauss(0, 0.04)
    corners = rotate_points(get_rectangle_corners(*-half_extent, *half_extent), angle)
    size = (round(size_mm[0] * pixels_per_mm), round(size_mm[1] * pixels_per_mm))
    return Canvas(warp_quadrilateral(texture, corners + np.array(texture.shape[1::-1]) / 2, size), pixels_per_mm)
