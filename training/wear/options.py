"""The command line and process settings that the training stages share."""

import argparse
from pathlib import Path

from ..common.randomness import seed_libraries

OUTPUT_DIRECTORY = Path(__file__).parents[1] / "output/wear"


def configure_stage(description: str, default_step_counts: dict[str, int]) -> argparse.Namespace:
    """Parses the arguments and seeds the libraries."""
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("network", choices=default_step_counts)
    parser.add_argument("data_directory", type=Path, help="the directory that holds the evaluation sets")
    parser.add_argument("--step-count", type=int)
    parser.add_argument("--seed", type=int, default=1)
    options = parser.parse_args()
    options.step_count = options.step_count or default_step_counts[options.network]
    seed_libraries(options.seed)
    OUTPUT_DIRECTORY.mkdir(parents=True, exist_ok=True)
    return options
