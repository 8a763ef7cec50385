"""Phone and word classes of the auxiliary heads."""

import re
import subprocess
from collections import Counter
from dataclasses import dataclass

from .network import PHONE_CLASS_COUNT, WORD_CLASS_COUNT

SILENCE_CLASS = 0
OTHER_CLASS = 1
FILLER_VOWEL = "filler"
# eSpeak NG spells these out or mispronounces them.
SPECIAL_PRONUNCIATIONS = {
    "uh": [FILLER_VOWEL],
    "um": [FILLER_VOWEL, "m"],
    "a": ["@"],
    "mm": ["m"],
    "hmm": ["m"],
    "mm-hmm": ["m"],
}


@dataclass(frozen=True)
class Lexicon:
    pronunciations: dict[str, list[int]]
    word_classes: dict[str, int]


def is_whole_word(text: str) -> bool:
    """Reject annotations such as "[laugh]" and fragments such as "th-"."""
    return re.fullmatch(r"[a-z'_-]*[a-z'_]", text) is not None


def transcribe_phones(words: list[str]) -> dict[str, list[str]]:
    output = subprocess.check_output(
        ["espeak-ng", "-q", "-x", "-v", "en-us", "--sep= "],
        input="\n".join(words) + "\n",
        text=True,
    )
    # Stress, pause and allophone marks are dropped.
    lines = re.sub(r"[',_|!#2;%=]", "", output).splitlines()
    return {word: line.split() for word, line in zip(words, lines, strict=True)}


def assign_classes(counts: Counter[str], class_count: int) -> dict[str, int]:
    most_common = counts.most_common(class_count - OTHER_CLASS - 1)
    return {name: index for index, (name, _) in enumerate(most_common, start=OTHER_CLASS + 1)}


def build_lexicon(texts: list[str], extra_texts: list[str]) -> Lexicon:
    """Frequencies in texts choose the classes. extra_texts only add pronunciations."""
    words = [text for text in texts if is_whole_word(text)]
    vocabulary = {text for text in texts + extra_texts if is_whole_word(text)}
    phones = transcribe_phones(sorted(vocabulary)) | SPECIAL_PRONUNCIATIONS
    phone_counts = Counter(phone for word in words for phone in phones[word])
    phone_classes = assign_classes(phone_counts, PHONE_CLASS_COUNT)
    pronunciations = {
        word: [phone_classes.get(phone, OTHER_CLASS) for phone in word_phones]
        for word, word_phones in phones.items()
        if word_phones
    }
    return Lexicon(pronunciations, assign_classes(Counter(words), WORD_CLASS_COUNT))
