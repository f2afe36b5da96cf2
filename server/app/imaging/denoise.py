from pathlib import Path

import cv2

from app.imaging.arrays import (
    ByteImage,
    CancellationCheck,
    FloatArray,
    convert_to_bytes,
    convert_to_float,
)
from app.imaging.inference import ImageNetwork
from app.imaging.tiles import map_tiles

MODEL_PATH = Path(__file__).with_name("denoiser.onnx")
SIZE_MULTIPLE = 8
TILE_SIZE = 640
TILE_MARGIN = 24


class Denoiser:
    """Removes noise of unknown strength with the network that server/training produces."""

    def __init__(self, thread_count: int) -> None:
        self.thread_count = thread_count
        # Tiles run in parallel, which scales better than threads within one inference.
        self.network = ImageNetwork(MODEL_PATH, thread_count=1)

    def denoise_tile(self, tile: FloatArray) -> FloatArray:
        height, width = tile.shape[:2]
        padded = cv2.copyMakeBorder(
            tile, 0, -height % SIZE_MULTIPLE, 0, -width % SIZE_MULTIPLE, cv2.BORDER_REFLECT_101
        )
        return self.network.run_inference(padded)[:height, :width]

    def denoise_image(self, image: ByteImage, check_cancellation: CancellationCheck) -> ByteImage:
        return map_tiles(
            image,
            lambda tile: convert_to_bytes(self.denoise_tile(convert_to_float(tile))),
            check_cancellation,
            tile_size=TILE_SIZE,
            margin=TILE_MARGIN,
            thread_count=self.thread_count,
        )
