import os

from shapely.geometry.base import BaseGeometry
from sqlalchemy import select
from sqlalchemy.orm import Session

from daymark.regions.models import Region


def find_regions(session: Session, area: BaseGeometry) -> list[Region]:
    """Return the regions that intersect the Web Mercator `area`, in a stable order."""
    regions = session.scalars(select(Region).order_by(Region.source_sha256))
    return [region for region in regions if region.coverage.intersects(area)]


def save_region(session: Session, region: Region) -> BaseGeometry:
    """Add `region`, or replace the one with its name. Return the area whose map may change."""
    affected_area = region.coverage
    if previous_region := session.get(Region, region.name):
        affected_area = affected_area.union(previous_region.coverage)
        if previous_region.directory.exists():
            # Starts the garbage collector's grace period, since running builds still read it.
            os.utime(previous_region.directory)
    session.merge(region)
    return affected_area
