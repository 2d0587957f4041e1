"""Edge and corner samples with painted wear of known size."""

import math

import numpy as np

from ..layout import (
    CORNER_PATCH_PIXELS,
    CORNER_ZONE_PIXELS,
    EDGE_CELL_PIXELS,
    EDGE_STRIP_PIXELS,
    MARGIN_PIXELS,
    PIXELS_PER_MM,
)
from .artwork import ArtworkLibrary
from .border_scene import (
    CardEdge,
    compose_scene,
    paint_background,
    paint_card_face,
    paint_cut_face,
    paint_finger,
    sample_edges,
)
from .capture import simulate_capture
from .raster import blend_layer, cover_band, cover_positive, expand_channels, get_pixel_grid
from .sampler import LUMA_WEIGHTS, ByteImage, FloatArray, Sampler

EDGE_SAMPLE_SHAPE = (EDGE_STRIP_PIXELS, 128)
# Luma difference from the print at which exposed paper counts in full; white on white counts as nothing.
FULL_VISIBILITY_CONTRAST = 0.3
# Area that a circular corner of radius 1 removes from a square corner.
UNIT_CORNER_AREA = 1 - math.pi / 4
# The median measured on graded Pokemon cards.
POKEMON_RADIUS_MM = 3.15


def sample_whitening(
    sampler: Sampler, depth_mm: FloatArray, along_mm: FloatArray, envelope: FloatArray | float
) -> FloatArray:
    """Returns the coverage of exposed paper: a ragged line, separate nicks, a speckled fade or round flakes."""
    shape = depth_mm.shape
    style = sampler.choices(("line", "nicks", "fade", "flakes"), (32, 38, 17, 13))[0]
    size_mm = (
        sampler.sample_log_uniform(0.04, 0.3) if sampler.sample_bool(0.72) else sampler.sample_log_uniform(0.25, 1.1)
    )
    if style == "flakes":
        width_mm = np.full(shape, -1, np.float32)
        for _ in range(sampler.randint(1, 12)):
            offset_mm = (along_mm - sampler.uniform(float(along_mm.min()), float(along_mm.max()))) / sampler.uniform(
                1, 3.5
            )
            distance_mm = np.hypot(offset_mm, depth_mm - sampler.uniform(0, size_mm))
            width_mm = np.maximum(width_mm, (0.06 + size_mm * sampler.uniform(0.3, 1.1)) * envelope - distance_mm)
        return cover_positive(width_mm) * cover_positive(depth_mm)
    profile = sampler.sample_profile(along_mm, 0.3, 3.2) + 0.5 * sampler.sample_profile(along_mm, 0.2, 0.5)
    profile = (
        1.4 * (profile - sampler.uniform(0, 1.4)) if style == "nicks" else 0.9 + profile * sampler.uniform(0.3, 0.8)
    )
    raggedness = np.maximum(1 + sampler.sample_noise(shape, 0.1, 0.32) * sampler.uniform(0, 0.5), 0)
    width_mm = size_mm * profile.clip(0, 2) * raggedness * envelope
    if style == "fade":
        density = (1 - depth_mm / (2 * width_mm + 1e-3)).clip(0, 1) * (width_mm * PIXELS_PER_MM).clip(0, 1)
        return (density * (1 + sampler.sample_noise(shape, 0, 0.2) * sampler.uniform(0, 1.2))).clip(
            0, 1
        ) * cover_positive(depth_mm)
    return cover_band(depth_mm, width_mm)


def paint_whitening(
    sampler: Sampler, scene: FloatArray, face: FloatArray, coverage: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Returns the scene with exposed paper, and each pixel's visible worn area in square millimetres."""
    face_luma = face @ LUMA_WEIGHTS
    is_soiled = face_luma[MARGIN_PIXELS + 4].mean() > 0.7 and sampler.sample_bool(0.45)
    paper = (
        sampler.sample_color((0.1, 0.4), (0.45, 0.75), (0.06, 0.13))
        if is_soiled
        else sampler.sample_color((0, 0.2), (0.72, 1), (0.06, 0.16))
    )
    opacity = coverage * min(1, sampler.uniform(0.45, 1.35))
    visibility = (np.abs(face_luma - float(paper @ LUMA_WEIGHTS)) / FULL_VISIBILITY_CONTRAST).clip(0, 1)
    worn_scene = scene + blend_layer(face, paper, opacity) - face
    return worn_scene, opacity * visibility / PIXELS_PER_MM**2


def average_edge_cells(area_mm2: FloatArray) -> FloatArray:
    """Converts per-pixel areas to the mean depth, in millimetres, of each cell along the edge."""
    return area_mm2.sum(0).reshape(-1, EDGE_CELL_PIXELS).mean(1) * PIXELS_PER_MM


def synthesize_edge(sampler: Sampler, library: ArtworkLibrary) -> tuple[ByteImage, FloatArray]:
    """Returns a strip of a top edge, and the depth of whitening, chipping and denting in each cell."""
    edges = sample_edges(sampler, EDGE_SAMPLE_SHAPE, 1)
    cut_depth_mm, along_mm = edges[0].depth_mm, edges[0].along_mm
    depth_mm = cut_depth_mm
    face = paint_card_face(sampler, library, edges)
    whitening, chipping, denting, coverage = np.zeros((4, *EDGE_SAMPLE_SHAPE), np.float32)
    damage = sampler.choices(("none", "chip", "dent"), (80, 14, 6))[0]
    if damage == "chip":
        for _ in range(sampler.randint(1, 3)):
            size_mm = sampler.sample_log_uniform(0.15, 1.2)
            offset = np.abs(along_mm - sampler.uniform(-1, 9)) / (size_mm * sampler.uniform(0.6, 2) + 0.15)
            notch = np.maximum(1 - offset ** sampler.uniform(1, 3), 0) * (
                1 + sampler.sample_profile(along_mm, 0.2, 0.5) * sampler.uniform(0, 0.25)
            )
            depth_mm = np.minimum(depth_mm, cut_depth_mm - size_mm * notch)
        chipping = (cover_positive(cut_depth_mm) - cover_positive(depth_mm)) / PIXELS_PER_MM**2
        if sampler.sample_bool(0.6):
            coverage = cover_band(depth_mm, np.minimum(cut_depth_mm - depth_mm, sampler.uniform(0.04, 0.3)))
    elif damage == "dent":
        offset = (along_mm - sampler.uniform(0, 8) + cut_depth_mm * sampler.gauss(0, 0.25)) / sampler.uniform(0.25, 0.9)
        hollow = np.exp(-np.minimum(offset**2 + (cut_depth_mm / sampler.uniform(0.5, 1.6)) ** 2, 20))
        depth_mm = cut_depth_mm - hollow * sampler.uniform(0.08, 0.3)
        face = face + expand_channels(
            hollow * (offset + sampler.gauss(0, 0.2)) * sampler.choice((-1, 1)) * sampler.uniform(0.25, 0.7)
        )
        denting = hollow * cover_positive(cut_depth_mm) / PIXELS_PER_MM**2
    if sampler.sample_bool(0.5):
        envelope = cover_positive(sampler.sample_profile(along_mm, 3, 8) + 0.4, 1) if sampler.sample_bool(0.5) else 1.0
        coverage = np.maximum(coverage, sample_whitening(sampler, depth_mm, along_mm, envelope))
    face = paint_cut_face(sampler, face, edges, depth_mm)
    scene = compose_scene(sampler, face, paint_background(sampler, library, edges), depth_mm)
    if coverage.any():
        scene, whitening = paint_whitening(sampler, scene, face, coverage)
    elif damage == "none" and sampler.sample_bool(0.08):
        scene = paint_finger(sampler, scene)
    return simulate_capture(sampler, scene, 0.25), np.stack(
        [average_edge_cells(area) for area in (whitening, chipping, denting)]
    )


def round_corner(edges: list[CardEdge], radii_mm: tuple[float, float], exponent: float) -> FloatArray:
    """Returns each pixel's depth inside a corner cut along a superellipse."""
    first, second = (np.maximum(1 - edge.depth_mm / radius, 1e-4) for edge, radius in zip(edges, radii_mm))
    radius_mm = (first**2 * radii_mm[0] + second**2 * radii_mm[1]) / (first**2 + second**2)
    arc_depth_mm = (1 - (first**exponent + second**exponent) ** (1 / exponent)) * radius_mm
    return np.where(np.minimum(first, second) > 2e-4, arc_depth_mm, np.minimum(edges[0].depth_mm, edges[1].depth_mm))


def erode_corner(sampler: Sampler, edges: list[CardEdge], factory_radius_mm: float) -> FloatArray:
    """Returns each pixel's depth inside a corner that is worn round or clipped off."""
    radius_mm = factory_radius_mm + sampler.sample_log_uniform(0.25, 3 if factory_radius_mm < 1 else 2)
    aspect = math.exp(sampler.gauss(0, 0.2))
    if sampler.sample_bool(0.12):
        depth_mm = (edges[0].depth_mm * aspect + edges[1].depth_mm / aspect - 0.68 * radius_mm) / math.sqrt(2)
    else:
        exponent = sampler.uniform(1.7, 2.7)
        depth_mm = round_corner(edges, (radius_mm * aspect * exponent / 2, radius_mm / aspect * exponent / 2), exponent)
    extent = cover_positive(1.2 * radius_mm - np.abs(edges[0].depth_mm - edges[1].depth_mm), 1)
    return depth_mm + sampler.sample_noise(depth_mm.shape, 0.2, 1.3) * extent * sampler.uniform(0, 0.06)


def sample_corner_whitening(sampler: Sampler, depth_mm: FloatArray, radius_mm: float) -> FloatArray:
    x, y = (axis - MARGIN_PIXELS / PIXELS_PER_MM for axis in get_pixel_grid(depth_mm.shape))
    if sampler.sample_bool(0.22):
        # A patch that spreads from the tip.
        reach_mm = (math.sqrt(2) - 1) * radius_mm + sampler.sample_log_uniform(0.3, 3)
        distance_mm = np.hypot(x, y) if sampler.sample_bool(0.6) else (x + y) / math.sqrt(2)
        raggedness_mm = sampler.sample_noise(depth_mm.shape, 0.1, 0.8) * sampler.uniform(0, 0.18) * reach_mm
        return cover_positive(
            reach_mm - distance_mm + raggedness_mm, sampler.sample_log_uniform(0.08, 1.2)
        ) * cover_positive(depth_mm)
    spread_mm = sampler.uniform(0.6, 2.5) + radius_mm * sampler.uniform(0, 0.8)
    envelope = 1.3 * np.exp(-np.minimum(((x - y - sampler.gauss(0, 0.3 * radius_mm)) / spread_mm) ** 2, 20))
    return sample_whitening(sampler, depth_mm, x - y, envelope if sampler.sample_bool(0.7) else 1.0)


def sum_corner_zone(area_mm2: FloatArray) -> float:
    zone_end = MARGIN_PIXELS + CORNER_ZONE_PIXELS
    return float(area_mm2[:zone_end, :zone_end].sum())


def synthesize_corner(sampler: Sampler, library: ArtworkLibrary) -> tuple[ByteImage, FloatArray]:
    """Returns a top left corner, with its whitened area, the radius of equal missing area, and whether a die rounded it."""
    edges = sample_edges(sampler, (CORNER_PATCH_PIXELS, CORNER_PATCH_PIXELS), 2)
    is_die_cut = sampler.sample_bool(0.5)
    factory_radius_mm = sampler.triangular(1.4, 4.2, 3) if is_die_cut else sampler.uniform(0.02, 0.15)
    aspect = math.exp(sampler.gauss(0, 0.03))
    depth_mm = round_corner(edges, (factory_radius_mm * aspect, factory_radius_mm / aspect), sampler.uniform(1.8, 2.05))
    is_eroded = sampler.sample_bool(0.15 if is_die_cut else 0.6)
    if is_eroded:
        depth_mm = np.minimum(depth_mm, erode_corner(sampler, edges, factory_radius_mm))
    missing_coverage = cover_positive(np.minimum(edges[0].depth_mm, edges[1].depth_mm)) - cover_positive(depth_mm)
    radius_mm = math.sqrt(max(float(missing_coverage.sum()), 0) / UNIT_CORNER_AREA) / PIXELS_PER_MM
    face = paint_cut_face(sampler, paint_card_face(sampler, library, edges), edges, depth_mm)
    scene = compose_scene(sampler, face, paint_background(sampler, library, edges), depth_mm)
    whitening_mm2 = 0.0
    if sampler.sample_bool(0.7 if is_eroded else 0.45):
        scene, whitening = paint_whitening(sampler, scene, face, sample_corner_whitening(sampler, depth_mm, radius_mm))
        whitening_mm2 = sum_corner_zone(whitening)
    image = simulate_capture(sampler, scene, 0.25 if is_die_cut else 0.5)
    return image.transpose(1, 0, 2) if sampler.sample_bool(0.5) else image, np.array(
        [whitening_mm2, radius_mm, is_die_cut], np.float32
    )


def get_outline_edges(shape: tuple[int, ...]) -> list[CardEdge]:
    """Returns the top and left edges where a crop's outline puts them."""
    x, y = (axis - MARGIN_PIXELS / PIXELS_PER_MM for axis in get_pixel_grid(shape))
    return [CardEdge(y, x), CardEdge(x, y)]


def whiten_real_edge(sampler: Sampler, strip: FloatArray) -> tuple[ByteImage, FloatArray]:
    """Like `synthesize_edge`, on the photo of an undamaged edge."""
    edge = get_outline_edges(strip.shape)[0]
    scene, whitening = paint_whitening(
        sampler, strip, strip, sample_whitening(sampler, edge.depth_mm, edge.along_mm, 1.0)
    )
    return simulate_capture(sampler, scene, 0.1), np.pad(average_edge_cells(whitening)[None], ((0, 2), (0, 0)))


def whiten_real_corner(sampler: Sampler, patch: FloatArray, is_die_cut: bool) -> tuple[ByteImage, FloatArray]:
    """Like `synthesize_corner`, on the photo of an undamaged corner."""
    radius_mm = POKEMON_RADIUS_MM if is_die_cut else 0.08
    depth_mm = round_corner(get_outline_edges(patch.shape), (radius_mm, radius_mm), 2)
    scene, whitening = paint_whitening(sampler, patch, patch, sample_corner_whitening(sampler, depth_mm, radius_mm))
    return simulate_capture(sampler, scene, 0.1), np.array(
        [sum_corner_zone(whitening), radius_mm, is_die_cut], np.float32
    )
