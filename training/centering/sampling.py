"""Random tensors for augmentation, shaped (card, edge, channel, segment, depth)."""

import torch
from torch import Tensor

from .strips import EDGE_COUNT


class Sampler:
    """Draws random tensors of one shape."""

    def __init__(self, *shape: int) -> None:
        self.shape = shape

    def draw_uniform(self, minimum: float, maximum: float) -> Tensor:
        return torch.empty(self.shape).uniform_(minimum, maximum)

    def draw_log_uniform(self, minimum: float, maximum: float) -> Tensor:
        return minimum * (maximum / minimum) ** torch.rand(self.shape)

    def draw_normal(self) -> Tensor:
        return torch.randn(self.shape)

    def draw_boolean(self, probability: float) -> Tensor:
        return torch.rand(self.shape) < probability


def sample_curves(card_count: int, segment_count: int, deviation_mm: Tensor) -> Tensor:
    """Returns random skews and bows with a mean of zero along each edge."""
    per_edge = Sampler(card_count, EDGE_COUNT, 1, 1, 1)
    positions = torch.linspace(-1, 1, segment_count)[:, None]
    return deviation_mm * (per_edge.draw_normal() * positions + per_edge.draw_normal() * (positions**2 - 1 / 3))
