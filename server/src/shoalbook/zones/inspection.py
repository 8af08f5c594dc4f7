"""Describes a zone file's properties, so that an admin can choose how to import it."""

import re
from collections import Counter, defaultdict

from fastapi import UploadFile

from shoalbook.zones.designations import suggest_zone_type
from shoalbook.zones.errors import FeatureError
from shoalbook.zones.geojson import ZoneFile, read_zone_file, refuse_unusable_file
from shoalbook.zones.import_schemas import (
    ZoneFileInspection,
    ZoneFileProperty,
    ZoneFilePropertyValue,
)

MAX_PROPERTY_COUNT = 200
MAX_LISTED_VALUE_COUNT = 50
NAME_PROPERTY_PATTERN = re.compile(r"name|nombre|nome|naam|navn|^nom|title|label", re.IGNORECASE)
TYPE_PROPERTY_PATTERN = re.compile(r"type|desig|categ|class|tipo|zoning", re.IGNORECASE)
NUMBER_OR_DATE_PATTERN = re.compile(r"[\d\s.,:+\-/eTZ]+|true|false")

ValueCounts = dict[str, Counter[str]]


def require_usable_feature(zone_file: ZoneFile) -> None:
    problems = []
    for feature in zone_file.features:
        try:
            zone_file.read_polygons(feature)
        except FeatureError as error:
            problems.append((error.code, error.reason))
        else:
            return
    refuse_unusable_file(problems)


def suggest_name_property(value_counts: ValueCounts) -> str | None:
    """Prefer a text property called like a name, then the most distinct, then the first."""
    text_properties = [
        name
        for name, counts in value_counts.items()
        if not all(map(NUMBER_OR_DATE_PATTERN.fullmatch, counts))
    ]
    return max(
        text_properties,
        key=lambda name: (
            name.lower() == "name",
            bool(NAME_PROPERTY_PATTERN.search(name)),
            len(value_counts[name]),
        ),
        default=None,
    )


def count_recognised_values(counts: Counter[str]) -> int:
    return sum(suggest_zone_type(value) is not None for value in counts)


def has_designation_values(counts: Counter[str]) -> bool:
    """Designations repeat, unlike descriptions that mention one, and most are recognised."""
    is_repeating = 1 < len(counts) <= counts.total() / 2
    return is_repeating and count_recognised_values(counts) > len(counts) / 2


def suggest_type_property(value_counts: ValueCounts, *, name_property: str | None) -> str | None:
    """Prefer a property called like a type, then the one with most recognised designations."""
    scores = {
        name: (bool(TYPE_PROPERTY_PATTERN.search(name)), count_recognised_values(counts))
        for name, counts in value_counts.items()
        if name != name_property
        and len(counts) <= MAX_LISTED_VALUE_COUNT
        and (TYPE_PROPERTY_PATTERN.search(name) or has_designation_values(counts))
    }
    return max(scores, key=scores.__getitem__, default=None)


def describe_property(name: str, counts: Counter[str]) -> ZoneFileProperty:
    values = [
        ZoneFilePropertyValue(
            value=value, feature_count=count, suggested_type=suggest_zone_type(value)
        )
        for value, count in counts.most_common(MAX_LISTED_VALUE_COUNT)
    ]
    return ZoneFileProperty(name=name, distinct_value_count=len(counts), values=values)


def inspect_upload(upload: UploadFile) -> ZoneFileInspection:
    zone_file = read_zone_file(upload)
    require_usable_feature(zone_file)
    value_counts: ValueCounts = defaultdict(Counter)
    for feature in zone_file.features:
        for name, value in feature.properties.items():
            if name in value_counts or len(value_counts) < MAX_PROPERTY_COUNT:
                value_counts[name][value] += 1
    name_property = suggest_name_property(value_counts)
    return ZoneFileInspection(
        feature_count=len(zone_file.features),
        properties=[describe_property(name, counts) for name, counts in value_counts.items()],
        suggested_name_property=name_property,
        suggested_type_property=suggest_type_property(value_counts, name_property=name_property),
    )
