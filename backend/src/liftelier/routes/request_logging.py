import logging
import re
import secrets
import time

from flask import Flask, Response, g, has_request_context, request

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")

logger = logging.getLogger(__name__)


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_response)


def start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = (
        proxy_request_id if REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else secrets.token_hex(8)
    )
    g.start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    duration_ms = (time.perf_counter() - g.start_time) * 1000
    # The route pattern, unlike the path, holds no text from the client.
    logger.info(
        "%s %s %d %.0f ms", request.method, request.url_rule or "-", response.status_code, duration_ms
    )
    return response


def add_request_id(record: logging.LogRecord) -> bool:
    """A logging filter that provides `%(request_id)s`."""
    record.request_id = g.get("request_id", "-") if has_request_context() else "-"
    return True
