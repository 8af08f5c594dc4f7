import csv
import io

from tests.support.projects import DEPTH_FIELD, NOTE_FIELD, create_record, update_project


def export_records(client, admin, project):
    response = client.get(f"/admin/projects/{project['id']}/export", headers=admin.headers)
    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


def test_a_record_is_exported_under_its_labels(client, admin, user, project):
    values = {"depth": -3, "note": 'Kelp, "thin"\nand pale', "end": {"lat": 34.02, "lng": -119.41}}
    record = create_record(client, user, project, values=values)

    assert export_records(client, admin, project) == [
        {
            "Record ID": record["id"],
            "Recorded at": "2026-06-14T17:30:00+00:00",
            "Recorded by": "Marisol",
            "Email": user.email,
            "Latitude": "34.01",
            "Longitude": "-119.4",
            "Form version": "1",
            "Depth (m)": "-3",
            "Note": 'Kelp, "thin"\nand pale',
            "Seabed": "",
            "Photo": "",
            "End (latitude)": "34.02",
            "End (longitude)": "-119.41",
        }
    ]


def test_answers_to_a_removed_field_are_exported(client, admin, user, project):
    create_record(client, user, project, values={"depth": 1, "seabed": "Sand"})
    update_project(client, admin, project, fields=[DEPTH_FIELD])

    assert export_records(client, admin, project)[0]["Seabed"] == "Sand"


def test_a_relabelled_field_keeps_its_column(client, admin, user, project):
    create_record(client, user, project)
    update_project(client, admin, project, fields=[{**DEPTH_FIELD, "label": "Bottom"}])

    assert export_records(client, admin, project)[0]["Bottom (m)"] == "12.5"


def test_a_changed_unit_gets_its_own_column(client, admin, user, project):
    create_record(client, user, project)
    update_project(client, admin, project, fields=[{**DEPTH_FIELD, "unit": "ft"}])

    [row] = export_records(client, admin, project)
    assert (row["Depth (m)"], row["Depth (ft)"]) == ("12.5", "")


def test_equal_labels_get_distinct_headers(client, admin, user, project):
    update_project(client, admin, project, fields=[NOTE_FIELD, {**NOTE_FIELD, "key": "other"}])
    create_record(client, user, project, fieldsVersion=2, values={"note": "a", "other": "b"})

    [row] = export_records(client, admin, project)
    assert (row["Note"], row["Note [2]"]) == ("a", "b")


def test_typed_text_never_becomes_a_formula(client, admin, user, project):
    update_project(client, admin, project, fields=[{**NOTE_FIELD, "label": "=A1"}])
    create_record(client, user, project, fieldsVersion=2, values={"note": "=SUM(1,2)"})

    assert export_records(client, admin, project)[0]["'=A1"] == "'=SUM(1,2)"
