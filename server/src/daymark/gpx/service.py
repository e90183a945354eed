from daymark.gpx.reader import GpxDocument
from daymark.gpx.schemas import GpxImport
from daymark.gpx.statistics import compute_statistics


def build_gpx_import(document: GpxDocument) -> GpxImport:
    statistics = compute_statistics(document.geometry)
    return GpxImport(
        name=document.name,
        point_count=len(document.geometry),
        distance_m=statistics.distance_m,
        gain_m=statistics.gain_m,
        loss_m=statistics.loss_m,
        waypoints=document.waypoints,
        geometry=document.geometry,
    )
