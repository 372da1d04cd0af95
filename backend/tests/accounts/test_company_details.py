import pytest
from PIL import Image

from tests.support.images import decode_image, encode_image
from tests.support.responses import get_invalid_fields


def test_omitted_fields_keep_their_values(client):
    client.patch("/me", json={"displayName": "Asha", "companyName": " Example Lifts "})

    user = client.patch("/me", json={"companyPhone": "020 7946 0000"}).json

    assert (user["displayName"], user["companyName"]) == ("Asha", "Example Lifts")


@pytest.mark.parametrize(
    ("email", "expected_status"),
    [("", 200), (" studio@example.com ", 200), ("studio", 422), ("a b@example.com", 422)],
)
def test_email_is_empty_or_an_address(client, email, expected_status):
    assert client.patch("/me", json={"companyEmail": email}).status_code == expected_status


def test_transparent_logo_is_stored_on_white(client):
    content = encode_image(Image.new("RGBA", (300, 60), (0, 0, 0, 0)), "PNG")

    logo_id = client.create_file("companyLogo", content=content)

    assert decode_image(client.download_file(logo_id).data).getpixel((0, 0)) == (255, 255, 255)


def test_another_users_logo_is_refused(client, other_client):
    logo_id = other_client.create_file("companyLogo")

    assert get_invalid_fields(client.patch("/me", json={"logoFileId": logo_id})) == {"logoFileId"}
