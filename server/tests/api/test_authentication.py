from datetime import timedelta

import pytest

from sunporch.auth.sessions import revoke_sessions
from sunporch.database import db

PROTECTED_PATH = "/notifications"


@pytest.mark.parametrize(
    "authorization", ["", "Bearer", "Bearer a.b.c", "Bearer one two", "Basic ZGFuYQ==", "a, ,b"]
)
def test_malformed_authorization_header_returns_401(client, authorization):
    response = client.get(PROTECTED_PATH, headers={"Authorization": authorization})

    assert response.status_code == 401


def test_token_signed_with_previous_key_returns_401(app, rep_client, monkeypatch):
    token = rep_client.create_token()
    monkeypatch.setitem(app.config, "SECRET_KEY", "another-secret-key-of-at-least-32-characters")

    response = rep_client.get(PROTECTED_PATH, headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


def test_revoked_session_returns_401(rep, rep_client):
    revoke_sessions(rep)

    assert rep_client.get(PROTECTED_PATH).status_code == 401


def test_write_to_deleted_team_returns_401(team, rep_client):
    db.session.delete(team)

    assert rep_client.post("/notifications/read", json={"ids": []}).status_code == 401


def test_session_expires_after_30_idle_days(rep_client, clock):
    clock.shift(timedelta(days=30, seconds=1))

    assert rep_client.get(PROTECTED_PATH).status_code == 401


def test_request_extends_session(rep_client, clock):
    clock.shift(timedelta(days=29))
    rep_client.get(PROTECTED_PATH)
    clock.shift(timedelta(days=29))

    assert rep_client.get(PROTECTED_PATH).status_code == 200
