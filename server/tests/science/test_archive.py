import io
from datetime import UTC, datetime
from uuid import uuid4
from zipfile import ZipFile

import pytest
from dwca.read import DwCAReader

from shoalbook.clock import get_current_time
from shoalbook.entries.models import Entry
from shoalbook.species.models import Species
from shoalbook.users.models import User
from tests.support.zones import create_zone

KELP_BASS = {"id": 282054, "scientific_name": "Paralabrax clathratus", "rank": "Species"}
SHEEPHEAD = {"id": 1702292, "scientific_name": "Bodianus pulcher", "rank": "Species"}
ENTRY = {
    "kind": "sighting",
    "species_id": KELP_BASS["id"],
    "count": 2,
    "observed_at": datetime(2026, 6, 14, 17, 30, tzinfo=UTC),
    "utc_offset_minutes": -420,
    "lat": 34.0321,
    "lng": -119.4278,
    "note": "Behind the second buoy",
    "deleted": False,
}


@pytest.fixture(autouse=True)
def species(context):
    with context.session_factory.begin() as session:
        for columns in (KELP_BASS, SHEEPHEAD):
            session.add(Species(**columns, other_names=[], group="fish"))


@pytest.fixture
def add_contributor(context):
    """Return a function that creates a sharing user with `entry_count` equal entries."""

    def create_user_with_entries(*, user_columns=None, entry_count=1, **entry_columns):
        with context.session_factory.begin() as session:
            user = User(**{"science_sharing_enabled": True, **(user_columns or {})})
            session.add(user)
            session.flush()
            columns = {**ENTRY, "user_id": user.id, "updated_at": user.created_at, **entry_columns}
            for index in range(entry_count):
                session.add(Entry(id=uuid4(), revision=index + 1, **columns))

    return create_user_with_entries


@pytest.fixture
def archive_path(tmp_path):
    return tmp_path / "archive.zip"


@pytest.fixture
def export_occurrences(client, admin, archive_path):
    """Return a function that reads a new archive's rows, keyed by the terms' short names."""

    def download_and_read_archive():
        response = client.get("/admin/science/archive", headers=admin.headers)
        archive_path.write_bytes(response.content)
        with DwCAReader(str(archive_path)) as reader:
            return [
                {term.rsplit("/", 1)[1]: value for term, value in row.data.items()}
                for row in reader
            ]

    return download_and_read_archive


def get_positions(occurrences):
    return [(row["decimalLatitude"], row["decimalLongitude"]) for row in occurrences]


def build_bounds(lat, lng):
    return (lng - 0.001, lat - 0.001, lng + 0.001, lat + 0.001)


def test_an_occurrence_has_exactly_the_published_terms(add_contributor, export_occurrences):
    add_contributor()

    [occurrence] = export_occurrences()

    assert occurrence.pop("occurrenceID").startswith("urn:uuid:")
    assert occurrence == {
        "basisOfRecord": "HumanObservation",
        "occurrenceStatus": "present",
        "samplingProtocol": "sighting",
        "eventDate": "2026-06",
        "scientificName": "Paralabrax clathratus",
        "scientificNameID": "urn:lsid:marinespecies.org:taxname:282054",
        "taxonRank": "species",
        "decimalLatitude": "34.03",
        "decimalLongitude": "-119.43",
        "geodeticDatum": "EPSG:4326",
        "coordinateUncertaintyInMeters": "785",
        "individualCount": "2",
        "dataGeneralizations": (
            "Counts summed by species, kind and month; coordinates rounded to 0.01 degrees"
        ),
        "informationWithheld": "Observers, days, times, exact positions, notes and photographs",
    }


def test_the_archive_has_the_three_standard_files(client, admin):
    content = client.get("/admin/science/archive", headers=admin.headers).content

    assert set(ZipFile(io.BytesIO(content)).namelist()) == {"occurrence.txt", "meta.xml", "eml.xml"}


def test_the_metadata_keeps_the_operator_name_as_text(context, export_occurrences, archive_path):
    context.settings.operator_name = "Fish & <Friends>"
    export_occurrences()

    with DwCAReader(str(archive_path)) as reader:
        assert reader.metadata.findtext("dataset/creator/organizationName") == "Fish & <Friends>"


def test_entries_of_one_cell_are_summed(add_contributor, export_occurrences):
    add_contributor(count=2)
    add_contributor(count=5, lat=34.0349, observed_at=datetime(2026, 6, 2, tzinfo=UTC))

    assert [row["individualCount"] for row in export_occurrences()] == ["7"]


@pytest.mark.parametrize(
    "difference",
    [
        {"species_id": SHEEPHEAD["id"]},
        {"kind": "catch"},
        {"observed_at": datetime(2026, 7, 14, tzinfo=UTC)},
        {"lat": 34.0351},
    ],
)
def test_different_cells_have_different_ids(add_contributor, export_occurrences, difference):
    add_contributor()
    add_contributor(**difference)

    assert len({row["occurrenceID"] for row in export_occurrences()}) == 2


def test_an_occurrence_id_does_not_depend_on_its_contributors(add_contributor, export_occurrences):
    add_contributor()
    [before] = export_occurrences()
    add_contributor()

    assert [row["occurrenceID"] for row in export_occurrences()] == [before["occurrenceID"]]


@pytest.mark.parametrize(
    ("observed_at", "utc_offset_minutes", "expected_month"),
    [
        (datetime(2026, 7, 1, 3, tzinfo=UTC), -420, "2026-06"),
        (datetime(2025, 12, 31, 20, tzinfo=UTC), 330, "2026-01"),
        (datetime(2026, 7, 1, 3, tzinfo=UTC), None, "2026-07"),
    ],
)
def test_the_month_is_local(
    add_contributor, export_occurrences, observed_at, utc_offset_minutes, expected_month
):
    add_contributor(observed_at=observed_at, utc_offset_minutes=utc_offset_minutes)

    assert export_occurrences()[0]["eventDate"] == expected_month


def test_a_poor_position_fix_widens_the_uncertainty(add_contributor, export_occurrences):
    add_contributor(location_accuracy_m=1234.5)

    assert export_occurrences()[0]["coordinateUncertaintyInMeters"] == "2085"


@pytest.mark.parametrize(
    "columns",
    [
        {"user_columns": {"science_sharing_enabled": False}},
        {"user_columns": {"deletion_requested_at": get_current_time()}},
        {"deleted": True},
        {"species_id": None, "species_text": "Big green one"},
    ],
    ids=["not sharing", "pending deletion", "tombstone", "free text"],
)
def test_an_unpublishable_entry_is_left_out(add_contributor, export_occurrences, columns):
    add_contributor(**columns)

    assert export_occurrences() == []


def test_catches_of_three_contributors_keep_the_fine_position(add_contributor, export_occurrences):
    for _ in range(3):
        add_contributor(kind="catch")

    assert get_positions(export_occurrences()) == [("34.03", "-119.43")]


def test_catches_of_two_contributors_get_the_coarse_position(add_contributor, export_occurrences):
    for _ in range(2):
        add_contributor(kind="catch", entry_count=3)

    occurrences = export_occurrences()

    assert get_positions(occurrences) == [("34.0", "-119.4")]
    assert occurrences[0]["coordinateUncertaintyInMeters"] == "7850"


def test_sparse_catch_cells_merge_at_the_coarse_position(add_contributor, export_occurrences):
    add_contributor(kind="catch", lat=34.01)
    add_contributor(kind="catch", lat=34.049)

    assert [row["individualCount"] for row in export_occurrences()] == ["4"]


@pytest.mark.parametrize("zone_type", ["no_take", "seasonal"])
@pytest.mark.parametrize(
    "position",
    [(34.0321, -119.4278), (34.03, -119.43), (34.0, -119.4)],
    ids=["exact", "fine", "coarse"],
)
def test_a_catch_with_a_position_in_a_closed_zone_is_left_out(
    context, admin, add_contributor, export_occurrences, zone_type, position
):
    add_contributor(kind="catch")
    create_zone(context, org_id=admin.org_id, type=zone_type, bounds=build_bounds(*position))

    assert export_occurrences() == []


@pytest.mark.parametrize(
    ("kind", "zone_type"), [("sighting", "no_take"), ("catch", "restricted"), ("catch", "general")]
)
def test_other_entries_in_zones_are_published(
    context, admin, add_contributor, export_occurrences, kind, zone_type
):
    zone = create_zone(context, org_id=admin.org_id, type=zone_type)
    add_contributor(kind=kind, zone_id=zone.id)

    assert len(export_occurrences()) == 1


def test_a_left_out_catch_does_not_count_as_a_contributor(
    context, admin, add_contributor, export_occurrences
):
    create_zone(context, org_id=admin.org_id, bounds=build_bounds(34.027, -119.433))
    add_contributor(kind="catch", lat=34.027, lng=-119.433)
    add_contributor(kind="catch")
    add_contributor(kind="catch")

    assert get_positions(export_occurrences()) == [("34.0", "-119.4")]


def test_the_summary_counts_what_the_archive_holds(client, context, admin, add_contributor):
    create_zone(context, org_id=admin.org_id)
    add_contributor(entry_count=2)
    add_contributor()
    add_contributor(lat=34.2)
    add_contributor(kind="catch", species_id=SHEEPHEAD["id"])
    add_contributor(species_id=None, entry_count=4)
    add_contributor(species_id=None, user_columns={"science_sharing_enabled": False})

    assert client.get("/admin/science/summary", headers=admin.headers).json() == {
        "occurrenceCount": 2,
        "speciesCount": 1,
        "contributorCount": 3,
        "freeTextEntryCount": 4,
    }
