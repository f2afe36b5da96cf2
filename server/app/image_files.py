from pathlib import Path

import cv2
import numpy as np
from PIL import Image, ImageOps

from app.image_headers import DECODING_ERRORS, UnreadableImageError, open_image
from app.imaging.arrays import ByteImage


def read_image(path: Path) -> ByteImage:
    """Returns upright RGB pixels, or RGBA if any pixel is transparent."""
    with path.open("rb") as file:
        image = open_image(file)
        try:
            ImageOps.exif_transpose(image, in_place=True)
            if image.mode == "I;16":
                # Pillow's conversion would clip 16-bit gray instead of scaling it.
                image = Image.fromarray((np.asarray(image) >> 8).astype(np.uint8))
            pixels = np.asarray(image.convert("RGBA" if image.has_transparency_data else "RGB"))
        except DECODING_ERRORS as error:
            raise UnreadableImageError(f"{path.name} cannot be decoded: {error}") from error
    is_opaque = (pixels[..., 3:] == 255).all()
    return np.ascontiguousarray(pixels[..., :3]) if is_opaque else pixels


def write_png(path: Path, pixels: ByteImage) -> None:
    """Writes gray, RGB or RGBA pixels. OpenCV encodes PNG several times faster than Pillow."""
    if pixels.ndim == 3:
        conversion = cv2.COLOR_RGB2BGR if pixels.shape[2] == 3 else cv2.COLOR_RGBA2BGRA
        pixels = cv2.cvtColor(pixels, conversion)
    _, encoded = cv2.imencode(".png", pixels)
    encoded.tofile(path)
