import json
import re
from io import BytesIO

from flask.testing import FlaskClient
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from liftelier.clients.sms import SmsDeliveryError
from liftelier.models.accounts import User
from liftelier.models.base import db
from liftelier.services.accounts import auth_sessions
from liftelier.services.database import transaction
from tests.support.images import create_image, encode_image


class RecordingSmsSender:
    def __init__(self):
        self.messages = []
        self.is_available = True

    def send_sms(self, phone, text):
        if not self.is_available:
            raise SmsDeliveryError("The test gateway is unavailable.")
        self.messages.append((phone, text))

    def get_last_code(self):
        _phone, text = self.messages[-1]
        return re.search(r"\b\d{6}\b", text)[0]

    def get_wrong_code(self):
        return "000001" if self.get_last_code() == "000000" else "000000"


class ApiClient(FlaskClient):
    def open(self, *args, **kwargs):
        if kwargs.get("json") is not None:
            # The application's encoder refuses the huge integers and lone surrogates that tests send.
            kwargs.update(data=json.dumps(kwargs.pop("json"), default=str), content_type="application/json")
        # Buffering closes a downloaded file.
        return super().open(*args, **{**kwargs, "buffered": True})

    def sign_in(self, user):
        with self.application.app_context(), transaction():
            self.tokens = auth_sessions.start_session(db.session.get(User, user.id))
        self.user = user
        return self.use_token(self.tokens.access_token)

    def sign_in_by_sms(self, phone):
        self.request_code(phone)
        code = self.application.extensions["sms_sender"].get_last_code()
        return self.use_token(self.verify_code(phone, code).json["accessToken"])

    def use_token(self, access_token):
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"
        return self

    def request_code(self, phone, **options):
        return self.post("/auth/request-code", json={"phone": phone}, **options)

    def verify_code(self, phone, code):
        return self.post("/auth/verify", json={"phone": phone, "code": code})

    def refresh_tokens(self, refresh_token):
        return self.post("/auth/refresh", json={"refreshToken": refresh_token})

    def upload_file(
        self,
        purpose="ticketAttachment",
        *,
        project_id=None,
        file_id=None,
        content=None,
        name="photo.jpg",
        **fields,
    ):
        if content is None:
            content = encode_image(create_image())
        parts = {"file": FileStorage(BytesIO(content), name), "purpose": purpose, **fields}
        if project_id:
            parts["projectId"] = str(project_id)
        if file_id:
            parts["id"] = str(file_id)
        boundary, body = encode_multipart(parts)
        return self.post("/files", data=body, content_type=f"multipart/form-data; boundary={boundary}")

    def create_file(self, *args, **kwargs):
        """Upload an image and return its id."""
        response = self.upload_file(*args, **kwargs)
        assert response.status_code == 201, response.json
        return response.json["id"]

    def download_file(self, file_id, **options):
        return self.get(f"/files/{file_id}", **options)

    def create_ticket(self, **values):
        body = {"type": "Support", "subject": "Export fails", "description": "The PDF is blank."}
        return self.post("/tickets", json=body | values)

    def post_message(self, ticket_id, **values):
        return self.post(f"/tickets/{ticket_id}/messages", json={"body": "It happened again."} | values)

    def set_ticket_status(self, ticket_id, status):
        return self.patch(f"/tickets/{ticket_id}/status", json={"status": status})
