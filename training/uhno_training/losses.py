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


def compute_binary_loss(logits: Tensor, targets: Tensor) -> Tensor:
    is_labelled = (targets != MASKED).float()
    return binary_cross_entropy_with_logits(logits, targets.float(), weight=is_labelled)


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


def compute_event_loss(logits: Tensor, batch: Example) -> Tensor:
    """Score peaks as the detector does: one high frame makes a detection, true or false."""
    negatives = torch.where(batch.hesitation == 0, logits, EXCLUDED_LOGIT)
    false_loss = softplus(max_pool1d(negatives, NEGATIVE_POOL_FRAME_COUNT)).sum()
    early_index = torch.where(batch.elapsed_ms <= LATENCY_TARGET_MS, batch.event_index, MASKED)
    miss_loss = sum_miss_losses(logits, batch.event_index)
    latency_loss = sum_miss_losses(logits, early_index)
    return (false_loss + 0.75 * miss_loss + 0.25 * latency_loss) / logits.numel()


def compute_losses(logits: Logits, batch: Example) -> dict[str, Tensor]:
    return {
        "hesitation": 5 * compute_binary_loss(logits.hesitation, batch.hesitation),
        "event": 40 * compute_event_loss(logits.event, batch),
        "um": compute_binary_loss(logits.um, batch.um),
        "speech": compute_binary_loss(logits.speech, batch.labels[..., SPEECH_COLUMN]),
        "phone": 0.5 * compute_class_loss(logits.phone, batch.labels[..., PHONE_COLUMN]),
        "word": 0.4 * compute_class_loss(logits.word, batch.labels[..., WORD_COLUMN]),
    }
