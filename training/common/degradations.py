"""Random lighting and camera effects on 8-bit RGB images. Each function returns a new image."""

import random
from random import uniform

import cv2
import numpy as np

from .randomness import sample_boolean, sample_log_uniform

LUMA_MATRIX = np.tile([0.299, 0.587, 0.114], (3, 1))
LIGHT_MAP_SIZE = 96


def jitter_colors(image: np.ndarray, strength: float = 1.0) -> np.ndarray:
    """Changes exposure, white balance, saturation and black level."""
    saturation = 1 + strength * uniform(-0.45, 0.3)
    gains = np.exp(strength * (random.triangular(-0.7, 0.3, 0.05) + np.random.normal(0, 0.05, 3)))
    matrix = gains[:, None] * (saturation * np.eye(3) + (1 - saturation) * LUMA_MATRIX)
    black_level = strength * random.triangular(-22, 28, 0)
    return cv2.transform(image, np.column_stack([matrix * (1 - black_level / 255), np.full(3, black_level)]))


def expand_light_map(light_map: np.ndarray, image: np.ndarray) -> np.ndarray:
    resized = cv2.resize(cv2.convertScaleAbs(light_map.clip(0, 1), alpha=255), image.shape[1::-1])
    return cv2.cvtColor(resized, cv2.COLOR_GRAY2RGB)


def add_shading(image: np.ndarray) -> np.ndarray:
    """Multiplies by uneven illumination and sometimes by a cast shadow."""
    coarse = np.random.uniform(uniform(0.6, 1), 1.03, (3, 3)).astype(np.float32)
    light_map = cv2.resize(coarse, (LIGHT_MAP_SIZE, LIGHT_MAP_SIZE), interpolation=cv2.INTER_CUBIC)
    if sample_boolean(0.35):
        shadow = np.ones_like(light_map)
        vertices = np.random.uniform(-0.4, 1.4, (4, 2)) * LIGHT_MAP_SIZE
        cv2.fillPoly(shadow, [vertices.astype(np.int32)], uniform(0.35, 0.85))
        light_map *= cv2.GaussianBlur(shadow, (0, 0), sample_log_uniform(0.7, 4))
    return cv2.multiply(image, expand_light_map(light_map, image), scale=1 / 255)


def add_glare(image: np.ndarray) -> np.ndarray:
    """Screens a soft elliptical reflection over the image."""
    light_map = np.zeros((LIGHT_MAP_SIZE, LIGHT_MAP_SIZE), np.float32)
    center = (uniform(0.15, 0.85) * LIGHT_MAP_SIZE, uniform(0.15, 0.85) * LIGHT_MAP_SIZE)
    axes = (sample_log_uniform(3, 40), sample_log_uniform(8, 120))
    cv2.ellipse(light_map, (center, axes, uniform(0, 180)), uniform(0.15, 1.1), cv2.FILLED)
    light_map = cv2.GaussianBlur(light_map, (0, 0), sample_log_uniform(0.8, 6))
    return cv2.add(image, cv2.multiply(~image, expand_light_map(light_map, image), scale=1 / 255))


def add_blur(image: np.ndarray, max_deviation_pixels: float) -> np.ndarray:
    """Defocuses the image and sometimes adds the halo of a phone's sharpening."""
    blurred = cv2.GaussianBlur(image, (0, 0), sample_log_uniform(0.4, max_deviation_pixels))
    if sample_boolean(0.7):
        return blurred
    amount = uniform(0.3, 1.2)
    return cv2.addWeighted(blurred, 1 + amount, cv2.GaussianBlur(blurred, (5, 5), 0), -amount, 0)


def compress_jpeg(image: np.ndarray, quality: int) -> np.ndarray:
    encoded = cv2.imencode(".jpg", cv2.cvtColor(image, cv2.COLOR_RGB2BGR), [cv2.IMWRITE_JPEG_QUALITY, quality])[1]
    return cv2.imdecode(encoded, cv2.IMREAD_COLOR_RGB)
