"""Train one round. Start with `torchrun`, which runs one single-threaded process per core."""

import argparse
import time
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor, distributed
from torch.nn import functional
from torch.nn.parallel import DistributedDataParallel
from torch.utils.data import default_collate

from training.dataset import load_photos
from training.muon import Muon
from training.network import GarmentNetwork
from training.samples import Sample, SampleGenerator
from wearcast.vision.builtin.garment_types import GARMENT_TYPE_BY_LABEL
from wearcast.vision.builtin.labels import LABELS

# Small batches stay in the CPU cache; several of them make one optimiser step.
MICRO_BATCH_SIZE = 16
BATCH_SIZE = 64
WARMUP_STEP_COUNT = 30
ADAM_TO_MUON_RATIO = 0.15
REPORT_STEP_INTERVAL = 50


def build_same_category_matrix() -> Tensor:
    categories = [
        GARMENT_TYPE_BY_LABEL[label].category if label in GARMENT_TYPE_BY_LABEL else label
        for label in LABELS
    ]
    return torch.tensor([[first == second for first in categories] for second in categories])


IS_SAME_CATEGORY = build_same_category_matrix()


def compute_losses(network: torch.nn.Module, samples: list[Sample]) -> Tensor:
    """Return the weighted mask, label, category and orientation losses."""
    images, masks, has_mask, label_indices, quarter_turns = default_collate(samples)
    mask_logits, label_logits, orientation_logits = network(images.float().permute(0, 3, 1, 2))
    pixel_losses = functional.binary_cross_entropy_with_logits(mask_logits, masks, reduction="none")
    # The absolute error is bounded, so wrong regions of a pseudo-label weigh less in it.
    pixel_losses = 3 * pixel_losses + 5 * (mask_logits.sigmoid() - masks).abs()
    category_probabilities = (label_logits.softmax(1) * IS_SAME_CATEGORY[label_indices]).sum(1)
    return torch.stack(
        [
            (pixel_losses.mean(dim=(1, 2)) * has_mask).sum() / has_mask.sum().clamp(min=1),
            0.4 * functional.cross_entropy(label_logits, label_indices, label_smoothing=0.05),
            -0.25 * (category_probabilities + 1e-4).log().mean(),
            0.2 * functional.cross_entropy(orientation_logits, quarter_turns),
        ]
    )


def compute_schedule_factor(step: int, progress: float) -> float:
    return min((step + 1) / WARMUP_STEP_COUNT, 1, (1 - progress) / 0.7)


def measure_progress(step: int, seconds: float, arguments: argparse.Namespace) -> float:
    """Return the larger of the step and time budgets' used shares, the same in every process."""
    progress = torch.tensor(max(step / arguments.step_count, seconds / arguments.time_limit))
    distributed.broadcast(progress, src=0)
    return progress.item()


def train_network(
    network: GarmentNetwork, generator: SampleGenerator, arguments: argparse.Namespace
) -> None:
    parallel_network = DistributedDataParallel(network, forward_sync_buffers=False)
    parameters = list(network.parameters())
    is_kernel = [parameter.ndim == 4 and parameter.shape[-1] > 1 for parameter in parameters]
    muon = Muon([item for item, flag in zip(parameters, is_kernel, strict=True) if flag])
    adam = torch.optim.AdamW(
        [item for item, flag in zip(parameters, is_kernel, strict=True) if not flag],
        weight_decay=0.02,
    )
    micro_batch_count = BATCH_SIZE // MICRO_BATCH_SIZE // distributed.get_world_size()
    history = []
    start_time = time.monotonic()
    for step in range(arguments.step_count):
        seconds = time.monotonic() - start_time
        progress = measure_progress(step, seconds, arguments)
        if progress >= 1:
            break
        for index in range(micro_batch_count):
            parallel_network.require_backward_grad_sync = index == micro_batch_count - 1
            samples = [generator.create_sample() for _ in range(MICRO_BATCH_SIZE)]
            losses = compute_losses(parallel_network, samples)
            losses.sum().backward()
            history.append(losses.detach().numpy())
        rate = arguments.learning_rate * compute_schedule_factor(step, progress)
        adam.param_groups[0]["lr"] = rate * ADAM_TO_MUON_RATIO
        adam.step()
        muon.update_parameters(rate)
        network.zero_grad()
        if (step + 1) % REPORT_STEP_INTERVAL == 0 and distributed.get_rank() == 0:
            print(f"step {step + 1}, {seconds:.0f} s, losses {np.mean(history, 0)}", flush=True)
            history.clear()
            torch.save(network.state_dict(), arguments.output_checkpoint)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("dataset_directory", type=Path)
    parser.add_argument("mask_directory", type=Path)
    parser.add_argument("output_checkpoint", type=Path)
    parser.add_argument("--initial-checkpoint", type=Path)
    parser.add_argument("--include-validation", action="store_true")
    parser.add_argument("--size", type=int, required=True)
    parser.add_argument("--step-count", type=int, required=True)
    parser.add_argument("--time-limit", type=float, default=float("inf"), help="in seconds")
    parser.add_argument("--learning-rate", type=float, required=True)
    parser.add_argument("--seed", type=int, required=True)
    arguments = parser.parse_args()

    distributed.init_process_group("gloo")
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(1)
    seed = arguments.seed * 100 + distributed.get_rank()
    torch.manual_seed(seed)
    network = GarmentNetwork().to(memory_format=torch.channels_last)
    if arguments.initial_checkpoint:
        network.load_state_dict(torch.load(arguments.initial_checkpoint))
    photos = load_photos(arguments.dataset_directory, "train")
    if arguments.include_validation:
        photos += load_photos(arguments.dataset_directory, "validation")
    generator = SampleGenerator(photos, arguments.mask_directory, arguments.size, seed)
    train_network(network, generator, arguments)
    if distributed.get_rank() == 0:
        torch.save(network.state_dict(), arguments.output_checkpoint)
    distributed.destroy_process_group()


if __name__ == "__main__":
    main()
