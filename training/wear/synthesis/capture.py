"""What a camera or scanner, its processing and rectification do to a patch of a card."""

import cv2
import numpy as np

from ...common.degradations import compress_jpeg
from ..layout import PIXELS_PER_MM
from .raster import expand_channels
from .sampler import LUMA_WEIGHTS, ByteImage, FloatArray, Sampler

MIN_SOURCE_PIXELS_PER_MM = 3.8


def vary_exposure(sampler: Sampler, image: FloatArray) -> ByteImage:
    """Randomizes hue, saturation, white balance, gain, haze and gamma, so that colour cannot stand in for wear."""
    saturation = sampler.uniform(0.55, 1.2)
    matrix = saturation * np.eye(3) + (1 - saturation) * LUMA_WEIGHTS
    if sampler.sample_bool(0.25):
        matrix = matrix[sampler.sample(range(3), 3)]
    haze = sampler.uniform(-0.03, 0.2) if sampler.sample_bool(0.4) else 0
    gains = sampler.triangular(0.45, 1.3, 1) * (1 - haze) * np.array([[sampler.gauss(1, 0.05)] for _ in range(3)])
    exposed = cv2.transform(image, np.hstack([matrix * gains, np.full((3, 1), haze)]))
    tone_curve = 255 * np.linspace(0, 1, 256) ** sampler.sample_log_uniform(0.78, 1.28)
    return cv2.LUT(cv2.convertScaleAbs(np.maximum(exposed, 0), alpha=255), tone_curve.round().astype(np.uint8))


def simulate_capture(sampler: Sampler, image: FloatArray, low_resolution_probability: float) -> ByteImage:
    """Applies blur, a lower resolution, noise, sharpening halos, exposure and JPEG, and returns the original size."""
    height, width = image.shape[:2]
    if sampler.sample_bool(0.4):
        image = cv2.GaussianBlur(image, (5, 5), sampler.sample_log_uniform(0.35, 0.9))
    is_low_resolution = sampler.sample_bool(low_resolution_probability)
    if is_low_resolution or sampler.sample_bool(0.5):
        scale = (
            sampler.sample_log_uniform(MIN_SOURCE_PIXELS_PER_MM / PIXELS_PER_MM, 0.7)
            if is_low_resolution
            else sampler.uniform(0.7, 1)
        )
        image = cv2.resize(
            image,
            (round(width * scale), round(height * scale)),
            interpolation=cv2.INTER_AREA if is_low_resolution else cv2.INTER_CUBIC,
        )
    image = image + expand_channels(
        sampler.sample_noise(image.shape, 0, 0.13) * sampler.sample_log_uniform(0.002, 0.022)
    )
    if sampler.sample_bool(0.4):
        amount = sampler.uniform(0.2, 1.4)
        image = cv2.addWeighted(
            image, 1 + amount, cv2.GaussianBlur(image, (7, 7), sampler.uniform(0.6, 1.5)), -amount, 0
        )
    photo = vary_exposure(sampler, image)
    if sampler.sample_bool(0.7):
        photo = compress_jpeg(photo, sampler.randint(60, 95))
    return cv2.resize(photo, (width, height))
