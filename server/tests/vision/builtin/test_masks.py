import numpy as np

from wearcast.vision.builtin.components import label_components
from wearcast.vision.builtin.segmentation import clean_mask


def test_branches_that_join_lower_down_are_one_component():
    mask = np.array([[1, 0, 1, 0, 1], [1, 0, 1, 0, 1], [1, 1, 1, 1, 1]], bool)

    assert len(set(label_components(mask)[mask])) == 1


def test_diagonal_neighbors_are_separate_components():
    mask = np.array([[0, 1], [1, 0]], bool)

    assert len(set(label_components(mask)[mask])) == 2


def build_mask(*regions):
    mask = np.zeros((100, 100), np.float32)
    for region in regions:
        mask[region] = 1
    return mask


def test_detached_speck_is_removed():
    mask = build_mask(np.s_[10:60, 10:60], np.s_[80:85, 80:85])

    assert clean_mask(mask)[82, 82] == 0


def test_second_shoe_is_kept():
    mask = build_mask(np.s_[10:90, 10:40], np.s_[20:80, 60:85])

    assert clean_mask(mask)[50, 70] == 1


def test_small_hole_is_filled():
    mask = build_mask(np.s_[10:90, 10:90])
    mask[50:53, 50:53] = 0

    assert clean_mask(mask)[51, 51] == 1


def test_gap_under_a_handle_stays_open():
    mask = build_mask(np.s_[10:90, 10:90])
    mask[15:40, 30:70] = 0

    assert clean_mask(mask)[25, 50] == 0
