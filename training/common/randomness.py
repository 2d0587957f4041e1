"""Seeding and random draws shared by the training scripts."""

import math
import random

import cv2
import numpy as np
import torch


def seed_libraries(seed: int, thread_count: int = 1) -> None:
    """Seeds every generator and fixes the thread count, on which floating-point sums depend."""
    random.seed(seed)
    np.random.seed(seed)
    cv2.setRNGSeed(seed)
    torch.manual_seed(seed)
    cv2.setNumThreads(1)
    torch.set_num_threads(thread_count)
    torch.set_flush_denormal(True)


def sample_boolean(probability: float) -> bool:
    return random.random() < probability


def sample_log_uniform(minimum: float, maximum: float) -> float:
    return math.exp(random.uniform(math.log(minimum), math.log(maximum)))
