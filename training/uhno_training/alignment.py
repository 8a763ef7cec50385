"""Viterbi forced alignment of words to per-hop phone scores."""

from itertools import groupby

import numpy as np
from numpy.typing import NDArray

from .clips import PHONE_COLUMN, WORD_COLUMN, Clip, Word
from .features import HOP_MS
from .labels import count_active_words
from .lexicon import OTHER_CLASS, SILENCE_CLASS, Lexicon

WORD_MARGIN_MS = 60
OUTSIDE_WORD_PENALTY = 20
# Repeating a state gives each phone a minimum duration of this many hops.
STATES_PER_PHONE = 2


def find_best_path(scores: NDArray[np.float32], is_optional: NDArray[np.bool_]) -> list[int]:
    """Return the state of each hop on the best left-to-right path through [hop, state] scores.

    The path may skip optional states, which the first and the last state must be.
    """
    hop_count, state_count = scores.shape
    skip_penalties = np.where(is_optional[1:-1], 0, -np.inf)
    totals = np.where(np.arange(state_count) < 2, scores[0], -np.inf)
    candidates = np.full((3, state_count), -np.inf)
    advances = np.zeros(scores.shape, np.int64)
    for hop in range(1, hop_count):
        candidates[0] = totals
        candidates[1, 1:] = totals[:-1]
        candidates[2, 2:] = totals[:-2] + skip_penalties
        advances[hop] = candidates.argmax(axis=0)
        totals = candidates.max(axis=0) + scores[hop]

    path = [state_count - 2 + int(totals[-2:].argmax())]
    for hop in range(hop_count - 1, 0, -1):
        path.append(path[-1] - int(advances[hop, path[-1]]))
    return path[::-1]


def align_words(
    clip: Clip, words: list[Word], phone_scores: NDArray[np.float32], lexicon: Lexicon
) -> None:
    """Relabel the phones and words of the hops that consecutive words span."""
    silence_state = (SILENCE_CLASS, SILENCE_CLASS, 0, words[-1].end_ms)
    states = [silence_state]
    for word in words:
        word_class = lexicon.word_classes.get(word.text, OTHER_CLASS)
        for phone in lexicon.pronunciations[word.text]:
            states += [(phone, word_class, word.start_ms, word.end_ms)] * STATES_PER_PHONE
        states.append(silence_state)
    phones, word_classes, starts_ms, ends_ms = np.array(states).T

    hops = np.arange(words[0].start_ms // HOP_MS, min(words[-1].end_ms // HOP_MS, clip.hop_count))
    if len(hops) < np.count_nonzero(phones):
        return
    times_ms = hops[:, None] * HOP_MS
    is_outside = (times_ms < starts_ms - WORD_MARGIN_MS) | (times_ms > ends_ms + WORD_MARGIN_MS)
    scores = phone_scores[hops][:, phones] - OUTSIDE_WORD_PENALTY * is_outside
    path = find_best_path(scores, is_optional=phones == SILENCE_CLASS)
    clip.labels[hops, PHONE_COLUMN] = phones[path]
    clip.labels[hops, WORD_COLUMN] = word_classes[path]


def find_alignable_runs(clip: Clip, lexicon: Lexicon) -> list[list[Word]]:
    """Return the runs of timed words that have a pronunciation and overlap no other word."""
    word_counts = count_active_words(clip)

    def is_alignable(word: Word) -> bool:
        is_overlapped = word_counts[word.start_ms // HOP_MS : word.end_ms // HOP_MS] > 1
        return word.text in lexicon.pronunciations and not is_overlapped.any()

    return [list(words) for is_run, words in groupby(clip.words, is_alignable) if is_run]
