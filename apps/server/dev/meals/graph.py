"""Builds EfficientNet-Lite2 as an ONNX graph whose output is pooled features, not classes."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

import numpy as np
import onnx
from onnx import TensorProto, helper, numpy_helper

from photos.meals.backbone import INPUT_NAME, INPUT_SIZE, FloatArray

# (block count, stride of the first block) for each stage after the first.
STAGES = ((3, 2), (3, 2), (4, 2), (4, 1), (5, 2), (1, 1))
# The stem, a first block without expansion, three for each other block, and the head.
CONVOLUTION_COUNT = 1 + 2 + 3 * sum(block_count for block_count, _ in STAGES) + 1
# Zero-based indexes of the convolutions whose activations are pooled. The middle layers encode
# texture and colour, which the head has discarded in favour of ImageNet's classes.
FEATURE_LAYER_INDEXES = (19, 31, 37, 43, 49, 55, 61, 63)


@dataclass(frozen=True)
class Convolution:
    kernel: FloatArray
    bias: FloatArray


class GraphBuilder:
    def __init__(self, convolutions: Sequence[Convolution]) -> None:
        self.convolutions = convolutions
        self.layer_outputs: list[str] = []
        self.nodes: list[onnx.NodeProto] = []
        self.initializers: list[TensorProto] = []
        self.relu6_bounds = [self.add_constant(np.array(bound, np.float32)) for bound in (0, 6)]

    def add_constant(self, array: FloatArray) -> str:
        name = f"constant_{len(self.initializers)}"
        self.initializers.append(numpy_helper.from_array(array, name))
        return name

    def add_node(self, operator: str, inputs: list[str], **attributes: Any) -> str:
        name = f"node_{len(self.nodes)}"
        self.nodes.append(helper.make_node(operator, inputs, [name], **attributes))
        return name

    def add_convolution(self, source: str, *, stride: int = 1, is_linear: bool = False) -> str:
        convolution = self.convolutions[len(self.layer_outputs)]
        output_channel_count, channels_per_group, *_ = convolution.kernel.shape
        output = self.add_node(
            "Conv",
            [source, self.add_constant(convolution.kernel), self.add_constant(convolution.bias)],
            strides=[stride, stride],
            group=output_channel_count if channels_per_group == 1 else 1,
            auto_pad="SAME_UPPER",
        )
        if not is_linear:
            output = self.add_node("Clip", [output, *self.relu6_bounds])
        self.layer_outputs.append(output)
        return output

    def add_block(self, source: str, *, stride: int = 1) -> str:
        expanded = self.add_convolution(source)
        filtered = self.add_convolution(expanded, stride=stride)
        return self.add_convolution(filtered, is_linear=True)


def build_graph(convolutions: Sequence[Convolution]) -> onnx.ModelProto:
    if len(convolutions) != CONVOLUTION_COUNT:
        raise ValueError(
            f"EfficientNet-Lite2 has {CONVOLUTION_COUNT} convolutions, got {len(convolutions)}"
        )

    builder = GraphBuilder(convolutions)
    stem = builder.add_convolution(INPUT_NAME, stride=2)
    tensor = builder.add_convolution(builder.add_convolution(stem), is_linear=True)
    for block_count, stride in STAGES:
        tensor = builder.add_block(tensor, stride=stride)
        for _ in range(block_count - 1):
            tensor = builder.add_node("Add", [tensor, builder.add_block(tensor)])
    builder.add_convolution(tensor)

    pooled_layers = [
        builder.add_node("GlobalAveragePool", [builder.layer_outputs[index]])
        for index in FEATURE_LAYER_INDEXES
    ]
    features = builder.add_node("Flatten", [builder.add_node("Concat", pooled_layers, axis=1)])

    input_shape = [1, 3, INPUT_SIZE, INPUT_SIZE]
    graph = helper.make_graph(
        builder.nodes,
        "efficientnet-lite2-features",
        [helper.make_tensor_value_info(INPUT_NAME, TensorProto.FLOAT, input_shape)],
        [helper.make_tensor_value_info(features, TensorProto.FLOAT, [1, None])],
        builder.initializers,
    )
    return helper.make_model_gen_version(graph, opset_imports=[helper.make_opsetid("", 17)])
