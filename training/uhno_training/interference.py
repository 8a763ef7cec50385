"""Synthesized sounds that are not speech: steady noise, and the app's own feedback."""

import numpy as np
from numpy.random import Generator
from scipy import fft, signal

from .features import SAMPLE_RATE_HZ, Signal

BEEP_FREQUENCY_HZ = 1568
BEEP_SECONDS = 0.12


def normalize_power(samples: Signal) -> Signal:
    return (samples / (float(samples.std()) + 1e-9)).astype(np.float32)


def synthesize_noise(sample_count: int, rng: Generator) -> Signal:
    """Return steady noise of unit power, between white and brown, with random resonances."""
    frequencies_hz = fft.rfftfreq(sample_count, 1 / SAMPLE_RATE_HZ)
    slope = (frequencies_hz + rng.uniform(20, 300)) ** -rng.uniform(0, 1.1)
    ripple = np.interp(frequencies_hz, np.geomspace(50, 8000, 14), rng.normal(0, 0.3, 14))
    spectrum = fft.rfft(rng.normal(size=sample_count)) * slope * np.exp(ripple)
    return normalize_power(fft.irfft(spectrum, sample_count))


def synthesize_beep(rng: Generator) -> Signal:
    """Return the app's beep, or sometimes another tone, with a loudspeaker's distortion."""
    is_app_beep = rng.random() < 0.75
    frequency_hz = BEEP_FREQUENCY_HZ if is_app_beep else rng.uniform(300, 2500)
    seconds = BEEP_SECONDS if is_app_beep else rng.uniform(0.06, 0.5)
    phase = 2 * np.pi * frequency_hz * np.arange(0, seconds, 1 / SAMPLE_RATE_HZ)
    distortion = 10 ** rng.uniform(-4, -1) * (np.sin(2 * phase) + np.sin(3 * phase))
    decay = np.exp(-np.linspace(0, rng.uniform(0, 3), len(phase)))
    envelope = signal.windows.tukey(len(phase), rng.uniform(0.05, 0.5)) * decay
    return normalize_power((np.sin(phase) + distortion) * envelope)


def synthesize_vibration(rng: Generator) -> Signal:
    """Return one to three pulses of a phone's motor, with the rattle of a table."""
    pulse_count = int(rng.integers(1, 4))
    pulse_length = int(rng.uniform(0.04, 0.4 / pulse_count) * SAMPLE_RATE_HZ)
    gap_length = int(rng.uniform(0.03, 0.11) * SAMPLE_RATE_HZ)
    envelope = np.tile(
        np.pad(signal.windows.tukey(pulse_length, 0.3), (0, gap_length)), pulse_count
    )
    phase = 2 * np.pi * rng.uniform(120, 250) * np.arange(len(envelope)) / SAMPLE_RATE_HZ
    harmonics = np.arange(1, rng.integers(4, 20), dtype=np.float32)
    amplitudes = rng.lognormal(0, 0.5, len(harmonics)) / harmonics ** rng.uniform(0.5, 2)
    buzz = amplitudes @ np.sin(np.outer(harmonics, phase.astype(np.float32)))
    rattle = rng.normal(0, 10 ** rng.uniform(-2.5, -0.3), len(phase)) * (np.sin(phase) > 0.5)
    return normalize_power((buzz + rattle) * envelope)
