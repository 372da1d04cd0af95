from collections import Counter

from PIL import Image

from tests.support.concurrency import run_in_parallel
from tests.support.images import create_image, encode_image

MIN_FILE_BYTES = 32 * 1024
TINY_IMAGE = encode_image(create_image((1, 1)))
LARGE_IMAGE = encode_image(Image.effect_noise((512, 512), 64))


def test_parallel_uploads_stop_at_the_quota(client, override_config):
    override_config(storage_quota_bytes=3 * client.upload_file(content=LARGE_IMAGE).json["sizeBytes"])

    responses = run_in_parallel([lambda: client.upload_file(content=LARGE_IMAGE)] * 6)

    assert Counter(response.json.get("code") for response in responses) == {
        None: 2,
        "storage_quota_exceeded": 4,
    }


def test_tiny_file_counts_as_32_kibibytes(client, override_config):
    override_config(storage_quota_bytes=2 * MIN_FILE_BYTES)

    statuses = [client.upload_file(content=TINY_IMAGE).status_code for _ in range(3)]

    assert statuses == [201, 201, 409]


def test_quota_is_per_account(client, other_client, override_config):
    override_config(storage_quota_bytes=MIN_FILE_BYTES)
    client.create_file(content=TINY_IMAGE)

    assert other_client.upload_file(content=TINY_IMAGE).status_code == 201
