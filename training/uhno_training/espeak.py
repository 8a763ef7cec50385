"""Fillers, words, phrases and hums from eSpeak NG's voice variants."""

import io
import subprocess

import numpy as np
import soundfile
from numpy.random import Generator
from scipy import signal

from .clips import Clip, normalize_level
from .features import SAMPLE_RATE_HZ, Signal
from .filler_edits import create_isolated_clip

# The app's test fixtures use the default variant and f3, so neither may be listed here.
VARIANTS = """m1 m2 m3 m4 m5 m6 m7 f1 f2 f4 f5 klatt klatt2 klatt3 Andy Annie Denis Michael aunty
belinda david linda max michel paul quincy steph travis""".split()
VOICES = {"en": ["en", "en-us", "en-gb-x-rp"], "fr": ["fr", "fr-be", "fr-ch"]}
FILLER_TEXTS = {"en": ["um", "um", "uh", "er", "erm"], "fr": ["euh"]}
FILLER_PHONEMES = {"en": ["V", "V", "@", "3:"], "fr": ["W", "W", "Y"]}
WORDS = {
    "en": """the and so we I you to of on off up us other under until on one an am all are our or in
    it is at as oh no now well but some come done love run fun earn early earth first word were her
    sir turn month number money what was from that this three weeks project team release people
    thank right okay yes hello work because about""".split(),
    "fr": """deux peu le que de je ne me se ce te ceux veux jeu feu bleu mieux deux peu le que de
    heure peur leur seul neuf jeune fleur sœur un une et en on ou à au il elle donc alors mais
    bon oui non pas plus dans pour avec projet mois équipe travail merci bonjour sais""".split(),
}


def speak_text(text: str, language: str, words_per_minute: int, rng: Generator) -> Signal:
    voice = f"{rng.choice(VOICES[language])}+{rng.choice(VARIANTS)}"
    options = ["-v", voice, "-s", str(words_per_minute), "-p", str(rng.integers(15, 80))]
    wav_bytes = subprocess.check_output(["espeak-ng", *options, "--stdout", text])
    samples, sample_rate_hz = soundfile.read(io.BytesIO(wav_bytes), dtype="float32")
    audible_indices = np.flatnonzero(np.abs(samples) > 0.03 * np.abs(samples).max())
    trimmed = samples[audible_indices[0] : audible_indices[-1]]
    return normalize_level(signal.resample_poly(trimmed, SAMPLE_RATE_HZ, sample_rate_hz))


def draw_filler_text(language: str, rng: Generator) -> str:
    if rng.random() < 0.7:
        return str(rng.choice(FILLER_TEXTS[language]))
    vowel = str(rng.choice(FILLER_PHONEMES[language])) * int(rng.integers(3, 13))
    return f"[['{vowel}{'m' if rng.random() < 0.3 else ''}]]"


def create_espeak_clip(language: str, rng: Generator) -> Clip:
    kind = rng.choice(["filler", "word", "phrase", "hum"], p=[0.36, 0.45, 0.13, 0.06])
    words_per_minute = int(rng.integers(80, 120))
    token = None
    if kind == "filler":
        text = draw_filler_text(language, rng)
        token = "um" if "m" in text else "uh"
    elif kind == "word":
        text = str(rng.choice(WORDS[language]))
    elif kind == "phrase":
        text = " ".join(rng.choice(WORDS[language], 7))
        words_per_minute += 60
    else:
        text = f"[[{'m:' * int(rng.integers(2, 9))}]]"
    return create_isolated_clip(speak_text(text, language, words_per_minute, rng), token, rng)


def create_short_espeak_filler(language: str, rng: Generator) -> Clip:
    text = {"en": "uh", "fr": "euh"}[language]
    samples = speak_text(text, language, int(rng.integers(80, 115)), rng)
    return create_isolated_clip(samples, "uh", rng)
