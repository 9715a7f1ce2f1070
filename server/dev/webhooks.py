"""The inbound half of the fake gateway."""

import json
from collections.abc import Mapping
from contextvars import Context
from uuid import uuid4

from flask import current_app
from werkzeug.test import TestResponse

from sunporch.context import get_settings
from sunporch.gateways.signatures import build_signature_headers


def post_webhook(path: str, event_type: str, data: Mapping[str, object]) -> TestResponse:
    """Sign an event and post it to the application's own webhook route."""
    body = json.dumps({"type": event_type, "data": data}).encode()
    headers = build_signature_headers(get_settings().gateway_secret or "", str(uuid4()), body)
    client = current_app.test_client()
    # An empty context gives the nested request its own application context and database session.
    return Context().run(
        client.post, path, data=body, headers=headers, content_type="application/json"
    )
