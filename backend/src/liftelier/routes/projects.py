from http import HTTPStatus
from uuid import UUID

from flask import Response

from liftelier.models.projects import Project
from liftelier.routes.authentication import get_current_identity
from liftelier.routes.blueprint import Blueprint, get_creation_status
from liftelier.schemas.projects import (
    NewProjectSchema,
    ProjectDeletionSchema,
    ProjectEditSchema,
    ProjectListQuerySchema,
    ProjectListSchema,
    ProjectSchema,
)
from liftelier.services.projects import project_lifecycle, project_listing
from liftelier.services.projects.project_inputs import NewProject, ProjectDeletion, ProjectEdit
from liftelier.services.projects.project_listing import ProjectList

blueprint = Blueprint("projects", __name__)


@blueprint.get("/projects")
@blueprint.arguments(ProjectListQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, ProjectListSchema)
@blueprint.alt_response(204, description="The list has not changed.", success=True)
def list_projects(since: str | None = None) -> ProjectList | Response:
    """List the caller's projects, most recently updated first."""
    return project_listing.list_projects(get_current_identity(), since) or Response(
        status=HTTPStatus.NO_CONTENT
    )


@blueprint.post("/projects")
@blueprint.arguments(NewProjectSchema())
@blueprint.response(201, ProjectSchema)
@blueprint.alt_response(200, schema=ProjectSchema, description="The project already exists.", success=True)
def create_project(new_project: NewProject) -> tuple[Project, HTTPStatus]:
    """Create a project."""
    project, is_created = project_lifecycle.create_project(get_current_identity(), new_project)
    return project, get_creation_status(is_created)


@blueprint.patch("/projects/<uuid:project_id>")
@blueprint.arguments(ProjectEditSchema())
@blueprint.response(200, ProjectSchema)
def edit_project(edit: ProjectEdit, project_id: UUID) -> Project:
    """Merge an edit into a project. The newest timestamp wins in each field group."""
    return project_lifecycle.edit_project(get_current_identity(), project_id, edit)


@blueprint.delete("/projects/<uuid:project_id>")
@blueprint.arguments(ProjectDeletionSchema(), location="query")
@blueprint.response(204)
def delete_project(deletion: ProjectDeletion, project_id: UUID) -> None:
    """Delete a project and the files that nothing else links."""
    project_lifecycle.delete_project(get_current_identity(), project_id, deletion)
