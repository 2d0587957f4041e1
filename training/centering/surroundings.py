"""What lies beyond a card's cut edge. Tensors are (card, edge, channel, segment, depth)."""

import torch
from torch import Tensor
from torch.nn import functional

from .sampling import Sampler, sample_curves
from .strips import EDGE_COUNT

HOLDER_BAND_COUNT = 5


class Surroundings:
    """A table with the card's shadows on it and, for some cards, the gap and rails of a holder."""

    def __init__(self, card_count: int) -> None:
        self.per_card, self.per_edge = Sampler(card_count, 1, 1, 1, 1), Sampler(card_count, EDGE_COUNT, 1, 1, 1)
        self.has_holder = self.per_card.draw_boolean(0.4)
        band_widths = [self.per_edge.draw_log_uniform(0.06, 0.8) for _ in range(HOLDER_BAND_COUNT)]
        self.band_ends_mm = torch.stack(band_widths).cumsum(0)
        self.has_shadow = self.per_edge.draw_boolean(0.55)
        self.shadow_reach_mm = self.per_edge.draw_uniform(-0.15, 0.9)

    def sample_false_edge_distances(self) -> Tensor:
        """Returns, per edge, the distance to a line that a detector can mistake for the cut edge."""
        rail_mm = self.band_ends_mm.gather(0, torch.randint(HOLDER_BAND_COUNT, (1, *self.per_edge.shape)))[0]
        return torch.where(self.has_holder, rail_mm, self.shadow_reach_mm * self.has_shadow)

    def add_holder(self, table: Tensor, depths_mm: Tensor) -> Tensor:
        card_count, _, _, segment_count, _ = depths_mm.shape
        rail_depths = depths_mm + sample_curves(card_count, segment_count, self.per_card.draw_uniform(0, 0.1))
        per_segment = Sampler(card_count, EDGE_COUNT, 1, segment_count, 1)
        contrast = self.per_card.draw_uniform(0.3, 1.5) * self.has_holder
        image = table
        for end_mm in self.band_ends_mm.flip(0):
            level = self.per_edge.draw_uniform(-0.3, 1.2).clamp(0.02, 1) * per_segment.draw_uniform(0.85, 1)
            band = table.lerp(level, (contrast * self.per_edge.draw_uniform(0.3, 1)).clamp(max=1))
            image = image.lerp(band, torch.sigmoid((rail_depths + end_mm) / 0.02))
        return image

    def render(self, depths_mm: Tensor) -> Tensor:
        """Returns the colours at `depths_mm` from the cut edge."""
        card_count, _, _, segment_count, depth_count = depths_mm.shape
        per_card, per_edge = self.per_card, self.per_edge
        tint = torch.randn(card_count, 1, 3, 1, 1) * per_card.draw_log_uniform(0.015, 0.7)
        color = (per_card.draw_uniform(0.02, 0.98) + tint * torch.where(self.has_holder, 0.3, 1)).clamp(0.02, 1)
        table = color
        for cell_counts in ((2, depth_count // 4), (segment_count, depth_count // 8)):
            noise = torch.randn(card_count, EDGE_COUNT, *cell_counts)
            grain = functional.interpolate(noise, (segment_count, depth_count), mode="bilinear")[:, :, None]
            table = table * (1 + grain * per_card.draw_log_uniform(0.002, 0.15))
        # Light that bounces between table and card deepens the table's own hue.
        exponent = 1 + per_card.draw_uniform(-0.5, 1).clamp(min=0) * (1 - color / color.amax(2, keepdim=True))
        cast_shadow = (self.has_shadow, self.shadow_reach_mm, 0.4)
        contact_shadow = (per_edge.draw_boolean(0.3), per_edge.draw_uniform(0, 0.2), 0.06)
        for is_present, reach_mm, max_softness_mm in (cast_shadow, contact_shadow):
            coverage = torch.sigmoid((depths_mm + reach_mm) / per_edge.draw_log_uniform(0.01, max_softness_mm))
            table = table.lerp(table * per_edge.draw_uniform(0.25, 0.9) ** exponent, coverage * is_present)
        return self.add_holder(table, depths_mm)
