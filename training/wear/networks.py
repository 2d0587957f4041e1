"""The border and surface networks, and the model that applies them to a whole side of a card."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from .layout import (
    CORNER_PATCH_PIXELS,
    CORNER_ZONE_PIXELS,
    EDGE_CELL_PIXELS,
    EDGE_STRIP_PIXELS,
    MARGIN_PIXELS,
    SURFACE_INSET_PIXELS,
)

# Sizes are regressed as log(1 + size / unit): errors are absolute below the unit and relative above it.
EDGE_DEPTH_UNIT_MM = 0.03
CORNER_AREA_UNIT_MM2 = 0.08
CORNER_RADIUS_UNIT_MM = 1.0


class Stem(nn.Conv2d):
    """A first convolution whose filters, except for four, have zero mean, so faint lines are not swamped by colour."""

    COLOR_FILTER_COUNT = 4

    def forward(self, pixels: Tensor) -> Tensor:
        is_detail_filter = (torch.arange(self.out_channels) >= self.COLOR_FILTER_COUNT).float().view(-1, 1, 1, 1)
        weight = self.weight - is_detail_filter * self.weight.mean((2, 3), keepdim=True)
        return functional.conv2d(pixels - 128, weight / 64, None, self.stride, self.padding)


def create_stem(channel_count: int, kernel_size: int, stride: int) -> nn.Sequential:
    return nn.Sequential(
        Stem(3, channel_count, kernel_size, stride, (kernel_size - stride) // 2, bias=False),
        nn.BatchNorm2d(channel_count),
        nn.ReLU(True),
    )


def create_block(
    input_count: int,
    output_count: int,
    kernel_size: int | tuple[int, int] = 3,
    stride: int = 1,
    padding: int | tuple[int, int] = 1,
    dilation: int = 1,
) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_count, output_count, kernel_size, stride, padding, dilation, bias=False),
        nn.BatchNorm2d(output_count),
        nn.ReLU(True),
    )


class Residual(nn.Sequential):
    def forward(self, features: Tensor) -> Tensor:
        return features + super().forward(features)


class BorderNetwork(nn.Module):
    """Measures a top edge or a top left corner. The two heads share one trunk, since both see the same worn paper."""

    def __init__(self) -> None:
        super().__init__()
        self.trunk = nn.Sequential(
            create_stem(16, 4, 2),
            create_block(16, 16),
            create_block(16, 32, stride=2),
            Residual(create_block(32, 32)),
            create_block(32, 48, stride=2),
        )
        self.edge_head = nn.Sequential(
            create_block(48, 64, (EDGE_STRIP_PIXELS // EDGE_CELL_PIXELS, 1), padding=0),
            Residual(create_block(64, 64, (1, 3), padding=(0, 1))),
            Residual(create_block(64, 64, (1, 3), padding=(0, 3), dilation=3)),
            nn.Conv2d(64, 3, 1),
        )
        self.corner_head = nn.Sequential(
            create_block(48, 48, stride=2),
            nn.Flatten(),
            nn.Linear(48 * (CORNER_PATCH_PIXELS // 16) ** 2, 96, bias=False),
            nn.BatchNorm1d(96),
            nn.ReLU(True),
            Residual(nn.Linear(96, 96), nn.ReLU(True)),
            nn.Linear(96, 3),
        )

    def encode_edges(self, strips: Tensor) -> Tensor:
        """Returns the log-scaled depth of whitening, chipping and denting, shaped (strip, 3, cell)."""
        return functional.softplus(self.edge_head(self.trunk(strips))[:, :, 0] - 2)

    def encode_corners(self, patches: Tensor) -> Tensor:
        """Returns the log-scaled whitened area, the log-scaled radius and the logit of a die-cut corner, shaped (patch, 3)."""
        outputs = self.corner_head(self.trunk(patches))
        return torch.cat([functional.softplus(outputs[:, :2]), outputs[:, 2:]], 1)

    def measure_edges(self, strips: Tensor) -> Tensor:
        return (self.encode_edges(strips).exp() - 1) * EDGE_DEPTH_UNIT_MM

    def measure_corners(self, patches: Tensor) -> Tensor:
        outputs = self.encode_corners(patches)
        sizes = (outputs[:, :2].exp() - 1) * torch.tensor([CORNER_AREA_UNIT_MM2, CORNER_RADIUS_UNIT_MM])
        return torch.cat([sizes, outputs[:, 2:]], 1)


class SurfaceNetwork(nn.Sequential):
    """Returns crease, scratch and stain logits for each cell, from a receptive field of about 19 mm."""

    def __init__(self) -> None:
        super().__init__(
            create_stem(24, 5, 3),
            create_block(24, 32, stride=2),
            Residual(create_block(32, 32)),
            create_block(32, 48, 4, stride=2),
            *(Residual(create_block(48, 48, padding=dilation, dilation=dilation)) for dilation in (1, 2, 4, 1)),
            nn.Conv2d(48, 3, 1),
        )
        nn.init.constant_(self[-1].bias, -3.5)


def crop_corners(side: Tensor) -> Tensor:
    """Returns the corners, clockwise from the top left, each mirrored into a top left corner."""
    size = CORNER_PATCH_PIXELS
    return torch.cat(
        [
            side[..., :size, :size],
            side[..., :size, -size:].flip(3),
            side[..., -size:, -size:].flip(2, 3),
            side[..., -size:, :size].flip(2),
        ]
    )


def crop_edges(side: Tensor) -> tuple[Tensor, Tensor]:
    """Returns the top and bottom edges, then the left and right edges, each mirrored into a top edge."""
    inset, depth = MARGIN_PIXELS + CORNER_ZONE_PIXELS, EDGE_STRIP_PIXELS
    horizontal = torch.cat([side[..., :depth, inset:-inset], side[..., -depth:, inset:-inset].flip(2)])
    vertical = torch.cat([side[..., :depth], side[..., -depth:].flip(3)])[:, :, inset:-inset]
    return horizontal, vertical.transpose(2, 3)


def crop_surface(side: Tensor) -> Tensor:
    inset = MARGIN_PIXELS + SURFACE_INSET_PIXELS
    return side[..., inset:-inset, inset:-inset]


class WearModel(nn.Module):
    """The exported model. Its input is one side with its margin, shaped (1, height, width, 3), from 0 to 255."""

    OUTPUT_NAMES = ("corners", "horizontal_edges", "vertical_edges", "surface")

    def __init__(self, border: BorderNetwork, surface: SurfaceNetwork) -> None:
        super().__init__()
        self.border = border
        self.surface = surface

    def forward(self, pixels: Tensor) -> tuple[Tensor, ...]:
        side = pixels.permute(0, 3, 1, 2)
        corners = crop_corners(side)
        return (
            # A corner mirrored in its diagonal is the same corner, so the mean of both readings is less noisy.
            (self.border.measure_corners(corners) + self.border.measure_corners(corners.transpose(2, 3))) / 2,
            *(self.border.measure_edges(strips) for strips in crop_edges(side)),
            self.surface(crop_surface(side)).sigmoid(),
        )
