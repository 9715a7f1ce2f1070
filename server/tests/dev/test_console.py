from datetime import timedelta

import pytest

from dev.app import create_dev_app
from tests.client import ApiClient
from tests.factories.sequences import EMAIL, PHONE, build_email_step, enroll_new_lead


@pytest.fixture
def console_client(app, settings):
    dev_app = create_dev_app(settings.database_url, "127.0.0.1", 8000)
    dev_app.test_client_class = ApiClient
    return dev_app.test_client()


@pytest.mark.parametrize(
    ("local_time", "expected_recipients"), [("2027-01-13T10:00", [PHONE]), ("2027-01-13T07:00", [])]
)
def test_scheduler_runs_as_of_the_chosen_time(
    rep, console_client, clock, local_time, expected_recipients
):
    clock.shift(timedelta(hours=13))
    enroll_new_lead(rep)

    console_client.post("/dev/api/scheduler", json={"at": local_time})

    texts = console_client.get("/dev/api/texts").json["items"]
    assert [text["to"] for text in texts] == expected_recipients


def test_forwarded_stop_reaches_the_real_webhook(rep, console_client):
    lead = enroll_new_lead(rep).lead
    event = {"type": "sms.received", "data": {"from": PHONE, "to": "", "body": "STOP"}}

    console_client.post("/dev/api/webhooks/sms", json=event)

    assert lead.opted_out_sms


def test_page_shows_sent_mail_as_text(rep, console_client):
    enroll_new_lead(rep, build_email_step("<b>Hello</b>"))
    console_client.post("/dev/api/scheduler", json={"at": "2027-01-12T10:00"})

    html = console_client.get("/dev").text

    assert f"To {EMAIL}" in html
    assert "&lt;b&gt;Hello" in html
