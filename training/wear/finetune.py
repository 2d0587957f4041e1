"""Fine-tunes a pretrained network on the graded cards once per fold, each time without that fold's cards."""

import torch

from ..common.optimization import train_network
from .border_finetuning import BorderFinetuning
from .graded_cards import load_graded_cards
from .options import OUTPUT_DIRECTORY, configure_stage
from .surface_finetuning import SurfaceFinetuning
from .synthesis.artwork import ArtworkLibrary
from .synthesis.sampler import Sampler

FINETUNINGS = {"border": BorderFinetuning, "surface": SurfaceFinetuning}


def main() -> None:
    options = configure_stage(__doc__, {"border": 600, "surface": 1200})
    # Another stream than pretraining's, so that no painted sample repeats.
    sampler = Sampler(options.seed + 1)
    library = ArtworkLibrary(sampler, options.data_directory)
    cards = load_graded_cards()
    for fold_index in sorted({card.fold_index for card in cards}):
        finetuning = FINETUNINGS[options.network](
            sampler, library, [card for card in cards if card.fold_index != fold_index]
        )
        finetuning.network.load_state_dict(torch.load(OUTPUT_DIRECTORY / f"{options.network}-pretrained.pt"))
        train_network(
            finetuning.to(memory_format=torch.channels_last),
            finetuning.compute_losses,
            options.step_count,
            finetuning.LEARNING_RATE,
        )
        torch.save(finetuning.network.state_dict(), OUTPUT_DIRECTORY / f"{options.network}-fold-{fold_index}.pt")


if __name__ == "__main__":
    main()
