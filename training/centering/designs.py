"""Synthetic card designs whose outermost element along each edge is known. Lengths are in pixels of 0.1 mm."""

import random
from random import randint, uniform

import cv2
import numpy as np

from ..common.randomness import sample_boolean, sample_log_uniform
from .fills import create_fill, sample_color
from .sprites import colorize_mask, create_element, create_plate, create_text_mask, paste_sprite, sample_ink
from .strips import (
    BLEED_PIXELS,
    CORNER_INSET_PIXELS,
    EDGE_COUNT,
    PIXELS_PER_MM,
    SEGMENT_COUNT,
    STORED_DEPTH_COUNT,
    ElementKind,
    LabelledStrips,
    get_edge_view,
)

WIDTH, HEIGHT = 635 + 2 * BLEED_PIXELS, 889 + 2 * BLEED_PIXELS
# The frame's mask starts this far outside its line, which leaves room for a glow or a soft transition.
HALO = 12
FILL_KINDS = ["ink", "sheen", "foil", "picture"]
# Per layout: its frequency, and the frequencies of FILL_KINDS as its background.
LAYOUTS = {
    "border": (30, [7, 2, 1, 0]),
    "tinted_border": (13, [0, 1, 2, 4]),
    "soft_border": (5, [3, 1, 0, 0]),
    "ornate_frame": (25, [4, 3, 3, 1]),
    "frameless": (19, [6, 3, 1, 1]),
    "full_bleed": (8, [1, 1, 1, 6]),
}


def draw_frame_mask(insets: list[int], is_ornate: bool) -> tuple[np.ndarray, list[float]]:
    """Returns the frame's mask including its halo, and the share of each edge along which it reaches its inset."""
    mask = np.zeros((HEIGHT, WIDTH), np.uint8)
    left, right, top, bottom = (max(0, inset - HALO) for inset in insets)
    mask[top : HEIGHT - bottom, left : WIDTH - right] = 255
    panel = mask[top : HEIGHT - bottom, left : WIDTH - right]
    radius = random.choice([1, 1, randint(15, 70)])
    for corner in (panel, panel[::-1], panel[:, ::-1], panel[::-1, ::-1]):
        size = randint(20, 220) if is_ornate and sample_boolean(0.4) else radius
        distances = np.linspace(1, 0, size, endpoint=False) ** (1 if is_ornate and sample_boolean(0.5) else 2)
        corner[:size, :size][distances[:, None] + distances > 1] = 0
    for edge in range(EDGE_COUNT):
        view = get_edge_view(panel, edge)
        if is_ornate and sample_boolean(0.45):
            length = view.shape[1]
            rows, columns = np.ogrid[: randint(6, 45), :length]
            notch = np.abs(columns - uniform(0, length)) + rows < uniform(0.08, 0.36) * length
            view[: len(notch)][notch] = 0
    return mask, [(get_edge_view(panel, edge)[1] > 0).mean() for edge in range(EDGE_COUNT)]


def create_keyline_table(line_count: int, background: np.ndarray) -> np.ndarray:
    """Returns the RGBA of concentric lines for each distance from the outside of the frame's mask."""
    table = np.zeros((256, 4), np.uint8)
    if sample_boolean(0.15):
        opacities = uniform(30, 130) * np.exp((np.arange(HALO) - HALO) / uniform(1.5, 4))
        table[1 : HALO + 1] = colorize_mask(opacities.astype(np.uint8)[None], sample_color())[0]
    start, color = HALO + 1, background
    for _ in range(line_count):
        width, color = round(sample_log_uniform(1, 14)), sample_ink(color, 40)
        table[start : start + width] = (*color, random.choice([255, 255, randint(120, 255)]))
        start += width + random.choice([0, 0, randint(1, 14)])
    return table


def blend_images(background: np.ndarray, foreground: np.ndarray, opacity: np.ndarray) -> np.ndarray:
    return cv2.blendLinear(foreground, background, opacity, 1 - opacity)


def draw_frame(canvas: np.ndarray, mask: np.ndarray, layout: str, pictures: list[np.ndarray]) -> np.ndarray:
    distances = cv2.convertScaleAbs(cv2.distanceTransform(mask, cv2.DIST_C, 3))
    background = canvas[HEIGHT // 2, BLEED_PIXELS]
    line_counts = {"border": [0, 0, 0, 1, 1, 2, 3], "tinted_border": [0, 0, 0, 1], "ornate_frame": [1, 1, 2, 3, 4, 5]}
    line_count = random.choice(line_counts.get(layout, [0]))
    interior = create_fill(random.choices(FILL_KINDS, [2, 3, 1, 5])[0], (WIDTH, HEIGHT), pictures)
    if layout == "tinted_border":
        opacity, tint = uniform(0.15, 0.8), create_fill(random.choice(FILL_KINDS[:3]), (WIDTH, HEIGHT), pictures)
        interior, canvas = canvas, cv2.addWeighted(canvas, 1 - opacity, tint, opacity, 0)
    elif line_count > 0 and sample_boolean(0.3):
        interior = canvas
    elif sample_boolean(0.25):
        opacity = uniform(0.15, 0.5)
        interior = cv2.addWeighted(canvas, 1 - opacity, interior, opacity, 0)
    ramp_width = uniform(8, 2 * HALO) if layout == "soft_border" else 1
    ramp = ((np.arange(256, dtype=np.float32) - HALO - 0.5) / ramp_width + 0.5).clip(0, 1)
    canvas = blend_images(canvas, interior, cv2.LUT(distances, ramp * ramp * (3 - 2 * ramp)))
    if line_count == 0:
        return canvas
    table = create_keyline_table(line_count, background)
    keylines = cv2.applyColorMap(distances, table[:, None, :3].copy())
    return blend_images(canvas, keylines, cv2.LUT(distances, table[:, 3] / np.float32(255)))


def add_element(view: np.ndarray, depth: int, side_inset: int, max_height: int = HEIGHT) -> None:
    """Adds an element at `depth` that keeps `side_inset` from both adjacent edges."""
    room = view.shape[1] - 2 * side_inset
    sprite = create_element(room, view[depth, view.shape[1] // 2])[:max_height]
    position = random.choice([0, 0.5, 1, uniform(0, 1), uniform(0, 1)])
    paste_sprite(view, sprite, depth, side_inset + round(position * (room - sprite.shape[1])))


def add_border_intrusions(view: np.ndarray, inset: int, side_inset: int) -> None:
    """Adds what graders ignore in a border: small print, and a badge that breaks the frame."""
    length, background = view.shape[1], view[inset - 5, view.shape[1] // 2]
    if inset < BLEED_PIXELS + 40 and sample_boolean(0.2):
        text = create_text_mask(randint(6, 11), round(length * uniform(0.2, 0.65)))
        column = randint(side_inset, max(side_inset, length - side_inset - text.shape[1]))
        paste_sprite(view, colorize_mask(text, sample_ink(background)), inset - len(text) - randint(2, 8), column)
    if sample_boolean(0.22):
        badge = create_plate(randint(35, 110), randint(35, 130), background, sample_boolean(0.6))
        column = randint(side_inset, length - side_inset - badge.shape[1])
        paste_sprite(view, badge, inset - randint(2, 25), random.choice([side_inset, column]))


def add_bleeding_bands(canvas: np.ndarray, min_depth: int) -> None:
    """Adds bands that run off two opposite edges."""
    view = get_edge_view(canvas, randint(0, 3))
    for _ in range(randint(1, 3)):
        start = randint(min_depth, len(view) // 2)
        view[start : start + round(sample_log_uniform(4, 120))] = sample_color()


def extract_strips(canvas: np.ndarray, insets: list[int], has_foil: bool) -> np.ndarray:
    """Averages each edge's band in segments. Foil adds streaks of light and an etched pattern."""
    corner_inset = BLEED_PIXELS + CORNER_INSET_PIXELS
    bands = [get_edge_view(canvas, edge)[:STORED_DEPTH_COUNT, corner_inset:-corner_inset] for edge in range(EDGE_COUNT)]
    size = (SEGMENT_COUNT, STORED_DEPTH_COUNT)
    strips = np.stack([cv2.resize(band, size, interpolation=cv2.INTER_AREA) for band in bands]).swapaxes(1, 2)
    if not has_foil:
        return strips
    depths = np.arange(STORED_DEPTH_COUNT)
    is_foil = np.maximum(depths < np.array(insets)[:, None, None], random.choice([0, 0.5, 1]))
    phases = np.random.normal(0, sample_log_uniform(0.05, 2), (EDGE_COUNT, SEGMENT_COUNT, 1)).cumsum(1)
    etching = uniform(0, 0.1) * np.sin(depths * uniform(0.8, 2.8) + phases) * randint(0, 1)
    etching = etching + np.random.normal(0, uniform(0, 0.07), etching.shape)
    streak_noise = np.random.normal(0, uniform(0, 0.25), (EDGE_COUNT, randint(5, 40), 3))
    streaks = cv2.resize(streak_noise + streak_noise[..., :1], (SEGMENT_COUNT, EDGE_COUNT))[:, :, None] * 0.7
    return (strips * (1 + is_foil[..., None] * (etching[..., None] + streaks))).clip(0, 255).astype(np.uint8)


def create_design(pictures: list[np.ndarray]) -> LabelledStrips:
    layout = random.choices(list(LAYOUTS), [frequency for frequency, _ in LAYOUTS.values()])[0]
    fill_kind = random.choices(FILL_KINDS, LAYOUTS[layout][1])[0]
    canvas = create_fill(fill_kind, (WIDTH, HEIGHT), pictures)
    margin = random.triangular(14, 52, 27) if sample_boolean(0.88) else uniform(40, 80)
    cross_margin = margin if sample_boolean(0.6) else np.clip(margin + random.gauss(0, 9), 14, 80)
    insets = [BLEED_PIXELS + round(value) for value in (margin, margin, cross_margin, cross_margin)]
    kinds = [ElementKind.ABSENT] * EDGE_COUNT
    is_framed, is_ornate = layout not in ("frameless", "full_bleed"), layout == "ornate_frame"
    # A frame can leave room for a caption along one edge, or run off the card.
    frame_insets = list(insets)
    if layout in ("border", "ornate_frame"):
        for edge in range(EDGE_COUNT):
            if sample_boolean(0.1 if is_ornate else 0.05):
                frame_insets[edge] += round(sample_log_uniform(20, 130))
                insets[edge] -= random.choice([0, randint(0, (insets[edge] - BLEED_PIXELS) // 2)])
        if sample_boolean(0.1):
            for edge in random.choice([(0,), (1,), (2,), (3,), (0, 1), (2, 3)]):
                frame_insets[edge] = 0
    if is_framed:
        mask, coverages = draw_frame_mask(frame_insets, is_ornate)
        canvas = draw_frame(canvas, mask, layout, pictures)
    elif sample_boolean(0.35):
        add_bleeding_bands(canvas, max(insets) + 25)
    max_element_count = random.choice([0, 2, 3, 3])
    for edge in range(EDGE_COUNT):
        view, inset, side_inset = get_edge_view(canvas, edge), insets[edge], insets[edge ^ 2]
        if is_framed and frame_insets[edge] == inset:
            is_border = not is_ornate or coverages[edge] > 0.8
            sharp_kind = ElementKind.BORDER if is_border else ElementKind.FRAGMENT
            kinds[edge] = ElementKind.SOFT_BORDER if layout == "soft_border" else sharp_kind
            add_border_intrusions(view, inset, side_inset)
        elif frame_insets[edge] > 0 and (is_framed or sample_boolean(0.15 if layout == "full_bleed" else 0.93)):
            kinds[edge] = ElementKind.FRAGMENT
            for _ in range(randint(1, 2)):
                add_element(view, inset, side_inset, frame_insets[edge] - inset - 4 if is_framed else HEIGHT)
        for _ in range(randint(0, max_element_count) if kinds[edge] != ElementKind.ABSENT else 0):
            depth = frame_insets[edge] + (0 if sample_boolean(0.08) else round(sample_log_uniform(5, 80)))
            add_element(view, depth, side_inset + round(sample_log_uniform(5, 60)))
    has_foil = fill_kind != "ink" and sample_boolean(0.5)
    foil_insets = frame_insets if layout in ("border", "tinted_border") else [STORED_DEPTH_COUNT] * EDGE_COUNT
    depths_mm = [(inset - BLEED_PIXELS) / PIXELS_PER_MM for inset in insets]
    return LabelledStrips(extract_strips(canvas, foil_insets, has_foil), depths_mm, kinds)
