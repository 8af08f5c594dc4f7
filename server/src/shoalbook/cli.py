"""Operator commands."""

import json
from pathlib import Path
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from shoalbook.account.deletion import ErasureError, process_deletions
from shoalbook.api import create_api
from shoalbook.database import create_session_factory
from shoalbook.logs import configure_logging
from shoalbook.media.store import MediaStore
from shoalbook.organisations.service import grant_admin
from shoalbook.schemas import Email
from shoalbook.settings import DatabaseSettings, StorageSettings, load_settings
from shoalbook.species.service import BUNDLED_TABLE_PATH, import_species
from shoalbook.species.table import SpeciesTableError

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
    with create_session_factory(load_settings(DatabaseSettings).database_url).begin() as session:
        grant_admin(session, email=email, organisation_name=organisation_name)
    typer.echo(f"{email} is an admin of {organisation_name}")


@cli.command("import-species")
def run_import_species(
    file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, show_default="the bundled table")
    ] = BUNDLED_TABLE_PATH,
) -> None:
    """Add or update species from the CSV table FILE."""
    try:
        with create_session_factory(
            load_settings(DatabaseSettings).database_url
        ).begin() as session:
            species_count = import_species(session, path=file)
    except SpeciesTableError as error:
        typer.echo(f"{file}: {error}", err=True)
        raise typer.Exit(1) from error
    typer.echo(f"Imported {species_count} species")


@cli.command("process-deletions")
def run_process_deletions() -> None:
    """Erase the accounts whose deletion is pending, as the worker does."""
    settings = load_settings(StorageSettings)
    configure_logging()
    try:
        erased_count = process_deletions(
            create_session_factory(settings.database_url), MediaStore(settings.media_directory)
        )
    except ErasureError as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error
    typer.echo(f"Accounts erased: {erased_count}")


@cli.command("export-openapi")
def run_export_openapi() -> None:
    """Print the OpenAPI file."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
