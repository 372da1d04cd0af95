"""Last-write-wins merging of project edits, by field group. No function here queries the database."""

from datetime import UTC, datetime, timedelta
from typing import Any

from liftelier.clock import get_current_time
from liftelier.models.projects import SIZE_FIELDS, Project, ProjectStatus
from liftelier.services.hashing import compute_hash

Changes = dict[str, Any]

# An edit replaces a whole group. Every other field is a group of its own, named after the field.
FIELDS_BY_GROUP = {
    "door": ("door_option_id", "door_finish"),
    "ceiling": ("ceiling_option_id", "ceiling_upload_id", "print_transform"),
    "size": SIZE_FIELDS,
}
GROUPS_BY_FIELD = {field: group for group, fields in FIELDS_BY_GROUP.items() for field in fields}
FINISH_GROUP = "status"
THUMBNAIL_GROUP = "thumbnail_file_id"
# These do not advance `updated_at`.
BOOKKEEPING_GROUPS = {"current_step", THUMBNAIL_GROUP}
NON_DESIGN_GROUPS = {"name", "notes", "lights_on", FINISH_GROUP, *BOOKKEEPING_GROUPS}
# A phone repeats only its latest request, so a short history is enough.
CLAMPED_EDIT_HISTORY_LENGTH = 50
EDIT_HASH_LENGTH = 16


def resolve_edit_time(project: Project, updated_at: datetime, changes: Changes) -> datetime | None:
    """Return the time at which the edit counts, or None for the repeat of a clamped edit.

    A future `updated_at` is clamped to the present. Clamping its repeat would yield a later time and
    overwrite the edits made in between, so clamped edits are recorded on `project`.
    """
    edit_hash = compute_hash(repr((updated_at.isoformat(), sorted(changes.items()))))[:EDIT_HASH_LENGTH]
    if edit_hash in project.clamped_edit_hashes:
        return None
    now = get_current_time()
    if updated_at <= now:
        return updated_at.astimezone(UTC)
    project.clamped_edit_hashes = [*project.clamped_edit_hashes, edit_hash][-CLAMPED_EDIT_HISTORY_LENGTH:]
    # Consecutive clamped edits keep their order even if the server's clock does not advance between them.
    return max(now, _get_latest_time(project, set(project.group_timestamps)) + timedelta.resolution)


def select_newer_changes(project: Project, changes: Changes, edit_time: datetime) -> Changes:
    """Return the part of `changes` that wins the merge, with null for the absent fields of each group."""
    newer_changes: Changes = {}
    for group in _get_groups(changes):
        competing_groups = {group}
        if group == THUMBNAIL_GROUP:
            # A thumbnail rendered before the latest design edit shows another design.
            competing_groups |= _get_edited_design_groups(project)
        if edit_time > _get_latest_time(project, competing_groups):
            newer_changes |= {field: changes.get(field) for field in FIELDS_BY_GROUP.get(group, [group])}
    return newer_changes


def apply_changes(project: Project, changes: Changes, edit_time: datetime) -> None:
    groups = _get_groups(changes)
    if groups - NON_DESIGN_GROUPS:
        project.thumbnail_file_id = None
    if groups - BOOKKEEPING_GROUPS:
        project.updated_at = max(project.updated_at, edit_time)
    for field, value in changes.items():
        setattr(project, field, value)
    project.group_timestamps = project.group_timestamps | dict.fromkeys(groups, edit_time.isoformat())
    project.status = ProjectStatus.COMPLETE if _is_complete(project) else ProjectStatus.DRAFT


def _is_complete(project: Project) -> bool:
    ceiling_id = project.ceiling_option_id or project.ceiling_upload_id
    return (
        all([project.door_option_id, project.wall_option_id, ceiling_id, project.floor_option_id])
        and FINISH_GROUP in project.group_timestamps
        and _get_latest_time(project, _get_edited_design_groups(project))
        <= _get_latest_time(project, {FINISH_GROUP})
    )


def _get_groups(changes: Changes) -> set[str]:
    return {GROUPS_BY_FIELD.get(field, field) for field in changes}


def _get_edited_design_groups(project: Project) -> set[str]:
    return project.group_timestamps.keys() - NON_DESIGN_GROUPS


def _get_latest_time(project: Project, groups: set[str]) -> datetime:
    """Return the newest timestamp of `groups`. An unedited group has the project's creation time."""
    edited_groups = project.group_timestamps.keys() & groups
    return max(
        (datetime.fromisoformat(project.group_timestamps[group]) for group in edited_groups),
        default=project.created_at,
    )
