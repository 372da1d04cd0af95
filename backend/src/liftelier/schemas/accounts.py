from typing import Any

from marshmallow import fields, validates

from liftelier.schemas.base import CamelCaseSchema, ResponseSchema
from liftelier.schemas.fields import FullMatch, Text, Timestamp

EMAIL_VALIDATOR = FullMatch(r"^([^\s@]+@[^\s@]+\.[^\s@]+)?$", error="Must be an email address or empty.")


class CompanyDetailsSchema(CamelCaseSchema):
    company_name = Text(0, 80)
    company_email = Text(0, 100, metadata={"description": "An email address, or empty."})
    company_phone = Text(0, 40)
    company_address = Text(0, 200)
    logo_file_id = fields.UUID(allow_none=True)

    @validates("company_email")
    def validate_email(self, email: str, **_kwargs: Any) -> None:
        EMAIL_VALIDATOR(email)


class UserSchema(ResponseSchema, CompanyDetailsSchema):
    id = fields.UUID()
    auth_subject = fields.String()
    phone = fields.String()
    display_name = fields.String(allow_none=True)
    is_staff = fields.Boolean()
    created_at = Timestamp()


class UserChangesSchema(CompanyDetailsSchema):
    display_name = Text(0, 60, allow_none=True, metadata={"description": "Blank is null."})


class AccountStatusSchema(ResponseSchema):
    is_deleted = fields.Boolean(metadata={"description": "False for an unknown id."})


class CodeRequestSchema(CamelCaseSchema):
    phone = Text(1, 64, required=True, metadata={"description": "A mobile number with its country code."})


class CodeDeliverySchema(ResponseSchema):
    resend_after_seconds = fields.Integer()


class CodeVerificationSchema(CodeRequestSchema):
    code = fields.String(required=True, validate=FullMatch(r"^[0-9]{6}$", error="Must be six digits."))


class RefreshRequestSchema(CamelCaseSchema):
    refresh_token = Text(1, 256, required=True)


class AuthSessionSchema(ResponseSchema):
    access_token = fields.String()
    refresh_token = fields.String()
    user = fields.Nested(UserSchema)
