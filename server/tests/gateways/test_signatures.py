import json
import time

import pytest
from werkzeug.datastructures import Headers

from sunporch.gateways.signatures import (
    InvalidSignatureError,
    build_signature_headers,
    verify_signature,
)
from tests.client import GATEWAY_SECRET
from tests.gateways.reference import call_reference_library

BODY = '{"body": "Sí, mañana 🌞"}'
OTHER_SECRET = "whsec_b3RoZXItZ2F0ZXdheS1zZWNyZXQtMDEyMzQ1"


def sign_with_reference(*, secret=GATEWAY_SECRET, age_seconds=0):
    timestamp = int(time.time()) - age_seconds
    signature = call_reference_library(
        "sign", secret=secret, body=BODY, webhookId="event-1", timestamp=timestamp
    )
    return Headers(
        {"webhook-id": "event-1", "webhook-timestamp": timestamp, "webhook-signature": signature}
    )


def test_reference_library_verifies_our_signature():
    headers = build_signature_headers(GATEWAY_SECRET, "event-1", BODY.encode())

    payload = call_reference_library("verify", secret=GATEWAY_SECRET, body=BODY, headers=headers)

    assert payload == json.loads(BODY)


@pytest.mark.parametrize("age_seconds", [-300, 0, 300])
def test_verify_signature_accepts_reference_signature(clock, age_seconds):
    headers = sign_with_reference(age_seconds=age_seconds)

    assert verify_signature(GATEWAY_SECRET, headers, BODY.encode()) == "event-1"


def test_verify_signature_accepts_any_of_several_signatures(clock):
    headers = sign_with_reference(secret=OTHER_SECRET)
    headers["webhook-signature"] += " " + sign_with_reference()["webhook-signature"]

    assert verify_signature(GATEWAY_SECRET, headers, BODY.encode()) == "event-1"


@pytest.mark.parametrize("age_seconds", [-301, 301])
def test_verify_signature_rejects_timestamp_outside_tolerance(clock, age_seconds):
    headers = sign_with_reference(age_seconds=age_seconds)

    with pytest.raises(InvalidSignatureError, match="webhook-timestamp"):
        verify_signature(GATEWAY_SECRET, headers, BODY.encode())


@pytest.mark.parametrize(
    ("secret", "body"), [(None, BODY), (OTHER_SECRET, BODY), (GATEWAY_SECRET, BODY + " ")]
)
def test_verify_signature_rejects_other_secret_or_body(secret, body):
    with pytest.raises(InvalidSignatureError):
        verify_signature(secret, sign_with_reference(), body.encode())


@pytest.mark.parametrize("header_name", ["webhook-id", "webhook-timestamp", "webhook-signature"])
@pytest.mark.parametrize("value", ["", "é", "9" * 400])
def test_verify_signature_rejects_malformed_header(header_name, value):
    headers = build_signature_headers(GATEWAY_SECRET, "event-1", b"") | {header_name: value}

    with pytest.raises(InvalidSignatureError):
        verify_signature(GATEWAY_SECRET, Headers(headers), b"")
