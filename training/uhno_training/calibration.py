"""From the network's logits to the hesitation probability that the app thresholds."""

from dataclasses import dataclass

import torch
from torch import Tensor


@dataclass(frozen=True)
class Calibration:
    """bias sets the operating point at sensitivity 50, and the weights the slider's range."""

    hesitation_weight: float
    event_weight: float
    bias: float

    def compute_probability(self, hesitation_logit: Tensor, event_logit: Tensor) -> Tensor:
        logit = self.hesitation_weight * hesitation_logit + self.event_weight * event_logit
        return torch.sigmoid(logit + self.bias)


def compute_retention(hesitation_logit: Tensor) -> Tensor:
    """Return a factor near 1 while the filler may be continuing, and near 0 once it has ended."""
    return torch.sigmoid(2 * hesitation_logit + 6)


def hold_probability(current: Tensor, previous: Tensor, hesitation_logit: Tensor) -> Tensor:
    """Hold the peak until the filler ends, so that a dip within it cannot re-arm the detector."""
    return torch.maximum(current, previous * compute_retention(hesitation_logit))


CALIBRATIONS = {
    "en": Calibration(hesitation_weight=0.6, event_weight=0.4, bias=-0.8),
    "fr": Calibration(hesitation_weight=0.6, event_weight=0.4, bias=-0.8),
}
