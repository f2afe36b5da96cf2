"""Blind blur kernel estimation, from coarse to fine (Xu, Zheng and Jia, 2013).

It alternates between a sharp image that has only a few step edges, and the kernel that best turns
those edges into the blurred ones.
"""

import math

import cv2
import numpy as np
from scipy import ndimage

from app.imaging.arrays import CancellationCheck, FloatArray, scale_image
from app.imaging.fourier import (
    Spectrum,
    apply_filter,
    compute_laplacian_response,
    compute_response,
    compute_spectrum,
    crop_around_origin,
    filter_gradients,
    get_padded_shape,
    invert_spectrum,
    pad_periodically,
)

COARSEST_KERNEL_SIZE = 5
LEVEL_SCALE = math.sqrt(0.5)
ITERATIONS_PER_LEVEL = 8
# The cost of a nonzero gradient falls over the levels, so that ever weaker edges take part.
EDGE_COST_RANGE = (1e-2, 3e-4)
SPLITTING_WEIGHT_GROWTH = 1.5
MAX_SPLITTING_WEIGHT = 10
KERNEL_SOLVER_ITERATIONS = 60
KERNEL_ENERGY_WEIGHT = 1.0
KERNEL_SMOOTHNESS_WEIGHT = 2.0
MIN_TAP_RATIO = 0.04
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


def remove_weak_gradients(image: FloatArray, min_squared_magnitude: float) -> FloatArray:
    return filter_gradients(image, lambda squared: squared > min_squared_magnitude)


def solve_step_edges(image: FloatArray, kernel: FloatArray, edge_cost: float) -> FloatArray:
    """Deconvolves `image` with an L0 penalty on its gradients, by half-quadratic splitting."""
    sharp = pad_periodically(image[np.newaxis], get_padded_shape(image.shape, len(kernel)))
    response = compute_response(kernel, sharp.shape)
    target, power = response.conj() * compute_spectrum(sharp), np.abs(response) ** 2
    laplacian = compute_laplacian_response(sharp.shape)
    weight = 2 * edge_cost
    while weight < MAX_SPLITTING_WEIGHT:
        prior = compute_spectrum(weight * remove_weak_gradients(sharp, edge_cost / weight))
        sharp = invert_spectrum((target + prior) * (1 / (power + weight * laplacian)), sharp.shape)
        weight *= SPLITTING_WEIGHT_GROWTH
    return sharp[0, : image.shape[0], : image.shape[1]]


def solve_kernel(kernel: FloatArray, sharp: FloatArray, blurred_spectrum: Spectrum) -> FloatArray:
    """Returns the non-negative least-squares kernel, by accelerated projected gradient descent."""
    size = len(kernel)
    sharp_spectrum = compute_spectrum(sharp)

    def correlate_with_sharp(spectrum: Spectrum, window_size: int) -> FloatArray:
        product = (sharp_spectrum.conj() * spectrum).sum(axis=0)
        return crop_around_origin(invert_spectrum(product, sharp.shape), window_size)

    target = correlate_with_sharp(blurred_spectrum, size)
    lookahead = np.zeros(get_padded_shape(kernel.shape, size), np.float32)
    autocorrelation = correlate_with_sharp(sharp_spectrum, 2 * size - 1)
    response = compute_response(autocorrelation, lookahead.shape).real + KERNEL_ENERGY_WEIGHT
    response += KERNEL_SMOOTHNESS_WEIGHT * compute_laplacian_response(lookahead.shape)
    step = 1 / response.max()
    lookahead[:size, :size] = kernel
    for iteration in range(KERNEL_SOLVER_ITERATIONS):
        slope = apply_filter(lookahead, response)[:size, :size] - target
        previous, kernel = kernel, np.maximum(lookahead[:size, :size] - step * slope, 1e-12)
        lookahead[:size, :size] = kernel + iteration / (iteration + 3) * (kernel - previous)
    return normalize_kernel(kernel)


def weigh_edges(gradients: FloatArray, kernel_size: int) -> FloatArray:
    """Returns 0 around structures narrower than the blur, which mislead (Xu and Jia, 2010)."""
    side = max(3, kernel_size * 2 // 3)
    vertical, horizontal, magnitude = (
        cv2.blur(values, (side, side)) for values in (*gradients, np.hypot(*gradients))
    )
    coherence = np.hypot(vertical, horizontal) / (magnitude + 0.5 / side**2)
    is_reliable = coherence >= np.median(coherence)
    return np.asarray(cv2.GaussianBlur(is_reliable.astype(np.float32), (0, 0), side / 3))


def refine_kernel(image: FloatArray, kernel: FloatArray, edge_costs: list[float]) -> FloatArray:
    blurred = compute_gradients(image, len(kernel))
    weights = weigh_edges(blurred, len(kernel))
    blurred_spectrum = compute_spectrum(blurred * weights)
    for edge_cost in edge_costs:
        sharp = compute_gradients(solve_step_edges(image, kernel, edge_cost), len(kernel))
        kernel = remove_kernel_noise(solve_kernel(kernel, sharp * weights, blurred_spectrum))
    return kernel


def normalize_kernel(kernel: FloatArray) -> FloatArray:
    return np.asarray(kernel / kernel.sum(), np.float32)


def remove_kernel_noise(kernel: FloatArray) -> FloatArray:
    is_significant = kernel > MIN_TAP_RATIO * kernel.max()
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
    edge_costs = np.geomspace(*EDGE_COST_RANGE, level_count * ITERATIONS_PER_LEVEL)
    for index, level_costs in enumerate(np.split(edge_costs, level_count), start=1):
        check_cancellation()
        scale = LEVEL_SCALE ** (level_count - index)
        kernel = resample_kernel(kernel, 1 / LEVEL_SCALE, math.ceil(kernel_size * scale) | 1)
        kernel = refine_kernel(scale_image(image, scale), kernel, level_costs.tolist())
    return resample_kernel(kernel, 1, kernel_size)
