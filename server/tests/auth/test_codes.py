from datetime import timedelta

import pytest

from sunporch.auth.models import EmailCode
from sunporch.gateways.interfaces import GatewayError, PermanentGatewayError
from tests.factories.auth import EMAIL, build_wrong_code, create_account, post_login, request_code
from tests.helpers import list_records, run_concurrently


@pytest.fixture
def code(client, team):
    create_account(team)
    return request_code(client)


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_send_code_does_not_reveal_whether_account_exists(client, team, mailer, email):
    create_account(team)

    response = client.post("/auth/code", json={"email": email})

    assert response.status_code == 204
    assert [message["To"] for message in mailer.sent_messages] == [email]


@pytest.mark.parametrize(("error", "status"), [(GatewayError, 503), (PermanentGatewayError, 422)])
def test_send_code_reports_mail_failure(client, mailer, error, status):
    mailer.error = error("SMTP delivery failed")

    assert client.post("/auth/code", json={"email": EMAIL}).status_code == status


def test_code_is_stored_as_digest(code):
    assert code not in list_records(EmailCode)[0].digest


@pytest.mark.parametrize(("age_seconds", "status"), [(599, 200), (600, 401)])
def test_code_expires_after_10_minutes(client, clock, code, age_seconds, status):
    clock.shift(timedelta(seconds=age_seconds))

    assert post_login(client, code=code).status_code == status


def test_code_works_once_under_concurrent_use(app, code):
    responses = run_concurrently(*[lambda: post_login(app.test_client(), code=code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


@pytest.mark.parametrize(("failure_count", "status"), [(4, 200), (5, 401)])
def test_code_allows_5_attempts(client, code, failure_count, status):
    for _ in range(failure_count):
        post_login(client, code=build_wrong_code(code))

    assert post_login(client, code=code).status_code == status


def test_new_code_replaces_previous_code(client, code):
    new_code = request_code(client)

    assert post_login(client, code=code).status_code == 401
    assert post_login(client, code=new_code).status_code == 200


def test_code_is_bound_to_its_email(client, team, code):
    create_account(team, email="luis@example.com")

    assert post_login(client, email="luis@example.com", code=code).status_code == 401
