"""Pairs of noisy and clean patches. Values are float32 RGB in [0, 1]."""

from typing import NamedTuple

import cv2
import numpy as np

PATCH_SIZE = 64
LUMA_WEIGHTS = np.array([[0.299], [0.587], [0.114]], np.float32)


class NoiseMix(NamedTuple):
    white_probability: float
    # Gray grain resembles texture, so too much of it teaches the network to erase foliage.
    gray_grain_probability: float
    gray_grain_gain: float


def blur_image(image, sigma):
    return cv2.GaussianBlur(image, (0, 0), sigma).reshape(image.shape)


def convert_to_bytes(image):
    return np.rint(np.clip(image, 0, 1) * 255).astype(np.uint8)


def crop_patch(images, random):
    """Returns a random crop. Flat crops teach little, so most of them are rejected."""
    while True:
        image = images[random.integers(len(images))]
        top, left = (random.integers(length - PATCH_SIZE + 1) for length in image.shape[:2])
        patch = image[top : top + PATCH_SIZE, left : left + PATCH_SIZE]
        if random.random() < 0.2 + patch[::4, ::4, 1].std() / 25:
            patch = np.rot90(patch, random.integers(4))[:: random.choice([-1, 1])]
            return np.ascontiguousarray(patch, np.float32) / 255


def augment_colors(patch, random):
    if random.random() < 0.3:
        patch = patch[..., random.permutation(3)]
    patch = patch * np.exp(random.normal(0, 0.08, 3) + random.normal(0, 0.18)).astype(np.float32)
    luma = patch @ LUMA_WEIGHTS
    chroma = (patch - luma) * random.uniform(0.5, 1.15)
    # Demosaicing and chroma subsampling leave photos less chroma detail than downscaled images.
    if random.random() < 0.75:
        chroma = blur_image(chroma, random.uniform(0.6, 1.3))
    return np.clip(luma + chroma + random.normal(0, 0.025, 3).astype(np.float32), 0, 1)


def create_noise(channel_count, correlation_sigma, random):
    """Returns spatially correlated Gaussian noise with unit variance."""
    noise = random.standard_normal((PATCH_SIZE, PATCH_SIZE, channel_count), np.float32)
    noise = blur_image(noise, correlation_sigma)
    return noise / noise.std()


def add_white_noise(clean, random):
    sigma = random.triangular(8, 24, 52) if random.random() < 0.88 else random.uniform(0, 10)
    return convert_to_bytes(clean + random.standard_normal(clean.shape, np.float32) * sigma / 255)


def add_camera_noise(clean, mix, random):
    """Adds signal-dependent, correlated noise with coarse chroma, then usually JPEG artifacts."""
    grain_sigma = random.uniform(0.3, 1.1)
    noise = create_noise(3, grain_sigma, random)
    if random.random() < mix.gray_grain_probability:
        coarse = create_noise(3, random.uniform(1, 3), random)
        noise *= random.uniform(0, 0.7)
        noise += create_noise(1, grain_sigma, random) * random.uniform(0.4, 0.9)
        noise += (coarse - coarse @ LUMA_WEIGHTS) * random.uniform(0, 0.7)
        noise *= mix.gray_grain_gain
    noise *= (2 * clean + 0.1) ** random.uniform(-0.3, 0.5)
    noisy = convert_to_bytes(clean + noise * random.uniform(1, 24) / 255)
    if random.random() < 0.3:
        return noisy
    options = [cv2.IMWRITE_JPEG_QUALITY, int(random.integers(60, 98))]
    _, encoded = cv2.imencode(".jpg", cv2.cvtColor(noisy, cv2.COLOR_RGB2BGR), options)
    return cv2.imdecode(encoded, cv2.IMREAD_COLOR_RGB)


def add_noise(clean, mix, random):
    is_white = random.random() < mix.white_probability
    noisy = add_white_noise(clean, random) if is_white else add_camera_noise(clean, mix, random)
    return noisy.astype(np.float32) / 255


def create_batch(images, batch_size, mix, random):
    """Returns (noisy, clean) as NHWC arrays."""
    clean = [augment_colors(crop_patch(images, random), random) for _ in range(batch_size)]
    return np.stack([add_noise(patch, mix, random) for patch in clean]), np.stack(clean)
