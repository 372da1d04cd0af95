import pytest

from tests.support.responses import get_invalid_fields


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [("  Asha Rao ", "Asha Rao"), ("é" * 60, "é" * 60), ("  ", None), (None, None)],
)
def test_display_name_is_saved_trimmed(client, display_name, expected):
    client.patch("/me", json={"displayName": "Earlier name"})

    client.patch("/me", json={"displayName": display_name})

    assert client.get("/me").json["displayName"] == expected


def test_display_name_is_limited_to_sixty_characters(client):
    assert get_invalid_fields(client.patch("/me", json={"displayName": "a" * 61})) == {"displayName"}


def test_user_cannot_set_staff_flag(client):
    response = client.patch("/me", json={"displayName": "Asha", "isStaff": True})

    assert get_invalid_fields(response) == {"isStaff"}
    assert client.get("/me").json["isStaff"] is False
