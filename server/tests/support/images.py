import io

import cv2
import numpy as np
from PIL import Image


def create_scene(height, width):
    """Returns a sharp RGB image of overlapping disks."""
    random = np.random.default_rng(0)
    image = np.full((height, width, 3), 128, np.uint8)
    for _ in range(80):
        center = (int(random.integers(width)), int(random.integers(height)))
        color = random.integers(30, 226, 3).tolist()
        cv2.circle(image, center, int(random.integers(4, 24)), color, cv2.FILLED)
    return image


def encode_image(pixels, image_format="PNG", **options):
    file = io.BytesIO()
    Image.fromarray(pixels).save(file, image_format, **options)
    return file.getvalue()


def decode_image(content):
    return np.asarray(Image.open(io.BytesIO(content)))


def ignore_cancellation():
    pass
