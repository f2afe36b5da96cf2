"""Blind blur kernel estimation by variational Bayes, from coarse to fine.

The method follows Levin et al. (2011), with the scale-free sparse prior of Wipf and Zhang (2014).
It alternates between the posterior of the sharp image's gradients and the kernel that best
explains the blurred gradients under that posterior.
"""

import math

import cv2
import numpy as np
from scipy import ndimage

from app.imaging.arrays import CancellationCheck, FloatArray, scale_image
from app.imaging.fourier import (
    Spectrum,
    apply_filter,
    compute_response,
    compute_spectrum,
    crop_around_origin,
    get_padded_shape,
    invert_spectrum,
)

COARSEST_KERNEL_SIZE = 5
LEVEL_SCALE = math.sqrt(0.5)
ITERATIONS_PER_LEVEL = 10
GRADIENT_SOLVER_ITERATIONS = 5
KERNEL_SOLVER_ITERATIONS = 40
NOISE_LEVEL = 0.012
START = 2.0
THRESHOLD = 0.03
MIN_COMPONENT_WEIGHT = 0.03


def compute_gradients(image: FloatArray, kernel_size: int) -> FloatArray:
    """Returns both gradients, faded to zero at the border so that convolution can be periodic."""
    gradients = np.stack([np.diff(image, axis=0)[:, :-1], np.diff(image, axis=1)[:-1]])
    height, width = gradients.shape[1:]
    rows, columns = (
        np.clip(np.minimum(np.arange(side), np.arange(side)[::-1]) / kernel_size, 0, 1)
        for side in (height, width)
    )
    padded = np.zeros((2, *get_padded_shape((height, width), 0)), np.float32)
    padded[:, :height, :width] = gradients * np.outer(rows, columns)
    return padded


def solve_gradients(
    sharp: FloatArray,
    kernel_power: Spectrum,
    weights: FloatArray,
    diagonal: FloatArray,
    target: FloatArray,
) -> None:
    """Improves `sharp` in place as the solution of (KᵀK + weights) x = target.

    This is the conjugate gradient method, preconditioned with the matrix's `diagonal`.
    """
    residual = target - apply_filter(sharp, kernel_power) - weights * sharp
    direction = residual / diagonal
    error = np.vdot(residual, direction)
    for _ in range(GRADIENT_SOLVER_ITERATIONS):
        if error < 1e-12:
            return
        product = apply_filter(direction, kernel_power) + weights * direction
        step = error / np.vdot(direction, product)
        sharp += step * direction
        residual -= step * product
        preconditioned = residual / diagonal
        previous_error, error = error, np.vdot(residual, preconditioned)
        direction = preconditioned + error / previous_error * direction


def solve_kernel(
    kernel: FloatArray, sharp: FloatArray, blurred_spectrum: Spectrum, total_variance: float
) -> FloatArray:
    """Returns the non-negative least-squares kernel, by accelerated projected gradient descent."""
    size = len(kernel)
    sharp_spectrum = compute_spectrum(sharp)

    def correlate_with_sharp(spectrum: Spectrum, window_size: int) -> FloatArray:
        product = (sharp_spectrum.conj() * spectrum).sum(axis=0)
        return crop_around_origin(invert_spectrum(product, sharp.shape), window_size)

    target = correlate_with_sharp(blurred_spectrum, size)
    lookahead = np.zeros(get_padded_shape(kernel.shape, size), np.float32)
    autocorrelation = correlate_with_sharp(sharp_spectrum, 2 * size - 1)
    response = compute_response(autocorrelation, lookahead.shape).real + total_variance
    step = 1 / response.max()
    lookahead[:size, :size] = kernel
    for iteration in range(KERNEL_SOLVER_ITERATIONS):
        slope = apply_filter(lookahead, response)[:size, :size] - target
        previous, kernel = kernel, np.maximum(lookahead[:size, :size] - step * slope, 1e-12)
        lookahead[:size, :size] = kernel + iteration / (iteration + 3) * (kernel - previous)
    return normalize_kernel(kernel)


def refine_kernel(
    image: FloatArray, kernel: FloatArray, check_cancellation: CancellationCheck
) -> FloatArray:
    blurred = compute_gradients(image, len(kernel))
    blurred_spectrum = compute_spectrum(blurred)
    sharp = blurred.copy()
    variance = np.full_like(blurred, 1e-2)
    for noise_level in np.geomspace(
        START * NOISE_LEVEL, NOISE_LEVEL, ITERATIONS_PER_LEVEL
    ).tolist():
        check_cancellation()
        response = compute_response(kernel, blurred.shape)
        weights = noise_level**2 / (sharp**2 + variance)
        diagonal = weights + np.vdot(kernel, kernel)
        target = invert_spectrum(response.conj() * blurred_spectrum, blurred.shape)
        solve_gradients(sharp, np.abs(response) ** 2, weights, diagonal, target)
        variance = noise_level**2 / diagonal
        kernel = solve_kernel(kernel, sharp, blurred_spectrum, float(variance.sum()))
    return kernel


def normalize_kernel(kernel: FloatArray) -> FloatArray:
    return np.asarray(kernel / kernel.sum(), np.float32)


def remove_kernel_noise(kernel: FloatArray) -> FloatArray:
    is_significant = kernel > THRESHOLD * kernel.max()
    _, labels = cv2.connectedComponents(is_significant.astype(np.uint8))
    indices = labels.astype(np.intp)
    weights = np.bincount(indices.ravel(), (kernel * is_significant).ravel())
    return normalize_kernel(kernel * (weights > MIN_COMPONENT_WEIGHT * weights.max())[indices])


def resample_kernel(kernel: FloatArray, scale: float, size: int) -> FloatArray:
    """Magnifies `kernel` by `scale`, and centers it on the pixel nearest its centroid."""
    row, column = np.rint(ndimage.center_of_mass(kernel))
    matrix = np.array([[scale, 0, size // 2 - scale * column], [0, scale, size // 2 - scale * row]])
    return normalize_kernel(cv2.warpAffine(kernel, matrix, (size, size)))


def estimate_kernel(
    image: FloatArray, kernel_size: int, check_cancellation: CancellationCheck
) -> FloatArray:
    """Returns the blur of a gray `image` as a centered kernel of the odd `kernel_size`."""
    level_count = 1 + round(math.log(COARSEST_KERNEL_SIZE / kernel_size, LEVEL_SCALE))
    kernel = normalize_kernel(np.outer([1, 4, 1], [1, 4, 1]))
    for level in reversed(range(level_count)):
        scale = LEVEL_SCALE**level
        kernel = resample_kernel(kernel, 1 / LEVEL_SCALE, math.ceil(kernel_size * scale) | 1)
        kernel = refine_kernel(scale_image(image, scale), kernel, check_cancellation)
        kernel = remove_kernel_noise(kernel)
    return resample_kernel(kernel, 1, kernel_size)
