"""The locator and edge networks. Plain convolutions train faster on a CPU than depthwise ones."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from .dataset import HOLDERS
from .views import STRIP_HEIGHT

Pair = tuple[int, int]


def create_convolution(input_count: int, output_count: int, stride: int | Pair = 1, kernel: Pair = (3, 3)) -> nn.Module:
    padding = ((kernel[0] - 1) // 2, (kernel[1] - 1) // 2)
    return nn.Sequential(
        nn.Conv2d(input_count, output_count, kernel, stride, padding, bias=False),
        nn.BatchNorm2d(output_count),
        nn.ReLU(inplace=True),
    )


class EncoderStage(nn.Module):
    """A strided convolution and a residual one."""

    def __init__(self, input_count: int, output_count: int, stride: int | Pair = 2) -> None:
        super().__init__()
        self.reduction = create_convolution(input_count, output_count, stride)
        self.residual = create_convolution(output_count, output_count)

    def forward(self, features: Tensor) -> Tensor:
        features = self.reduction(features)
        return features + self.residual(features)


class DecoderStage(nn.Module):
    """Upsamples coarse features and merges them with a skip connection."""

    def __init__(self, input_count: int, output_count: int, scale: Pair = (2, 2), kernel: Pair = (3, 3)) -> None:
        super().__init__()
        self.projection = nn.Sequential(nn.Conv2d(input_count, output_count, 1), nn.Upsample(scale_factor=scale))
        self.merge = create_convolution(output_count, output_count, kernel=kernel)

    def forward(self, coarse: Tensor, skip: Tensor) -> Tensor:
        return self.merge(self.projection(coarse) + skip)


class LocatorNetwork(nn.Module):
    """Maps (batch, 4, 128, 128) planes to 64 x 64 mask logits, a trading-card logit and holder logits."""

    def __init__(self) -> None:
        super().__init__()
        self.encoder32 = nn.Sequential(create_convolution(4, 16, 2, (2, 2)), EncoderStage(16, 24))
        self.encoder16 = EncoderStage(24, 48)
        self.encoder8 = EncoderStage(48, 72)
        self.encoder4 = EncoderStage(72, 96)
        self.context = nn.Sequential(nn.Linear(2 * 96, 96), nn.ReLU())
        self.bottleneck = create_convolution(96, 96)
        self.decoder8 = DecoderStage(96, 72)
        self.decoder16 = DecoderStage(72, 48)
        self.decoder32 = DecoderStage(48, 24)
        self.mask_head = nn.Sequential(nn.Conv2d(24, 4, 1), nn.PixelShuffle(2))
        self.class_head = nn.Linear(2 * 96, 1 + len(HOLDERS))

    def forward(self, planes: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        features32 = self.encoder32(planes)
        features16 = self.encoder16(features32)
        features8 = self.encoder8(features16)
        features4 = self.encoder4(features8)
        context = self.context(torch.cat([features4.mean((2, 3)), features4.amax((2, 3))], 1))
        features4 = features4 + self.bottleneck(features4 + context[:, :, None, None])
        decoded = self.decoder32(self.decoder16(self.decoder8(features4, features8), features16), features32)
        classes = self.class_head(torch.cat([features4.mean((2, 3)), context], 1))
        return self.mask_head(decoded)[:, 0], classes[:, 0], classes[:, 1:]


class EdgeNetwork(nn.Module):
    """Maps (4 * batch, 4, 96, 32) strips, four per card, to (4 * batch, 8, 96) log probabilities of the edge's row.

    Each strip also sees a summary of the other three, since a border or a holder looks alike on all sides.
    """

    def __init__(self) -> None:
        super().__init__()
        profile_length = 64 * STRIP_HEIGHT // 16
        self.encoder96 = create_convolution(4, 16, (1, 2), (3, 2))
        self.encoder48 = EncoderStage(16, 24)
        self.encoder24 = EncoderStage(24, 40, (2, 1))
        self.encoder12 = EncoderStage(40, 56)
        self.encoder6 = EncoderStage(56, 64)
        self.summary = nn.Sequential(nn.Linear(profile_length, 64), nn.ReLU())
        self.context = nn.Sequential(nn.Linear(3 * 64, 96), nn.ReLU(), nn.Linear(96, profile_length))
        self.decoder12 = DecoderStage(64, 56)
        self.decoder24 = DecoderStage(56, 40, kernel=(3, 1))
        self.decoder48 = DecoderStage(40, 24, (2, 1))
        self.head = nn.Conv2d(24, 2, (3, 1), padding=(1, 0))

    def forward(self, strips: Tensor) -> Tensor:
        features48 = self.encoder48(self.encoder96(strips))
        features24 = self.encoder24(features48)
        features12 = self.encoder12(features24)
        features6 = self.encoder6(features12)
        own = self.summary(features6.mean(3).flatten(1)).reshape(-1, 4, 64)
        context = self.context(torch.cat([own, own.roll(2, 1), own.roll(1, 1) + own.roll(3, 1)], 2))
        features6 = features6 + context.reshape(-1, 64, STRIP_HEIGHT // 16, 1)
        decoded = self.decoder48(self.decoder24(self.decoder12(features6, features12), features24), features48)
        # The head's two channels are the even and odd rows.
        return functional.log_softmax(self.head(decoded).permute(0, 3, 2, 1).flatten(2), 2)
