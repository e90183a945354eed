import pytest
from mercantile import Tile

from daymark.storage import write_file_atomically
from daymark.tiles.storage import get_tile_path


@pytest.fixture(autouse=True)
def stored_tile(settings):
    write_file_atomically(get_tile_path(7, Tile(516, 378, 10)), b"jpeg")


def test_stored_tile_is_served_without_credentials(client):
    response = client.get("/tiles/7/10/516/378.jpg")

    assert (response.content, response.headers["Content-Type"]) == (b"jpeg", "image/jpeg")


def test_tile_may_be_cached_indefinitely(client):
    assert "immutable" in client.get("/tiles/7/10/516/378.jpg").headers["Cache-Control"]


@pytest.mark.parametrize("path", ["8/10/516/378", "7/10/516/379", "7/2/516/378"])
def test_tile_that_is_not_stored_is_not_found(client, path):
    assert client.get(f"/tiles/{path}.jpg").status_code == 404


def test_non_numeric_index_is_rejected(client):
    assert client.get("/tiles/7/10/west/378.jpg").status_code == 422
