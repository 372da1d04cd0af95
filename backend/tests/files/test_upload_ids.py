from uuid import uuid4

from tests.support.images import create_image, encode_image
from tests.support.responses import get_error


def test_repeated_upload_is_stored_once(client, media_directory):
    file_id = uuid4()

    responses = [client.upload_file(file_id=file_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert responses[0].json == responses[1].json
    assert [path.stem for path in media_directory.iterdir()] == [str(file_id)]


def test_id_of_another_users_file_is_refused_and_keeps_its_content(client, other_client):
    file_id = client.create_file()
    expected_content = client.download_file(file_id).data

    response = other_client.upload_file(file_id=file_id, content=encode_image(create_image((8, 8))))

    assert get_error(response) == (422, "duplicate_value")
    assert client.download_file(file_id).data == expected_content
