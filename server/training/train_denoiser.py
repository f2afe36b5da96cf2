"""Trains the denoiser and exports it as ONNX. See docs/ai.md."""

import argparse
import copy
import time
from pathlib import Path

import cv2
import numpy as np
import torch
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from clean_images import create_dead_leaves_image, load_photos
from muon import Muon
from network import Denoiser
from patches import PATCH_SIZE, NoiseMix, create_batch

BATCH_SIZE = 12
DEAD_LEAVES_IMAGE_COUNT = 250
PHOTO_REPEAT_COUNT = 6
WARMUP_STEPS = 100
# Training starts mostly on white noise, and moves to the harder camera noise.
EARLY_NOISE_MIX = NoiseMix(white_probability=0.7, gray_grain_probability=0.6, gray_grain_gain=1)
LATE_NOISE_MIX = NoiseMix(white_probability=0.4, gray_grain_probability=0.35, gray_grain_gain=0.55)
LATE_PHASE_PROGRESS = 0.42
CHECKPOINT_INTERVAL_STEPS = 1000
# Added to each patch's mean squared error, so that almost clean patches do not dominate the loss.
ERROR_FLOOR = 3e-4


def parse_arguments():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--output", type=Path, required=True, help="path of the ONNX file")
    parser.add_argument("--wallpaper-directory", type=Path, default="/usr/share/backgrounds")
    parser.add_argument("--cpu-minutes", type=float, default=70, help="duration of the schedule")
    parser.add_argument("--threads", type=int, default=1)
    return parser.parse_args()


def create_optimizers(model):
    outer = [model.head.weight, model.tail.weight]
    hidden = [
        weight for name, weight in model.named_parameters() if not name.startswith(("head", "tail"))
    ]
    return [
        Muon(hidden, lr=0.008, weight_decay=0.015),
        torch.optim.Adam(outer, lr=0.002, betas=(0.9, 0.99)),
    ]


def scale_learning_rates(optimizers, factor):
    for optimizer in optimizers:
        for group in optimizer.param_groups:
            group["lr"] = optimizer.defaults["lr"] * factor


def run_training_step(model, optimizers, batch):
    """Returns the loss, which is the batch's negative PSNR in dB."""
    noisy, clean = (torch.from_numpy(patches).permute(0, 3, 1, 2) for patches in batch)
    errors = (model(noisy) - clean).square().mean(dim=(1, 2, 3))
    loss = 10 * torch.log10(errors + ERROR_FLOOR).mean()
    model.zero_grad()
    loss.backward()
    for optimizer in optimizers:
        optimizer.step()
    return loss.item()


def export_model(model, output_path):
    temporary_path = output_path.with_suffix(".partial")
    dynamic_axes = {2: "height", 3: "width"}
    torch.onnx.export(
        copy.deepcopy(model).to(memory_format=torch.contiguous_format),
        (torch.zeros(1, 3, PATCH_SIZE, PATCH_SIZE),),
        temporary_path,
        input_names=["noisy"],
        output_names=["denoised"],
        dynamic_axes={"noisy": dynamic_axes, "denoised": dynamic_axes},
        dynamo=False,
    )
    temporary_path.replace(output_path)


def train_model(model, images, duration_seconds, output_path, random):
    optimizers = create_optimizers(model)
    average = AveragedModel(model, multi_avg_fn=get_ema_multi_avg_fn(0.995))
    start_time = time.process_time()
    losses = []
    while (progress := (time.process_time() - start_time) / duration_seconds) < 1:
        step = len(losses) + 1
        scale_learning_rates(optimizers, min(step / WARMUP_STEPS, 1 - progress))
        noise_mix = EARLY_NOISE_MIX if progress < LATE_PHASE_PROGRESS else LATE_NOISE_MIX
        batch = create_batch(images, BATCH_SIZE, noise_mix, random)
        losses.append(run_training_step(model, optimizers, batch))
        average.update_parameters(model)
        if step % CHECKPOINT_INTERVAL_STEPS == 0:
            export_model(average.module, output_path)
            mean_loss = np.mean(losses[-CHECKPOINT_INTERVAL_STEPS:])
            print(f"step {step}, {progress:.0%}, loss {mean_loss:.3f}", flush=True)
    export_model(average.module, output_path)
    print(f"Finished after {len(losses)} steps and {time.process_time() / 60:.0f} CPU-minutes")


def main():
    arguments = parse_arguments()
    torch.set_num_threads(arguments.threads)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(arguments.threads)
    torch.manual_seed(0)
    random = np.random.default_rng(0)

    photos = load_photos(arguments.wallpaper_directory, random)
    dead_leaves = [create_dead_leaves_image(photos, random) for _ in range(DEAD_LEAVES_IMAGE_COUNT)]
    images = photos * PHOTO_REPEAT_COUNT + dead_leaves
    model = Denoiser().to(memory_format=torch.channels_last)
    train_model(model, images, arguments.cpu_minutes * 60, arguments.output, random)


if __name__ == "__main__":
    main()
