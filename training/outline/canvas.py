"""Drawing in millimetres, and the random colours that the renderers share."""

import colorsys
import functools
import random
import string
from dataclasses import dataclass
from random import uniform

import cv2
import numpy as np

from .geometry import resize_image

Color = tuple[float, ...]
Box = tuple[float, float, float, float]
"""Left, top, right and bottom in millimetres from the centre of the canvas."""

SUBPIXEL_BITS = 4
CORNER_ANGLES = np.linspace(0, np.pi / 2, 6) + np.pi / 2 * np.arange(2, 6)[:, None]
CORNER_ARCS = np.stack([np.cos(CORNER_ANGLES), np.sin(CORNER_ANGLES)], axis=-1)


def convert_hsv(hue: float, saturation: float, value: float) -> Color:
    return tuple(255 * channel for channel in colorsys.hsv_to_rgb(hue, saturation, value))


def sample_color() -> Color:
    return convert_hsv(random.random(), random.random(), uniform(0.15, 1))


def sample_gray(minimum: float = 0.0, maximum: float = 1.0) -> Color:
    return convert_hsv(random.random(), uniform(0, 0.06), uniform(minimum, maximum))


def sample_paper_color() -> Color:
    return convert_hsv(uniform(0.07, 0.15), random.choice([0, 0.04, 0.12, 0.3]) * random.random(), uniform(0.8, 1))


def expand_box(box: Box, left: float, top: float, right: float, bottom: float) -> Box:
    return box[0] - left, box[1] - top, box[2] + right, box[3] + bottom


def pad_box(box: Box, margin: float) -> Box:
    return expand_box(box, margin, margin, margin, margin)


def create_rounded_polygon(box: Box, radius: float = 0.0) -> np.ndarray:
    left, top, right, bottom = pad_box(box, -radius)
    centers = np.array([[left, top], [right, top], [right, bottom], [left, bottom]])
    return (centers[:, None] + radius * CORNER_ARCS).reshape(-1, 2)


def crop_randomly(image: np.ndarray, min_fraction: float) -> np.ndarray:
    height, width = (max(2, int(side * uniform(min_fraction, 1))) for side in image.shape[:2])
    top, left = random.randint(0, image.shape[0] - height), random.randint(0, image.shape[1] - width)
    return image[top : top + height, left : left + width]


@functools.cache
def render_text_page(alphabet: str, thickness: int) -> np.ndarray:
    """Returns the ink coverage of 64 lines of random words, 16 pixels apart."""
    page = np.zeros((1024, 1024), np.uint8)
    for baseline in range(12, 1024, 16):
        line = " ".join("".join(random.choices(alphabet, k=random.randint(2, 9))) for _ in range(40))
        cv2.putText(page, line, (0, baseline), cv2.FONT_HERSHEY_SIMPLEX, 0.48, 255, thickness, cv2.LINE_AA)
    return page


@dataclass
class Canvas:
    image: np.ndarray
    pixels_per_mm: float

    @classmethod
    def create(cls, size_mm: tuple[float, float], pixels_per_mm: float, color: Color) -> "Canvas":
        image = np.empty((round(size_mm[1] * pixels_per_mm), round(size_mm[0] * pixels_per_mm), 3), np.uint8)
        return cls(cv2.rectangle(image, (0, 0), image.shape[1::-1], color, cv2.FILLED), pixels_per_mm)

    def get_box(self) -> Box:
        half_height, half_width = (side / 2 / self.pixels_per_mm for side in self.image.shape[:2])
        return -half_width, -half_height, half_width, half_height

    def convert_to_pixels(self, points_mm: np.ndarray) -> np.ndarray:
        return points_mm * self.pixels_per_mm + (self.image.shape[1] / 2, self.image.shape[0] / 2)

    def get_region(self, box: Box) -> np.ndarray:
        """Returns a writable view of the part of `box` that lies on the canvas."""
        (left, top), (right, bottom) = self.convert_to_pixels(np.reshape(box, (2, 2))).round().astype(int).tolist()
        return self.image[max(top, 0) : max(bottom, 0), max(left, 0) : max(right, 0)]

    def draw_polygon(self, points_mm: np.ndarray, color: Color, opacity: float = 1.0, stroke_mm: float = 0.0) -> None:
        """Fills the polygon, or strokes it when `stroke_mm` is positive."""
        points = self.convert_to_pixels(points_mm) - 0.5
        stroke_pixels = stroke_mm * self.pixels_per_mm
        left, top = (max(0, int(value - stroke_pixels - 1)) for value in points.min(0))
        right, bottom = (max(0, int(value + stroke_pixels + 3)) for value in points.max(0))
        region = self.image[top:bottom, left:right]
        if region.size == 0:
            return
        overlay = region.copy()
        vertices = [((points - (left, top)) * 2**SUBPIXEL_BITS).astype(np.int32)]
        if stroke_mm > 0:
            cv2.polylines(overlay, vertices, True, color, max(1, int(stroke_pixels)), cv2.LINE_AA, SUBPIXEL_BITS)
            opacity *= min(1, stroke_pixels)
        else:
            cv2.fillPoly(overlay, vertices, color, cv2.LINE_AA, SUBPIXEL_BITS)
        cv2.addWeighted(overlay, opacity, region, 1 - opacity, 0, dst=region)

    def draw_box(
        self, box: Box, color: Color, opacity: float = 1.0, stroke_mm: float = 0.0, radius: float = 0.0
    ) -> None:
        self.draw_polygon(create_rounded_polygon(box, radius), color, opacity, stroke_mm)

    def draw_disc(self, x: float, y: float, radius: float, color: Color) -> None:
        self.draw_box(pad_box((x, y, x, y), radius), color, radius=radius)

    def draw_image(self, box: Box, image: np.ndarray) -> None:
        """Stretches an RGB or RGBA image over `box`."""
        region = self.get_region(box)
        if region.size == 0:
            return
        resized = resize_image(image, region.shape[1::-1])
        if image.shape[2] == 4:
            cv2.copyTo(cv2.cvtColor(resized, cv2.COLOR_RGBA2RGB), resized[..., 3] // 128, region)
        else:
            region[:] = resized

    def draw_text(self, box: Box, line_height_mm: float, color: Color) -> None:
        region = self.get_region(box)
        if region.size == 0:
            return
        alphabet = random.choice([string.ascii_lowercase, string.ascii_uppercase, string.digits + "      "])
        page = render_text_page(alphabet, random.randint(1, 2))
        line_count = min(64, max(1, round((box[3] - box[1]) / line_height_mm)))
        top = 16 * random.randint(0, 64 - line_count)
        text = page[top : top + 16 * line_count, : max(8, int(16 * (box[2] - box[0]) / line_height_mm))]
        coverage = resize_image(text, region.shape[1::-1]) * np.float32(1 / 255)
        ink = cv2.rectangle(region.copy(), (0, 0), region.shape[1::-1], color, cv2.FILLED)
        region[:] = cv2.blendLinear(ink, region, coverage, 1 - coverage)

    def draw_shadow(self, box: Box, radius: float, length_mm: float) -> None:
        """Darkens the ground under `box`, displaced by about `length_mm`, with a penumbra of stacked layers."""
        offset = np.random.normal(0, length_mm, 2)
        penumbra_mm = length_mm * uniform(0.2, 2)
        layer_count = min(6, 1 + int(penumbra_mm * self.pixels_per_mm))
        opacity = uniform(0.15, 0.85) / layer_count
        for margin in np.linspace(0, penumbra_mm, layer_count):
            layer = create_rounded_polygon(pad_box(box, margin), radius + margin)
            self.draw_polygon(layer + offset, (0, 0, 0), opacity)
