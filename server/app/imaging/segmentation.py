from collections.abc import Callable
from pathlib import Path

import numpy as np
from scipy import ndimage

from app.imaging.arrays import ByteImage, FloatArray, resize_image
from app.imaging.cutout_model import find_cutout_model
from app.imaging.inference import ImageNetwork

SegmentationFunction = Callable[[ByteImage], FloatArray]
"""Maps an RGB image to the probability that a pixel is the subject, at any resolution."""

MIN_PART_PROBABILITY = 0.1
INPUT_SHAPE = (320, 320)
CHANNEL_MEANS = np.array([0.485, 0.456, 0.406], np.float32)
CHANNEL_DEVIATIONS = np.array([0.229, 0.224, 0.225], np.float32)


def select_regions(probability: FloatArray) -> FloatArray:
    """Adds the uncertain areas that touch the subject, without moving its confident edges."""
    is_possible = ndimage.binary_erosion(
        probability > MIN_PART_PROBABILITY, iterations=2, border_value=1
    )
    is_connected = ndimage.binary_propagation(probability > 0.5, mask=is_possible)
    return np.asarray(np.maximum(probability, is_connected))


class U2NetSegmenter:
    def __init__(self, model_directory: Path, thread_count: int) -> None:
        self.network = ImageNetwork(find_cutout_model(model_directory), thread_count)

    def segment_image(self, image: ByteImage) -> FloatArray:
        """Unites the predictions for the image and its mirror image, which miss different parts."""
        reduced = resize_image(image, INPUT_SHAPE).astype(np.float32)
        normalized = (reduced / max(reduced.max(), 1) - CHANNEL_MEANS) / CHANNEL_DEVIATIONS
        direct = self.network.run_inference(normalized)[..., 0]
        mirrored = self.network.run_inference(normalized[:, ::-1])[:, ::-1, 0]
        return select_regions(np.maximum(direct, mirrored))
