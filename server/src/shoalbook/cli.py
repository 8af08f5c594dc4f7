"""Operator commands."""

import json
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from shoalbook.api import create_api
from shoalbook.database import create_session_factory
from shoalbook.organisations.service import grant_admin
from shoalbook.schemas import Email
from shoalbook.settings import DatabaseSettings

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command("grant-admin")
def run_grant_admin(email: str, organisation: Annotated[str, typer.Option()]) -> None:
    """Make EMAIL an admin of an organisation, which is created if it is new."""
    try:
        email = TypeAdapter(Email).validate_python(email)
    except ValidationError as error:
        raise typer.BadParameter(f"{email!r} is not an email address") from error
    organisation_name = organisation.strip()
    if not organisation_name:
        raise typer.BadParameter("--organisation is empty")
    with create_session_factory(DatabaseSettings().database_url).begin() as session:
        grant_admin(session, email=email, organisation_name=organisation_name)
    typer.echo(f"{email} is an admin of {organisation_name}")


@cli.command("export-openapi")
def run_export_openapi() -> None:
    """Print the OpenAPI file."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
