"""Non-blind deconvolution: total variation first, then the denoiser as the image prior."""

from collections.abc import Callable

import numpy as np

from app.imaging.arrays import FloatArray
from app.imaging.fourier import (
    Spectrum,
    compute_laplacian_response,
    compute_response,
    compute_spectrum,
    filter_gradients,
    get_padded_shape,
    invert_spectrum,
    pad_periodically,
)

# The weights are relative to the variance of the noise.
VARIATION_WEIGHT = 25.0
SHRINKAGE_THRESHOLDS = (0.4, 0.2, 0.1, 0.05, 0.025)
DENOISER_WEIGHTS = (150.0, 300.0)


def shrink_gradients(channels: FloatArray, threshold: float) -> FloatArray:
    return filter_gradients(
        channels, lambda squared: 1 - threshold / np.maximum(np.sqrt(squared), threshold)
    )


class BlurModel:
    """A blurred tile on a periodic domain. Arrays are channels × height × width."""

    def __init__(self, tile: FloatArray, kernel: FloatArray) -> None:
        height, width = tile.shape[:2]
        shape = get_padded_shape((height, width), len(kernel))
        self.blurred = np.ascontiguousarray(pad_periodically(tile.transpose(2, 0, 1), shape))
        self.is_padding = np.ones(shape, bool)
        self.is_padding[:height, :width] = False
        self.response = compute_response(kernel, shape)
        self.power = np.abs(self.response) ** 2

    def solve_image(self, prior: FloatArray, prior_response: Spectrum | float) -> FloatArray:
        """Solves (KᵀK + prior_response) x = Kᵀ blurred + prior, and predicts the padding from x."""
        spectrum = self.response.conj() * compute_spectrum(self.blurred) + compute_spectrum(prior)
        spectrum *= 1 / (self.power + prior_response)
        predicted = invert_spectrum(spectrum * self.response, prior.shape)
        np.copyto(self.blurred, predicted, where=self.is_padding)
        return invert_spectrum(spectrum, prior.shape)


def deconvolve_tile(
    tile: FloatArray,
    kernel: FloatArray,
    noise_level: float,
    denoise_tile: Callable[[FloatArray], FloatArray],
) -> FloatArray:
    """Removes the blur `kernel` from an RGB tile by half-quadratic splitting."""
    model = BlurModel(tile, kernel)
    sharp = model.blurred
    laplacian_response = compute_laplacian_response(sharp.shape)
    for threshold in SHRINKAGE_THRESHOLDS:
        weight = VARIATION_WEIGHT * noise_level**2 / threshold
        prior = weight * shrink_gradients(sharp, threshold)
        sharp = model.solve_image(prior, weight * laplacian_response)
    for relative_weight in DENOISER_WEIGHTS:
        weight = relative_weight * noise_level**2
        sharp = model.solve_image(weight * sharp, weight)
        sharp = denoise_tile(sharp.transpose(1, 2, 0)).transpose(2, 0, 1)
    return sharp.transpose(1, 2, 0)[: tile.shape[0], : tile.shape[1]]
