"""Loads the real photos of the training split and the card-free pictures."""

import json
import random
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from .geometry import MEAN_SIDE_MM, compute_size_mm, expand_corners, warp_quadrilateral

LABEL_PATH = Path(__file__).with_name("outlines.jsonl")
HOLDERS = ("none", "sleeve", "slab")
# Keeps label error and the blurred edge, which mixes in the old background, out of a cut-out face.
FACE_INSET_MM = 0.3
GAME_CATEGORIES = ("pokemon", "magic", "mtg", "yugioh", "other_tcg")
ROUND_CORNER_MM = 3.6
PICTURE_LONG_SIDE = 320
MIN_PICTURE_BYTES = 15_000


@dataclass
class LabelledPhoto:
    image: np.ndarray
    corners: np.ndarray
    face: np.ndarray
    holder: str
    has_round_corners: bool
    source: str


@dataclass
class Dataset:
    photos: list[LabelledPhoto]
    cumulative_weights: list[float]
    pictures: list[np.ndarray]
    cutouts: list[np.ndarray]
    """RGBA pictures of single objects."""

    def sample_photo(self) -> LabelledPhoto:
        return random.choices(self.photos, cum_weights=self.cumulative_weights)[0]


def create_face_mask(face: np.ndarray, radius_pixels: float) -> np.ndarray:
    """Returns 255 inside the face and 0 beyond its rounded corners, whose radii vary slightly."""
    mask = np.full(face.shape[:2], 255, np.uint8)
    for quarter_turns in range(4):
        radius = radius_pixels * random.uniform(0.85, 1.15)
        distances = (radius - 0.5 - np.arange(int(radius))) ** 2
        np.rot90(mask, quarter_turns)[: int(radius), : int(radius)][distances[:, None] + distances > radius**2] = 0
    return mask


def load_photo(path: Path, corners: np.ndarray, row: dict[str, str], max_pixels_per_mm: float) -> LabelledPhoto:
    """Loads a photo at no more than `max_pixels_per_mm`, with its corners in portrait order."""
    image = cv2.imread(str(path), cv2.IMREAD_COLOR_RGB)
    source_pixels_per_mm = cv2.contourArea(corners.astype(np.float32)) ** 0.5 / MEAN_SIDE_MM
    scale = min(1, max_pixels_per_mm / source_pixels_per_mm)
    image = cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    width, height = compute_size_mm(corners)
    corners = np.roll(corners, int(width > height), axis=0) * scale
    face_size = tuple(round(side * source_pixels_per_mm * scale) for side in sorted((width, height)))
    face = warp_quadrilateral(image, expand_corners(corners, np.full(4, -FACE_INSET_MM)), face_size)
    holder = row["holder"] if row["holder"] in HOLDERS else "sleeve"
    has_round_corners = row.get("cardFamily", row.get("category")) in GAME_CATEGORIES
    if has_round_corners:
        background_mask = ~create_face_mask(face, ROUND_CORNER_MM * source_pixels_per_mm * scale)
        face = cv2.inpaint(face, background_mask, 2, cv2.INPAINT_NS)
    return LabelledPhoto(image, corners, face, holder, has_round_corners, row["sourceRepo"])


def load_photos(evaluation_directory: Path, max_pixels_per_mm: float) -> list[LabelledPhoto]:
    rows_by_path = {
        manifest_path.parent / row[key]: row
        for manifest_path in evaluation_directory.glob("*/manifest.jsonl")
        for row in map(json.loads, manifest_path.read_text().splitlines())
        for key in ("frontPath", "backPath")
        if row[key]
    }
    photos = []
    for label in map(json.loads, LABEL_PATH.read_text().splitlines()):
        if label["split"] == "training":
            path = evaluation_directory / label["path"]
            photos.append(load_photo(path, np.array(label["corners"], float), rows_by_path[path], max_pixels_per_mm))
    return photos


def load_pictures(picture_directory: Path) -> list[np.ndarray]:
    """Loads every JPEG and PNG file that is larger than an icon, as RGBA."""
    pictures = []
    for path in sorted(picture_directory.rglob("*")):
        if path.suffix in (".jpg", ".png") and path.is_file() and path.stat().st_size > MIN_PICTURE_BYTES:
            with Image.open(path) as picture:
                picture.thumbnail((PICTURE_LONG_SIDE, PICTURE_LONG_SIDE), Image.Resampling.BILINEAR)
                pictures.append(np.array(picture.convert("RGBA")))
    return [picture for picture in pictures if min(picture.shape[:2]) >= PICTURE_LONG_SIDE / 3]


def load_dataset(evaluation_directory: Path, picture_directory: Path, max_pixels_per_mm: float) -> Dataset:
    photos = load_photos(evaluation_directory, max_pixels_per_mm)
    source_counts = Counter(photo.source for photo in photos)
    # One source holds half of the photos; its share of the samples grows only with the root of its size.
    weights = [source_counts[photo.source] ** -0.5 for photo in photos]
    pictures = load_pictures(picture_directory)
    return Dataset(
        photos,
        np.cumsum(weights).tolist(),
        [picture[..., :3].copy() for picture in pictures if picture[..., 3].min() > 0],
        [picture for picture in pictures if picture[..., 3].min() == 0],
    )
