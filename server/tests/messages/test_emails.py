from email import message_from_bytes, policy
from uuid import uuid4

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from sunporch.context import get_settings
from sunporch.messages.emails import EmailContent, build_email
from tests.factories.sequences import EMAIL, build_email_step, enroll_new_lead
from tests.messaging import run_worker_pass

HEADER_FRAGMENTS = ["=?utf-8?q?=0A?=", "spy@example.com", *'"\\<>,;:()é \r\n\x01']
UNSAFE_NAMES = [
    "Luis\r\nBcc: spy@example.com",
    "Luis\u2028Bcc: spy@example.com",
    "=?utf-8?q?Luis=0D=0ABcc:_spy@example.com?=",
    '"Luis" <spy@example.com>, José',
]


@pytest.fixture
def send_email_step(rep, mailer):
    """Return a function that sends one email step and parses what a mail server would get."""

    def send_step(**step_overrides):
        enroll_new_lead(rep, build_email_step(**step_overrides))
        run_worker_pass()
        return message_from_bytes(mailer.sent_messages[0].as_bytes(), policy=policy.default)

    return send_step


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_part_has_body_postal_address_and_link(team, send_email_step, subtype):
    team.postal_address = "1200 S Alma School Rd, Mesa, AZ 85210"

    email = send_email_step()

    content = email.get_body([subtype]).get_content()
    assert "Hi Elena" in content
    assert team.postal_address in content
    assert email["List-Unsubscribe"].strip("<>") in content


def test_long_one_click_headers_are_not_encoded(send_email_step, mailer):
    public_url = get_settings().public_url = f"https://{'a' * 60}.example.com"

    send_email_step()

    source = mailer.sent_messages[0].as_bytes().decode()
    assert f"\nList-Unsubscribe: <{public_url}/unsubscribe/" in source
    assert "\nList-Unsubscribe-Post: List-Unsubscribe=One-Click\n" in source


def test_email_is_from_the_rep_at_the_team(send_email_step):
    email = send_email_step()

    assert email["From"] == "Luis Ortega at Mesa Solar <mail@sunporch.example.com>"
    assert email["To"] == EMAIL


@pytest.mark.parametrize("mailbox", [None, "replies@sunporch.example.com"])
def test_replies_go_to_the_mailbox_or_else_the_rep(rep, send_email_step, mailbox):
    get_settings().mail_reply_to = mailbox

    assert send_email_step()["Reply-To"] == (mailbox or rep.user.email)


@pytest.mark.parametrize("name", UNSAFE_NAMES)
def test_name_stays_text_in_headers(team, rep, send_email_step, name):
    team.name = rep.display_name = name

    email = send_email_step(subject="From {repName}")

    assert email["Bcc"] is None
    assert [address.domain for address in email["From"].addresses] == ["sunporch.example.com"]
    assert len(email["Subject"].splitlines()) == 1


def test_name_stays_text_in_html(team, rep, send_email_step):
    team.name = rep.display_name = "<img src=x>{{ 7 * 7 }}"

    html = send_email_step(body="Thanks,\n{repName}").get_body(["html"]).get_content()

    assert "Thanks,<br />&lt;img src=x&gt;{{ 7 * 7 }}" in html
    assert "<img" not in html


@seed(1)
@settings(deadline=None)
@given(fragments=st.lists(st.sampled_from(HEADER_FRAGMENTS) | st.text(max_size=12), max_size=10))
def test_no_name_changes_the_sender_address_or_adds_a_header(fragments):
    name = "".join(fragments)
    content = EmailContent(
        message_id=uuid4(),
        sender_name=f"{name} at {name}",
        sender_address="mail@example.com",
        recipient=EMAIL,
        reply_to="luis@example.com",
        subject=name,
        unsubscribe_url="https://example.com",
        text="Hi",
        html="Hi",
    )
    email = build_email(content)

    parsed_email = message_from_bytes(email.as_bytes(), policy=policy.default)

    assert parsed_email.keys() == email.keys()
    assert [sender.addr_spec for sender in parsed_email["From"].addresses] == ["mail@example.com"]


def test_invalid_mail_from_does_not_block_texts(rep, telephony):
    get_settings().mail_from = "not an address"
    enroll_new_lead(rep, build_email_step(), phone=None)
    enroll_new_lead(rep)

    run_worker_pass()

    assert len(telephony.sent_messages) == 1
