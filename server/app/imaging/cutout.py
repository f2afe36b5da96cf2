"""Turns a low-resolution segmentation into a mask that follows the edges of the image."""

import cv2
import numpy as np

from app.imaging.arrays import (
    ByteImage,
    CancellationCheck,
    FloatArray,
    NoSubjectError,
    convert_to_bytes,
    convert_to_float,
    limit_image_size,
    resize_image,
)
from app.imaging.segmentation import SegmentationFunction

REFINEMENT_MAX_SIDE = 768
FILTER_RADIUS_RATIO = 1 / 128
FILTER_REGULARIZATION = 1e-3
MIN_SUBJECT_AREA_RATIO = 0.001
# Mask values outside this range become fully transparent or fully opaque.
TRANSITION_RANGE = (0.25, 0.75)


def increase_contrast(mask: FloatArray) -> FloatArray:
    low, high = TRANSITION_RANGE
    return np.asarray(np.clip((mask - low) / (high - low), 0, 1))


def fit_guided_filter(guide: FloatArray, mask: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Returns the `weights` and `offset` with which each neighborhood's colors predict `mask`.

    This is the guided filter of He, Sun and Tang (2010).
    """
    window_size = 2 * max(1, round(max(mask.shape) * FILTER_RADIUS_RATIO)) + 1

    def compute_mean(values: FloatArray) -> FloatArray:
        channels = values.reshape(*mask.shape, -1)
        return cv2.blur(channels, (window_size, window_size)).reshape(values.shape)

    def multiply_channels(colors: FloatArray) -> FloatArray:
        return np.asarray(colors[..., :, None] * colors[..., None, :])

    guide_mean, mask_mean = compute_mean(guide), compute_mean(mask)
    variance = compute_mean(multiply_channels(guide)) - multiply_channels(guide_mean)
    variance += FILTER_REGULARIZATION * np.eye(3, dtype=np.float32)
    covariance = compute_mean(guide * mask[..., None]) - guide_mean * mask_mean[..., None]
    weights = np.linalg.solve(variance, covariance[..., None])[..., 0]
    offset = mask_mean - (weights * guide_mean).sum(axis=2)
    return compute_mean(weights), compute_mean(offset)


def create_cutout_mask(
    segment_image: SegmentationFunction, image: ByteImage, check_cancellation: CancellationCheck
) -> ByteImage:
    """Returns a grayscale mask of the image's size. The app multiplies the image's alpha by it."""
    reduced = np.ascontiguousarray(limit_image_size(image, REFINEMENT_MAX_SIDE)[..., :3])
    is_subject = resize_image(segment_image(reduced), reduced.shape) > 0.5
    if is_subject.mean() < MIN_SUBJECT_AREA_RATIO:
        raise NoSubjectError
    check_cancellation()

    weights, offset = fit_guided_filter(convert_to_float(reduced), is_subject.astype(np.float32))
    mask = resize_image(offset, image.shape)
    for channel in range(3):
        mask += resize_image(weights[..., channel] / 255, image.shape) * image[..., channel]
    return convert_to_bytes(increase_contrast(mask))
