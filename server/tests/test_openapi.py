import json
from pathlib import Path

from daymark.main import create_api


def test_committed_document_is_up_to_date():
    document = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())

    assert document == create_api().openapi(), "Run `python -m daymark.openapi > openapi.json`"
