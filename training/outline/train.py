"""Trains card-locator.onnx or card-edges.onnx. Run `python -m training.outline.train --help` in the project root."""

import argparse
import functools
import random
from collections.abc import Callable, Iterator
from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional
from torch.utils.data import default_collate

from ..common.onnx_export import MODEL_DIRECTORY, export_onnx
from ..common.optimization import train_network
from ..common.randomness import seed_libraries
from . import scenes, views
from .dataset import Dataset, load_dataset
from .networks import EdgeNetwork, LocatorNetwork
from .scenes import Scene, SceneOptions

LOCATOR_PIXELS_PER_MM = 1.6
EDGE_PIXELS_PER_MM = 8.0
LOCATOR_SCENE_WEIGHTS = {
    scenes.render_card_scene: 40,
    scenes.render_substituted_scene: 14,
    scenes.sample_real_scene: 17,
    scenes.render_distractor_scene: 17,
    scenes.render_empty_scene: 12,
}
EDGE_SCENE_WEIGHTS = {scenes.render_card_scene: 46, scenes.render_substituted_scene: 20, scenes.sample_real_scene: 34}
POOL_SIZE = 400
LOCATOR_STEP_COUNT = 7000


class EdgeStage(NamedTuple):
    step_count: int
    learning_rate: float
    allows_distant_edges: bool


NEAR_EDGE_STAGE = EdgeStage(4400, 6e-3, allows_distant_edges=False)
DISTANT_EDGE_STAGE = EdgeStage(2400, 3e-3, allows_distant_edges=True)


def generate_batches(
    render_scene: Callable[[], Scene], create_example: Callable[[Scene], tuple], batch_size: int, refresh_count: int
) -> Iterator[list[Tensor]]:
    """Yields batches from a pool in which `refresh_count` scenes change per batch, since scenes are expensive."""
    pool = [render_scene() for _ in range(POOL_SIZE)]
    while True:
        pool = pool[refresh_count:] + [render_scene() for _ in range(refresh_count)]
        yield default_collate([create_example(scene) for scene in random.sample(pool, batch_size)])


def sample_scene(weights: dict[Callable[[SceneOptions], Scene], int], options: SceneOptions) -> Scene:
    return random.choices(list(weights), weights.values())[0](options)


def compute_locator_losses(network: LocatorNetwork, batch: list[Tensor]) -> dict[str, Tensor]:
    planes, masks, is_card, holders = batch
    mask_logits, card_logits, holder_logits = network(planes.permute(0, 3, 1, 2))
    pixel_losses = functional.binary_cross_entropy_with_logits(mask_logits, masks, reduction="none")
    # Dividing by the root of the area keeps small cards from being neglected.
    weights = torch.where(is_card > 0, masks.mean((1, 2)).clamp(min=0.04).rsqrt(), 0.7)
    return {
        "mask": 5 * (pixel_losses.mean((1, 2)) * weights).mean(),
        "card": functional.binary_cross_entropy_with_logits(card_logits, is_card),
        "holder": 0.15 * functional.cross_entropy(holder_logits, holders, ignore_index=views.IGNORED_CLASS),
    }


def compute_edge_losses(network: EdgeNetwork, batch: list[Tensor]) -> dict[str, Tensor]:
    strips, rows = (tensor.flatten(0, 1) for tensor in batch)
    log_probabilities = network(strips.permute(0, 3, 1, 2))
    # The target is split linearly between the two nearest rows, and is empty when the edge is outside the strip.
    targets = (1 - (torch.arange(views.STRIP_HEIGHT) + 0.5 - rows[..., None]).abs()).clamp(min=0)
    return {"row": -(targets * log_probabilities).sum(2).mean()}


def train_locator(dataset: Dataset, output_directory: Path) -> None:
    options = SceneOptions(dataset, (240, 240), LOCATOR_PIXELS_PER_MM)
    render_scene = functools.partial(sample_scene, LOCATOR_SCENE_WEIGHTS, options)
    batches = generate_batches(render_scene, views.create_locator_example, batch_size=20, refresh_count=6)
    network = LocatorNetwork().to(memory_format=torch.channels_last)
    train_network(network, lambda: compute_locator_losses(network, next(batches)), LOCATOR_STEP_COUNT)
    example_input = torch.zeros(1, 4, views.LOCATOR_SIZE, views.LOCATOR_SIZE)
    export_onnx(network, example_input, output_directory / "card-locator.onnx", ["mask", "card", "holder"])


def train_edge_stage(network: EdgeNetwork, dataset: Dataset, stage: EdgeStage) -> None:
    def render_scene() -> Scene:
        options = SceneOptions(dataset, (96, 122), random.uniform(4, EDGE_PIXELS_PER_MM))
        return sample_scene(EDGE_SCENE_WEIGHTS, options)

    create_example = functools.partial(views.create_edge_example, allows_distant_edges=stage.allows_distant_edges)
    batches = generate_batches(render_scene, create_example, batch_size=12, refresh_count=3)
    train_network(network, lambda: compute_edge_losses(network, next(batches)), stage.step_count, stage.learning_rate)


def train_edges(dataset: Dataset, seed: int, output_directory: Path) -> None:
    network = EdgeNetwork().to(memory_format=torch.channels_last)
    train_edge_stage(network, dataset, NEAR_EDGE_STAGE)
    seed_libraries(seed + 1)
    train_edge_stage(network, dataset, DISTANT_EDGE_STAGE)
    example_input = torch.zeros(4, 4, views.STRIP_HEIGHT, views.STRIP_WIDTH)
    export_onnx(network, example_input, output_directory / "card-edges.onnx", ["rows"])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=["locator", "edges"])
    parser.add_argument("evaluation_directory", type=Path, help="holds the sets that outlines.jsonl names")
    parser.add_argument("picture_directory", type=Path, help="searched recursively for card-free JPEG and PNG files")
    parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
    parser.add_argument("--seed", type=int, default=1)
    arguments = parser.parse_args()
    seed_libraries(arguments.seed)
    directories = arguments.evaluation_directory, arguments.picture_directory
    if arguments.network == "locator":
        train_locator(load_dataset(*directories, LOCATOR_PIXELS_PER_MM), arguments.output_directory)
    else:
        train_edges(load_dataset(*directories, EDGE_PIXELS_PER_MM), arguments.seed, arguments.output_directory)


if __name__ == "__main__":
    main()
