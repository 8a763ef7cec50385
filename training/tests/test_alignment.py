import numpy as np

from uhno_training.alignment import align_words, find_alignable_runs
from uhno_training.clips import PHONE_COLUMN, Word, create_silence
from uhno_training.lexicon import Lexicon

LEXICON = Lexicon(pronunciations={"so": [2, 3], "i": [4]}, word_classes={})


def align_phones(recognized_phones):
    clip = create_silence(len(recognized_phones))
    words = [Word(0, 10 * clip.hop_count, text) for text in ("so", "i")]
    align_words(clip, words, np.eye(5)[recognized_phones], LEXICON)
    return clip.labels[:, PHONE_COLUMN].tolist()


def test_alignment_finds_silence_between_words():
    assert align_phones([2, 2, 3, 3, 0, 0, 4, 4, 4]) == [2, 2, 3, 3, 0, 0, 4, 4, 4]


def test_alignment_overrides_a_phone_that_is_out_of_order():
    assert align_phones([2, 4, 2, 3, 3, 4, 4]) == [2, 2, 2, 3, 3, 4, 4]


def test_overlapping_words_are_not_aligned():
    clip = create_silence(hop_count=100)
    clip.words = [Word(0, 200, "so"), Word(200, 600, "i"), Word(500, 900, "so")]

    assert find_alignable_runs(clip, LEXICON) == [[Word(0, 200, "so")]]
