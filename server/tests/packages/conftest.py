import pytest
from PIL import Image

from daymark.packages import tasks
from daymark.tiles.renderer import Renderer
from tests.map_data import create_region


@pytest.fixture(autouse=True)
def rendered_tiles(monkeypatch):
    """Replace drawing, which tests/tiles covers, with a plain image. Lists the drawn tiles."""
    drawn_tiles = []

    def render_tiles(_renderer, _metatile, tiles):
        drawn_tiles.extend(tiles)
        return [Image.new("L", (8, 8)) for _ in tiles]

    monkeypatch.setattr(Renderer, "render_tiles", render_tiles)
    return drawn_tiles


@pytest.fixture
def region(session):
    return create_region(session)


@pytest.fixture
def queued_trip_ids(monkeypatch):
    """Hold build tasks back instead of running them inline. Lists their trip ids."""
    trip_ids = []
    monkeypatch.setattr(tasks.build_package, "apply_async", lambda args, **_: trip_ids.extend(args))
    return trip_ids
