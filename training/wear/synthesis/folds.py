"""Creases with broken ink. Fine-tuning leaves out faint, smooth folds, which artwork imitates."""

import numpy as np

from .raster import blend_layer, cover_band, cover_positive, sample_axes
from .sampler import FloatArray, Sampler
from .surface_wear import sample_paper_color


def paint_fold(sampler: Sampler, image: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Paints a bundle of hairline cracks or one hard crack, beside a shadow. Returns the image and the fold's mask."""
    along, across = sample_axes(sampler, image.shape)
    is_bundle = sampler.sample_bool(0.5)
    if is_bundle or sampler.sample_bool(0.6):
        across = (
            across
            + sampler.sample_profile(along, 3, 13) * sampler.uniform(0.03, 0.3)
            + sampler.sample_profile(along, 0.5, 1.3) * sampler.uniform(0, 0.08)
        )
    extent = (
        cover_positive(along + sampler.uniform(0, 8), 3)
        if sampler.sample_bool(0.4 * is_bundle)
        else np.ones_like(along)
    )
    if is_bundle:
        width_mm = sampler.uniform(0.2, 1)
        crack = np.zeros_like(along)
        for _ in range(sampler.randint(2, 4)):
            offset_mm = (
                sampler.sample_profile(along, 1.3, 5) * width_mm * 0.35
                + sampler.sample_noise(image.shape, 0.2, 0.5) * 0.04
            )
            strand_mm = sampler.sample_log_uniform(0.05, 0.16) * (
                0.7 + sampler.sample_noise(image.shape, 0.3, 1.3) * 0.8
            ).clip(0, 2)
            crack = np.maximum(crack, cover_band(across + offset_mm, strand_mm, 0.11))
    else:
        width_mm = sampler.sample_log_uniform(0.12, 0.7)
        roughness = sampler.choice((0, sampler.uniform(0.2, 1)))
        strand_mm = width_mm * np.maximum(1 + roughness * sampler.sample_noise(image.shape, 0.13, 0.8), 0)
        crack = cover_band(across + strand_mm / 2, strand_mm, sampler.sample_log_uniform(0.085, 0.25))
    if sampler.sample_bool(0.5 if is_bundle else 0.8):
        shade = cover_band(
            across - width_mm * sampler.uniform(0.1, 0.7),
            sampler.sample_log_uniform(0.15, 0.8),
            sampler.uniform(0.1, 0.6),
        )
        image = blend_layer(image, 0.0, shade * extent * sampler.uniform(0.08, 0.25 if is_bundle else 0.5))
    image = blend_layer(
        image, sample_paper_color(sampler), crack * extent * sampler.uniform(0.3 if is_bundle else 0.45, 0.95)
    )
    return image, (np.abs(across) < 0.3) * extent
