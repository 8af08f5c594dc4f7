import pytest

from shoalbook.species.models import Species, SpeciesGroup
from tests.support.zones import create_zone

KELP_BASS_LIMIT = {"speciesId": 282054, "minLengthCm": 35.6, "bagLimit": 5}
INVALID_FIELDS = {
    "blank name": {"name": " "},
    "long name": {"name": "a" * 201},
    "NUL": {"rules": ["a\x00"]},
    "too many rules": {"rules": ["No take."] * 31},
    "one season date": {"seasonStart": "2027-01-01"},
    "end before start": {"seasonStart": "2027-02-01", "seasonEnd": "2027-01-01"},
    "annual over a year": {
        "seasonStart": "2027-01-01",
        "seasonEnd": "2028-06-01",
        "isAnnual": True,
    },
    "repeated species": {"speciesLimits": [KELP_BASS_LIMIT] * 2},
    "empty limit": {"speciesLimits": [{**KELP_BASS_LIMIT, "minLengthCm": None, "bagLimit": None}]},
    "negative bag limit": {"speciesLimits": [{**KELP_BASS_LIMIT, "bagLimit": -1}]},
}


@pytest.fixture
def zone(context, admin):
    return create_zone(context, org_id=admin.org_id, name="Reserve")


@pytest.fixture
def other_admin(sign_in):
    return sign_in(organisation="Reef Watch")


def test_the_list_holds_own_zones_without_geometry(context, client, admin, other_admin, zone):
    create_zone(context, org_id=other_admin.org_id)

    [listed] = client.get("/admin/zones", headers=admin.headers).json()["zones"]

    assert listed["id"] == str(zone.id)
    assert "geometry" not in listed


def test_an_edit_reaches_phones(context, zone, update_zone, get_changes):
    with context.session_factory.begin() as session:
        session.add(
            Species(
                id=KELP_BASS_LIMIT["speciesId"],
                scientific_name="Paralabrax clathratus",
                other_names=[],
                rank="Species",
                group=SpeciesGroup.FISH,
            )
        )
    fields = {
        "name": "Winter closure",
        "type": "seasonal",
        "rules": ["No fishing.", "No anchoring."],
        "seasonStart": "2027-11-01",
        "seasonEnd": "2027-02-28",
        "isAnnual": True,
        "speciesLimits": [KELP_BASS_LIMIT],
    }

    response = update_zone(zone.id, **fields)

    assert response.json().items() >= fields.items()
    assert get_changes()["zones"][0].items() >= response.json().items()


def test_saving_without_a_change_keeps_the_update_time(zone, update_zone, get_changes):
    [before] = get_changes()["zones"]

    assert update_zone(zone.id).json()["updatedAt"] == before["updatedAt"]


@pytest.mark.parametrize("fields", INVALID_FIELDS.values(), ids=INVALID_FIELDS)
def test_an_invalid_edit_is_refused(zone, update_zone, fields):
    assert update_zone(zone.id, **fields).json()["code"] == "validation_error"


def test_a_limit_for_an_unknown_species_is_refused(zone, update_zone):
    assert update_zone(zone.id, speciesLimits=[KELP_BASS_LIMIT]).json()["code"] == "unknown_species"


def test_another_organisation_cannot_edit(zone, update_zone, other_admin):
    assert update_zone(zone.id, caller=other_admin).status_code == 404


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_another_organisation_cannot_read_or_delete(client, zone, other_admin, method):
    response = client.request(method, f"/admin/zones/{zone.id}", headers=other_admin.headers)

    assert response.status_code == 404


def test_a_member_cannot_list(client, user):
    assert client.get("/admin/zones", headers=user.headers).status_code == 403
