"""Names a garment's colours by letting a small network vote on sampled pixels."""

from pathlib import Path

import numpy as np

from wearcast.items.enums import Color
from wearcast.vision.builtin.color_features import build_color_features
from wearcast.vision.builtin.network import FloatArray, create_session

WEIGHTS_PATH = Path(__file__).with_name("color-network.onnx")
# In the order of the network's output, which is independent of the enum's declaration order.
COLORS = sorted(Color)
MAX_COLOR_COUNT = 3
MIN_SECONDARY_SHARE = 0.2
MIN_SECONDARY_DISTANCE = 25


class ColorNamer:
    def __init__(self) -> None:
        self._session = create_session(WEIGHTS_PATH)

    def name_colors(self, garment_rgb: FloatArray, background_rgb: FloatArray) -> list[Color]:
        """Return one to three colours, the dominant one first."""
        features = build_color_features(garment_rgb, background_rgb)
        (probabilities,) = self._session.run(None, {"features": features})
        shares = probabilities.mean(axis=0)
        mean_labs = probabilities.T @ features[:, 0] / (probabilities.sum(axis=0)[:, None] + 1e-6)
        dominant, *others = np.argsort(-shares)[:MAX_COLOR_COUNT]
        selected = [dominant]
        for index in others:
            # Two names for nearly the same pixels are doubt about one colour, not two colours.
            distance = np.linalg.norm(mean_labs[selected] - mean_labs[index], axis=1).min()
            if shares[index] >= MIN_SECONDARY_SHARE and distance >= MIN_SECONDARY_DISTANCE:
                selected.append(index)
        return [COLORS[index] for index in selected]
