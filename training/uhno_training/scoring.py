"""Whole-clip scoring for checkpoint selection. `npm run evaluate` gives the published figures."""

import statistics
from dataclasses import dataclass, field

import numpy as np
import torch

from .calibration import Calibration, compute_retention
from .clips import Event
from .features import FRAME_LENGTH, FRAME_MS, Signal, compute_features
from .network import HesitationNetwork, Logits

MINIMUM_GAP_MS = 400


@torch.inference_mode()
def compute_logits(network: HesitationNetwork, samples: Signal) -> Logits:
    """Run the network over the whole frames of one clip, and drop the batch dimension."""
    frames = torch.from_numpy(samples[: len(samples) // FRAME_LENGTH * FRAME_LENGTH])
    return Logits(*(output[0] for output in network(compute_features(frames[None]))))


def compute_probabilities(logits: Logits, calibration: Calibration) -> list[float]:
    """Apply hold_probability's recurrence to a whole clip."""
    currents = calibration.compute_probability(logits.hesitation).tolist()
    retentions = compute_retention(logits.hesitation).tolist()
    probabilities = [0.0]
    average = 0.0
    for current, retention in zip(currents, retentions, strict=True):
        average = calibration.smooth_probability(current, average)
        probabilities.append(max(average, probabilities[-1] * retention))
    return probabilities[1:]


def find_detection_times(probabilities: list[float], sensitivity: int) -> list[int]:
    """Apply the rule of the app's detector, and return each detectedAtMs."""
    threshold = 0.9 - sensitivity * 0.006
    times_ms: list[int] = []
    is_armed = True
    for index, probability in enumerate(probabilities):
        time_ms = (index + 1) * FRAME_MS
        is_past_gap = not times_ms or time_ms - times_ms[-1] >= MINIMUM_GAP_MS
        if is_armed and is_past_gap and probability >= threshold:
            times_ms.append(time_ms)
            is_armed = False
        elif probability < threshold / 2:
            is_armed = True
    return times_ms


@dataclass
class Score:
    duration_ms: int = 0
    target_count: int = 0
    false_count: int = 0
    latencies_ms: list[float] = field(default_factory=list)

    def add_clip(
        self, events: list[Event], detection_times_ms: list[int], duration_ms: int
    ) -> None:
        self.duration_ms += duration_ms
        self.target_count += sum(event.is_target for event in events)
        unmatched = sorted(events, key=lambda event: (not event.token, event.start_ms))
        for time_ms in detection_times_ms:
            nearby = [
                event
                for event in unmatched
                if event.start_ms - 100 <= time_ms <= event.end_ms + 200
            ]
            if not nearby:
                self.false_count += 1
            elif nearby[0].token:
                unmatched.remove(nearby[0])
                if nearby[0].is_target:
                    self.latencies_ms.append(time_ms - nearby[0].start_ms)

    @property
    def f1(self) -> float:
        match_count = len(self.latencies_ms)
        return 2 * match_count / (self.target_count + match_count + self.false_count)

    def __str__(self) -> str:
        false_rate = self.false_count * 60_000 / self.duration_ms
        summary = f"false={self.false_count} ({false_rate:.2f}/min)"
        if not self.target_count:
            return summary
        recall = len(self.latencies_ms) / self.target_count
        latency_ms = statistics.median(self.latencies_ms or [np.nan])
        return f"{summary} F1={self.f1:.3f} recall={recall:.3f} latency={latency_ms:.0f} ms"
