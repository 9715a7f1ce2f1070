from dataclasses import replace
from datetime import timedelta

from sunporch.auth import rate_limits
from sunporch.gateways.interfaces import GatewayError
from tests.factories.auth import EMAIL, get_last_email_body, post_signup
from tests.factories.invites import get_last_invite_token, post_invite


def list_invites(client):
    return client.get("/invites").json["items"]


def test_create_invite_emails_join_link(manager_client, mailer):
    post_invite(manager_client)

    assert [message["To"] for message in mailer.sent_messages] == [EMAIL]
    assert "https://sunporch.example.com/join/" in get_last_email_body()


def test_create_invite_does_not_return_token(manager_client):
    response = post_invite(manager_client)

    assert get_last_invite_token() not in response.text


def test_invite_email_escapes_team_name(team, manager_client):
    team.name = "<b>Sun</b>"

    post_invite(manager_client)

    assert "&lt;b&gt;Sun&lt;/b&gt;" in get_last_email_body("html")


def test_create_invite_with_existing_id_sends_no_email(manager_client, mailer):
    invite = post_invite(manager_client).json

    assert post_invite(manager_client, id=invite["id"]).json == invite
    assert len(mailer.sent_messages) == 1


def test_create_invite_replaces_invite_to_same_email(manager_client):
    post_invite(manager_client)

    invite = post_invite(manager_client).json

    assert list_invites(manager_client) == [invite]


def test_create_invite_rejects_teammate(manager_client, rep):
    response = post_invite(manager_client, email=rep.user.email)

    assert response.json["fields"] == {"email": "Luis Ortega is already on your team."}


def test_mail_failure_is_reported(manager_client, mailer):
    mailer.error = GatewayError("SMTP delivery failed")

    assert post_invite(manager_client).json["code"] == "email_not_sent"


def test_mail_failure_retains_invite(manager_client, mailer):
    mailer.error = GatewayError("SMTP delivery failed")

    post_invite(manager_client)

    assert len(list_invites(manager_client)) == 1


def test_invite_emails_are_limited_per_team(manager_client, monkeypatch):
    limit = replace(rate_limits.INVITES_PER_TEAM, max_attempt_count=1)
    monkeypatch.setattr(rate_limits, "INVITES_PER_TEAM", limit)
    post_invite(manager_client)

    assert post_invite(manager_client, email="other@example.com").status_code == 429


def test_resend_invite_invalidates_previous_token(manager_client, client):
    invite = post_invite(manager_client).json
    previous_token = get_last_invite_token()

    manager_client.post(f"/invites/{invite['id']}/resend")

    assert post_signup(client, inviteToken=previous_token).status_code == 422


def test_resend_invite_renews_expired_invite(manager_client, client, clock):
    invite = post_invite(manager_client).json
    clock.shift(timedelta(days=8))

    manager_client.post(f"/invites/{invite['id']}/resend")

    assert post_signup(client, inviteToken=get_last_invite_token()).status_code == 201


def test_revoke_invite_invalidates_token(manager_client, client):
    invite = post_invite(manager_client).json

    manager_client.delete(f"/invites/{invite['id']}")

    assert post_signup(client, inviteToken=get_last_invite_token()).status_code == 422
