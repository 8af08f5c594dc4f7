import shapely
from shapely import Geometry, MultiPolygon, Polygon


def extract_area(geometry: Geometry) -> MultiPolygon:
    """Drop the points and lines that an overlay leaves beside polygons."""
    parts = shapely.get_parts(shapely.get_parts(geometry))
    return MultiPolygon([part for part in parts if isinstance(part, Polygon)])


def repair_area(geometry: Geometry) -> MultiPolygon:
    """Overlapping shells are merged; the even-odd rule would turn their overlap into a hole."""
    if not shapely.is_valid(geometry):
        geometry = shapely.make_valid(geometry, method="structure", keep_collapsed=False)
    return extract_area(geometry)


def merge_areas(areas: list[MultiPolygon]) -> MultiPolygon:
    return repair_area(MultiPolygon([polygon for area in areas for polygon in area.geoms]))
