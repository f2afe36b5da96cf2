from pathlib import Path

import numpy as np
import onnxruntime

from app.imaging.arrays import FloatArray


class ImageNetwork:
    """An ONNX model that maps an image to an image. Several threads can run it at once."""

    def __init__(self, path: Path, thread_count: int) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = thread_count
        onnxruntime.disable_telemetry_events()
        self.session = onnxruntime.InferenceSession(path, options, ["CPUExecutionProvider"])
        self.input_name = self.session.get_inputs()[0].name
        self.output_name = self.session.get_outputs()[0].name

    def run_inference(self, image: FloatArray) -> FloatArray:
        """The input and the output are height × width × channels."""
        batch = np.ascontiguousarray(image.transpose(2, 0, 1)[np.newaxis])
        (output,) = self.session.run([self.output_name], {self.input_name: batch})
        return np.ascontiguousarray(output[0].transpose(1, 2, 0))
