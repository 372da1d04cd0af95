import click
from flask import Flask
from flask.cli import AppGroup

from liftelier.errors import ApiError
from liftelier.services import accounts, catalog_loading, database

database_commands = AppGroup("db", help="Manage the database schema.")
catalog_commands = AppGroup("catalog", help="Manage the catalog.")
staff_commands = AppGroup("staff", help="Manage staff accounts.")


def register_commands(app: Flask) -> None:
    for group in (database_commands, catalog_commands, staff_commands):
        app.cli.add_command(group)


@database_commands.command("upgrade")
def upgrade_database() -> None:
    """Apply pending migrations."""
    database.apply_migrations()
    click.echo("The database schema is up to date.")


@catalog_commands.command("load")
def load_catalog() -> None:
    """Add the missing entries of the starter catalog. Existing entries are not changed."""
    click.echo(f"Added {catalog_loading.load_starter_catalog()} catalog entries.")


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
    try:
        user = accounts.set_staff_role(phone, is_staff=is_staff)
    except ApiError as error:
        raise click.ClickException(error.message) from error
    click.echo(f"{user.phone} is {'staff' if is_staff else 'not staff'}.")
