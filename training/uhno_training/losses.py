"""The weighted terms of the training loss."""

import torch
from torch import Tensor
from torch.nn.functional import (
    binary_cross_entropy_with_logits,
    cross_entropy,
    max_pool1d,
    softplus,
)

from .batches import Example
from .clips import MASKED, PHONE_COLUMN, SPEECH_COLUMN, WORD_COLUMN
from .network import Logits

EXCLUDED_LOGIT = -30.0
NEGATIVE_POOL_FRAME_COUNT = 20
LATENCY_TARGET_MS = 200


def compute_binary_loss(logits: Tensor, targets: Tensor, weights: Tensor | float = 1.0) -> Tensor:
    return binary_cross_entropy_with_logits(logits, targets.float(), (targets != MASKED) * weights)


def compute_frame_weights(elapsed_ms: Tensor, onset_weight: float) -> Tensor:
    """Rise from onset_weight at 140 ms after a filler's onset to 1 at 300 ms."""
    exponents = ((300 - elapsed_ms) / 160).clamp(0, 1)
    return torch.where(elapsed_ms == MASKED, 1, onset_weight**exponents)


def compute_class_loss(logits: Tensor, targets: Tensor) -> Tensor:
    losses = cross_entropy(
        logits.flatten(0, 1), targets.flatten(), ignore_index=MASKED, reduction="none"
    )
    return losses.mean()


def sum_miss_losses(logits: Tensor, event_index: Tensor) -> Tensor:
    """Sum, over events, the cross-entropy of the highest logit among the event's frames."""
    is_in_event = event_index[:, None] == torch.arange(int(event_index.max()) + 1)[:, None]
    peaks = torch.where(is_in_event, logits[:, None], EXCLUDED_LOGIT).amax(dim=-1)
    return softplus(-peaks[is_in_event.any(dim=-1)]).sum()


def compute_event_loss(logits: Tensor, batch: Example, latency_share: float) -> Tensor:
    """Score peaks as the detector does: one high frame makes a detection, true or false."""
    negatives = torch.where(batch.hesitation == 0, logits, EXCLUDED_LOGIT)
    false_loss = softplus(max_pool1d(negatives, NEGATIVE_POOL_FRAME_COUNT)).sum()
    early_index = torch.where(batch.elapsed_ms <= LATENCY_TARGET_MS, batch.event_index, MASKED)
    miss_loss = sum_miss_losses(logits, batch.event_index)
    latency_loss = sum_miss_losses(logits, early_index)
    return (false_loss + miss_loss.lerp(latency_loss, latency_share)) / logits.numel()


def compute_losses(logits: Logits, batch: Example, onset_weight: float) -> dict[str, Tensor]:
    frame_weights = compute_frame_weights(batch.elapsed_ms, onset_weight)
    return {
        "hesitation": 5 * compute_binary_loss(logits.hesitation, batch.hesitation, frame_weights),
        "event": 40 * compute_event_loss(logits.event, batch, latency_share=onset_weight / 4),
        "um": compute_binary_loss(logits.um, batch.um),
        "speech": compute_binary_loss(logits.speech, batch.labels[..., SPEECH_COLUMN]),
        "phone": 0.5 * compute_class_loss(logits.phone, batch.labels[..., PHONE_COLUMN]),
        "word": 0.4 * compute_class_loss(logits.word, batch.labels[..., WORD_COLUMN]),
    }
