from dataclasses import replace
from datetime import timedelta

import pytest

from sunporch.auth import rate_limits
from sunporch.auth.client_network import get_client_network
from tests.factories.auth import (
    EMAIL,
    PASSWORD,
    create_account,
    post_login,
    post_signup,
    request_code,
)


def post_code_request(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def post_wrong_password(client, email=EMAIL):
    return post_login(client, email=email, password="wrong")


def post_wrong_code(client, email):
    return post_login(client, email=email, code="000000")


@pytest.fixture
def limited_client(client, team):
    """A client that has used all password attempts for `EMAIL`."""
    create_account(team)
    for _ in range(10):
        post_wrong_password(client)
    return client


def test_login_returns_429_after_10_wrong_passwords(limited_client):
    response = post_login(limited_client, password=PASSWORD)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_password_limit_resets_after_window(limited_client, clock):
    clock.shift(timedelta(minutes=15))

    assert post_login(limited_client, password=PASSWORD).status_code == 200


def test_password_limit_does_not_block_code_login(limited_client):
    assert post_login(limited_client, code=request_code(limited_client)).status_code == 200


def test_successful_logins_are_not_counted(client, team):
    create_account(team)

    assert {post_login(client, password=PASSWORD).status_code for _ in range(11)} == {200}


def test_100_reps_on_one_ip_address_sign_in_after_one_failure_each(client, team):
    emails = [f"rep{index}@example.com" for index in range(100)]
    for email in emails:
        create_account(team, email=email)
        post_wrong_password(client, email)

    statuses = {post_login(client, email=email, password=PASSWORD).status_code for email in emails}

    assert statuses == {200}


def test_send_code_allows_5_requests_per_email_in_window(client):
    assert [post_code_request(client).status_code for _ in range(6)] == [204] * 5 + [429]


def test_send_code_allows_20_requests_per_email_in_day(client, clock):
    for _ in range(20):
        post_code_request(client)
        clock.shift(timedelta(minutes=15))

    assert post_code_request(client).json["message"] == "Too many tries. Try again in 19 hours."


@pytest.mark.parametrize(
    ("limit_name", "post_request"),
    [
        ("LOGIN_FAILURES_PER_IP", post_wrong_password),
        ("LOGIN_FAILURES_PER_IP", post_wrong_code),
        ("CODES_PER_IP", post_code_request),
        ("SIGNUPS_PER_IP", post_signup),
    ],
)
@pytest.mark.parametrize(("ip_address", "is_limited"), [("127.0.0.1", True), ("192.0.2.1", False)])
def test_ip_limit_counts_all_emails_of_one_address(
    client, monkeypatch, limit_name, post_request, ip_address, is_limited
):
    limit = replace(getattr(rate_limits, limit_name), max_attempt_count=1)
    monkeypatch.setattr(rate_limits, limit_name, limit)
    post_request(client, email="first@example.com")
    client.environ_base["REMOTE_ADDR"] = ip_address

    response = post_request(client, email="second@example.com")

    assert (response.status_code == 429) is is_limited


@pytest.mark.parametrize(
    ("ip_address", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("", "unknown"),
    ],
)
def test_get_client_network_identifies_subscriber(app, ip_address, expected):
    with app.test_request_context(environ_base={"REMOTE_ADDR": ip_address}):
        assert get_client_network() == expected
