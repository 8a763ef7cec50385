"""Save the excerpts of train sets that a checkpoint gets wrong, as <set>-hard."""

import argparse
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from scipy import signal

from .clips import Clip, Event, load_clips, save_clips, slice_clip
from .features import FRAME_MS, HOP_MS
from .network import load_network
from .scoring import compute_logits

# Errors beyond these ranges are often label errors, such as a filler that the transcript omits.
HARD_NEGATIVE_LOGITS = (-1.0, 3.0)
HARD_POSITIVE_LOGITS = (-2.5, 0.7)


def find_hard_times(logits: NDArray[np.float32], events: list[Event]) -> list[float]:
    """Return the times in ms of high logits outside events, and the ends of weak targets."""
    frame_times_ms = FRAME_MS * np.arange(1, len(logits) + 1)
    is_negative = np.ones(len(logits), bool)
    times_ms = []
    for event in events:
        is_near = (frame_times_ms >= event.start_ms - 40) & (frame_times_ms <= event.end_ms + 220)
        is_negative &= ~is_near
        peak = logits[is_near].max(initial=-np.inf)
        if event.is_target and HARD_POSITIVE_LOGITS[0] < peak < HARD_POSITIVE_LOGITS[1]:
            times_ms.append(event.end_ms)
    peak_frames, _ = signal.find_peaks(
        np.where(is_negative, logits, -np.inf), height=HARD_NEGATIVE_LOGITS, distance=30
    )
    return [*times_ms, *frame_times_ms[peak_frames]]


def slice_context(clip: Clip, time_ms: float) -> Clip:
    hop = int(time_ms / HOP_MS)
    return slice_clip(clip, max(0, hop - 150), min(clip.hop_count, hop + 40))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("workspace", type=Path)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--sets", nargs="+", required=True)
    arguments = parser.parse_args()

    network = load_network(arguments.checkpoint)
    for set_name in arguments.sets:
        excerpts = []
        for clip in load_clips(arguments.workspace, "train", set_name):
            logits = compute_logits(network, clip.samples).hesitation.numpy()
            times_ms = find_hard_times(logits, clip.events)
            excerpts += [slice_context(clip, time_ms) for time_ms in times_ms]
        save_clips(arguments.workspace, "train", f"{set_name}-hard", excerpts)


if __name__ == "__main__":
    main()
