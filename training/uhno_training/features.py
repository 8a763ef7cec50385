"""Log-mel features, shared by training and the exported graph."""

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor

Signal = NDArray[np.float32]

SAMPLE_RATE_HZ = 16_000
SAMPLES_PER_MS = 16
FRAME_MS = 20
FRAME_LENGTH = 320
HOP_MS = 10
HOP_LENGTH = 160
WINDOW_LENGTH = 480
FFT_LENGTH = 512
BAND_COUNT = 64
LOWEST_FREQUENCY_HZ = 60
HIGHEST_FREQUENCY_HZ = 6_400

# Magnitudes rather than powers, scaled so that both 16-bit quantization noise and a full-scale
# tone are within float16's normal range.
WINDOW = 32 * torch.hann_window(WINDOW_LENGTH)
MAGNITUDE_FLOOR = 0.01


def create_mel_filters(warp_factor: float = 1.0) -> Tensor:
    """Return [FFT bin, band] triangular filters that scale frequencies by warp_factor."""
    mel_range = np.log1p(np.array([LOWEST_FREQUENCY_HZ, HIGHEST_FREQUENCY_HZ]) / 700)
    edges_hz = 700 * np.expm1(np.linspace(mel_range[0], mel_range[1], BAND_COUNT + 2))
    bins_hz = np.fft.rfftfreq(FFT_LENGTH, 1 / SAMPLE_RATE_HZ)[:, None] * warp_factor
    rising = (bins_hz - edges_hz[:-2]) / (edges_hz[1:-1] - edges_hz[:-2])
    falling = (edges_hz[2:] - bins_hz) / (edges_hz[2:] - edges_hz[1:-1])
    filters = np.maximum(0, np.minimum(rising, falling))
    return torch.from_numpy(filters / filters.sum(axis=0)).float()


MEL_FILTERS = create_mel_filters()


def compute_magnitudes(samples: Tensor) -> Tensor:
    """Map [batch, sample] to [batch, hop, FFT bin]. Each window ends at the end of its hop."""
    padded = torch.nn.functional.pad(samples, (WINDOW_LENGTH - HOP_LENGTH, 0))
    windows = padded.unfold(-1, WINDOW_LENGTH, HOP_LENGTH) * WINDOW
    # NumPy's complex magnitude is vectorized and PyTorch's is not.
    return torch.from_numpy(np.abs(torch.fft.rfft(windows, FFT_LENGTH).numpy()))


def compress_bands(bands: Tensor) -> Tensor:
    """Take the logarithm of [..., band] magnitudes and attenuate their common level."""
    log_bands = torch.log(bands + MAGNITUDE_FLOOR)
    return log_bands - 0.6 * log_bands.mean(dim=-1, keepdim=True)


def compute_features(samples: Tensor) -> Tensor:
    """Map [batch, sample] to [batch, hop, band]."""
    return compress_bands(compute_magnitudes(samples) @ MEL_FILTERS)
