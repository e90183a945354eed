from pathlib import Path

import shapely
from shapely.geometry.base import BaseGeometry
from sqlalchemy.orm import Mapped, mapped_column

from daymark.database import Base
from daymark.settings import get_settings

FEATURES_FILE_NAME = "features.sqlite"
ELEVATION_FILE_NAME = "elevation.tif"


def get_regions_directory() -> Path:
    return get_settings().storage_directory / "regions"


class Region(Base):
    """Imported map data. Its files are immutable: other source files get another directory."""

    __tablename__ = "regions"

    name: Mapped[str] = mapped_column(primary_key=True)
    source_sha256: Mapped[str]
    coverage_wkb: Mapped[bytes]

    @property
    def coverage(self) -> BaseGeometry:
        """The area that has both map features and elevations, in Web Mercator."""
        return shapely.from_wkb(self.coverage_wkb)

    @property
    def directory(self) -> Path:
        return get_regions_directory() / self.source_sha256

    @property
    def features_path(self) -> Path:
        return self.directory / FEATURES_FILE_NAME

    @property
    def elevation_path(self) -> Path:
        return self.directory / ELEVATION_FILE_NAME
