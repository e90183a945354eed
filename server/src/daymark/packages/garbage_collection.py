"""Deletes parts, tile versions and region files that nothing refers to."""

import shutil
import time
from collections.abc import Iterable
from datetime import timedelta
from pathlib import Path

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from daymark.packages.models import Package, PartReference
from daymark.packages.parts import get_parts_directory
from daymark.regions.models import Region, get_regions_directory
from daymark.tiles.storage import get_tiles_directory

# Protects the parts of a download in progress, and the files of a build or import in progress.
GRACE_PERIOD = timedelta(days=7)


def delete_unreferenced_files(session: Session) -> int:
    """Return the number of deleted files and directories, abandoned temporary files included."""
    session.execute(
        delete(PartReference).where(PartReference.superseded_at < func.now() - GRACE_PERIOD)
    )
    part_sha256s = session.scalars(select(PartReference.sha256).distinct())
    tile_versions = session.scalars(select(Package.tile_version).distinct())
    region_sha256s = session.scalars(select(Region.source_sha256))
    return (
        _delete_expired(get_parts_directory().glob("*/*"), set(part_sha256s))
        + _delete_expired(get_tiles_directory().glob("*"), set(map(str, tile_versions)))
        + _delete_expired(get_regions_directory().glob("*"), set(region_sha256s))
    )


def _delete_expired(paths: Iterable[Path], referenced_names: set[str]) -> int:
    cutoff_time = time.time() - GRACE_PERIOD.total_seconds()
    deleted_count = 0
    for path in paths:
        try:
            if path.name in referenced_names or path.stat().st_mtime > cutoff_time:
                continue
            if path.is_dir():
                shutil.rmtree(path)
            else:
                path.unlink()
        except FileNotFoundError:
            continue  # A concurrent build renamed its temporary file.
        deleted_count += 1
    return deleted_count
