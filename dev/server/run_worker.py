"""The development entry point of a worker."""

from app.imaging.cutout_model import ModelFileError
from app.imaging.functions import create_image_functions
from app.imaging.segmentation import U2NetSegmenter
from app.settings import ModelSettings
from app.worker import run_worker
from dev.server.local_settings import LocalSettings
from dev.server.stand_ins import segment_with_grabcut


def select_segmentation_function(settings):
    try:
        return U2NetSegmenter(settings.model_directory, settings.worker_threads).segment_image
    except ModelFileError as error:
        print(f"Remove Background uses GrabCut, which is less accurate: {error}", flush=True)
        return segment_with_grabcut


def main():
    settings = ModelSettings()
    segment_image = select_segmentation_function(settings)
    run_worker(LocalSettings(), create_image_functions(segment_image, settings.worker_threads))


if __name__ == "__main__":
    main()
