"""Decode and label the corpus's train and validation splits. The test split is never read."""

import argparse
import json
from pathlib import Path
from typing import Any

import soundfile

from .clips import Clip, Event, Word, create_clip, normalize_level, save_clips
from .labels import label_speech, label_words_uniformly
from .lexicon import SILENCE_CLASS, Lexicon, build_lexicon

ManifestEntry = dict[str, Any]

# The corpus's validation split has almost no French speakers and no close microphones, so every
# train clip with one of these speakers moves to a "held-out" split.
HELD_OUT_SPEAKER_IDS = {
    "ami-MIO020",
    "ami-MIO046",
    "ami-FIO041",
    "lingua-libre-Poslovitch",
    "lingua-libre-LoquaxFR",
}


def read_manifest(set_directory: Path) -> list[ManifestEntry]:
    lines = (set_directory / "manifest.jsonl").read_text().splitlines()
    return [json.loads(line) for line in lines]


def read_meeting_words(corpus: Path) -> list[str]:
    entries = [entry for entry in read_manifest(corpus / "ami-table") if entry["split"] == "train"]
    return [text for entry in entries for _, _, text in entry["words"]]


def get_split(entry: ManifestEntry) -> str:
    is_held_out = not HELD_OUT_SPEAKER_IDS.isdisjoint(entry["speakerIds"])
    return "held-out" if entry["split"] == "train" and is_held_out else str(entry["split"])


def parse_events(entry: ManifestEntry) -> list[Event]:
    fillers = [
        Event(
            event["startMs"],
            event["endMs"],
            event["token"],
            event["isClear"],
            event.get("isFrenchNative", False),
        )
        for event in entry["events"]
    ]
    return fillers + [Event(*interval) for interval in entry.get("ignoredIntervals", [])]


def decode_clip(set_directory: Path, entry: ManifestEntry, lexicon: Lexicon) -> Clip:
    samples, _ = soundfile.read(set_directory / entry["audioPath"], dtype="float32")
    clip = create_clip(normalize_level(samples) if get_split(entry) == "train" else samples)
    clip.events = parse_events(entry)
    clip.words = [Word(*word) for word in entry.get("words", [])]
    if set_directory.name == "noise":
        clip.labels[:] = SILENCE_CLASS
    elif entry["language"] is not None:
        label_speech(clip)
    if clip.words:
        label_words_uniformly(clip, lexicon)
    return clip


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("workspace", type=Path)
    parser.add_argument("--corpus", type=Path, required=True)
    arguments = parser.parse_args()

    lexicon = build_lexicon(read_meeting_words(arguments.corpus), extra_texts=[])
    for manifest_path in sorted(arguments.corpus.glob("*/manifest.jsonl")):
        set_directory = manifest_path.parent
        for split in ("train", "held-out", "validation"):
            entries = [entry for entry in read_manifest(set_directory) if get_split(entry) == split]
            if entries:
                clips = [decode_clip(set_directory, entry, lexicon) for entry in entries]
                save_clips(arguments.workspace, split, set_directory.name, clips)


if __name__ == "__main__":
    main()
