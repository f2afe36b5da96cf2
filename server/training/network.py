"""The denoiser's architecture."""

import torch
from torch import nn
from torch.nn import functional

CHANNEL_COUNTS = (32, 64, 96)


def create_convolution(input_channels, output_channels, kernel_size=3, stride=1):
    padding = (kernel_size - 1) // 2
    return nn.Conv2d(input_channels, output_channels, kernel_size, stride, padding, bias=False)


class ResidualBlock(nn.Module):
    def __init__(self, channel_count):
        super().__init__()
        self.first = create_convolution(channel_count, channel_count)
        self.second = create_convolution(channel_count, channel_count)
        nn.init.zeros_(self.second.weight)

    def forward(self, features):
        return features + self.second(torch.relu_(self.first(features)))


def create_stage(channel_count, block_count):
    return nn.Sequential(*(ResidualBlock(channel_count) for _ in range(block_count)))


class Denoiser(nn.Module):
    """A blind, bias-free residual U-Net.

    Input and output are NCHW RGB in [0, 1]. Height and width must be multiples of 8.
    """

    def __init__(self):
        super().__init__()
        top, middle, bottom = CHANNEL_COUNTS
        self.head = create_convolution(3, top, kernel_size=4, stride=2)
        self.top_encoder = create_stage(top, 1)
        self.top_to_middle = create_convolution(top, middle, kernel_size=2, stride=2)
        self.middle_encoder = create_stage(middle, 1)
        self.middle_to_bottom = create_convolution(middle, bottom, kernel_size=2, stride=2)
        self.bottom = create_stage(bottom, 2)
        self.bottom_to_middle = create_convolution(bottom, middle * 4, kernel_size=1)
        self.middle_decoder = create_stage(middle, 1)
        self.middle_to_top = create_convolution(middle, top * 4, kernel_size=1)
        self.top_decoder = create_stage(top, 1)
        self.tail = create_convolution(top, 3 * 4)
        nn.init.zeros_(self.tail.weight)

    def forward(self, image):
        top = self.top_encoder(self.head(image - 0.5))
        middle = self.middle_encoder(self.top_to_middle(top))
        bottom = self.bottom(self.middle_to_bottom(middle))
        middle = middle + functional.pixel_shuffle(self.bottom_to_middle(bottom), 2)
        top = top + functional.pixel_shuffle(self.middle_to_top(self.middle_decoder(middle)), 2)
        return image + 0.1 * functional.pixel_shuffle(self.tail(self.top_decoder(top)), 2)
