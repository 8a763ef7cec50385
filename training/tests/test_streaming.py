import json

import numpy as np
import onnxruntime
import pytest
import torch

from uhno_training.calibration import CALIBRATIONS
from uhno_training.export import export_model
from uhno_training.features import compute_features
from uhno_training.network import HesitationNetwork
from uhno_training.scoring import compute_logits, compute_probabilities

# Three seconds of modulated noise, which is longer than the network's context.
SAMPLES = (
    np.random.default_rng(0).normal(0, 0.1, 48_000) * np.sin(np.arange(48_000) / 900)
).astype(np.float32)


@pytest.fixture(scope="module")
def network():
    torch.manual_seed(0)
    network = HesitationNetwork()
    # Passes in training mode give the normalization layers statistics to fuse.
    for _ in range(10):
        network(compute_features(torch.from_numpy(SAMPLES)[None]))
    return network.eval()


@pytest.fixture(scope="module")
def model_path(network, tmp_path_factory):
    path = tmp_path_factory.mktemp("models") / "en.onnx"
    export_model(network, CALIBRATIONS["en"], path)
    return path


def stream_samples(model_path, samples):
    session = onnxruntime.InferenceSession(model_path)
    state_length = json.loads(model_path.with_suffix(".json").read_text())["stateLength"]
    state = np.zeros((1, state_length), np.float32)
    frame_scores = []
    for frame in samples.reshape(-1, 1, 320):
        scores, state = session.run(["scores", "next_state"], {"samples": frame, "state": state})
        frame_scores.append(scores[0])
    return np.array(frame_scores)


def test_streaming_scores_equal_whole_clip_scores(network, model_path):
    logits = compute_logits(network, SAMPLES)
    expected = np.column_stack(
        [
            compute_probabilities(logits, CALIBRATIONS["en"]),
            logits.um.sigmoid(),
            1 - logits.um.sigmoid(),
            logits.speech.sigmoid(),
        ]
    )

    np.testing.assert_allclose(stream_samples(model_path, SAMPLES), expected, atol=1e-4)


@pytest.mark.parametrize("amplitude", [0, 1], ids=["digital silence", "full scale"])
def test_scores_are_probabilities(model_path, amplitude):
    scores = stream_samples(model_path, amplitude * np.sign(SAMPLES))

    assert ((scores >= 0) & (scores <= 1)).all()


def test_model_file_is_at_most_4_megabytes(model_path):
    assert model_path.stat().st_size <= 4_000_000
