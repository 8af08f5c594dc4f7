from shapely import MultiPolygon, box

from shoalbook.zones.models import ZoneType
from shoalbook.zones.revisions import allocate_revision
from shoalbook.zones.service import add_zone


def create_zone(
    context,
    *,
    org_id,
    type="no_take",
    bounds=(-120, 33, -119, 35),
    name="Scorpion Marine Reserve",
    geometry=None,
    **columns,
):
    """Return a stored `Zone` of `geometry`, or else of `bounds` (west, south, east, north)."""
    with context.session_factory.begin() as session:
        return add_zone(
            session,
            org_id=org_id,
            name=name,
            type=ZoneType(type),
            geometry=geometry or MultiPolygon([box(*bounds)]),
            revision=allocate_revision(session),
            **columns,
        )
