"""Score a checkpoint on the validation split and the held-out speakers."""

import argparse
from pathlib import Path

from torch import nn

from .calibration import CALIBRATIONS
from .clips import load_clips
from .features import HOP_MS
from .network import load_network
from .scoring import Score, compute_logits, compute_probabilities, find_detection_times

SENSITIVITIES = (0, 25, 50, 75, 100)


def simulate_float16(network: nn.Module) -> None:
    """Round the weights, and the input and output of every layer, to float16."""
    network.half().float()
    for layer in network.modules():
        if not list(layer.children()):
            layer.register_forward_pre_hook(lambda _, inputs: inputs[0].half().float())
            layer.register_forward_hook(lambda _, __, output: output.half().float())


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("workspace", type=Path)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--language", choices=CALIBRATIONS, required=True)
    parser.add_argument("--float16", action="store_true", help="simulate an accelerator")
    arguments = parser.parse_args()

    network = load_network(arguments.checkpoint)
    if arguments.float16:
        simulate_float16(network)
    calibration = CALIBRATIONS[arguments.language]
    for split in ("validation", "held-out"):
        for set_path in sorted((arguments.workspace / split).glob("*.pickle")):
            scores = {sensitivity: Score() for sensitivity in SENSITIVITIES}
            for clip in load_clips(arguments.workspace, split, set_path.stem):
                logits = compute_logits(network, clip.samples)
                probabilities = compute_probabilities(logits, calibration)
                for sensitivity, score in scores.items():
                    times_ms = find_detection_times(probabilities, sensitivity)
                    score.add_clip(clip.events, times_ms, clip.hop_count * HOP_MS)
            for sensitivity, score in scores.items():
                print(f"{split}/{set_path.stem} sensitivity={sensitivity}: {score}")


if __name__ == "__main__":
    main()
