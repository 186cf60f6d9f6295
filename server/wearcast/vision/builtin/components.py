"""Connected components of a small binary mask."""

import numpy as np
from numpy.typing import NDArray

from wearcast.vision.builtin.network import BoolArray


def label_components(mask: BoolArray) -> NDArray[np.intp]:
    """Give each 4-connected region of `mask` its own positive label, and the rest 0."""
    is_run_start = mask & ~np.pad(mask, ((0, 0), (1, 0)))[:, :-1]
    run_labels = np.cumsum(is_run_start).reshape(mask.shape) * mask
    parents = list(range(run_labels.max() + 1))

    def find_root(label: int) -> int:
        while parents[label] != label:
            parents[label] = parents[parents[label]]
            label = parents[label]
        return label

    is_first_contact = mask[:-1] & mask[1:] & (is_run_start[:-1] | is_run_start[1:])
    upper_labels = run_labels[:-1][is_first_contact].tolist()
    lower_labels = run_labels[1:][is_first_contact].tolist()
    for upper_label, lower_label in zip(upper_labels, lower_labels, strict=True):
        parents[find_root(lower_label)] = find_root(upper_label)
    roots = np.array([find_root(label) for label in range(len(parents))], np.intp)
    return roots.take(run_labels)


def select_large_components(mask: BoolArray, min_share_of_largest: float) -> BoolArray:
    labels = label_components(mask)
    areas = np.bincount(labels.ravel())
    areas[0] = 0
    is_large: BoolArray = (areas > areas.max() * min_share_of_largest)[labels]
    return is_large


def select_holes(mask: BoolArray) -> NDArray[np.intp]:
    """Label the background regions that `mask` encloses."""
    labels = label_components(np.pad(~mask, 1, constant_values=True))
    return np.where(labels == labels[0, 0], 0, labels)[1:-1, 1:-1]
