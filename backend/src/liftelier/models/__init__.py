"""SQLAlchemy models. Importing the package registers every table."""

from liftelier.models import accounts, catalog, counters, files, projects, revisions, tickets

__all__ = ["accounts", "catalog", "counters", "files", "projects", "revisions", "tickets"]
