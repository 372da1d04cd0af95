"""Last-write-wins merging of project edits, by field group. No function here queries the database."""

from datetime import UTC, datetime, timedelta

from liftelier.clock import get_current_time
from liftelier.models.project_fields import FieldKind
from liftelier.models.projects import PROJECT_FIELDS, Project, ProjectStatus, WallSide
from liftelier.services.hashing import compute_hash
from liftelier.services.projects.project_inputs import FieldValues, ProjectDeletion, ProjectEdit

STATUS_GROUP = PROJECT_FIELDS["status"].group
THUMBNAIL_GROUP = PROJECT_FIELDS["thumbnail_file_id"].group
DESIGN_GROUPS = {field.group for field in PROJECT_FIELDS.values() if field.kind is FieldKind.DESIGN}
AUXILIARY_GROUPS = {field.group for field in PROJECT_FIELDS.values() if field.kind is FieldKind.AUXILIARY}
# A phone repeats only its latest request, so a short history is enough.
CLAMPED_EDIT_HISTORY_LENGTH = 50
EDIT_HASH_LENGTH = 16
CLOCK_TOLERANCE = timedelta(minutes=1)


def resolve_edit_time(project: Project, edit: ProjectEdit) -> datetime | None:
    """Return the time at which the edit counts, or None for the repeat of a clamped edit.

    A future `updated_at` is clamped to the present. Clamping its repeat would yield a later time and
    overwrite the edits made in between, so clamped edits are recorded on `project`.
    """
    edit_hash = _compute_edit_hash(edit)
    if edit_hash in project.clamped_edit_hashes:
        return None
    now = get_current_time()
    if edit.updated_at <= now:
        return edit.updated_at.astimezone(UTC)
    project.clamped_edit_hashes = [*project.clamped_edit_hashes, edit_hash][-CLAMPED_EDIT_HISTORY_LENGTH:]
    # Consecutive clamped edits keep their order even if the server's clock does not advance between them.
    return max(now, _get_latest_time(project, set(project.group_timestamps)) + timedelta.resolution)


def resolve_deletion_time(deletion: ProjectDeletion) -> datetime | None:
    """Return the time at which the deletion counts, or None if it is unconditional.

    A fast clock does not tell whether the deletion followed other edits, so it overrides only those seen.
    """
    is_clock_fast = deletion.updated_at and deletion.updated_at > get_current_time() + CLOCK_TOLERANCE
    return deletion.last_seen_at if is_clock_fast and deletion.last_seen_at else deletion.updated_at


def select_newer_changes(project: Project, changes: FieldValues, edit_time: datetime) -> FieldValues:
    """Return the part of `changes` that wins the merge, with null for the absent fields of each group."""
    newer_groups = set()
    for group in _get_groups(changes):
        competing_groups = {group}
        if group == THUMBNAIL_GROUP:
            # A thumbnail rendered before the latest design edit shows another design.
            competing_groups |= DESIGN_GROUPS
        if edit_time > _get_latest_time(project, competing_groups):
            newer_groups.add(group)
    return {name: changes.get(name) for name, field in PROJECT_FIELDS.items() if field.group in newer_groups}


def apply_changes(project: Project, changes: FieldValues, edit_time: datetime) -> None:
    groups = _get_groups(changes)
    if groups & DESIGN_GROUPS:
        project.thumbnail_file_id = None
    if groups - AUXILIARY_GROUPS:
        project.updated_at = max(project.updated_at, edit_time)
    for field, value in changes.items():
        setattr(project, field, value)
    project.group_timestamps = project.group_timestamps | dict.fromkeys(groups, edit_time.isoformat())
    project.status = ProjectStatus.COMPLETE if _is_complete(project) else ProjectStatus.DRAFT


def _compute_edit_hash(edit: ProjectEdit) -> str:
    """Projects store this hash, so the repr of a field's value must not change between releases."""
    return compute_hash(repr((edit.updated_at.isoformat(), sorted(edit.changes.items()))))[:EDIT_HASH_LENGTH]


def _is_complete(project: Project) -> bool:
    return (
        _has_all_surfaces(project)
        and STATUS_GROUP in project.group_timestamps
        and _get_latest_time(project, DESIGN_GROUPS) <= _get_latest_time(project, {STATUS_GROUP})
    )


def _has_all_surfaces(project: Project) -> bool:
    wall_overrides = {
        WallSide.LEFT: project.left_wall_option_id,
        WallSide.REAR: project.rear_wall_option_id,
        WallSide.RIGHT: project.right_wall_option_id,
    }
    wall_ids = [
        override_id or project.wall_option_id
        for side, override_id in wall_overrides.items()
        if side is not project.second_entrance_wall
    ]
    ceiling_id = project.ceiling_option_id or project.ceiling_upload_id
    return all([project.door_option_id, *wall_ids, ceiling_id, project.floor_option_id])


def _get_groups(changes: FieldValues) -> set[str]:
    return {PROJECT_FIELDS[name].group for name in changes}


def _get_latest_time(project: Project, groups: set[str]) -> datetime:
    """Return the newest timestamp of `groups`. An unedited group has the project's creation time."""
    edited_groups = project.group_timestamps.keys() & groups
    return max(
        (datetime.fromisoformat(project.group_timestamps[group]) for group in edited_groups),
        default=project.created_at,
    )
