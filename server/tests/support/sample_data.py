"""A small data set with a row in every table, written through the API as users write it."""

from dataclasses import dataclass

from shoalbook.account.deletion import process_deletions
from shoalbook.species.models import Species
from tests.support.auth import post_code_request
from tests.support.community import (
    block_user,
    create_comment,
    create_post,
    hide_post,
    like_post,
    report_comment,
)
from tests.support.entries import KELP_BASS_ID, build_entry, build_tombstone, push_entries
from tests.support.events import create_event, send_rsvp
from tests.support.media import upload_photo
from tests.support.projects import (
    ALL_FIELDS,
    add_member,
    create_project,
    create_record,
    update_project,
)
from tests.support.reports import list_reports, send_report
from tests.support.zones import create_zone

ADMIN_EMAIL = "aiko@example.org"


@dataclass
class SampleData:
    # An admin who also fishes, posts and records, so that every route has data for this caller.
    admin: object
    # A value for each path parameter of the API, and the IDs that only moderation routes accept.
    ids: dict[str, str]


def create_species(context):
    with context.session_factory.begin() as session:
        session.add(
            Species(
                id=KELP_BASS_ID,
                scientific_name="Paralabrax clathratus",
                common_name="Kelp bass",
                other_names=["Calico bass"],
                family="Serranidae",
                rank="species",
                group="fish",
            )
        )


def create_zones(client, context, admin):
    zone = create_zone(
        context,
        org_id=admin.org_id,
        type="restricted",
        rules=["Hook and line only"],
        species_limits=[{"species_id": KELP_BASS_ID, "min_length_cm": 35.6, "bag_limit": 5}],
    )
    deleted_zone = create_zone(context, org_id=admin.org_id, name="Former closure")
    client.delete(f"/admin/zones/{deleted_zone.id}", headers=admin.headers).raise_for_status()
    return {"zone_id": str(zone.id)}


def create_diary(client, admin):
    key = upload_photo(client, admin)
    catch = build_entry(
        utcOffsetMinutes=-480,
        locationAccuracyM=8,
        gear="Hook and line",
        lengthCm=38.5,
        weightKg=1.2,
        fate="released",
        note='Mérou? No: a "calico",\nby the kelp',
        photoKeys=[key],
    )
    sighting = build_entry(
        kind="sighting", speciesId=None, speciesText="Whale", behaviour="Breaching", distanceM=300
    )
    results = push_entries(client, admin, catch, sighting, build_tombstone(build_entry()))
    assert {result["status"] for result in results} == {"applied"}
    return {"key": key}


def create_community(client, sign_in, admin):
    neighbour = sign_in("tomas@example.org", display_name="Tomas")
    blocked_user = sign_in("dale@example.org", display_name="Dale")
    post = create_post(client, admin, photoKey=upload_photo(client, admin, "post"))
    comment = create_comment(client, admin, post)
    hidden_post = create_post(client, neighbour, body="Cheap bait, call now")
    hide_post(client, sign_in, hidden_post)
    like_post(client, neighbour, post).raise_for_status()
    report_comment(client, neighbour, comment).raise_for_status()
    block_user(client, admin, blocked_user).raise_for_status()
    return {
        "post_id": post["id"],
        "hidden_post_id": hidden_post["id"],
        "other_post_id": create_post(client, neighbour)["id"],
        "comment_id": comment["id"],
        "other_comment_id": create_comment(client, neighbour, post)["id"],
        "user_id": str(blocked_user.id),
    }


def create_attended_event(client, admin):
    event = create_event(client, admin)
    send_rsvp(client, admin, event).raise_for_status()
    return {"event_id": event["id"]}


def create_report(client, admin):
    ref_code = send_report(client, admin, photoKeys=[upload_photo(client, admin, "report")])
    return {"refCode": ref_code, "report_id": list_reports(client, admin)[0]["id"]}


def create_edited_project(client, admin):
    project = create_project(client, admin)
    member = add_member(client, admin, project, admin.email)
    values = {
        "depth": 12.5,
        "note": "Surge",
        "seabed": "Rock",
        "photo": upload_photo(client, admin, "project"),
        "end": {"lat": 34.02, "lng": -119.41},
    }
    create_record(client, admin, project, values=values)
    update_project(client, admin, project, fields=ALL_FIELDS[:2])
    return {"project_id": project["id"], "member_id": member["id"]}


def create_deletion_requests(client, context, sign_in):
    """One that is done, and one that is pending."""
    client.post("/me/deletion", headers=sign_in().headers).raise_for_status()
    process_deletions(context.session_factory, context.media_store)
    client.post("/me/deletion", headers=sign_in().headers).raise_for_status()


def create_sample_data(client, context, sign_in):
    admin = sign_in(ADMIN_EMAIL, display_name="Aiko", organisation="Channel Coast Alliance")
    profile = {"community": "Ventura Harbor", "scienceSharingEnabled": True}
    client.patch("/me", headers=admin.headers, json=profile).raise_for_status()
    post_code_request(client).raise_for_status()
    create_species(context)
    create_deletion_requests(client, context, sign_in)
    ids = {
        **create_zones(client, context, admin),
        **create_diary(client, admin),
        **create_community(client, sign_in, admin),
        **create_attended_event(client, admin),
        **create_report(client, admin),
        **create_edited_project(client, admin),
    }
    return SampleData(admin=admin, ids=ids)


def get_path_parameters(path, ids):
    """Return the IDs of the rows that the path template `path` can act on."""
    if path.startswith("/admin/moderation/"):
        ids = {**ids, "post_id": ids["hidden_post_id"]}
    if path.endswith("/abuse-reports"):
        ids = {**ids, "post_id": ids["other_post_id"], "comment_id": ids["other_comment_id"]}
    return {name: value for name, value in ids.items() if f"{{{name}}}" in path}
