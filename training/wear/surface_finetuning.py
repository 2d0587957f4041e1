"""Teaches the surface network real cards: the print that it mistakes for damage, and the damage on low-grade cards."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from .graded_cards import GradedCard
from .layout import SURFACE_CELL_PIXELS
from .losses import Losses, Sample, compute_surface_losses, stack_images
from .networks import SurfaceNetwork, crop_surface
from .synthesis.artwork import ArtworkLibrary, crop_texture
from .synthesis.capture import simulate_capture
from .synthesis.folds import paint_fold
from .synthesis.sampler import ByteImage, Sampler
from .synthesis.surface_wear import SURFACE_SAMPLE_SHAPE, paint_scratches, paint_stain, synthesize_surface

PAINTED_BATCH_SIZE = 16
WORN_BATCH_SIZE = 2
PAINTERS = ((paint_fold, 0.4), (paint_scratches, 0.22), (paint_stain, 0.07))
# PSA allows no crease and only slight surface wear from grade 7 up, and describes creases and scuffs from grade 3 down.
MIN_CLEAN_GRADE = 7
MAX_WORN_GRADE = 3
# Damage covers a hundred times more of the painted samples than of real cards.
FALSE_POSITIVE_WEIGHT = 12
MIN_MINED_LOGIT = -2.5
MINED_PATCH_PIXELS = 240
RECENT_PATCH_COUNT = 200
# Worn cards are mined only once the network has stopped firing on the print that they share with clean cards.
WORN_START_STEP = 350
WORN_CELL_COUNT = 5
WORN_LOSS_WEIGHT = 0.08


def get_surface_image(side: Tensor) -> ByteImage:
    return crop_surface(side)[0].permute(1, 2, 0).numpy()


class SurfaceFinetuning(nn.Module):
    LEARNING_RATE = 2e-3

    def __init__(self, sampler: Sampler, library: ArtworkLibrary, cards: list[GradedCard]) -> None:
        super().__init__()
        self.sampler, self.library = sampler, library
        self.network = SurfaceNetwork()
        self.clean_sides = [
            get_surface_image(side) for card in cards if card.grade >= MIN_CLEAN_GRADE for side in card.sides
        ]
        # Backs repeat a few designs, so what stands out on a worn back is damage and not artwork.
        self.worn_backs = [
            get_surface_image(side) for card in cards if card.grade <= MAX_WORN_GRADE for side in card.sides[1:]
        ]
        self.hard_negatives: list[ByteImage] = []
        self.worn_patches: list[ByteImage] = []
        self.step_index = 0

    @torch.no_grad()
    def mine_patches(self, sides: list[ByteImage], channel_count: int) -> list[ByteImage]:
        """Returns the surroundings of the strongest detection in each of the first channels, on one random side."""
        side = self.sampler.choice(sides)
        patches = []
        for logits in self.network(stack_images([side]))[0, :channel_count]:
            if logits.max() > MIN_MINED_LOGIT:
                top, left = (
                    min(max(cell * SURFACE_CELL_PIXELS - MINED_PATCH_PIXELS // 2, 0), size - MINED_PATCH_PIXELS)
                    for cell, size in zip(divmod(int(logits.argmax()), logits.shape[1]), side.shape)
                )
                patches.append(side[top : top + MINED_PATCH_PIXELS, left : left + MINED_PATCH_PIXELS])
        return patches

    def synthesize_sample(self) -> Sample:
        source = self.sampler.choices(
            ("library", "clean_side", "hard_negative"), (30, 30, min(len(self.hard_negatives), 40))
        )[0]
        if source == "library":
            return synthesize_surface(
                self.sampler, self.library.sample_artwork(self.sampler, SURFACE_SAMPLE_SHAPE), PAINTERS
            )
        textures = self.clean_sides if source == "clean_side" else self.hard_negatives[-RECENT_PATCH_COUNT:]
        return synthesize_surface(
            self.sampler, crop_texture(self.sampler, self.sampler.choice(textures), SURFACE_SAMPLE_SHAPE), PAINTERS
        )

    def compute_worn_loss(self) -> Tensor:
        """Requires a crease or a scratch in a few cells, wherever they are, of each patch mined from a worn card."""
        patches = self.sampler.choices(self.worn_patches[-RECENT_PATCH_COUNT:], k=WORN_BATCH_SIZE)
        images = [
            simulate_capture(self.sampler, crop_texture(self.sampler, patch, SURFACE_SAMPLE_SHAPE), 0)
            for patch in patches
        ]
        logits = self.network(stack_images(images))[:, :2].amax(1).flatten(1)
        return WORN_LOSS_WEIGHT * functional.softplus(-logits.topk(WORN_CELL_COUNT).values).mean()

    def compute_losses(self) -> Losses:
        # Frozen normalization statistics keep the folds' weights close enough to average.
        self.network.eval()
        self.step_index += 1
        if self.step_index % 2 == 0:
            self.hard_negatives += self.mine_patches(
                self.clean_sides if self.sampler.sample_bool(0.7) else self.library.photos, 3
            )
        if self.step_index >= WORN_START_STEP and self.step_index % 5 == 0:
            self.worn_patches += self.mine_patches(self.worn_backs, 2)
        losses = compute_surface_losses(
            self.network, [self.synthesize_sample() for _ in range(PAINTED_BATCH_SIZE)], FALSE_POSITIVE_WEIGHT
        )
        return {**losses, "worn": self.compute_worn_loss()} if self.worn_patches else losses
