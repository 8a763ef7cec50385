"""French speech with a spliced "euh", taken from a French speaker's English "uh".

The same splice with the duration of an ordinary schwa is a negative, so the edit is no cue.
"""

import numpy as np
from numpy.random import Generator
from scipy import ndimage

from .clips import Clip, Event, create_clip
from .features import HOP_MS
from .filler_edits import SourceFiller, draw_pitch, draw_smooth_noise, sustain_sound
from .labels import label_speech
from .vocoder import (
    Array,
    Utterance,
    concatenate_utterances,
    convert_voice,
    stretch_time,
    synthesize_speech,
    warp_formants,
)

FORMANT_BINS = slice(12, 230)


def compute_channel_response(utterance: Utterance) -> Array:
    """Return the smoothed mean envelope, which reflects the speaker, room and microphone."""
    mean_envelope = utterance.envelope[utterance.is_voiced].mean(axis=0)
    return np.asarray(ndimage.gaussian_filter1d(mean_envelope, 10))


def adapt_vowel(source: SourceFiller, speech: Utterance, rng: Generator) -> Utterance:
    """Give the source's filler the voice, channel and level of speech."""
    pitch_hz = speech.median_pitch_hz * rng.uniform(0.78, 1.02)
    vowel = convert_voice(source.filler, pitch_hz)
    # The first formant ranges from that of "deux" to that of "peur".
    formants_hz = [rng.uniform(410, 540), rng.normal(1420, 50), 2500]
    envelope = warp_formants(vowel, [500, 1400, 2500], formants_hz).envelope
    envelope += compute_channel_response(speech) - compute_channel_response(source.utterance)

    # A table microphone blurs formants, so move towards the speaker's most similar real vowels.
    median_power = np.median(speech.log_power[speech.is_voiced])
    is_vowel = speech.is_voiced & (speech.log_power > median_power - 1)
    differences = speech.envelope[is_vowel] - envelope.mean(axis=0)
    nearest_hops = np.argsort(differences[:, FORMANT_BINS].std(axis=1))[:4]
    envelope += rng.uniform(0.5, 1) * differences[nearest_hops].mean(axis=0)

    gain = median_power - np.median(Utterance(vowel.pitch_hz, envelope).log_power)
    steady_pitch_hz = vowel.pitch_hz.clip(0.93 * pitch_hz, 1.07 * pitch_hz) * vowel.is_voiced
    return Utterance(steady_pitch_hz, envelope + gain + rng.uniform(-1.2, 0.7))


def blend_onset(previous: Utterance, following: Utterance, hop_count: int) -> Utterance:
    """Interpolate the first hop_count hops of following from the last hop of previous."""
    weights = np.maximum(0, 1 - np.arange(1, len(following) + 1) / (hop_count + 1))
    pitch_weights = weights * following.is_voiced * previous.is_voiced[-1]
    return Utterance(
        following.pitch_hz + pitch_weights * (previous.pitch_hz[-1] - following.pitch_hz),
        following.envelope + weights[:, None] * (previous.envelope[-1] - following.envelope),
    )


def draw_splice_hop(speech: Utterance, rng: Generator) -> int:
    """Draw a hop where the level changes fast: the start or the end of a vowel."""
    log_power = speech.log_power
    weights = np.gradient(np.maximum(log_power, log_power.max() - 6)) ** 2 + 1e-9
    weights[:25] = weights[-10:] = 0
    return int(rng.choice(len(speech), p=weights / weights.sum()))


def create_pause(speech: Utterance, rng: Generator) -> Utterance:
    hop_count = int(rng.integers(8, 50))
    return Utterance(np.zeros(hop_count), np.tile(speech.envelope.min(axis=0), (hop_count, 1)))


def splice_vowel(speech: Utterance, source: SourceFiller, is_filler: bool, rng: Generator) -> Clip:
    speech = stretch_time(speech, int(len(speech) * rng.uniform(0.8, 1.15)))
    vowel = sustain_sound(
        adapt_vowel(source, speech, rng)[3:-2], 22 + min(int(rng.gamma(2, 11)), 90), rng
    )
    if not is_filler:
        vowel = stretch_time(vowel, int(rng.integers(5, 14)))

    splice_hop = draw_splice_hop(speech, rng)
    parts = [speech[max(0, splice_hop - int(rng.integers(60, 150))) : splice_hop]]
    if rng.random() < 0.25:
        parts.append(blend_onset(parts[-1], create_pause(speech, rng), 5))
    start_ms = sum(len(part) for part in parts) * HOP_MS
    parts.append(blend_onset(parts[-1], vowel, int(rng.integers(2, 7))))
    if rng.random() < 0.45:
        parts.append(blend_onset(parts[-1], create_pause(speech, rng), 5))
    parts.append(blend_onset(parts[-1], speech[splice_hop : splice_hop + 50], 3))

    spliced = concatenate_utterances(parts)
    if rng.random() < 0.6:
        spliced = convert_voice(spliced, draw_pitch(rng))
    clip = create_clip(synthesize_speech(spliced, rng))
    label_speech(clip)
    if is_filler:
        clip.events = [Event(start_ms, start_ms + len(vowel) * HOP_MS, "uh", is_clear=True)]
    return clip


def create_high_voice_clip(source: SourceFiller, rng: Generator) -> Clip:
    """Convert a filler and its context to a woman's pitch and formants."""
    samples = synthesize_speech(convert_voice(source.utterance, rng.uniform(170, 250)), rng)
    return Clip(samples, source.clip.labels, source.clip.events)


def vary_phonation(vowel: Utterance, rng: Generator) -> Utterance:
    """Add a falling pitch and level, drifting formants, and sometimes a creaky ending."""
    hop_count = len(vowel)
    ramp = np.linspace(0, 1, hop_count)
    jitter = rng.uniform(0, 0.03) * draw_smooth_noise(hop_count, 1.5, rng)
    pitch_hz = vowel.pitch_hz * np.exp(rng.normal(0.05, 0.1) - rng.normal(0.1, 0.1) * ramp + jitter)
    gains = rng.uniform(0, 0.4) * draw_smooth_noise(hop_count, 2, rng) - rng.uniform(0, 2.5) * ramp
    if rng.random() < 0.3:
        is_creaky = ramp > rng.uniform(-0.2, 0.7)
        pitch_hz[is_creaky] = rng.uniform(45, 90) * rng.lognormal(0, 0.2, is_creaky.sum())
        gains[is_creaky] += rng.normal(-0.7, 0.6, is_creaky.sum())
    formants_hz = np.array([500, 1400, 2500])
    drifted = warp_formants(vowel, formants_hz, formants_hz * rng.lognormal(0, [0.1, 0.07, 0.03]))
    envelope = vowel.envelope + ramp[:, None] * (drifted.envelope - vowel.envelope)
    return Utterance(pitch_hz, envelope + gains[:, None])


def splice_run_on_vowel(
    speech: Utterance, source: SourceFiller, is_filler: bool, rng: Generator
) -> Clip:
    """Like splice_vowel, but the previous sound glides slowly into an unsteady vowel."""
    hop_count = 24 + min(int(rng.gamma(2, 16)), 130)
    vowel = sustain_sound(adapt_vowel(source, speech, rng)[3:-2], hop_count, rng)
    vowel = vary_phonation(vowel, rng)
    if not is_filler:
        vowel = stretch_time(vowel, int(rng.integers(5, 13)))

    splice_hop = draw_splice_hop(speech, rng)
    context = speech[max(0, splice_hop - int(rng.integers(40, 130))) : splice_hop]
    parts = [context, blend_onset(context, vowel, int(rng.integers(3, 14)))]
    if rng.random() < 0.5:
        parts.append(blend_onset(parts[-1], create_pause(speech, rng), 8))
    parts.append(blend_onset(parts[-1], speech[splice_hop : splice_hop + 35], 3))

    clip = create_clip(synthesize_speech(concatenate_utterances(parts), rng))
    label_speech(clip)
    if is_filler:
        start_ms = len(context) * HOP_MS
        clip.events = [Event(start_ms, start_ms + hop_count * HOP_MS, "uh", is_clear=True)]
    return clip
