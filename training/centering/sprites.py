"""Text, logos and plates for synthetic card designs, as RGBA images whose first row is their outer extent."""

import random
import string
from functools import cache
from pathlib import Path
from random import randint, uniform

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from ..common.randomness import sample_boolean, sample_log_uniform
from .fills import sample_color

FONT_DIRECTORY = Path(__file__).resolve().parents[2] / "node_modules" / "@expo-google-fonts" / "inter"
TEXT_LINE_COUNT = 60
ELEMENT_WEIGHTS = {"caption": 3, "heading": 2, "column": 3, "logo": 4, "plate": 3, "rules": 1, "dashes": 0.5}


@cache
def render_text_line(index: int) -> np.ndarray:
    """Returns the coverage of a line of random words, from cap height to baseline."""
    font = ImageFont.truetype(random.choice(sorted(FONT_DIRECTORY.glob("[4-9]*/*.ttf"))), 33)
    words = ["".join(random.choices(string.ascii_lowercase, k=randint(2, 9))) for _ in range(24)]
    text = (str.upper, str.title, str.capitalize)[index % 3](" ".join(words))
    image = Image.new("L", (2200, 24))
    ImageDraw.Draw(image).text((0, 24), text, 255, font, anchor="ls")
    return np.asarray(image)


def create_text_mask(height: int, length: int, line_count: int = 1) -> np.ndarray:
    pitch, alignment = round(height * uniform(1.35, 1.9)), random.choice([0, 0.5, 1])
    mask = np.zeros(((line_count - 1) * pitch + height, length), np.uint8)
    full_line, raggedness = randint(0, line_count - 1), random.choice([0, 0.1, 0.5])
    for line in range(line_count):
        line_length = length if line == full_line else round(length * (1 - uniform(0, raggedness)))
        source_length = round(line_length * 24 / height * uniform(0.9, 1.5))
        source = render_text_line(randint(1, TEXT_LINE_COUNT))[:, 2 : 2 + source_length]
        start = round((length - line_length) * alignment)
        resized = cv2.resize(source, (line_length, height), interpolation=cv2.INTER_AREA)
        mask[line * pitch : line * pitch + height, start : start + line_length] = resized
    return mask[:: random.choice([1, -1])]


def sample_ink(background: np.ndarray, min_contrast: float = 90) -> np.ndarray:
    """Returns a colour at least `min_contrast` away from `background`."""
    color = sample_color()
    return color if np.linalg.norm(color - background) >= min_contrast else sample_ink(background, min_contrast)


def colorize_mask(mask: np.ndarray, color: np.ndarray) -> np.ndarray:
    return np.dstack([np.broadcast_to(color.astype(np.uint8), (*mask.shape, 3)), mask])


def paste_sprite(view: np.ndarray, sprite: np.ndarray, row: int, column: int) -> None:
    region = view[row : row + sprite.shape[0], column : column + sprite.shape[1], :3]
    visible = sprite[: region.shape[0], : region.shape[1]].astype(np.float32)
    region[:] = region + (visible[..., :3] - region) * (visible[..., 3:] / 255)


def create_plate(height: int, length: int, background: np.ndarray, is_round: bool = False) -> np.ndarray:
    """Returns an outlined bar or badge, often lettered."""
    sprite = np.zeros((height, length, 4), np.uint8)
    color, inset, slant = background, 0, random.choice([0, 0, randint(0, min(height, length // 3))])
    for _ in range(randint(1, 3)):
        color = sample_ink(color, 60)
        right, bottom = length - 1 - inset, height - 1 - inset
        if is_round:
            box = ((length - 1) / 2, (height - 1) / 2), (right - inset, bottom - inset), 0
            cv2.ellipse(sprite, box, (*color, 255), cv2.FILLED)
        elif bottom >= inset:
            vertices = [(inset + slant, inset), (right - slant, inset), (right, bottom), (inset, bottom)]
            cv2.fillConvexPoly(sprite, np.array(vertices), (*color, 255))
        inset += randint(1, 6)
    if height >= 22 and sample_boolean(0.75):
        text = create_text_mask(randint(10, min(35, height // 2)), round(length * uniform(0.5, 0.85)))
        paste_sprite(sprite, colorize_mask(text, sample_ink(color)), (height - len(text)) // 2, length // 10)
    return sprite


def create_element(max_length: int, background: np.ndarray) -> np.ndarray:
    """Returns one random design element, at most `max_length` pixels long, that stands out from `background`."""
    kind = random.choices(list(ELEMENT_WEIGHTS), ELEMENT_WEIGHTS.values())[0]
    length = randint(max_length // 4, max_length)
    if kind == "logo":
        return create_plate(randint(35, 130), randint(35, 140), background, sample_boolean(0.5))
    if kind == "plate":
        return create_plate(round(sample_log_uniform(3, 110)), length, background)
    if kind == "caption":
        mask = create_text_mask(randint(8, 20), length, randint(1, 4))
    elif kind == "heading":
        mask = create_text_mask(randint(20, 60), randint(80, length + 80))
    elif kind == "column":
        mask = create_text_mask(round(sample_log_uniform(10, 40)), 160, randint(1, 9)).T
    elif kind == "rules":
        mask = np.tile(np.uint8(255) * (np.arange(length) % randint(25, 200) < randint(3, 24)), (160, 1))
    else:
        mask = np.tile(np.uint8(255) * (np.arange(length) % randint(10, 25) < randint(2, 8)), (randint(4, 25), 1))
    return colorize_mask(mask[:, :max_length], sample_ink(background))
