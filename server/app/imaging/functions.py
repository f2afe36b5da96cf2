from functools import partial

import cv2

from app.imaging.alpha import preserve_alpha
from app.imaging.arrays import ImageFunction
from app.imaging.cutout import create_cutout_mask
from app.imaging.deblur import deblur_image
from app.imaging.denoise import Denoiser
from app.imaging.segmentation import SegmentationFunction
from app.models import Tool


def create_image_functions(
    segment_image: SegmentationFunction, thread_count: int
) -> dict[Tool, ImageFunction]:
    # Tiles already occupy `thread_count` threads.
    cv2.setNumThreads(1)
    denoiser = Denoiser(thread_count)
    return {
        Tool.DENOISE: preserve_alpha(denoiser.denoise_image),
        Tool.DEBLUR: preserve_alpha(partial(deblur_image, denoiser)),
        Tool.CUTOUT: partial(create_cutout_mask, segment_image),
    }
