"""Load the request bodies in content/."""

import tomllib
from collections.abc import Mapping
from pathlib import Path

from demo.backoffice import Document
from demo.region.grid import convert_to_lon_lat
from demo.region.places import AUTHORED_PLACES

CONTENT_DIRECTORY = Path(__file__).with_name("content")
ILLUSTRATION_PREFIX = "illustration:"


def load_document(name: str, image_urls: Mapping[str, str]) -> Document:
    """Read `name`.toml. Each `place` becomes `lat` and `lon`, and "illustration:NAME" its URL."""

    def resolve_value(value: object) -> object:
        if isinstance(value, str) and value.startswith(ILLUSTRATION_PREFIX):
            return image_urls[value.removeprefix(ILLUSTRATION_PREFIX)]
        if isinstance(value, list):
            return [resolve_value(element) for element in value]
        return resolve_table(value) if isinstance(value, dict) else value

    def resolve_table(table: Document) -> Document:
        resolved = {key: resolve_value(value) for key, value in table.items() if key != "place"}
        if "place" in table:
            point = AUTHORED_PLACES[table["place"]].point
            resolved["lon"], resolved["lat"] = convert_to_lon_lat(point).round(6).tolist()
        return resolved

    with (CONTENT_DIRECTORY / f"{name}.toml").open("rb") as file:
        return resolve_table(tomllib.load(file))
