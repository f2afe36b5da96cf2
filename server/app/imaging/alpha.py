import cv2
import numpy as np

from app.imaging.arrays import ByteImage, CancellationCheck, ImageFunction


def fill_transparent_pixels(image: ByteImage) -> ByteImage:
    """Returns the RGB of an RGBA image, with the nearest visible color in transparent pixels.

    Their own color is arbitrary, and a filter would spread it into the visible pixels.
    """
    colors = image[..., :3]
    is_transparent = image[..., 3] == 0
    if is_transparent.all() or not is_transparent.any():
        return np.ascontiguousarray(colors)
    # The labels number the visible pixels from 1, in row-major order.
    _, labels = cv2.distanceTransformWithLabels(
        is_transparent.astype(np.uint8), cv2.DIST_L2, 3, labelType=cv2.DIST_LABEL_PIXEL
    )
    return np.take(colors[~is_transparent], np.asarray(labels - 1, np.int32), axis=0)


def preserve_alpha(restore_colors: ImageFunction) -> ImageFunction:
    """Extends a function of RGB images to RGBA."""

    def restore_image(image: ByteImage, check_cancellation: CancellationCheck) -> ByteImage:
        if image.shape[2] == 3:
            return restore_colors(image, check_cancellation)
        colors = restore_colors(fill_transparent_pixels(image), check_cancellation)
        alpha = image[..., 3:]
        return np.where(alpha == 0, image, np.dstack([colors, alpha]))

    return restore_image
