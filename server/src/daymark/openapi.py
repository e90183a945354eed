"""Prints the OpenAPI document: `python -m daymark.openapi > openapi.json`."""

import json

from daymark.main import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
