"""Training batches: rows of concatenated excerpts, with their per-frame targets."""

from collections.abc import Mapping
from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from numpy.random import Generator
from scipy import signal
from torch import Tensor

from .augmentation import ROW_HOP_COUNT, ROW_LENGTH, Augmenter
from .clips import MASKED, Clip, Event, concatenate_clips, create_silence, load_clips, slice_clip
from .features import FRAME_MS

ROW_FRAME_COUNT = ROW_HOP_COUNT // 2
# Resampling this many hops to ROW_HOP_COUNT changes speed and pitch. All have fast FFT lengths.
SOURCE_HOP_COUNTS = (525, 540, 560, 576, 600, 600, 625, 640, 672, 700)
# The auxiliary heads predict the labels of this many hops ago, which gives them right context.
LABEL_DELAYS = (4, 8, 1)


class Example(NamedTuple):
    """One row, or with a leading dimension a batch. Targets are 0, 1 or MASKED."""

    features: Tensor
    labels: Tensor
    hesitation: Tensor
    um: Tensor
    # For each frame in which a target filler may be detected, its index and the time since onset.
    event_index: Tensor
    elapsed_ms: Tensor


def create_event_targets(events: list[Event], speed: float) -> tuple[Tensor, ...]:
    """Return the hesitation, um, event_index and elapsed_ms fields of an Example."""
    times_ms = FRAME_MS * np.arange(1, ROW_FRAME_COUNT + 1)
    targets = np.full((4, ROW_FRAME_COUNT), MASKED, np.float32)
    hesitation, um, event_index, elapsed_ms = targets
    hesitation[:] = 0
    for index, event in enumerate(sorted(events, key=lambda event: event.start_ms)):
        since_start_ms = times_ms - event.start_ms / speed
        since_end_ms = times_ms - event.end_ms / speed
        hesitation[(since_start_ms >= -40) & (since_end_ms <= 220) & (hesitation == 0)] = MASKED
        if not event.is_target:
            continue
        hesitation[(since_start_ms >= 140) & (since_end_ms <= 80)] = 1
        um[(since_start_ms >= 140) & (since_end_ms <= 220)] = event.token == "um"
        is_detectable = (since_start_ms >= 60) & (since_end_ms <= 160)
        event_index[is_detectable] = index
        elapsed_ms[is_detectable] = since_start_ms[is_detectable]
    return torch.from_numpy(targets).unbind()


class BatchSampler:
    """set_weights gives each clip set's share of the rows."""

    def __init__(
        self,
        workspace: Path,
        clip_sets: Mapping[str, list[Clip]],
        set_weights: Mapping[str, float],
        rng: Generator,
    ) -> None:
        self.rng = rng
        self.clip_sets = clip_sets
        self.set_names = list(set_weights)
        self.set_probabilities = np.array(list(set_weights.values())) / sum(set_weights.values())
        self.cumulative_hop_counts = {
            name: np.cumsum([clip.hop_count for clip in clips]) for name, clips in clip_sets.items()
        }
        noises = load_clips(workspace, "train", "noise")
        self.augmenter = Augmenter(noises, load_clips(workspace, "train", "impulse-responses"), rng)

    def draw_excerpt(self, set_name: str) -> Clip:
        hop_counts = self.cumulative_hop_counts[set_name]
        clip_index = np.searchsorted(hop_counts, self.rng.integers(hop_counts[-1]), side="right")
        clip = self.clip_sets[set_name][int(clip_index)]
        if clip.hop_count < 250:
            return clip
        hop_count = int(self.rng.integers(200, min(clip.hop_count, ROW_HOP_COUNT) + 1))
        # Clamping keeps the start and the end of the clip from being drawn rarely.
        last_start_hop = clip.hop_count - hop_count
        start_hop = int(np.clip(self.rng.integers(-30, last_start_hop + 100), 0, last_start_hop))
        return slice_clip(clip, start_hop, start_hop + hop_count)

    def draw_row(self, set_name: str, hop_count: int) -> Clip:
        excerpts: list[Clip] = []
        while sum(excerpt.hop_count for excerpt in excerpts) < hop_count:
            if self.rng.random() < 0.12:
                excerpts.append(create_silence(int(self.rng.exponential(50))))
            excerpts.append(self.draw_excerpt(set_name))
        return slice_clip(concatenate_clips(excerpts), 0, hop_count)

    def draw_example(self) -> Example:
        set_name = str(self.rng.choice(self.set_names, p=self.set_probabilities))
        row = self.draw_row(set_name, int(self.rng.choice(SOURCE_HOP_COUNTS)))
        speed = row.hop_count / ROW_HOP_COUNT
        samples = self.augmenter.augment_samples(
            signal.resample(row.samples, ROW_LENGTH),
            is_close_microphone=not set_name.startswith("ami-table"),
        )
        label_hops = (2 * np.arange(ROW_FRAME_COUNT)[:, None] + 1 - LABEL_DELAYS) * speed
        labels = np.take_along_axis(row.labels, label_hops.clip(0).astype(int), axis=0)
        return Example(
            self.augmenter.compute_augmented_features(samples),
            torch.from_numpy(labels).long(),
            *create_event_targets(row.events, speed),
        )

    def draw_batch(self, row_count: int) -> Example:
        examples = [self.draw_example() for _ in range(row_count)]
        return Example(*(torch.stack(tensors) for tensors in zip(*examples, strict=True)))
