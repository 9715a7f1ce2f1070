"""Email replies and the unsubscribe link."""

from datetime import timedelta
from urllib.parse import urlsplit

import pytest

from sunporch.messages.inbound_email import extract_email_reply
from sunporch.messages.models import Message, MessageOrigin
from sunporch.sequences.models import StopReason
from tests.factories.leads import build_lead_body
from tests.factories.sequences import EMAIL, build_email_step, enroll_new_lead
from tests.helpers import list_records
from tests.messaging import run_worker_pass


@pytest.fixture
def enrollment(rep):
    enrollment = enroll_new_lead(rep, build_email_step(), build_email_step(delay_hours=24))
    run_worker_pass()
    return enrollment


@pytest.fixture
def unsubscribe_path(enrollment, mailer):
    return urlsplit(mailer.sent_messages[0]["List-Unsubscribe"].strip("<>")).path


def post_reply(client, body, *, sender=EMAIL, in_reply_to=None):
    data = {"from": sender, "inReplyTo": in_reply_to, "body": body}
    assert client.post_webhook("/webhooks/email", "email.received", data).status_code == 204


def test_reply_from_another_address_is_routed_by_message_id(enrollment, client, mailer):
    in_reply_to = mailer.sent_messages[0]["Message-ID"]

    post_reply(client, "Friday works", sender="spouse@example.com", in_reply_to=in_reply_to)

    assert enrollment.stop_reason is StopReason.REPLIED


@pytest.mark.parametrize(
    ("sender", "expected_reason"),
    [("Elena <ELENA@example.com>", StopReason.REPLIED), ("stranger@example.com", None)],
)
def test_reply_without_message_id_is_routed_by_sender(enrollment, client, sender, expected_reason):
    post_reply(client, "Friday works", sender=sender)

    assert enrollment.stop_reason is expected_reason


def test_quoted_unsubscribe_link_is_not_an_opt_out(enrollment, client):
    post_reply(client, "Friday works\n\n> Unsubscribe: https://sunporch.example.com")

    [reply] = list_records(Message, origin=MessageOrigin.HOMEOWNER)
    assert (reply.body, enrollment.lead.opted_out_email) == ("Friday works", False)


@pytest.mark.parametrize(
    "trailer",
    [
        "> Unsubscribe: https://example.com",
        "On Fri, Jan 8, 2027 at 9:00 AM Dana <dana@example.com> wrote:\nUnsubscribe",
        "On Fri, Jan 8, 2027 at 9:00 AM Dana at Mesa Solar\r\n<dana@example.com> wrote:\r\nHi",
        "-----Original Message-----\nUnsubscribe",
        "________________________________\nFrom: Dana\nUnsubscribe",
        "Sent from my iPhone\n\n> Unsubscribe",
    ],
)
def test_extract_email_reply_drops_quoted_original(trailer):
    assert extract_email_reply(f"Friday works.\n\n{trailer}") == "Friday works."


def test_stop_below_the_quoted_original_opts_out(enrollment, client):
    post_reply(client, "On Tuesday, Luis wrote:\n> Hi Elena\n> Unsubscribe\n\nPlease stop")

    assert enrollment.lead.opted_out_email


def test_stop_reply_opts_out_of_email_only(enrollment, client):
    post_reply(client, "STOP")

    assert (enrollment.lead.opted_out_email, enrollment.lead.opted_out_sms) == (True, False)


def test_get_only_asks_for_confirmation(enrollment, unsubscribe_path, client):
    response = client.get(unsubscribe_path)

    assert '<form method="post">' in response.text
    assert not enrollment.lead.opted_out_email


def test_post_confirms_the_opt_out(unsubscribe_path, client):
    assert "You’re unsubscribed" in client.post(unsubscribe_path).text


def test_one_click_post_prevents_later_emails(unsubscribe_path, client, clock, mailer):
    client.post(unsubscribe_path, data={"List-Unsubscribe": "One-Click"})

    clock.shift(timedelta(days=1))
    run_worker_pass()

    assert len(mailer.sent_messages) == 1


def test_link_works_after_the_lead_is_deleted(enrollment, unsubscribe_path, client, rep_client):
    rep_client.delete(f"/leads/{enrollment.lead_id}")

    client.post(unsubscribe_path)

    response = rep_client.post("/leads", json=build_lead_body(email=EMAIL))
    assert response.json["lead"]["optedOutEmail"]


@pytest.mark.parametrize("token", ["0" * 32, "truncated", "%00"])
def test_unknown_token_shows_a_404_page(client, token):
    response = client.post(f"/unsubscribe/{token}")

    assert (response.status_code, response.mimetype) == (404, "text/html")
