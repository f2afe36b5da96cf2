"""Blind deblurring of camera shake and defocus that are uniform across the image."""

import cv2
import numpy as np

from app.imaging.arrays import (
    ByteImage,
    CancellationCheck,
    FloatArray,
    convert_to_bytes,
    convert_to_float,
    convert_to_gray,
    scale_image,
)
from app.imaging.deconvolution import deconvolve_tile
from app.imaging.denoise import Denoiser
from app.imaging.kernel_estimation import estimate_kernel, resample_kernel
from app.imaging.sharpness import estimate_noise_level, is_blurred
from app.imaging.tiles import map_tiles

KERNEL_SIZE = 35
MIN_IMAGE_SIDE = 3 * KERNEL_SIZE
SAMPLE_SIZE = 512
MIN_ESTIMATION_SCALE = 0.25
# The share of the kernel's width that the blur should fill at the scale of the estimation.
KERNEL_FILL_RATIO = 0.9
# It also stands for the error of the kernel, which a noise-free image would otherwise amplify.
MIN_NOISE_LEVEL = 0.009
TILE_SIZE = 1000


def crop_detailed_region(image: FloatArray) -> FloatArray:
    """Returns the SAMPLE_SIZE square with the most edges. Clipped highlights do not count."""
    stride = 4
    reduced = scale_image(image, 1 / stride)
    is_unclipped = cv2.dilate(reduced, np.ones((5, 5), np.uint8)) < 0.98
    detail = np.abs(cv2.Laplacian(reduced, -1)) * is_unclipped
    scores = cv2.blur(detail, (SAMPLE_SIZE // stride,) * 2, anchor=(0, 0))
    row_count, column_count = (max(0, side - SAMPLE_SIZE) // stride + 1 for side in image.shape)
    column, row = cv2.minMaxLoc(scores[:row_count, :column_count])[3]
    return image[row * stride :, column * stride :][:SAMPLE_SIZE, :SAMPLE_SIZE]


def measure_kernel_width(kernel: FloatArray) -> int:
    offsets = np.argwhere(kernel > 0.1 * kernel.max()) - len(kernel) // 2
    return max(1, 2 * int(np.abs(offsets).max()))


def estimate_blur(image: FloatArray, check_cancellation: CancellationCheck) -> FloatArray:
    """Measures the blur on a reduced copy, then again at the largest scale at which it fits."""

    def estimate_at_scale(scale: float) -> FloatArray:
        sample = crop_detailed_region(scale_image(image, scale))
        return estimate_kernel(sample, KERNEL_SIZE, check_cancellation)

    scale = min(1, max(MIN_ESTIMATION_SCALE, SAMPLE_SIZE / min(image.shape)))
    kernel = estimate_at_scale(scale)
    fitting_scale = min(1, scale * KERNEL_FILL_RATIO * KERNEL_SIZE / measure_kernel_width(kernel))
    if fitting_scale > scale:
        scale = fitting_scale
        kernel = estimate_at_scale(scale)
    return resample_kernel(kernel, 1 / scale, round(KERNEL_SIZE / scale) | 1)


def deblur_image(
    denoiser: Denoiser, image: ByteImage, check_cancellation: CancellationCheck
) -> ByteImage:
    """Returns `image` itself if it is sharp, has no edges, or is too small to show its blur."""
    gray = convert_to_gray(image)
    if min(gray.shape) < MIN_IMAGE_SIDE or not is_blurred(gray):
        return image
    kernel = estimate_blur(gray, check_cancellation)
    noise_level = max(MIN_NOISE_LEVEL, estimate_noise_level(gray))
    return map_tiles(
        image,
        lambda tile: convert_to_bytes(
            deconvolve_tile(convert_to_float(tile), kernel, noise_level, denoiser.denoise_tile)
        ),
        check_cancellation,
        tile_size=TILE_SIZE,
        margin=len(kernel),
        thread_count=denoiser.thread_count,
    )
