"""Symmetric signatures of Standard Webhooks 1.0."""

import hmac
import re
from base64 import b64decode, b64encode

from werkzeug.datastructures import Headers

from sunporch.clock import get_current_time

TIMESTAMP_TOLERANCE_SECONDS = 300
TIMESTAMP_PATTERN = re.compile(r"[0-9]{1,12}")
WEBHOOK_ID_PATTERN = re.compile(r"[!-~]{1,255}")


class InvalidSignatureError(Exception):
    pass


def compute_signature(secret: str, webhook_id: str, timestamp: str, body: bytes) -> str:
    key = b64decode(secret.removeprefix("whsec_"))
    digest = hmac.digest(key, f"{webhook_id}.{timestamp}.".encode() + body, "sha256")
    return f"v1,{b64encode(digest).decode()}"


def build_signature_headers(secret: str, webhook_id: str, body: bytes) -> dict[str, str]:
    timestamp = str(int(get_current_time().timestamp()))
    return {
        "webhook-id": webhook_id,
        "webhook-timestamp": timestamp,
        "webhook-signature": compute_signature(secret, webhook_id, timestamp, body),
    }


def verify_signature(secret: str | None, headers: Headers, body: bytes) -> str:
    """Return the `webhook-id` header, or raise `InvalidSignatureError`."""
    if secret is None:
        raise InvalidSignatureError("GATEWAY_SECRET is not set")
    webhook_id = headers.get("webhook-id", "")
    if not WEBHOOK_ID_PATTERN.fullmatch(webhook_id):
        raise InvalidSignatureError("webhook-id must be 1 to 255 printable ASCII characters")
    timestamp = headers.get("webhook-timestamp", "")
    if not is_timestamp_current(timestamp):
        raise InvalidSignatureError(
            f"webhook-timestamp must be within {TIMESTAMP_TOLERANCE_SECONDS} seconds of server time"
        )
    expected_signature = compute_signature(secret, webhook_id, timestamp, body).encode()
    signatures = headers.get("webhook-signature", "").encode().split()
    if not any(hmac.compare_digest(signature, expected_signature) for signature in signatures):
        raise InvalidSignatureError("webhook-signature does not match the request")
    return webhook_id


def is_timestamp_current(timestamp: str) -> bool:
    if not TIMESTAMP_PATTERN.fullmatch(timestamp):
        return False
    return abs(get_current_time().timestamp() - int(timestamp)) <= TIMESTAMP_TOLERANCE_SECONDS
