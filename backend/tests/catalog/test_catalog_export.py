import csv

import pytest

from tests.support.factories import OptionFactory

pytestmark = pytest.mark.usefixtures("blank_thumbnails")


@pytest.fixture
def export_rows(run_command, tmp_path):
    def export_and_read_rows():
        assert run_command("catalog", "export", str(tmp_path)).exit_code == 0
        with (tmp_path / "catalog.csv").open(encoding="utf-8-sig", newline="") as file:
            return list(csv.DictReader(file))

    return export_and_read_rows


def test_export_of_the_starter_catalog_imports_with_no_change(
    run_command, export_rows, list_options, tmp_path
):
    run_command("catalog", "load")
    options = list_options()
    export_rows()

    result = run_command("catalog", "import", str(tmp_path / "catalog.csv"))

    assert result.stdout == f"Options: 0 added, 0 updated, {len(options)} unchanged.\n"
    assert list_options() == options


@pytest.mark.parametrize("text", ["=1+1", "+44", "-A\xa0B", "@SUM(A1)", "'=quoted", "007", "MAR-01"])
def test_text_that_a_spreadsheet_would_convert_survives(
    run_command, create_option, export_rows, tmp_path, text
):
    create_option(code=text, name=text, textureFileId=None)

    (row,) = export_rows()

    assert (row["code"], row["name"]) == (f"'{text}", f"'{text}")
    assert "1 unchanged" in run_command("catalog", "import", str(tmp_path / "catalog.csv")).stdout


def test_color_is_exported_only_where_it_differs_from_the_texture(create_option, upload_texture, export_rows):
    create_option(code="A", textureFileId=upload_texture("#505050"), baseColor="#505050")
    create_option(code="B", textureFileId=upload_texture("#505050"), baseColor="#D4AF5F")

    assert [row["baseColor"] for row in export_rows()] == ["", "#D4AF5F"]


def test_own_materials_are_not_exported(user, export_rows):
    OptionFactory(owner_id=user.id)

    assert export_rows() == []


def test_export_does_not_overwrite_a_file(run_command, tmp_path):
    (tmp_path / "catalog.csv").write_text("edited")

    result = run_command("catalog", "export", str(tmp_path))

    assert (result.exit_code, (tmp_path / "catalog.csv").read_text()) == (1, "edited")
