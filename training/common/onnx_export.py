"""Exports a trained network for packages/vision."""

from pathlib import Path

import torch

MODEL_DIRECTORY = Path(__file__).resolve().parents[2] / "packages" / "vision" / "models"


def export_onnx(
    network: torch.nn.Module,
    example_input: torch.Tensor,
    output_path: Path,
    output_names: list[str],
    dynamic_axes: dict[str, dict[int, str]] | None = None,
) -> None:
    """Writes `network` in evaluation mode as one ONNX file whose only input is named "input"."""
    output_path.parent.mkdir(parents=True, exist_ok=True)
    torch.onnx.export(
        network.eval(),
        (example_input,),
        str(output_path),
        input_names=["input"],
        output_names=output_names,
        dynamic_axes=dynamic_axes,
        opset_version=17,
        dynamo=False,
    )
