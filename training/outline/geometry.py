"""Quadrilaterals as (4, 2) arrays of clockwise corners, in continuous pixel coordinates as in packages/vision."""

import cv2
import numpy as np

MEAN_SIDE_MM = 75.0


def get_rectangle_corners(left: float, top: float, right: float, bottom: float) -> np.ndarray:
    return np.array([[left, top], [right, top], [right, bottom], [left, bottom]], np.float64)


def get_image_corners(image: np.ndarray) -> np.ndarray:
    return get_rectangle_corners(0, 0, image.shape[1], image.shape[0])


def compute_homography(source: np.ndarray, target: np.ndarray) -> np.ndarray:
    return cv2.getPerspectiveTransform(source.astype(np.float32), target.astype(np.float32))


def transform_points(homography: np.ndarray, points: np.ndarray) -> np.ndarray:
    return cv2.perspectiveTransform(points[None], homography)[0]


def rotate_points(points: np.ndarray, radians: float) -> np.ndarray:
    return points @ np.array([[np.cos(radians), np.sin(radians)], [-np.sin(radians), np.cos(radians)]])


def compute_size_mm(corners: np.ndarray) -> tuple[float, float]:
    """Returns the apparent width and height, scaled to the area of a standard card."""
    top, right, bottom, left = np.hypot(*(corners[[1, 2, 3, 0]] - corners).T)
    ratio = float((top + bottom) / (left + right)) ** 0.5
    return MEAN_SIDE_MM * ratio, MEAN_SIDE_MM / ratio


def project_card_points(corners: np.ndarray, points_mm: np.ndarray) -> np.ndarray:
    """Maps millimetres from the card's centre to image pixels."""
    width, height = compute_size_mm(corners)
    rectangle = get_rectangle_corners(-width / 2, -height / 2, width / 2, height / 2)
    return transform_points(compute_homography(rectangle, corners), points_mm)


def expand_corners(corners: np.ndarray, margins_mm: np.ndarray, corner_noise_mm: float = 0.0) -> np.ndarray:
    """Moves the left, top, right and bottom edges outwards by `margins_mm`, then each corner by Gaussian noise."""
    left, top, right, bottom = np.tile(compute_size_mm(corners), 2) / 2 + margins_mm
    noise = np.random.normal(0, corner_noise_mm, (4, 2))
    return project_card_points(corners, get_rectangle_corners(-left, -top, right, bottom) + noise)


def warp_quadrilateral(
    image: np.ndarray,
    corners: np.ndarray,
    size: tuple[int, int],
    interpolation: int = cv2.INTER_LINEAR,
    border_mode: int = cv2.BORDER_REFLECT,
) -> np.ndarray:
    """Resamples the region inside `corners` to `size` (width, height)."""
    homography = compute_homography(get_rectangle_corners(0, 0, *size) - 0.5, corners - 0.5)
    flags = interpolation | cv2.WARP_INVERSE_MAP
    return cv2.warpPerspective(image, homography, size, flags=flags, borderMode=border_mode)


def resize_image(image: np.ndarray, size: tuple[int, int]) -> np.ndarray:
    """Halves the image until bilinear scaling to `size` does not alias, which is faster than INTER_AREA."""
    while image.shape[1] >= 2 * size[0] and image.shape[0] >= 2 * size[1]:
        image = cv2.resize(image, (image.shape[1] // 2, image.shape[0] // 2))
    return cv2.resize(image, size)
