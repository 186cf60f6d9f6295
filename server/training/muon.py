"""The Muon optimiser for convolutions; `torch.optim.Muon` accepts only 2-D parameters."""

import torch
from torch import Tensor

MOMENTUM = 0.9
WEIGHT_DECAY = 0.03
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 4


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        matrix = torch.addmm(matrix, cubic * gram + quintic * gram @ gram, matrix, beta=linear)
    return matrix


class Muon:
    def __init__(self, parameters: list[Tensor]) -> None:
        self.parameters = parameters
        self.velocities = [torch.zeros_like(parameter) for parameter in parameters]

    @torch.no_grad()
    def update_parameters(self, learning_rate: float) -> None:
        for parameter, velocity in zip(self.parameters, self.velocities, strict=True):
            assert parameter.grad is not None
            velocity.mul_(MOMENTUM).add_(parameter.grad)
            direction = parameter.grad.add(velocity, alpha=MOMENTUM).flatten(1)
            parameter.mul_(1 - learning_rate * WEIGHT_DECAY)
            parameter.sub_(orthogonalize_matrix(direction).view(parameter.shape) * learning_rate)
