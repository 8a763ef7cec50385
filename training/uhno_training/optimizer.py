"""Muon (Jordan et al., 2024): momentum whose update matrix is orthogonalized.

torch.optim.Muon takes no convolution kernels and iterates in bfloat16, which is slow on a CPU.
"""

import torch
from torch import Tensor, nn

MOMENTUM = 0.95


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Move all singular values towards 1 with quintic Newton-Schulz iterations."""
    matrix = matrix / (torch.linalg.norm(matrix) + 1e-7)
    for _ in range(5):
        gram = matrix @ matrix.T
        matrix = 3.4445 * matrix + (-4.775 * gram + 2.0315 * gram @ gram) @ matrix
    return matrix


class Muon:
    def __init__(self, parameters: list[nn.Parameter], weight_decay: float) -> None:
        self.parameters = parameters
        self.weight_decay = weight_decay
        self.velocities = [torch.zeros_like(parameter) for parameter in parameters]

    @torch.no_grad()
    def update_parameters(self, learning_rate: float) -> None:
        for parameter, velocity in zip(self.parameters, self.velocities, strict=True):
            assert parameter.grad is not None
            velocity.lerp_(parameter.grad, 1 - MOMENTUM)
            update = orthogonalize_matrix(parameter.grad.lerp(velocity, MOMENTUM).flatten(1))
            # This scale matches the RMS of an AdamW update, so both share one learning rate.
            scale = 0.2 * max(update.shape) ** 0.5
            parameter.mul_(1 - learning_rate * self.weight_decay)
            parameter.sub_(update.view(parameter.shape), alpha=learning_rate * scale)
