"""Publishing as an operator does it: through the back-office API and the `daymark` command."""

import os
import subprocess
import sys
import time
from collections.abc import Iterable
from pathlib import Path
from typing import Any

import httpx2

Document = dict[str, Any]

REQUEST_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 1


class BackofficeClient:
    """Exits with the server's message when a request fails."""

    def __init__(self) -> None:
        self._client = httpx2.Client(
            base_url=f"{os.environ['DAYMARK_API_URL']}/backoffice",
            headers={"X-API-Key": os.environ["DAYMARK_API_KEY"]},
            timeout=REQUEST_TIMEOUT_SECONDS,
            trust_env=False,
        )

    def put_document(self, path: str, document: Document) -> None:
        _read_response(self._client.put(path, json=document), path)

    def upload_gpx(self, file_name: str, data: bytes) -> Document:
        response = self._client.post("/gpx", files={"file": (file_name, data)})
        return _read_response(response, file_name)

    def upload_image(self, file_name: str, data: bytes) -> str:
        """Return the stored image's URL."""
        response = self._client.post("/images", files={"file": (file_name, data)})
        return str(_read_response(response, file_name)["url"])

    def find_trip(self, trip_id: str) -> Document | None:
        response = self._client.get(f"/trips/{trip_id}")
        return None if response.status_code == 404 else _read_response(response, trip_id)

    def delete_trip(self, trip_id: str) -> None:
        self._client.delete(f"/trips/{trip_id}").raise_for_status()

    def wait_for_packages(self, trip_ids: Iterable[str]) -> None:
        for trip_id in trip_ids:
            while (package := self._get_package(trip_id))["state"] == "building":
                time.sleep(POLL_INTERVAL_SECONDS)
            if package["state"] == "failed":
                raise SystemExit(f"{trip_id}: {package['failureMessage']}")

    def _get_package(self, trip_id: str) -> Document:
        return dict(_read_response(self._client.get(f"/trips/{trip_id}"), trip_id)["package"])


def import_region(name: str, osm_path: Path, elevation_paths: Iterable[Path]) -> None:
    command = [
        sys.executable,
        "-m",
        "daymark",
        "import-region",
        f"--name={name}",
        f"--osm={osm_path}",
    ]
    command += [f"--elevation={path}" for path in elevation_paths]
    if exit_code := subprocess.call(command):
        raise SystemExit(exit_code)


def _read_response(response: httpx2.Response, subject: str) -> Document:
    if response.status_code == 422:
        messages = [
            f"{'.'.join(map(str, error['loc'][1:]))}: {error['msg']}"
            for error in response.json()["detail"]
        ]
        raise SystemExit(f"{subject}: {'; '.join(messages)}")
    if response.is_error:
        raise SystemExit(f"{subject}: HTTP {response.status_code} {response.text}")
    return dict(response.json())
