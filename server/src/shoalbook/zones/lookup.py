"""Point-in-zone queries as SQL expressions, for use inside other statements."""

from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, case, func, select

from shoalbook.zones.models import Zone, ZoneType


def select_zone_id(
    *, lat: ColumnElement[float] | float, lng: ColumnElement[float] | float
) -> ScalarSelect[UUID]:
    """The strictest zone that covers the point; ties go to the lowest ID."""
    strictness = case({type_.value: index for index, type_ in enumerate(ZoneType)}, value=Zone.type)
    point = func.ST_Point(lng, lat, 4326)
    return (
        select(Zone.id)
        .where(func.ST_Intersects(Zone.geometry, point))
        .order_by(strictness, Zone.id)
        .limit(1)
        .scalar_subquery()
    )
