from pydantic import Field

from daymark.packages.models import PackageState, PartKind
from daymark.schemas import ApiModel


class PackageSummary(ApiModel):
    state: PackageState
    total_bytes: int | None = Field(description="Null unless the state is ready.")
    manifest_sha256: str | None = Field(description="Null unless the state is ready.")
    tile_version: int = Field(
        description="Identifies the map style and data. Compare it for equality only."
    )
    min_zoom: int | None = Field(description="Lowest zoom with tiles; null if there is no map.")


class BackofficePackage(PackageSummary):
    failure_message: str | None = Field(description="Null unless the state is failed.")


class DayTrack(ApiModel):
    day_id: str
    track_id: str
    track_version: int


class PackagePart(ApiModel):
    sha256: str
    kind: PartKind
    bytes: int


class PackageManifest(ApiModel):
    trip_id: str
    state: PackageState
    manifest_sha256: str | None
    tile_version: int
    min_zoom: int | None
    total_bytes: int
    day_tracks: list[DayTrack]
    parts: list[PackagePart] = Field(description="Empty unless the state is ready.")
