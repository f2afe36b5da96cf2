"""Noise-free training images: the photos in CREDITS.md, and dead-leaves images made from them."""

from importlib.resources import files

import cv2
import numpy as np

SCIKIT_IMAGE_PHOTOS = [
    "astronaut.png",
    "brick.png",
    "camera.png",
    "chelsea.png",
    "coffee.png",
    "grass.png",
    "gravel.png",
    "rocket.jpg",
]
SCIKIT_LEARN_PHOTOS = ["china.jpg", "flower.jpg"]
WALLPAPER_PHOTOS = [
    "aitzgorri_by_Aitzol_Berasategi.jpg",
    "friends_by_Aitzol_Berasategi.jpg",
    "life_by_Aitzol_Berasategi.jpg",
    "picosdeeuropa_by_Aitzol_Berasategi.jpg",
    "sunset_by_Aitzol_Berasategi.jpg",
    "Picture_0B_by_freespace.jpg",
    "Picture_1A_by_freespace.jpg",
    "seeding_by_Clements_Engelhardt.jpg",
    "Wine_by_Jakkub_Mede.jpg",
]
# Downscaling removes the wallpapers' own sensor noise and JPEG artifacts.
WALLPAPER_LONG_SIDES = (1500, 1100, 800, 550)
SMALL_PHOTO_SCALES = (1, 1, 0.8, 0.6)
DEAD_LEAVES_SIZE = 640


def read_photo(path):
    return cv2.imdecode(np.fromfile(path, np.uint8), cv2.IMREAD_COLOR_RGB)


def scale_image(image, scale):
    return cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)


def rotate_image(image, degrees):
    height, width = image.shape[:2]
    matrix = cv2.getRotationMatrix2D((width / 2, height / 2), degrees, 1)
    return cv2.warpAffine(
        image, matrix, (width, height), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REFLECT
    )


def load_photos(wallpaper_directory, random):
    """Returns every photo at several scales and angles."""
    small_paths = [files("skimage") / "data" / name for name in SCIKIT_IMAGE_PHOTOS]
    small_paths += [files("sklearn") / "datasets/images" / name for name in SCIKIT_LEARN_PHOTOS]
    photos = [
        scale_image(read_photo(path), scale) for path in small_paths for scale in SMALL_PHOTO_SCALES
    ]
    for name in WALLPAPER_PHOTOS:
        photo = read_photo(wallpaper_directory / name)
        for long_side in WALLPAPER_LONG_SIDES:
            scale = long_side / max(photo.shape)
            photos.append(scale_image(photo, scale))
            photos.append(scale_image(rotate_image(photo, random.uniform(-45, 45)), scale * 0.87))
    return photos


def create_leaf_texture(photos, size, random):
    """Returns a size × size fill: a photo's color with a gradient, stripes or photo detail."""
    photo = photos[random.integers(len(photos))]
    color = photo[random.integers(photo.shape[0]), random.integers(photo.shape[1])]
    rows, columns = np.mgrid[:size, :size].astype(np.float32)
    angle = random.uniform(0, np.pi) if random.random() < 0.5 else random.normal(0, 0.05)
    distance = columns * np.cos(angle) + rows * np.sin(angle)
    kind = random.choice(["gradient", "stripes", "photo"], p=[0.25, 0.2, 0.55])
    if kind == "gradient":
        shading = (distance / size * random.normal(0, 30))[..., None]
    elif kind == "stripes":
        wave = np.sin(distance * 2 * np.pi / random.uniform(6, 50)) + random.uniform(-0.9, 0.9)
        shading = (np.tanh(wave * random.uniform(1, 8)) * random.normal(0, 30))[..., None]
    else:
        side = min(size // 2 + 1, *photo.shape[:2])
        top, left = (random.integers(length - side + 1) for length in photo.shape[:2])
        crop = photo[top : top + side, left : left + side]
        detail = cv2.resize(crop, (size, size), interpolation=cv2.INTER_CUBIC)
        shading = detail - detail.mean(axis=(0, 1))
    return np.clip(color + shading, 0, 255).astype(np.uint8)


def create_leaf_mask(size, random):
    mask = np.zeros((size, size), np.uint8)
    angle = random.uniform(0, 180) if random.random() < 0.6 else random.normal(0, 3)
    box = ((size / 2, size / 2), (size * 0.7, size * 0.7 * random.uniform(0.03, 1)), angle)
    kind = random.choice(["ellipse", "rectangle", "text"], p=[0.4, 0.5, 0.1])
    if kind == "ellipse":
        cv2.ellipse(mask, box, 255, cv2.FILLED)
    elif kind == "rectangle":
        cv2.fillConvexPoly(mask, cv2.boxPoints(box).astype(np.int32), 255)
    else:
        text = "".join(chr(code) for code in random.integers(48, 123, 5))
        font = int(random.integers(2, 5))
        cv2.putText(mask, text, (0, size // 2), font, size / 100, 255, 1 + size // 60)
    return mask > 127


def create_dead_leaves_image(photos, random):
    """Returns occluding shapes with power-law sizes, whose statistics resemble a photo's."""
    canvas = create_leaf_texture(photos, DEAD_LEAVES_SIZE, random)
    for _ in range(int(random.uniform(60, 400))):
        size = int(min(28 / random.uniform(0.001, 1) ** 0.8, DEAD_LEAVES_SIZE * 0.7))
        top, left = random.integers(DEAD_LEAVES_SIZE - size, size=2)
        mask = create_leaf_mask(size, random)
        texture = create_leaf_texture(photos, size, random)
        canvas[top : top + size, left : left + size][mask] = texture[mask]
    return scale_image(cv2.GaussianBlur(canvas, (0, 0), random.uniform(0.3, 1.2)), 0.5)
