"""Deliberate, isolated, long and r-coloured fillers, made from real ones.

Words and hums pass through the same vocoder, so that its artifacts are no cue.
"""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator
from scipy import ndimage

from .clips import Clip, Event, concatenate_clips, create_clip, create_silence, slice_clip
from .features import HOP_LENGTH, HOP_MS, Signal
from .labels import label_speech
from .vocoder import (
    Array,
    Utterance,
    analyze_speech,
    concatenate_utterances,
    convert_voice,
    stretch_time,
    synthesize_speech,
    warp_formants,
)


@dataclass(frozen=True)
class SourceFiller:
    """A real filler (event) within its context (clip and its analysis, utterance)."""

    clip: Clip
    utterance: Utterance
    event: Event

    @property
    def filler(self) -> Utterance:
        return self.utterance[int(self.event.start_ms / HOP_MS) : int(self.event.end_ms / HOP_MS)]


def analyze_filler(clip: Clip, event: Event) -> SourceFiller:
    start_hop = max(0, int(event.start_ms / HOP_MS) - 150)
    excerpt = slice_clip(clip, start_hop, int(event.end_ms / HOP_MS) + 40)
    return SourceFiller(
        excerpt, analyze_speech(excerpt.samples), event.shift_time(-start_hop * HOP_MS)
    )


def draw_pitch(rng: Generator) -> float:
    return float(np.exp(rng.uniform(np.log(80), np.log(280))))


def draw_smooth_noise(hop_count: int, sigma: float, rng: Generator) -> Array:
    noise = ndimage.gaussian_filter1d(rng.normal(size=hop_count), sigma)
    return np.asarray(noise * np.sqrt(3.5 * sigma))


def sustain_sound(sound: Utterance, hop_count: int, rng: Generator) -> Utterance:
    """Stretch the middle of a voiced sound, and restore the fluctuation that stretching removes."""
    voiced_hops = np.flatnonzero(sound.is_voiced)
    pitch_hz = np.interp(np.arange(len(sound)), voiced_hops, sound.pitch_hz[voiced_hops])
    voiced = Utterance(ndimage.median_filter(pitch_hz, 5), sound.envelope)
    sustained = concatenate_utterances(
        [voiced[:4], stretch_time(voiced[4:-4], hop_count - 8), voiced[-4:]]
    )
    drift = 0.012 * draw_smooth_noise(hop_count, 5, rng) + rng.normal(0, 0.005, hop_count)
    declination = np.linspace(-0.5, 0.5, hop_count) * rng.normal(-0.06, 0.08)
    return Utterance(
        sustained.pitch_hz * np.exp(drift + declination),
        sustained.envelope + 0.15 * draw_smooth_noise(hop_count, 3, rng)[:, None],
    )


def add_r_colouring(filler: Utterance, rng: Generator) -> Utterance:
    """Lower the third formant to just above the second, as in an American "er"."""
    formant_scale = (filler.median_pitch_hz / 115) ** 0.25
    source_hz = np.array([560, 1350, 2450, 3500])
    target_hz = np.array([rng.uniform(440, 520), 1300, rng.uniform(1600, 1900), 3300])
    return warp_formants(filler, source_hz * formant_scale, target_hz * formant_scale)


def create_isolated_clip(samples: Signal, token: str | None, rng: Generator) -> Clip:
    """Surround a sound with silence. It is a filler if it has a token."""
    sound = create_clip(samples)
    fade = np.linspace(0, 1, HOP_LENGTH)
    sound.samples[:HOP_LENGTH] *= fade
    sound.samples[-HOP_LENGTH:] *= fade[::-1]
    if token:
        sound.events = [Event(0, sound.hop_count * HOP_MS, token, is_clear=True)]
    leading_silence = create_silence(max(0, int(rng.integers(-15, 30))))
    clip = concatenate_clips([leading_silence, sound, create_silence(int(rng.integers(30, 70)))])
    label_speech(clip)
    return clip


def create_deliberate_filler(source: SourceFiller, rng: Generator) -> Clip:
    filler = source.filler
    if source.event.token == "uh" and rng.random() < 0.3:
        filler = add_r_colouring(filler, rng)
    hop_count = rng.integers(100, 260) if rng.random() < 0.25 else rng.integers(35, 100)
    filler = convert_voice(sustain_sound(filler, int(hop_count), rng), draw_pitch(rng))
    return create_isolated_clip(synthesize_speech(filler, rng), source.event.token, rng)


def create_falling_filler(source: SourceFiller, rng: Generator) -> Clip:
    """Return a short filler with the falling pitch and level of a word that is said alone."""
    filler = sustain_sound(source.filler, int(rng.integers(30, 50)), rng)
    ramp = np.linspace(0, 1, len(filler))
    falling = Utterance(
        filler.pitch_hz * np.exp(-rng.uniform(0.05, 0.4) * ramp),
        filler.envelope - rng.uniform(0, 2.5) * ramp[:, None] ** 2,
    )
    samples = synthesize_speech(convert_voice(falling, draw_pitch(rng)), rng)
    return create_isolated_clip(samples, source.event.token, rng)


def get_nasal_ending(source: SourceFiller) -> Utterance | None:
    """Return the final "m" of an "um", if it has far less energy above 500 Hz than the vowel."""
    filler = source.filler
    balance = filler.envelope[:, 32:100].mean(axis=1) - filler.envelope[:, 8:22].mean(axis=1)
    is_nasal = balance[-13:-2].max() < np.median(balance[: len(filler) // 2]) - 2
    ending = filler[-13:-2]
    return ending if source.event.token == "um" and is_nasal and ending.is_voiced.any() else None


def create_hum(nasal: Utterance, rng: Generator) -> Clip:
    hum = convert_voice(sustain_sound(nasal, int(rng.integers(30, 160)), rng), draw_pitch(rng))
    return create_isolated_clip(synthesize_speech(hum, rng), None, rng)


def create_deliberate_word(word: Utterance, rng: Generator) -> Clip:
    stretched = stretch_time(word, int(len(word) * rng.uniform(0.9, 1.4)))
    converted = convert_voice(stretched, draw_pitch(rng))
    return create_isolated_clip(synthesize_speech(converted, rng), None, rng)
