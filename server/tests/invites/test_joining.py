from datetime import timedelta

import pytest

from sunporch.teams.models import Role
from tests.factories.auth import EMAIL, create_account, post_signup
from tests.factories.invites import get_last_invite_token, post_invite
from tests.factories.teams import create_team


@pytest.fixture
def invite_token(manager_client):
    post_invite(manager_client)
    return get_last_invite_token()


def test_invite_joins_team_as_verified_rep(client, team, invite_token):
    response = post_signup(client, inviteToken=invite_token, teamName=None, timeZone=None)

    member = response.json["member"]
    assert (member["teamId"], member["role"], member["emailVerified"]) == (
        str(team.id),
        "rep",
        True,
    )


def test_invite_is_bound_to_its_email(client, invite_token):
    response = post_signup(client, inviteToken=invite_token, email="other@example.com")

    assert (response.status_code, list(response.json["fields"])) == (422, ["email"])


def test_invite_works_once(client, invite_token):
    post_signup(client, inviteToken=invite_token)

    assert list(post_signup(client, inviteToken=invite_token).json["fields"]) == ["inviteToken"]


@pytest.mark.parametrize(("age_hours", "status"), [(167, 201), (168, 422)])
def test_invite_expires_after_7_days(client, clock, invite_token, age_hours, status):
    clock.shift(timedelta(hours=age_hours))

    assert post_signup(client, inviteToken=invite_token).status_code == status


@pytest.mark.parametrize(("active", "status"), [(True, 422), (False, 201)])
def test_invite_requires_no_active_membership(client, invite_token, active, status):
    create_account(create_team(), active=active)

    assert post_signup(client, inviteToken=invite_token).status_code == status


def test_rejoining_reactivates_former_member_as_rep(client, team, invite_token):
    former_member = create_account(team, active=False, role=Role.MANAGER)

    member = post_signup(client, inviteToken=invite_token).json["member"]

    assert (member["id"], member["role"]) == (str(former_member.id), "rep")


def test_preview_invite_names_team_inviter_and_email(client, invite_token):
    response = client.post("/invites/preview", json={"inviteToken": invite_token})

    assert response.json == {"email": EMAIL, "teamName": "Mesa Solar", "inviterName": "Dana Reed"}


def test_join_page_links_to_app(client, invite_token):
    assert f'href="sunporch://join/{invite_token}"' in client.get(f"/join/{invite_token}").text


def test_join_page_does_not_consume_invite(client, invite_token):
    client.get(f"/join/{invite_token}")

    assert post_signup(client, inviteToken=invite_token).status_code == 201


def test_join_page_escapes_team_name(client, team, invite_token):
    team.name = "<b>Sun</b>"

    assert "Join &lt;b&gt;Sun&lt;/b&gt;" in client.get(f"/join/{invite_token}").text


def test_join_page_explains_invalid_token(client):
    response = client.get("/join/unknown")

    assert response.status_code == 404
    assert "This invite no longer works" in response.text
