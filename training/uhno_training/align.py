"""Replace the phone and word labels of the English train sets with a forced alignment."""

import argparse
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from .alignment import align_words, find_alignable_runs
from .batches import LABEL_DELAYS
from .clips import MASKED, PHONE_COLUMN, Clip, Word, load_clips, save_clips
from .features import HOP_LENGTH, HOP_MS
from .lexicon import build_lexicon
from .network import PHONE_CLASS_COUNT, HesitationNetwork, load_network
from .prepare import get_split, read_manifest, read_meeting_words
from .scoring import compute_logits

SET_NAMES = ("ami-headset", "ami-table", "harper-valley", "speech-commands")
PRIOR_SCALE = 0.6


def compute_log_priors(clips: list[Clip]) -> NDArray[np.float32]:
    phones = np.concatenate([clip.labels[:, PHONE_COLUMN] for clip in clips])
    counts = np.bincount(phones[phones != MASKED], minlength=PHONE_CLASS_COUNT) + 100
    return np.asarray(np.log(counts / counts.sum()), np.float32)


def compute_log_posteriors(network: HesitationNetwork, clip: Clip) -> NDArray[np.float32]:
    """Return [hop, phone] log probabilities, corrected for the phone head's delay."""
    delay = LABEL_DELAYS[PHONE_COLUMN]
    logits = compute_logits(network, np.pad(clip.samples, (0, (delay + 2) * HOP_LENGTH)))
    return np.repeat(logits.phone.log_softmax(dim=-1).numpy(), 2, axis=0)[delay:]


def read_transcripts(set_directory: Path) -> list[list[str]]:
    """Return the untimed words of each train clip, without annotations such as "[noise]"."""
    return [
        [text for text in entry.get("transcript", "").split() if not text.startswith("[")]
        for entry in read_manifest(set_directory)
        if get_split(entry) == "train"
    ]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("workspace", type=Path)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--corpus", type=Path, required=True)
    parser.add_argument("--sets", nargs="+", choices=SET_NAMES, default=SET_NAMES)
    arguments = parser.parse_args()

    network = load_network(arguments.checkpoint)
    log_priors = compute_log_priors(load_clips(arguments.workspace, "train", "ami-headset"))
    for set_name in arguments.sets:
        transcripts = read_transcripts(arguments.corpus / set_name)
        extra_texts = [text for transcript in transcripts for text in transcript]
        lexicon = build_lexicon(read_meeting_words(arguments.corpus), extra_texts)
        clips = load_clips(arguments.workspace, "train", set_name)
        for clip, transcript in zip(clips, transcripts, strict=True):
            runs = find_alignable_runs(clip, lexicon)
            if transcript and all(text in lexicon.pronunciations for text in transcript):
                runs.append([Word(0, clip.hop_count * HOP_MS, text) for text in transcript])
            phone_scores = compute_log_posteriors(network, clip) - PRIOR_SCALE * log_priors
            for words in runs:
                align_words(clip, words, phone_scores, lexicon)
        save_clips(arguments.workspace, "train", set_name, clips)


if __name__ == "__main__":
    main()
