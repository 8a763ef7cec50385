"""Create the sets of isolated fillers, words and hums: espeak-en, espeak-fr and deliberate."""

import argparse
from pathlib import Path

import numpy as np
from numpy.random import Generator

from .clips import SPEECH_COLUMN, Clip, load_clips, save_clips, slice_clip
from .espeak import create_espeak_clip
from .filler_edits import (
    SourceFiller,
    analyze_filler,
    create_deliberate_filler,
    create_deliberate_word,
    create_hum,
    get_nasal_ending,
)
from .vocoder import Utterance, analyze_speech


def draw_items[Item](items: list[Item], count: int, rng: Generator) -> list[Item]:
    return [items[index] for index in rng.integers(len(items), size=count)]


def analyze_fillers(clips: list[Clip], is_french_native: bool) -> list[SourceFiller]:
    """Return the target fillers whose pitch can be tracked."""
    sources = (
        analyze_filler(clip, event)
        for clip in clips
        for event in clip.events
        if event.is_target and event.is_french_native == is_french_native
    )
    return [source for source in sources if source.filler.is_voiced.mean() > 0.7]


def analyze_clips(clips: list[Clip]) -> list[Utterance]:
    """Return the speech of each clip, without surrounding silence, if its pitch can be tracked."""
    utterances = []
    for clip in clips:
        speech_hops = np.flatnonzero(clip.labels[:, SPEECH_COLUMN] == 1)
        if len(speech_hops) > 10:
            trimmed = slice_clip(clip, max(0, speech_hops[0] - 8), speech_hops[-1] + 15)
            utterances.append(analyze_speech(trimmed.samples))
    return [utterance for utterance in utterances if utterance.is_voiced.sum() > 8]


def create_deliberate_clips(
    sources: list[SourceFiller], words: list[Utterance], rng: Generator
) -> list[Clip]:
    nasals = [nasal for source in sources if (nasal := get_nasal_ending(source))]
    return [
        *(create_deliberate_filler(source, rng) for source in draw_items(sources, 1100, rng)),
        *(create_deliberate_word(word, rng) for word in draw_items(words, 1500, rng)),
        *(create_hum(nasal, rng) for nasal in draw_items(nasals, 200, rng)),
    ]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("workspace", type=Path)
    workspace = parser.parse_args().workspace
    rng = np.random.default_rng(0)

    for language in ("en", "fr"):
        clips = [create_espeak_clip(language, rng) for _ in range(700)]
        save_clips(workspace, "train", f"espeak-{language}", clips)

    meetings = load_clips(workspace, "train", "ami-table")
    french_sources = analyze_fillers(meetings, is_french_native=True)
    english_sources = analyze_fillers(
        meetings[::12]
        + load_clips(workspace, "train", "ami-headset")
        + load_clips(workspace, "train", "harper-valley")[::2],
        is_french_native=False,
    )
    words = analyze_clips(load_clips(workspace, "train", "speech-commands"))
    clips = create_deliberate_clips(english_sources + french_sources[::3], words, rng)
    save_clips(workspace, "train", "deliberate", clips)


if __name__ == "__main__":
    main()
