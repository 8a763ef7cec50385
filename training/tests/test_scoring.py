from uhno_training.clips import Event
from uhno_training.scoring import Score, find_detection_times

TARGET = Event(1000, 1400, "um", is_clear=True)


def score_clip(events, detection_times_ms):
    score = Score()
    score.add_clip(events, detection_times_ms, duration_ms=60_000)
    return score


def test_sustained_probability_is_detected_once():
    assert find_detection_times([0.0] + [0.9] * 100, sensitivity=50) == [40]


def test_dip_above_half_the_threshold_does_not_rearm():
    assert find_detection_times([0.9] + [0.35] * 30 + [0.9], sensitivity=50) == [20]


def test_second_detection_waits_for_the_minimum_gap():
    assert find_detection_times([0.9, 0.0] + [0.9] * 30, sensitivity=50) == [20, 420]


def test_latency_is_measured_from_the_onset():
    assert score_clip([TARGET], [1180]).latencies_ms == [180]


def test_detection_over_200_ms_after_the_end_is_false():
    assert score_clip([TARGET], [1620]).false_count == 1


def test_second_detection_of_one_filler_is_false():
    assert score_clip([TARGET], [1100, 1500]).false_count == 1


def test_detections_in_an_ignored_interval_are_not_false():
    assert score_clip([Event(1000, 1400)], [1100, 1500]).false_count == 0


def test_f1_combines_misses_and_false_detections():
    assert score_clip([TARGET, TARGET.shift_time(2000)], [1200, 9000]).f1 == 0.5
