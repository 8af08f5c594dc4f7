import pytest
from typer.testing import CliRunner

from shoalbook.cli import cli

HEADER = "aphia_id,scientific_name,common_name,other_names,family,rank,group\n"
SUNFISH = "127405,Mola mola,Ocean sunfish,Mola|Pez luna,Molidae,Species,fish\n"
BLUE_WHALE = "137090,Balaenoptera musculus,Blue whale,,Balaenopteridae,Species,whale\n"


@pytest.fixture
def run_import(database_url, tmp_path):
    """Return a function that imports `rows`, or else the bundled table."""

    def invoke_command(rows=None):
        arguments = ["import-species"]
        if rows:
            path = tmp_path / "species.csv"
            path.write_text(HEADER + rows)
            arguments.append(str(path))
        return CliRunner().invoke(cli, arguments, env={"DATABASE_URL": database_url})

    return invoke_command


def list_species(client, user):
    return client.get("/species", headers=user.headers).json()["species"]


def test_bundled_table_is_the_default(client, user, run_import):
    assert run_import().output == "Imported 2157 species\n"
    assert len(list_species(client, user)) == 2157


def test_imported_species_is_served_with_every_field(client, user, run_import):
    run_import(SUNFISH)

    assert list_species(client, user) == [
        {
            "id": 127405,
            "scientificName": "Mola mola",
            "commonName": "Ocean sunfish",
            "otherNames": ["Mola", "Pez luna"],
            "family": "Molidae",
            "rank": "Species",
            "group": "fish",
        }
    ]


def test_second_import_updates_its_species_and_keeps_the_others(client, user, run_import):
    run_import(SUNFISH + BLUE_WHALE)

    run_import(SUNFISH.replace("Ocean", "Common"))

    names = [species["commonName"] for species in list_species(client, user)]
    assert names == ["Blue whale", "Common sunfish"]


def test_invalid_row_imports_nothing_and_names_its_line(client, user, run_import):
    result = run_import(SUNFISH + BLUE_WHALE.replace("137090", ""))

    assert result.exit_code == 1
    assert "line 3: aphia_id" in result.stderr
    assert list_species(client, user) == []


def test_species_list_requires_a_token(client):
    assert client.get("/species").status_code == 401
