from http import HTTPStatus
from uuid import UUID

from liftelier.models.projects import Project
from liftelier.routes.authentication import get_current_identity
from liftelier.routes.blueprint import Blueprint, get_creation_status
from liftelier.schemas.projects import NewProjectSchema, ProjectEditSchema, ProjectListSchema, ProjectSchema
from liftelier.services.projects import project_lifecycle
from liftelier.services.projects.project_inputs import NewProject, ProjectEdit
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
@blueprint.response(204)
def delete_project(project_id: UUID) -> None:
    """Delete a project and its files."""
    project_lifecycle.delete_project(get_current_identity(), project_id)
