import numpy as np
import pytest

from daymark.gpx.statistics import compute_cumulative_distances, compute_statistics
from tests.gpx.support import build_position


def compute_gain_and_loss(elevations, interval_m):
    statistics = compute_statistics(
        [build_position(index * interval_m, value) for index, value in enumerate(elevations)]
    )
    return statistics.gain_m, statistics.loss_m


def test_accumulates_distances_from_the_first_point():
    geometry = [build_position(0), build_position(300), build_position(100)]

    assert compute_cumulative_distances(geometry) == pytest.approx([0, 300, 500], abs=0.01)


def test_measures_across_the_antimeridian():
    assert compute_statistics([(179.995, 60, None), (-179.995, 60, None)]).distance_m == 556


def test_keeps_the_whole_gain_of_a_steady_climb():
    assert compute_gain_and_loss([1000, 1100, 1300], interval_m=400) == (300, 0)


def test_counts_both_sides_of_a_hill():
    assert compute_gain_and_loss([1000, 1500, 1200], interval_m=3000) == pytest.approx(
        (500, 300), abs=10
    )


def test_ignores_altitude_noise_on_level_ground():
    elevations = np.random.default_rng(0).normal(1000, 2, size=1000)

    gain_m, _ = compute_gain_and_loss(elevations, interval_m=2)

    assert gain_m < 20


def test_ignores_an_altitude_spike():
    assert compute_gain_and_loss([1000] * 20 + [2500] + [1000] * 20, interval_m=10) == (0, 0)


def test_interpolates_across_missing_elevations():
    assert compute_gain_and_loss([None, 1000, None, 1100], interval_m=500) == (100, 0)


def test_has_no_gain_or_loss_without_elevations():
    assert compute_gain_and_loss([None, None], interval_m=500) == (None, None)
