"""From the network's logit to the hesitation probability that the app thresholds."""

from dataclasses import dataclass

import torch
from torch import Tensor


@dataclass(frozen=True)
class Calibration:
    """bias sets the operating point, and smoothing trades latency for precision."""

    bias: float
    # The weight of the past in the exponential moving average of the probability.
    smoothing: float

    def compute_probability(self, hesitation_logit: Tensor) -> Tensor:
        return torch.sigmoid(hesitation_logit + self.bias)

    def smooth_probability[Value: (float, Tensor)](self, current: Value, previous: Value) -> Value:
        return current + self.smoothing * (previous - current)


def compute_retention(hesitation_logit: Tensor) -> Tensor:
    """Return a factor near 1 while the filler may be continuing, and near 0 once it has ended."""
    return torch.sigmoid(2 * hesitation_logit + 6)


def hold_probability(current: Tensor, previous: Tensor, hesitation_logit: Tensor) -> Tensor:
    """Hold the peak until the filler ends, so that a dip within it cannot re-arm the detector."""
    return torch.maximum(current, previous * compute_retention(hesitation_logit))


CALIBRATIONS = {
    "en": Calibration(bias=-1.5, smoothing=0.5),
    "fr": Calibration(bias=-0.7, smoothing=0.7),
}
