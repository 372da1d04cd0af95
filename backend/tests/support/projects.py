from datetime import UTC, datetime, timedelta

# The `clock` fixture stops at NOW. Projects are created an hour earlier.
NOW = datetime(2025, 6, 1, 12, tzinfo=UTC)
CREATION_TIME = NOW - timedelta(hours=1)

HOTEL_SIZE = {
    "cabinWidthMm": 1600,
    "cabinDepthMm": 1400,
    "cabinHeightMm": 2400,
    "doorWidthMm": 1000,
    "doorHeightMm": 2100,
}


def format_timestamp(second):
    """Return the time `second` seconds after CREATION_TIME, as the API writes it."""
    return f"{CREATION_TIME + timedelta(seconds=second):%Y-%m-%dT%H:%M:%S}.000Z"


def create_project(client, **values):
    return client.post("/projects", json={"name": "Lobby A", "createdAt": format_timestamp(0)} | values)


def edit_project(client, project_id, *, second=1, **changes):
    return client.patch(f"/projects/{project_id}", json={"updatedAt": format_timestamp(second)} | changes)


def list_projects(client):
    return client.get("/projects").json["items"]
