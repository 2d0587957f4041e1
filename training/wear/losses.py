"""Batching and the losses on painted wear."""

from collections.abc import Sequence

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from .networks import CORNER_AREA_UNIT_MM2, CORNER_RADIUS_UNIT_MM, EDGE_DEPTH_UNIT_MM, BorderNetwork, SurfaceNetwork
from .synthesis.sampler import ByteImage, FloatArray
from .synthesis.surface_wear import IGNORED_LABEL

Sample = tuple[ByteImage, FloatArray]
Losses = dict[str, Tensor]


def stack_images(images: Sequence[ByteImage]) -> Tensor:
    return torch.from_numpy(np.ascontiguousarray(np.stack(images))).permute(0, 3, 1, 2).float()


def stack_samples(samples: Sequence[Sample]) -> tuple[Tensor, Tensor]:
    images, labels = zip(*samples)
    return stack_images(images), torch.from_numpy(np.stack(labels))


def compute_size_loss(encoded_size: Tensor, size: Tensor, unit: float, tolerance: float = 0.3) -> Tensor:
    return functional.smooth_l1_loss(encoded_size, torch.log1p(size / unit), beta=tolerance)


def compute_border_losses(
    network: BorderNetwork, edge_samples: Sequence[Sample], corner_samples: Sequence[Sample]
) -> Losses:
    strips, depths_mm = stack_samples(edge_samples)
    patches, corner_labels = stack_samples(corner_samples)
    edges, corners = network.encode_edges(strips), network.encode_corners(patches)
    return {
        "edge_whitening": 2 * compute_size_loss(edges[:, 0], depths_mm[:, 0], EDGE_DEPTH_UNIT_MM),
        "edge_damage": 6 * compute_size_loss(edges[:, 1:], depths_mm[:, 1:], EDGE_DEPTH_UNIT_MM, 1),
        "corner_whitening": compute_size_loss(corners[:, 0], corner_labels[:, 0], CORNER_AREA_UNIT_MM2),
        "corner_radius": 2.5 * compute_size_loss(corners[:, 1], corner_labels[:, 1], CORNER_RADIUS_UNIT_MM, 0.05),
        "die_cut": 0.3 * functional.binary_cross_entropy_with_logits(corners[:, 2], corner_labels[:, 2]),
    }


def compute_surface_losses(
    network: SurfaceNetwork, samples: Sequence[Sample], false_positive_weight: float = 0
) -> Losses:
    """Returns each channel's cross-entropy. A clean cell's weight grows by `false_positive_weight` times its probability."""
    patches, labels = stack_samples(samples)
    logits = network(patches)
    weights = (labels != IGNORED_LABEL) + false_positive_weight * (labels == 0) * logits.detach().sigmoid()
    cell_losses = functional.binary_cross_entropy_with_logits(logits, labels.clamp(min=0), reduction="none")
    return dict(zip(("crease", "scratch", "stain"), 10 * (cell_losses * weights).mean((0, 2, 3))))
