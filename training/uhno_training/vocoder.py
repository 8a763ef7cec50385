"""Speech edits in the WORLD vocoder's domain: pitch, formants and timing change independently."""

from dataclasses import dataclass

import numpy as np
import pyworld
from numpy.random import Generator
from numpy.typing import ArrayLike, NDArray

from .clips import normalize_level
from .features import HOP_LENGTH, HOP_MS, SAMPLE_RATE_HZ, Signal

Array = NDArray[np.float64]

ENVELOPE_FREQUENCIES_HZ = np.fft.rfftfreq(1024, 1 / SAMPLE_RATE_HZ)


@dataclass(frozen=True)
class Utterance:
    """One pitch (0 if unvoiced) and one log power spectral envelope for each hop."""

    pitch_hz: Array
    envelope: Array

    def __len__(self) -> int:
        return len(self.pitch_hz)

    def __getitem__(self, hops: slice) -> "Utterance":
        return Utterance(self.pitch_hz[hops], self.envelope[hops])

    @property
    def is_voiced(self) -> NDArray[np.bool_]:
        return self.pitch_hz > 0

    @property
    def median_pitch_hz(self) -> float:
        return float(np.median(self.pitch_hz[self.is_voiced]))

    @property
    def log_power(self) -> Array:
        return np.asarray(np.log(np.exp(self.envelope).sum(axis=1)))


def analyze_speech(samples: Signal) -> Utterance:
    waveform = samples.astype(np.float64)
    pitch_hz, times = pyworld.dio(
        waveform, SAMPLE_RATE_HZ, 60, 450, frame_period=HOP_MS, speed=4, allowed_range=0.2
    )
    pitch_hz = pyworld.stonemask(waveform, pitch_hz, times, SAMPLE_RATE_HZ)
    envelope = pyworld.cheaptrick(waveform, pitch_hz, times, SAMPLE_RATE_HZ)
    return Utterance(pitch_hz, np.log(envelope + 1e-10))[: len(samples) // HOP_LENGTH]


def synthesize_speech(utterance: Utterance, rng: Generator) -> Signal:
    """Return HOP_LENGTH samples for each hop, with a random amount of breathiness."""
    noise_db = [rng.uniform(-50, -22), rng.uniform(-20, -5), -1]
    aperiodicity = 10 ** (np.interp(ENVELOPE_FREQUENCIES_HZ, [0, 3000, 8000], noise_db) / 20)
    waveform = pyworld.synthesize(
        np.ascontiguousarray(utterance.pitch_hz),
        np.ascontiguousarray(np.exp(utterance.envelope)),
        np.tile(aperiodicity, (len(utterance), 1)),
        SAMPLE_RATE_HZ,
        HOP_MS,
    )
    return normalize_level(waveform.astype(np.float32))


def interpolate_rows(matrix: Array, positions: Array) -> Array:
    lower = np.floor(positions).astype(int).clip(0, len(matrix) - 1)
    upper = np.minimum(lower + 1, len(matrix) - 1)
    fractions = (positions - lower)[:, None]
    return np.asarray(matrix[lower] * (1 - fractions) + matrix[upper] * fractions)


def stretch_time(utterance: Utterance, hop_count: int) -> Utterance:
    positions = np.linspace(0, len(utterance) - 1, hop_count)
    pitch_hz = utterance.pitch_hz[positions.round().astype(int)]
    return Utterance(pitch_hz, interpolate_rows(utterance.envelope, positions))


def warp_formants(utterance: Utterance, source_hz: ArrayLike, target_hz: ArrayLike) -> Utterance:
    """Move the envelope at each source_hz to its target_hz. 0 Hz and 8 kHz are fixed."""
    source_frequencies_hz = np.interp(
        ENVELOPE_FREQUENCIES_HZ, np.r_[0, target_hz, 8000], np.r_[0, source_hz, 8000]
    )
    positions = source_frequencies_hz / ENVELOPE_FREQUENCIES_HZ[1]
    return Utterance(utterance.pitch_hz, interpolate_rows(utterance.envelope.T, positions).T)


def convert_voice(utterance: Utterance, pitch_hz: float) -> Utterance:
    """Set the median pitch, and scale the formants as they vary with pitch between speakers."""
    pitch_ratio = pitch_hz / utterance.median_pitch_hz
    warped = warp_formants(utterance, 5000, 5000 * np.clip(pitch_ratio**0.25, 0.85, 1.2))
    return Utterance(utterance.pitch_hz * pitch_ratio, warped.envelope)


def concatenate_utterances(utterances: list[Utterance]) -> Utterance:
    return Utterance(
        np.concatenate([utterance.pitch_hz for utterance in utterances]),
        np.concatenate([utterance.envelope for utterance in utterances]),
    )
