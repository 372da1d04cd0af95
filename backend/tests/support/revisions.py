def build_revision(*, project=None, options=(), company=None, **values):
    content = {
        "project": {"name": "Lobby A"} | (project or {}),
        "options": list(options),
        "doorFinishes": [],
        "company": company or {},
        "designer": {"displayName": None, "maskedPhone": "+1 ••• ••• 0123"},
        "units": "millimeters",
    }
    defaults = {
        "letter": "A",
        "reason": "export",
        "issueDate": "2027-01-09",
        "changes": [],
        "earlierRevisions": [],
    }
    return defaults | {"content": content} | values


def post_revision(client, project_id, **values):
    return client.post(f"/projects/{project_id}/revisions", json=build_revision(**values))


def create_revision(client, project_id, **values):
    response = post_revision(client, project_id, **values)
    assert response.status_code == 201, response.json
    return response.json


def request_quote(client, revision, **values):
    return client.post(
        "/quote-requests", json={"revisionId": revision["id"], "body": "Please quote."} | values
    )
