"""Run one recipe, data-parallel over single-threaded CPU processes."""

import argparse
import copy
import tempfile
import time
from collections import defaultdict
from pathlib import Path

import numpy as np
import torch
from torch import distributed, nn
from torch.multiprocessing.spawn import start_processes

from .batches import BatchSampler
from .clips import Clip, load_clips
from .labels import mask_drawn_out_words
from .losses import compute_losses
from .network import HesitationNetwork
from .optimizer import Muon
from .recipes import RECIPES, Recipe

WARMUP_STEP_COUNT = 100
REPORT_STEP_COUNT = 200
WEIGHT_DECAY = 0.1
AVERAGE_DECAY = 0.999


def get_checkpoint_path(workspace: Path, recipe_name: str) -> Path:
    return workspace / "checkpoints" / f"{recipe_name}.pt"


def create_network(workspace: Path, recipe: Recipe) -> HesitationNetwork:
    network = HesitationNetwork(recipe.dropout_rate)
    paths = [get_checkpoint_path(workspace, name) for name in recipe.initial_checkpoints]
    if states := [torch.load(path) for path in paths]:
        network.load_state_dict(
            {name: sum(state[name] for state in states) / len(states) for name in states[0]}
        )
    return network


def get_learning_rate(recipe: Recipe, step: int) -> float:
    decay = recipe.decay_fraction * step / recipe.step_count
    return recipe.learning_rate * min(step / WARMUP_STEP_COUNT, 1.03 - decay)


def update_average(average: nn.Module, network: nn.Module, step: int) -> None:
    """Update the exponential moving average of the weights and normalization statistics."""
    current_state = network.state_dict()
    for name, tensor in average.state_dict().items():
        if tensor.is_floating_point():
            tensor.lerp_(current_state[name], max(1 - AVERAGE_DECAY, 10 / (step + 10)))


def run_process(
    rank: int, workspace: Path, recipe_name: str, clip_sets: dict[str, list[Clip]], store_url: str
) -> None:
    recipe = RECIPES[recipe_name]
    distributed.init_process_group("gloo", store_url, world_size=recipe.process_count, rank=rank)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    seed = recipe.seed + rank
    torch.manual_seed(seed)
    sampler = BatchSampler(workspace, clip_sets, recipe.set_weights, np.random.default_rng(seed))

    network = create_network(workspace, recipe)
    kernels = [parameter for parameter in network.parameters() if parameter.ndim == 4]
    for kernel in kernels:
        kernel.data = kernel.data.to(memory_format=torch.channels_last)
    average = copy.deepcopy(network)
    parallel_network = nn.parallel.DistributedDataParallel(network, broadcast_buffers=False)
    muon = Muon(kernels, WEIGHT_DECAY)
    adam = torch.optim.AdamW(
        [parameter for parameter in network.parameters() if parameter.ndim < 4], fused=True
    )

    mean_losses: dict[str, float] = defaultdict(float)
    for step in range(1, recipe.step_count + 1):
        batch = sampler.draw_batch(recipe.rows_per_process)
        losses = compute_losses(parallel_network(batch.features), batch, recipe.onset_weight)
        network.zero_grad()
        torch.autograd.backward(list(losses.values()))
        nn.utils.clip_grad_norm_(network.parameters(), 3)
        learning_rate = get_learning_rate(recipe, step)
        muon.update_parameters(learning_rate)
        adam.param_groups[0]["lr"] = learning_rate
        adam.step()
        update_average(average, network, step)

        for name, loss in losses.items():
            mean_losses[name] += loss.item() / REPORT_STEP_COUNT
        if rank == 0 and step % REPORT_STEP_COUNT == 0:
            summary = " ".join(f"{name}={loss:.3f}" for name, loss in mean_losses.items())
            print(f"{time.strftime('%X')} step={step} {summary}", flush=True)
            mean_losses.clear()
            torch.save(average.state_dict(), get_checkpoint_path(workspace, recipe_name))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("workspace", type=Path)
    parser.add_argument("recipe", choices=RECIPES)
    arguments = parser.parse_args()

    recipe = RECIPES[arguments.recipe]
    clip_sets = {
        name: load_clips(arguments.workspace, "train", name) for name in recipe.set_weights
    }
    for clips in clip_sets.values():
        for clip in clips:
            mask_drawn_out_words(clip, recipe.masked_words)
    get_checkpoint_path(arguments.workspace, arguments.recipe).parent.mkdir(exist_ok=True)
    with tempfile.TemporaryDirectory() as store_directory:
        # Forked processes share the memory of clip_sets.
        start_processes(  # type: ignore[no-untyped-call]
            run_process,
            (arguments.workspace, arguments.recipe, clip_sets, f"file://{store_directory}/store"),
            nprocs=recipe.process_count,
            start_method="fork",
        )


if __name__ == "__main__":
    main()
