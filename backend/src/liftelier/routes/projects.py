from datetime import datetime
from http import HTTPStatus
from typing import Any
from uuid import UUID

from liftelier.models.projects import Project
from liftelier.routes.authentication import get_current_identity
from liftelier.routes.blueprint import Blueprint, get_creation_status
from liftelier.schemas.projects import NewProjectSchema, ProjectEditSchema, ProjectListSchema, ProjectSchema
from liftelier.services.projects import project_lifecycle
from liftelier.services.projects.project_lifecycle import ProjectList

blueprint = Blueprint("projects", __name__)


@blueprint.get("/projects")
@blueprint.response(200, ProjectListSchema)
def list_projects() -> ProjectList:
    """List the caller's projects, most recently updated first."""
    return project_lifecycle.list_projects(get_current_identity())


@blueprint.post("/projects")
@blueprint.arguments(NewProjectSchema())
@blueprint.response(201, ProjectSchema)
@blueprint.alt_response(200, schema=ProjectSchema, description="The project already exists.", success=True)
def create_project(values: dict[str, Any]) -> tuple[Project, HTTPStatus]:
    """Create a project."""
    project, is_created = project_lifecycle.create_project(get_current_identity(), values)
    return project, get_creation_status(is_created)


@blueprint.patch("/projects/<uuid:project_id>")
@blueprint.arguments(ProjectEditSchema(), as_kwargs=True)
@blueprint.response(200, ProjectSchema)
def edit_project(project_id: UUID, updated_at: datetime, **changes: Any) -> Project:
    """Merge an edit into a project. The newest timestamp wins in each field group."""
    return project_lifecycle.edit_project(get_current_identity(), project_id, updated_at, changes)


@blueprint.delete("/projects/<uuid:project_id>")
@blueprint.response(204)
def delete_project(project_id: UUID) -> None:
    """Delete a project and its files."""
    project_lifecycle.delete_project(get_current_identity(), project_id)
