from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from marshmallow import ValidationError, fields, post_load, validate, validates

from liftelier.models.tickets import TicketStatus, TicketType
from liftelier.schemas.base import CamelCaseSchema, ResponseSchema
from liftelier.schemas.fields import StringEnum, Text, Timestamp
from liftelier.schemas.projects import ProjectSchema, ProjectSummarySchema
from liftelier.schemas.revisions import ChangeList, RevisionSchema
from liftelier.services.revisions.quote_requests import NewQuoteRequest
from liftelier.services.tickets.paging import Cursor
from liftelier.services.tickets.ticket_threads import NewMessage, NewTicket

MAX_BODY_LENGTH = 2000
CURSOR_TIME_FORMAT = "%Y%m%dT%H%M%S.%f"


class CursorField(fields.Field[Cursor]):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata={"type": "string", "description": "Opaque."}, **kwargs)

    def _serialize(self, value: Cursor | None, *args: Any, **kwargs: Any) -> str | None:
        return f"{value.time:{CURSOR_TIME_FORMAT}}_{value.row_id}" if value else None

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Cursor:
        try:
            time, row_id = value.split("_")
            return Cursor(datetime.strptime(time, CURSOR_TIME_FORMAT).replace(tzinfo=UTC), UUID(row_id))
        except ValueError as error:
            raise ValidationError("Must be the nextCursor of a previous page.") from error


class PageQuerySchema(CamelCaseSchema):
    cursor = CursorField(load_default=None)


class TicketQueueQuerySchema(PageQuerySchema):
    status = StringEnum(TicketStatus, load_default=None)
    type = StringEnum(TicketType, load_default=None, attribute="ticket_type")


class SubmissionSchema(CamelCaseSchema):
    id = fields.UUID(metadata={"description": "Chosen by the client, so that a retry creates no duplicate."})
    attachment_file_ids = fields.List(fields.UUID(), validate=validate.Length(max=3))


class NewTicketSchema(SubmissionSchema):
    type = StringEnum(TicketType, required=True)
    subject = Text(3, 100, required=True)
    description = Text(10, MAX_BODY_LENGTH, required=True, metadata={"description": "The first message."})
    project_id = fields.UUID(allow_none=True)

    @validates("type")
    def validate_type(self, ticket_type: TicketType, **_kwargs: Any) -> None:
        if ticket_type is TicketType.QUOTE_REQUEST:
            raise ValidationError("POST /quote-requests opens a ticket of this type.")

    @post_load
    def build_new_ticket(self, values: dict[str, Any], **_kwargs: Any) -> NewTicket:
        return NewTicket(**values)


class NewTicketMessageSchema(SubmissionSchema):
    body = Text(1, MAX_BODY_LENGTH, required=True)

    @post_load
    def build_new_message(self, values: dict[str, Any], **_kwargs: Any) -> NewMessage:
        return NewMessage(**values)


class NewQuoteRequestSchema(CamelCaseSchema):
    id = fields.UUID(metadata={"description": "The message's id, so that a retry creates no duplicate."})
    revision_id = fields.UUID(required=True)
    body = Text(1, MAX_BODY_LENGTH, required=True)
    revision_changes = ChangeList(metadata={"description": "Since the last revision sent in the ticket."})

    @post_load
    def build_request(self, values: dict[str, Any], **_kwargs: Any) -> NewQuoteRequest:
        return NewQuoteRequest(**values)


class TicketStatusChangeSchema(CamelCaseSchema):
    status = StringEnum(TicketStatus, required=True)


class ReadPositionSchema(CamelCaseSchema):
    message_id = fields.UUID(required=True, metadata={"description": "The newest message that was shown."})


class UnreadCountsSchema(ResponseSchema):
    own_count = fields.Integer(metadata={"description": "The caller's tickets with an unread reply."})
    queue_count = fields.Integer(metadata={"description": "Other users' unread tickets; 0 unless staff."})


class TicketMessageSchema(ResponseSchema):
    id = fields.UUID()
    ticket_id = fields.UUID()
    author_id = fields.UUID(allow_none=True, metadata={"description": "Null for a deleted staff account."})
    is_staff = fields.Boolean(metadata={"description": "False for every message of the ticket's owner."})
    body = fields.String()
    attachment_file_ids = fields.List(fields.UUID())
    revision = fields.Nested(RevisionSchema, allow_none=True)
    revision_changes = fields.List(fields.String())
    created_at = Timestamp()


class TicketMessagePageSchema(ResponseSchema):
    items = fields.List(fields.Nested(TicketMessageSchema))
    next_cursor = CursorField(allow_none=True)


class RequesterSchema(ResponseSchema):
    phone = fields.String()
    display_name = fields.String(allow_none=True)


class TicketFieldsSchema(ResponseSchema):
    id = fields.UUID()
    owner_id = fields.UUID()
    requester = fields.Nested(RequesterSchema, attribute="owner")
    type = StringEnum(TicketType)
    subject = fields.String()
    status = StringEnum(TicketStatus)
    project_id = fields.UUID(allow_none=True)
    is_project_deleted = fields.Boolean()
    is_unread = fields.Boolean(metadata={"description": "Has a message that the caller's side has not read."})
    created_at = Timestamp()
    updated_at = Timestamp()


class TicketSchema(TicketFieldsSchema):
    project = fields.Nested(ProjectSummarySchema, allow_none=True)


class TicketDetailSchema(TicketFieldsSchema):
    project = fields.Nested(ProjectSchema, allow_none=True)
    messages = fields.List(fields.Nested(TicketMessageSchema))
    older_messages_cursor = CursorField(allow_none=True)


class TicketPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(TicketSchema))
    next_cursor = CursorField(allow_none=True)
