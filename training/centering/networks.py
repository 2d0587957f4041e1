"""Both networks take (edge, channel, segment, depth) colours from 0 to 1, with a card's four edges in sequence."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from .strips import EDGE_COUNT, ElementKind

INPUT_CHANNEL_COUNT = 8


def create_block(
    input_count: int, output_count: int, kernel: tuple[int, int], segment_stride: int = 1, depth_dilation: int = 1
) -> nn.Sequential:
    padding = ((kernel[0] - segment_stride) // 2, depth_dilation * (kernel[1] // 2))
    stride, dilation = (segment_stride, 1), (1, depth_dilation)
    convolution = nn.Conv2d(input_count, output_count, kernel, stride, padding, dilation, bias=False)
    return nn.Sequential(convolution, nn.BatchNorm2d(output_count), nn.ReLU(inplace=True))


def expand_input(colors: Tensor) -> Tensor:
    """Adds the depth gradient, compressed so that faint lines count, its magnitude and the depth coordinate."""
    differences = functional.pad(colors[..., 1:] - colors[..., :-1], (1, 0))
    magnitudes = differences.abs().mean(1, keepdim=True)
    gains = 3 / (magnitudes + 0.01).sqrt()
    depths = torch.linspace(-1, 1, colors.shape[3]).expand_as(magnitudes)
    planes = torch.cat([2 * colors - 1, differences * gains, magnitudes * gains, depths], 1)
    return planes.contiguous(memory_format=torch.channels_last)


def accumulate_outside(features: Tensor) -> Tensor:
    """Summarizes, at each depth, the non-negative `features` between the card's edge and that depth."""
    return (features.cumsum(3) + 1).log().contiguous(memory_format=torch.channels_last)


class FrameNetwork(nn.Module):
    """Returns, per edge, log probabilities of the outermost element: each kind at each depth, then its absence."""

    def __init__(self, width: int = 48) -> None:
        super().__init__()
        self.local = nn.Sequential(
            create_block(INPUT_CHANNEL_COUNT, 16, (3, 3), segment_stride=3),
            create_block(16, 24, (2, 3), segment_stride=2),
            create_block(24, 24, (1, 3)),
        )
        self.regional = create_block(24 + 8, 32, (2, 3), segment_stride=2)
        self.pooled = create_block(2 * 32, width, (1, 3))
        self.own_blocks = nn.ModuleList(create_block(width, width, (1, 3), depth_dilation=rate) for rate in (2, 5))
        self.context = create_block(width + 4 * 16, width, (1, 1))
        self.joint_blocks = nn.ModuleList(create_block(width, width, (1, 3), depth_dilation=rate) for rate in (8, 3, 1))
        self.depth_head = nn.Conv2d(width, int(ElementKind.ABSENT), 1)
        self.absence_head = nn.Linear(width, 1)

    def forward(self, colors: Tensor) -> Tensor:
        features = self.local(expand_input(colors))
        features = self.regional(torch.cat([features, accumulate_outside(features[:, :8])], 1))
        features = self.pooled(torch.cat([features.mean(2, keepdim=True), functional.max_pool2d(features, (4, 1))], 1))
        for block in self.own_blocks:
            features = features + block(features)
        depth_count = features.shape[3]
        nearby = functional.max_pool2d(features[:, :16], (1, 13), 1, (0, 6)).reshape(-1, EDGE_COUNT, 16, 1, depth_count)
        context = [
            nearby[:, [1, 0, 3, 2]].flatten(0, 1),
            (nearby[:, [2, 2, 0, 0]] + nearby[:, [3, 3, 1, 1]]).flatten(0, 1) / 2,
            accumulate_outside(features[:, 16:32]),
            features[:, 32:48].amax(3, keepdim=True).expand(-1, -1, -1, depth_count),
        ]
        features = self.context(torch.cat([features, *context], 1).contiguous(memory_format=torch.channels_last))
        for block in self.joint_blocks:
            features = features + block(features)
        logits = torch.cat([self.depth_head(features).flatten(1), self.absence_head(features.mean((2, 3)))], 1)
        return logits.log_softmax(1)


class CutNetwork(nn.Module):
    """Returns (edge, segment pair, depth) log probabilities of the card's cut edge."""

    def __init__(self, width: int = 16) -> None:
        super().__init__()
        self.stem = create_block(INPUT_CHANNEL_COUNT, width, (2, 5), segment_stride=2)
        self.local = create_block(width, width, (3, 3))
        self.pooled = create_block(3 * width, 2 * width, (1, 3))
        self.pooled_blocks = nn.ModuleList(
            create_block(2 * width, 2 * width, (1, 3), depth_dilation=rate) for rate in (3, 9, 24, 5)
        )
        self.context = nn.Conv2d(2 * width, width, 1)
        self.output = create_block(width, width, (3, 3))
        self.head = nn.Conv2d(width, 1, 1)

    def forward(self, colors: Tensor) -> Tensor:
        features = self.stem(expand_input(colors))
        features = features + self.local(features)
        means = features.mean(2, keepdim=True)
        # All four edges usually show the same border and the same table.
        by_card = means.reshape(-1, EDGE_COUNT, *means.shape[1:])
        card_means = by_card.mean(1, keepdim=True).expand_as(by_card).flatten(0, 1)
        pooled = torch.cat([means, functional.max_pool2d(features, (8, 1)), card_means], 1)
        pooled = self.pooled(pooled.contiguous(memory_format=torch.channels_last))
        for block in self.pooled_blocks:
            pooled = pooled + block(pooled)
        features = features + self.context(pooled)
        return self.head(features + self.output(features))[:, 0].log_softmax(2)
