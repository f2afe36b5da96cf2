from typing import IO

from PIL import Image

from app.limits import MAX_UPLOAD_PIXELS, MAX_UPLOAD_SIDE

# Pillow raises all of these for malformed data.
DECODING_ERRORS = (OSError, SyntaxError, ValueError)


class UnreadableImageError(Exception):
    pass


class ImageTooLargeError(Exception):
    pass


def open_image(file: IO[bytes]) -> Image.Image:
    """Reads and checks the header of a PNG or JPEG file, without decoding its pixels."""
    limit = f"the limit is {MAX_UPLOAD_PIXELS} pixels, and {MAX_UPLOAD_SIDE} on a side"
    try:
        image = Image.open(file, formats=["PNG", "JPEG"])
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"image has too many pixels to open; {limit}") from error
    except DECODING_ERRORS as error:
        raise UnreadableImageError("image must be a PNG or JPEG file") from error
    if image.width * image.height > MAX_UPLOAD_PIXELS or max(image.size) > MAX_UPLOAD_SIDE:
        raise ImageTooLargeError(f"image has {image.width} × {image.height} pixels; {limit}")
    return image
