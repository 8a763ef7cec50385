"""The network in streaming form: one frame and explicit state in, scores and next state out."""

import torch
from torch import Tensor, nn
from torch.nn.utils.fusion import fuse_conv_bn_eval

from .calibration import Calibration, hold_probability
from .features import (
    BAND_COUNT,
    FFT_LENGTH,
    HOP_LENGTH,
    MEL_FILTERS,
    WINDOW,
    WINDOW_LENGTH,
    compress_bands,
)
from .network import (
    CHANNEL_COUNT,
    DILATIONS,
    FIRST_CHANNEL_COUNT,
    HesitationNetwork,
    NormalizedConvolution,
    ResidualBlock,
)


def create_linear(weight: Tensor, bias: Tensor | None) -> nn.Linear:
    linear = nn.Linear(weight.shape[1], weight.shape[0], bias=False)
    linear.weight = nn.Parameter(weight.contiguous())
    if bias is not None:
        linear.bias = nn.Parameter(bias)
    return linear


def fuse_normalization(layer: NormalizedConvolution) -> nn.Conv2d:
    return fuse_conv_bn_eval(layer.convolution, layer.normalization)


def convert_to_linear(convolution: nn.Conv2d) -> nn.Linear:
    """Return the convolution's newest time step as a layer over its taps, oldest first."""
    return create_linear(convolution.weight.permute(0, 2, 3, 1).flatten(1), convolution.bias)


class StreamingBlock(nn.Module):
    def __init__(self, block: ResidualBlock) -> None:
        super().__init__()
        self.dilated = convert_to_linear(fuse_normalization(block.dilated))
        self.pointwise = convert_to_linear(block.pointwise)

    def forward(self, inputs: Tensor, history: list[Tensor]) -> Tensor:
        taps = torch.cat([history[0], history[len(history) // 2], inputs], dim=1)
        residual: Tensor = self.pointwise(self.dilated(taps).relu())
        return inputs + residual


def get_history_lengths(dilation: int) -> list[int]:
    """Partition a block's past inputs: each of its two past taps, then the frames it skips."""
    skipped_lengths = [(dilation - 1) * CHANNEL_COUNT] if dilation > 1 else []
    return [CHANNEL_COUNT, *skipped_lengths] * 2


class StreamingModel(nn.Module):
    """One Split unpacks all state and one Concat packs it, because each node costs run time."""

    def __init__(self, network: HesitationNetwork, calibration: Calibration) -> None:
        super().__init__()
        self.padding = nn.Buffer(torch.zeros(1, FFT_LENGTH - WINDOW_LENGTH))
        self.window = nn.Buffer(torch.cat([WINDOW, self.padding[0]]))
        self.mel_filters = create_linear(MEL_FILTERS.T, None)
        self.first = fuse_normalization(network.first)
        self.second = fuse_normalization(network.second)
        self.projection = convert_to_linear(fuse_normalization(network.projection))
        self.blocks = nn.ModuleList(
            StreamingBlock(block) for block in network.modules() if isinstance(block, ResidualBlock)
        )
        self.score_head = network.score_head
        self.calibration = calibration
        self.state_lengths = [
            WINDOW_LENGTH - HOP_LENGTH,
            2 * BAND_COUNT,
            FIRST_CHANNEL_COUNT * BAND_COUNT // 2,
            1,
            1,
            *(length for dilation in DILATIONS for length in get_history_lengths(dilation)),
        ]

    def compute_features(self, past_samples: Tensor, samples: Tensor) -> Tensor:
        """Return the flattened features of the frame's two hops."""
        spectrum = torch.stft(
            torch.cat([past_samples, samples, self.padding], dim=1),
            FFT_LENGTH,
            HOP_LENGTH,
            window=self.window,
            center=False,
            return_complex=False,
        )
        # ReduceL2 runs on the CPU in float32. Explicit squares would overflow float16.
        magnitudes = torch.linalg.vector_norm(spectrum.transpose(1, 2), dim=-1)
        return compress_bands(self.mel_filters(magnitudes)).view(1, -1)

    def forward(self, samples: Tensor, state: Tensor) -> tuple[Tensor, Tensor]:
        past_samples, past_features, past_maps, past_average, past_probability, *histories = (
            torch.split(state, self.state_lengths, dim=1)
        )
        features = self.compute_features(past_samples, samples)
        feature_window = torch.cat([past_features, features], dim=1).view(1, 1, 4, BAND_COUNT)
        maps = self.first(feature_window.transpose(2, 3)).relu().view(1, -1)
        map_window = torch.cat([past_maps, maps]).T.reshape(1, FIRST_CHANNEL_COUNT, -1, 2)
        flattened = self.second(map_window).relu().transpose(1, 2).reshape(1, -1)
        hidden = self.projection(flattened).relu()

        next_histories = []
        for block, dilation in zip(self.blocks, DILATIONS, strict=True):
            history = [histories.pop(0) for _ in get_history_lengths(dilation)]
            next_histories += [*history[1:], hidden]
            hidden = block(hidden, history)

        hesitation, _, um, speech = self.score_head(hidden).split(1, dim=1)
        average = self.calibration.smooth_probability(
            self.calibration.compute_probability(hesitation), past_average
        )
        probability = hold_probability(average, past_probability, hesitation)
        um_score = um.sigmoid()
        scores = torch.cat([probability, um_score, 1 - um_score, speech.sigmoid()], dim=1)
        next_state = torch.cat(
            [samples, features, maps, average, probability, *next_histories], dim=1
        )
        # ONNX Runtime's approximate Sigmoid can leave [0, 1] by a rounding error.
        return scores.clamp(0, 1), next_state
