import shutil
import subprocess

import pytest

from dev.deployment.clients import ApiClient
from dev.deployment.stack import create_deployment
from tests_deployment.support import create_project, create_ticket, edit_project, sign_in, upload_print


@pytest.fixture
def empty_deployment(tmp_path, scripts_directory):
    with create_deployment(tmp_path, scripts_directory) as deployment:
        yield deployment


def copy_through_backup(source, target):
    dump_path = target.directory / "liftelier.dump"
    subprocess.run(["pg_dump", "--format=custom", "--file", dump_path, source.database_url], check=True)
    shutil.copytree(source.media_directory, target.media_directory)
    subprocess.run(["pg_restore", "--no-owner", "--dbname", target.database_url, dump_path], check=True)


def read_resources(client, paths):
    responses = {path: client.send_request("GET", path) for path in paths}
    assert all(response.ok for response in responses.values()), responses
    return {path: response.content for path, response in responses.items()}


def test_restored_backup_serves_the_same_data(deployment, empty_deployment, anonymous_client, phone):
    client = anonymous_client
    refresh_token = sign_in(deployment, client, phone)["refreshToken"]
    project = create_project(client)
    stored_file = upload_print(client, project).json()
    edit_project(client, project, ceilingUploadId=stored_file["id"])
    paths = ["/me", "/catalog", "/projects", stored_file["url"], f"/tickets/{create_ticket(client)['id']}"]

    copy_through_backup(deployment, empty_deployment)

    with ApiClient(empty_deployment.start_api_server().url) as restored_client:
        tokens = restored_client.fetch_json("POST", "/auth/refresh", json={"refreshToken": refresh_token})
        restored_client.access_token = tokens["accessToken"]
        assert read_resources(restored_client, paths) == read_resources(client, paths)
