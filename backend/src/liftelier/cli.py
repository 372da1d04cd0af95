from typing import Any

import click
from flask import Flask
from flask.cli import AppGroup
from sqlalchemy.exc import OperationalError, ProgrammingError

from liftelier.errors import ApiError
from liftelier.services import database
from liftelier.services.accounts import users
from liftelier.services.catalog import catalog_loading


class CommandGroup(AppGroup):
    """Reports the failures that an operator can correct in one line instead of a traceback."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except ApiError as error:
            raise click.ClickException(error.message) from error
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
    user = users.set_staff_role(phone, is_staff=is_staff)
    click.echo(f"{user.phone} is {'staff' if is_staff else 'not staff'}.")
