"""Exports each fold's model for calibration, and the mean of the folds' weights as the product's model."""

from pathlib import Path

import torch

from ..common.onnx_export import MODEL_DIRECTORY, export_onnx
from .networks import BorderNetwork, SurfaceNetwork, WearModel
from .options import OUTPUT_DIRECTORY

DYNAMIC_AXES = {
    "input": {1: "height", 2: "width"},
    "horizontal_edges": {2: "horizontal_cell_count"},
    "vertical_edges": {2: "vertical_cell_count"},
    "surface": {2: "row_count", 3: "column_count"},
}


def export_mean_model(checkpoint_names: list[str], output_path: Path) -> None:
    model = WearModel(BorderNetwork(), SurfaceNetwork())
    for network_name, network in model.named_children():
        states = [torch.load(OUTPUT_DIRECTORY / f"{network_name}-{name}.pt") for name in checkpoint_names]
        network.load_state_dict({key: sum(state[key] for state in states) / len(states) for key in states[0]})
    export_onnx(model, torch.zeros(1, 1088, 788, 3), output_path, list(WearModel.OUTPUT_NAMES), DYNAMIC_AXES)


def main() -> None:
    fold_names = sorted(path.stem.removeprefix("border-") for path in OUTPUT_DIRECTORY.glob("border-fold-*.pt"))
    for name in fold_names:
        export_mean_model([name], OUTPUT_DIRECTORY / f"{name}.onnx")
    export_mean_model(fold_names, MODEL_DIRECTORY / "wear.onnx")


if __name__ == "__main__":
    main()
