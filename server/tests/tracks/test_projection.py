import pytest

from daymark.tracks.projection import METRES_PER_DEGREE, TrackProjector


def locate_points(track_m, points_m):
    """Locate `points_m` in order. Both arguments are (east, north) metres near the equator."""
    projector = TrackProjector(
        [(east / METRES_PER_DEGREE, north / METRES_PER_DEGREE, None) for east, north in track_m]
    )
    distances_m = [None]
    for east, north in points_m:
        lon, lat = east / METRES_PER_DEGREE, north / METRES_PER_DEGREE
        distances_m.append(projector.locate_point(lon, lat, distances_m[-1]))
    return distances_m[1:]


def test_point_is_projected_between_vertices():
    assert locate_points([(0, 0), (1000, 0)], [(400, 30)]) == [400]


def test_point_far_from_the_track_has_no_distance():
    assert locate_points([(0, 0), (1000, 0)], [(400, 101)]) == [None]


def test_repeated_vertices_are_tolerated():
    assert locate_points([(0, 0), (0, 0), (1000, 0)], [(400, 0)]) == [400]


def test_out_and_back_uses_the_return_leg_after_the_turning_point():
    track_m = [(0, 0), (1000, 0), (0, 0)]

    assert locate_points(track_m, [(300, 0), (1000, 0), (300, 0)]) == [300, 1000, 1700]


def test_outbound_leg_is_preferred_to_a_slightly_nearer_return_leg():
    assert locate_points([(0, 0), (1000, 0), (1000, 5), (0, 5)], [(300, 5)]) == [300]


def test_circular_track_has_its_finish_at_the_end():
    track_m = [(0, 0), (500, 0), (500, 500), (0, 500), (0, 0)]

    assert locate_points(track_m, [(0, 0), (0, 0)]) == [0, 2000]


def test_switchback_uses_the_leg_that_the_point_is_on():
    assert locate_points([(0, 0), (300, 0), (300, 20), (0, 20)], [(100, 20)]) == [520]


@pytest.mark.parametrize("second_east_m", [400, 395])
def test_two_directions_can_share_a_junction(second_east_m):
    assert locate_points([(0, 0), (1000, 0)], [(400, 0), (second_east_m, 0)]) == [400, 400]
