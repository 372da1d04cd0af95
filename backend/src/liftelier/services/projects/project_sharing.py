"""SQL conditions for what staff may see of a designer's live project."""

from sqlalchemy import ColumnElement, and_

from liftelier.models.catalog import SURFACES_BY_OPTION_FIELD, CatalogOption
from liftelier.models.projects import Project
from liftelier.models.tickets import Ticket


def is_project_shared_by_ticket() -> ColumnElement[bool]:
    return and_(Ticket.project_id == Project.id, Ticket.is_project_shared)


def is_option_in_project() -> ColumnElement[bool]:
    return CatalogOption.id.in_([getattr(Project, field) for field in SURFACES_BY_OPTION_FIELD])
