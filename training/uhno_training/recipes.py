"""The training runs. Each writes checkpoints/<name>.pt in the workspace directory."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Recipe:
    seed: int
    # Training starts from the mean of these checkpoints' weights, or from random weights.
    initial_checkpoints: tuple[str, ...]
    set_weights: dict[str, float]
    step_count: int
    learning_rate: float
    process_count: int
    rows_per_process: int
    # The fraction of learning_rate that is removed, linearly, by the last step.
    decay_fraction: float = 1.0
    dropout_rate: float = 0.05
    # The loss weight of a filler's first frames. Below 1, an early detection needs more evidence.
    onset_weight: float = 1.0
    # These words are masked, rather than negative, when they are drawn out.
    masked_words: tuple[str, ...] = ()


RECIPES = {
    "aligner": Recipe(
        seed=427877456,
        initial_checkpoints=(),
        set_weights={
            "ami-table": 64,
            "ami-headset": 14,
            "harper-valley": 10,
            "librispeech": 4,
            "speech-commands": 3,
            "french-read": 1.5,
            "vocal-sounds": 1,
            "noise": 2.5,
        },
        step_count=1800,
        learning_rate=3e-3,
        process_count=2,
        rows_per_process=8,
    ),
    "base": Recipe(
        seed=3233087073,
        initial_checkpoints=("aligner",),
        set_weights={
            "ami-table": 60,
            "ami-headset": 14,
            "harper-valley": 9,
            "librispeech": 3,
            "speech-commands": 4,
            "french-read": 1,
            "vocal-sounds": 0.7,
            "noise": 2.5,
            "deliberate": 3.5,
            "espeak-en": 1.3,
        },
        step_count=4800,
        learning_rate=2.5e-3,
        process_count=2,
        rows_per_process=10,
        decay_fraction=0.7,
    ),
    "en-mined": Recipe(
        seed=4082745666,
        initial_checkpoints=("base",),
        set_weights={
            "ami-table": 40,
            "ami-table-hard": 19,
            "ami-headset": 11,
            "ami-headset-hard": 2,
            "harper-valley": 8,
            "harper-valley-hard": 1.5,
            "librispeech": 3,
            "speech-commands": 4,
            "speech-commands-hard": 1,
            "french-read": 0.7,
            "vocal-sounds": 0.7,
            "noise": 1.5,
            "noise-hard": 0.4,
            "noise-onsets": 2,
            "deliberate": 3.5,
            "espeak-en": 1.7,
        },
        step_count=3000,
        learning_rate=1e-3,
        process_count=2,
        rows_per_process=10,
        onset_weight=0.25,
    ),
    "en-dropout": Recipe(
        seed=762559044,
        initial_checkpoints=("base",),
        set_weights={
            "ami-table": 60,
            "ami-headset": 12,
            "harper-valley": 9,
            "librispeech": 3,
            "speech-commands": 5,
            "speech-commands-hard": 0.7,
            "french-read": 0.7,
            "vocal-sounds": 0.6,
            "noise": 1,
            "noise-shifted": 0.7,
            "noise-shifted-hard": 1,
            "noise-onsets": 2,
            "deliberate": 3.5,
            "espeak-en": 2,
        },
        step_count=2000,
        learning_rate=1e-3,
        process_count=2,
        rows_per_process=10,
        dropout_rate=0.15,
        onset_weight=0.25,
    ),
    "en": Recipe(
        seed=0,
        initial_checkpoints=("en-mined", "en-dropout"),
        set_weights={
            "ami-table": 53,
            "ami-headset": 12,
            "harper-valley": 9,
            "librispeech": 3,
            "speech-commands": 7,
            "speech-commands-hard": 1.5,
            "french-read": 0.7,
            "vocal-sounds": 0.6,
            "noise": 1,
            "noise-shifted-hard": 1.2,
            "noise-onsets": 2,
            "deliberate": 4,
            "espeak-en": 2,
            "short-fillers": 2,
        },
        step_count=400,
        learning_rate=2.5e-4,
        process_count=2,
        rows_per_process=10,
        dropout_rate=0.1,
        onset_weight=0.25,
    ),
    "fr-spliced": Recipe(
        seed=3430272718,
        initial_checkpoints=("base",),
        set_weights={
            "ami-table": 18,
            "ami-table-french": 17,
            "ami-table-french-high": 4,
            "ami-headset": 6,
            "harper-valley": 7,
            "french-spliced": 21,
            "french-read": 9,
            "librispeech": 2,
            "speech-commands": 4,
            "speech-commands-hard": 0.7,
            "vocal-sounds": 0.7,
            "noise": 1,
            "noise-hard": 0.3,
            "noise-shifted": 1,
            "noise-shifted-hard": 2,
            "noise-onsets": 2,
            "deliberate": 3.5,
            "espeak-fr": 4,
            "short-fillers": 1.5,
        },
        step_count=1000,
        learning_rate=8e-4,
        process_count=2,
        rows_per_process=10,
        dropout_rate=0.12,
        onset_weight=0.25,
        # These end in the vowel of "euh", and in French the same sound would be a hesitation.
        masked_words=("the", "a"),
    ),
    "fr": Recipe(
        seed=10,
        initial_checkpoints=("fr-spliced",),
        set_weights={
            "ami-table": 10,
            "ami-table-french": 13,
            "ami-table-french-high": 3,
            "ami-headset": 5,
            "harper-valley": 12,
            "french-run-on": 22,
            "french-spliced": 7,
            "french-read": 9,
            "librispeech": 3,
            "speech-commands": 3,
            "vocal-sounds": 0.7,
            "noise": 1,
            "noise-hard": 0.3,
            "noise-shifted-hard": 2,
            "noise-onsets": 1.5,
            "deliberate": 3,
            "espeak-fr": 3.5,
            "short-fillers": 1.5,
        },
        step_count=1000,
        learning_rate=7e-4,
        process_count=4,
        rows_per_process=7,
        dropout_rate=0.12,
        onset_weight=0.4,
        masked_words=("the", "a", "to", "of", "and", "but", "that", "or", "for"),
    ),
}
