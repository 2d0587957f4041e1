"""Undamaged print: crops of ungraded card photos, vector-style artwork, foil and glare."""

import json
import math
import string
from pathlib import Path

import cv2
import numpy as np

from .raster import blend_layer, cover_band, cover_positive, expand_channels, sample_axes
from .sampler import ByteImage, FloatArray, Sampler

# A card that fills three quarters of a photo of this size is near the model's resolution.
PHOTO_LONG_SIDE_PIXELS = 1400
PHOTO_BORDER_FRACTION = 0.15
VECTOR_ARTWORK_COUNT = 300
VECTOR_ARTWORK_PIXELS = 384


def load_photo_textures(data_directory: Path) -> list[ByteImage]:
    """Returns the central part of each card photo in the `identity` set, which has no grade labels."""
    textures = []
    for line in (data_directory / "identity/manifest.jsonl").read_text().splitlines():
        row = json.loads(line)
        for name in filter(None, (row["frontPath"], row["backPath"]) if row["hasCard"] else ()):
            photo = cv2.imread(str(data_directory / "identity" / name), cv2.IMREAD_COLOR_RGB)
            scale = PHOTO_LONG_SIDE_PIXELS / max(photo.shape)
            photo = cv2.resize(
                photo, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
            )
            top, left = (round(size * PHOTO_BORDER_FRACTION) for size in photo.shape[:2])
            textures.append(photo[top:-top, left:-left].copy())
    return textures


def draw_vector_artwork(sampler: Sampler) -> ByteImage:
    """Draws shapes, rays, rings, hatching and text, whose clean lines must not be taken for scratches or creases."""
    size = 2 * VECTOR_ARTWORK_PIXELS
    corner_colors = np.array([[sampler.sample_color() for _ in range(sampler.randint(1, 2))]]) * 255
    image = cv2.resize(corner_colors.astype(np.uint8), (size, size))
    for _ in range(sampler.randint(3, 14)):
        layer = image.copy()
        color = (sampler.sample_color() * 255).tolist() if sampler.sample_bool(0.7) else [255, 255, 255]
        x, y = sampler.randrange(size), sampler.randrange(size)
        thickness = round(sampler.sample_log_uniform(2, 16))
        kind = sampler.choice(("polygon", "ellipse", "rectangle", "rays", "rings", "hatching", "dots", "text", "text"))
        if kind == "polygon":
            points = np.array(
                [[(sampler.gauss(x, 200), sampler.gauss(y, 200)) for _ in range(sampler.randint(3, 6))]], np.int32
            )
            cv2.fillPoly(layer, points, (sampler.sample_color() * 255).tolist(), cv2.LINE_AA)
            if sampler.sample_bool(0.5):
                cv2.polylines(layer, points, True, color, thickness, cv2.LINE_AA)
        elif kind == "ellipse":
            axes = (sampler.randint(20, 300), sampler.randint(20, 300))
            cv2.ellipse(
                layer,
                (x, y),
                axes,
                sampler.uniform(0, 180),
                0,
                360,
                color,
                sampler.choice((thickness, -1)),
                cv2.LINE_AA,
            )
        elif kind == "rectangle":
            cv2.rectangle(
                layer,
                (x, y),
                (sampler.randint(-size, 2 * size), sampler.randint(-size, 2 * size)),
                color,
                sampler.choice((thickness, 1, -1)),
            )
        elif kind == "rays":
            for angle in np.linspace(0, math.tau, sampler.randint(14, 40)):
                cv2.line(
                    layer,
                    (x, y),
                    (round(x + 350 * math.cos(angle)), round(y + 350 * math.sin(angle))),
                    color,
                    thickness,
                    cv2.LINE_AA,
                )
        elif kind == "rings":
            for radius in range(30, sampler.randint(100, 600), sampler.randint(20, 100)):
                cv2.circle(layer, (x, y), radius, color, thickness, cv2.LINE_AA)
        elif kind == "hatching":
            shear = sampler.randint(-size, size)
            for offset in range(-size, 2 * size, sampler.randint(20, 110)):
                cv2.line(layer, (offset, 0), (offset + shear, size), color, min(thickness, 6), cv2.LINE_AA)
        elif kind == "dots":
            for _ in range(sampler.randint(5, 80)):
                cv2.circle(
                    layer,
                    (sampler.randrange(size), sampler.randrange(size)),
                    sampler.randint(1, thickness),
                    color,
                    -1,
                    cv2.LINE_AA,
                )
        else:
            scale = sampler.sample_log_uniform(1, 5)
            for row_index in range(sampler.randint(1, 4)):
                text = "".join(sampler.choices(string.ascii_letters + string.digits + "   /-", k=24))
                cv2.putText(
                    layer,
                    text,
                    (x - size // 2, y + round(34 * scale * row_index)),
                    sampler.randrange(8),
                    scale,
                    color,
                    sampler.randint(1, 4),
                    cv2.LINE_AA,
                )
        opacity = min(1, sampler.uniform(0.12, 1.5))
        image = cv2.addWeighted(layer, opacity, image, 1 - opacity, 0)
    return cv2.resize(image, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)


def crop_texture(sampler: Sampler, texture: ByteImage, shape: tuple[int, ...]) -> FloatArray:
    """Returns a randomly rescaled, mirrored and transposed crop."""
    is_transposed = sampler.sample_bool(0.5)
    height, width = shape[1::-1] if is_transposed else shape[:2]
    scale = min(sampler.choice((1, sampler.uniform(0.8, 1.4))), texture.shape[0] / height, texture.shape[1] / width)
    crop = cv2.resize(sampler.sample_crop(texture, (int(height * scale), int(width * scale))), (width, height))
    if sampler.sample_bool(0.75):
        crop = cv2.flip(crop, sampler.randint(-1, 1))
    return (cv2.transpose(crop) if is_transposed else crop).astype(np.float32) * (1 / 255)


class ArtworkLibrary:
    def __init__(self, sampler: Sampler, data_directory: Path) -> None:
        self.photos = load_photo_textures(data_directory)
        self.drawings = [draw_vector_artwork(sampler) for _ in range(VECTOR_ARTWORK_COUNT)]

    def sample_artwork(self, sampler: Sampler, shape: tuple[int, ...]) -> FloatArray:
        return crop_texture(sampler, sampler.choice(self.photos if sampler.sample_bool(0.72) else self.drawings), shape)


def add_finish(sampler: Sampler, image: FloatArray) -> FloatArray:
    """Adds what light does to undamaged stock: specular grain, foil sparkles, sheen and glare."""
    shape = image.shape
    if sampler.sample_bool(0.25):
        grain = np.maximum(sampler.sample_noise(shape, 0, 0.2) - sampler.uniform(-1, 1), 0)
        grain = cv2.blur(grain, sampler.choice(((1, 1), (1, 3), (3, 1))))
        envelope = (1 + 0.3 * sampler.sample_noise(shape, 8, 13)) * sampler.sample_log_uniform(0.02, 0.3)
        image = image + expand_channels(grain * envelope)
    if sampler.sample_bool(0.06):
        sparkles = cover_positive(sampler.sample_noise(shape, 0.3, 0.8) - sampler.uniform(1, 2), 0.5)
        image = blend_layer(image, sampler.sample_color((0, 0.5), (0.8, 1)), sparkles * sampler.uniform(0.4, 1))
    if sampler.sample_bool(0.2):
        along, across = sample_axes(sampler, shape)
        glare = cover_band(across, sampler.uniform(1.5, 12), sampler.uniform(0.7, 8)) * cover_band(
            along + 3, sampler.uniform(5, 40), 4
        )
        image = blend_layer(image, sampler.sample_color((0, 0.4), (0.9, 1)), glare * sampler.uniform(0.1, 0.9))
    return image
