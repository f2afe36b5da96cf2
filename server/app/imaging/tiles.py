import itertools
import math
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

import numpy as np

from app.imaging.arrays import ByteImage, CancellationCheck


def split_axis(length: int, max_size: int) -> list[slice]:
    edges = np.linspace(0, length, math.ceil(length / max_size) + 1).astype(int)
    return [slice(start, stop) for start, stop in itertools.pairwise(edges)]


def map_tiles(
    image: ByteImage,
    process_tile: Callable[[ByteImage], ByteImage],
    check_cancellation: CancellationCheck,
    *,
    tile_size: int,
    margin: int,
    thread_count: int,
) -> ByteImage:
    """Processes tiles in parallel. Each includes `margin` pixels of context, which are dropped."""
    result = np.empty_like(image)

    def fill_region(region: tuple[slice, slice]) -> None:
        check_cancellation()
        rows, columns = region
        top, left = max(0, rows.start - margin), max(0, columns.start - margin)
        tile = process_tile(image[top : rows.stop + margin, left : columns.stop + margin])
        result[region] = tile[
            rows.start - top : rows.stop - top, columns.start - left : columns.stop - left
        ]

    height, width = image.shape[:2]
    regions = itertools.product(split_axis(height, tile_size), split_axis(width, tile_size))
    with ThreadPoolExecutor(thread_count) as executor:
        list(executor.map(fill_region, regions))
    return result
