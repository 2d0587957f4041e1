"""Trains centering-frame.onnx or centering-cut.onnx. Run `python -m training.centering.train --help`."""

import argparse
import random
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import torch
from torch import Tensor

from ..common.onnx_export import MODEL_DIRECTORY, export_onnx
from ..common.optimization import train_network
from ..common.randomness import seed_libraries
from . import strips
from .capture import capture_batch
from .designs import create_design
from .fills import load_pictures
from .networks import CutNetwork, FrameNetwork
from .strips import ElementKind, LabelledStrips

BATCH_CARD_COUNT = 10
INITIAL_DESIGN_COUNT = 300
# Standard deviation of the target around the true depth, for each ElementKind that has a depth.
TARGET_SIGMAS_MM = torch.tensor([0.05, 0.1, 0.07])


def generate_design_batches(pictures: list[np.ndarray], designs_per_batch: float) -> Iterator[list[LabelledStrips]]:
    """Yields batches from a growing pool, since drawing a design costs more than a training step on it."""
    pool: list[LabelledStrips] = []
    pool_size = float(INITIAL_DESIGN_COUNT)
    while True:
        pool_size += designs_per_batch
        pool += [create_design(pictures) for _ in range(int(pool_size) - len(pool))]
        yield random.sample(pool[len(pool) // 3 :], BATCH_CARD_COUNT)


def compute_frame_losses(network: FrameNetwork, cards: list[LabelledStrips]) -> dict[str, Tensor]:
    batch = capture_batch(cards, strips.FRAME_DEPTHS_MM, strips.SEGMENT_COUNT, false_edge_probability=0.1)
    kinds, depths_mm = batch.kinds.flatten(), batch.frame_depths_mm.flatten()
    output = network(batch.colors.flatten(0, 1))
    by_kind = output[:, :-1].unflatten(1, (int(ElementKind.ABSENT), -1))
    depth_kinds = kinds.clamp(max=ElementKind.FRAGMENT)
    distances = (strips.FRAME_DEPTHS_MM - depths_mm[:, None]) / TARGET_SIGMAS_MM[depth_kinds, None]
    # The depth matters more than the kind, so half of the loss ignores the kind.
    log_probabilities = (by_kind[torch.arange(len(kinds)), depth_kinds] + by_kind.logsumexp(1)) / 2
    depth_losses = -(torch.softmax(-0.5 * distances**2, 1) * log_probabilities).sum(1)
    is_absent = (kinds == ElementKind.ABSENT) | (depths_mm > strips.FRAME_DEPTHS_MM[-1])
    return {"frame": torch.where(is_absent, -output[:, -1], depth_losses).mean()}


def compute_cut_losses(network: CutNetwork, cards: list[LabelledStrips]) -> dict[str, Tensor]:
    batch = capture_batch(cards, strips.CUT_DEPTHS_MM, strips.CUT_SEGMENT_COUNT, false_edge_probability=0.35)
    depths_mm = batch.cut_depths_mm.flatten(0, 1).unflatten(1, (-1, 2)).mean(2, keepdim=True)
    targets = (1 - (strips.CUT_DEPTHS_MM - depths_mm).abs() / strips.CUT_BIN_MM).clamp(min=0)
    return {"cut": -(targets * network(batch.colors.flatten(0, 1))).sum(2).mean()}


def train_frame(pictures: list[np.ndarray], step_count: int, output_directory: Path) -> None:
    batches = generate_design_batches(pictures, designs_per_batch=1)
    network = FrameNetwork().to(memory_format=torch.channels_last)
    train_network(network, lambda: compute_frame_losses(network, next(batches)), step_count)
    example_input = torch.zeros(strips.EDGE_COUNT, 3, strips.SEGMENT_COUNT, len(strips.FRAME_DEPTHS_MM))
    export_onnx(network, example_input, output_directory / "centering-frame.onnx", ["elements"])


def train_cut(pictures: list[np.ndarray], step_count: int, output_directory: Path) -> None:
    batches = generate_design_batches(pictures, designs_per_batch=0.25)
    network = CutNetwork().to(memory_format=torch.channels_last)
    train_network(network, lambda: compute_cut_losses(network, next(batches)), step_count, peak_learning_rate=8e-3)
    example_input = torch.zeros(strips.EDGE_COUNT, 3, strips.CUT_SEGMENT_COUNT, len(strips.CUT_DEPTHS_MM))
    export_onnx(network, example_input, output_directory / "centering-cut.onnx", ["depths"])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=["frame", "cut"])
    parser.add_argument("evaluation_directory", type=Path, help="holds pokemon-grades and baseball-fronts")
    parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
    parser.add_argument("--step-count", type=int, default=3200)
    parser.add_argument("--seed", type=int, default=1)
    arguments = parser.parse_args()
    seed_libraries(arguments.seed)
    train = train_frame if arguments.network == "frame" else train_cut
    train(load_pictures(arguments.evaluation_directory), arguments.step_count, arguments.output_directory)


if __name__ == "__main__":
    main()
