"""Measurements of gray images that decide whether, and how strongly, to deblur."""

import math

import cv2
import numpy as np

from app.imaging.arrays import FloatArray, scale_image

FINE_SIGMA = 0.6
COARSE_SIGMA = 2.5
EDGE_PERCENTILE = 99.9
EDGE_ANGLES = (0, math.pi / 4, math.pi / 2, 3 * math.pi / 4)
MIN_SHARP_RATIO = 2.05
# What noise of standard deviation 1 adds to the strength of an edge at FINE_SIGMA.
NOISE_SLOPE = 1.5
MIN_EDGE_STRENGTH = 0.002
MAX_SAMPLE_COUNT = 1_000_000
# The median of the absolute value of a standard normal variable.
NORMAL_MEDIAN_DEVIATION = 0.6745


def sample_pixels(image: FloatArray) -> FloatArray:
    stride = math.ceil(math.sqrt(image.size / MAX_SAMPLE_COUNT))
    return np.ascontiguousarray(image[::stride, ::stride])


def measure_edge_strengths(image: FloatArray, sigma: float) -> FloatArray:
    """Returns the slope of the steepest edges along each of EDGE_ANGLES, after smoothing."""
    smoothed = cv2.GaussianBlur(image, (0, 0), sigma)
    horizontal = sample_pixels(cv2.Sobel(smoothed, -1, 1, 0, ksize=1))
    vertical = sample_pixels(cv2.Sobel(smoothed, -1, 0, 1, ksize=1))
    slopes = [horizontal * math.cos(angle) + vertical * math.sin(angle) for angle in EDGE_ANGLES]
    return np.asarray(np.percentile(np.abs(slopes), EDGE_PERCENTILE, axis=(1, 2)))


def is_blurred(image: FloatArray) -> bool:
    """Smoothing weakens a sharp edge much more than a blurred one."""
    coarse = measure_edge_strengths(image, COARSE_SIGMA)
    fine = measure_edge_strengths(image, FINE_SIGMA) - NOISE_SLOPE * measure_fine_noise(image)
    return bool(coarse.min() > MIN_EDGE_STRENGTH and (fine < MIN_SHARP_RATIO * coarse).any())


def measure_fine_noise(image: FloatArray) -> float:
    """Returns the standard deviation of the noise, from the highest frequencies (Immerkær)."""
    second_difference = np.array([1, -2, 1], np.float32) / math.sqrt(6)
    residual = cv2.sepFilter2D(image, -1, second_difference, second_difference)
    return float(np.median(np.abs(sample_pixels(residual)))) / NORMAL_MEDIAN_DEVIATION


def estimate_noise_level(blurred: FloatArray) -> float:
    """JPEG compression removes the finest noise, so a half-size copy is measured too."""
    return max(measure_fine_noise(blurred), 2 * measure_fine_noise(scale_image(blurred, 0.5)))
