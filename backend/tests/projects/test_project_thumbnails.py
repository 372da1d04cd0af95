from tests.support.factories import ProjectFactory
from tests.support.projects import edit_project, format_timestamp
from tests.support.responses import get_invalid_fields


def upload_thumbnail(client, project):
    return client.create_file("projectThumbnail", project_id=project.id)


def list_stored_ids(media_directory):
    return {path.stem for path in media_directory.iterdir()}


def test_thumbnail_does_not_advance_updated_at(client, project):
    thumbnail_id = upload_thumbnail(client, project)

    response = edit_project(client, project.id, thumbnailFileId=thumbnail_id)

    assert (response.json["thumbnailFileId"], response.json["updatedAt"]) == (
        thumbnail_id,
        format_timestamp(0),
    )


def test_new_thumbnail_deletes_the_previous_one(client, project, media_directory):
    edit_project(client, project.id, second=1, thumbnailFileId=upload_thumbnail(client, project))
    thumbnail_id = upload_thumbnail(client, project)

    edit_project(client, project.id, second=2, thumbnailFileId=thumbnail_id)

    assert list_stored_ids(media_directory) == {thumbnail_id}


def test_repeated_uploads_replace_each_other_only(client, project, media_directory):
    print_id = client.create_file("ceilingPrint", project_id=project.id)
    selected_id = upload_thumbnail(client, project)
    edit_project(client, project.id, thumbnailFileId=selected_id)

    uploaded_ids = [upload_thumbnail(client, project) for _ in range(3)]

    assert list_stored_ids(media_directory) == {print_id, selected_id, uploaded_ids[-1]}


def test_design_change_deletes_the_thumbnail(client, project, media_directory):
    edit_project(client, project.id, second=1, thumbnailFileId=upload_thumbnail(client, project))

    edit_project(client, project.id, second=2, mirrorStyle="full")

    assert list_stored_ids(media_directory) == set()


def test_thumbnail_older_than_the_design_is_ignored(client, project):
    edit_project(client, project.id, second=20, mirrorStyle="full")

    response = edit_project(client, project.id, second=10, thumbnailFileId=upload_thumbnail(client, project))

    assert response.json["thumbnailFileId"] is None


def test_thumbnail_replaced_by_another_phone_is_ignored(client, project):
    replaced_id = upload_thumbnail(client, project)
    current_id = upload_thumbnail(client, project)
    edit_project(client, project.id, second=1, thumbnailFileId=current_id)

    response = edit_project(client, project.id, second=2, thumbnailFileId=replaced_id)

    assert response.json["thumbnailFileId"] == current_id


def test_other_users_thumbnail_is_refused(client, other_client, project):
    thumbnail_id = upload_thumbnail(other_client, ProjectFactory(owner=other_client.user))

    assert get_invalid_fields(edit_project(client, project.id, thumbnailFileId=thumbnail_id)) == {
        "thumbnailFileId"
    }


def test_print_is_refused_as_thumbnail(client, project):
    print_id = client.create_file("ceilingPrint", project_id=project.id)

    assert get_invalid_fields(edit_project(client, project.id, thumbnailFileId=print_id)) == {
        "thumbnailFileId"
    }
