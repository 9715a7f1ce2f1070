from datetime import timedelta

import pytest

from sunporch.auth.jobs import delete_expired_credentials
from sunporch.auth.models import AuthSession, EmailCode, RateLimitCounter
from tests.client import create_client
from tests.factories.auth import request_code
from tests.helpers import count_records


def test_session_expires_after_30_idle_days(rep_client, clock):
    clock.shift(timedelta(days=30))

    assert rep_client.get("/me").status_code == 401


def test_request_extends_session(rep_client, clock):
    clock.shift(timedelta(days=29))
    rep_client.get("/me")
    clock.shift(timedelta(days=29))

    assert rep_client.get("/me").status_code == 200


def test_logout_revokes_only_callers_session(rep, rep_client):
    other_device = create_client(rep)

    rep_client.post("/auth/logout")

    assert rep_client.get("/me").status_code == 401
    assert other_device.get("/me").status_code == 200


def test_logout_clears_push_token(rep, rep_client):
    rep.push_token = "device-token"

    rep_client.post("/auth/logout")

    assert rep.push_token is None


@pytest.mark.parametrize("model", [AuthSession, EmailCode, RateLimitCounter])
@pytest.mark.parametrize(("age_days", "is_retained"), [(0, True), (30, False)])
def test_cleanup_job_deletes_only_expired_rows(rep_client, clock, model, age_days, is_retained):
    request_code(rep_client)
    clock.shift(timedelta(days=age_days))

    delete_expired_credentials()

    assert (count_records(model) > 0) is is_retained
