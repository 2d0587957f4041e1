"""Turns a scene into network inputs and targets. The constants match packages/vision/src/detection."""

import random
from random import uniform

import cv2
import numpy as np

from ..common.degradations import jitter_colors
from ..common.randomness import sample_boolean, sample_log_uniform
from .dataset import HOLDERS
from .geometry import (
    compute_homography,
    compute_size_mm,
    expand_corners,
    get_image_corners,
    get_rectangle_corners,
    project_card_points,
    rotate_points,
    transform_points,
    warp_quadrilateral,
)
from .scenes import Scene

LOCATOR_SIZE = 128
MASK_SIZE = 64
PHOTO_VIEW_SCALE = 1.08
CARD_VIEW_SCALE = 1.35
STRIP_WIDTH, STRIP_HEIGHT = 32, 96
STRIP_HALF_DEPTH_MM = 7.0
STRIP_OVERHANG = 0.08
SEGMENT_COUNT = 8
IGNORED_CLASS = -100
OPAQUE = np.full((16, 16), 255, np.uint8)


def compute_coverage(region: np.ndarray, view: np.ndarray, size: tuple[int, int]) -> np.ndarray:
    """Returns 255 where the centre of a pixel of `view` lies inside the quadrilateral `region`, and 0 elsewhere."""
    view_to_scene = compute_homography(get_rectangle_corners(0, 0, *size) - 0.5, view)
    homography = compute_homography(region, get_image_corners(OPAQUE) - 0.5) @ view_to_scene
    return cv2.warpPerspective(OPAQUE, homography, size, flags=cv2.INTER_NEAREST | cv2.WARP_INVERSE_MAP)


def sample_planes(
    scene: Scene, frame: np.ndarray, views: list[np.ndarray], size: tuple[int, int], tap_counts: tuple[int, int]
) -> np.ndarray:
    """Returns (view, row, column, plane) colours from -1 to 1 and coverage, all 0 outside the photo's `frame`."""
    tap_size = (size[0] * tap_counts[0], size[1] * tap_counts[1])
    border_mode = cv2.BORDER_REPLICATE if scene.is_photo else cv2.BORDER_REFLECT
    taps = np.vstack([warp_quadrilateral(scene.image, view, tap_size, border_mode=border_mode) for view in views])
    colors = cv2.resize(taps, (size[0], size[1] * len(views)), interpolation=cv2.INTER_AREA)
    colors = jitter_colors(colors, random.choice([0.3, 1]))
    coverage = np.vstack([compute_coverage(frame, view, size) for view in views])
    if scene.is_photo:
        coverage &= np.vstack([compute_coverage(get_image_corners(scene.image), view, size) for view in views])
    # Underexposed cards must be found, so that they are rejected as too_dark and not as no_card.
    exposure = uniform(0.08, 0.4) if sample_boolean(0.03) else 1
    planes = cv2.cvtColor(colors * np.float32(exposure / 127.5) - 1, cv2.COLOR_RGB2RGBA)
    return cv2.copyTo(planes, coverage).reshape(len(views), size[1], size[0], 4)


def sample_crop_frame(corners: np.ndarray) -> np.ndarray:
    """Returns the frame of a digital card image, a tight crop or a scan, sometimes with one edge cut off."""
    if sample_boolean(0.25):
        return expand_corners(corners, np.random.uniform(-0.3, 0, 4) * random.randint(0, 1))
    margin = sample_log_uniform(0.6, 10)
    margins = margin * np.random.uniform(random.choice([0, 0.8]), 1.2, 4)
    if sample_boolean(0.1):
        margins[random.randrange(4)] = -sample_log_uniform(0.3, 20)
    return expand_corners(corners, margins, random.choice([0.05, 0.3]) * min(margin, 4))


def sample_camera_frame(corners: np.ndarray) -> np.ndarray:
    """Returns the part of the card's plane that a tilted and rotated camera sees."""
    width, height = compute_size_mm(corners)
    card = get_rectangle_corners(-width / 2, -height / 2, width / 2, height / 2)
    tilt_axis, tilt = uniform(0, 2 * np.pi), min(0.85, abs(random.gauss(0, 0.33)))
    aligned = rotate_points(card, tilt_axis)
    projected = aligned * (1, np.cos(tilt)) / (1 + aligned[:, 1:] * np.sin(tilt) / uniform(120, 300))
    roll = uniform(0, 2 * np.pi) if sample_boolean(0.25) else random.gauss(0, 0.06)
    projected = rotate_points(projected, roll - tilt_axis)
    half_size = np.array([random.choice([0.75, 0.75, 0.75, 0.56, 1.33, uniform(0.45, 1.8)]), 1])
    extent = np.abs(projected).max(0)
    half_size *= (extent / half_size).max() / random.triangular(0.22, 1.03, 0.8)
    shift = np.minimum(np.abs(half_size - extent), 0.4 * half_size) * np.random.triangular(-1, 0, 1, 2)
    frame = get_rectangle_corners(*(shift - half_size), *(shift + half_size))
    homography = compute_homography(projected, corners)
    if (frame @ homography[2, :2] + homography[2, 2]).min() < 0.45:
        return sample_camera_frame(corners)  # The frame reaches too close to the plane's horizon.
    return transform_points(homography, frame)


def sample_frame(scene: Scene, subject: np.ndarray, crop_probability: float) -> np.ndarray:
    if not scene.is_photo:
        return sample_crop_frame(subject) if sample_boolean(crop_probability) else sample_camera_frame(subject)
    bounds = get_image_corners(scene.image)
    if scene.corners is None or sample_boolean(0.4):
        return bounds
    if sample_boolean(crop_probability):
        return sample_crop_frame(subject).clip(0, bounds[2])
    start = np.maximum(subject.min(0), 0) * np.random.uniform(0, 0.9, 2)
    end = bounds[2] - np.maximum(bounds[2] - subject.max(0), 0) * np.random.uniform(0, 0.9, 2)
    return get_rectangle_corners(*start, *end)


def sample_corner_order() -> np.ndarray:
    """Returns the corner indices of one of the eight rotations and reflections."""
    return (random.randrange(4) + random.choice([-1, 1]) * np.arange(4)) % 4


def get_square_view(corners: np.ndarray, scale: float) -> np.ndarray:
    half_side = max(compute_size_mm(corners)) * scale / 2
    return project_card_points(corners, get_rectangle_corners(-half_side, -half_side, half_side, half_side))


def create_locator_example(scene: Scene) -> tuple[np.ndarray, np.ndarray, np.float32, int]:
    """Returns the planes of a whole photo or of a rectified proposal, the mask, is_card and the holder's class."""
    center = np.array(scene.image.shape[1::-1]) / 2
    subject = scene.corners if scene.corners is not None else center * get_rectangle_corners(0.7, 0.6, 1.3, 1.4)
    frame = sample_frame(scene, subject, 0.3)
    if sample_boolean(0.55):
        view = get_square_view(frame, PHOTO_VIEW_SCALE)
    else:
        error_mm = sample_log_uniform(0.5, 5)
        margins = (np.random.normal(0, error_mm, 4) + random.gauss(0, error_mm)).clip(-12, 20)
        view = get_square_view(expand_corners(subject, margins, error_mm / 2), CARD_VIEW_SCALE)
    view = view[sample_corner_order()]
    planes = sample_planes(scene, frame, [view], (LOCATOR_SIZE, LOCATOR_SIZE), (2, 2))[0]
    mask = np.zeros((MASK_SIZE, MASK_SIZE), np.float32)
    if scene.corners is not None:
        coverage = compute_coverage(scene.corners, view, (4 * MASK_SIZE, 4 * MASK_SIZE))
        mask = cv2.resize(coverage, mask.shape, interpolation=cv2.INTER_AREA) * np.float32(1 / 255)
    holder_class = IGNORED_CLASS if scene.holder is None else HOLDERS.index(scene.holder)
    return planes, mask, np.float32(scene.holder is not None), holder_class


def create_edge_example(scene: Scene, allows_distant_edges: bool) -> tuple[np.ndarray, np.ndarray]:
    """Returns the four strips of a perturbed outline, and the true edge's row coordinate in each segment of each.

    With `allows_distant_edges`, the edge can lie outside its strip, and the strip's nearest row is the target.
    """
    frame = sample_frame(scene, scene.corners, 0.35)
    corners = scene.corners[sample_corner_order()]
    max_error_mm, limit_mm = (5.0, 11.5) if allows_distant_edges else (2.4, 5.5)
    error_mm = uniform(0.6, max_error_mm)
    margins = (np.random.normal(0, error_mm, 4) + random.gauss(0, error_mm / 2)).clip(-limit_mm, limit_mm)
    proposal = expand_corners(corners, margins, sample_log_uniform(0.04, 1.3))
    half_depth = STRIP_HALF_DEPTH_MM * uniform(0.88, 1.12)
    strip_rectangle = get_rectangle_corners(0, 0, SEGMENT_COUNT, STRIP_HEIGHT)
    strips, rows = [], []
    for edge_index in range(4):
        order = (np.arange(4) + edge_index) % 4
        width, height = compute_size_mm(proposal[order])
        half_length = width * (0.5 + STRIP_OVERHANG)
        strip_mm = get_rectangle_corners(-half_length, -height / 2 - half_depth, half_length, -height / 2 + half_depth)
        strips.append(project_card_points(proposal[order], strip_mm))
        start, end = transform_points(compute_homography(strips[-1], strip_rectangle), corners[order[:2]])
        rows.append(start[1] + (np.arange(SEGMENT_COUNT) + 0.5 - start[0]) * (end[1] - start[1]) / (end[0] - start[0]))
    targets = np.clip(rows, 0.5, STRIP_HEIGHT - 0.5) if allows_distant_edges else np.array(rows)
    return sample_planes(scene, frame, strips, (STRIP_WIDTH, STRIP_HEIGHT), (4, 1)), targets.astype(np.float32)
