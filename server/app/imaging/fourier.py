"""Operations on periodic images. Transforms cover the last two axes, in single precision."""

from collections.abc import Callable
from typing import Any

import numpy as np
from numpy.typing import NDArray
from scipy import fft

from app.imaging.arrays import FloatArray

Spectrum = NDArray[Any]
Shape = tuple[int, ...]

LAPLACIAN = np.array([[0, -1, 0], [-1, 4, -1], [0, -1, 0]], np.float32)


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


def compute_laplacian_response(shape: Shape) -> FloatArray:
    return compute_response(LAPLACIAN, shape).real


def pad_periodically(channels: FloatArray, shape: tuple[int, ...]) -> FloatArray:
    """Extends `channels` to `shape` with ramps between opposite edges, so that it tiles."""
    for axis, length in enumerate(shape, start=1):
        first, last = channels.take(0, axis), channels.take(-1, axis)
        ramp = np.linspace(last, first, length - channels.shape[axis], axis=axis, dtype=np.float32)
        channels = np.concatenate([channels, ramp], axis)
    return channels


def filter_gradients(
    channels: FloatArray, get_factor: Callable[[FloatArray], FloatArray]
) -> FloatArray:
    """Scales gradients by `get_factor(squared_magnitude)`, and returns the divergence, negated."""
    vertical, horizontal = (np.roll(channels, -1, axis) - channels for axis in (1, 2))
    factor = get_factor((vertical**2 + horizontal**2).sum(axis=0))
    vertical *= factor
    horizontal *= factor
    return np.asarray(np.roll(vertical, 1, 1) - vertical + np.roll(horizontal, 1, 2) - horizontal)
