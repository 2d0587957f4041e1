"""An undamaged edge or corner of a card, with the table, shadow and holder plastic around it."""

import math
from dataclasses import dataclass

import numpy as np

from ..layout import MARGIN_PIXELS, PIXELS_PER_MM
from .artwork import ArtworkLibrary, add_finish, crop_texture
from .raster import blend_layer, cover_band, cover_positive, expand_channels, fill_image, get_pixel_grid, sample_axes
from .sampler import FloatArray, Sampler


@dataclass
class CardEdge:
    """Each pixel's distance inside one straight cut of the card, and its position along that cut."""

    depth_mm: FloatArray
    along_mm: FloatArray


def sample_edges(sampler: Sampler, shape: tuple[int, int], edge_count: int) -> list[CardEdge]:
    """Returns the top edge, then the left edge, displaced as by an outline error or a bowed card."""
    x, y = (axis - MARGIN_PIXELS / PIXELS_PER_MM for axis in get_pixel_grid(shape))
    edges = []
    for across, along in ((y, x), (x, y))[:edge_count]:
        error_mm = sampler.choices((0.06, 0.16, 0.4), (5, 3, 2))[0]
        offset_mm = min(max(sampler.gauss(0, error_mm), -0.8), 1)
        edges.append(CardEdge(across - offset_mm - along * sampler.gauss(0, error_mm / 25), along))
    return edges


def sample_border_color(sampler: Sampler) -> FloatArray:
    """Draws from blue, black, white or cream, yellow, silver and arbitrary borders."""
    saturation, value, hue = sampler.choices(
        (
            ((0.5, 1), (0.2, 0.8), (0.55, 0.7)),
            ((0, 0.5), (0.03, 0.2), (0, 1)),
            ((0, 0.3), (0.75, 1), (0.07, 0.16)),
            ((0.4, 0.9), (0.55, 1), (0.07, 0.16)),
            ((0, 0.1), (0.35, 0.95), (0, 1)),
            ((0, 1), (0.1, 1), (0, 1)),
        ),
        (25, 12, 22, 11, 10, 20),
    )[0]
    return sampler.sample_color(saturation, value, hue)


def paint_card_face(sampler: Sampler, library: ArtworkLibrary, edges: list[CardEdge]) -> FloatArray:
    shape = edges[0].depth_mm.shape
    if sampler.sample_bool(0.2):
        return add_finish(sampler, library.sample_artwork(sampler, shape))
    face = fill_image(shape, sample_border_color(sampler))
    face += expand_channels(sampler.sample_noise(shape, 0.1, 8) * sampler.sample_log_uniform(0.003, 0.035))
    if sampler.sample_bool(0.1):
        ray = cover_band(
            sample_axes(sampler, shape)[1], sampler.sample_log_uniform(0.2, 10), sampler.sample_log_uniform(0.08, 0.6)
        )
        face = blend_layer(face, sampler.sample_color((0, 0.2), (0.8, 1)), ray)
    border_mm = sampler.uniform(1.2, 4.5)
    frame_depth_mm = np.minimum.reduce([edge.depth_mm - border_mm * sampler.uniform(0.7, 1.3) for edge in edges])
    if sampler.sample_bool(0.85):
        face = blend_layer(face, library.sample_artwork(sampler, shape), cover_positive(frame_depth_mm))
    if sampler.sample_bool(0.35):
        face = blend_layer(face, sample_border_color(sampler), cover_band(frame_depth_mm, sampler.uniform(0.1, 0.6)))
    return add_finish(sampler, face)


def paint_holder(sampler: Sampler, image: FloatArray, edges: list[CardEdge]) -> FloatArray:
    """Paints the rails, glints and frosting of a slab, or the seam of a sleeve."""
    shape = image.shape
    highlight = sampler.sample_color((0, 0.2), (0.55, 1))
    if sampler.sample_bool(0.5):
        frosting = cover_positive(-np.minimum.reduce([edge.depth_mm + sampler.uniform(0.2, 1.6) for edge in edges]))
        opacity = sampler.uniform(0.1, 0.6) + sampler.sample_noise(shape, 0.1, 0.32) * sampler.uniform(0, 0.15)
        image = blend_layer(image, highlight, frosting * opacity)
    for edge in edges:
        start_mm = sampler.uniform(1.5, 7) if sampler.sample_bool(0.35 * len(edges)) else -10
        extent = cover_positive(edge.along_mm - start_mm, 0.2)
        gap_mm = sampler.sample_log_uniform(0.08, 1.1) - 0.1
        distance_mm = -edge.depth_mm - gap_mm + edge.along_mm * sampler.gauss(0, 0.006)
        modulation = 1 + sampler.sample_profile(edge.along_mm, 0.3, 8) * sampler.sample_log_uniform(0.03, 0.5)
        if sampler.sample_bool(0.6):
            glints = cover_positive(sampler.sample_noise(shape, 0.2, 0.32) - 0.4, 1) * cover_band(distance_mm, 1)
            image = blend_layer(
                image, highlight, glints * cover_band(edge.along_mm - start_mm + 0.2, sampler.uniform(0.4, 1.2))
            )
        for line_index in range(sampler.randint(0, 1), sampler.randint(2, 5)):
            width_mm = sampler.sample_log_uniform(0.06, 0.6)
            opacity = (cover_band(distance_mm, width_mm) * extent * modulation * sampler.uniform(0.15, 1)).clip(0, 1)
            image = blend_layer(image, highlight if line_index % 2 else highlight * 0.15, opacity)
            distance_mm = distance_mm - width_mm - sampler.uniform(0, 0.15)
    return image


def paint_background(sampler: Sampler, library: ArtworkLibrary, edges: list[CardEdge]) -> FloatArray:
    shape = edges[0].depth_mm.shape
    saturation, value = sampler.choices(
        (((0, 0.4), (0, 0.22)), ((0, 0.25), (0.2, 0.75)), ((0, 0.12), (0.7, 1)), ((0.2, 1), (0.2, 1))), (3, 3, 2, 2)
    )[0]
    image = fill_image(shape, sampler.sample_color(saturation, value))
    if sampler.sample_bool(0.1):
        image += (crop_texture(sampler, sampler.choice(library.photos), shape) - image) * sampler.uniform(0.3, 1)
    is_wood = sampler.sample_bool(0.2)
    texture = (
        sampler.sample_profile(sample_axes(sampler, shape)[1], 0.2, 1.3)
        if is_wood
        else sampler.sample_noise(shape, 0.1, 2)
    )
    image += expand_channels(texture * sampler.sample_log_uniform(0.003, 0.08))
    if sampler.sample_bool(0.1):
        # Woven fabric or mesh.
        frequency = math.tau / sampler.sample_log_uniform(0.4, 2.5)
        along, across = sample_axes(sampler, shape)
        image += expand_channels(
            (np.sin(along * frequency) * np.sin(across * frequency) + 0.2 * texture)
            * sampler.sample_log_uniform(0.06, 0.45)
        )
    return paint_holder(sampler, image, edges) if sampler.sample_bool(0.5) else image


def paint_cut_face(sampler: Sampler, face: FloatArray, edges: list[CardEdge], depth_mm: FloatArray) -> FloatArray:
    """Paints the even line of a cut that catches the light or shows the card's thickness. It is not whitening."""
    if sampler.sample_bool(0.6):
        return face
    edge = sampler.choice(edges)
    facing = cover_positive(depth_mm - edge.depth_mm + sampler.sample_log_uniform(0.5, 8), 1)
    opacity = sampler.uniform(0.15, 0.9) * (1 + 0.12 * sampler.sample_noise(depth_mm.shape, 3, 13))
    color = sampler.sample_color((0, 0.25), (0.6, 1) if sampler.sample_bool(0.75) else (0, 0.3))
    return blend_layer(
        face, color, cover_positive(sampler.sample_log_uniform(0.02, 0.18) - depth_mm) * facing * opacity
    )


def compose_scene(sampler: Sampler, face: FloatArray, background: FloatArray, depth_mm: FloatArray) -> FloatArray:
    """Lays the card, whose silhouette is the positive part of `depth_mm`, and its shadow on the background."""
    if sampler.sample_bool(0.5):
        slope_y, slope_x = np.gradient(depth_mm * PIXELS_PER_MM)
        angle = sampler.uniform(0, math.tau)
        reach_mm = sampler.sample_log_uniform(0.08, 0.9)
        shift_mm = reach_mm * (slope_x * math.cos(angle) + slope_y * math.sin(angle)).clip(-1, 1)
        shadow = cover_positive(depth_mm + shift_mm + 0.3 * reach_mm, reach_mm * sampler.uniform(0.7, 2.5))
        background = blend_layer(background, 0.0, shadow * sampler.uniform(0.15, 0.8))
    scene = blend_layer(background, face, cover_positive(depth_mm))
    if sampler.sample_bool(0.15):
        # Rectifying a tight crop repeats the photo's outermost row.
        row_index = sampler.randint(2, MARGIN_PIXELS - 2)
        scene[:row_index] = scene[row_index]
    return scene


def paint_finger(sampler: Sampler, scene: FloatArray) -> FloatArray:
    """Paints a fingertip that holds the card and covers part of its edge."""
    x, y = get_pixel_grid(scene.shape)
    radius_mm = sampler.uniform(5, 9)
    depth_mm = radius_mm - np.hypot(x - sampler.uniform(-3, 14), y + radius_mm - sampler.uniform(1.5, 9))
    scene = blend_layer(scene, 0.0, cover_positive(depth_mm + 0.2, 1) * sampler.uniform(0, 0.5))
    skin = fill_image(scene.shape, sampler.sample_color((0.2, 0.55), (0.35, 0.95), (0.01, 0.09)))
    return blend_layer(
        scene, skin * expand_channels(0.5 + 0.5 * cover_positive(depth_mm, 3)), cover_positive(depth_mm, 0.2)
    )
