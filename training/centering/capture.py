"""Cuts designs off-centre and simulates photographing them. Tensors are (card, edge, channel, segment, depth)."""

from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from .sampling import Sampler, sample_curves
from .strips import BLEED_PIXELS, EDGE_COUNT, PIXELS_PER_MM, STORED_DEPTH_COUNT, ElementKind, LabelledStrips
from .surroundings import Surroundings

LUMA_WEIGHTS = torch.tensor([0.299, 0.587, 0.114]).view(3, 1, 1)
# Depth of the true cut edge from the outline. An outline errs outwards, onto a holder, further than inwards.
CUT_DEPTH_RANGE_MM = (-0.9, 1.9)
# The cut edge and its chips never reach deeper than this.
MAX_EDGE_EFFECT_DEPTH_MM = 2.5


@dataclass
class Batch:
    colors: Tensor  # From 0 to 1.
    frame_depths_mm: Tensor  # (card, edge)
    kinds: Tensor  # (card, edge)
    cut_depths_mm: Tensor  # (card, edge, segment)


def sample_print_shifts(depths_mm: Tensor, kinds: Tensor) -> Tensor:
    """Returns (card, edge) shifts, opposite on opposite edges. Bordered cards are often badly miscut."""
    per_axis = Sampler(len(kinds), 2)
    margins = depths_mm.unflatten(1, (2, 2)).amin(2)
    is_bordered = (kinds <= ElementKind.SOFT_BORDER).all(1, keepdim=True)
    is_miscut = per_axis.draw_uniform(0, 1) < torch.where(is_bordered, 0.35, 0.04)
    shifts = torch.where(is_miscut, margins * per_axis.draw_uniform(-0.86, 0.86), 0.4 * per_axis.draw_normal())
    shifts = shifts.clamp(0.3 - margins, margins - 0.3)
    return torch.stack([shifts, -shifts], 2).flatten(1)


def add_cut_edge(colors: Tensor, depths_mm: Tensor, bin_mm: float, surroundings: Surroundings) -> Tensor:
    """Adds the bright bevel and chips of a cut edge, and the surroundings beyond it."""
    card_count, _, _, segment_count, _ = colors.shape
    per_edge = Sampler(card_count, EDGE_COUNT, 1, 1, 1)
    per_segment = Sampler(card_count, EDGE_COUNT, 1, segment_count, 1)
    is_chipped = per_segment.draw_boolean(0.25) & per_edge.draw_boolean(0.25)
    bevel_mm = per_edge.draw_uniform(0.03, 0.16) + is_chipped * per_segment.draw_log_uniform(0.05, 0.6)
    opacity = per_edge.draw_uniform(0, 1) * per_edge.draw_boolean(0.45) * per_segment.draw_uniform(0.6, 1)
    colors = colors.lerp(per_edge.draw_uniform(0.6, 1.1), opacity * ((bevel_mm - depths_mm) / bin_mm + 0.5).clamp(0, 1))
    return surroundings.render(depths_mm).lerp(colors, (depths_mm / bin_mm + 0.5).clamp(0, 1))


def simulate_camera(colors: Tensor, depths_mm: Tensor) -> Tensor:
    """Applies exposure, haze, noise, defocus, chroma subsampling and sharpening."""
    card_count = len(colors)
    per_card = Sampler(card_count, 1, 1, 1, 1)
    gains = per_card.draw_uniform(0.55, 1.15) * (1 + 0.05 * torch.randn(card_count, 1, 3, 1, 1))
    gains = gains * (1 + 0.07 * torch.randn(card_count, EDGE_COUNT, 1, 1, 1))
    colors = torch.addcmul(per_card.draw_log_uniform(0.003, 0.2), colors, gains)
    luma = (colors * LUMA_WEIGHTS).sum(2, keepdim=True)
    sigma_mm = 0.02 + 0.2 * torch.rand(card_count, 1, 1) ** 3
    exponents = -0.5 * ((depths_mm[:, None] - depths_mm) / sigma_mm) ** 2
    kernel, wide_kernel = exponents.softmax(1), (exponents / 3).softmax(1)
    sharpening = (torch.rand(card_count, 1, 1) * 2.5 - 1.3).clamp(min=0)
    noisy_luma = luma + torch.randn_like(luma) * per_card.draw_log_uniform(0.001, 0.015)
    blurred_luma = (noisy_luma.flatten(1, 3) @ (kernel + sharpening * (kernel - wide_kernel))).view_as(luma)
    return (((colors - luma).flatten(1, 3) @ wide_kernel).view_as(colors) + blurred_luma).clamp_(0, 1)


def capture_batch(
    cards: list[LabelledStrips], depths_mm: Tensor, segment_count: int, false_edge_probability: float
) -> Batch:
    """Returns strips sampled at `depths_mm` from an inexact outline, which at times follows a rail or a shadow."""
    card_count = len(cards)
    per_card, per_edge = Sampler(card_count, 1, 1, 1, 1), Sampler(card_count, EDGE_COUNT, 1, 1, 1)
    label_depths = torch.tensor([card.depths_mm for card in cards], dtype=torch.float32)
    kinds = torch.tensor([card.kinds for card in cards])
    surroundings = Surroundings(card_count)
    # A digital image or a tight crop shows nothing beyond the card, and its outline is the image's border.
    has_surroundings = per_card.draw_boolean(0.95)
    error_scale = per_card.draw_log_uniform(0.02, 0.35) * has_surroundings
    is_false_edge = per_edge.draw_boolean(false_edge_probability) & has_surroundings
    outline_errors = error_scale * per_edge.draw_normal() + is_false_edge * surroundings.sample_false_edge_distances()
    outline_errors = outline_errors.clamp(*CUT_DEPTH_RANGE_MM)
    cut_depths = outline_errors + sample_curves(card_count, segment_count, 0.6 * error_scale)
    shifts = sample_print_shifts(label_depths, kinds).view(per_edge.shape) + outline_errors
    print_curves = sample_curves(card_count, segment_count, per_card.draw_log_uniform(0.005, 0.08))

    grid_x = 2 * ((depths_mm - shifts - print_curves) * PIXELS_PER_MM + BLEED_PIXELS) / STORED_DEPTH_COUNT - 1
    positions = (2 * torch.arange(segment_count)[:, None] + 1) / segment_count - 1
    grid_y = (positions * per_edge.draw_normal().sign()).expand_as(grid_x)
    grid = torch.stack([grid_x, grid_y], -1).flatten(0, 2)
    stored = torch.from_numpy(np.concatenate([card.colors for card in cards])).permute(0, 3, 1, 2).float()
    colors = functional.grid_sample(stored, grid, padding_mode="border", align_corners=False).div_(255)
    colors = colors.unflatten(0, (card_count, EDGE_COUNT))

    near_count = int((depths_mm < MAX_EDGE_EFFECT_DEPTH_MM).sum())
    near, bin_mm = colors[..., :near_count], float(depths_mm[1] - depths_mm[0])
    with_edge = add_cut_edge(near, depths_mm[:near_count] - cut_depths, bin_mm, surroundings)
    near.copy_(torch.where(has_surroundings, with_edge, near))
    colors = simulate_camera(colors[:, :, torch.randperm(3)], depths_mm)
    return Batch(colors, label_depths + shifts.flatten(1), kinds, cut_depths.flatten(2))
