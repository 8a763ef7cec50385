"""Export a checkpoint as <language>.onnx and <language>.json."""

import argparse
import json
from pathlib import Path

import torch

from .calibration import CALIBRATIONS, Calibration
from .features import FRAME_LENGTH
from .network import HesitationNetwork, load_network
from .streaming import StreamingModel


def export_model(network: HesitationNetwork, calibration: Calibration, model_path: Path) -> None:
    model = StreamingModel(network, calibration).eval()
    state_length = sum(model.state_lengths)
    torch.onnx.export(
        model,
        (torch.zeros(1, FRAME_LENGTH), torch.zeros(1, state_length)),
        model_path,
        input_names=["samples", "state"],
        output_names=["scores", "next_state"],
        opset_version=17,
        dynamo=False,
    )
    model_path.with_suffix(".json").write_text(
        json.dumps({"stateLength": state_length}, indent=2) + "\n"
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--language", choices=CALIBRATIONS, required=True)
    parser.add_argument("--output-directory", type=Path, required=True)
    arguments = parser.parse_args()

    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    model_path = arguments.output_directory / f"{arguments.language}.onnx"
    export_model(load_network(arguments.checkpoint), CALIBRATIONS[arguments.language], model_path)


if __name__ == "__main__":
    main()
