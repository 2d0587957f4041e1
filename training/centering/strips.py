"""The band along each card edge, and its label. The constants match packages/vision/src/centering."""

from dataclasses import dataclass
from enum import IntEnum

import numpy as np
import torch

EDGE_COUNT = 4  # Left, right, top, bottom.
SEGMENT_COUNT = 48
PIXELS_PER_MM = 10
CORNER_INSET_PIXELS = 20
# Stored strips reach this far outside the card, so that the print can be shifted against the cut.
BLEED_PIXELS = 30
STORED_DEPTH_COUNT = 170

FRAME_BIN_MM = 0.1
FRAME_DEPTHS_MM = -0.75 + FRAME_BIN_MM * torch.arange(112)
CUT_SEGMENT_COUNT = 16
CUT_BIN_MM = 0.05
CUT_DEPTHS_MM = -1.375 + CUT_BIN_MM * torch.arange(96)


class ElementKind(IntEnum):
    """What the outermost design element along an edge is."""

    BORDER = 0
    SOFT_BORDER = 1
    FRAGMENT = 2  # A logo, text or part of a frame.
    ABSENT = 3


@dataclass
class LabelledStrips:
    colors: np.ndarray  # uint8 (edge, segment, depth, channel)
    depths_mm: list[float]
    kinds: list[ElementKind]


def get_edge_view(image: np.ndarray, edge: int) -> np.ndarray:
    """Returns a view of `image` indexed by depth from `edge`, then by position along it."""
    view = image.swapaxes(0, 1) if edge < 2 else image
    return view[::-1] if edge % 2 else view
