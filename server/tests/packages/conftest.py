import pytest
from PIL import Image

from daymark.tiles.renderer import TILE_SIZE_PIXELS, Renderer
from tests.map_data import create_region


@pytest.fixture(autouse=True)
def rendered_metatiles(monkeypatch):
    """Replace drawing, which tests/tiles covers, with a plain image. Lists the drawn origins."""
    origins = []

    def render_metatile(_renderer, origin, size_tiles):
        origins.append(origin)
        return Image.new("L", (size_tiles * TILE_SIZE_PIXELS,) * 2, origin.z)

    monkeypatch.setattr(Renderer, "render_metatile", render_metatile)
    return origins


@pytest.fixture
def region(session):
    return create_region(session)
