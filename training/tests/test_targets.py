import numpy as np
import torch

from uhno_training.batches import create_event_targets
from uhno_training.clips import MASKED, Event, concatenate_clips, create_silence, slice_clip
from uhno_training.losses import compute_frame_weights
from uhno_training.mine import find_hard_times

TARGET = Event(1000, 1400, "um", is_clear=True)


def create_clip_with_target():
    clip = create_silence(hop_count=200)
    clip.events = [TARGET]
    return clip


def get_positive_range_ms(hesitation):
    times_ms = 20 * (np.flatnonzero(hesitation == 1) + 1)
    return times_ms[0], times_ms[-1]


def test_target_is_positive_from_140_ms_after_onset_to_80_ms_after_end():
    hesitation, *_ = create_event_targets([TARGET], speed=1)

    assert get_positive_range_ms(hesitation) == (1140, 1480)


def test_speed_scales_event_times():
    hesitation, *_ = create_event_targets([TARGET], speed=2)

    assert get_positive_range_ms(hesitation) == (640, 780)


def test_unclear_filler_is_masked():
    hesitation, *_ = create_event_targets([Event(1000, 1400, "um")], speed=1)

    assert hesitation[50:70].tolist() == [MASKED] * 20


def test_onset_weight_applies_only_to_early_frames_of_a_filler():
    elapsed_ms = torch.tensor([MASKED, 140.0, 220.0, 400.0])

    assert compute_frame_weights(elapsed_ms, onset_weight=0.25).tolist() == [1, 0.25, 0.5, 1]


def test_truncated_filler_becomes_unclear():
    excerpt = slice_clip(create_clip_with_target(), start_hop=110, end_hop=200)

    assert excerpt.events == [Event(-100, 300, "um", is_clear=False)]


def test_concatenation_offsets_events():
    clip = concatenate_clips([create_silence(hop_count=50), create_clip_with_target()])

    assert clip.events == [Event(1500, 1900, "um", is_clear=True)]


def test_mining_finds_a_false_peak_but_not_a_detected_filler():
    logits = np.full(200, -8, np.float32)
    logits[[60, 149]] = 2

    assert find_hard_times(logits, [TARGET]) == [3000]
