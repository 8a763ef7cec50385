"""The causal convolutional network, in the whole-clip form used for training."""

from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn.functional import pad, relu

from .features import BAND_COUNT

PHONE_CLASS_COUNT = 64
WORD_CLASS_COUNT = 128
FIRST_CHANNEL_COUNT = 24
SECOND_CHANNEL_COUNT = 32
CHANNEL_COUNT = 128
DILATIONS = (1, 2, 4, 1, 2, 4, 8, 16, 3)
# Phones are predicted from the output of this many blocks, which leaves the rest to words.
PHONE_BLOCK_COUNT = 6


class Logits(NamedTuple):
    """Outputs of shape [batch, frame], or [batch, frame, class] for phone and word.

    event, phone and word are auxiliary: they have a loss, but the exported graph omits them.
    """

    hesitation: Tensor
    event: Tensor
    um: Tensor
    speech: Tensor
    phone: Tensor
    word: Tensor


class NormalizedConvolution(nn.Module):
    """Convolution, batch normalization and ReLU over [batch, channel, band, time]."""

    def __init__(self, convolution: nn.Conv2d, history_length: int) -> None:
        super().__init__()
        self.convolution = convolution
        self.normalization = nn.BatchNorm2d(convolution.out_channels)
        self.history_length = history_length

    def forward(self, inputs: Tensor) -> Tensor:
        padded = pad(inputs, (self.history_length, 0))
        return relu(self.normalization(self.convolution(padded)), inplace=True)


class ResidualBlock(nn.Module):
    def __init__(self, dilation: int, dropout_rate: float) -> None:
        super().__init__()
        self.dilated = NormalizedConvolution(
            nn.Conv2d(CHANNEL_COUNT, CHANNEL_COUNT, (1, 3), dilation=(1, dilation), bias=False),
            history_length=2 * dilation,
        )
        self.dropout = nn.Dropout2d(dropout_rate)
        self.pointwise = nn.Conv2d(CHANNEL_COUNT, CHANNEL_COUNT, 1)

    def forward(self, inputs: Tensor) -> Tensor:
        residual: Tensor = self.pointwise(self.dropout(self.dilated(inputs)))
        return inputs + residual


class HesitationNetwork(nn.Module):
    """Every layer pads its past with zeros, which equals the streaming graph's zero state."""

    def __init__(self, dropout_rate: float = 0.0) -> None:
        super().__init__()
        self.first = NormalizedConvolution(
            nn.Conv2d(1, FIRST_CHANNEL_COUNT, (5, 4), 2, (2, 0), bias=False), history_length=2
        )
        self.second = NormalizedConvolution(
            nn.Conv2d(
                FIRST_CHANNEL_COUNT, SECOND_CHANNEL_COUNT, (5, 2), (2, 1), (2, 0), bias=False
            ),
            history_length=1,
        )
        self.projection = NormalizedConvolution(
            nn.Conv2d(SECOND_CHANNEL_COUNT * BAND_COUNT // 4, CHANNEL_COUNT, 1, bias=False),
            history_length=0,
        )
        self.blocks = nn.Sequential(
            *(ResidualBlock(dilation, dropout_rate) for dilation in DILATIONS)
        )
        self.score_head = nn.Linear(CHANNEL_COUNT, 4)
        self.phone_head = nn.Linear(CHANNEL_COUNT, PHONE_CLASS_COUNT)
        self.word_head = nn.Linear(CHANNEL_COUNT, WORD_CLASS_COUNT)

    def forward(self, features: Tensor) -> Logits:
        """Map [batch, hop, band] features to one set of logits for every two hops."""
        maps = self.first(features.transpose(1, 2).unsqueeze(1))
        maps = self.second(maps.contiguous(memory_format=torch.channels_last))
        flattened = maps.permute(0, 3, 2, 1).flatten(2).unsqueeze(1).permute(0, 3, 1, 2)
        lower = self.blocks[:PHONE_BLOCK_COUNT](self.projection(flattened))
        upper = self.blocks[PHONE_BLOCK_COUNT:](lower).squeeze(2).transpose(1, 2)
        hesitation, event, um, speech = self.score_head(upper).unbind(-1)
        phone = self.phone_head(lower.squeeze(2).transpose(1, 2))
        return Logits(hesitation, event, um, speech, phone, self.word_head(upper))


def load_network(checkpoint_path: Path) -> HesitationNetwork:
    network = HesitationNetwork()
    network.load_state_dict(torch.load(checkpoint_path))
    return network.eval()
