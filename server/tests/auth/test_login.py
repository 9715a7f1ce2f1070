import pytest

from tests.client import create_client
from tests.factories.auth import (
    EMAIL,
    PASSWORD,
    create_account,
    post_login,
    post_signup,
    request_code,
)
from tests.factories.teams import create_member, create_user


@pytest.mark.parametrize("email", [EMAIL, " DANA@example.com "])
def test_login_with_password_returns_member(client, team, email):
    member = create_account(team)

    response = post_login(client, email=email, password=PASSWORD)

    assert response.json["member"]["id"] == str(member.id)


def test_login_responses_for_wrong_password_and_unknown_email_are_equal(client, team):
    create_account(team)

    wrong_password_response = post_login(client, password="wrong")
    unknown_email_response = post_login(client, email="other@example.com", password=PASSWORD)

    assert wrong_password_response.status_code == unknown_email_response.status_code == 401
    assert wrong_password_response.json == unknown_email_response.json


def test_login_returns_401_for_user_without_password(client, team):
    create_member(team, user=create_user(email=EMAIL))

    assert post_login(client, password=PASSWORD).status_code == 401


def test_login_returns_422_without_password_or_code(client):
    assert post_login(client).status_code == 422


def test_login_reports_no_team_to_removed_member(client, team):
    create_account(team, active=False)

    response = post_login(client, password=PASSWORD)

    assert (response.status_code, response.json["code"]) == (403, "no_team")


def test_code_remains_usable_for_signup_after_no_team(client):
    code = request_code(client)

    assert post_login(client, code=code).json["code"] == "no_team"
    assert post_signup(client, password=None, code=code).status_code == 201


@pytest.mark.parametrize(("email_verified", "status"), [(False, 401), (True, 200)])
def test_code_login_revokes_password_only_as_first_verification(
    client, team, email_verified, status
):
    create_account(team, email_verified=email_verified)

    response = post_login(client, code=request_code(client))

    assert response.json["passwordRevoked"] is not email_verified
    assert post_login(client, password=PASSWORD).status_code == status


@pytest.mark.parametrize(("email_verified", "status"), [(False, 401), (True, 200)])
def test_code_login_revokes_other_sessions_only_as_first_verification(
    client, team, email_verified, status
):
    other_device = create_client(create_account(team, email_verified=email_verified))

    post_login(client, code=request_code(client))

    assert other_device.get("/me").status_code == status
