"""Seeded random scalars, colours and noise fields."""

import colorsys
import math
import random

import cv2
import numpy as np
from numpy.typing import NDArray

from ..layout import PIXELS_PER_MM

# An RGB image (height, width, 3) or a field (height, width). Colours and coverages run from 0 to 1.
FloatArray = NDArray[np.float32]
ByteImage = NDArray[np.uint8]

NOISE_TILE_PIXELS = 1536
NOISE_SCALES_MM = (1 / PIXELS_PER_MM, 0.13, 0.2, 0.32, 0.5, 0.8, 1.3, 2.0, 3.2, 5.0, 8.0, 13.0)
LUMA_WEIGHTS = np.array([0.299, 0.587, 0.114], np.float32)


class Sampler(random.Random):
    """The only source of randomness in synthesis. Noise is cropped from precomputed tiles for speed."""

    def __init__(self, seed: int) -> None:
        super().__init__(seed)
        generator = np.random.default_rng(seed)
        self.noise_tiles: list[FloatArray] = []
        for scale_mm in NOISE_SCALES_MM:
            size = round(NOISE_TILE_PIXELS / (scale_mm * PIXELS_PER_MM))
            grid = generator.standard_normal((size, size), np.float32)
            tile = cv2.resize(grid, (NOISE_TILE_PIXELS, NOISE_TILE_PIXELS), interpolation=cv2.INTER_CUBIC)
            self.noise_tiles.append(tile / tile.std())

    def sample_bool(self, probability: float) -> bool:
        return self.random() < probability

    def sample_log_uniform(self, low: float, high: float) -> float:
        return math.exp(self.uniform(math.log(low), math.log(high)))

    def sample_crop(self, image: np.ndarray, shape: tuple[int, ...]) -> np.ndarray:
        top = self.randint(0, image.shape[0] - shape[0])
        left = self.randint(0, image.shape[1] - shape[1])
        return image[top : top + shape[0], left : left + shape[1]]

    def sample_noise(self, shape: tuple[int, ...], min_scale_mm: float, max_scale_mm: float) -> FloatArray:
        """Returns a read-only field of unit variance whose feature size lies between the two scales."""
        tiles = [
            tile for tile, scale in zip(self.noise_tiles, NOISE_SCALES_MM) if min_scale_mm <= scale <= max_scale_mm
        ]
        return self.sample_crop(self.choice(tiles), shape)

    def sample_profile(self, position_mm: FloatArray, min_scale_mm: float, max_scale_mm: float) -> FloatArray:
        """Returns one-dimensional noise of unit variance, evaluated at each element of `position_mm`."""
        profile = self.sample_noise((1, NOISE_TILE_PIXELS), min_scale_mm, max_scale_mm)[0]
        return profile.take((position_mm * PIXELS_PER_MM + NOISE_TILE_PIXELS / 2).astype(np.intp), mode="clip")

    def sample_color(
        self,
        saturation: tuple[float, float] = (0, 1),
        value: tuple[float, float] = (0.05, 1),
        hue: tuple[float, float] = (0, 1),
    ) -> FloatArray:
        return np.array(
            colorsys.hsv_to_rgb(self.uniform(*hue), self.uniform(*saturation), self.uniform(*value)), np.float32
        )
