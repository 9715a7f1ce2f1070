"""HTTP clients for tests."""

import json
from contextvars import Context
from uuid import uuid4

from flask import current_app, has_app_context
from flask.testing import FlaskClient

from sunporch.auth.sessions import create_session, encode_session_token
from sunporch.database import db
from sunporch.gateways.signatures import build_signature_headers

GATEWAY_SECRET = "whsec_dGVzdC1nYXRld2F5LXNlY3JldC0wMTIzNDU2Nzg5"


class ApiClient(FlaskClient):
    """Sends the headers that the app sends. Requests do not share the test's database session."""

    session_id = None
    team_id = None

    def open(self, *args, headers=None, **kwargs):
        if has_app_context():
            # Publishes the test's changes, and expires its models so that they are reloaded.
            db.session.commit()
        all_headers = self.build_default_headers() | dict(headers or {})
        kwargs["buffered"] = True
        return Context().run(super().open, *args, headers=all_headers, **kwargs)

    def build_default_headers(self):
        headers = {"Idempotency-Key": str(uuid4())}
        if self.session_id:
            headers["Authorization"] = f"Bearer {self.create_token()}"
        return headers

    def create_token(self):
        """Encode per request, so that `iat` is valid after a test moves the clock backward."""
        with self.application.app_context():
            return encode_session_token(self.session_id, self.team_id)

    def post_webhook(self, path, event_type, data, *, webhook_id=None):
        body = json.dumps({"type": event_type, "data": data}).encode()
        headers = build_signature_headers(GATEWAY_SECRET, webhook_id or str(uuid4()), body)
        return self.post(path, data=body, headers=headers, content_type="application/json")


def create_client(member):
    """Return a client that is signed in as `member`."""
    client = current_app.test_client()
    client.session_id = create_session(member).id
    client.team_id = member.team_id
    db.session.commit()
    return client
