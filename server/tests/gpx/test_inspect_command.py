import json

import pytest
from typer.testing import CliRunner

from daymark.cli import app
from tests.gpx.support import TRACK, build_gpx, build_waypoint


@pytest.fixture
def path(tmp_path):
    return tmp_path / "day.gpx"


def inspect_file(path):
    return CliRunner().invoke(app, ["inspect-gpx", str(path)])


def test_prints_statistics_and_waypoints(path):
    path.write_bytes(build_gpx(build_waypoint("<name>Café &amp; Bar</name>"), TRACK))

    assert json.loads(inspect_file(path).stdout) == {
        "name": "",
        "pointCount": 2,
        "distanceM": 1000,
        "gainM": 100,
        "lossM": 0,
        "waypoints": [
            {"name": "Café & Bar", "description": "", "type": "", "lat": 42.54, "lon": 1.54}
        ],
    }


def test_exits_with_the_message_of_a_rejected_file(path):
    path.write_bytes(b"")

    result = inspect_file(path)

    assert (result.exit_code, result.stderr) == (1, "The file is empty.\n")


def test_names_a_missing_file(path):
    result = inspect_file(path)

    assert result.exit_code == 1
    assert f"No such file or directory: '{path}'" in result.stderr
