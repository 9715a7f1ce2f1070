import pytest

from sunporch.auth.models import User
from sunporch.teams.models import Team
from tests.factories.auth import (
    EMAIL,
    PASSWORD,
    build_wrong_code,
    create_account,
    post_login,
    post_signup,
    request_code,
)
from tests.helpers import count_records, list_records, run_concurrently


def test_signup_makes_user_manager_of_new_team(client):
    token = post_signup(client).json["token"]

    account = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json

    assert account["member"]["role"] == "manager"
    assert (account["team"]["name"], account["team"]["timeZone"]) == (
        "Desert Sun",
        "America/Denver",
    )


def test_signup_applies_default_knock_goal(client):
    assert post_signup(client).json["team"]["dailyKnockGoal"] == 60


def test_signup_applies_default_working_hours(client):
    member = post_signup(client).json["member"]

    assert member["workDays"] == [1, 2, 3, 4, 5, 6]
    assert (member["workStart"], member["workEnd"]) == ("09:00", "20:00")


def test_signup_normalizes_email(client):
    assert post_signup(client, email=" Dana@Example.COM ").json["member"]["email"] == EMAIL


def test_signup_stores_password_as_scrypt_hash(client):
    post_signup(client)

    assert list_records(User)[0].password_hash.startswith("scrypt:")


def test_signup_preserves_whitespace_in_password(client):
    post_signup(client, password=f" {PASSWORD} ")

    assert post_login(client, password=PASSWORD).status_code == 401
    assert post_login(client, password=f" {PASSWORD} ").status_code == 200


def test_signup_with_password_leaves_email_unverified(client):
    assert post_signup(client).json["member"]["emailVerified"] is False


def test_signup_with_code_verifies_email(client):
    member = post_signup(client, password=None, code=request_code(client)).json["member"]

    assert (member["emailVerified"], member["hasPassword"]) == (True, False)


def test_signup_consumes_code(client):
    code = request_code(client)

    post_signup(client, code=code)

    assert post_login(client, code=code).status_code == 401


def test_signup_returns_401_for_wrong_code(client):
    response = post_signup(client, code=build_wrong_code(request_code(client)))

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "dana@"),
        ("password", "1234567"),
        ("password", "x" * 129),
        ("password", None),
        ("displayName", " "),
        ("teamName", None),
        ("timeZone", None),
        ("timeZone", "Mars/Olympus"),
        ("timeZone", "America"),
    ],
)
def test_signup_returns_422_naming_invalid_field(client, field_name, value):
    response = post_signup(client, **{field_name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


@pytest.mark.parametrize("password", [PASSWORD, "another password"])
def test_signup_rejects_user_with_active_membership(client, team, password):
    create_account(team)

    response = post_signup(client, password=password)

    assert (response.status_code, list(response.json["fields"])) == (422, ["email"])
    assert count_records(Team) == 1


def test_signup_does_not_reveal_whether_password_of_active_member_matches(client, team):
    create_account(team)

    assert post_signup(client).json == post_signup(client, password="another password").json


def test_concurrent_signups_create_one_team(app):
    responses = run_concurrently(*[lambda: post_signup(app.test_client())] * 2)

    assert sorted(response.status_code for response in responses) == [201, 422]
    assert count_records(Team) == 1


@pytest.mark.parametrize(("password", "status"), [(PASSWORD, 201), ("another password", 422)])
def test_removed_member_starts_team_only_with_own_password(client, team, password, status):
    create_account(team, active=False)

    assert post_signup(client, password=password).status_code == status


def test_signup_with_code_revokes_password_of_unverified_user(client, team):
    create_account(team, active=False, email_verified=False)

    post_signup(client, password=None, code=request_code(client))

    assert post_login(client, password=PASSWORD).status_code == 401
