"""Files under STORAGE_DIRECTORY, which the API and the workers share."""

import os
from pathlib import Path
from uuid import uuid4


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
