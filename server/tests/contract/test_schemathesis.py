"""Generated valid and invalid requests: no 5xx, and no response outside the OpenAPI file."""

import json

import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from shoalbook.models import metadata
from tests.support.database import delete_all_rows
from tests.support.media import create_jpeg
from tests.support.sample_data import create_sample_data, get_path_parameters
from tests.zones.builders import create_box, create_feature

SEED = 1
EXAMPLE_COUNT = 30
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]
CONFIG = {"generation": {"with-security-parameters": False}}
# No generated request guesses an emailed code.
ALWAYS_REFUSED_OPERATIONS = {"POST /auth/verify"}
ZONE_FILE = json.dumps(create_feature(create_box())).encode()
# What a generator cannot guess: values that depend on the stored data or on the time.
VALID_FIELDS_BY_OPERATION = {
    "POST /admin/events": {
        "orgId": None,
        "lat": 34,
        "lng": -119,
        "startsAt": "2999-01-01T00:00:00Z",
    },
    "PUT /admin/events/{event_id}": {"lat": 34, "lng": -119, "startsAt": "2999-01-01T00:00:00Z"},
    "POST /admin/projects": {"orgId": None},
    "PUT /admin/zones/{zone_id}": {"seasonStart": None, "seasonEnd": None, "speciesLimits": []},
    "POST /admin/zones/import": {
        "file": ZONE_FILE,
        "nameProperty": "name",
        "typeProperty": "",
        "typeMapping": "{}",
        "orgId": "",
    },
    "POST /admin/zones/import/inspection": {"file": ZONE_FILE},
    "POST /media": {"file": create_jpeg()},
    "POST /projects/{project_id}/records": {
        "fieldsVersion": 1,
        "values": {"depth": 3},
        "recordedAt": "2026-06-14T17:30:00Z",
    },
    "POST /reports": {"photoKeys": [], "observedAt": "2026-06-14T17:30:00Z"},
}


def read_rows(context):
    with context.session_factory() as session:
        return {
            table: session.execute(table.select()).mappings().all()
            for table in metadata.sorted_tables
        }


def replace_rows(context, rows_by_table):
    with context.session_factory.begin() as session:
        delete_all_rows(session)
        for table, rows in rows_by_table.items():
            session.execute(table.insert(), rows)


def send_generated_requests(operation, *, app, sample):
    """Check each response, and return their statuses."""
    statuses = set()

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        case=st.one_of([operation.as_strategy(mode) for mode in GenerationMode]),
        uses_stored_data=st.sampled_from([True, True, False]),
    )
    def send_request(case, uses_stored_data):
        if uses_stored_data:
            case.path_parameters = get_path_parameters(operation.path, sample.ids)
            if isinstance(case.body, dict):
                case.body = {**case.body, **VALID_FIELDS_BY_OPERATION.get(operation.label, {})}
        response = case.call_and_validate(app=app, headers=sample.admin.headers, checks=CHECKS)
        statuses.add(response.status_code)

    send_request()
    return statuses


def test_responses_conform_to_the_openapi_file(client, context, sign_in, subtests):
    sample = create_sample_data(client, context, sign_in)
    sample_rows = read_rows(context)
    config = schemathesis.Config.from_dict(CONFIG)
    schema = schemathesis.openapi.from_dict(client.app.openapi(), config=config)
    for operation in (result.ok() for result in schema.get_all_operations()):
        with subtests.test(operation.label):
            replace_rows(context, sample_rows)
            statuses = send_generated_requests(operation, app=client.app, sample=sample)
            has_succeeded = min(statuses) < 300
            assert has_succeeded or operation.label in ALWAYS_REFUSED_OPERATIONS, statuses
