"""The types and conversions that the image functions share."""

from collections.abc import Callable
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

# OpenCV's type stubs do not preserve a dtype, so these two differ only as documentation.
ByteImage = NDArray[Any]
"""uint8, height × width, with no channel axis (gray), 3 channels (RGB) or 4 (RGBA)."""
FloatArray = NDArray[Any]
"""float32. The values of an image are in [0, 1]."""

CancellationCheck = Callable[[], None]
"""Raises when the job is cancelled. Long computations call it between their steps."""
ImageFunction = Callable[[ByteImage, CancellationCheck], ByteImage]


class NoSubjectError(Exception):
    """A cutout would remove the whole image."""


def convert_to_float(image: ByteImage) -> FloatArray:
    return image * np.float32(1 / 255)


def convert_to_bytes(image: FloatArray) -> ByteImage:
    return np.asarray(np.clip(image * 255 + 0.5, 0, 255), np.uint8)


def convert_to_gray(image: ByteImage) -> FloatArray:
    return convert_to_float(cv2.cvtColor(image, cv2.COLOR_RGB2GRAY))


def resize_image(image: NDArray[Any], shape: tuple[int, ...]) -> NDArray[Any]:
    """Returns `image` with the height and width of `shape`."""
    height, width = shape[:2]
    is_reduction = height * width < image.shape[0] * image.shape[1]
    interpolation = cv2.INTER_AREA if is_reduction else cv2.INTER_LINEAR
    return cv2.resize(image, (width, height), interpolation=interpolation)


def scale_image(image: NDArray[Any], scale: float) -> NDArray[Any]:
    return resize_image(image, tuple(max(1, round(side * scale)) for side in image.shape[:2]))


def limit_image_size(image: NDArray[Any], max_side: int) -> NDArray[Any]:
    return scale_image(image, min(1, max_side / max(image.shape[:2])))
