"""The file of the U-2-Net model `u2netp` (Qin et al., 2020; Apache-2.0)."""

import hashlib
import urllib.request
from pathlib import Path

MODEL_FILE_NAME = "u2netp.onnx"
MODEL_URL = "https://github.com/danielgatis/rembg/releases/download/v0.0.0/u2netp.onnx"
MODEL_SHA256 = "309c8469258dda742793dce0ebea8e6dd393174f89934733ecc8b14c76f4ddd8"
DOWNLOAD_TIMEOUT_SECONDS = 60


class ModelFileError(Exception):
    pass


def verify_checksum(content: bytes, source: str) -> None:
    checksum = hashlib.sha256(content).hexdigest()
    if checksum != MODEL_SHA256:
        raise ModelFileError(f"{source} has SHA-256 {checksum}, expected {MODEL_SHA256}")


def find_cutout_model(model_directory: Path) -> Path:
    path = model_directory / MODEL_FILE_NAME
    if not path.is_file():
        raise ModelFileError(
            f"{path} is missing; run `.venv/bin/python -m app.cli download-model` in server/"
        )
    verify_checksum(path.read_bytes(), str(path))
    return path


def download_cutout_model(model_directory: Path, url: str = MODEL_URL) -> Path:
    try:
        with urllib.request.urlopen(url, timeout=DOWNLOAD_TIMEOUT_SECONDS) as response:
            content = response.read()
    except OSError as error:
        raise ModelFileError(f"{url} could not be downloaded: {error}") from error
    verify_checksum(content, url)
    model_directory.mkdir(parents=True, exist_ok=True)
    path = model_directory / MODEL_FILE_NAME
    path.write_bytes(content)
    return path
