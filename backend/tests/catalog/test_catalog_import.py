import pytest
from PIL import Image

from liftelier.schemas.catalog_csv.reading import read_catalog_file
from liftelier.services.catalog import catalog_import, catalog_thumbnails
from tests.support.factories import OptionFactory
from tests.support.images import decode_image

HEADER = "code,name,surface,texture,textureWidthMm,massKgPerM2"
ROW = "WL-90,Chêne fumé,wall,oak.png,1200,9.5"
GRAY_LEVELS = [200, 40, 160, 80, 120]
EXPECTED_OPTION = {
    "code": "WL-90",
    "name": "Chêne fumé",
    "surface": "wall",
    "baseColor": "#646464",
    "textureWidthMm": 1200,
    "massKgPerM2": 9.5,
}
EQUIVALENT_FILES = {
    "clean": f"{HEADER}\n{ROW}\n",
    "byte order mark and CRLF": f"\ufeff{HEADER}\r\n{ROW}\r\n",
    "semicolons and decimal commas": f"{HEADER.replace(',', ';')}\nWL-90;Chêne fumé;wall;oak.png;1.200;9,5",
    "tabs": f"{HEADER}\n{ROW}".replace(",", "\t"),
    "formatted numbers": f'{HEADER}\nWL-90,Chêne fumé,wall,oak.png,"1,200.00",9.500',
    "typed header": f"Code, NAME ,Surface,Texture,Texture width (mm),mass_kg_per_m2\n{ROW}",
    "typed values": f"{HEADER}\n WL-90 , Chêne fumé , Wall , .\\oak.png , 1 200 , 9.5",
    "title and empty rows": f'"Finishes, 2025",,\n\n{HEADER}\n,,,,,\n{ROW}\n\n',
    "extra column": f"{HEADER},Remarks\n{ROW},Ask Asha",
    "no-break space": f"{HEADER}\n{ROW}".replace(" ", "\xa0"),
    "empty columns": f",{HEADER},,\n,{ROW},,",
}


@pytest.mark.parametrize("text", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_file_as_a_spreadsheet_saves_it_gives_the_same_option(import_text, list_options, text):
    assert import_text(text).stdout == "Options: 1 added, 0 updated, 0 unchanged.\n"
    assert EXPECTED_OPTION.items() <= list_options()[0].items()


def test_known_code_updates_only_the_columns_in_the_file(import_text, create_option, list_options):
    option = create_option(code="WL-90", fireClass="A1", description="Dark oak.").json

    import_text("code,priceBand,fireClass\nWL-90,3,")

    assert list_options() == [option | {"priceBand": 3, "fireClass": None}]


def test_second_import_changes_nothing(import_text):
    import_text(f"{HEADER}\n{ROW}")

    assert import_text(f"{HEADER}\n{ROW}").stdout == "Options: 0 added, 0 updated, 1 unchanged.\n"


def test_color_without_a_texture_is_a_plain_color(import_text, list_options):
    import_text("code,name,surface,Base colour\nFL-90,Terracotta,floor,B4603F")

    assert {"baseColor": "#B4603F", "isPlainColor": True}.items() <= list_options()[0].items()


def test_import_does_not_match_an_own_material(client, user, import_text):
    OptionFactory(owner_id=user.id, code="WL-90", name="My marble")

    import_text(f"{HEADER}\n{ROW}")

    assert client.get("/materials").json["items"][0]["name"] == "My marble"


@pytest.fixture
def three_batch_file(tmp_path, monkeypatch):
    """A file of walls, each with a texture of its own gray level, which its thumbnail repeats."""
    monkeypatch.setattr(catalog_import, "BATCH_ROW_COUNT", 2)
    monkeypatch.setattr(catalog_thumbnails, "render_option_thumbnail", lambda texture, **_arguments: texture)
    for level in GRAY_LEVELS:
        Image.new("L", (8, 8), level).save(tmp_path / f"{level}.png")
    rows = [f"WL-{level},Gray,wall,{level}.png,," for level in GRAY_LEVELS]
    (tmp_path / "catalog.csv").write_text("\n".join([HEADER, *rows]))
    return tmp_path / "catalog.csv"


@pytest.mark.parametrize("field", ["textureFileId", "thumbnailFileId"])
def test_options_keep_their_order_and_own_images(client, run_command, list_options, three_batch_file, field):
    run_command("catalog", "import", str(three_batch_file))

    images = [decode_image(client.download_file(option[field]).data) for option in list_options()]
    assert [image.getpixel((0, 0))[0] for image in images] == GRAY_LEVELS


def test_no_option_keeps_its_texture_as_thumbnail(run_command, list_options, three_batch_file):
    run_command("catalog", "import", str(three_batch_file))

    assert {option["thumbnailFileId"] == option["textureFileId"] for option in list_options()} == {False}


def test_progress_is_reported_for_each_batch(app, three_batch_file):
    rows = read_catalog_file(three_batch_file).valid_rows
    row_counts = []

    with app.app_context():
        catalog_import.import_options(rows, [], row_counts.append, is_dry_run=False)

    assert row_counts == [2, 2, 1]


def test_dry_run_reports_and_saves_nothing(import_text, list_options, media_directory):
    result = import_text(f"{HEADER}\n{ROW}", "--dry-run")

    assert "1 added" in result.stdout
    assert (list_options(), list(media_directory.iterdir())) == ([], [])


def test_every_bad_row_is_reported_and_nothing_is_imported(import_text, list_options, media_directory):
    result = import_text(f"{HEADER}\n{ROW}\n\nA,,wall,oak.png,,\nB,Ash,wall,oak.png,60 cm,")

    assert result.exit_code == 1
    assert result.stderr.splitlines()[-2:] == [
        "Line 4, column name: Required, because no option has the code A.",
        "Line 5, column textureWidthMm: Must be a number without a unit. Found '60 cm'.",
    ]
    assert (list_options(), list(media_directory.iterdir())) == ([], [])


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "No header row found"),
        (f"{HEADER},prise\n{ROW},3", "Line 1, column prise: Unknown column"),
        ("code,name,Width\nA,Ash,600", "If it is textureWidthMm, give it that name"),
        (f"{HEADER},Name\n{ROW},Ash", "Line 1, column Name: The header has this column twice"),
        (f"{HEADER}\n{ROW}\n{ROW.lower()}", "Line 3, column code: wl-90 is also on line 2"),
        (f"{HEADER}\nA,Ash,wall,oak.png,600,9,5", "Line 2, column 7: This column has no header"),
        (f'{HEADER}\nA,"Ash,wall,oak.png,,\n{ROW}', "Line 2: A quotation mark is unclosed"),
        (f"{HEADER}\nA,Ash,wall,ash.png,,", "Line 2, column texture: No such file"),
        (f"{HEADER}\nA,Ash,wall,../oak.png,,", "Line 2, column texture: Must be inside the directory"),
        (f"{HEADER}\nA,Ash,wall,catalog.csv,,", "neither JPEG nor PNG"),
        (f"{HEADER}\nA,Ash,wall,,,", "Line 2, column baseColor: Required for an option without a texture"),
        (f"{HEADER}\nA,Ash,door,oak.png,,", "Line 2, column finishes: A door needs at least one finish"),
    ],
)
def test_invalid_file_is_refused_with_its_cause(import_text, text, expected_message):
    result = import_text(text)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_legacy_encoding_is_refused_with_its_remedy(import_text):
    assert 'Save it as "CSV UTF-8"' in import_text(f"{HEADER}\n{ROW}", encoding="cp1252").stderr
