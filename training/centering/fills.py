"""Random inks, foils and pictures for synthetic card designs."""

import random
from pathlib import Path
from random import randint, uniform

import cv2
import numpy as np

from ..common.randomness import sample_boolean, sample_log_uniform

Size = tuple[int, int]


def load_pictures(evaluation_directory: Path) -> list[np.ndarray]:
    """Returns the central artwork of card fronts. tag-scans is left out, since it measures accuracy."""
    pictures = []
    for set_name in ("pokemon-grades", "baseball-fronts"):
        for path in sorted((evaluation_directory / set_name).glob("*-front.jpg")):
            image = cv2.resize(cv2.imread(str(path), cv2.IMREAD_COLOR_RGB), (500, 700), interpolation=cv2.INTER_AREA)
            pictures.append(image[110:380, 90:410].copy())
    return pictures


def sample_color() -> np.ndarray:
    level = random.choice([uniform(5, 50), uniform(200, 252), uniform(40, 220), uniform(40, 220)])
    return (level + np.random.normal(0, random.choice([4, 20, 70]), 3)).clip(0, 255)


def create_noise_field(size: Size, cell_count: int, deviation: float) -> np.ndarray:
    """Returns smooth variation around a random colour."""
    shape = (cell_count, cell_count)
    noise = np.random.normal(0, 1, (*shape, 1)) + np.random.normal(0, uniform(0, 1), (*shape, 3))
    return cv2.resize((sample_color() + deviation * noise).clip(0, 255).astype(np.uint8), size)


def warp_obliquely(image: np.ndarray, size: Size, scale: float, stretch: float = 1) -> np.ndarray:
    """Tiles `image` at an angle, so that none of its lines is parallel to a card edge."""
    matrix = cv2.getRotationMatrix2D((0, 0), uniform(12, 78) + 90 * randint(0, 3), 1 / scale)
    matrix[0] /= stretch
    matrix[:, 2] = np.random.uniform(0, 300, 2)
    flags = cv2.INTER_NEAREST | cv2.WARP_INVERSE_MAP
    matrix[:, :2] *= 2
    half_size = (size[0] // 2, size[1] // 2)
    return cv2.resize(cv2.warpAffine(image, matrix, half_size, flags=flags, borderMode=cv2.BORDER_REFLECT), size)


def create_shard_foil(size: Size) -> np.ndarray:
    image = create_noise_field(size, 6, 30)
    base_color, radius, hue_deviation = sample_color(), uniform(15, 60), uniform(0, 45)
    for _ in range(350):
        vertices = np.random.uniform(0, size) + np.random.uniform(-radius, radius, (3, 2))
        color = base_color * sample_log_uniform(0.3, 1.8) + np.random.normal(0, hue_deviation, 3)
        cv2.fillConvexPoly(image, vertices.astype(np.int32), color.tolist())
    return image


def create_fill(kind: str, size: Size, pictures: list[np.ndarray]) -> np.ndarray:
    """Returns an RGB image of the `kind` "ink", "sheen", "foil" or "picture"."""
    if kind == "ink":
        return create_noise_field(size, randint(2, 30), uniform(0, 3))
    if kind == "sheen":
        return create_noise_field(size, randint(2, 6), uniform(8, 50))
    if kind == "picture":
        return warp_obliquely(random.choice(pictures), size, sample_log_uniform(1, 5))
    if sample_boolean(0.3):
        return create_shard_foil(size)
    streaks = create_noise_field((256, 256), randint(6, 40), uniform(15, 60))
    return warp_obliquely(streaks, size, uniform(1, 3), sample_log_uniform(1, 12))
