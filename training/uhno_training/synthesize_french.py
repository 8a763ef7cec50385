"""Create the sets that only the French model uses."""

import argparse
from pathlib import Path

import numpy as np
from numpy.random import Generator

from .clips import SPEECH_COLUMN, Clip, load_clips, save_clips, slice_clip
from .filler_edits import SourceFiller
from .french_edits import create_high_voice_clip, splice_run_on_vowel, splice_vowel
from .synthesize import analyze_clips, analyze_fillers, draw_items


def has_tracked_context(source: SourceFiller) -> bool:
    """Where the pitch is not tracked, the vocoder turns speech into a whisper."""
    is_speech = source.clip.labels[:, SPEECH_COLUMN] == 1
    return bool(source.utterance.is_voiced[is_speech].sum() > 0.65 * is_speech.sum())


def create_spliced_clips(
    french_clips: list[Clip], sources: list[SourceFiller], count: int, rng: Generator
) -> list[Clip]:
    sentences = [
        utterance
        for utterance in analyze_clips(french_clips)
        if len(utterance) > 100 and utterance.is_voiced.mean() > 0.35
    ]
    vowels = [source for source in sources if source.event.token == "uh"]
    pairs = zip(draw_items(sentences, count, rng), draw_items(vowels, count, rng), strict=True)
    return [splice_vowel(speech, source, rng.random() < 0.6, rng) for speech, source in pairs]


def create_run_on_clips(
    french_clips: list[Clip], filler_clips: list[Clip], count: int, rng: Generator
) -> list[Clip]:
    sentences = [
        utterance
        for utterance in analyze_clips([slice_clip(clip, 0, 450) for clip in french_clips])
        if len(utterance) > 100 and utterance.is_voiced.mean() > 0.35
    ]
    vowels = [
        source
        for is_french_native in (True, False)
        for source in analyze_fillers(filler_clips, is_french_native)
        if source.event.token == "uh"
    ]
    pairs = zip(draw_items(sentences, count, rng), draw_items(vowels, count, rng), strict=True)
    return [splice_run_on_vowel(speech, vowel, rng.random() < 0.65, rng) for speech, vowel in pairs]


def save_run_on_clips(workspace: Path) -> None:
    """English readers add close microphones and many voices, which the French sets lack."""
    rng = np.random.default_rng(4)
    speech = load_clips(workspace, "train", "french-read")
    speech += load_clips(workspace, "train", "librispeech")
    fillers = load_clips(workspace, "train", "ami-table-french")[::4]
    fillers += load_clips(workspace, "train", "ami-headset")
    save_clips(workspace, "train", "french-run-on", create_run_on_clips(speech, fillers, 1800, rng))

    speech = load_clips(workspace, "validation", "french-read")
    fillers = load_clips(workspace, "held-out", "ami-table")[::3]
    clips = create_run_on_clips(speech, fillers, 200, rng)
    save_clips(workspace, "held-out", "french-run-on", clips)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("workspace", type=Path)
    workspace = parser.parse_args().workspace
    rng = np.random.default_rng(1)

    meetings = [
        clip
        for clip in load_clips(workspace, "train", "ami-table")
        if any(event.is_french_native for event in clip.events)
    ]
    save_clips(workspace, "train", "ami-table-french", meetings)

    sources = analyze_fillers(meetings, is_french_native=True)
    clips = [create_high_voice_clip(source, rng) for source in filter(has_tracked_context, sources)]
    save_clips(workspace, "train", "ami-table-french-high", clips)

    clips = create_spliced_clips(load_clips(workspace, "train", "french-read"), sources, 1800, rng)
    save_clips(workspace, "train", "french-spliced", clips)

    sources = analyze_fillers(load_clips(workspace, "held-out", "ami-table"), is_french_native=True)
    sentences = load_clips(workspace, "validation", "french-read")
    clips = create_spliced_clips(sentences, sources, 200, rng)
    save_clips(workspace, "held-out", "french-spliced", clips)
    save_run_on_clips(workspace)


if __name__ == "__main__":
    main()
