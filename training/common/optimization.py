"""A training loop for small networks on a CPU."""

import time
from collections import defaultdict
from collections.abc import Callable

import torch

LOG_INTERVAL_STEPS = 100
WARMUP_STEP_COUNT = 40
DECAY_FRACTION = 0.6
MOMENTUM = 0.93
WEIGHT_DECAY = 0.05


def orthogonalize_matrix(matrix: torch.Tensor) -> torch.Tensor:
    """Moves all singular values towards 1 with a quintic Newton-Schulz iteration."""
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize_matrix(matrix.T).T
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(4):
        gram = matrix @ matrix.T
        matrix = torch.addmm(matrix, torch.addmm(gram, gram, gram, beta=-4.775, alpha=2.0315), matrix, beta=3.4445)
    return matrix


@torch.no_grad()
def apply_muon_update(velocities: dict[torch.nn.Parameter, torch.Tensor], learning_rate: float) -> None:
    """Applies one Muon step. torch.optim.Muon accepts no convolution kernels and needs fast bfloat16."""
    for weight, velocity in velocities.items():
        velocity.lerp_(weight.grad, 1 - MOMENTUM)
        direction = orthogonalize_matrix(weight.grad.lerp(velocity, MOMENTUM).flatten(1))
        weight.mul_(1 - learning_rate * WEIGHT_DECAY)
        # This scale gives the update the root mean square of an Adam step, so both share learning_rate.
        weight.sub_(direction.reshape(weight.shape), alpha=learning_rate * 0.2 * max(direction.shape) ** 0.5)


def train_network(
    network: torch.nn.Module,
    compute_losses: Callable[[], dict[str, torch.Tensor]],
    step_count: int,
    peak_learning_rate: float = 6e-3,
) -> None:
    """Minimizes the sum of `compute_losses()`, which draws one batch: Muon for matrices, Adam for the rest."""
    network.train()
    velocities = {weight: torch.zeros_like(weight) for weight in network.parameters() if weight.ndim > 1}
    adam = torch.optim.Adam([parameter for parameter in network.parameters() if parameter.ndim <= 1], fused=True)
    loss_sums: dict[str, float] = defaultdict(float)
    for step in range(1, step_count + 1):
        decay = (step_count + 1 - step) / (DECAY_FRACTION * step_count)
        learning_rate = peak_learning_rate * min(step / WARMUP_STEP_COUNT, 1, decay)
        losses = compute_losses()
        network.zero_grad()
        sum(losses.values()).backward()
        apply_muon_update(velocities, learning_rate)
        adam.param_groups[0]["lr"] = learning_rate
        adam.step()
        for name, loss in losses.items():
            loss_sums[name] += loss.item()
        if step % LOG_INTERVAL_STEPS == 0:
            means = " ".join(f"{name}={total / LOG_INTERVAL_STEPS:.4f}" for name, total in loss_sums.items())
            print(f"step={step}/{step_count} cpu_seconds={time.process_time():.0f} {means}", flush=True)
            loss_sums.clear()
