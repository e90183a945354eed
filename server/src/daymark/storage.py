"""Files under STORAGE_DIRECTORY, which the API and the workers share."""

import os
from pathlib import Path
from uuid import uuid4

from daymark.settings import get_settings


def get_content_path(sha256: str) -> Path:
    """Return the path of the content-addressed file whose SHA-256 hex digest is `sha256`."""
    return get_settings().storage_directory / "content" / sha256[:2] / sha256


def write_file_atomically(path: Path, data: bytes) -> None:
    """Write `data` to `path`, creating its directory. Readers never see a partial file."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f".{uuid4().hex}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(data)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
