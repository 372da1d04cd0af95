import sys
from collections import Counter
from pathlib import Path
from typing import Any

import click
from flask import Flask
from flask.cli import AppGroup
from sqlalchemy.exc import OperationalError, ProgrammingError

from liftelier.errors import ApiError
from liftelier.schemas.catalog_csv.reading import read_catalog_file
from liftelier.schemas.catalog_csv.writing import write_catalog_file
from liftelier.services.accounts import users
from liftelier.services.catalog import catalog_export, catalog_import, catalog_listing, catalog_loading
from liftelier.services.catalog.catalog_import import CatalogFileError
from liftelier.services.catalog.catalog_loading import Outcome

CATALOG_FILE_NAME = "catalog.csv"


class CommandGroup(AppGroup):
    """Reports the failures that an operator can correct in one line instead of a traceback."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except ApiError as error:
            raise click.ClickException(error.message) from error
        except (CatalogFileError, OSError) as error:
            raise click.ClickException(str(error)) from error
        except (OperationalError, ProgrammingError) as error:
            reason = str(error.orig).splitlines()[0]
            message = f"Cannot use the database; check DATABASE_URL and run `flask db upgrade` ({reason})."
            raise click.ClickException(message) from error


database_commands = CommandGroup("db", help="Manage the database schema.")
catalog_commands = CommandGroup("catalog", help="Manage the catalog.")
staff_commands = CommandGroup("staff", help="Manage staff accounts.")


def register_commands(app: Flask) -> None:
    for group in (database_commands, catalog_commands, staff_commands):
        app.cli.add_command(group)


@database_commands.command("upgrade")
def upgrade_database() -> None:
    """Apply pending migrations."""
    # A module-level import would load Alembic in every worker.
    from liftelier.services.schema_migration import apply_migrations

    apply_migrations()
    click.echo("The database schema is up to date.")


@catalog_commands.command("load")
def load_catalog() -> None:
    """Add and update the entries of the starter catalog. Staff's edits are kept."""
    click.echo(f"Starter entries: {format_outcomes(catalog_loading.load_starter_catalog())}.")


@catalog_commands.command("import")
@click.argument("csv_file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--dry-run", "is_dry_run", is_flag=True, help="Validate the file and save nothing.")
def import_catalog(csv_file: Path, is_dry_run: bool) -> None:
    """Add the options in CSV_FILE, or update those with the same code."""
    catalog_file = read_catalog_file(csv_file)
    if catalog_file.ignored_columns:
        click.echo(f"Ignoring the columns {', '.join(catalog_file.ignored_columns)}.", err=True)
    rows = catalog_file.valid_rows
    with click.progressbar(
        length=len(rows), label="Importing options", show_pos=True, file=sys.stderr
    ) as progress_bar:
        outcomes = catalog_import.import_options(
            rows, catalog_file.errors, progress_bar.update, is_dry_run=is_dry_run
        )
    click.echo(f"Options: {format_outcomes(outcomes)}.")
    if is_dry_run:
        click.echo("Nothing was saved, because of --dry-run.")


@catalog_commands.command("export")
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
def export_catalog(output_directory: Path) -> None:
    """Write catalog.csv and its textures to OUTPUT_DIRECTORY."""
    csv_path = output_directory / CATALOG_FILE_NAME
    if csv_path.exists():
        raise click.ClickException(f"{csv_path} exists. Move it, or choose another directory.")
    options = catalog_listing.list_options()
    with click.progressbar(
        options, label="Exporting options", show_pos=True, file=sys.stderr
    ) as tracked_options:
        rows = catalog_export.export_textures(tracked_options, output_directory)
    write_catalog_file(csv_path, rows)
    click.echo(f"Wrote {len(rows)} options to {csv_path}.")


def format_outcomes(outcomes: Counter[Outcome]) -> str:
    return ", ".join(f"{outcomes[outcome]} {outcome.name.lower()}" for outcome in Outcome)


@staff_commands.command("grant")
@click.argument("phone")
def grant_staff_role(phone: str) -> None:
    """Make PHONE a staff account, creating the account if needed."""
    set_staff_role(phone, is_staff=True)


@staff_commands.command("revoke")
@click.argument("phone")
def revoke_staff_role(phone: str) -> None:
    """Remove the staff role from PHONE."""
    set_staff_role(phone, is_staff=False)


def set_staff_role(phone: str, *, is_staff: bool) -> None:
    user = users.set_staff_role(phone, is_staff=is_staff)
    click.echo(f"{user.phone} is {'staff' if is_staff else 'not staff'}.")
