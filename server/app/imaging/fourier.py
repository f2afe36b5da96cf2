"""Real 2D Fourier transforms over the last two axes, in single precision."""

from typing import Any

import numpy as np
from numpy.typing import NDArray
from scipy import fft

from app.imaging.arrays import FloatArray

Spectrum = NDArray[Any]
Shape = tuple[int, ...]


def get_padded_shape(shape: Shape, padding: int) -> Shape:
    """Returns the smallest fast transform size that exceeds `shape` by at least `padding`."""
    return tuple(fft.next_fast_len(side + padding, real=True) for side in shape)


def compute_spectrum(values: FloatArray) -> Spectrum:
    return np.asarray(fft.rfft2(values))


def invert_spectrum(spectrum: Spectrum, shape: Shape) -> FloatArray:
    return np.asarray(fft.irfft2(spectrum, shape[-2:]))


def apply_filter(values: FloatArray, response: Spectrum) -> FloatArray:
    return invert_spectrum(compute_spectrum(values) * response, values.shape)


def compute_response(kernel: FloatArray, shape: Shape) -> Spectrum:
    """Returns the frequency response of a centered square `kernel` on arrays of `shape`."""
    size = len(kernel)
    padded = np.zeros(shape[-2:], np.float32)
    padded[:size, :size] = kernel
    return compute_spectrum(np.roll(padded, (-(size // 2), -(size // 2)), axis=(0, 1)))


def crop_around_origin(values: FloatArray, size: int) -> FloatArray:
    """Returns the size × size window of a periodic array that is centered on index (0, 0)."""
    offsets = np.arange(size) - size // 2
    return np.asarray(values.take(offsets, axis=0, mode="wrap").take(offsets, axis=1, mode="wrap"))
