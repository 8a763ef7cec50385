"""Random rooms, noise, feedback, levels and microphones for training rows."""

import numpy as np
import torch
from numpy.random import Generator
from scipy import fft
from torch import Tensor

from .clips import Clip
from .features import (
    BAND_COUNT,
    HOP_LENGTH,
    Signal,
    compress_bands,
    compute_magnitudes,
    create_mel_filters,
)
from .interference import synthesize_beep, synthesize_noise, synthesize_vibration

ROW_HOP_COUNT = 600
ROW_LENGTH = ROW_HOP_COUNT * HOP_LENGTH
# The typical RMS of speech after normalize_level.
SPEECH_RMS = 0.05


class Augmenter:
    def __init__(self, noises: list[Clip], rooms: list[Clip], rng: Generator) -> None:
        self.rng = rng
        self.recorded_noise = np.concatenate([10 * clip.samples for clip in noises])
        self.steady_noises = [synthesize_noise(ROW_LENGTH, rng) for _ in range(300)]
        responses = [clip.samples / np.linalg.norm(clip.samples) for clip in rooms]
        self.room_spectra = [fft.rfft(response, ROW_LENGTH) for response in responses]
        self.mel_filters = [create_mel_filters(factor) for factor in np.geomspace(0.9, 1.14, 25)]

    def draw_gain(self, minimum_db: float, maximum_db: float) -> float:
        return float(10 ** (self.rng.uniform(minimum_db, maximum_db) / 20))

    def add_feedback(self, samples: Signal) -> Signal:
        """Mix beeps or vibrations in at times independent of the labels, so they are no cue."""
        synthesize = synthesize_beep if self.rng.random() < 0.5 else synthesize_vibration
        mixture = samples.copy()
        for _ in range(self.rng.integers(2, 6)):
            sound = synthesize(self.rng) * SPEECH_RMS * self.draw_gain(-8, 22)
            start = self.rng.integers(ROW_LENGTH - len(sound))
            mixture[start : start + len(sound)] += sound
        return mixture

    def add_reverberation(self, samples: Signal) -> Signal:
        room_spectrum = self.room_spectra[self.rng.integers(len(self.room_spectra))]
        wet_ratio = self.rng.uniform(0.2, 1)
        wet = fft.irfft(fft.rfft(samples) * room_spectrum)
        return np.asarray(wet_ratio * wet + (1 - wet_ratio) * samples)

    def add_noise(self, samples: Signal) -> Signal:
        if self.rng.random() < 0.5:
            start = self.rng.integers(len(self.recorded_noise) - ROW_LENGTH)
            noise = self.recorded_noise[start : start + ROW_LENGTH]
        else:
            noise = self.steady_noises[self.rng.integers(len(self.steady_noises))]
        return np.asarray(samples + noise * (SPEECH_RMS * self.draw_gain(-40, -9)))

    def augment_samples(self, samples: Signal, is_close_microphone: bool) -> Signal:
        if self.rng.random() < 0.15:
            samples = self.add_feedback(samples)
        if self.rng.random() < (0.5 if is_close_microphone else 0.1):
            samples = self.add_reverberation(samples)
        if self.rng.random() < (0.75 if is_close_microphone else 0.45):
            samples = self.add_noise(samples)
        return np.asarray(np.clip(samples * self.draw_gain(-30, 10), -1, 1))

    def draw_frequency_response(self) -> Tensor:
        bands = np.arange(BAND_COUNT)
        gains_db = np.interp(bands, np.linspace(0, BAND_COUNT, 7), self.rng.normal(0, 3, 7))
        gains_db += np.linspace(-1, 1, BAND_COUNT) * self.rng.normal(0, 3)
        if self.rng.random() < 0.25:
            gains_db -= 4 * np.maximum(0, self.rng.uniform(1, 7) - bands)
        if self.rng.random() < 0.1:
            gains_db -= 6 * np.maximum(0, bands - self.rng.uniform(46, 62))
        return torch.from_numpy(10 ** (gains_db / 20)).float()

    def compute_augmented_features(self, samples: Signal) -> Tensor:
        """Return [hop, band] features with frequency warping, equalization and band masking."""
        mel_filters = self.mel_filters[self.rng.integers(len(self.mel_filters))]
        bands = compute_magnitudes(torch.from_numpy(samples)) @ mel_filters
        features = compress_bands(bands * self.draw_frequency_response())
        for _ in range(self.rng.integers(3)):
            start_band = self.rng.integers(BAND_COUNT)
            masked = features[:, start_band : start_band + self.rng.integers(2, 8)]
            masked[:] = masked.mean(dim=1, keepdim=True)
        return features
