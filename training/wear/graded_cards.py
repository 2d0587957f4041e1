"""The graded cards that exportCards.ts wrote."""

import json
from dataclasses import dataclass

import cv2
import torch
from torch import Tensor

from .options import OUTPUT_DIRECTORY


@dataclass
class GradedCard:
    grade: float
    card_family: str | None
    fold_index: int
    # 8-bit images shaped (1, 3, height, width).
    sides: list[Tensor]
    source_pixels_per_mm: float


def read_side(image_path: str) -> Tensor:
    return torch.from_numpy(cv2.imread(str(OUTPUT_DIRECTORY / image_path), cv2.IMREAD_COLOR_RGB)).permute(2, 0, 1)[None]


def load_graded_cards() -> list[GradedCard]:
    return [
        GradedCard(
            row["grade"],
            row.get("cardFamily"),
            row["foldIndex"],
            [read_side(side["imagePath"]) for side in row["sides"]],
            min(side["capture"]["sourcePixelsPerMm"] for side in row["sides"]),
        )
        for row in json.loads((OUTPUT_DIRECTORY / "cards.json").read_text())
        if row["sides"]
    ]
