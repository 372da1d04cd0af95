from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Protocol

import requests
from flask import current_app
from urllib3.exceptions import MaxRetryError

GATEWAY_TIMEOUT_SECONDS = 5


class SmsDeliveryError(Exception):
    """The gateway did not accept the message. The text is safe to log."""


class SmsUnconfirmedError(Exception):
    """The gateway received the request and did not answer, so it may still send the message."""


class SmsSender(Protocol):
    def send_sms(self, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`, or raise one of the errors above."""


@dataclass(frozen=True)
class KannelSmsSender:
    base_url: str
    username: str
    password: str = field(repr=False)
    sender: str

    def send_sms(self, phone: str, text: str) -> None:
        try:
            response = requests.get(
                f"{self.base_url.rstrip('/')}/cgi-bin/sendsms",
                params={
                    "username": self.username,
                    "password": self.password,
                    "from": self.sender,
                    "to": phone,
                    "text": text,
                },
                timeout=GATEWAY_TIMEOUT_SECONDS,
                allow_redirects=False,
            )
        except requests.RequestException as error:
            # The exception quotes the URL, which holds the password and the sign-in code.
            message = f"The Kannel request failed with {type(error).__name__}."
            # urllib3 raises MaxRetryError only for a failure to connect, since reads are not retried.
            is_unsent = any(isinstance(cause, MaxRetryError) for cause in error.args)
            raise SmsDeliveryError(message) if is_unsent else SmsUnconfirmedError(message) from None
        if response.status_code != HTTPStatus.ACCEPTED:
            raise SmsDeliveryError(f"Kannel returned status {response.status_code}.")


def get_sms_sender() -> SmsSender:
    sms_sender: SmsSender = current_app.extensions["sms_sender"]
    return sms_sender
