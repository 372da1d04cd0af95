import unicodedata

import phonenumbers
from phonenumbers import PhoneNumberFormat, PhoneNumberType

from liftelier.config import get_config
from liftelier.errors import ErrorCode, InvalidFieldError

MOBILE_NUMBER_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)


def normalize_phone(phone: str) -> str:
    """Return `phone` in E.164 format, or raise unless it can receive an SMS."""
    # Contacts apps surround a copied number with invisible direction marks (category Cf).
    visible_text = "".join(character for character in phone if unicodedata.category(character) != "Cf")
    try:
        number = phonenumbers.parse(unicodedata.normalize("NFKC", visible_text))
    except phonenumbers.NumberParseException:
        number = None
    if number is None or number.extension or phonenumbers.number_type(number) not in MOBILE_NUMBER_TYPES:
        message = "Must be a mobile number starting with + and its country code."
        raise InvalidFieldError("phone", message, ErrorCode.PHONE_INVALID)
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def check_region(phone: str) -> None:
    """Raise unless the E.164 number `phone` is in a served region. Satellite and global numbers have none."""
    region = phonenumbers.region_code_for_number(phonenumbers.parse(phone))
    if region not in (get_config().sms_regions or phonenumbers.SUPPORTED_REGIONS):
        message = f"No SMS is sent to region {region}."
        raise InvalidFieldError("phone", message, ErrorCode.PHONE_REGION_UNSUPPORTED)
