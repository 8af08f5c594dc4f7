import re

import pytest

from shoalbook.api import create_api

# The body limit covers an uploaded file.
BOUNDED_FORMATS = {"uuid", "date", "date-time", "binary"}
UNBOUNDED_QUANTIFIER = re.compile(r"[*+]|,\}")


def is_bounded_pattern(pattern):
    is_anchored = pattern.startswith("^") and pattern.endswith("$")
    return is_anchored and not UNBOUNDED_QUANTIFIER.search(pattern)


def has_limit(schema):
    match schema.get("type"):
        case "string":
            return bool(
                schema.keys() & {"maxLength", "enum", "const", "contentMediaType"}
                or schema.get("format") in BOUNDED_FORMATS
                or is_bounded_pattern(schema.get("pattern", ""))
            )
        case "array":
            return "maxItems" in schema
        case "object":
            return "properties" in schema or "maxProperties" in schema
        case None:
            return bool(schema.keys() & {"$ref", "anyOf", "oneOf", "allOf"})
    return True


def list_subschemas(schema, components):
    if reference := schema.get("$ref"):
        name = reference.rpartition("/")[2]
        yield name, components[name]
    for keyword in ("properties", "patternProperties"):
        yield from schema.get(keyword, {}).items()
    for keyword in ("anyOf", "oneOf", "allOf", "prefixItems"):
        yield from enumerate(schema.get(keyword, []))
    for keyword in ("items", "additionalProperties"):
        if isinstance(schema.get(keyword), dict):
            yield keyword, schema[keyword]


def find_unlimited_values(schema, components, location):
    if not has_limit(schema):
        yield location
    for name, subschema in list_subschemas(schema, components):
        yield from find_unlimited_values(subschema, components, f"{location}.{name}")


def list_request_schemas(document):
    for path_item in document["paths"].values():
        for operation in path_item.values():
            for parameter in operation.get("parameters", []):
                yield f"{operation['operationId']}.{parameter['name']}", parameter["schema"]
            for content in operation.get("requestBody", {}).get("content", {}).values():
                yield operation["operationId"], content["schema"]


def test_every_request_string_list_and_map_has_a_limit():
    document = create_api().openapi()
    unlimited_locations = [
        location
        for name, schema in list_request_schemas(document)
        for location in find_unlimited_values(schema, document["components"]["schemas"], name)
    ]
    assert unlimited_locations == []


@pytest.mark.parametrize(
    "schema",
    [
        {"type": "string"},
        {"type": "string", "pattern": "^[a-z]+$"},
        {"type": "array", "items": {"type": "integer"}},
        {"type": "object", "additionalProperties": {"type": "integer"}},
        {},
    ],
)
def test_the_search_finds_a_nested_value_without_a_limit(schema):
    components = {"Body": {"type": "object", "properties": {"field": schema}}}
    reference = {"$ref": "#/components/schemas/Body"}
    assert list(find_unlimited_values(reference, components, "route")) == ["route.Body.field"]
