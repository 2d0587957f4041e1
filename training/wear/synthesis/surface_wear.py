"""Creases, scratches, scuffs and stains painted on a patch of an undamaged card."""

import math
from collections.abc import Callable, Sequence

import cv2
import numpy as np

from ..layout import SURFACE_CELL_PIXELS
from .artwork import add_finish
from .capture import simulate_capture
from .raster import blend_layer, cover_band, cover_positive, expand_channels, fill_image, sample_axes
from .sampler import ByteImage, FloatArray, Sampler

SURFACE_SAMPLE_SHAPE = (192, 192)
# The label of a cell that is neither clearly damaged nor clean; the loss skips it.
IGNORED_LABEL = -1
MIN_VISIBLE_CHANGE = 0.035

Painter = Callable[[Sampler, FloatArray], tuple[FloatArray, FloatArray]]


def sample_paper_color(sampler: Sampler) -> FloatArray:
    return sampler.sample_color((0, 0.15), (0.82, 1), (0.06, 0.16))


def paint_crease(sampler: Sampler, image: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Paints a fold as cracked ink, a lit and a shaded flank, or both. Returns the image and the fold's mask."""
    angle = sampler.randrange(4) * math.pi / 2 + sampler.gauss(0, 0.1) if sampler.sample_bool(0.3) else None
    along, across = sample_axes(sampler, image.shape, angle)
    is_straight = sampler.sample_bool(0.3)
    if not is_straight:
        across = (
            across
            + sampler.sample_profile(along, 3, 13) * sampler.uniform(0.03, 0.4)
            + np.abs(along) * sampler.gauss(0, 0.08)
        )
        across = across + sampler.sample_profile(along, 0.5, 1.3) * sampler.uniform(0, 0.08)
    extent = cover_positive(along + sampler.uniform(2, 8), 3) if sampler.sample_bool(0.3) else np.ones_like(along)
    strength = extent * (1 + sampler.sample_profile(along, 0.8, 5) * sampler.uniform(0, 0.4)).clip(0.1, 1.5)
    has_crack, has_flanks = sampler.choices(((True, True), (True, False), (False, True)), (55, 27, 18))[0]
    crack_mm = sampler.sample_log_uniform(0.22 if is_straight and not has_flanks else 0.07, 0.6)
    if has_flanks:
        width_mm = sampler.sample_log_uniform(0.15, 1)
        softness_mm = max(0.085, width_mm * sampler.uniform(0.2, 1.4))
        shade = cover_band(across - has_crack * crack_mm * sampler.uniform(0, 0.7), width_mm, softness_mm)
        image = blend_layer(image, 0.0, shade * strength * sampler.uniform(0.1, 0.5))
        if not has_crack or sampler.sample_bool(0.5):
            image = blend_layer(
                image,
                1.0,
                cover_band(-across, width_mm * sampler.uniform(0.5, 1.3), softness_mm)
                * strength
                * sampler.uniform(0.08, 0.4),
            )
    if has_crack:
        roughness = 0 if sampler.sample_bool(0.25) else sampler.uniform(0.2, 1)
        width_mm = crack_mm * np.maximum(1 + roughness * sampler.sample_noise(image.shape, 0.13, 0.8), 0)
        jitter_mm = roughness * sampler.sample_noise(image.shape, 0.13, 0.5) * sampler.uniform(0, 0.12)
        crack = cover_band(across + jitter_mm + width_mm / 2, width_mm, sampler.sample_log_uniform(0.085, 0.25))
        for _ in range(sampler.choice((0, 0, 1, 3)) if roughness else 0):
            start = along - sampler.uniform(-6, 6)
            branch = cover_band(
                across + jitter_mm + start * sampler.gauss(0, 0.2) + sampler.gauss(0, 0.2), width_mm * 0.4
            )
            crack = np.maximum(crack, branch * cover_band(start, sampler.uniform(1, 5), 1))
        image = blend_layer(image, sample_paper_color(sampler), (crack * strength * sampler.uniform(0.3, 1)).clip(0, 1))
    return image, (np.abs(across) < 0.25) * extent


def paint_scratches(sampler: Sampler, image: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Paints hairlines or a scuff of lost ink. Returns the image and their mask."""
    shape = image.shape
    if sampler.sample_bool(0.25):
        along, across = sample_axes(sampler, shape)
        radius_mm = sampler.sample_log_uniform(0.4, 2.5)
        density = cover_positive(radius_mm - np.hypot(along / sampler.uniform(1, 3), across), radius_mm)
        speckle = (
            sampler.sample_noise(shape, 0.1, 0.2)
            + sampler.sample_noise(shape, 0.3, 0.8)
            - 4.5
            + density * sampler.uniform(3.2, 5)
        )
        opacity = cover_positive(speckle, 1.2) * (density > 0) * sampler.uniform(0.4, 1)
        return blend_layer(image, sample_paper_color(sampler), opacity), density
    opacity, mask = np.zeros((2, *shape[:2]), np.float32)
    angle, angle_spread = sampler.uniform(0, math.tau), sampler.choice((0.15, 2))
    for _ in range(sampler.choice((1, 1, 2, 4))):
        along, across = sample_axes(sampler, shape, sampler.gauss(angle, angle_spread))
        across = across + along**2 * sampler.choice((0, sampler.gauss(0, 0.015)))
        extent = cover_positive(sampler.sample_log_uniform(1.5, 12) - np.abs(along), sampler.sample_log_uniform(0.1, 2))
        strength = (1 + sampler.sample_profile(along, 0.2, 2) * sampler.uniform(0, 0.6)).clip(0, 1.2) * sampler.uniform(
            0.25, 0.8
        )
        opacity = np.maximum(opacity, cover_band(across, sampler.sample_log_uniform(0.04, 0.17)) * extent * strength)
        mask = np.maximum(mask, (np.abs(across) < 0.15) * extent)
    return blend_layer(image, sample_paper_color(sampler), opacity), mask


def paint_stain(sampler: Sampler, image: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Paints a translucent brown blot, sometimes with a tide line. Returns the image and the blot's mask."""
    along, across = sample_axes(sampler, image.shape)
    radius_mm = sampler.sample_log_uniform(0.8, 6)
    depth_mm = radius_mm * (1 + sampler.sample_noise(image.shape, 1.3, 5) * sampler.uniform(0, 0.2)) - np.hypot(
        along / sampler.uniform(1, 1.6), across
    )
    mask = cover_positive(depth_mm, sampler.sample_log_uniform(0.15, radius_mm))
    opacity = (
        mask * sampler.uniform(0.2, 0.65) * (1 + sampler.sample_noise(image.shape, 0.5, 2) * sampler.uniform(0, 0.2))
    )
    if sampler.sample_bool(0.5):
        opacity = opacity + cover_band(depth_mm, sampler.uniform(0.15, 0.5), 0.25) * sampler.uniform(0.1, 0.35)
    tint = fill_image(image.shape, sampler.sample_color((0.35, 0.8), (0.4, 0.8), (0.06, 0.13)))
    return blend_layer(image, image * tint if sampler.sample_bool(0.7) else tint, opacity), mask


def pool_cells(field: FloatArray) -> FloatArray:
    """Returns the maximum of each surface cell."""
    kernel = np.ones((SURFACE_CELL_PIXELS, SURFACE_CELL_PIXELS), np.uint8)
    return cv2.dilate(field, kernel, anchor=(0, 0))[::SURFACE_CELL_PIXELS, ::SURFACE_CELL_PIXELS]


def synthesize_surface(
    sampler: Sampler,
    image: FloatArray,
    painters: Sequence[tuple[Painter, float]] = ((paint_crease, 0.42), (paint_scratches, 0.3), (paint_stain, 0.1)),
) -> tuple[ByteImage, FloatArray]:
    """Applies the crease, scratch and stain painter, each with its probability. Returns the photo and cell labels."""
    labels = np.zeros((3, image.shape[0] // SURFACE_CELL_PIXELS, image.shape[1] // SURFACE_CELL_PIXELS), np.float32)
    if sampler.sample_bool(0.5):
        image = add_finish(sampler, image)
    for channel, (paint_defect, probability) in enumerate(painters):
        if sampler.sample_bool(probability):
            damaged_image, mask = paint_defect(sampler, image)
            is_visible = (
                pool_cells(cv2.cvtColor(cv2.absdiff(damaged_image, image), cv2.COLOR_RGB2GRAY)) > MIN_VISIBLE_CHANGE
            )
            cell_mask = pool_cells(mask)
            labels[channel][cv2.dilate(cell_mask, np.ones((3, 3), np.uint8)) > 0.05] = IGNORED_LABEL
            labels[channel][(cell_mask > 0.5) & is_visible] = 1
            image = damaged_image
    if sampler.sample_bool(0.15):
        shadow = cover_positive(sample_axes(sampler, image.shape)[1], sampler.uniform(0.5, 8))
        image = image * expand_channels(1 - shadow * sampler.uniform(0.1, 0.5))
    return simulate_capture(sampler, image, 0.12), labels
