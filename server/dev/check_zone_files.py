"""Imports a directory of real zone files over HTTP and checks their probes in PostGIS.

`probes/NAME.json` lists points of `NAME.geojson` as `{lat, lng, featureIndexes}`. A file without
probes must be refused for holding no polygons.
"""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated, Any

import typer
from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.databases import create_temporary_database
from dev.mailer import RecordingMailer
from dev.settings import create_development_settings
from shoalbook.application import create_application
from shoalbook.auth.sessions import create_session_token
from shoalbook.context import AppContext, create_context
from shoalbook.organisations.service import grant_admin
from shoalbook.users.service import get_or_create_user
from shoalbook.zones.lookup import covers_point
from shoalbook.zones.models import Zone

ADMIN_EMAIL = "zone-check@example.org"

JsonObject = dict[str, Any]


class CheckError(Exception):
    pass


@contextmanager
def open_admin_client() -> Iterator[tuple[TestClient, AppContext]]:
    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        settings = create_development_settings(
            database_url=database_url, media_directory=Path(media_directory)
        )
        context = create_context(settings=settings, mailer=RecordingMailer(), redis_url=None)
        with context.session_factory.begin() as session:
            grant_admin(session, email=ADMIN_EMAIL, organisation_name="Zone check")
            user = get_or_create_user(session, email=ADMIN_EMAIL)
            secret_key = settings.secret_key.get_secret_value()
            token = create_session_token(session, user_id=user.id, secret_key=secret_key)
        headers = {"Authorization": f"Bearer {token}"}
        with TestClient(create_application(context), headers=headers) as client:
            yield client, context


def post_file(client: TestClient, route: str, path: Path, form: dict[str, str]) -> JsonObject:
    with path.open("rb") as file:
        body: JsonObject = client.post(route, files={"file": file}, data=form).json()
    return body


def require_success(body: JsonObject) -> JsonObject:
    if "code" in body:
        raise CheckError(f"refused with {body['code']}: {body['message']}")
    return body


def create_suggested_form(inspection: JsonObject) -> dict[str, str]:
    type_mapping = {
        value["value"]: value["suggestedType"]
        for file_property in inspection["properties"]
        if file_property["name"] == inspection["suggestedTypeProperty"]
        for value in file_property["values"]
        if value["suggestedType"]
    }
    return {
        "nameProperty": inspection["suggestedNameProperty"] or "",
        "typeProperty": inspection["suggestedTypeProperty"] or "",
        "typeMapping": json.dumps(type_mapping),
        "defaultType": "general",
    }


def check_refusal(client: TestClient, path: Path) -> str:
    body = post_file(client, "/admin/zones/import", path, {"defaultType": "general"})
    if body.get("code") != "no_polygons":
        raise CheckError(f"expected the refusal no_polygons, got {body.get('code', 'an import')}")
    return f"refused: {body['message']}"


def import_twice(client: TestClient, path: Path, form: dict[str, str]) -> dict[int, str]:
    """Return the zone ID of each feature index."""
    first = require_success(post_file(client, "/admin/zones/import", path, form))
    cursor = client.get("/zones").json()["cursor"]
    second = require_success(post_file(client, "/admin/zones/import", path, form))
    changes = client.get("/zones", params={"since": cursor}).json()
    first_ids, second_ids = (
        {zone["featureIndex"]: zone["id"] for zone in body["zones"]} for body in (first, second)
    )
    if first_ids != second_ids or changes["zones"] or changes["deletedIds"]:
        raise CheckError("a second import changed zones")
    for feature in first["skipped"]:
        typer.echo(f"{path.name}: skipped feature {feature['featureIndex']}: {feature['reason']}")
    return first_ids


def check_probes(
    context: AppContext, path: Path, probes: list[JsonObject], zone_ids: dict[int, str]
) -> list[JsonObject]:
    file_zone_ids = list(zone_ids.values())
    resolved_probes = []
    with context.session_factory() as session:
        for probe in probes:
            lat, lng, feature_indexes = probe["lat"], probe["lng"], probe["featureIndexes"]
            found_ids = set(
                map(str, session.scalars(select(Zone.id).where(covers_point(lat=lat, lng=lng))))
            )
            found_indexes = [index for index, zone_id in zone_ids.items() if zone_id in found_ids]
            if found_indexes != sorted(feature_indexes):
                raise CheckError(
                    f"{lat}, {lng} lies in features {found_indexes}, expected {feature_indexes}"
                )
            resolved_probes.append(
                {
                    "file": path.name,
                    "lat": lat,
                    "lng": lng,
                    "expectedZoneIds": [zone_ids[index] for index in feature_indexes],
                    "fileZoneIds": file_zone_ids,
                }
            )
    return resolved_probes


def check_file(client: TestClient, context: AppContext, path: Path) -> list[JsonObject]:
    probes_path = path.parent / "probes" / f"{path.stem}.json"
    if not probes_path.exists():
        typer.echo(f"{path.name}: {check_refusal(client, path)}")
        return []
    inspection = require_success(post_file(client, "/admin/zones/import/inspection", path, {}))
    form = create_suggested_form(inspection)
    zone_ids = import_twice(client, path, form)
    probes = check_probes(context, path, json.loads(probes_path.read_bytes()), zone_ids)
    typer.echo(
        f"{path.name}: {len(zone_ids)} zones of {inspection['featureCount']} features "
        f"(name {form['nameProperty']!r}, type {form['typeProperty']!r}), "
        f"{len(probes)} probes agree"
    )
    return probes


def check_zone_files(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
    served_zones: Annotated[
        Path | None, typer.Option(help="Write the served zones and the probes to this JSON file.")
    ] = None,
) -> None:
    paths = sorted(directory.glob("*.geojson"))
    if not paths:
        raise typer.BadParameter(f"{directory} has no .geojson file")
    probes = []
    failure_count = 0
    with open_admin_client() as (client, context):
        for path in paths:
            try:
                probes += check_file(client, context, path)
            except CheckError as error:
                failure_count += 1
                typer.echo(f"{path.name}: FAILED: {error}", err=True)
        response = client.get("/zones")
    typer.echo(
        f"GET /zones: {len(response.content)} bytes, {response.num_bytes_downloaded} compressed, "
        f"{response.elapsed.total_seconds():.2f} s"
    )
    if failure_count:
        raise typer.Exit(1)
    if served_zones:
        served_zones.write_text(json.dumps({"zones": response.json()["zones"], "probes": probes}))


if __name__ == "__main__":
    typer.run(check_zone_files)
