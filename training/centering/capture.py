"""Cuts designs off-centre and simulates photographing them. Tensors are (card, edge, channel, segment, depth)."""

from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from .strips import BLEED_PIXELS, EDGE_COUNT, PIXELS_PER_MM, STORED_DEPTH_COUNT, ElementKind, LabelledStrips

LUMA_WEIGHTS = torch.tensor([0.299, 0.587, 0.114]).view(3, 1, 1)
MAX_OUTLINE_ERROR_MM = 0.9


@dataclass
class Batch:
    colors: Tensor  # From 0 to 1.
    frame_depths_mm: Tensor  # (card, edge)
    kinds: Tensor  # (card, edge)
    cut_depths_mm: Tensor  # (card, edge, segment)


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


def sample_print_shifts(depths_mm: Tensor, kinds: Tensor) -> Tensor:
    """Returns (card, edge) shifts, opposite on opposite edges. Bordered cards are often badly miscut."""
    per_axis = Sampler(len(kinds), 2)
    margins = depths_mm[:, ::2]
    is_bordered = (kinds <= ElementKind.SOFT_BORDER).all(1, keepdim=True)
    is_miscut = per_axis.draw_uniform(0, 1) < torch.where(is_bordered, 0.35, 0.04)
    shifts = torch.where(is_miscut, margins * per_axis.draw_uniform(-0.86, 0.86), 0.4 * per_axis.draw_normal())
    shifts = shifts.clamp(0.3 - margins, margins - 0.3)
    return torch.stack([shifts, -shifts], 2).flatten(1)


def sample_curves(card_count: int, segment_count: int, deviation_mm: Tensor) -> Tensor:
    """Returns random skews and bows with a mean of zero along each edge."""
    per_edge = Sampler(card_count, EDGE_COUNT, 1, 1, 1)
    positions = torch.linspace(-1, 1, segment_count)[:, None]
    return deviation_mm * (per_edge.draw_normal() * positions + per_edge.draw_normal() * (positions**2 - 1 / 3))


def render_surroundings(depths_mm: Tensor) -> Tensor:
    """Returns a table with grain, a holder's ridges and the card's shadows at `depths_mm` from the cut."""
    card_count, _, _, segment_count, depth_count = depths_mm.shape
    per_card, per_edge = Sampler(card_count, 1, 1, 1, 1), Sampler(card_count, EDGE_COUNT, 1, 1, 1)
    tint = torch.randn(card_count, 1, 3, 1, 1) * per_card.draw_log_uniform(0.01, 0.6)
    color = (per_card.draw_uniform(0.02, 0.98) + tint).clamp(0.02, 1)
    grain = 0
    for cell_counts in ((2, depth_count // 4), (segment_count, depth_count // 8)):
        noise = functional.interpolate(torch.randn(card_count, EDGE_COUNT, *cell_counts), depths_mm.shape[3:], mode="bilinear")
        grain = grain + noise[:, :, None] * per_card.draw_log_uniform(0.003, 0.15)
    table = color * (1 + grain)
    has_holder = per_card.draw_boolean(0.25)
    for _ in range(2):
        half_width = per_edge.draw_log_uniform(0.04, 0.5)
        distance = (depths_mm + half_width + per_edge.draw_uniform(0.1, 1.3)).abs()
        presence = (sample_curves(card_count, segment_count, torch.ones(1)) * 3 + 1).clamp(0, 1) * has_holder
        opacity = torch.sigmoid((half_width - distance) / 0.03) * presence * per_edge.draw_uniform(0, 0.8)
        table = table.lerp(per_edge.draw_uniform(0, 1), opacity)
    # Light that bounces between table and card deepens the table's own hue.
    exponent = 1 + per_card.draw_uniform(0, 1) * (1 - color / color.amax(2, keepdim=True))
    for probability, max_width_mm, max_softness_mm in ((0.55, 0.9, 0.4), (0.3, 0.2, 0.06)):
        reach = depths_mm + per_edge.draw_uniform(-0.2 * max_width_mm, max_width_mm)
        coverage = torch.sigmoid(reach / per_edge.draw_log_uniform(0.02, max_softness_mm))
        opacity = per_edge.draw_uniform(0.1, 0.75) * per_edge.draw_boolean(probability)
        table = table * (1 - opacity * coverage) ** exponent
    return table


def add_cut_edge(colors: Tensor, depths_mm: Tensor, bin_mm: float) -> Tensor:
    """Adds the bright bevel and chips of a cut edge, and the surroundings beyond it."""
    card_count, _, _, segment_count, _ = colors.shape
    per_edge, per_segment = Sampler(card_count, EDGE_COUNT, 1, 1, 1), Sampler(card_count, EDGE_COUNT, 1, segment_count, 1)
    is_chipped = per_segment.draw_boolean(0.25) & per_edge.draw_boolean(0.25)
    bevel_mm = per_edge.draw_uniform(0.03, 0.16) + is_chipped * per_segment.draw_log_uniform(0.05, 0.6)
    opacity = per_edge.draw_uniform(0, 1) * per_edge.draw_boolean(0.45) * per_segment.draw_uniform(0.6, 1)
    colors = colors.lerp(per_edge.draw_uniform(0.6, 1.1), opacity * ((bevel_mm - depths_mm) / bin_mm + 0.5).clamp(0, 1))
    return render_surroundings(depths_mm).lerp(colors, (depths_mm / bin_mm + 0.5).clamp(0, 1))


def simulate_camera(colors: Tensor, depths_mm: Tensor) -> Tensor:
    """Applies exposure, haze, noise, defocus, chroma subsampling and sharpening."""
    card_count = len(colors)
    per_card = Sampler(card_count, 1, 1, 1, 1)
    gains = per_card.draw_uniform(0.55, 1.15) * (1 + 0.05 * torch.randn(card_count, 1, 3, 1, 1))
    gains = gains * (1 + 0.07 * torch.randn(card_count, EDGE_COUNT, 1, 1, 1))
    colors = torch.addcmul(per_card.draw_log_uniform(0.003, 0.2), colors, gains)
    luma = (colors * LUMA_WEIGHTS).sum(2, keepdim=True)
    sigma_mm = 0.02 + 0.2 * torch.rand(card_count, 1, 1) ** 3
    kernel, wide_kernel = (torch.softmax(-0.5 * ((depths_mm[:, None] - depths_mm) / (scale * sigma_mm)) ** 2, 1) for scale in (1, 1.8))
    sharpening = (torch.rand(card_count, 1, 1) * 2.5 - 1.3).clamp(min=0)
    noisy_luma = luma + torch.randn_like(luma) * per_card.draw_log_uniform(0.001, 0.015)
    blurred_luma = (noisy_luma.flatten(1, 3) @ (kernel + sharpening * (kernel - wide_kernel))).view_as(luma)
    return (((colors - luma).flatten(1, 3) @ wide_kernel).view_as(colors) + blurred_luma).clamp_(0, 1)


def capture_batch(cards: list[LabelledStrips], depths_mm: Tensor, segment_count: int) -> Batch:
    """Returns augmented strips sampled at `depths_mm` from a slightly wrong outline."""
    card_count = len(cards)
    per_card, per_edge = Sampler(card_count, 1, 1, 1, 1), Sampler(card_count, EDGE_COUNT, 1, 1, 1)
    label_depths = torch.tensor([card.depths_mm for card in cards], dtype=torch.float32)
    kinds = torch.tensor([card.kinds for card in cards])
    is_synthetic = torch.tensor([not card.is_photo for card in cards]).view(per_card.shape)
    # A digital image or a tight crop shows nothing beyond the card, and its outline is the image's border.
    has_surroundings = is_synthetic & per_card.draw_boolean(0.95)
    error_scale = per_card.draw_log_uniform(0.04, 0.4) * has_surroundings
    outline_errors = (error_scale * per_edge.draw_normal()).clamp(-MAX_OUTLINE_ERROR_MM, MAX_OUTLINE_ERROR_MM)
    cut_depths = outline_errors + sample_curves(card_count, segment_count, 0.4 * error_scale)
    shifts = torch.where(is_synthetic, sample_print_shifts(label_depths, kinds).view(per_edge.shape), 0.12 * per_edge.draw_normal())
    shifts = shifts + outline_errors
    scales = torch.where(is_synthetic, 1, per_card.draw_log_uniform(0.8, 1.3) * per_edge.draw_log_uniform(0.88, 1.14))
    print_curves = sample_curves(card_count, segment_count, per_card.draw_log_uniform(0.005, 0.08))

    source_depths = (depths_mm - shifts - print_curves) / scales
    grid_x = 2 * (source_depths * PIXELS_PER_MM + BLEED_PIXELS) / STORED_DEPTH_COUNT - 1
    positions = (2 * torch.arange(segment_count)[:, None] + 1) / segment_count - 1
    grid_y = (positions * per_edge.draw_normal().sign()).expand_as(grid_x)
    grid = torch.stack([grid_x, grid_y], -1).flatten(0, 2)
    stored = torch.from_numpy(np.concatenate([card.colors for card in cards])).permute(0, 3, 1, 2).float()
    colors = functional.grid_sample(stored, grid, padding_mode="border", align_corners=False).div_(255)
    colors = colors.unflatten(0, (card_count, EDGE_COUNT))

    near_count = int((depths_mm < 1.6).sum())
    near = colors[..., :near_count]
    with_edge = add_cut_edge(near, depths_mm[:near_count] - cut_depths, float(depths_mm[1] - depths_mm[0]))
    near.copy_(torch.where(has_surroundings, with_edge, near))
    colors = simulate_camera(colors[:, :, torch.randperm(3)], depths_mm)
    frame_depths = label_depths * scales.flatten(1) + shifts.flatten(1)
    return Batch(colors, frame_depths, kinds, cut_depths.flatten(2))
