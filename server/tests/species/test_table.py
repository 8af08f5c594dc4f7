import unicodedata

import pytest

from shoalbook.species.table import SpeciesTableError, parse_species_table

HEADER = "aphia_id,scientific_name,common_name,other_names,family,rank,group\n"
ROW = "282054,Paralabrax clathratus,Kelp bass,Calico|Cabrilla sargacéra,Serranidae,Species,fish\n"
TABLE = HEADER + ROW


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("\ufeff" + TABLE, id="byte-order mark"),
        pytest.param(TABLE.replace("\n", "\r\n"), id="Windows line ends"),
        pytest.param(TABLE.replace(",", " , ").replace("|", " | "), id="stray spaces"),
        pytest.param(TABLE.replace(" ", "\u00a0"), id="non-breaking spaces"),
        pytest.param(unicodedata.normalize("NFD", TABLE), id="decomposed accents"),
        pytest.param(f"\n{HEADER},,,,,,\n\n{ROW}\n", id="empty rows"),
        pytest.param(TABLE.replace("\n", ",\n"), id="trailing commas"),
        pytest.param(HEADER.upper() + ROW.replace("fish", "Fish"), id="capitals"),
        pytest.param(TABLE + ROW, id="repeated row"),
    ],
)
def test_variant_gives_the_same_rows(text):
    assert parse_species_table(text.encode()) == parse_species_table(TABLE.encode())


def test_empty_optional_cells_have_no_value():
    [row] = parse_species_table(f"{HEADER}127405,Mola mola,,,,Species,fish".encode())

    assert (row.common_name, row.other_names, row.family) == (None, [], None)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "line 1: the comma-separated header"),
        (HEADER.encode(), "line 1: no species follows"),
        (TABLE.encode("cp1252"), "line 2: the text is not UTF-8"),
        (TABLE.replace(",", ";").encode(), "line 1: the comma-separated header"),
        (TABLE.replace("rank", "level").encode(), "line 1: .* rank once"),
        (TABLE.replace("282054", "28x").encode(), "line 2: aphia_id is '28x'"),
        (TABLE.replace("fish", "bird").encode(), "line 2: group is 'bird'"),
        (TABLE.replace("Species", "").encode(), "line 2: rank is '': Field required"),
        (TABLE.replace("Kelp bass", "Bass, kelp").encode(), "line 2: 8 cells under 7 columns"),
        (TABLE.replace("Kelp", '"Kelp').encode(), "line 2: malformed CSV"),
        (f"{TABLE}\n{ROW.replace('Kelp', 'Sand')}".encode(), "line 4: aphia_id 282054 has other"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_error_names_the_line_and_the_cause(content, expected_message):
    with pytest.raises(SpeciesTableError, match=expected_message):
        parse_species_table(content)
