"""The training runs. Each writes checkpoints/<name>.pt in the workspace directory."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Recipe:
    initial_checkpoint: str | None
    set_weights: dict[str, float]
    step_count: int
    learning_rate: float
    process_count: int
    rows_per_process: int
    # The fraction of learning_rate that is removed, linearly, by the last step.
    decay_fraction: float = 1.0
    # The loss weight of a filler's first frames. Below 1, an early detection needs more evidence.
    onset_weight: float = 1.0
    # These words are masked, rather than negative, when they are drawn out.
    masked_words: tuple[str, ...] = ()


RECIPES = {
    "aligner": Recipe(
        initial_checkpoint=None,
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
        initial_checkpoint="aligner",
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
}
