"""Labelled audio clips, and their storage as named sets in the workspace directory."""

import pickle
from dataclasses import dataclass, field, replace
from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from .features import HOP_LENGTH, HOP_MS, Signal

MASKED = -1
PHONE_COLUMN, WORD_COLUMN, SPEECH_COLUMN = range(3)


class Word(NamedTuple):
    start_ms: int
    end_ms: int
    text: str


@dataclass(frozen=True)
class Event:
    """A filler, or with an empty token a doubtful sound that is neither positive nor negative."""

    start_ms: float
    end_ms: float
    token: str = ""
    is_clear: bool = False
    is_french_native: bool = False

    @property
    def is_target(self) -> bool:
        return self.is_clear and self.end_ms - self.start_ms >= 200

    def shift_time(self, offset_ms: float) -> "Event":
        return replace(self, start_ms=self.start_ms + offset_ms, end_ms=self.end_ms + offset_ms)


@dataclass
class Clip:
    """labels has one row per hop of samples: phone class, word class and speech flag."""

    samples: Signal
    labels: NDArray[np.int8]
    events: list[Event] = field(default_factory=list)
    words: list[Word] = field(default_factory=list)

    @property
    def hop_count(self) -> int:
        return len(self.labels)


def create_clip(samples: Signal, label: int = MASKED) -> Clip:
    """Truncate samples to whole hops and set every label to label (0 means no speech)."""
    hop_count = len(samples) // HOP_LENGTH
    labels = np.full((hop_count, 3), label, np.int8)
    return Clip(samples[: hop_count * HOP_LENGTH].astype(np.float32), labels)


def create_silence(hop_count: int) -> Clip:
    return create_clip(np.zeros(hop_count * HOP_LENGTH, np.float32), label=0)


def slice_clip(clip: Clip, start_hop: int, end_hop: int) -> Clip:
    """Return the hops in [start_hop, end_hop). An event that is truncated becomes unclear."""
    start_ms, end_ms = start_hop * HOP_MS, end_hop * HOP_MS
    events = []
    for event in clip.events:
        if event.end_ms > start_ms and event.start_ms < end_ms:
            is_whole = start_ms <= event.start_ms and event.end_ms <= end_ms
            events.append(
                replace(event.shift_time(-start_ms), is_clear=event.is_clear and is_whole)
            )
    samples = clip.samples[start_hop * HOP_LENGTH : end_hop * HOP_LENGTH]
    return Clip(samples, clip.labels[start_hop:end_hop], events)


def concatenate_clips(clips: list[Clip]) -> Clip:
    events = []
    offset_ms = 0
    for clip in clips:
        events += [event.shift_time(offset_ms) for event in clip.events]
        offset_ms += clip.hop_count * HOP_MS
    samples = np.concatenate([clip.samples for clip in clips])
    return Clip(samples, np.concatenate([clip.labels for clip in clips]), events)


def normalize_level(samples: Signal) -> Signal:
    """Scale samples so that the 97th percentile of the RMS of their hops is 0.1."""
    hops = samples[: len(samples) // HOP_LENGTH * HOP_LENGTH].reshape(-1, HOP_LENGTH)
    return samples * (0.1 / max(float(np.percentile(hops.std(axis=1), 97)), 1e-3))


def save_clips(workspace: Path, split: str, set_name: str, clips: list[Clip]) -> None:
    (workspace / split).mkdir(parents=True, exist_ok=True)
    with (workspace / split / f"{set_name}.pickle").open("wb") as file:
        pickle.dump(clips, file, protocol=5)
    minutes = sum(clip.hop_count for clip in clips) * HOP_MS / 60_000
    print(f"{split}/{set_name}: {len(clips)} clips, {minutes:.1f} minutes", flush=True)


def load_clips(workspace: Path, split: str, set_name: str) -> list[Clip]:
    with (workspace / split / f"{set_name}.pickle").open("rb") as file:
        clips: list[Clip] = pickle.load(file)
    return clips
