from collections.abc import Callable
from pathlib import Path

import numpy as np

from app.imaging.arrays import ByteImage, FloatArray, resize_image
from app.imaging.cutout_model import find_cutout_model
from app.imaging.inference import ImageNetwork

SegmentationFunction = Callable[[ByteImage], FloatArray]
"""Maps an RGB image to the probability that a pixel is the subject, at any resolution."""

INPUT_SHAPE = (320, 320)
CHANNEL_MEANS = np.array([0.485, 0.456, 0.406], np.float32)
CHANNEL_DEVIATIONS = np.array([0.229, 0.224, 0.225], np.float32)


class U2NetSegmenter:
    def __init__(self, model_directory: Path, thread_count: int) -> None:
        self.network = ImageNetwork(find_cutout_model(model_directory), thread_count)

    def segment_image(self, image: ByteImage) -> FloatArray:
        """Averages the predictions for the image and its mirror image."""
        reduced = resize_image(image, INPUT_SHAPE).astype(np.float32)
        normalized = (reduced / max(reduced.max(), 1) - CHANNEL_MEANS) / CHANNEL_DEVIATIONS
        direct = self.network.run_inference(normalized)[..., 0]
        mirrored = self.network.run_inference(normalized[:, ::-1])[:, ::-1, 0]
        return np.asarray((direct + mirrored) / 2)
