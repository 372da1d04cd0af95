from marshmallow import Schema

from liftelier.schemas.base import ResponseSchema
from tests.support.factories import DoorFinishFactory, DoorOptionFactory
from tests.support.projects import edit_project


def test_optimized_dump_matches_marshmallow(client, project, monkeypatch):
    DoorFinishFactory()
    edit_project(client, project.id, doorOptionId=DoorOptionFactory(mass_kg_per_m2=12.5).id)
    ticket_id = client.create_ticket(projectId=project.id).json["id"]
    paths = ["/me", "/catalog", "/projects", "/tickets", f"/tickets/{ticket_id}"]

    bodies = [client.get(path).text for path in paths]

    monkeypatch.setattr(ResponseSchema, "dump", Schema.dump)
    assert bodies == [client.get(path).text for path in paths]
