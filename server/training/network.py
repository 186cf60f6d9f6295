"""A residual U-Net whose encoder also predicts the garment's type and orientation."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from wearcast.vision.builtin.labels import LABELS

ENCODER_WIDTHS = (16, 32, 64, 128, 192)
DECODER_WIDTHS = (16, 24, 48, 64, 64)
ORIENTATION_COUNT = 4


def build_convolution(
    input_width: int, output_width: int, kernel_size: int = 3, stride: int = 1
) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_width, output_width, kernel_size, stride, kernel_size // 2, bias=False),
        nn.BatchNorm2d(output_width),
        nn.ReLU(inplace=True),
    )


class EncoderStage(nn.Module):
    def __init__(self, input_width: int, output_width: int, depth: int) -> None:
        super().__init__()
        self.downsample = build_convolution(input_width, output_width, stride=2)
        self.residual = nn.Sequential(
            *(build_convolution(output_width, output_width) for _ in range(depth))
        )

    def forward(self, features: Tensor) -> Tensor:
        features = self.downsample(features)
        output: Tensor = features + self.residual(features)
        return output


class DecoderStage(nn.Module):
    def __init__(self, input_width: int, skip_width: int, output_width: int) -> None:
        super().__init__()
        self.project_input = nn.Conv2d(input_width, output_width, 1)
        self.project_skip = (
            nn.Identity() if skip_width == output_width else nn.Conv2d(skip_width, output_width, 1)
        )
        self.merge = build_convolution(output_width, output_width)

    def forward(self, features: Tensor, skip: Tensor) -> Tensor:
        features = self.project_input(features)
        upsampled = functional.interpolate(features, scale_factor=2, mode="nearest")
        output: Tensor = self.merge(upsampled + self.project_skip(skip))
        return output


class GarmentNetwork(nn.Module):
    """Maps RGB images in [0, 255], with sides divisible by 32, to three sets of logits."""

    def __init__(self) -> None:
        super().__init__()
        self.encoder = nn.ModuleList([build_convolution(3, ENCODER_WIDTHS[0], 5, stride=2)])
        for index, depth in enumerate((1, 2, 2, 2)):
            self.encoder.append(
                EncoderStage(ENCODER_WIDTHS[index], ENCODER_WIDTHS[index + 1], depth)
            )
        self.bottleneck = build_convolution(ENCODER_WIDTHS[-1], DECODER_WIDTHS[-1], 1)
        self.context = nn.Linear(ENCODER_WIDTHS[-1], DECODER_WIDTHS[-1])
        self.decoder = nn.ModuleList(
            DecoderStage(DECODER_WIDTHS[index + 1], ENCODER_WIDTHS[index], DECODER_WIDTHS[index])
            for index in (3, 2, 1, 0)
        )
        self.mask_head = nn.Sequential(nn.Conv2d(DECODER_WIDTHS[0], 4, 1), nn.PixelShuffle(2))
        self.embedding = build_convolution(ENCODER_WIDTHS[-1], 384, 1)
        self.dropout = nn.Dropout(0.2)
        self.label_head = nn.Linear(384, len(LABELS))
        self.orientation_head = nn.Linear(384, ORIENTATION_COUNT)

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        features = (images - 128) / 64
        skips = []
        for stage in self.encoder:
            features = stage(features)
            skips.append(features)
        embedding = self.dropout(torch.mean(self.embedding(features), dim=(2, 3)))
        context = self.context(torch.mean(features, dim=(2, 3)))
        features = self.bottleneck(features) + context[:, :, None, None]
        for stage, skip in zip(self.decoder, reversed(skips[:-1]), strict=True):
            features = stage(features, skip)
        masks = self.mask_head(features)[:, 0]
        return masks, self.label_head(embedding), self.orientation_head(embedding)
