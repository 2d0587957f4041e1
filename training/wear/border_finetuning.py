"""Multiple-instance learning of edge and corner wear from cards that have only an overall grade."""

import cv2
import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from .graded_cards import GradedCard
from .losses import Losses, Sample, compute_border_losses, stack_images
from .networks import CORNER_AREA_UNIT_MM2, BorderNetwork, crop_corners, crop_edges
from .synthesis.artwork import ArtworkLibrary
from .synthesis.border_wear import (
    EDGE_SAMPLE_SHAPE,
    synthesize_corner,
    synthesize_edge,
    whiten_real_corner,
    whiten_real_edge,
)
from .synthesis.capture import simulate_capture
from .synthesis.sampler import ByteImage, Sampler

CARD_BATCH_SIZE = 4
PAINTED_BATCH_SIZE = 10
WHITENED_BATCH_SIZE = 4
MIN_CLEAN_GRADE = 9
MIN_SHARP_PIXELS_PER_MM = 7
EDGE_SEGMENT_PIXELS = 224
OUTLINE_JITTER_PIXELS = 1.5
# A card can be graded down for damage that no photo shows, so too high an estimate is penalized less than too low a one.
OVERESTIMATE_WEIGHT = 0.4
GRADE_LOSS_WEIGHT = 0.7
IS_DIE_CUT_BY_FAMILY = {"pokemon": True, "sports": False}


def augment_crops(sampler: Sampler, crops: list[ByteImage], source_pixels_per_mm: float) -> list[ByteImage]:
    """Shifts each crop as an outline error would, and photographs them all again under one set of conditions."""
    shifted_crops = [
        cv2.warpAffine(
            np.ascontiguousarray(crop),
            np.array(
                [[1, 0, sampler.gauss(0, OUTLINE_JITTER_PIXELS)], [0, 1, sampler.gauss(0, OUTLINE_JITTER_PIXELS)]]
            ),
            crop.shape[1::-1],
            flags=cv2.INTER_NEAREST,
            borderMode=cv2.BORDER_REPLICATE,
        )
        for crop in crops
    ]
    # In the graded sets, worn cards have the sharper photos. Degrading those keeps sharpness from predicting the grade.
    low_resolution_probability = 0.25 if source_pixels_per_mm > MIN_SHARP_PIXELS_PER_MM else 0
    return np.hsplit(
        simulate_capture(sampler, np.hstack(shifted_crops).astype(np.float32) / 255, low_resolution_probability),
        len(crops),
    )


def sample_side_crops(sampler: Sampler, side: Tensor) -> tuple[list[ByteImage], list[ByteImage]]:
    """Returns a random segment of each edge, and the four corners."""
    strips = [strip.permute(1, 2, 0).numpy() for pair in crop_edges(side) for strip in pair]
    segments = [
        sampler.sample_crop(strip, (len(strip), EDGE_SEGMENT_PIXELS))[:, :: sampler.choice((1, -1))] for strip in strips
    ]
    patches = [patch.permute(sampler.choice(((1, 2, 0), (2, 1, 0)))).numpy() for patch in crop_corners(side)]
    return segments, patches


class BorderFinetuning(nn.Module):
    """Links the measured sizes to the grade by a monotone function, while painted wear keeps the sizes in millimetres."""

    LEARNING_RATE = 6e-4

    def __init__(self, sampler: Sampler, library: ArtworkLibrary, cards: list[GradedCard]) -> None:
        super().__init__()
        self.sampler, self.library, self.cards = sampler, library, cards
        self.clean_cards = [
            card
            for card in cards
            if card.grade >= MIN_CLEAN_GRADE
            and card.source_pixels_per_mm > MIN_SHARP_PIXELS_PER_MM
            and card.card_family in IS_DIE_CUT_BY_FAMILY
        ]
        self.network = BorderNetwork()
        self.log_weights = nn.Parameter(torch.tensor([0.3, 0.35, 0.9]).log())

    def estimate_grade(self, edges: Tensor, corners: Tensor, is_die_cut: bool) -> Tensor:
        edge_wear = torch.log1p(edges.sum(1).mean() / 0.004)
        corner_wear = torch.log1p(corners[:, 0].mean() / CORNER_AREA_UNIT_MM2)
        rounding = functional.softplus(corners[:, 1].mean() - 0.25, beta=10) * (not is_die_cut)
        return 1 + 9 * torch.exp(-torch.stack([edge_wear, corner_wear, rounding]) @ self.log_weights.exp())

    def whiten_clean_card(self) -> tuple[Sample, Sample]:
        """Paints wear on a clean card's edge and corner, so that its scanner or background cannot signal a high grade."""
        card = self.sampler.choice(self.clean_cards)
        segment, patch = (
            np.ascontiguousarray(self.sampler.choice(group), np.float32) / 255
            for group in sample_side_crops(self.sampler, self.sampler.choice(card.sides))
        )
        return (
            whiten_real_edge(self.sampler, self.sampler.sample_crop(segment, EDGE_SAMPLE_SHAPE)),
            whiten_real_corner(self.sampler, patch, IS_DIE_CUT_BY_FAMILY[card.card_family]),
        )

    def compute_losses(self) -> Losses:
        # Batches this small and mixed would corrupt the normalization statistics.
        self.network.eval()
        cards = self.sampler.sample(self.cards, CARD_BATCH_SIZE)
        crops = [
            [
                augment_crops(self.sampler, group, card.source_pixels_per_mm)
                for group in sample_side_crops(self.sampler, side)
            ]
            for card in cards
            for side in card.sides
        ]
        crop_counts = [4 * len(card.sides) for card in cards]
        edges_by_card = self.network.measure_edges(
            stack_images([crop for segments, _ in crops for crop in segments])
        ).split(crop_counts)
        corners_by_card = self.network.measure_corners(
            stack_images([crop for _, patches in crops for crop in patches])
        ).split(crop_counts)
        grade_loss, cut_loss, clean_loss = torch.zeros(3)
        for card, edges, corners in zip(cards, edges_by_card, corners_by_card):
            die_cut_logit = corners[:, 2].mean()
            is_die_cut = IS_DIE_CUT_BY_FAMILY.get(card.card_family, bool(die_cut_logit > 0))
            grade = self.estimate_grade(edges, corners, is_die_cut)
            weight = OVERESTIMATE_WEIGHT if grade > card.grade else 1
            grade_loss = grade_loss + weight * functional.smooth_l1_loss(grade, torch.tensor(float(card.grade)))
            if card.grade >= MIN_CLEAN_GRADE:
                clean_loss = (
                    clean_loss
                    + torch.log1p(edges.sum(1).mean() / 0.004)
                    + torch.log1p(corners[:, 0].mean() / CORNER_AREA_UNIT_MM2)
                )
            cut_loss = cut_loss + functional.binary_cross_entropy_with_logits(
                die_cut_logit, torch.tensor(float(is_die_cut))
            )
        samples = [
            (synthesize_edge(self.sampler, self.library), synthesize_corner(self.sampler, self.library))
            for _ in range(PAINTED_BATCH_SIZE)
        ]
        samples += [self.whiten_clean_card() for _ in range(WHITENED_BATCH_SIZE)]
        return {
            "grade": GRADE_LOSS_WEIGHT * grade_loss / len(cards),
            "clean": 0.5 * clean_loss / len(cards),
            "real_die_cut": 0.2 * cut_loss / len(cards),
            **compute_border_losses(self.network, *zip(*samples)),
        }
