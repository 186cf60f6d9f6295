"""Runs the ONNX network on one square view of a photo."""

from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
import onnxruntime
from numpy.typing import NDArray
from PIL import Image

WEIGHTS_PATH = Path(__file__).with_name("garment-network.onnx")
INPUT_SIZE = 128
PADDING_VALUE = 128

FloatArray = NDArray[np.floating[Any]]
BoolArray = NDArray[np.bool_]


@dataclass(frozen=True)
class Prediction:
    # Garment probability per pixel, in the aspect ratio of the input image.
    mask: FloatArray
    label_probabilities: FloatArray
    # Anticlockwise quarter turns by which the garment is rotated from upright.
    quarter_turns: int


def scale_to_long_edge(size: tuple[int, int], long_edge: int) -> tuple[int, int]:
    scale = long_edge / max(size)
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def create_session(weights_path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    # The arena would keep the peak memory of concurrent requests for the process's life.
    options.enable_cpu_mem_arena = False
    return onnxruntime.InferenceSession(weights_path, options, providers=["CPUExecutionProvider"])


class Network:
    def __init__(self, weights_path: Path = WEIGHTS_PATH) -> None:
        self._session = create_session(weights_path)

    def predict_mirrored_pair(
        self, image: Image.Image, long_edge: int = INPUT_SIZE
    ) -> list[Prediction]:
        return [self.predict(image, long_edge, is_mirrored=flag) for flag in (False, True)]

    def predict(
        self, image: Image.Image, long_edge: int = INPUT_SIZE, *, is_mirrored: bool = False
    ) -> Prediction:
        """Scale `image` to `long_edge`, letterbox it to INPUT_SIZE and run the network."""
        width, height = scale_to_long_edge(image.size, long_edge)
        left, top = (INPUT_SIZE - width) // 2, (INPUT_SIZE - height) // 2
        content = np.s_[top : top + height, left : left + width]
        column_step = -1 if is_mirrored else 1
        view = np.full((INPUT_SIZE, INPUT_SIZE, 3), PADDING_VALUE, np.float32)
        resized = image.resize((width, height), Image.Resampling.HAMMING)
        view[content] = np.asarray(resized)[:, ::column_step]
        mask_logits, label_logits, orientation_logits = (
            output[0]
            for output in self._session.run(None, {"image": view.transpose(2, 0, 1)[None]})
        )
        label_weights = np.exp(label_logits - label_logits.max())
        return Prediction(
            mask=(1 + np.tanh(mask_logits[content][:, ::column_step] / 2)) / 2,
            label_probabilities=label_weights / label_weights.sum(),
            quarter_turns=column_step * int(orientation_logits.argmax()) % 4,
        )
