"""Anti-aliased drawing on distance fields measured in millimetres."""

import functools
import math

import cv2
import numpy as np

from ..layout import PIXELS_PER_MM
from .sampler import FloatArray, Sampler


@functools.cache
def get_pixel_grid(shape: tuple[int, ...]) -> tuple[FloatArray, FloatArray]:
    """Returns the x and y coordinates, in millimetres, of every pixel's centre."""
    rows, columns = np.indices(shape[:2], np.float32)
    return (columns + 0.5) / PIXELS_PER_MM, (rows + 0.5) / PIXELS_PER_MM


def sample_axes(sampler: Sampler, shape: tuple[int, ...], angle: float | None = None) -> tuple[FloatArray, FloatArray]:
    """Returns every pixel's coordinates along and across a line through a random point of the image."""
    x, y = get_pixel_grid(shape)
    x = x[:1] - sampler.uniform(0.1, 0.9) * shape[1] / PIXELS_PER_MM
    y = y[:, :1] - sampler.uniform(0.1, 0.9) * shape[0] / PIXELS_PER_MM
    angle = sampler.uniform(0, math.tau) if angle is None else angle
    return x * math.cos(angle) + y * math.sin(angle), y * math.cos(angle) - x * math.sin(angle)


def cover_positive(distance_mm: FloatArray, softness_mm: float = 1 / PIXELS_PER_MM) -> FloatArray:
    """Returns each pixel's coverage by the region where `distance_mm` is positive."""
    return (distance_mm * (1 / softness_mm) + 0.5).clip(0, 1)


def cover_band(
    distance_mm: FloatArray, width_mm: FloatArray | float, softness_mm: float = 1 / PIXELS_PER_MM
) -> FloatArray:
    """Returns each pixel's coverage by the region where `distance_mm` is between 0 and `width_mm`."""
    return cover_positive(distance_mm, softness_mm) - cover_positive(distance_mm - width_mm, softness_mm)


def expand_channels(field: FloatArray) -> FloatArray:
    """Repeats a field over three channels, which is several times faster than NumPy's broadcast on the last axis."""
    return cv2.cvtColor(field, cv2.COLOR_GRAY2RGB)


def fill_image(shape: tuple[int, ...], color: FloatArray) -> FloatArray:
    return np.tile(np.tile(color, (1, shape[1], 1)), (shape[0], 1, 1))


def blend_layer(image: FloatArray, layer: FloatArray | float, opacity: FloatArray) -> FloatArray:
    """Composites an image, an RGB colour or a grey level over `image`."""
    if isinstance(layer, np.ndarray) and layer.ndim == 1:
        layer = fill_image(image.shape, layer)
    return image + (layer - image) * expand_channels(opacity)
