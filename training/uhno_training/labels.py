"""Initial per-hop labels, from signal energy and word timings."""

import numpy as np
from numpy.typing import NDArray
from scipy import ndimage, signal

from .clips import MASKED, PHONE_COLUMN, SPEECH_COLUMN, WORD_COLUMN, Clip, Event
from .features import HOP_LENGTH, HOP_MS, SAMPLE_RATE_HZ
from .lexicon import OTHER_CLASS, SILENCE_CLASS, Lexicon

SPEECH_BAND_FILTER = signal.butter(2, (150, 5000), "bandpass", fs=SAMPLE_RATE_HZ, output="sos")


def label_speech(clip: Clip) -> None:
    """Label loud hops as speech and quiet hops as silence. Hops in between stay masked."""
    filtered = signal.sosfilt(SPEECH_BAND_FILTER, clip.samples)
    power = ndimage.uniform_filter1d(filtered.reshape(-1, HOP_LENGTH).var(axis=1), 3)
    level_db = 10 * np.log10(power + 1e-10)
    floor_db, peak_db = np.percentile(level_db, [5, 97])
    is_loud = level_db > max(peak_db - 28, (floor_db + peak_db) / 2)
    is_quiet = level_db < max(peak_db - 36, floor_db + (peak_db - floor_db) / 5)
    clip.labels[:, SPEECH_COLUMN] = np.where(is_loud, 1, MASKED)
    clip.labels[is_quiet & ~ndimage.binary_dilation(is_loud, iterations=7)] = SILENCE_CLASS


def count_active_words(clip: Clip) -> NDArray[np.int64]:
    counts = np.zeros(clip.hop_count, np.int64)
    for word in clip.words:
        counts[word.start_ms // HOP_MS : word.end_ms // HOP_MS] += 1
    return counts


def label_words_uniformly(clip: Clip, lexicon: Lexicon) -> None:
    """Divide the non-silent hops of each word equally among its phones."""
    is_audible = clip.labels[:, SPEECH_COLUMN] != 0
    for word in clip.words:
        if word.text not in lexicon.pronunciations:
            continue
        phones = np.array(lexicon.pronunciations[word.text])
        start_hop = word.start_ms // HOP_MS
        hops = start_hop + np.flatnonzero(is_audible[start_hop : word.end_ms // HOP_MS])
        indices = np.linspace(0, len(phones), len(hops), endpoint=False, dtype=int)
        clip.labels[hops, PHONE_COLUMN] = phones[indices]
        clip.labels[hops, WORD_COLUMN] = lexicon.word_classes.get(word.text, OTHER_CLASS)
    word_counts = count_active_words(clip)
    clip.labels[word_counts > 1, :SPEECH_COLUMN] = MASKED
    clip.labels[(word_counts == 0) & is_audible] = MASKED


def mask_drawn_out_words(clip: Clip, texts: tuple[str, ...]) -> None:
    clip.events += [
        Event(word.start_ms, word.end_ms)
        for word in clip.words
        if word.text in texts and word.end_ms - word.start_ms >= 280
    ]
