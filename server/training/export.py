"""Convert a checkpoint to the ONNX file that the server loads."""

import argparse
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper

from training.network import GarmentNetwork


def store_weights_as_float16(graph: onnx.GraphProto) -> None:
    """Halve the file size. onnxruntime folds the casts at load time and computes in float32."""
    for initializer in graph.initializer:
        if initializer.data_type != onnx.TensorProto.FLOAT:
            continue
        name = initializer.name
        values = numpy_helper.to_array(initializer).astype(np.float16)
        initializer.CopyFrom(numpy_helper.from_array(values, f"{name}.float16"))
        cast = helper.make_node("Cast", [initializer.name], [name], to=onnx.TensorProto.FLOAT)
        graph.node.insert(0, cast)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    network = GarmentNetwork().eval()
    network.load_state_dict(torch.load(arguments.checkpoint))
    torch.onnx.export(
        network,
        (torch.zeros(1, 3, 128, 128),),
        arguments.output_path,
        input_names=["image"],
        output_names=["mask_logits", "label_logits", "orientation_logits"],
        dynamic_axes={"image": {2: "height", 3: "width"}, "mask_logits": {1: "height", 2: "width"}},
        dynamo=False,
    )
    model = onnx.load(arguments.output_path)
    store_weights_as_float16(model.graph)
    onnx.checker.check_model(model)
    onnx.save(model, arguments.output_path)


if __name__ == "__main__":
    main()
