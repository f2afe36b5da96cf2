import contextlib

import cv2
import numpy as np
import pytest
from PIL import Image

from app.image_files import read_image
from app.image_headers import ImageTooLargeError, UnreadableImageError
from app.imaging.arrays import NoSubjectError, resize_image
from app.imaging.cutout import create_cutout_mask
from app.imaging.functions import create_image_functions
from app.imaging.segmentation import U2NetSegmenter
from app.imaging.tiles import map_tiles
from app.models import Tool
from app.settings import ModelSettings
from tests.support.images import create_scene, encode_image, ignore_cancellation


def segment_red_coarsely(image):
    return resize_image((image[..., 0] > 150).astype(np.float32), (64, 64))


@pytest.fixture(scope="module")
def run_tool():
    image_functions = create_image_functions(segment_red_coarsely, thread_count=2)
    return lambda tool, image: image_functions[tool](image, ignore_cancellation)


@pytest.fixture
def read_content(tmp_path):
    def read_upload(content):
        (tmp_path / "upload").write_bytes(content)
        return read_image(tmp_path / "upload")

    return read_upload


def add_noise(image, sigma):
    noise = np.random.default_rng(0).normal(0, sigma, image.shape)
    return np.clip(image + noise, 0, 255).astype(np.uint8)


def create_disk_photo():
    """Returns a red disk on green, and its mask."""
    is_subject = np.hypot(*np.mgrid[-300:300, -400:400]) < 170
    return np.where(is_subject[..., None], [220, 40, 30], [60, 130, 70]).astype(
        np.uint8
    ), is_subject


def test_denoise_gains_8_decibels(run_tool):
    clean = cv2.GaussianBlur(create_scene(150, 203), (0, 0), 0.7)
    noisy = add_noise(clean, 25)

    assert cv2.PSNR(clean, run_tool(Tool.DENOISE, noisy)) > cv2.PSNR(clean, noisy) + 8


def test_deblur_gains_4_decibels_on_motion_blur(run_tool):
    sharp = create_scene(240, 260)
    blurred = add_noise(cv2.filter2D(sharp, -1, np.eye(11) / 11), 2)

    assert cv2.PSNR(sharp, run_tool(Tool.DEBLUR, blurred)) > cv2.PSNR(sharp, blurred) + 4


@pytest.mark.parametrize(
    "image", [create_scene(200, 200), np.full((200, 200, 3), 90, np.uint8)], ids=["sharp", "flat"]
)
def test_deblur_leaves_an_image_without_blur_unchanged(run_tool, image):
    assert np.array_equal(run_tool(Tool.DEBLUR, image), image)


@pytest.mark.parametrize("tool", [Tool.DENOISE, Tool.DEBLUR])
def test_alpha_is_kept(run_tool, tool):
    alpha = np.tile(np.arange(0, 256, 2, dtype=np.uint8), (120, 1))
    image = np.dstack([cv2.blur(create_scene(120, 128), (5, 5)), alpha])

    assert np.array_equal(run_tool(tool, image)[..., 3], alpha)


@pytest.mark.parametrize("tool", list(Tool))
@pytest.mark.parametrize("shape", [(1, 1), (3, 1501), (37, 2)])
def test_size_is_kept(run_tool, tool, shape):
    assert run_tool(tool, np.full((*shape, 3), 200, np.uint8)).shape[:2] == shape


def test_tiles_leave_no_seams():
    image = create_scene(90, 130)

    def blur_image(tile):
        return cv2.blur(tile, (9, 9))

    tiled = map_tiles(
        image, blur_image, ignore_cancellation, tile_size=32, margin=4, thread_count=2
    )

    assert np.array_equal(tiled, blur_image(image))


def test_cutout_refines_a_coarse_mask_to_the_edge(run_tool):
    photo, is_subject = create_disk_photo()

    assert ((run_tool(Tool.CUTOUT, photo) > 127) != is_subject).sum() < 20


def test_cutout_without_a_subject_fails(run_tool):
    with pytest.raises(NoSubjectError):
        run_tool(Tool.CUTOUT, np.zeros((50, 50, 3), np.uint8))


@pytest.mark.interop
def test_cutout_model_finds_the_subject():
    photo, is_subject = create_disk_photo()
    segmenter = U2NetSegmenter(ModelSettings().model_directory, thread_count=2)

    mask = create_cutout_mask(segmenter.segment_image, add_noise(photo, 8), ignore_cancellation)

    assert ((mask > 127) & is_subject).sum() / ((mask > 127) | is_subject).sum() > 0.97


def test_exif_orientation_is_applied(read_content):
    exif = Image.Exif()
    exif[0x0112] = 6

    assert read_content(encode_image(create_scene(10, 20), "JPEG", exif=exif)).shape == (20, 10, 3)


def test_16_bit_gray_is_scaled(read_content):
    content = encode_image(np.array([[0x8000]], np.uint16))

    assert read_content(content).tolist() == [[[128, 128, 128]]]


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("image_format", ["PNG", "JPEG"])
def test_damaged_file_gives_pixels_or_a_clean_error(read_content, image_format):
    original = encode_image(create_scene(40, 40), image_format)
    random = np.random.default_rng(0)
    for _ in range(100):
        content = bytearray(original[: random.integers(1, 2 * len(original))])
        content[random.integers(len(content))] = random.integers(256)
        with contextlib.suppress(ImageTooLargeError, UnreadableImageError):
            assert read_content(content).ndim == 3
