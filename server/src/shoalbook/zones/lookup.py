"""Point-in-zone queries as SQL expressions, for use inside other statements."""

from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, case, func, select

from shoalbook.zones.models import Zone, ZoneType


def covers_point(
    *, lat: ColumnElement[float] | float, lng: ColumnElement[float] | float
) -> ColumnElement[bool]:
    """Whether the point lies inside the zone or on its boundary."""
    return func.ST_Intersects(Zone.geometry, func.ST_Point(lng, lat, 4326))


def select_zone_id(
    *, lat: ColumnElement[float] | float, lng: ColumnElement[float] | float
) -> ScalarSelect[UUID]:
    """The strictest zone that covers the point; ties go to the lowest ID."""
    strictness = case({type_.value: index for index, type_ in enumerate(ZoneType)}, value=Zone.type)
    return (
        select(Zone.id)
        .where(covers_point(lat=lat, lng=lng))
        .order_by(strictness, Zone.id)
        .limit(1)
        .scalar_subquery()
    )
