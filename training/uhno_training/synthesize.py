"""Create the sets of isolated fillers, words, hums and noises that both languages use."""

import argparse
from pathlib import Path

import numpy as np
from numpy.random import Generator
from scipy import signal

from .clips import (
    SPEECH_COLUMN,
    Clip,
    concatenate_clips,
    create_clip,
    create_silence,
    load_clips,
    save_clips,
    slice_clip,
)
from .espeak import create_espeak_clip, create_short_espeak_filler
from .features import HOP_MS
from .filler_edits import (
    SourceFiller,
    analyze_filler,
    create_deliberate_filler,
    create_deliberate_word,
    create_falling_filler,
    create_hum,
    get_nasal_ending,
)
from .labels import count_active_words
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


def create_noise_onset(noise: Clip, rng: Generator) -> Clip:
    """Return silence and then a noise, so that an onset alone does not read as speech."""
    hop_count = min(noise.hop_count, int(rng.integers(30, 170)))
    start_hop = int(rng.integers(noise.hop_count - hop_count + 1))
    silence = create_silence(int(rng.integers(20, 80)))
    return concatenate_clips([silence, slice_clip(noise, start_hop, start_hop + hop_count)])


def extract_coughs(meetings: list[Clip]) -> list[Clip]:
    coughs = []
    for clip in meetings:
        for word in clip.words:
            hops = (word.start_ms // HOP_MS, word.end_ms // HOP_MS)
            if word.text == "[cough]" and set(count_active_words(clip)[slice(*hops)]) == {1}:
                coughs.append(create_clip(slice_clip(clip, *hops).samples, label=0))
    return coughs


def save_noise_onsets(workspace: Path, meetings: list[Clip]) -> None:
    rng = np.random.default_rng(2)
    noises = load_clips(workspace, "train", "noise")
    long_noises = [clip for clip in noises if clip.hop_count > 200]
    sounds = noises + 3 * (long_noises + extract_coughs(meetings))
    clips = [create_noise_onset(sound, rng) for sound in draw_items(sounds, 1500, rng)]
    save_clips(workspace, "train", "noise-onsets", clips)


def save_shifted_noises(workspace: Path) -> None:
    """Resample the noises, which moves engines and animals into the pitch range of a voice."""
    clips = [
        create_clip(signal.resample_poly(noise.samples, up, down), label=0)
        for noise in load_clips(workspace, "train", "noise")
        for up, down in ((3, 4), (4, 3), (7, 4))
        if noise.hop_count > 200
    ]
    save_clips(workspace, "train", "noise-shifted", clips)


def save_short_fillers(workspace: Path) -> None:
    """Without these, a short "uh" that is said alone is classified as the vowel of "up"."""
    rng = np.random.default_rng(3)
    sources = analyze_fillers(load_clips(workspace, "train", "ami-headset"), is_french_native=False)
    clips = [
        *(create_falling_filler(source, rng) for source in draw_items(sources, 200, rng)),
        *(create_short_espeak_filler(language, rng) for language in ["en", "en", "fr"] * 130),
    ]
    save_clips(workspace, "train", "short-fillers", clips)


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
    save_noise_onsets(workspace, meetings)
    save_shifted_noises(workspace)
    save_short_fillers(workspace)


if __name__ == "__main__":
    main()
