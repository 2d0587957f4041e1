"""Trains a network on painted wear alone. No graded card is read, so every fold may start from the result."""

import torch

from ..common.optimization import train_network
from .losses import Losses, compute_border_losses, compute_surface_losses
from .networks import BorderNetwork, SurfaceNetwork
from .options import OUTPUT_DIRECTORY, configure_stage
from .synthesis.artwork import ArtworkLibrary
from .synthesis.border_wear import synthesize_corner, synthesize_edge
from .synthesis.sampler import Sampler
from .synthesis.surface_wear import SURFACE_SAMPLE_SHAPE, synthesize_surface

BATCH_SIZE = 16
LEARNING_RATE = 5e-3


def main() -> None:
    options = configure_stage(__doc__, {"border": 6500, "surface": 7000})
    sampler = Sampler(options.seed)
    library = ArtworkLibrary(sampler, options.data_directory)
    network = (BorderNetwork() if options.network == "border" else SurfaceNetwork()).to(
        memory_format=torch.channels_last
    )

    def compute_losses() -> Losses:
        batch = range(BATCH_SIZE)
        if isinstance(network, BorderNetwork):
            return compute_border_losses(
                network,
                [synthesize_edge(sampler, library) for _ in batch],
                [synthesize_corner(sampler, library) for _ in batch],
            )
        return compute_surface_losses(
            network, [synthesize_surface(sampler, library.sample_artwork(sampler, SURFACE_SAMPLE_SHAPE)) for _ in batch]
        )

    train_network(network, compute_losses, options.step_count, LEARNING_RATE)
    torch.save(network.state_dict(), OUTPUT_DIRECTORY / f"{options.network}-pretrained.pt")


if __name__ == "__main__":
    main()
